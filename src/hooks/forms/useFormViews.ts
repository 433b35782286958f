import { useServices } from '@/hooks/useServices';
import type { FormViews } from '@/platform/media';

export function useFormViews(): FormViews {
  return useServices().platform.formViews;
}
