import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServiceMutation } from '@/hooks/useServiceMutation';

import { Button } from './Button';

/** Opens the app's page in the system settings, where the user grants a denied permission. */
export function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const settingsOpening = useServiceMutation(({ platform }) => platform.system.openAppSettings());
  return (
    <Button
      variant="outline"
      label={t('common.openSettings')}
      onPress={() => settingsOpening.run()}
    />
  );
}
