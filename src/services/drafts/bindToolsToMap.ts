import type { MapToolId } from '@/domain/map/types';
import type { Unsubscribe } from '@/platform/device';
import type { MapController } from '@/services/map/mapController';
import type { Services } from '@/services/Services';

import type { SessionController } from './sessionController';

interface ToolBinding<Value> {
  toolId: MapToolId;
  store: SessionController<Value>['store'];
  pauseSession: () => Promise<void>;
}

function bindTool<Value>(
  map: MapController,
  projectId: string,
  { toolId, store, pauseSession }: ToolBinding<Value>,
): Unsubscribe {
  const isOpen = (): boolean => store.getState().session?.project.id === projectId;
  const isShown = (): boolean => map.store.getState().activeToolId === toolId;

  function updateActiveTool(): void {
    if (isOpen() && !isShown()) {
      map.closeTool();
      map.startTool(toolId);
    } else if (!isOpen() && isShown()) {
      map.closeTool();
    }
  }

  /** A session with a vertex that cannot be stored stays open, and its panel comes back. */
  function pauseOpenSession(): void {
    if (isOpen()) {
      pauseSession().catch(updateActiveTool);
    }
  }

  updateActiveTool();
  const unsubscribeFromSession = store.subscribe(updateActiveTool);
  const unsubscribeFromMap = map.store.subscribe((_state, previousState) => {
    if (previousState.activeToolId === toolId && !isShown()) {
      pauseOpenSession();
    }
  });
  return () => {
    unsubscribeFromSession();
    unsubscribeFromMap();
    pauseOpenSession();
  };
}

/**
 * Shows the panel of the open recording or edit. When another tool takes over, or the map closes,
 * the session pauses and its draft remains.
 */
export function bindToolsToMap(
  { recording, editing }: Services,
  map: MapController,
  projectId: string,
): Unsubscribe {
  const unbindRecording = bindTool(map, projectId, {
    toolId: 'recording',
    store: recording.store,
    pauseSession: recording.pauseDraft,
  });
  const unbindEditing = bindTool(map, projectId, {
    toolId: 'editing',
    store: editing.store,
    pauseSession: editing.pauseEdit,
  });
  // The position must stay visible above the panel while it is being recorded.
  const unsubscribeFromInputMode = recording.store.subscribe(({ session }, previousState) => {
    if (session?.value.inputMode === 'gnss' && previousState.session?.value.inputMode !== 'gnss') {
      map.store.setState({ isFollowing: true });
    }
  });
  return () => {
    unsubscribeFromInputMode();
    unbindRecording();
    unbindEditing();
  };
}
