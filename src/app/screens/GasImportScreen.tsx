import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/devices/deviceIcons';
import { GasFilePreview } from '@/components/gas/GasFilePreview';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { usePickGasFile } from '@/hooks/gas/useGasImport';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';
import type { CsvFile } from '@/services/import/pickCsvFile';

export function GasImportScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { t } = useTranslation();
  const projectQuery = useProjectQuery(route.params.projectId);
  const picking = usePickGasFile();
  const [file, setFile] = useState<CsvFile | null>(null);
  const title = t('gas.import.title');

  if (file) {
    return (
      <QueryBoundary query={projectQuery} screenTitle={title}>
        {(project) => <GasFilePreview project={project} file={file} />}
      </QueryBoundary>
    );
  }
  return (
    <Screen title={title}>
      <EmptyState
        icon={DEVICE_ICONS.gasTracker}
        title={t('gas.import.emptyTitle')}
        message={t('gas.import.emptyMessage')}
      >
        <Button
          icon="file-delimited-outline"
          label={t('gas.import.choose')}
          isBusy={picking.isPending}
          onPress={() => picking.run(undefined, setFile)}
        />
      </EmptyState>
    </Screen>
  );
}
