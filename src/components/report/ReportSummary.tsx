import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryButtons } from '@/components/files/DeliveryButtons';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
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
      <EmptyState
        icon="file-check-outline"
        intent="success"
        title={t('report.ready')}
        message={`${getFileName(file.path)}\n${formatBytes(file.sizeBytes)}`}
      >
        {file.missingPhotoCount > 0 && (
          <Notice
            intent="warning"
            message={t('report.missingPhotos', { count: file.missingPhotoCount })}
          />
        )}
        <Button variant="text" label={t('report.edit')} onPress={onEdit} />
      </EmptyState>
    </Screen>
  );
}
