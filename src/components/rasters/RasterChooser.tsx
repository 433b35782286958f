import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { describeError } from '@/i18n/describeError';

import { RASTER_FORMAT_NAMES } from './formatNames';

interface RasterChooserProps {
  error: unknown;
  isOpening: boolean;
  onPick: () => void;
}

const FORMAT_ROWS = [
  { format: 'tiff', icon: 'image-marker-outline' },
  { format: 'jpeg2000', icon: 'satellite-variant' },
  { format: 'jpeg', icon: 'image-outline' },
  { format: 'mbtiles', icon: 'view-grid-outline' },
] as const;

export function RasterChooser({ error, isOpening, onPick }: RasterChooserProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button
      variant="accent"
      icon="folder-open-outline"
      label={t(isOpening ? 'rasters.choose.opening' : 'rasters.choose.action')}
      isBusy={isOpening}
      onPress={onPick}
    />
  );
  return (
    <Screen title={t('rasters.title')} footer={footer}>
      <ScrollBody>
        {error ? (
          <Notice
            intent="danger"
            title={t('rasters.choose.failed')}
            message={describeError(t, error)}
          />
        ) : (
          <Notice
            intent="info"
            title={t('rasters.choose.title')}
            message={t('rasters.choose.message')}
          />
        )}
        <Section title={t('rasters.choose.formats')}>
          <ListCard>
            {FORMAT_ROWS.map(({ format, icon }) => (
              <ListRow
                key={format}
                icon={icon}
                title={RASTER_FORMAT_NAMES[format]}
                subtitle={t(`rasters.choose.${format}`)}
              />
            ))}
          </ListCard>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
