import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryButtons } from '@/components/files/DeliveryButtons';
import { getFileIcon } from '@/components/files/fileIcons';
import { NoticeList } from '@/components/files/NoticeList';
import { Button } from '@/components/shared/Button';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { getCrs } from '@/domain/geodesy/crs';
import { getExtension, getFileName } from '@/formats/shared/fileNames';
import { useFormatters } from '@/hooks/useFormatters';
import type { ExportResult } from '@/services/export/types';

interface ExportSummaryProps {
  result: ExportResult;
  onExportAgain: () => void;
}

export function ExportSummary({ result, onExportAgain }: ExportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormatters();
  const hasLosses = result.losses.length > 0;
  return (
    <Screen title={t('export.title')} footer={<DeliveryButtons file={result} />}>
      <ScrollBody>
        <Notice
          intent="success"
          title={t('export.result.title')}
          message={hasLosses ? undefined : t('export.result.noLosses')}
        />
        <ListCard>
          <ListRow
            icon={getFileIcon(getExtension(result.path))}
            title={getFileName(result.path)}
            subtitle={formatBytes(result.sizeBytes)}
          />
          <DetailRow label={t('export.result.layers')} value={formatNumber(result.layerCount, 0)} />
          <DetailRow
            label={t('export.result.features')}
            value={formatNumber(result.featureCount, 0)}
          />
          {result.mediaCount > 0 && (
            <DetailRow
              label={t('export.options.media')}
              value={formatNumber(result.mediaCount, 0)}
            />
          )}
          <DetailRow label={t('export.crs.title')} value={getCrs(result.crsCode).shortName} />
        </ListCard>
        {hasLosses && (
          <Section title={t('export.result.losses')}>
            <NoticeList notices={result.losses} />
          </Section>
        )}
        <Button variant="text" label={t('export.result.again')} onPress={onExportAgain} />
      </ScrollBody>
    </Screen>
  );
}
