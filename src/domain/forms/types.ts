import type { GeometryType } from '@/domain/geometry/types';

export type FieldType =
  | 'text'
  | 'number'
  | 'choice'
  | 'multipleChoice'
  | 'boolean'
  | 'date'
  | 'photo'
  | 'sketch'
  | 'barcode';

export interface FieldDefinition {
  key: string;
  label: string;
  type: FieldType;
  required: boolean;
  options: string[];
  min: number | null;
  max: number | null;
}

export interface FormTemplate {
  id: string;
  name: string;
  /** `null` fits every geometry type. */
  geometryType: GeometryType | null;
  fields: FieldDefinition[];
}
