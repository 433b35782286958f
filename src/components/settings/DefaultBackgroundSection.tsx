import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PresetCard } from '@/components/backgrounds/PresetCard';
import { Row } from '@/components/shared/Row';
import { Section } from '@/components/shared/Section';
import { BACKGROUND_PRESETS } from '@/domain/backgrounds/presets';
import { usePreference, useUpdatePreferences } from '@/hooks/settings/usePreferences';

export function DefaultBackgroundSection(): ReactElement {
  const { t } = useTranslation();
  const preferenceUpdate = useUpdatePreferences();
  const selectedId = usePreference('defaultBackgroundId');
  return (
    <Section title={t('settings.background.title')} hint={t('settings.background.hint')}>
      <Row>
        {BACKGROUND_PRESETS.map(({ id }) => (
          <PresetCard
            key={id}
            presetId={id}
            isSelected={id === selectedId}
            selectedLabel={t('settings.background.selected')}
            onPress={() => preferenceUpdate.run({ defaultBackgroundId: id })}
          />
        ))}
      </Row>
    </Section>
  );
}
