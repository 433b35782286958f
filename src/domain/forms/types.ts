import type { AttributeValue } from '@/domain/features/types';
import type { GeometryType } from '@/domain/geometry/types';

export const FIELD_TYPES = [
  'text',
  'number',
  'choice',
  'multipleChoice',
  'boolean',
  'date',
  'photo',
  'sketch',
  'barcode',
] as const;

export type FieldType = (typeof FIELD_TYPES)[number];

/** The `defaultValue` of a date field that starts on the current date. */
export const CURRENT_DATE_DEFAULT = 'today';

export interface VisibilityCondition {
  fieldKey: string;
  /** For a multiple choice, one of the selected options. */
  value: string | boolean;
}

/** A photo or sketch field has no attribute: its content is in the media of the feature. */
export interface FieldDefinition {
  /** The attribute name, and the column name in exports. It never changes once saved. */
  key: string;
  label: string;
  type: FieldType;
  required: boolean;
  options: string[];
  min: number | null;
  max: number | null;
  /** The unit of a number, as the user wrote it. Empty when it has none. */
  unit: string;
  isMultiline: boolean;
  /** For an auto-numbered field, the first value of the sequence. */
  defaultValue: AttributeValue;
  /** A new feature starts with the value of the previous feature of its layer. */
  remembersLastValue: boolean;
  /** A new feature starts with the previous value of its layer plus one: V-101, V-102. */
  isAutoNumbered: boolean;
  visibleWhen: VisibilityCondition | null;
  /** Set by `listFeatureFields` for one feature, and never in a template. */
  hasStoredValue?: true;
}

export interface FormTemplate {
  id: string;
  name: string;
  /** `null` fits every geometry type. */
  geometryType: GeometryType | null;
  fields: FieldDefinition[];
}

export type TemplateContent = Omit<FormTemplate, 'id'>;

/** What an input holds. A number stays the text that was typed until the form is saved. */
export type InputValue = string | boolean | string[] | null;

/** Input values by field key. */
export type InputValues = Record<string, InputValue>;
