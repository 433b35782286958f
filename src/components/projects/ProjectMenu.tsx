import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { NameDialog } from '@/components/shared/NameDialog';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { Sheet } from '@/components/shared/Sheet';
import type { ProjectSummary } from '@/domain/projects/types';
import { useBackupStatusText } from '@/hooks/projects/useProjectArchive';
import { useDuplicateProject, useRenameProject } from '@/hooks/projects/useProjectMutations';
import { useNotifications } from '@/hooks/useNotifications';

import { BackupSheet } from './BackupSheet';
import { DeleteProjectDialog } from './DeleteProjectDialog';

interface ProjectMenuProps {
  project: ProjectSummary;
  onEdit: () => void;
  onClose: () => void;
}

export function ProjectMenu({ project, onEdit, onClose }: ProjectMenuProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'rename' | 'backup' | 'delete'>('menu');
  const { showToast } = useNotifications();
  const renaming = useRenameProject(project.id);
  const duplication = useDuplicateProject();
  const backupStatusText = useBackupStatusText(project);

  function handleDuplicate(): void {
    duplication.run(project.id, () => {
      showToast(t('projects.duplicated'));
      onClose();
    });
  }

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
  if (duplication.isPending) {
    return <ProgressDialog title={t('projects.duplicating')} task={duplication} />;
  }
  if (step === 'backup') {
    return <BackupSheet project={project} onClose={onClose} />;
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
        <ListRow icon="content-copy" title={t('common.duplicate')} onPress={handleDuplicate} />
        <ListRow
          icon="archive-arrow-down-outline"
          title={t('archive.backUp')}
          subtitle={backupStatusText}
          onPress={() => setStep('backup')}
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
