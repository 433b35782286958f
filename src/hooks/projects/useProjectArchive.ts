import { useTranslation } from 'react-i18next';

import type { Project } from '@/domain/projects/types';
import { useFormatters } from '@/hooks/useFormatters';
import { type LongTask, useLongTask } from '@/hooks/useLongTask';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { type ArchiveDelivery, deliverArchive } from '@/services/archive/deliverArchive';
import { openArchive } from '@/services/archive/openArchive';
import {
  type ArchiveRequest,
  writeArchive,
  type WrittenArchive,
} from '@/services/archive/writeArchive';
import { pickOneFile } from '@/services/files/pickedFiles';

export function useWriteArchive(): LongTask<ArchiveRequest, WrittenArchive> {
  return useLongTask(writeArchive, { showsErrorToast: false });
}

export function useDeliverArchive(): ServiceMutation<ArchiveDelivery, boolean> {
  return useServiceMutation(deliverArchive);
}

/** Lets the user pick a file. The result is the new project's id, or `null` if they pick none. */
export function useOpenArchive(): LongTask<void, string | null> {
  return useLongTask(async (services, _input, control) => {
    const pickedFile = await pickOneFile(services);
    return pickedFile ? openArchive(services, pickedFile, control) : null;
  });
}

export function useBackupStatusText({ lastBackupAt, updatedAt }: Project): string {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  if (lastBackupAt === null) {
    return t('archive.status.never');
  }
  const status = updatedAt > lastBackupAt ? 'outdated' : 'current';
  return t(`archive.status.${status}`, { time: formatRelativeTime(lastBackupAt) });
}
