import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/shared/PickerField';
import { Section } from '@/components/shared/Section';
import { formatAttributeText } from '@/formats/shared/attributeValues';
import type { LayerPreview } from '@/services/import/types';

import { FirstRowsTable } from './FirstRowsTable';

interface FirstRowsSectionProps {
  layers: LayerPreview[];
}

export function FirstRowsSection({ layers }: FirstRowsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [layerIndex, setLayerIndex] = useState(0);
  const layer = layers[layerIndex];
  if (!layer || (layers.length === 1 && layer.columns.length === 0)) return null;
  const columnNames = layer.columns.map((column) => column.name);
  const rows = layer.firstRows.map((row) =>
    columnNames.map((name) => formatAttributeText(row[name])),
  );

  return (
    <Section title={t('import.preview.firstRows')}>
      {layers.length > 1 && (
        <PickerField
          label={t('import.preview.layer')}
          choices={layers.map(({ name, featureCount }, index) => ({
            value: index,
            label: name,
            description: t('common.featureCount', { count: featureCount }),
          }))}
          selectedValue={layerIndex}
          onSelect={setLayerIndex}
        />
      )}
      {columnNames.length > 0 && <FirstRowsTable columnNames={columnNames} rows={rows} />}
    </Section>
  );
}
