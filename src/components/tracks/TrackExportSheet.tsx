import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormatSection } from '@/components/export/FormatSection';
import { DeliveryButtons } from '@/components/files/DeliveryButtons';
import { NoticeList } from '@/components/files/NoticeList';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Sheet } from '@/components/shared/Sheet';
import { getFileName } from '@/formats/shared/fileNames';
import { useExportSettings } from '@/hooks/export/useExport';
import { useShareFile } from '@/hooks/export/useFileDelivery';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';
import { useExportTrack } from '@/hooks/tracks/useTracks';
import type { ExportResult } from '@/services/export/types';

import type { TrackProps } from './types';

interface TrackExportSheetProps extends TrackProps {
  onClose: () => void;
}

export function TrackExportSheet({ track, onClose }: TrackExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const projectQuery = useProjectQuery(track.projectId);
  const [settings, updateSettings] = useExportSettings();
  const [includesPoints, setIncludesPoints] = useState(false);
  const [result, setResult] = useState<ExportResult | null>(null);
  const exporting = useExportTrack();
  const sharing = useShareFile();
  const header = { title: t('export.title'), subtitle: track.name, onClose };

  function handleExported(exportResult: ExportResult): void {
    setResult(exportResult);
    sharing.run(exportResult);
  }

  if (result) {
    return (
      <Sheet {...header} footer={<DeliveryButtons file={result} />}>
        <Notice
          intent="success"
          title={t('export.result.title')}
          message={getFileName(result.path)}
        />
        {result.losses.length > 0 && <NoticeList notices={result.losses} />}
      </Sheet>
    );
  }
  return (
    <>
      <Sheet
        {...header}
        footer={
          <Button
            icon="export-variant"
            label={t('tracks.export.action')}
            onPress={() =>
              exporting.run({ trackId: track.id, settings, includesPoints }, handleExported)
            }
          />
        }
      >
        <QueryBoundary query={projectQuery}>
          {({ crsCode }) => (
            <FormatSection projectCrsCode={crsCode} settings={settings} onChange={updateSettings} />
          )}
        </QueryBoundary>
        <ListCard>
          <ListRow
            title={t('tracks.export.points')}
            subtitle={t('tracks.export.pointsHint')}
            control="switch"
            isChecked={includesPoints}
            onPress={() => setIncludesPoints(!includesPoints)}
          />
        </ListCard>
      </Sheet>
      <ProgressDialog title={t('export.title')} task={exporting} />
    </>
  );
}
