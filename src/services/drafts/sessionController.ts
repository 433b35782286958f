import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/domain/errors/AppError';
import type { Unsubscribe } from '@/platform/device';
import { deleteFeature } from '@/services/features/deleteFeature';
import { playRefusal } from '@/services/feedback/playOutcome';
import type { ServiceContext } from '@/services/ServiceContext';

import {
  type DraftContent,
  type DraftTarget,
  readProjectAndLayer,
  writeDraft,
} from './draftPersistence';

/** An open tool. `value` is the state of its reducer, as last committed. */
export interface ToolSession<Value> extends DraftTarget {
  value: Value;
}

export interface SessionState<Value> {
  session: ToolSession<Value> | null;
  /** The value that could not be committed. Later changes build on it, and commit it too. */
  failedWrite: { value: Value; error: unknown } | null;
}

/** Runs the operations of one tool in order, and shows each change only after its commit. */
export interface SessionController<Value> {
  store: StoreApi<SessionState<Value>>;
  /** Resolves to true after a commit. A failed write goes to `failedWrite`, and does not reject. */
  commitChange(reduce: (value: Value, target: DraftTarget) => Value): Promise<boolean>;
  /** Commits a failed write first, and rejects when that fails again. */
  replaceSession(
    getNextSession: (current: ToolSession<Value> | null) => Promise<ToolSession<Value> | null>,
  ): Promise<void>;
  /** Deletes the draft row. */
  discardSession(nextSession?: ToolSession<Value> | null): Promise<void>;
  dispose(): void;
}

export function createSessionController<Value>(
  context: ServiceContext,
  getContent: (value: Value) => DraftContent,
): SessionController<Value> {
  const store = createStore<SessionState<Value>>(() => ({ session: null, failedWrite: null }));
  const enqueue = pLimit(1);
  let releaseScreen: Unsubscribe | null = null;

  function setSession(session: ToolSession<Value> | null): void {
    if (session) {
      releaseScreen ??= context.platform.system.keepScreenAwake();
    } else {
      releaseScreen?.();
      releaseScreen = null;
    }
    store.setState({ session, failedWrite: null });
  }

  async function commitValue(session: ToolSession<Value>, value: Value): Promise<boolean> {
    const previous = getContent(session.value);
    const next = getContent(value);
    const hasChanged =
      next.shape !== previous.shape || !isEqual(next.toolState, previous.toolState);
    const stored = hasChanged ? await writeDraft(context, session, next) : session.stored;
    setSession({ ...session, stored, value });
    return hasChanged;
  }

  /**
   * Follows the settings of the project. The session closes when its layer is deleted, and when a
   * new geoid makes its heights differ from the stored ones. The map then offers to resume it.
   * A session with a vertex that cannot be stored stays open.
   */
  async function refreshTarget(): Promise<void> {
    const { session, failedWrite } = store.getState();
    if (!session) {
      return;
    }
    try {
      const target = await context.database.read((sqlSession) =>
        readProjectAndLayer(sqlSession, session.layer.id),
      );
      if (target.project.geoidId === session.project.geoidId) {
        store.setState({ session: { ...session, ...target } });
        return;
      }
      if (failedWrite) {
        await commitValue(session, failedWrite.value);
      }
      setSession(null);
    } catch (error) {
      if (hasErrorCode(error, 'common.errors.notFound')) {
        setSession(null);
      }
    }
  }

  const unsubscribe = context.database.subscribeToChanges((topics) => {
    if (topics.has('projects') || topics.has('layers')) {
      void enqueue(refreshTarget);
    }
  });

  return {
    store,
    commitChange: (reduce) =>
      enqueue(async () => {
        const { session, failedWrite } = store.getState();
        if (!session) {
          return false;
        }
        const value = reduce(failedWrite?.value ?? session.value, session);
        try {
          return value !== session.value && (await commitValue(session, value));
        } catch (error) {
          store.setState({ failedWrite: { value, error } });
          playRefusal(context);
          return false;
        }
      }),
    replaceSession: (getNextSession) =>
      enqueue(async () => {
        const { session, failedWrite } = store.getState();
        if (session && failedWrite) {
          await commitValue(session, failedWrite.value);
        }
        setSession(await getNextSession(store.getState().session));
      }),
    discardSession: (nextSession = null) =>
      enqueue(async () => {
        const stored = store.getState().session?.stored;
        if (stored) {
          await deleteFeature(context, stored.featureId);
        }
        setSession(nextSession);
      }),
    dispose() {
      unsubscribe();
      setSession(null);
    },
  };
}
