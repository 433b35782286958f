import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LayerChecklist } from '@/components/export/LayerChecklist';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { EMPTY_JOB_DETAILS } from '@/domain/projects/types';
import { useShareFile } from '@/hooks/export/useFileDelivery';
import { useCreateReport } from '@/hooks/report/useReport';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { describeError } from '@/i18n/describeError';
import type { ReportSources } from '@/services/report/loadReportSources';
import type { ReportFile, ReportOptions } from '@/services/report/types';

import { JobSection } from './JobSection';
import { ReportContentSection } from './ReportContentSection';
import { ReportSummary } from './ReportSummary';

const DEFAULT_OPTIONS: ReportOptions = {
  includesVertices: true,
  includesStakeOut: true,
  includesPhotos: true,
};

export function ReportForm({ project, candidates, stakedCount }: ReportSources): ReactElement {
  const { t } = useTranslation();
  const storedJobDetails = project.jobDetails ?? EMPTY_JOB_DETAILS;
  const [jobDetails, setJobDetails] = useState(storedJobDetails);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [layerIds, setLayerIds] = useState(() =>
    candidates.filter(({ isSurveyData }) => isSurveyData).map(({ layer }) => layer.id),
  );
  const [file, setFile] = useState<ReportFile | null>(null);
  const creation = useCreateReport();
  const sharing = useShareFile();
  useLeaveGuard({ hasUnsavedChanges: !isEqual(jobDetails, storedJobDetails) });
  const selectedCandidates = candidates.filter(({ layer }) => layerIds.includes(layer.id));
  const hasContent = layerIds.length > 0 || (options.includesStakeOut && stakedCount > 0);

  function handleCreate(): void {
    const orderedLayerIds = selectedCandidates.map(({ layer }) => layer.id);
    const request = { ...options, projectId: project.id, layerIds: orderedLayerIds, jobDetails };
    creation.run(request, (reportFile) => {
      setFile(reportFile);
      sharing.run(reportFile);
    });
  }

  if (file) {
    return <ReportSummary file={file} onEdit={() => setFile(null)} />;
  }
  const footer = (
    <>
      {creation.error && <Notice intent="danger" message={describeError(t, creation.error)} />}
      <Button
        icon="file-pdf-box"
        label={t(hasContent ? 'report.create' : 'export.layers.required')}
        isDisabled={!hasContent}
        onPress={handleCreate}
      />
    </>
  );
  return (
    <Screen title={t('report.title')} subtitle={project.name} footer={footer}>
      <ScrollBody>
        <JobSection jobDetails={jobDetails} onChange={setJobDetails} />
        {candidates.length > 0 && (
          <LayerChecklist
            candidates={candidates}
            selectedLayerIds={layerIds}
            onChange={setLayerIds}
          />
        )}
        <ReportContentSection
          options={options}
          stakedCount={stakedCount}
          photoCount={sumBy(selectedCandidates, (candidate) => candidate.mediaCount)}
          onChange={setOptions}
        />
      </ScrollBody>
      <ProgressDialog title={t('report.progress')} task={creation} />
    </Screen>
  );
}
