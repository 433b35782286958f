import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { OptionTile } from '@/components/shared/OptionTile';
import { Row } from '@/components/shared/Row';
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
const MODE_ICONS = { time: 'timer-outline', distance: 'map-marker-distance' } as const;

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
      <Row>
        {INTERVAL_MODES.map((value) => (
          <OptionTile
            key={value}
            icon={MODE_ICONS[value]}
            title={t(`tracks.settings.${value}`)}
            description={t(`tracks.settings.${value}Hint`)}
            isSelected={value === mode}
            onPress={() => saveChanges(value === mode ? {} : DEFAULT_INTERVALS[value])}
          />
        ))}
      </Row>
      <ListCard>
        {settings.intervalSec === null ? (
          renderLengthRow('intervalM', MODE_ICONS.distance)
        ) : (
          <TrackSettingRow
            icon={MODE_ICONS.time}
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
