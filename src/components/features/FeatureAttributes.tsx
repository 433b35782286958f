import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaGallery } from '@/components/media/MediaGallery';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListCard } from '@/components/shared/ListCard';
import { getAttribute, isEmptyValue } from '@/domain/features/attributes';
import { isMediaField } from '@/domain/forms/fields';
import { useFormatters } from '@/hooks/useFormatters';
import { describeFieldValue } from '@/i18n/describeField';

import type { FeaturePartProps } from './types';

/** The attributes that have a value, and then the photos and sketches. */
export function FeatureAttributes({
  details: { feature, fields, media },
}: FeaturePartProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const rows = fields
    .map((field) => ({ field, value: getAttribute(feature.attributes, field.key) }))
    .filter(({ field, value }) => !isMediaField(field) && !isEmptyValue(value));

  return (
    <>
      {rows.length === 0 ? (
        <AppText isMuted>{t('features.sheet.noAttributes')}</AppText>
      ) : (
        <ListCard>
          {rows.map(({ field, value }) => (
            <DetailRow
              key={field.key}
              label={field.label}
              value={describeFieldValue(t, formatters, field, value)}
            />
          ))}
        </ListCard>
      )}
      {media.length > 0 && <MediaGallery media={media} />}
    </>
  );
}
