import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { PhotoField } from '@/components/media/PhotoField';
import { SketchField } from '@/components/media/SketchField';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { isFieldRequired, isFieldVisible } from '@/domain/forms/evaluateForm';
import { isMediaField } from '@/domain/forms/fields';
import { getFieldId, listFieldMedia } from '@/domain/forms/formFields';
import type { FieldDefinition, FieldType } from '@/domain/forms/types';
import type { AttributeForm } from '@/hooks/forms/useAttributeForm';
import type { MediaActions } from '@/hooks/media/useFormMedia';
import type { DisplayedMedia } from '@/services/media/mediaUris';
import { sizes, spacing } from '@/theme/metrics';

import { ValueInput } from './ValueInput';

interface AttributeFieldsProps {
  form: AttributeForm;
  fields: FieldDefinition[];
  media: DisplayedMedia[];
  /** `null` in the preview of a template, which has no feature to attach media to. */
  mediaActions: MediaActions | null;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** Two neighbours of these types share a row. A barcode would be cut off in half a row. */
const COMPACT_FIELD_TYPES: FieldType[] = ['number', 'date'];

/** The scrolling body of a form. A refused Save scrolls to the first error. */
export function AttributeFields({
  form,
  fields,
  media,
  mediaActions,
  children,
}: AttributeFieldsProps): ReactElement {
  const { control } = form;
  const inputs = useWatch({ control, name: 'inputs' });
  const content = { fields, inputs, media };
  const { errors, submitCount } = useFormState({ control });
  const scrollRef = useRef<ScrollView>(null);
  const fieldOffsetsRef = useRef<number[]>([]);

  const scrollToFirstError = useEffectEvent(() => {
    const offset = fieldOffsetsRef.current[fields.findIndex((_, index) => errors.inputs?.[index])];
    if (offset !== undefined) {
      scrollRef.current?.scrollTo({ y: Math.max(0, offset - sizes.target) });
    }
  });
  useEffect(() => scrollToFirstError(), [submitCount]);

  function renderField(field: FieldDefinition, fieldIndex: number): ReactElement {
    return (
      <Controller
        control={control}
        name={`inputs.${fieldIndex}`}
        render={({ field: { value, onChange }, fieldState: { error } }) => {
          if (!isMediaField(field)) {
            return (
              <ValueInput field={field} value={value} error={error?.message} onChange={onChange} />
            );
          }
          const MediaField = field.type === 'photo' ? PhotoField : SketchField;
          const isEmpty = listFieldMedia(field, media).length === 0;
          return (
            <FieldFrame
              label={field.label}
              isRequired={field.required}
              error={isEmpty ? error?.message : undefined}
            >
              <MediaField field={field} media={media} actions={mediaActions} />
            </FieldFrame>
          );
        }}
      />
    );
  }

  return (
    <ScrollBody ref={scrollRef}>
      <View style={styles.fields}>
        {children ? <View style={styles.header}>{children}</View> : null}
        {fields.map(
          (field, fieldIndex) =>
            isFieldVisible(field, content) && (
              <View
                key={getFieldId(field)}
                style={
                  COMPACT_FIELD_TYPES.includes(field.type) ? styles.compactField : styles.field
                }
                onLayout={({ nativeEvent }) => {
                  fieldOffsetsRef.current[fieldIndex] = nativeEvent.layout.y;
                }}
              >
                {renderField({ ...field, required: isFieldRequired(field, content) }, fieldIndex)}
              </View>
            ),
        )}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  header: { width: '100%', gap: spacing.md },
  field: { width: '100%' },
  compactField: { flexGrow: 1, flexBasis: '45%', minWidth: 150 },
});
