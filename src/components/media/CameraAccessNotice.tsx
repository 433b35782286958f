import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import type { CameraAccess } from '@/hooks/media/useCameraAccess';

interface CameraAccessNoticeProps {
  access: CameraAccess;
}

export function CameraAccessNotice({ access }: CameraAccessNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  return access.isDenied ? (
    <Notice intent="warning" icon="camera-off-outline" title={t('forms.cameraAccessNeeded')}>
      <Button variant="outline" label={t('common.openSettings')} onPress={access.openSettings} />
    </Notice>
  ) : null;
}
