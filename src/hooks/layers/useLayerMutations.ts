import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { activateLayer } from '@/services/layers/layerCommands';

export function useActivateLayer(): ServiceMutation<string> {
  return useServiceMutation(activateLayer);
}
