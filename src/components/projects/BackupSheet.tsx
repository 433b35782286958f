import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { Sheet } from '@/components/shared/Sheet';
import type { Project } from '@/domain/projects/types';
import { useLayersQuery } from '@/hooks/layers/useLayersQuery';
import { useBackupStatusText, useWriteArchive } from '@/hooks/projects/useProjectArchive';
import { describeError } from '@/i18n/describeError';
import type { WrittenArchive } from '@/services/archive/writeArchive';

import { BackupReadySheet } from './BackupReadySheet';

interface BackupSheetProps {
  project: Project;
  onClose: () => void;
}

/** Exports the whole project to a `.jalon` file. */
export function BackupSheet({ project, onClose }: BackupSheetProps): ReactElement {
  const { t } = useTranslation();
  const statusText = useBackupStatusText(project);
  const hasRasters = useLayersQuery(project.id).data?.some(
    (layer) => layer.sourceType === 'raster',
  );
  const writing = useWriteArchive();
  const [includesRasters, setIncludesRasters] = useState(true);
  const [archive, setArchive] = useState<WrittenArchive | null>(null);

  if (archive) {
    return <BackupReadySheet archive={archive} onClose={onClose} />;
  }
  if (writing.isPending) {
    return <ProgressDialog title={t('archive.writing')} task={writing} />;
  }
  return (
    <Sheet
      title={t('archive.backUp')}
      subtitle={statusText}
      onClose={onClose}
      footer={
        <Button
          icon="archive-arrow-down-outline"
          label={t('archive.write')}
          onPress={() => writing.run({ projectId: project.id, includesRasters }, setArchive)}
        />
      }
    >
      <AppText isMuted>{t('archive.description')}</AppText>
      {hasRasters && (
        <ListCard>
          <ListRow
            icon="image-outline"
            title={t('archive.rasters')}
            subtitle={t('archive.rastersHint')}
            control="switch"
            isChecked={includesRasters}
            onPress={() => setIncludesRasters(!includesRasters)}
          />
        </ListCard>
      )}
      {writing.error && <Notice intent="danger" message={describeError(t, writing.error)} />}
    </Sheet>
  );
}
