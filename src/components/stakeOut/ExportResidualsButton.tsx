import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryButtons } from '@/components/files/DeliveryButtons';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { type DeliverableFile, useShareFile } from '@/hooks/export/useFileDelivery';
import { useExportResiduals } from '@/hooks/stakeOut/useStakeTargets';

interface ExportResidualsButtonProps {
  projectId: string;
  appearance?: 'button' | 'icon' | 'row';
}

export function ExportResidualsButton({
  projectId,
  appearance = 'button',
}: ExportResidualsButtonProps): ReactElement {
  const { t } = useTranslation();
  const exporting = useExportResiduals(projectId);
  const sharing = useShareFile();
  const [file, setFile] = useState<DeliverableFile | null>(null);
  const label = t('stakeOut.export.action');

  function handleExported(exportedFile: DeliverableFile): void {
    setFile(exportedFile);
    sharing.run(exportedFile);
  }

  const controlProps = {
    icon: appearance === 'row' ? 'flag-checkered' : 'export-variant',
    isDisabled: exporting.isPending,
    onPress: () => exporting.run(undefined, handleExported),
  } as const;

  return (
    <>
      {appearance === 'button' && <Button {...controlProps} label={label} />}
      {appearance === 'icon' && <IconButton {...controlProps} label={label} />}
      {appearance === 'row' && <ListRow {...controlProps} title={label} control="chevron" />}
      {file && (
        <Sheet title={label} onClose={() => setFile(null)} footer={<DeliveryButtons file={file} />}>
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
