import { createStore, type StoreApi } from 'zustand/vanilla';

import { averagePositions } from '@/domain/averaging/averagePositions';
import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import type { DetectorReading, FeatureId, Vertex } from '@/domain/features/types';
import { isSameLocation } from '@/domain/geometry/coordinates';
import type { GroundPosition } from '@/domain/position/types';
import { type AutomaticInterval, isAutomaticVertexDue } from '@/domain/recording/automaticVertices';
import {
  countMissingVertices,
  type Draft,
  type DraftAction,
  getLastVertex,
  isRepeatedVertex,
  type LineEnd,
  reduceDraft,
} from '@/domain/recording/draft';
import type { InputMode } from '@/domain/recording/types';
import type { Unsubscribe } from '@/platform/device';
import type { AveragingService } from '@/services/averaging/averagingService';
import { playConfirmation } from '@/services/feedback/playOutcome';
import type { PositioningService } from '@/services/positioning/positioningService';
import type { ServiceContext } from '@/services/ServiceContext';
import { deleteDraftState } from '@/storage/drafts/draftRepository';

import { createDoubleTapGuard, type DoubleTapGuard } from './doubleTapGuard';
import {
  createRecordingSession,
  getRecordingContent,
  loadRecordingSession,
  type NewRecording,
  type Recording,
  type RecordingSession,
} from './recordingSession';
import { saveWorkingCopy } from '@/services/drafts/saveWorkingCopy';
import { createSessionController, type SessionState } from '@/services/drafts/sessionController';

export interface RecordingOptions {
  /** Whether Add vertex averages, or takes a single position. */
  averagesVertices: boolean;
  /** Whether a vertex placed by hand snaps to a nearby vertex. */
  snapsToVertices: boolean;
  automaticInterval: AutomaticInterval | null;
  /** Automatic vertices wait while a form is open. */
  isFormOpen: boolean;
}

export interface RecordingService {
  store: StoreApi<SessionState<Recording>>;
  optionStore: StoreApi<RecordingOptions>;
  /** A point interrupts the open line or surface, which reopens when the point ends. */
  startDraft(newRecording: NewRecording): Promise<void>;
  /** Reopens an unfinished draft, or continues a saved line from `end`. */
  resumeDraft(featureId: FeatureId, end?: LineEnd): Promise<void>;
  /**
   * Commits a vertex of any origin, and then confirms it. It finishes a point. After a failed write,
   * the vertex stays in `failedWrite`. Resolves to false when no open draft takes the vertex.
   */
  appendVertex(vertex: Vertex): Promise<boolean>;
  isDoubleTap: DoubleTapGuard['isDoubleTap'];
  retryWrite(): Promise<void>;
  undoVertex(): Promise<void>;
  /** Replaces the detector reading of the last vertex. */
  setLastReading(reading: DetectorReading): Promise<void>;
  setInputMode(inputMode: InputMode): Promise<void>;
  finishDraft(): Promise<void>;
  /** Closes the tool and keeps the draft. */
  pauseDraft(): Promise<void>;
  discardDraft(): Promise<void>;
  /** Calls `listener` when a new feature is ready for its form. */
  subscribeToFinishedDrafts(listener: (featureId: FeatureId) => void): Unsubscribe;
  dispose(): void;
}

function applyAction(recording: Recording, action: DraftAction): Recording {
  return { ...recording, draft: reduceDraft(recording.draft, action) };
}

/** A reading of the same epoch as the last vertex, such as an automatic one, completes that vertex. */
function createVertexAction(draft: Draft, vertex: Vertex): DraftAction {
  const { coordinate, reading } = vertex;
  const lastVertex = getLastVertex(draft);
  if (
    reading &&
    lastVertex?.reading === null &&
    isSameLocation(lastVertex.coordinate, coordinate)
  ) {
    return { type: 'setLastReading', reading };
  }
  if (isRepeatedVertex(draft, coordinate)) {
    const message = `coordinate=${String(coordinate)} repeats an adjacent vertex`;
    throw new AppError('recording.errors.repeatedVertex', message);
  }
  return { type: 'append', vertex };
}

function isPoint(session: RecordingSession | null): boolean {
  return session?.value.draft.shape.geometryType === 'point';
}

