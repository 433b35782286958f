import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoordinatesDialog } from '@/components/recording/CoordinatesDialog';
import { TextField } from '@/components/shared/TextField';
import type { Coordinate } from '@/domain/geometry/types';
import type { Project } from '@/domain/projects/types';
import { useStartGuidance } from '@/hooks/stakeOut/useStakeGoal';
import { useAddTarget, useNewTargetName } from '@/hooks/stakeOut/useStakeTargets';

interface TypedTargetDialogProps {
  project: Project;
  onClose: () => void;
}

export function TypedTargetDialog({ project, onClose }: TypedTargetDialogProps): ReactElement {
  const { t } = useTranslation();
  const defaultName = useNewTargetName(project.id);
  const adding = useAddTarget(project.id);
  const startGuidance = useStartGuidance(project.id);
  const [name, setName] = useState('');

  function handleSubmit(_wgs84Coordinate: Coordinate, [x, y, z]: Coordinate): void {
    adding.run(
      { name: name.trim() || defaultName, x, y, z: z ?? null, heightReference: null },
      (target) => {
        onClose();
        startGuidance({ type: 'target', targetId: target.id });
      },
    );
  }

  return (
    <CoordinatesDialog
      crsCode={project.crsCode}
      submitLabel={t('common.add')}
      closesOnSubmit={false}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        label={t('common.name')}
        placeholder={defaultName}
        value={name}
        onChangeText={setName}
      />
    </CoordinatesDialog>
  );
}
