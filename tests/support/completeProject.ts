import { createField } from '@/domain/forms/fields';
import type { Project } from '@/domain/projects/types';
import { writeText } from '@/formats/shared/bytes';
import type { ServiceContext } from '@/services/ServiceContext';
import { insertRows } from '@/storage/insertRows';
import { getLayerFilePath } from '@/storage/paths';
import { getProject, updateProject } from '@/storage/projects/projectRepository';
import { draftStates } from '@/storage/schema/drafts';
import { formDrafts } from '@/storage/schema/forms';
import { media } from '@/storage/schema/media';
import { PROJECT_TABLE_NAMES, PROJECT_TABLES } from '@/storage/snapshot/snapshotTables';
import { insertTemplate } from '@/storage/templates/templateRepository';

import { buildVertex, insertTestFeature, insertTestLayer, insertTestProject } from './builders';

const TIME = '2027-01-05T09:30:00.000Z';

function buildProjectRows({ projectId, layerId }) {
  const createId = () => crypto.randomUUID();
  const conditions = [{ field: 'name', op: 'contains', value: 'îlot' }];
  const trackId = createId();
  return {
    layerUses: [{ layerId, usedAt: TIME }],
    lastFieldValues: [{ layerId, fieldKey: 'name', value: 'V-101' }],
    savedQueries: [{ id: createId(), layerId, name: 'Courtyards', conditions, joiner: 'AND' }],
    tracks: [
      {
        id: trackId,
        projectId,
        name: 'Track 1',
        visible: true,
        startedAt: TIME,
        endedAt: TIME,
        intervalSec: 5,
        accuracyThresholdM: 20,
        pointCount: 1,
        lengthM: 0,
        durationMs: 0,
      },
    ],
    trackPoints: [
      {
        trackId,
        pointIndex: 0,
        startsSegment: true,
        longitudeDeg: 3,
        latitudeDeg: 46.5,
        accuracyM: 0.02,
        isAccuracyEstimated: false,
        fixType: 'rtkFixed',
        measuredAt: TIME,
      },
    ],
    stakeTargets: [
      {
        id: createId(),
        projectId,
        name: '007',
        order: 0,
        x: 700010,
        y: 6600020,
        z: 231.5,
        staked: true,
        measuredX: 700010.03,
        measuredY: 6600020.04,
        residualM: 0.05,
      },
    ],
  };
}

function writeLayerFile({ platform }: ServiceContext, layerId: string, fileName: string) {
  return platform.files.writeFile(getLayerFilePath(layerId, fileName), (sink) =>
    writeText(sink, `content of ${fileName}`),
  );
}

async function insertValveWithPhoto(context: ServiceContext, layerId: string) {
  const attributes = { name: "Cœur d'îlot n° 3 €", depth: -1.25, isOpen: true, tags: ['a', 'b'] };
  const featureId = await insertTestFeature(context, layerId, { attributes });
  await writeLayerFile(context, layerId, 'photo.jpg');
  await writeLayerFile(context, layerId, 'photo-thumbnail.jpg');
  await context.database.write(async (transaction) => {
    await insertRows(transaction, formDrafts, [{ featureId, inputValues: { name: 'Cœur d' } }]);
    await insertRows(transaction, media, [
      {
        id: crypto.randomUUID(),
        featureId,
        fieldKey: 'photo',
        kind: 'photo',
        state: 'saved',
        filePath: 'photo.jpg',
        thumbnailPath: 'photo-thumbnail.jpg',
        widthPx: 4,
        heightPx: 3,
        takenAt: TIME,
      },
    ]);
  });
}

async function insertCableWithEditDraft(context: ServiceContext, layerId: string) {
  const reading = { depthM: 0.8, currentMA: 12, frequencyHz: 8192, raw: null };
  const vertices = [
    buildVertex([3, 46.5, 231.123], {
      heightReference: 'RAF20',
      ellipsoidalHeightM: 278.9,
      reading,
    }),
    buildVertex([3.000123456789, 46.5], { origin: 'digitized', measurement: null }),
  ];
  const line = {
    geometry: { type: 'LineString', coordinates: vertices.map((vertex) => vertex.coordinate) },
    vertices,
  };
  const sourceFeatureId = await insertTestFeature(context, layerId, line);
  const featureId = await insertTestFeature(context, layerId, { ...line, status: 'draft' });
  await context.database.write((transaction) =>
    insertRows(transaction, draftStates, [
      { featureId, sourceFeatureId, toolState: { tool: 'edit' }, splitOffPathIndexes: [] },
    ]),
  );
}

/** Inserts a project that has a row in every table of a snapshot, a photo and a raster. */
export async function insertCompleteProject(context: ServiceContext): Promise<Project> {
  const { id: projectId } = await insertTestProject(context, {
    name: 'Réseau / eau',
    geoidId: 'RAF20',
  });
  const fields = [
    createField({ key: 'name', label: 'Name', type: 'text' }),
    createField({ key: 'photo', label: 'Photo', type: 'photo' }),
  ];
  const template = await context.database.write((transaction) =>
    insertTemplate(transaction, { name: 'Valve', geometryType: 'point', fields }),
  );
  const valves = await insertTestLayer(context, projectId, {
    name: 'Valves',
    templateId: template.id,
    color: '#123456',
  });
  const cables = await insertTestLayer(context, projectId, {
    name: 'Câbles',
    geometryType: 'line',
    opacity: 0.5,
    visible: false,
  });
  const raster = await insertTestLayer(context, projectId, {
    name: 'Ortho',
    kind: 'background',
    geometryType: null,
    sourceType: 'raster',
    sourceUri: 'ortho.mbtiles',
  });

  await writeLayerFile(context, raster.id, 'ortho.mbtiles');
  await insertValveWithPhoto(context, valves.id);
  await insertCableWithEditDraft(context, cables.id);

  const rowsByTableName = buildProjectRows({ projectId, layerId: valves.id });
  return context.database.write(async (transaction) => {
    for (const tableName of PROJECT_TABLE_NAMES) {
      await insertRows(transaction, PROJECT_TABLES[tableName], [...rowsByTableName[tableName]]);
    }
    await updateProject(transaction, projectId, { activeLayerId: valves.id });
    return getProject(transaction, projectId);
  });
}
