import { useTranslation } from 'react-i18next';

import type { Layer } from '@/domain/layers/types';
import { useNotifications } from '@/hooks/useNotifications';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { convertToEditable } from '@/services/import/convertToEditable';

interface LayerConversion {
  /** Asks for confirmation, converts the imported layer, and reports the outcome in a toast. */
  requestConversion: (layer: Pick<Layer, 'id' | 'name'>) => Promise<void>;
  isPending: boolean;
}

export function useConvertToEditable(): LayerConversion {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useNotifications();
  const conversion = useServiceMutation(async (services, layerId: string) => {
    const layerIds = await convertToEditable(services, layerId);
    showToast(t('import.convert.done', { count: layerIds.length }));
  });

  return {
    isPending: conversion.isPending,
    async requestConversion({ id, name }) {
      const isConfirmed = await requestConfirmation({
        title: t('import.convert.title', { name }),
        message: t('import.convert.message'),
        confirmLabel: t('import.convert.confirm'),
      });
      if (isConfirmed) conversion.run(id);
    },
  };
}
