import type { StoreApi } from 'zustand/vanilla';

import {
  createGeometryEdit,
  type EditAction,
  type GeometryEdit,
  reduceGeometryEdit,
} from '@/domain/editing/geometryEdit';
import type { FeatureId } from '@/domain/features/types';
import type { AveragingService } from '@/services/averaging/averagingService';
import { playConfirmation } from '@/services/feedback/playOutcome';
import { loadDraft } from '@/services/drafts/draftPersistence';
import { saveWorkingCopy } from '@/services/drafts/saveWorkingCopy';
import {
  createSessionController,
  type SessionState,
  type ToolSession,
} from '@/services/drafts/sessionController';
import type { ServiceContext } from '@/services/ServiceContext';

export type EditingSession = ToolSession<GeometryEdit>;

/** Commits each edit to a working copy. The saved feature changes only in `saveEdit`. */
export interface EditingService {
  store: StoreApi<SessionState<GeometryEdit>>;
  /** Takes a saved feature, or the working copy of an interrupted edit. */
  startEdit(featureId: FeatureId): Promise<void>;
  applyAction(action: EditAction): Promise<void>;
  /** Moves the selected vertex to the result of the average in progress. */
  acceptRemeasurement(): Promise<void>;
  retryWrite(): Promise<void>;
  saveEdit(): Promise<void>;
  /** Closes the tool and keeps the working copy. */
  pauseEdit(): Promise<void>;
  discardEdit(): Promise<void>;
  dispose(): void;
}

export function createEditingService(
  context: ServiceContext,
  averaging: AveragingService,
): EditingService {
  const { store, commitChange, replaceSession, discardSession, dispose } =
    createSessionController<GeometryEdit>(context, ({ shape }) => ({
      shape,
      toolState: { tool: 'edit' },
    }));
  store.subscribe((state, previousState) => {
    if (previousState.session && !state.session) {
      averaging.clearAverage();
    }
  });

  function commitAction(action: EditAction): Promise<boolean> {
    return commitChange((edit) => reduceGeometryEdit(edit, action));
  }

  return {
    store,
    startEdit: (featureId) =>
      replaceSession(async () => {
        const { target, shape } = await loadDraft(context, featureId);
        return { ...target, value: createGeometryEdit(shape) };
      }),
    async applyAction(action) {
      if (await commitAction(action)) {
        context.platform.feedback.playHaptic('selection');
      }
    },
    async acceptRemeasurement() {
      const target = averaging.acceptAverage();
      if (!target) {
        return;
      }
      averaging.clearAverage();
      if (await commitAction({ type: 'move', target })) {
        playConfirmation(context);
      }
    },
    async retryWrite() {
      await commitChange((edit) => edit);
    },
    saveEdit: () =>
      replaceSession(async (session) => {
        if (session?.stored && session.sourceFeatureId !== null) {
          await saveWorkingCopy(context, session.sourceFeatureId, session.stored);
        }
        return null;
      }),
    pauseEdit: () => replaceSession(async () => null),
    discardEdit: () => discardSession(),
    dispose,
  };
}
