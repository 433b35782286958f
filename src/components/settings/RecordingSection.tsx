import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { usePreference, useUpdatePreferences } from '@/hooks/settings/usePreferences';

import { PrecisionPresetChips } from './PrecisionPresetChips';

export function RecordingSection(): ReactElement {
  const { t } = useTranslation();
  const preferenceUpdate = useUpdatePreferences();
  const isSoundEnabled = usePreference('isSoundEnabled');
  const thresholdM = usePreference('defaultPrecisionThresholdM');
  return (
    <Section title={t('settings.recording.title')}>
      <ListCard>
        <ListRow
          icon={isSoundEnabled ? 'volume-high' : 'volume-off'}
          title={t('settings.recording.sound')}
          subtitle={t('settings.recording.soundHint')}
          control="switch"
          isChecked={isSoundEnabled}
          onPress={() => preferenceUpdate.run({ isSoundEnabled: !isSoundEnabled })}
        />
      </ListCard>
      <Card>
        <FieldFrame
          label={t('settings.recording.precision')}
          hint={t('settings.recording.precisionHint')}
        >
          <PrecisionPresetChips
            thresholdM={thresholdM}
            onSelect={(defaultPrecisionThresholdM) =>
              preferenceUpdate.run({ defaultPrecisionThresholdM })
            }
          />
        </FieldFrame>
      </Card>
    </Section>
  );
}
