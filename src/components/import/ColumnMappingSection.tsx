import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { Section } from '@/components/shared/Section';
import { isCompleteMapping } from '@/formats/csv/columnMapping';
import type { CsvColumnMapping, CsvColumnRole, CsvLayout } from '@/formats/csv/types';

import { ColumnField } from './ColumnField';
import { FirstRowsTable } from './FirstRowsTable';

interface ColumnMappingSectionProps {
  layout: CsvLayout;
  onChange: (mapping: CsvColumnMapping) => void;
}

const ENCODINGS = ['pair', 'latitudeLongitude', 'wkt'] as const;

/** How the columns of a row encode its geometry. */
type GeometryEncoding = (typeof ENCODINGS)[number];

const ROLES_BY_ENCODING: Record<GeometryEncoding, CsvColumnRole[]> = {
  pair: ['x', 'y', 'z', 'name'],
  latitudeLongitude: ['latitudeLongitude', 'z', 'name'],
  wkt: ['wkt', 'name'],
};

function getEncoding(mapping: CsvColumnMapping): GeometryEncoding {
  if (mapping.wkt !== undefined) return 'wkt';
  return mapping.latitudeLongitude === undefined ? 'pair' : 'latitudeLongitude';
}

export function ColumnMappingSection({
  layout,
  onChange,
}: ColumnMappingSectionProps): ReactElement {
  const { t } = useTranslation();
  const { mapping } = layout;
  const [encoding, setEncoding] = useState(getEncoding(mapping));
  const isComplete = isCompleteMapping(mapping);

  function handleEncodingSelect(selectedEncoding: GeometryEncoding): void {
    setEncoding(selectedEncoding);
    onChange(pick(mapping, ROLES_BY_ENCODING[selectedEncoding]));
  }

  function handleColumnChange(role: CsvColumnRole, columnIndex: number | undefined): void {
    onChange({ ...pickBy(mapping, (index) => index !== columnIndex), [role]: columnIndex });
  }

  return (
    <Section title={t('import.columns.title')}>
      <FirstRowsTable columnNames={layout.columnNames} rows={layout.firstRows} />
      {(!isComplete || layout.isAmbiguous) && (
        <Notice
          intent="warning"
          message={t(isComplete ? 'import.columns.ambiguous' : 'import.columns.required')}
        />
      )}
      <ChoiceChips
        choices={ENCODINGS.map((value) => ({ value, label: t(`import.columns.layouts.${value}`) }))}
        selectedValue={encoding}
        onSelect={handleEncodingSelect}
      />
      <Row>
        {ROLES_BY_ENCODING[encoding].map((role) => (
          <ColumnField
            key={role}
            label={t(`import.columns.roles.${role}`)}
            table={layout}
            columnIndex={mapping[role]}
            isRequired={role !== 'z' && role !== 'name'}
            onChange={(columnIndex) => handleColumnChange(role, columnIndex)}
          />
        ))}
      </Row>
    </Section>
  );
}
