import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSheet } from '@/components/projects/BackupSheet';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { ExportResidualsButton } from '@/components/stakeOut/ExportResidualsButton';
import type { Project } from '@/domain/projects/types';
import { countStakedTargets } from '@/domain/stakeOut/targets';
import type { StakeTarget } from '@/domain/stakeOut/types';
import { useStakeTargetsQuery } from '@/hooks/stakeOut/useStakeTargets';

interface NoFeaturesPageProps {
  project: Project;
}

/** The Export screen without features: residuals, a report and a backup need none. */
export function NoFeaturesPage({ project }: NoFeaturesPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const targetsQuery = useStakeTargetsQuery(project.id);
  const [isBackupOpen, setIsBackupOpen] = useState(false);

  const backupButton = (
    <Button
      variant="outline"
      icon="archive-arrow-down-outline"
      label={t('archive.backUp')}
      onPress={() => setIsBackupOpen(true)}
    />
  );

  function renderOptions(targets: StakeTarget[]): ReactElement {
    const stakedCount = countStakedTargets(targets);
    if (stakedCount === 0) {
      return (
        <EmptyState
          icon="export-variant"
          title={t('export.empty.title')}
          message={t('export.empty.message')}
        >
          <Button label={t('export.empty.action')} onPress={() => navigation.goBack()} />
          {backupButton}
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="flag-checkered"
        intent="success"
        title={t('stakeOut.list.progress', { count: stakedCount, total: targets.length })}
        message={t('export.empty.stakeOutOnly')}
      >
        <ExportResidualsButton projectId={project.id} />
        <Button
          variant="outline"
          icon="file-document-outline"
          label={t('report.link')}
          onPress={() => navigation.navigate('Report', { projectId: project.id })}
        />
        {backupButton}
      </EmptyState>
    );
  }

  return (
    <Screen title={t('export.title')}>
      <QueryBoundary query={targetsQuery}>{renderOptions}</QueryBoundary>
      {isBackupOpen && <BackupSheet project={project} onClose={() => setIsBackupOpen(false)} />}
    </Screen>
  );
}
