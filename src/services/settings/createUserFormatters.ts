import { getLanguage } from '@/i18n/createI18n';
import { createFormatters, type Formatters } from '@/i18n/formatters';
import type { ServiceContext } from '@/services/ServiceContext';

export function createUserFormatters({ i18n, preferences }: ServiceContext): Formatters {
  const { lengthUnit, angleUnit } = preferences.store.getState();
  return createFormatters({ language: getLanguage(i18n), lengthUnit, angleUnit });
}
