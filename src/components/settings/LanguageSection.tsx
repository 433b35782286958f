import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Section } from '@/components/shared/Section';
import type { Language } from '@/domain/settings/types';
import { usePreference, useUpdatePreferences } from '@/hooks/settings/usePreferences';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const preferenceUpdate = useUpdatePreferences();
  const selectedLanguage = usePreference('language');
  return (
    <Section title={t('settings.language.title')}>
      <Card>
        <ChoiceChips<Language | null>
          choices={[
            { value: null, label: t('settings.language.device') },
            { value: 'en', label: 'English' },
            { value: 'fr', label: 'Français' },
          ]}
          selectedValue={selectedLanguage}
          onSelect={(language) => preferenceUpdate.run({ language })}
        />
      </Card>
    </Section>
  );
}
