import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryButtons } from '@/components/files/DeliveryButtons';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import type { DeliverableFile } from '@/hooks/export/useFileDelivery';
import { useDeleteTargets, useExportResiduals } from '@/hooks/stakeOut/useStakeTargets';
import { useNotifications } from '@/hooks/useNotifications';

interface TargetListActionsProps {
  projectId: string;
}

export function TargetListActions({ projectId }: TargetListActionsProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  const exporting = useExportResiduals(projectId);
  const deletion = useDeleteTargets(projectId);
  const [exportedFile, setExportedFile] = useState<DeliverableFile | null>(null);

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
      <IconButton
        icon="export-variant"
        label={t('stakeOut.export.action')}
        isDisabled={exporting.isPending}
        onPress={() => exporting.run(undefined, setExportedFile)}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('stakeOut.list.deleteAll.action')}
        onPress={handleDeleteAll}
      />
      {exportedFile && (
        <Sheet
          title={t('stakeOut.export.action')}
          onClose={() => setExportedFile(null)}
          footer={<DeliveryButtons file={exportedFile} />}
        >
          <Notice
            intent="success"
            title={t('export.result.title')}
            message={t('stakeOut.export.message')}
          />
        </Sheet>
      )}
    </>
  );
}
