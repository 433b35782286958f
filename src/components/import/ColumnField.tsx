import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PickerSheet } from '@/components/shared/PickerSheet';
import { SelectField } from '@/components/shared/SelectField';
import type { CsvLayout } from '@/formats/csv/types';

interface ColumnFieldProps {
  label: string;
  table: Pick<CsvLayout, 'columnNames' | 'firstRows'>;
  columnIndex: number | undefined;
  isRequired: boolean;
  onChange: (columnIndex: number | undefined) => void;
}

const MAX_EXAMPLE_LENGTH = 40;

/** Picks one column of a CSV file. In a `Row`, these fields form a grid of two columns. */
export function ColumnField({
  label,
  table,
  columnIndex,
  isRequired,
  onChange,
}: ColumnFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const columnChoices = table.columnNames.map((name, index) => ({
    value: index,
    label: name,
    description: table.firstRows[0]?.[index]?.slice(0, MAX_EXAMPLE_LENGTH) || undefined,
  }));

  function handleSelect(index: number | undefined): void {
    setIsPickerOpen(false);
    onChange(index);
  }

  return (
    <>
      <SelectField
        label={label}
        isRequired={isRequired}
        valueText={columnChoices.find((choice) => choice.value === columnIndex)?.label ?? null}
        placeholder={t(isRequired ? 'import.columns.choose' : 'common.none')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      />
      {isPickerOpen && (
        <PickerSheet
          title={label}
          choices={
            isRequired
              ? columnChoices
              : [{ value: undefined, label: t('common.none') }, ...columnChoices]
          }
          selectedValues={[columnIndex]}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 140 },
});
