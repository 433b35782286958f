import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { FullScreenLayer } from '@/components/shared/FullScreenLayer';
import { IconButton } from '@/components/shared/IconButton';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { SelectField } from '@/components/shared/SelectField';
import { TextField } from '@/components/shared/TextField';
import { hasOptions } from '@/domain/forms/fields';
import type { FieldDefinition, FieldType } from '@/domain/forms/types';
import { useFieldSettingsForm } from '@/hooks/templates/useFieldSettingsForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { spacing } from '@/theme/metrics';

import { EntrySettings } from './EntrySettings';
import { FieldTypeSheet } from './FieldTypeSheet';
import { NumberSettings } from './NumberSettings';
import { OptionSettings } from './OptionSettings';
import { VisibilitySettings } from './VisibilitySettings';

interface FieldEditorProps {
  /** A new field has an empty key. */
  field: FieldDefinition;
  conditionSources: FieldDefinition[];
  onSubmit: (field: Omit<FieldDefinition, 'key'>) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function FieldEditor({
  field,
  conditionSources,
  onSubmit,
  onRemove,
  onClose,
}: FieldEditorProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const form = useFieldSettingsForm(field, onSubmit);
  const { settings, getError, updateSettings } = form;
  const [isChoosingType, setIsChoosingType] = useState(false);
  const isNew = field.key === '';

  function handleSelectType(type: FieldType): void {
    setIsChoosingType(false);
    if (type !== settings.type) updateSettings({ type, defaultInput: null });
  }

  return (
    <FullScreenLayer
      title={isNew ? t('templates.field.newTitle') : field.label}
      background="light"
      onClose={() => confirmDiscard(form.hasChanges, onClose)}
      headerActions={
        !isNew && (
          <IconButton
            icon="trash-can-outline"
            label={t('templates.field.remove')}
            onPress={onRemove}
          />
        )
      }
      footer={<Button label={t('common.done')} onPress={form.submitSettings} />}
    >
      <ScrollBody contentContainerStyle={styles.content}>
        <TextField
          label={t('templates.field.label')}
          isRequired
          autoFocus={isNew}
          value={settings.label}
          error={getError('label')}
          hint={isNew ? undefined : t('templates.field.column', { key: field.key })}
          onChangeText={(label) => updateSettings({ label })}
        />
        <SelectField
          label={t('templates.field.type')}
          valueText={t(`templates.types.${settings.type}`)}
          onPress={() => setIsChoosingType(true)}
        />
        {settings.type === 'number' && <NumberSettings form={form} />}
        {hasOptions(settings) && <OptionSettings form={form} />}
        <EntrySettings form={form} />
        {conditionSources.length > 0 && (
          <VisibilitySettings form={form} sources={conditionSources} />
        )}
      </ScrollBody>
      {isChoosingType && (
        <FieldTypeSheet onSelect={handleSelectType} onClose={() => setIsChoosingType(false)} />
      )}
    </FullScreenLayer>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
