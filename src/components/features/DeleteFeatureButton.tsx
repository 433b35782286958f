import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components/shared/ToolButton';
import { useDeleteFeature } from '@/hooks/features/useFeatureDetails';
import { useMap } from '@/hooks/map/useMap';
import { useNotifications } from '@/hooks/useNotifications';

import type { FeaturePartProps } from './types';

export function DeleteFeatureButton({
  details: { feature, title },
}: FeaturePartProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useNotifications();
  const { closeTool } = useMap();
  const deleting = useDeleteFeature(() => {
    showToast(t('features.sheet.deleted', { title }));
    closeTool();
  });

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('features.sheet.deleteTitle', { title }),
      message: t('features.sheet.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleting.run(feature.id);
    }
  }

  return (
    <ToolButton
      icon="trash-can-outline"
      label={t('common.delete')}
      isDestructive
      onPress={handleDelete}
    />
  );
}
