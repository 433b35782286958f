import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CrsPicker } from '@/components/crs/CrsPicker';
import { NoticeList } from '@/components/files/NoticeList';
import { ColumnMappingSection } from '@/components/import/ColumnMappingSection';
import { CrsSuggestions } from '@/components/import/CrsSuggestions';
import { Button } from '@/components/shared/Button';
import { FullScreenLayer } from '@/components/shared/FullScreenLayer';
import { Notice } from '@/components/shared/Notice';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { getCrs } from '@/domain/geodesy/crs';
import type { Project } from '@/domain/projects/types';
import { useImportTargets, useParsedTargets } from '@/hooks/stakeOut/useStakeTargets';
import { useNotifications } from '@/hooks/useNotifications';
import type { CsvFile } from '@/services/import/pickCsvFile';

interface TargetImportProps {
  project: Project;
  file: CsvFile;
  onClose: () => void;
}

/** Previews a CSV file: its columns, the targets that it yields and the rows that fail. */
export function TargetImport({ project, file, onClose }: TargetImportProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useNotifications();
  const [mapping, setMapping] = useState(file.layout.mapping);
  const [chosenCrsCode, setChosenCrsCode] = useState<string | null>(null);
  const { targets, failures, hasSwappedAxes, fileCrsCode, suggestedCrsCodes } = useParsedTargets(
    file,
    mapping,
    project.crsCode,
    chosenCrsCode,
  );
  const crsChoice = { crsCode: fileCrsCode, suggestedCrsCodes, onChange: setChosenCrsCode };
  const importing = useImportTargets(project.id);
  const count = targets.length;

  function handleImported(): void {
    showToast(t('stakeOut.import.done', { count }));
    onClose();
  }

  return (
    <FullScreenLayer
      title={t('stakeOut.import.title')}
      subtitle={file.name}
      background="light"
      onClose={onClose}
      footer={
        <Button
          label={count > 0 ? t('stakeOut.import.action', { count }) : t('import.title')}
          isDisabled={count === 0}
          isBusy={importing.isPending}
          onPress={() => importing.run(targets, handleImported)}
        />
      }
    >
      <ScrollBody>
        <Notice
          intent={count > 0 ? 'info' : 'warning'}
          title={count > 0 ? t('stakeOut.import.found', { count }) : t('stakeOut.import.noneFound')}
          message={t('stakeOut.import.crs', { crsName: getCrs(fileCrsCode).shortName })}
        />
        {hasSwappedAxes && mapping.x !== undefined && (
          <Notice intent="warning" message={t('stakeOut.import.swapped')}>
            <Button
              variant="outline"
              icon="swap-horizontal"
              label={t('stakeOut.import.swap')}
              onPress={() => setMapping({ ...mapping, x: mapping.y, y: mapping.x })}
            />
          </Notice>
        )}
        <CrsPicker label={t('import.crs.label')} purpose="import" {...crsChoice} />
        {count === 0 && <CrsSuggestions {...crsChoice} />}
        {failures.length > 0 && (
          <Section title={t('stakeOut.import.failures')}>
            <NoticeList notices={failures} />
          </Section>
        )}
        <ColumnMappingSection layout={{ ...file.layout, mapping }} onChange={setMapping} />
      </ScrollBody>
    </FullScreenLayer>
  );
}
