import sumBy from 'lodash/sumBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSheet } from '@/components/projects/BackupSheet';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { ExportResidualsButton } from '@/components/stakeOut/ExportResidualsButton';
import type { Project } from '@/domain/projects/types';
import { useExportLayers, useExportSettings } from '@/hooks/export/useExport';
import { useShareFile } from '@/hooks/export/useFileDelivery';
import { useStakeTargetsQuery } from '@/hooks/stakeOut/useStakeTargets';
import { describeError } from '@/i18n/describeError';
import type { ExportCandidate } from '@/services/export/listExportCandidates';
import type { ExportResult } from '@/services/export/types';

import { ContentSection } from './ContentSection';
import { DeliveryLinks } from './DeliveryLinks';
import { ExportSummary } from './ExportSummary';
import { FormatSection } from './FormatSection';
import { LayerChecklist } from './LayerChecklist';

interface ExportFormProps {
  project: Project;
  candidates: ExportCandidate[];
}

/** The survey is selected, and imported reference layers only when there is nothing else. */
function listDefaultLayerIds(candidates: ExportCandidate[]): string[] {
  const surveyCandidates = candidates.filter(({ isSurveyData }) => isSurveyData);
  return (surveyCandidates.length > 0 ? surveyCandidates : candidates).map(({ layer }) => layer.id);
}

export function ExportForm({ project, candidates }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const [settings, updateSettings] = useExportSettings();
  const [layerIds, setLayerIds] = useState(() => listDefaultLayerIds(candidates));
  const [result, setResult] = useState<ExportResult | null>(null);
  const [isBackupOpen, setIsBackupOpen] = useState(false);
  const hasResiduals = useStakeTargetsQuery(project.id).data?.some(({ staked }) => staked);
  const exporting = useExportLayers();
  const sharing = useShareFile();
  const selectedCandidates = candidates.filter(({ layer }) => layerIds.includes(layer.id));
  const hasSelection = candidates.some(({ scope }) => scope.featureIds);
  const featureCount = sumBy(selectedCandidates, (candidate) => candidate.featureCount);

  function handleExport(): void {
    const scopes = selectedCandidates.map((candidate) => candidate.scope);
    exporting.run({ projectId: project.id, scopes, settings }, (exportResult) => {
      setResult(exportResult);
      sharing.run(exportResult);
    });
  }

  if (result) {
    return <ExportSummary result={result} onExportAgain={() => setResult(null)} />;
  }
  const footer = (
    <>
      {exporting.error && (
        <Notice
          intent="danger"
          title={t('export.failed')}
          message={describeError(t, exporting.error)}
        />
      )}
      <Button
        icon="export-variant"
        label={
          featureCount > 0
            ? t('export.action', { count: featureCount })
            : t('export.layers.required')
        }
        isDisabled={featureCount === 0}
        onPress={handleExport}
      />
    </>
  );
  return (
    <Screen title={t('export.title')} subtitle={project.name} footer={footer}>
      <ScrollBody>
        <DeliveryLinks projectId={project.id}>
          {hasResiduals && <ExportResidualsButton projectId={project.id} appearance="row" />}
        </DeliveryLinks>
        <FormatSection
          projectCrsCode={project.crsCode}
          onArchivePress={hasSelection ? undefined : () => setIsBackupOpen(true)}
          settings={settings}
          onChange={updateSettings}
        />
        <LayerChecklist
          candidates={candidates}
          selectedLayerIds={layerIds}
          onChange={setLayerIds}
        />
        <ContentSection
          selectedCandidates={selectedCandidates}
          settings={settings}
          onChange={updateSettings}
        />
      </ScrollBody>
      {isBackupOpen && <BackupSheet project={project} onClose={() => setIsBackupOpen(false)} />}
      <ProgressDialog title={t('export.progress')} task={exporting} />
    </Screen>
  );
}
