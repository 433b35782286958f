import { createContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** The content of each open dialog or sheet by its id, in the order of opening. */
export type OverlayStore = StoreApi<Record<string, ReactNode>>;

export function createOverlayStore(): OverlayStore {
  return createStore<Record<string, ReactNode>>(() => ({}));
}

export const OverlayContext = createContext<OverlayStore | null>(null);
