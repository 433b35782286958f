import { useMemo } from 'react';

import type { FeatureId, Vertex } from '@/domain/features/types';
import type { Coordinate } from '@/domain/geometry/types';
import type { LineEnd } from '@/domain/recording/draft';
import type { InputMode } from '@/domain/recording/types';
import { useServices } from '@/hooks/useServices';
import type { NewRecording } from '@/services/recording/recordingSession';
import {
  appendAveragedVertex,
  extendDraft,
  measureVertex,
  snapDraftEnd,
} from '@/services/recording/vertexSources';

import { useToolRunner } from './useToolRunner';

interface RecordingActions {
  startDraft: (newRecording: NewRecording) => void;
  resumeDraft: (featureId: FeatureId, end?: LineEnd) => void;
  appendVertex: (vertex: Vertex) => void;
  measureVertex: () => void;
  acceptAverage: () => void;
  snapEnd: (liveEnd: Coordinate | null) => void;
  extendDraft: (distanceM: number) => void;
  undoVertex: () => void;
  retryWrite: () => void;
  setInputMode: (inputMode: InputMode) => void;
  finishDraft: () => void;
  pauseDraft: () => void;
  discardDraft: () => void;
}

/** Each action reports its own refusal. */
export function useRecordingActions(): RecordingActions {
  const services = useServices();
  const runOperation = useToolRunner();
  return useMemo<RecordingActions>(() => {
    const { recording } = services;
    return {
      startDraft: (newRecording) => runOperation(recording.startDraft(newRecording)),
      resumeDraft: (featureId, end) => runOperation(recording.resumeDraft(featureId, end)),
      appendVertex: (vertex) => runOperation(recording.appendVertex(vertex)),
      measureVertex: () => runOperation(measureVertex(services)),
      acceptAverage: () => runOperation(appendAveragedVertex(services)),
      snapEnd: (liveEnd) => runOperation(snapDraftEnd(services, liveEnd)),
      extendDraft: (distanceM) => runOperation(extendDraft(services, distanceM)),
      undoVertex: () => runOperation(recording.undoVertex()),
      retryWrite: () => runOperation(recording.retryWrite()),
      setInputMode: (inputMode) => runOperation(recording.setInputMode(inputMode)),
      finishDraft: () => runOperation(recording.finishDraft()),
      pauseDraft: () => runOperation(recording.pauseDraft()),
      discardDraft: () => runOperation(recording.discardDraft()),
    };
  }, [services, runOperation]);
}
