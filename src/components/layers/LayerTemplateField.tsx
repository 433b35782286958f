import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { StarterSheet } from '@/components/templates/StarterSheet';
import type { StarterTemplateId } from '@/domain/forms/starterTemplates';
import type { Layer } from '@/domain/layers/types';
import { useFittingTemplates } from '@/hooks/templates/useTemplates';

import { OptionalChoiceField } from './OptionalChoiceField';

interface LayerTemplateFieldProps extends Pick<Layer, 'geometryType' | 'templateId'> {
  onChange: (templateId: string | null) => void;
  /** Receives no id for a blank form. */
  onCreate: (starterId?: StarterTemplateId) => void;
}

/** Chooses, edits or creates the form of a layer, without leaving the project. */
export function LayerTemplateField({
  geometryType,
  templateId,
  onChange,
  onCreate,
}: LayerTemplateFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const templates = useFittingTemplates(geometryType);
  const [isChoosingStarter, setIsChoosingStarter] = useState(false);

  function handleSelectStarter(starterId?: StarterTemplateId): void {
    setIsChoosingStarter(false);
    onCreate(starterId);
  }

  return (
    <>
      <OptionalChoiceField
        label={t('layers.form.label')}
        hint={t('layers.form.hint')}
        choices={templates.map(({ id, name }) => ({ value: id, label: name }))}
        value={templateId}
        onChange={onChange}
      />
      <Row>
        {templateId !== null && (
          <Button
            variant="outline"
            icon="pencil-outline"
            isWide
            label={t('layers.form.edit')}
            accessibilityLabel={t('templates.editForm')}
            onPress={() => navigation.navigate('TemplateEditor', { templateId })}
          />
        )}
        <Button
          variant="outline"
          icon="plus"
          isWide
          label={t(templateId === null ? 'templates.newForm' : 'layers.form.new')}
          accessibilityLabel={t('templates.newForm')}
          onPress={() => setIsChoosingStarter(true)}
        />
      </Row>
      {isChoosingStarter && (
        <StarterSheet onSelect={handleSelectStarter} onClose={() => setIsChoosingStarter(false)} />
      )}
    </>
  );
}
