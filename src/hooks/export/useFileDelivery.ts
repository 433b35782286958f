import { useTranslation } from 'react-i18next';

import { useNotifications } from '@/hooks/useNotifications';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';

export interface DeliverableFile {
  path: string;
  mimeType: string;
}

export function useShareFile(): ServiceMutation<DeliverableFile> {
  return useServiceMutation(({ platform }, file: DeliverableFile) =>
    platform.fileDialogs.shareFile(file.path, file.mimeType),
  );
}

export function useSaveFileToDirectory(): ServiceMutation<DeliverableFile> {
  const { t } = useTranslation();
  const { showToast } = useNotifications();
  return useServiceMutation(async ({ platform }, file: DeliverableFile) => {
    if ((await platform.fileDialogs.saveToDirectory(file.path, file.mimeType)) === 'saved') {
      showToast(t('export.result.saved'));
    }
  });
}
