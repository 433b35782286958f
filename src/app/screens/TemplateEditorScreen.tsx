import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { TemplateEditor } from '@/components/template/TemplateEditor';
import { createStarterFields, type StarterTemplateId } from '@/domain/forms/starterTemplates';
import { useTemplateLibraryQuery } from '@/hooks/templates/useTemplates';
import { useFormatters } from '@/hooks/useFormatters';
import type { TemplateEdit, TemplateLibrary } from '@/services/templates/templateLibrary';

/** Without `templateId`, the editor creates a template. */
type TemplateEditorScreenProps = StaticScreenProps<{
  templateId?: string;
  starterId?: StarterTemplateId;
}>;

export function TemplateEditorScreen({ route }: TemplateEditorScreenProps): ReactElement {
  const { templateId, starterId } = route.params;
  const { t } = useTranslation();
  const { language } = useFormatters();

  function getInitialEdit({ templates, layers }: TemplateLibrary): TemplateEdit {
    const template = templates.find(({ id }) => id === templateId);
    if (template) {
      const boundLayers = layers.filter((layer) => layer.templateId === template.id);
      return { ...template, layerIds: boundLayers.map((layer) => layer.id) };
    }
    return {
      id: null,
      name: starterId ? t(`templates.starters.${starterId}`) : '',
      geometryType: null,
      fields: starterId ? createStarterFields(starterId, language) : [],
      layerIds: [],
    };
  }

  return (
    <QueryBoundary query={useTemplateLibraryQuery()} screenTitle={t('templates.editForm')}>
      {(library) => <TemplateEditor library={library} initialEdit={getInitialEdit(library)} />}
    </QueryBoundary>
  );
}
