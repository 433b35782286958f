import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { SortableList } from '@/components/shared/SortableList';
import { createField, hasOptions } from '@/domain/forms/fields';
import {
  appendField,
  listConditionSources,
  removeField,
  replaceField,
} from '@/domain/forms/templateEditing';
import type { FieldDefinition, FieldType } from '@/domain/forms/types';
import { useNotifications } from '@/hooks/useNotifications';

import { FieldEditor } from './FieldEditor';
import { FIELD_TYPE_ICONS } from './fieldTypeIcons';
import { FieldTypeSheet } from './FieldTypeSheet';

interface FieldListSectionProps {
  fields: FieldDefinition[];
  scrollRef: AnimatedRef<ScrollView>;
  onChange: (fields: FieldDefinition[]) => void;
}

function summarizeField(t: TFunction, field: FieldDefinition): string {
  const details = [
    t(`templates.types.${field.type}`),
    field.unit,
    hasOptions(field) && t('templates.optionCount', { count: field.options.length }),
    field.required && t('templates.summary.required'),
    field.isAutoNumbered && t('templates.summary.autoNumbered'),
    field.remembersLastValue && t('templates.summary.remembered'),
    field.visibleWhen && t('templates.summary.conditional'),
  ];
  return details.filter(Boolean).join(' · ');
}

export function FieldListSection({
  fields,
  scrollRef,
  onChange,
}: FieldListSectionProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  const [isChoosingType, setIsChoosingType] = useState(false);
  // A new field has an empty key until it is added.
  const [openField, setOpenField] = useState<FieldDefinition | null>(null);

  function handleSelectType(type: FieldType): void {
    setIsChoosingType(false);
    setOpenField(createField({ key: '', label: '', type }));
  }

  function applyFields(changedFields: FieldDefinition[]): void {
    onChange(changedFields);
    setOpenField(null);
  }

  async function handleRemove({ key, label }: FieldDefinition): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('templates.field.removeTitle', { label }),
      message: t('templates.field.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      applyFields(removeField(fields, key));
    }
  }

  return (
    <Section
      title={t('templates.fields')}
      hint={fields.length === 0 ? t('templates.noFields') : undefined}
    >
      {fields.length > 0 && (
        <SortableList
          items={fields}
          getKey={(field) => field.key}
          getName={(field) => field.label}
          scrollableRef={scrollRef}
          onReorder={onChange}
          renderItem={(field) => (
            <ListRow
              icon={FIELD_TYPE_ICONS[field.type]}
              title={field.label}
              subtitle={summarizeField(t, field)}
              control="chevron"
              onPress={() => setOpenField(field)}
            />
          )}
        />
      )}
      <Button
        variant="outline"
        icon="plus"
        label={t('templates.addField')}
        onPress={() => setIsChoosingType(true)}
      />
      {isChoosingType && (
        <FieldTypeSheet onSelect={handleSelectType} onClose={() => setIsChoosingType(false)} />
      )}
      {openField && (
        <FieldEditor
          field={openField}
          conditionSources={listConditionSources(fields, openField.key)}
          onSubmit={(field) =>
            applyFields(
              openField.key === ''
                ? appendField(fields, field)
                : replaceField(fields, openField.key, field),
            )
          }
          onRemove={() => handleRemove(openField)}
          onClose={() => setOpenField(null)}
        />
      )}
    </Section>
  );
}
