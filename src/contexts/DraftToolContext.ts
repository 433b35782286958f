import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createDraft, type Draft } from '@/domain/recording/draft';

/** What the panel and the overlay of a tool share, and never store. */
export interface DraftToolViewState {
  measureDraft: Draft;
  /** Whether the geometry editor is placing the selected vertex with the crosshair. */
  isMovingVertex: boolean;
}

export type DraftToolStore = StoreApi<DraftToolViewState>;

export function createDraftToolStore(): DraftToolStore {
  return createStore<DraftToolViewState>(() => ({
    measureDraft: createDraft('line'),
    isMovingVertex: false,
  }));
}

export const DraftToolContext = createContext<DraftToolStore | null>(null);
