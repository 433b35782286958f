import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useDeleteLayer } from '@/hooks/layers/useLayerMutations';
import { useFeatureCountText } from '@/hooks/layers/useLayerSummary';
import { useNotifications } from '@/hooks/useNotifications';

import type { LayerProps } from './types';

export function DeleteLayerButton({ layer }: LayerProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  const deletion = useDeleteLayer();
  const content = useFeatureCountText(layer);

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('layers.delete.title', { name: layer.name }),
      message:
        layer.kind === 'background'
          ? t('layers.delete.background')
          : t('layers.delete.features', { content }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.run(layer.id);
    }
  }

  return (
    <Button
      variant="dangerOutline"
      icon="trash-can-outline"
      label={t('layers.delete.action')}
      isBusy={deletion.isPending}
      onPress={() => void handlePress()}
    />
  );
}
