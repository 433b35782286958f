import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { NameDialog } from '@/components/shared/NameDialog';
import { Sheet } from '@/components/shared/Sheet';
import type { ProjectSummary } from '@/domain/projects/types';
import { useRenameProject } from '@/hooks/projects/useProjectMutations';

import { DeleteProjectDialog } from './DeleteProjectDialog';

interface ProjectMenuProps {
  project: ProjectSummary;
  onEdit: () => void;
  onClose: () => void;
}

export function ProjectMenu({ project, onEdit, onClose }: ProjectMenuProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const renaming = useRenameProject(project.id);

  if (step === 'rename') {
    return (
      <NameDialog
        title={t('projects.renameTitle')}
        initialName={project.name}
        isBusy={renaming.isPending}
        onSubmit={(name) => renaming.run(name, onClose)}
        onCancel={onClose}
      />
    );
  }
  if (step === 'delete') {
    return <DeleteProjectDialog project={project} onClose={onClose} />;
  }
  return (
    <Sheet title={project.name} onClose={onClose}>
      <ListCard>
        <ListRow icon="tune-variant" title={t('projects.settings')} onPress={onEdit} />
        <ListRow
          icon="pencil-outline"
          title={t('common.rename')}
          onPress={() => setStep('rename')}
        />
        <ListRow
          icon="trash-can-outline"
          title={t('common.delete')}
          isDestructive
          onPress={() => setStep('delete')}
        />
      </ListCard>
    </Sheet>
  );
}
