import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { getFileName } from '@/formats/shared/fileNames';
import { useDeliverArchive } from '@/hooks/projects/useProjectArchive';
import { useFormatters } from '@/hooks/useFormatters';
import type { ArchiveDelivery } from '@/services/archive/deliverArchive';
import type { WrittenArchive } from '@/services/archive/writeArchive';

interface BackupReadySheetProps {
  archive: WrittenArchive;
  onClose: () => void;
}

export function BackupReadySheet({ archive, onClose }: BackupReadySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const delivery = useDeliverArchive();

  function handleDeliver(destination: ArchiveDelivery['destination']): void {
    delivery.run({ archive, destination }, (isDelivered) => isDelivered && onClose());
  }

  return (
    <Sheet
      title={t('archive.ready')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="outline"
            isWide
            icon="folder-download-outline"
            label={t('archive.saveToDirectory')}
            isDisabled={delivery.isPending}
            onPress={() => handleDeliver('directory')}
          />
          <Button
            isWide
            icon="export-variant"
            label={t('common.share')}
            isBusy={delivery.isPending}
            onPress={() => handleDeliver('shareSheet')}
          />
        </Row>
      }
    >
      <ListCard>
        <ListRow
          icon="archive-outline"
          title={getFileName(archive.path)}
          subtitle={`${t('common.featureCount', { count: archive.featureCount })} · ${formatBytes(archive.sizeBytes)}`}
        />
      </ListCard>
      <Notice intent="info" message={t('archive.keepElsewhere')} />
    </Sheet>
  );
}
