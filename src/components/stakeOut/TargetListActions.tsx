import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/shared/IconButton';
import { useDeleteTargets } from '@/hooks/stakeOut/useStakeTargets';
import { useNotifications } from '@/hooks/useNotifications';

import { ExportResidualsButton } from './ExportResidualsButton';

interface TargetListActionsProps {
  projectId: string;
}

export function TargetListActions({ projectId }: TargetListActionsProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  const deletion = useDeleteTargets(projectId);

  async function handleDeleteAll(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('stakeOut.list.deleteAll.title'),
      message: t('stakeOut.list.deleteAll.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.run(null);
    }
  }

  return (
    <>
      <ExportResidualsButton projectId={projectId} appearance="icon" />
      <IconButton
        icon="trash-can-outline"
        label={t('stakeOut.list.deleteAll.action')}
        onPress={handleDeleteAll}
      />
    </>
  );
}
