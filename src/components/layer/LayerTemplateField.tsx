import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fitsLayer } from '@/domain/forms/templateEditing';
import type { Layer } from '@/domain/layers/types';
import { useTemplateLibraryQuery } from '@/hooks/templates/useTemplates';

import { OptionalChoiceField } from './OptionalChoiceField';

interface LayerTemplateFieldProps extends Pick<Layer, 'geometryType' | 'templateId'> {
  onChange: (templateId: string | null) => void;
}

export function LayerTemplateField({
  geometryType,
  templateId,
  onChange,
}: LayerTemplateFieldProps): ReactElement {
  const { t } = useTranslation();
  const templates = useTemplateLibraryQuery().data?.templates ?? [];
  const choices = templates
    .filter((template) => fitsLayer(template, { geometryType }))
    .map((template) => ({ value: template.id, label: template.name }));

  return (
    <OptionalChoiceField
      label={t('layers.form.label')}
      hint={t('layers.form.hint')}
      choices={choices}
      value={templateId}
      onChange={onChange}
    />
  );
}
