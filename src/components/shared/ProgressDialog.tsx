import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

interface ProgressDialogProps {
  title: string;
  message?: string;
  /** A task from `useLongTask`. The dialog is open while it is pending. */
  task: { isPending: boolean; progressFraction: number; cancel: () => void };
}

export function ProgressDialog({ title, message, task }: ProgressDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!task.isPending) {
    return null;
  }
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={task.cancel}
      actions={<Button variant="outline" isWide label={t('common.cancel')} onPress={task.cancel} />}
    >
      <ProgressBar fraction={task.progressFraction} label={title} />
    </Dialog>
  );
}
