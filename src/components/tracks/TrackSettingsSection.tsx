import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import type { IconName } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { Section } from '@/components/shared/Section';
import { DEFAULT_TRACK_SETTINGS, type TrackSettings } from '@/domain/tracks/types';
import { convertFromMetres, convertToMetres } from '@/domain/units/conversions';
import { usePreference, useUpdatePreferences } from '@/hooks/settings/usePreferences';
import { useFormatters } from '@/hooks/useFormatters';

import { TrackSettingRow } from './TrackSettingRow';

const MAX_INTERVAL_SEC = 3600;
const MAX_LENGTH_M = 1000;
const DEFAULT_INTERVALS = {
  time: { intervalSec: DEFAULT_TRACK_SETTINGS.intervalSec, intervalM: null },
  distance: { intervalSec: null, intervalM: 5 },
};
const INTERVAL_MODES = ['time', 'distance'] as const;

export function TrackSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { lengthSymbol, lengthUnit } = useFormatters();
  const settings = usePreference('trackSettings');
  const preferenceUpdate = useUpdatePreferences();
  const mode = settings.intervalM === null ? 'time' : 'distance';

  function saveChanges(changes: Partial<TrackSettings>, onSaved?: () => void): void {
    preferenceUpdate.run({ trackSettings: { ...settings, ...changes } }, onSaved);
  }

  function renderLengthRow(key: 'intervalM' | 'accuracyThresholdM', icon: IconName): ReactElement {
    return (
      <TrackSettingRow
        icon={icon}
        label={t(`tracks.settings.${key}`)}
        value={convertFromMetres(settings[key] ?? 0, lengthUnit)}
        unit={lengthSymbol}
        maxValue={convertFromMetres(MAX_LENGTH_M, lengthUnit)}
        onChange={(value, onSaved) =>
          saveChanges({ [key]: convertToMetres(value, lengthUnit) }, onSaved)
        }
      />
    );
  }

  return (
    <Section title={t('tracks.settings.title')} hint={t('tracks.settings.hint')}>
      <ChoiceChips<keyof typeof DEFAULT_INTERVALS>
        choices={INTERVAL_MODES.map((value) => ({ value, label: t(`tracks.settings.${value}`) }))}
        selectedValue={mode}
        onSelect={(newMode) => saveChanges(newMode === mode ? {} : DEFAULT_INTERVALS[newMode])}
      />
      <ListCard>
        {settings.intervalSec === null ? (
          renderLengthRow('intervalM', 'map-marker-distance')
        ) : (
          <TrackSettingRow
            icon="timer-outline"
            label={t('tracks.settings.intervalSec')}
            value={settings.intervalSec}
            unit="s"
            maxValue={MAX_INTERVAL_SEC}
            onChange={(intervalSec, onSaved) => saveChanges({ intervalSec }, onSaved)}
          />
        )}
        {renderLengthRow('accuracyThresholdM', 'crosshairs-gps')}
      </ListCard>
    </Section>
  );
}
