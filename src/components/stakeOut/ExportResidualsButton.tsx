import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryButtons } from '@/components/files/DeliveryButtons';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { type DeliverableFile, useShareFile } from '@/hooks/export/useFileDelivery';
import { useExportResiduals } from '@/hooks/stakeOut/useStakeTargets';

interface ExportResidualsButtonProps {
  projectId: string;
  isIconOnly?: boolean;
}

export function ExportResidualsButton({
  projectId,
  isIconOnly = false,
}: ExportResidualsButtonProps): ReactElement {
  const { t } = useTranslation();
  const exporting = useExportResiduals(projectId);
  const sharing = useShareFile();
  const [file, setFile] = useState<DeliverableFile | null>(null);
  const Control = isIconOnly ? IconButton : Button;

  function handleExported(exportedFile: DeliverableFile): void {
    setFile(exportedFile);
    sharing.run(exportedFile);
  }

  return (
    <>
      <Control
        icon="export-variant"
        label={t('stakeOut.export.action')}
        isDisabled={exporting.isPending}
        onPress={() => exporting.run(undefined, handleExported)}
      />
      {file && (
        <Sheet
          title={t('stakeOut.export.action')}
          onClose={() => setFile(null)}
          footer={<DeliveryButtons file={file} />}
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
