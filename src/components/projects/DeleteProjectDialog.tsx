import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import { TextField } from '@/components/shared/TextField';
import { matchesProjectName } from '@/domain/projects/matchesProjectName';
import type { ProjectSummary } from '@/domain/projects/types';
import { useDeleteProject } from '@/hooks/projects/useProjectMutations';
import { useNotifications } from '@/hooks/useNotifications';

interface DeleteProjectDialogProps {
  project: ProjectSummary;
  onClose: () => void;
}

export function DeleteProjectDialog({ project, onClose }: DeleteProjectDialogProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useNotifications();
  const deletion = useDeleteProject();
  const [typedName, setTypedName] = useState('');

  function handleDelete(): void {
    deletion.run(project.id, () => {
      showToast(t('projects.delete.done'));
      onClose();
    });
  }

  return (
    <Dialog
      title={t('projects.delete.title')}
      message={t('projects.delete.message', {
        features: t('common.featureCount', { count: project.featureCount }),
      })}
      onDismiss={onClose}
      actions={
        <>
          <Button variant="outline" isWide label={t('common.cancel')} onPress={onClose} />
          <Button
            variant="danger"
            isWide
            label={t('common.delete')}
            isDisabled={!matchesProjectName(typedName, project.name)}
            isBusy={deletion.isPending}
            onPress={handleDelete}
          />
        </>
      }
    >
      <TextField
        label={t('projects.delete.typeName', { name: project.name })}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
      />
    </Dialog>
  );
}
