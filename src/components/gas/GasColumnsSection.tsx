import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnField } from '@/components/import/ColumnField';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { Row } from '@/components/shared/Row';
import { Section } from '@/components/shared/Section';
import { isTimeWithoutDate } from '@/domain/gas/parseLogTime';
import type { CsvLayout } from '@/formats/csv/types';
import { useFormatters } from '@/hooks/useFormatters';
import type { GasColumnRole } from '@/services/gas/gasColumns';
import type { GasMapping } from '@/services/gas/gasFile';

interface GasColumnsSectionProps {
  layout: CsvLayout;
  mapping: GasMapping;
  trackDates: string[];
  onChange: (changes: Partial<GasMapping>) => void;
}

const ROLES: GasColumnRole[] = ['value', 'time', 'date'];

export function GasColumnsSection({
  layout,
  mapping: { columns, clock },
  trackDates,
  onChange,
}: GasColumnsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const firstTime = columns.time === undefined ? '' : (layout.firstRows[0]?.[columns.time] ?? '');
  const needsDate = columns.date === undefined && isTimeWithoutDate(firstTime.trim());
  return (
    <Section title={t('gas.field.title')} hint={t('gas.import.trackHint')}>
      <Row>
        {ROLES.map((role) => (
          <ColumnField
            key={role}
            label={t(`gas.import.columns.${role}`)}
            table={layout}
            columnIndex={columns[role]}
            isRequired={role === 'value'}
            onChange={(columnIndex) => onChange({ columns: { ...columns, [role]: columnIndex } })}
          />
        ))}
      </Row>
      {columns.time !== undefined && (
        <ChoiceChips
          choices={[
            { value: false, label: t('gas.import.localTime') },
            { value: true, label: 'UTC' },
          ]}
          selectedValue={clock.isUtc}
          onSelect={(isUtc) => onChange({ clock: { ...clock, isUtc } })}
        />
      )}
      {needsDate && trackDates.length > 0 && (
        <FieldFrame label={t('gas.import.day')}>
          <ChoiceChips
            choices={trackDates.map((value) => ({ value, label: formatDate(value) }))}
            selectedValue={clock.date}
            onSelect={(date) => onChange({ clock: { ...clock, date } })}
          />
        </FieldFrame>
      )}
    </Section>
  );
}
