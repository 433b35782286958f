import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/devices/deviceIcons';
import { getFileIcon } from '@/components/files/fileIcons';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';

interface FileKindSectionsProps {
  projectId: string;
}

const FORMAT_ROWS = [
  { extension: 'shp', title: 'SHP' },
  { extension: 'dxf', title: 'DXF' },
  { extension: 'csv', title: 'CSV' },
  { extension: 'geojson', title: 'GeoJSON, GeoPackage, KML, GPX' },
] as const;

/** The formats that Import reads, and links to the screens that read other files. */
export function FileKindSections({ projectId }: FileKindSectionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Section title={t('rasters.choose.formats')}>
        <ListCard>
          {FORMAT_ROWS.map(({ extension, title }) => (
            <ListRow
              key={extension}
              icon={getFileIcon(extension)}
              title={title}
              subtitle={t(`import.files.hints.${extension}`)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('import.files.otherFiles')}>
        <ListCard>
          <ListRow
            icon="image-outline"
            title={t('import.files.raster')}
            control="chevron"
            onPress={() => navigation.navigate('RasterImport', { projectId })}
          />
          <ListRow
            icon={DEVICE_ICONS.gasTracker}
            title={t('import.files.gasLog')}
            control="chevron"
            onPress={() => navigation.navigate('GasImport', { projectId })}
          />
        </ListCard>
      </Section>
    </>
  );
}
