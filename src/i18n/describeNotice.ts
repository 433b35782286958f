import type { TFunction } from 'i18next';

import type { Notice, NoticeItem } from '@/formats/notices';

export function describeNotice(t: TFunction, { code, count }: Notice): string {
  return t(`formats.notices.${code}`, { count });
}

export function describeNoticeItem(
  t: TFunction,
  { lineNumber, featureNumber, text }: NoticeItem,
): string {
  const parts = [
    lineNumber && t('formats.items.line', { number: lineNumber }),
    featureNumber && t('formats.items.feature', { number: featureNumber }),
    text,
  ];
  return parts.filter(Boolean).join(' · ');
}
