import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import type { FormTemplate } from '@/domain/forms/types';
import { GEOMETRY_TYPES } from '@/domain/geometry/types';
import type { TemplateEdit } from '@/services/templates/templateLibrary';
import type { BindableLayer } from '@/storage/templates/templateBindingRepository';

interface BindingSectionProps {
  edit: TemplateEdit;
  templates: FormTemplate[];
  /** The layers that fit the geometry type of the template. */
  layers: BindableLayer[];
  onChange: (changes: Partial<TemplateEdit>) => void;
}

export function BindingSection({
  edit,
  templates,
  layers,
  onChange,
}: BindingSectionProps): ReactElement {
  const { t } = useTranslation();

  function describeLayer({ id, projectName, templateId }: BindableLayer): string {
    const otherTemplate = templates.find(
      (template) => template.id === templateId && template.id !== edit.id,
    );
    if (!otherTemplate) {
      return projectName;
    }
    const relation = edit.layerIds.includes(id) ? 'replaces' : 'uses';
    return `${projectName} · ${t(`templates.binding.${relation}`, { name: otherTemplate.name })}`;
  }

  return (
    <Section
      title={t('templates.binding.title')}
      hint={layers.length === 0 ? t('templates.binding.noLayers') : t('templates.binding.hint')}
    >
      <FieldFrame label={t('templates.binding.geometryType')}>
        <ChoiceChips
          choices={[null, ...GEOMETRY_TYPES].map((value) => ({
            value,
            label: t(`templates.geometry.${value ?? 'any'}`),
          }))}
          selectedValue={edit.geometryType}
          onSelect={(geometryType) => onChange({ geometryType })}
        />
      </FieldFrame>
      {layers.length > 0 && (
        <ListCard>
          {layers.map((layer) => (
            <ListRow
              key={layer.id}
              title={layer.name}
              subtitle={describeLayer(layer)}
              control="checkbox"
              isChecked={edit.layerIds.includes(layer.id)}
              onPress={() => onChange({ layerIds: xor(edit.layerIds, [layer.id]) })}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
