import type { BackgroundPreset } from '@/domain/backgrounds/presets';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { addPresetBackground } from '@/services/backgrounds/editBackgrounds';

export function useAddPresetBackground(projectId: string): ServiceMutation<BackgroundPreset> {
  return useServiceMutation((services, preset) => addPresetBackground(services, projectId, preset));
}
