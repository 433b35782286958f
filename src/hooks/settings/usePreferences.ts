import { useStore } from 'zustand';

import type { Preferences } from '@/domain/settings/types';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServices } from '@/hooks/useServices';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useServices().preferences.store, (preferences) => preferences[key]);
}

export function useUpdatePreferences(): ServiceMutation<Partial<Preferences>> {
  return useServiceMutation(({ preferences }, changes) => preferences.updatePreferences(changes));
}
