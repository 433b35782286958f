import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import type { Project } from '@/domain/projects/types';
import { isCompleteMapping } from '@/formats/csv/columnMapping';
import { getFileName } from '@/formats/shared/fileNames';
import { useFileImport } from '@/hooks/import/useFileImport';
import type { ImportSession } from '@/hooks/import/useImportSession';
import { describeError } from '@/i18n/describeError';
import type { Placement } from '@/services/import/checkPlacement';
import type { ImportPreview, ImportResult } from '@/services/import/types';

import { PreviewSections } from './PreviewSections';

interface FilePreviewProps {
  project: Project;
  file: NonNullable<ImportSession['currentFile']>;
  /** `result` is `null` when the user skips the file. */
  onFinish: (result: ImportResult | null) => void;
}

function findMissingInput(
  { csvLayout }: ImportPreview,
  placement: Placement | null,
): 'columns' | 'noFeatures' | 'crs' | null {
  if (csvLayout && !isCompleteMapping(csvLayout.mapping)) return 'columns';
  if (!placement) return 'noFeatures';
  return placement.crsCode === null ? 'crs' : null;
}

export function FilePreview({ project, file, onFinish }: FilePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { path, number, total, sourceWarnings } = file;
  const { reading, preview, placement, choices, updateChoices, importing } = useFileImport(
    project,
    path,
  );
  const fileName = getFileName(path);
  const title = total > 1 ? t('import.preview.position', { number, total }) : t('import.title');
  const skipLabel = t(total > 1 ? 'import.preview.skip' : 'common.cancel');
  const progressBar = (
    <ProgressBar fraction={reading.progressFraction} label={t('import.preview.reading')} />
  );

  if (reading.error) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="file-alert-outline"
          intent="danger"
          title={t('import.files.failed')}
          message={describeError(t, reading.error)}
        >
          <Button
            label={total > 1 ? skipLabel : t('import.files.pickAnother')}
            onPress={() => onFinish(null)}
          />
        </EmptyState>
      </Screen>
    );
  }
  const skipButton = <Button variant="outline" label={skipLabel} onPress={() => onFinish(null)} />;
  if (!preview) {
    return (
      <Screen title={title} footer={skipButton}>
        <EmptyState
          icon="file-search-outline"
          title={t('import.preview.reading')}
          message={fileName}
        >
          {progressBar}
        </EmptyState>
      </Screen>
    );
  }

  const missingInput = findMissingInput(preview, placement);
  const featureCount = sumBy(preview.layers, (layer) => layer.featureCount);
  const footer = (
    <>
      {reading.isPending && progressBar}
      {importing.error && (
        <Notice
          intent="danger"
          title={t('import.failed')}
          message={describeError(t, importing.error)}
        />
      )}
      {placement && placement.boundsCheck !== 'inside' && (
        <Row>
          <Badge
            intent="warning"
            icon="alert-outline"
            label={t(`import.crs.${placement.boundsCheck}Title`)}
          />
        </Row>
      )}
      {missingInput && (
        <AppText variant="caption" isMuted>
          {t(`import.missingInputs.${missingInput}`)}
        </AppText>
      )}
      <Row>
        {skipButton}
        <Button
          isWide
          label={featureCount > 0 ? t('import.action', { count: featureCount }) : t('import.title')}
          isDisabled={missingInput !== null || reading.isPending}
          onPress={() => importing.run({ projectId: project.id, path, choices }, onFinish)}
        />
      </Row>
    </>
  );
  return (
    <Screen title={title} subtitle={fileName} footer={footer}>
      <PreviewSections
        preview={{ ...preview, warnings: [...preview.warnings, ...sourceWarnings] }}
        placement={placement}
        choices={choices}
        onChange={updateChoices}
      />
      <ProgressDialog title={t('import.progress')} message={fileName} task={importing} />
    </Screen>
  );
}
