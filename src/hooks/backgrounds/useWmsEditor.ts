import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import pick from 'lodash/pick';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { WmsCapabilities } from '@/domain/backgrounds/types';
import { EMPTY_WMS_FORM, wmsFormSchema, type WmsFormValues } from '@/domain/backgrounds/wmsForm';
import { findWmsSource, parseServiceUrl } from '@/domain/backgrounds/wmsRequests';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { type LongTask, useLongTask } from '@/hooks/useLongTask';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import {
  fetchCapabilities,
  saveWmsLayer,
  type WmsConnection,
  type WmsLayerInput,
} from '@/services/backgrounds/editBackgrounds';
import { readWmsLogin } from '@/services/backgrounds/wmsLogins';
import { getLayer } from '@/storage/layers/layerRepository';

export type WmsEditorTarget = {
  projectId: string;
  /** Absent for a new layer. */
  layerId?: string;
};

interface WmsEditor {
  form: UseFormReturn<WmsFormValues>;
  isSaving: boolean;
  saveLayer: () => void;
}

/** A typed login takes precedence over one that the pasted URL holds. */
function getConnection({ url, username, password }: WmsFormValues): WmsConnection {
  const connection = parseServiceUrl(url);
  return username.trim() === ''
    ? connection
    : { ...connection, login: { username: username.trim(), password } };
}

export function useWmsFormValuesQuery(layerId: string | undefined): UseQueryResult<WmsFormValues> {
  return useServiceQuery({
    queryKey: ['wmsFormValues', layerId],
    topics: [],
    async loadData(services) {
      const layer =
        layerId && (await services.database.read((session) => getLayer(session, layerId)));
      const source = layer && findWmsSource(layer);
      if (!layer || !source) {
        return EMPTY_WMS_FORM;
      }
      const login = await readWmsLogin(services, source);
      const settings = pick(source, 'layerName', 'crsCode', 'format', 'version', 'attribution');
      return { ...EMPTY_WMS_FORM, ...settings, ...login, url: source.serviceUrl, name: layer.name };
    },
  });
}

export function useFetchCapabilities(): LongTask<WmsFormValues, WmsCapabilities> {
  return useLongTask(
    (services, values, control) => fetchCapabilities(services, getConnection(values), control),
    { showsErrorToast: false },
  );
}

export function useWmsEditor(target: WmsEditorTarget, defaultValues: WmsFormValues): WmsEditor {
  const navigation = useNavigation();
  const form = useForm({ defaultValues, resolver: zodResolver(wmsFormSchema) });
  const saving = useServiceMutation(async (services, input: WmsLayerInput) => {
    await saveWmsLayer(services, input);
    // A new password changes nothing in the layer itself.
    if (input.layerId) services.backgrounds.reloadLayer(input.layerId);
  });
  const { allowLeaving } = useLeaveGuard({ hasUnsavedChanges: form.formState.isDirty });

  function handleValidSubmit(values: WmsFormValues): void {
    const { serviceUrl, login } = getConnection(values);
    const settings = pick(values, 'layerName', 'crsCode', 'format', 'version', 'attribution');
    const source = { ...settings, serviceUrl, username: login?.username ?? null };
    const name = values.name || values.layerName;
    saving.run({ ...target, name, source, password: login?.password ?? '' }, () => {
      allowLeaving();
      navigation.goBack();
    });
  }

  return {
    form,
    isSaving: saving.isPending,
    saveLayer: () => void form.handleSubmit(handleValidSubmit)(),
  };
}
