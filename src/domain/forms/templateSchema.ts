import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { GEOMETRY_TYPES } from '@/domain/geometry/types';

import { FIELD_TYPES, type FieldDefinition, type TemplateContent } from './types';

export const fieldDefinitionSchema = z.object({
  key: z.string().min(1),
  label: z.string().min(1),
  type: z.enum(FIELD_TYPES),
  required: z.boolean().default(false),
  options: z.array(z.string()).default([]),
  min: z.number().nullable().default(null),
  max: z.number().nullable().default(null),
  unit: z.string().default(''),
  isMultiline: z.boolean().default(false),
  defaultValue: z
    .union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()])
    .default(null),
  remembersLastValue: z.boolean().default(false),
  isAutoNumbered: z.boolean().default(false),
  visibleWhen: z
    .object({ fieldKey: z.string(), value: z.union([z.string(), z.boolean()]) })
    .nullable()
    .default(null),
}) satisfies z.ZodType<FieldDefinition>;

/** Validates a template that comes from a file. */
export const templateContentSchema = z.object({
  name: z.string().trim().min(1),
  geometryType: z.enum(GEOMETRY_TYPES).nullable().default(null),
  fields: z
    .array(fieldDefinitionSchema)
    .refine((fields) => uniqBy(fields, 'key').length === fields.length, 'Duplicate field key'),
}) satisfies z.ZodType<TemplateContent>;
