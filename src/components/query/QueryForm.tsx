import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Notice } from '@/components/shared/Notice';
import { PickerField } from '@/components/shared/PickerField';
import { createConditionInput } from '@/domain/query/conditions';
import type { QueryJoiner } from '@/domain/query/types';
import type { QueryEditor } from '@/hooks/query/useQueryEditor';
import type { QueryLayer } from '@/services/query/listQueryLayers';
import { spacing } from '@/theme/metrics';

import { ConditionCard } from './ConditionCard';

interface QueryFormProps {
  editor: QueryEditor;
  layers: QueryLayer[];
  hasNoMatches: boolean;
}

const JOINERS: QueryJoiner[] = ['AND', 'OR'];

export function QueryForm({
  editor: { layer, inputs, updateInputs, selectLayer },
  layers,
  hasNoMatches,
}: QueryFormProps): ReactElement {
  const { t } = useTranslation();
  const { conditions } = inputs;
  const [firstField] = layer.fields;

  return (
    <View style={styles.form}>
      <PickerField
        label={t('query.layer')}
        choices={layers.map(({ id, name, featureCount }) => ({
          value: id,
          label: name,
          description: t('common.featureCount', { count: featureCount }),
        }))}
        selectedValue={layer.id}
        onSelect={selectLayer}
      />
      {conditions.length > 1 && (
        <ChoiceChips
          choices={JOINERS.map((value) => ({ value, label: t(`query.joiner.${value}`) }))}
          selectedValue={inputs.joiner}
          onSelect={(joiner) => updateInputs({ joiner })}
        />
      )}
      {conditions.map((condition, conditionIndex) => (
        <ConditionCard
          key={conditionIndex}
          condition={condition}
          fields={layer.fields}
          onChange={(changed) =>
            updateInputs({
              conditions: conditions.map((other) => (other === condition ? changed : other)),
            })
          }
          onRemove={() =>
            updateInputs({ conditions: conditions.filter((other) => other !== condition) })
          }
        />
      ))}
      {firstField ? (
        <Button
          variant="outline"
          icon="plus"
          label={t('query.addCondition')}
          onPress={() =>
            updateInputs({ conditions: [...conditions, createConditionInput(firstField)] })
          }
        />
      ) : (
        <Notice intent="neutral" message={t('query.noFields')} />
      )}
      <AppText role="heading" variant="heading" style={styles.heading}>
        {t('query.results')}
      </AppText>
      {hasNoMatches && (
        <Notice
          intent="neutral"
          icon="magnify"
          message={layer.featureCount === 0 ? t('query.emptyLayer') : t('query.noMatches')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  heading: { marginTop: spacing.sm },
});
