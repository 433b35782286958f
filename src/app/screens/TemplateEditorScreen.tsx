import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { TemplateEditor } from '@/components/templates/TemplateEditor';
import { createStarterFields, type StarterTemplateId } from '@/domain/forms/starterTemplates';
import { useTemplateLibraryQuery } from '@/hooks/templates/useTemplates';
import { useFormatters } from '@/hooks/useFormatters';
import type { TemplateEdit, TemplateLibrary } from '@/services/templates/templateLibrary';

/** Without `templateId`, the editor creates a template. */
type TemplateEditorScreenProps = StaticScreenProps<{
  templateId?: string;
  starterId?: StarterTemplateId;
  /** The layer that a new template is for. Its `id` is `null` while it is being created. */
  layer?: { id: string | null; name: string };
}>;

export function TemplateEditorScreen({ route }: TemplateEditorScreenProps): ReactElement {
  const { templateId, starterId, layer } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormatters();

  function getInitialEdit({ templates, layers }: TemplateLibrary): TemplateEdit {
    const template = templates.find(({ id }) => id === templateId);
    if (template) {
      const boundLayers = layers.filter((candidate) => candidate.templateId === template.id);
      return { ...template, layerIds: boundLayers.map(({ id }) => id) };
    }
    return {
      id: null,
      name: starterId ? t(`templates.starters.${starterId}`) : (layer?.name ?? ''),
      geometryType: null,
      fields: starterId ? createStarterFields(starterId, language) : [],
      layerIds: layer?.id ? [layer.id] : [],
    };
  }

  function handleSaved(savedTemplateId: string): void {
    if (layer?.id === null) {
      navigation.dispatch(
        StackActions.popTo('NewLayer', { templateId: savedTemplateId }, { merge: true }),
      );
    } else {
      navigation.goBack();
    }
  }

  return (
    <QueryBoundary query={useTemplateLibraryQuery()} screenTitle={t('templates.editForm')}>
      {(library) => (
        <TemplateEditor
          library={library}
          initialEdit={getInitialEdit(library)}
          canChooseLayers={!layer}
          onSaved={handleSaved}
        />
      )}
    </QueryBoundary>
  );
}
