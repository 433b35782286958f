import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ValueInput } from '@/components/forms/ValueInput';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { PickerField } from '@/components/shared/PickerField';
import { FIELD_TYPE_ICONS } from '@/components/templates/fieldTypeIcons';
import { createComparisonField } from '@/domain/forms/comparisonField';
import { getFieldId } from '@/domain/forms/formFields';
import type { FieldDefinition } from '@/domain/forms/types';
import {
  type ConditionInput,
  createConditionInput,
  needsValue,
  OPERATORS_BY_FIELD_TYPE,
  parseConditionValue,
} from '@/domain/query/conditions';
import { useFormatters } from '@/hooks/useFormatters';
import { describeFieldProblem } from '@/i18n/describeField';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface ConditionCardProps {
  condition: ConditionInput;
  fields: FieldDefinition[];
  onChange: (condition: ConditionInput) => void;
  onRemove: () => void;
}

export function ConditionCard({
  condition,
  fields,
  onChange,
  onRemove,
}: ConditionCardProps): ReactElement {
  const { field, op, input } = condition;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const offeredFields = uniqBy([...fields, field], getFieldId);
  const operators = uniq([...OPERATORS_BY_FIELD_TYPE[field.type], op]);
  const isPartialText = op === 'contains' || op === 'startsWith';
  const parsed = parseConditionValue(condition, formatters.language);

  function handleSelectField(fieldId: string): void {
    onChange(
      createConditionInput(offeredFields.find((other) => getFieldId(other) === fieldId) ?? field),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PickerField
          label={t('query.field')}
          choices={offeredFields.map((other) => ({
            value: getFieldId(other),
            label: other.label,
            leading: <Icon name={FIELD_TYPE_ICONS[other.type]} color={colors.action} />,
          }))}
          selectedValue={getFieldId(field)}
          onSelect={handleSelectField}
          style={styles.picker}
        />
        <PickerField
          label={t('query.operator')}
          choices={operators.map((value) => ({
            value,
            label: t(`query.operators.${value}`, {
              context: field.type === 'date' ? 'date' : undefined,
            }),
          }))}
          selectedValue={op}
          onSelect={(selectedOp) => onChange({ ...condition, op: selectedOp })}
          style={styles.picker}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.picker}>
          {needsValue(op) && (
            <ValueInput
              field={createComparisonField(
                isPartialText ? { ...field, type: 'text' } : field,
                t('query.value'),
              )}
              value={input}
              error={
                parsed.isValid
                  ? undefined
                  : describeFieldProblem(t, formatters, field, parsed.problem)
              }
              onChange={(changedInput) => onChange({ ...condition, input: changedInput })}
            />
          )}
        </View>
        <IconButton
          icon="trash-can-outline"
          color={colors.textMuted}
          label={t('query.removeCondition')}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  picker: { flex: 1 },
});
