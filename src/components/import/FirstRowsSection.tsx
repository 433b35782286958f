import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/shared/PickerSheet';
import { Section } from '@/components/shared/Section';
import { SelectField } from '@/components/shared/SelectField';
import { formatAttributeText } from '@/formats/shared/attributeValues';
import type { LayerPreview } from '@/services/import/types';

import { FirstRowsTable } from './FirstRowsTable';

interface FirstRowsSectionProps {
  layers: LayerPreview[];
}

export function FirstRowsSection({ layers }: FirstRowsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [layerIndex, setLayerIndex] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const layer = layers[layerIndex];
  if (!layer || (layers.length === 1 && layer.columns.length === 0)) return null;
  const columnNames = layer.columns.map((column) => column.name);
  const rows = layer.firstRows.map((row) =>
    columnNames.map((name) => formatAttributeText(row[name])),
  );

  function handleSelect(index: number): void {
    setLayerIndex(index);
    setIsPickerOpen(false);
  }

  return (
    <Section title={t('import.preview.firstRows')}>
      {layers.length > 1 && (
        <SelectField
          label={t('import.preview.layer')}
          valueText={layer.name}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {columnNames.length > 0 && <FirstRowsTable columnNames={columnNames} rows={rows} />}
      {isPickerOpen && (
        <PickerSheet
          title={t('import.preview.layer')}
          choices={layers.map(({ name, featureCount }, index) => ({
            value: index,
            label: name,
            description: t('common.featureCount', { count: featureCount }),
          }))}
          selectedValues={[layerIndex]}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
