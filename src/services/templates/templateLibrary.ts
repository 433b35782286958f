import type { FormTemplate, TemplateContent } from '@/domain/forms/types';
import { findUnusedName } from '@/domain/text/findUnusedName';
import type { ServiceContext } from '@/services/ServiceContext';
import {
  type BindableLayer,
  bindTemplate,
  listBindableLayers,
} from '@/storage/templates/templateBindingRepository';
import {
  insertTemplate,
  listTemplates,
  updateTemplate,
} from '@/storage/templates/templateRepository';

export interface TemplateLibrary {
  templates: FormTemplate[];
  layers: BindableLayer[];
}

export interface TemplateEdit extends TemplateContent {
  /** `null` for a new template. */
  id: string | null;
  layerIds: string[];
}

export function loadTemplateLibrary({ database }: ServiceContext): Promise<TemplateLibrary> {
  return database.read(async (session) => ({
    templates: await listTemplates(session),
    layers: await listBindableLayers(session),
  }));
}

export function saveTemplate(
  { database }: ServiceContext,
  { id, layerIds, ...content }: TemplateEdit,
): Promise<FormTemplate['id']> {
  return database.write(async (transaction) => {
    if (id !== null) {
      await updateTemplate(transaction, { ...content, id });
    }
    const templateId = id ?? (await insertTemplate(transaction, content)).id;
    await bindTemplate(transaction, templateId, layerIds);
    return templateId;
  });
}

/** Adds a template that no layer uses yet. A name that is taken gets a number. */
export function addTemplateCopy(
  { database }: ServiceContext,
  content: TemplateContent,
): Promise<FormTemplate> {
  return database.write(async (transaction) => {
    const name = findUnusedName(await listTemplates(transaction), content.name);
    return insertTemplate(transaction, { ...content, name });
  });
}
