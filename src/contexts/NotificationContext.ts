import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  intent: 'success' | 'info' | 'danger';
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface NotificationState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export type NotificationStore = StoreApi<NotificationState>;

export function createNotificationStore(): NotificationStore {
  return createStore<NotificationState>(() => ({ toast: null, confirmation: null }));
}

export const NotificationContext = createContext<NotificationStore | null>(null);
