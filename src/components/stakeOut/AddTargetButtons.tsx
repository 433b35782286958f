import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { ToolButton } from '@/components/shared/ToolButton';
import type { Project } from '@/domain/projects/types';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';
import { usePickTargetFile } from '@/hooks/stakeOut/useStakeTargets';
import type { CsvFile } from '@/services/import/pickCsvFile';

import { TargetImport } from './TargetImport';
import { TypedTargetDialog } from './TypedTargetDialog';

interface AddTargetButtonsProps {
  project: Project;
}

export function AddTargetButtons({ project }: AddTargetButtonsProps): ReactElement {
  const { t } = useTranslation();
  const returnToMap = useReturnToMap(project.id);
  const picking = usePickTargetFile();
  const [file, setFile] = useState<CsvFile | null>(null);
  const [isTyping, setIsTyping] = useState(false);

  return (
    <Row>
      <ToolButton
        icon="file-delimited-outline"
        label={t('stakeOut.add.csv')}
        isDisabled={picking.isPending}
        onPress={() => picking.run(undefined, setFile)}
      />
      <ToolButton
        icon="keyboard-outline"
        label={t('stakeOut.add.coordinates')}
        onPress={() => setIsTyping(true)}
      />
      <ToolButton
        icon="gesture-tap"
        label={t('stakeOut.add.map')}
        onPress={() => returnToMap({ type: 'startTool', toolId: 'pickTarget' })}
      />
      {file && <TargetImport project={project} file={file} onClose={() => setFile(null)} />}
      {isTyping && <TypedTargetDialog project={project} onClose={() => setIsTyping(false)} />}
    </Row>
  );
}
