import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/hooks/settings/usePreferences';
import { getLanguage } from '@/i18n/createI18n';
import { createFormatters, type Formatters } from '@/i18n/formatters';

export function useFormatters(): Formatters {
  const language = getLanguage(useTranslation().i18n);
  const lengthUnit = usePreference('lengthUnit');
  const angleUnit = usePreference('angleUnit');
  return useMemo(
    () => createFormatters({ language, lengthUnit, angleUnit }),
    [language, lengthUnit, angleUnit],
  );
}
