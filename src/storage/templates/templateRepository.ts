import { eq, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';

import { AppError } from '@/domain/errors/AppError';
import { appendColumnFields } from '@/domain/forms/formFields';
import type { FieldDefinition, FormTemplate, TemplateContent } from '@/domain/forms/types';
import type { Layer } from '@/domain/layers/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { templates } from '@/storage/schema/templates';

export function listTemplates(session: SqlSession): Promise<FormTemplate[]> {
  return session.orm
    .select()
    .from(templates)
    .orderBy(sql`${templates.name} COLLATE NOCASE`);
}

export async function getTemplate(session: SqlSession, templateId: string): Promise<FormTemplate> {
  const template = await session.orm
    .select()
    .from(templates)
    .where(eq(templates.id, templateId))
    .get();
  if (!template) {
    throw new AppError('common.errors.notFound', `No template has templateId=${templateId}`);
  }
  return template;
}

/** Takes the `templateId` of a layer. A layer without a template has no fields. */
export async function listTemplateFields(
  session: SqlSession,
  templateId: string | null,
): Promise<FieldDefinition[]> {
  return templateId === null ? [] : (await getTemplate(session, templateId)).fields;
}

/** Returns the fields of the layer's template, and then its other imported columns. */
export async function readLayerFields(
  session: SqlSession,
  layer: Layer,
): Promise<FieldDefinition[]> {
  return appendColumnFields(await listTemplateFields(session, layer.templateId), layer.columns);
}

export async function insertTemplate(
  transaction: Transaction,
  content: TemplateContent,
): Promise<FormTemplate> {
  const template = { ...content, id: createUuid() };
  await transaction.orm.insert(templates).values(template);
  transaction.reportChange('templates');
  return template;
}

export async function updateTemplate(
  transaction: Transaction,
  { id, ...content }: FormTemplate,
): Promise<void> {
  await transaction.orm.update(templates).set(content).where(eq(templates.id, id));
  transaction.reportChange('templates');
}

/** A foreign key unbinds the layers that use the template. Their features keep their values. */
export async function deleteTemplateRow(
  transaction: Transaction,
  templateId: string,
): Promise<void> {
  await transaction.orm.delete(templates).where(eq(templates.id, templateId));
  transaction.reportChange('templates', 'layers');
}
