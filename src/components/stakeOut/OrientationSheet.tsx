import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/shared/PickerSheet';
import { DIAL_ORIENTATIONS } from '@/domain/stakeOut/types';
import { usePreference, useUpdatePreferences } from '@/hooks/settings/usePreferences';

interface OrientationSheetProps {
  onClose: () => void;
}

export function OrientationSheet({ onClose }: OrientationSheetProps): ReactElement {
  const { t } = useTranslation();
  const orientation = usePreference('dialOrientation');
  const preferenceUpdate = useUpdatePreferences();

  return (
    <PickerSheet
      title={t('stakeOut.orientation.title')}
      choices={DIAL_ORIENTATIONS.map((value) => ({
        value,
        label: t(`stakeOut.orientation.${value}.label`),
        description: t(`stakeOut.orientation.${value}.description`),
      }))}
      selectedValues={[orientation]}
      onSelect={(dialOrientation) => preferenceUpdate.run({ dialOrientation }, onClose)}
      onClose={onClose}
    />
  );
}
