import isEqual from 'lodash/isEqual';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { TextField } from '@/components/shared/TextField';
import { fitsLayer } from '@/domain/forms/templateEditing';
import { useSaveTemplate } from '@/hooks/templates/useTemplates';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNotifications } from '@/hooks/useNotifications';
import type { TemplateEdit, TemplateLibrary } from '@/services/templates/templateLibrary';

import { BindingSection } from './BindingSection';
import { FieldListSection } from './FieldListSection';
import { TemplatePreview } from './TemplatePreview';

interface TemplateEditorProps {
  library: TemplateLibrary;
  initialEdit: TemplateEdit;
  /** False when the template is being made for one layer. */
  canChooseLayers: boolean;
  /** Closes the screen. */
  onSaved: (templateId: string) => void;
}

export function TemplateEditor({
  library,
  initialEdit,
  canChooseLayers,
  onSaved,
}: TemplateEditorProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useNotifications();
  const scrollRef = useAnimatedRef<ScrollView>();
  const saving = useSaveTemplate();
  const [edit, setEdit] = useState(initialEdit);
  const [step, setStep] = useState<'editing' | 'refused' | 'saved'>('editing');
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { allowLeaving } = useLeaveGuard({ hasUnsavedChanges: !isEqual(edit, initialEdit) });
  const name = edit.name.trim();
  const fittingLayers = library.layers.filter((layer) => fitsLayer(edit, layer));
  const updateEdit = (changes: Partial<TemplateEdit>): void =>
    setEdit((previousEdit) => ({ ...previousEdit, ...changes }));

  function handleSave(): void {
    if (name === '') {
      setStep('refused');
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    const layerIds = edit.layerIds.filter((id) => fittingLayers.some((layer) => layer.id === id));
    saving.run({ ...edit, name, layerIds }, (templateId) => {
      setStep('saved');
      showToast(t('forms.savedNamed', { title: name }));
      allowLeaving();
      onSaved(templateId);
    });
  }

  return (
    <Screen
      title={edit.id === null ? t('templates.newForm') : t('templates.editForm')}
      exitButton="close"
      footer={
        <Row>
          {edit.fields.length > 0 && (
            <Button
              variant="outline"
              icon="eye-outline"
              label={t('templates.preview.title')}
              onPress={() => setIsPreviewOpen(true)}
            />
          )}
          <Button
            isWide
            label={t('common.save')}
            isBusy={saving.isPending || step === 'saved'}
            onPress={handleSave}
          />
        </Row>
      }
    >
      <ScrollBody ref={scrollRef}>
        <TextField
          label={t('common.name')}
          isRequired
          autoFocus={initialEdit.name === ''}
          value={edit.name}
          error={step === 'refused' && name === '' ? t('common.nameRequired') : undefined}
          onChangeText={(text) => updateEdit({ name: text })}
        />
        <FieldListSection
          fields={edit.fields}
          scrollRef={scrollRef}
          onChange={(fields) => updateEdit({ fields })}
        />
        {canChooseLayers && (
          <BindingSection
            edit={edit}
            templates={library.templates}
            layers={fittingLayers}
            onChange={updateEdit}
          />
        )}
      </ScrollBody>
      {isPreviewOpen && (
        <TemplatePreview name={name} fields={edit.fields} onClose={() => setIsPreviewOpen(false)} />
      )}
    </Screen>
  );
}
