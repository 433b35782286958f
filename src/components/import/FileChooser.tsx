import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileIcon } from '@/components/files/fileIcons';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { getExtension } from '@/formats/shared/fileNames';
import type { ImportSession } from '@/hooks/import/useImportSession';
import { useDeleteStoredFile, useStoredFilesQuery } from '@/hooks/import/useStoredFiles';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotifications } from '@/hooks/useNotifications';
import { describeError } from '@/i18n/describeError';
import type { StoredFile } from '@/services/import/storedFiles';
import { colors } from '@/theme/colors';

import { FileKindSections } from './FileKindSections';

interface FileChooserProps {
  session: ImportSession;
  projectId: string;
}

export function FileChooser({ session, projectId }: FileChooserProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatRelativeTime } = useFormatters();
  const { requestConfirmation } = useNotifications();
  const storedFilesQuery = useStoredFilesQuery();
  const deletion = useDeleteStoredFile();
  const { staging } = session;

  async function handleDelete(file: StoredFile): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('import.files.deleteTitle'),
      message: t('import.files.deleteMessage', { name: file.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.run(file);
  }

  function renderFile(file: StoredFile): ReactElement {
    const modifiedAt = new Date(file.modifiedAtMs).toISOString();
    return (
      <ListRow
        key={file.path}
        icon={getFileIcon(getExtension(file.name))}
        title={file.name}
        subtitle={`${formatBytes(file.sizeBytes)} · ${formatRelativeTime(modifiedAt)}`}
        onPress={() => session.openStoredFile(file)}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color={colors.textMuted}
            label={t('import.files.delete', { name: file.name })}
            onPress={() => void handleDelete(file)}
          />
        }
      />
    );
  }

  const footer = (
    <Button
      variant="accent"
      icon="folder-open-outline"
      label={t('import.files.pick')}
      onPress={session.pickFiles}
    />
  );
  return (
    <Screen title={t('import.title')} footer={footer}>
      <ScrollBody>
        {staging.error && (
          <Notice
            intent="danger"
            title={t('import.files.failed')}
            message={describeError(t, staging.error)}
          />
        )}
        <QueryBoundary query={storedFilesQuery}>
          {(storedFiles) =>
            storedFiles.length > 0 && (
              <Section title={t('import.files.stored')} hint={t('import.files.storedHint')}>
                <ListCard>{storedFiles.map(renderFile)}</ListCard>
              </Section>
            )
          }
        </QueryBoundary>
        <FileKindSections projectId={projectId} />
      </ScrollBody>
      <ProgressDialog title={t('import.files.opening')} task={staging} />
    </Screen>
  );
}
