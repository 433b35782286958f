import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryButtons } from '@/components/files/DeliveryButtons';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { getFileName } from '@/formats/shared/fileNames';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReportFile } from '@/services/report/types';

interface ReportSummaryProps {
  file: ReportFile;
  onEdit: () => void;
}

export function ReportSummary({ file, onEdit }: ReportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return (
    <Screen title={t('report.title')} footer={<DeliveryButtons file={file} />}>
      <ScrollBody>
        <Notice intent="success" title={t('report.ready')} />
        <ListCard>
          <ListRow
            icon="file-pdf-box"
            title={getFileName(file.path)}
            subtitle={formatBytes(file.sizeBytes)}
          />
        </ListCard>
        {file.missingPhotoCount > 0 && (
          <Notice
            intent="warning"
            message={t('report.missingPhotos', { count: file.missingPhotoCount })}
          />
        )}
        <Button variant="text" label={t('report.edit')} onPress={onEdit} />
      </ScrollBody>
    </Screen>
  );
}
