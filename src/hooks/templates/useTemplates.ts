import type { UseQueryResult } from '@tanstack/react-query';

import { fitsLayer } from '@/domain/forms/templateEditing';
import type { FormTemplate, TemplateContent } from '@/domain/forms/types';
import type { GeometryType } from '@/domain/geometry/types';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import {
  openTemplateFile,
  pickOptionsFile,
  shareTemplate,
} from '@/services/templates/templateFiles';
import {
  addTemplateCopy,
  loadTemplateLibrary,
  saveTemplate,
  type TemplateEdit,
  type TemplateLibrary,
} from '@/services/templates/templateLibrary';
import { deleteTemplateRow } from '@/storage/templates/templateRepository';

export function useTemplateLibraryQuery(): UseQueryResult<TemplateLibrary> {
  return useServiceQuery({
    queryKey: ['templateLibrary'],
    topics: ['templates', 'layers', 'projects'],
    loadData: loadTemplateLibrary,
  });
}

/** Returns the templates that a layer of `geometryType` can use. */
export function useFittingTemplates(geometryType: GeometryType | null): FormTemplate[] {
  const templates = useTemplateLibraryQuery().data?.templates ?? [];
  return templates.filter((template) => fitsLayer(template, { geometryType }));
}

export function useSaveTemplate(): ServiceMutation<TemplateEdit, string> {
  return useServiceMutation(saveTemplate);
}

export function useDuplicateTemplate(): ServiceMutation<TemplateContent, FormTemplate> {
  return useServiceMutation(addTemplateCopy);
}

export function useDeleteTemplate(): ServiceMutation<string> {
  return useServiceMutation(({ database }, templateId) =>
    database.write((transaction) => deleteTemplateRow(transaction, templateId)),
  );
}

export function useShareTemplate(): ServiceMutation<TemplateContent> {
  return useServiceMutation(shareTemplate);
}

export function useOpenTemplateFile(): ServiceMutation<void, FormTemplate | null> {
  return useServiceMutation(openTemplateFile);
}

export function usePickOptionsFile(): ServiceMutation<void, string[]> {
  return useServiceMutation(pickOptionsFile);
}
