import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';

import { RasterImportJobs } from './RasterImportJobs';

interface RasterImportProgressProps {
  projectId: string;
  onLeave: () => void;
}

export function RasterImportProgress({
  projectId,
  onLeave,
}: RasterImportProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('rasters.title')}
      footer={<Button label={t('rasters.progress.leave')} onPress={onLeave} />}
    >
      <ScrollBody>
        <RasterImportJobs projectId={projectId} />
        <Notice
          intent="info"
          title={t('rasters.progress.title')}
          message={t('rasters.progress.message')}
        />
      </ScrollBody>
    </Screen>
  );
}
