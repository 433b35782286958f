import type { TFunction } from 'i18next';

import { createField, createFieldKey } from '@/domain/forms/fields';
import type { FormTemplate } from '@/domain/forms/types';
import type { GeometryType } from '@/domain/geometry/types';
import { LAYER_COLOR_BY_NAME } from '@/domain/layers/layerColors';
import type { Layer } from '@/domain/layers/types';
import type { Project, ProjectSettings } from '@/domain/projects/types';
import { insertPresetBackground } from '@/services/backgrounds/editBackgrounds';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Transaction } from '@/storage/Database';
import { insertLayer } from '@/storage/layers/layerRepository';
import { getProject, insertProject, updateProject } from '@/storage/projects/projectRepository';
import { insertTemplate, listTemplates } from '@/storage/templates/templateRepository';

/** New projects share one default template, with the changes that the user has made to it. */
async function findOrInsertDefaultTemplate(
  transaction: Transaction,
  t: TFunction,
): Promise<FormTemplate> {
  const name = t('geodesy.defaultForm.title');
  const existingTemplate = (await listTemplates(transaction)).find(
    (template) => template.name === name && template.geometryType === null,
  );
  if (existingTemplate) {
    return existingTemplate;
  }
  const options = [
    t('geodesy.defaultForm.good'),
    t('geodesy.defaultForm.fair'),
    t('geodesy.defaultForm.poor'),
  ];
  const fields = (
    [
      { label: t('geodesy.defaultForm.name'), type: 'text' },
      { label: t('geodesy.defaultForm.condition'), type: 'choice', options },
      { label: t('geodesy.defaultForm.width'), type: 'number', unit: 'm', min: 0 },
      { label: t('geodesy.defaultForm.photos'), type: 'photo' },
      { label: t('geodesy.defaultForm.comment'), type: 'text', isMultiline: true },
    ] as const
  ).map((field) => createField({ ...field, key: createFieldKey(field.label, []) }));
  return insertTemplate(transaction, { name, geometryType: null, fields });
}

/** Creates a project that can record at once: three capture layers over a background. */
export function createProject(
  { database, i18n, preferences }: ServiceContext,
  settings: ProjectSettings,
): Promise<Project> {
  const { defaultBackgroundId } = preferences.store.getState();
  return database.write(async (transaction) => {
    const { id: projectId } = await insertProject(transaction, settings);
    const template = await findOrInsertDefaultTemplate(transaction, i18n.t);
    const insertCaptureLayer = (geometryType: GeometryType, color: string): Promise<Layer> =>
      insertLayer(transaction, {
        projectId,
        name: i18n.t(`geodesy.defaultLayers.${geometryType}`),
        kind: 'capture',
        geometryType,
        templateId: template.id,
        color,
      });

    // Each layer goes on top of the previous one, so that a surface never hides a point.
    await insertPresetBackground(transaction, i18n.t, projectId, defaultBackgroundId);
    await insertCaptureLayer('polygon', LAYER_COLOR_BY_NAME.green);
    await insertCaptureLayer('line', LAYER_COLOR_BY_NAME.blue);
    const pointLayer = await insertCaptureLayer('point', LAYER_COLOR_BY_NAME.teal);
    await updateProject(transaction, projectId, { activeLayerId: pointLayer.id });
    return getProject(transaction, projectId);
  });
}
