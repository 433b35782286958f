import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { Section } from '@/components/shared/Section';
import { usePreference, useUpdatePreferences } from '@/hooks/settings/usePreferences';

export function UnitsSection(): ReactElement {
  const { t } = useTranslation();
  const preferenceUpdate = useUpdatePreferences();
  const selectedLengthUnit = usePreference('lengthUnit');
  const selectedAngleUnit = usePreference('angleUnit');
  return (
    <Section title={t('settings.units.title')} hint={t('settings.units.hint')}>
      <Card>
        <FieldFrame label={t('settings.units.lengths')}>
          <ChoiceChips
            choices={[
              { value: 'metres', label: t('settings.units.metres') },
              { value: 'feet', label: t('settings.units.feet') },
            ]}
            selectedValue={selectedLengthUnit}
            onSelect={(lengthUnit) => preferenceUpdate.run({ lengthUnit })}
          />
        </FieldFrame>
        <FieldFrame label={t('settings.units.angles')}>
          <ChoiceChips
            choices={[
              { value: 'degrees', label: t('settings.units.degrees') },
              { value: 'grads', label: t('settings.units.grads') },
            ]}
            selectedValue={selectedAngleUnit}
            onSelect={(angleUnit) => preferenceUpdate.run({ angleUnit })}
          />
        </FieldFrame>
      </Card>
    </Section>
  );
}