export function createRecordingService(
  context: ServiceContext,
  positioning: PositioningService,
  averaging: AveragingService,
): RecordingService {
  const controller = createSessionController(context, getRecordingContent);
  const { store, commitChange, replaceSession } = controller;
  const optionStore = createStore<RecordingOptions>(() => ({
    averagesVertices: true,
    snapsToVertices: true,
    automaticInterval: null,
    isFormOpen: false,
  }));
  const finishListeners = new Set<(featureId: FeatureId) => void>();
  const tapGuard = createDoubleTapGuard();
  let interruptedDraftId: FeatureId | null = null;

  async function takeInterruptedSession(): Promise<RecordingSession | null> {
    const featureId = interruptedDraftId;
    interruptedDraftId = null;
    try {
      return featureId === null ? null : await loadRecordingSession(context, featureId);
    } catch (error) {
      // The user may have deleted the layer of the interrupted draft.
      if (hasErrorCode(error, 'common.errors.notFound')) {
        return null;
      }
      throw error;
    }
  }

  /** A point is averaged as soon as its panel opens. A vertex waits for Add vertex. */
  function resetAverage(): void {
    const { session } = store.getState();
    if (isPoint(session) && session?.value.inputMode === 'gnss') {
      averaging.startAverage(session.project);
    } else {
      averaging.clearAverage();
    }
  }

  async function finishDraft(): Promise<void> {
    await replaceSession(async (session) => {
      if (!session?.stored || countMissingVertices(session.value.draft) > 0) {
        return session;
      }
      const { sourceFeatureId, stored } = session;
      if (sourceFeatureId !== null) {
        await saveWorkingCopy(context, sourceFeatureId, stored);
        return null;
      }
      if (!isPoint(session)) {
        await context.database.write((transaction) =>
          deleteDraftState(transaction, stored.featureId),
        );
      }
      finishListeners.forEach((listener) => listener(stored.featureId));
      return takeInterruptedSession();
    });
    resetAverage();
  }

  async function commitVertices(reduce: (recording: Recording) => Recording): Promise<void> {
    if (await commitChange(reduce)) {
      playConfirmation(context);
      if (isPoint(store.getState().session)) {
        await finishDraft();
      }
    }
  }

  async function appendVertex(vertex: Vertex): Promise<boolean> {
    if (!vertex.reading && tapGuard.isDoubleTap(vertex.coordinate, 0)) {
      return false;
    }
    tapGuard.recordTap(vertex.coordinate);
    let isAppended = false;
    await commitVertices((recording) => {
      const nextRecording = applyAction(recording, createVertexAction(recording.draft, vertex));
      isAppended = nextRecording.draft !== recording.draft;
      return nextRecording;
    });
    return isAppended;
  }

  function handlePosition(position: GroundPosition): void {
    const { automaticInterval, isFormOpen } = optionStore.getState();
    const { session, failedWrite } = store.getState();
    const isWaiting = isFormOpen || averaging.store.getState().average !== null;
    if (
      !automaticInterval ||
      isWaiting ||
      isPoint(session) ||
      session?.value.inputMode !== 'gnss'
    ) {
      return;
    }
    const { crsCode } = session.project;
    const isDue = ({ draft }: Recording): boolean =>
      isAutomaticVertexDue(automaticInterval, getLastVertex(draft), position, crsCode);
    if (!isDue(failedWrite?.value ?? session.value)) {
      return;
    }
    const vertex = averagePositions([position], crsCode);
    // An earlier vertex or the start of a point may still be in the queue, so test again there.
    void commitVertices((recording) =>
      recording.draft.shape.geometryType !== 'point' &&
      isDue(recording) &&
      !isRepeatedVertex(recording.draft, vertex.coordinate)
        ? applyAction(recording, { type: 'append', vertex })
        : recording,
    );
  }

  const unsubscribeFromPositions = positioning.subscribeToPositions(handlePosition);
  store.subscribe((state, previousState) => {
    if (previousState.session && !state.session) {
      interruptedDraftId = null;
      optionStore.setState({ automaticInterval: null });
      averaging.clearAverage();
    }
  });

  return {
    store,
    optionStore,
    async startDraft(newRecording) {
      tapGuard.clearTap();
      await replaceSession(async (current) => {
        const session = await createRecordingSession(context, newRecording);
        if (current?.project.id === session.project.id && !isPoint(current) && isPoint(session)) {
          interruptedDraftId = current.stored?.featureId ?? null;
        }
        return session;
      });
      resetAverage();
    },
    resumeDraft: (featureId, end) =>
      replaceSession(() => loadRecordingSession(context, featureId, end)),
    appendVertex,
    isDoubleTap: tapGuard.isDoubleTap,
    retryWrite: () => commitVertices((recording) => recording),
    async undoVertex() {
      tapGuard.clearTap();
      await commitChange((recording) => applyAction(recording, { type: 'undo' }));
    },
    async setLastReading(reading) {
      const { session } = store.getState();
      if (!session || !getLastVertex(session.value.draft)) {
        throw new AppError('detector.errors.noVertex', 'No open draft has a vertex');
      }
      await commitVertices((recording) =>
        applyAction(recording, { type: 'setLastReading', reading }),
      );
    },
    async setInputMode(inputMode) {
      await commitChange((recording) => ({ ...recording, inputMode }));
      resetAverage();
    },
    finishDraft,
    pauseDraft() {
      // After a failed write the session stays open, even when the user has left its project.
      optionStore.setState({ automaticInterval: null });
      return replaceSession(async () => null);
    },
    async discardDraft() {
      await controller.discardSession(await takeInterruptedSession());
      resetAverage();
    },
    subscribeToFinishedDrafts(listener) {
      finishListeners.add(listener);
      return () => finishListeners.delete(listener);
    },
    dispose() {
      unsubscribeFromPositions();
      controller.dispose();
    },
  };
}
