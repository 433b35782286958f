import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import type { Choice } from '@/components/shared/ChoiceChips';
import { Section } from '@/components/shared/Section';
import { isMediaField } from '@/domain/forms/fields';
import type { FieldDefinition } from '@/domain/forms/types';
import { createLegend, getSymbology } from '@/domain/symbology/symbology';
import { useEditLayer } from '@/hooks/layers/useLayerMutations';
import { useSymbologyFieldsQuery } from '@/hooks/layers/useLayerQueries';

import { LayerTemplateField } from './LayerTemplateField';
import { Legend } from './Legend';
import { OptionalChoiceField } from './OptionalChoiceField';
import type { LayerProps } from './types';

function toChoice({ key, label }: FieldDefinition): Choice<string> {
  return { value: key, label };
}

function canLabelFeatures(field: FieldDefinition): boolean {
  return !isMediaField(field) && field.type !== 'multipleChoice' && field.type !== 'boolean';
}

export function LayerAttributesSection({ layer }: LayerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = useEditLayer(layer.id);
  const fields = useSymbologyFieldsQuery(layer).data ?? [];
  const symbology = getSymbology(layer);
  const choiceFields = fields.filter((field) => field.type === 'choice');
  const legend = createLegend(fields, symbology.colorFieldKey);

  return (
    <Section title={t('layers.attributes')}>
      <Card>
        {layer.editable && (
          <LayerTemplateField
            geometryType={layer.geometryType}
            templateId={layer.templateId}
            onChange={(templateId) => edit.run({ templateId })}
            onCreate={(starterId) =>
              navigation.navigate('TemplateEditor', {
                starterId,
                layer: { id: layer.id, name: layer.name },
              })
            }
          />
        )}
        <OptionalChoiceField
          label={t('layers.style.labelField')}
          choices={fields.filter(canLabelFeatures).map(toChoice)}
          value={symbology.labelFieldKey}
          onChange={(labelFieldKey) => edit.run({ symbology: { labelFieldKey } })}
        />
        {choiceFields.length > 0 && (
          <OptionalChoiceField
            label={t('layers.style.colorField')}
            choices={choiceFields.map(toChoice)}
            value={symbology.colorFieldKey}
            onChange={(colorFieldKey) => edit.run({ symbology: { colorFieldKey } })}
          />
        )}
        {legend.length > 0 && <Legend layer={layer} entries={legend} />}
      </Card>
    </Section>
  );
}
