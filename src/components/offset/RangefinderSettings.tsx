import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import type { Device } from '@/domain/devices/types';
import { useUpdateDevice } from '@/hooks/devices/useDevices';
import { useFormatters } from '@/hooks/useFormatters';

import { InstrumentHeightDialog } from './InstrumentHeightDialog';

interface RangefinderSettingsProps {
  rangefinder: Device;
}

export function RangefinderSettings({ rangefinder }: RangefinderSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const deviceUpdate = useUpdateDevice(rangefinder.id);
  const [isEditing, setIsEditing] = useState(false);
  const { hasCompass, instrumentHeightM, isDeclinationApplied } = rangefinder.settings;
  return (
    <Section
      title={t('devices.kinds.rangefinder.name')}
      hint={t(hasCompass ? 'offset.settings.hint' : 'offset.settings.noCompassHint')}
    >
      <ListCard>
        <ListRow
          icon="compass-outline"
          title={t('offset.settings.declinationApplied')}
          subtitle={t('offset.settings.declinationAppliedHint')}
          control="switch"
          isChecked={isDeclinationApplied}
          onPress={() =>
            deviceUpdate.run({ settings: { isDeclinationApplied: !isDeclinationApplied } })
          }
        />
        <ListRow
          icon="arrow-expand-vertical"
          title={t('offset.fields.instrumentHeightM')}
          subtitle={
            instrumentHeightM === null
              ? t('offset.settings.noHeight')
              : formatLength(instrumentHeightM)
          }
          control="chevron"
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && (
        <InstrumentHeightDialog rangefinder={rangefinder} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
