import { useContext } from 'react';
import { useStore } from 'zustand';

import {
  DraftToolContext,
  type DraftToolStore,
  type DraftToolViewState,
} from '@/contexts/DraftToolContext';

export function useDraftToolStore(): DraftToolStore {
  const store = useContext(DraftToolContext);
  if (!store) {
    throw new Error('useDraftToolStore requires a DraftToolContext provider');
  }
  return store;
}

export function useDraftToolState<Value>(selectValue: (state: DraftToolViewState) => Value): Value {
  return useStore(useDraftToolStore(), selectValue);
}
