import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFileIcon } from '@/components/files/fileIcons';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { Section } from '@/components/shared/Section';
import { getCrs } from '@/domain/geodesy/crs';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import { COMMA_DIALECT, SEMICOLON_DIALECT } from '@/formats/csv/csvText';
import { ARCHIVE_EXTENSION } from '@/formats/jalon/archiveLayout';
import { EXPORT_FORMAT_IDS, FORMAT_WRITERS, resolveOutputCrs } from '@/formats/registry';
import type { OutputCrs } from '@/formats/types';
import type { FormatSettings } from '@/services/export/types';

import { FormatTile, TILE_MARGIN } from './FormatTile';

interface FormatSectionProps {
  projectCrsCode: string;
  settings: FormatSettings;
  onChange: (changes: Partial<FormatSettings>) => void;
  /** Adds the tile of the native format, which holds the whole project and has its own sheet. */
  onArchivePress?: () => void;
}

export function FormatSection({
  projectCrsCode,
  settings,
  onChange,
  onArchivePress,
}: FormatSectionProps): ReactElement {
  const { t } = useTranslation();
  const writer = FORMAT_WRITERS[settings.formatId];
  const outputCrs = resolveOutputCrs(writer, settings.outputCrs);
  const hasCrsChoice = writer.crsChoices.length > 1 && projectCrsCode !== WGS84_CRS_CODE;
  const description = t(`formats.descriptions.${settings.formatId}`);
  const getCrsName = (choice: OutputCrs): string =>
    getCrs(choice === 'wgs84' ? WGS84_CRS_CODE : projectCrsCode).shortName;

  return (
    <>
      <Section
        title={t('export.format')}
        hint={
          hasCrsChoice
            ? description
            : `${description} · ${t('export.crs.fixed', { crsName: getCrsName(outputCrs) })}`
        }
      >
        <View style={styles.tiles}>
          {EXPORT_FORMAT_IDS.map((formatId) => (
            <FormatTile
              key={formatId}
              icon={getFileIcon(FORMAT_WRITERS[formatId].extension)}
              title={FORMAT_WRITERS[formatId].name}
              description={t(`formats.descriptions.${formatId}`)}
              isSelected={formatId === settings.formatId}
              onPress={() => onChange({ formatId })}
            />
          ))}
          {onArchivePress && (
            <FormatTile
              icon={getFileIcon(ARCHIVE_EXTENSION)}
              title={t('export.archive.title')}
              description={t('export.archive.description')}
              onPress={onArchivePress}
            />
          )}
        </View>
      </Section>
      {hasCrsChoice && (
        <FieldFrame
          label={t('export.crs.title')}
          hint={t(outputCrs === 'wgs84' ? 'export.crs.standardHint' : 'export.crs.projectHint')}
        >
          <ChoiceChips
            choices={writer.crsChoices.map((value) => ({ value, label: getCrsName(value) }))}
            selectedValue={outputCrs}
            onSelect={(value) => onChange({ outputCrs: value })}
          />
        </FieldFrame>
      )}
      {settings.formatId === 'csv' && (
        <FieldFrame label={t('export.csv.title')} hint={t('export.csv.hint')}>
          <ChoiceChips
            choices={[
              { value: COMMA_DIALECT, label: t('export.csv.comma') },
              { value: SEMICOLON_DIALECT, label: t('export.csv.semicolon') },
            ]}
            selectedValue={settings.csvDialect}
            onSelect={(csvDialect) => onChange({ csvDialect })}
          />
        </FieldFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
});
