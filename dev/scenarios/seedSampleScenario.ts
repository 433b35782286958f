import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { SIMULATED_RECEIVER_ENDPOINT } from '@dev/fakes/createSimulatedReceiver';

import { convertToGeometry, createShape } from '@/domain/features/shape';
import type { Vertex } from '@/domain/features/types';
import { computeGroundHeight } from '@/domain/geodesy/heights';
import type { GeoidGrid } from '@/domain/geodesy/types';
import type { Platform } from '@/platform/Platform';
import { loadGeoid } from '@/services/geodesy/loadGeoid';
import { capturePhotos, type MediaTarget } from '@/services/media/formMedia';
import { createServices } from '@/services/Services';
import type { Transaction } from '@/storage/Database';
import { insertFeature } from '@/storage/features/featureMutations';
import { deleteFormDraft } from '@/storage/forms/formDraftRepository';
import { upsertLastValues } from '@/storage/forms/lastValueRepository';
import { insertLayer } from '@/storage/layers/layerRepository';
import { commitMediaChanges } from '@/storage/media/mediaRepository';
import { insertProject, updateProject } from '@/storage/projects/projectRepository';
import { insertTemplate } from '@/storage/templates/templateRepository';

import { insertSitePlan } from './insertSitePlan';
import { SAMPLE_LAYERS, SAMPLE_PROJECT, type SampleLayer } from './sampleProject';
import { convertSitePointToWgs84, type SitePoint } from './sampleSite';

const ANTENNA_HEIGHT_M = 2;
/** Each photo delays the first start of the preview. */
const PHOTO_COUNT = 2;
const VERTEX_INTERVAL_MS = 4 * 60_000;
const SURVEY_AGE_MS = 3 * 3_600_000;

type MeasureVertex = (point: SitePoint) => Vertex;

/** Successive vertices differ slightly in time and quality, on ground that rises northwards. */
function createVertexMeasurer(geoid: GeoidGrid | null): MeasureVertex {
  let vertexCount = 0;
  return (point) => {
    vertexCount += 1;
    const variation = (vertexCount * 3) % 7;
    const antennaEllipsoidalHeightM = 81 + point[1] * 0.008;
    return {
      ...computeGroundHeight(
        convertSitePointToWgs84(point),
        antennaEllipsoidalHeightM,
        ANTENNA_HEIGHT_M,
        geoid,
      ),
      origin: 'gnss',
      reading: null,
      measurement: {
        measuredAt: new Date(
          Date.now() - SURVEY_AGE_MS + vertexCount * VERTEX_INTERVAL_MS,
        ).toISOString(),
        fixType: 'rtkFixed',
        horizontalAccuracyM: (11 + variation) / 1000,
        verticalAccuracyM: (18 + 2 * variation) / 1000,
        isAccuracyEstimated: false,
        sampleCount: 10,
        stdDevM: (4 + variation) / 1000,
        satelliteCount: 28 - variation,
        antennaHeightM: ANTENNA_HEIGHT_M,
        instrumentName: SIMULATED_RECEIVER_ENDPOINT.name,
      },
    };
  };
}

/** Returns the photo fields of the inserted features. */
async function insertSampleLayer(
  transaction: Transaction,
  projectId: string,
  { name, geometryType, color, labelFieldKey, templateName, fields, features }: SampleLayer,
  measureVertex: MeasureVertex,
): Promise<MediaTarget[]> {
  const template = await insertTemplate(transaction, { name: templateName, geometryType, fields });
  const layer = await insertLayer(transaction, {
    projectId,
    name,
    kind: 'capture',
    geometryType,
    color,
    templateId: template.id,
    symbology: { labelFieldKey },
  });
  const photoFields = fields.filter((field) => field.type === 'photo');
  const photoTargets: MediaTarget[] = [];
  for (const { points, attributes } of features) {
    const vertices = points.map(measureVertex);
    const featureId = await insertFeature(transaction, {
      layerId: layer.id,
      geometry: convertToGeometry(createShape(geometryType, vertices)),
      vertices,
      attributes,
      status: 'saved',
      createdAt: vertices[0]?.measurement?.measuredAt,
    });
    await upsertLastValues(transaction, layer.id, attributes);
    photoTargets.push(...photoFields.map((field) => ({ featureId, fieldKey: field.key })));
  }
  await updateProject(transaction, projectId, { activeLayerId: layer.id });
  return photoTargets;
}

/** Fills a new install with one surveyed project, and selects the simulated receiver. */
export async function seedSampleScenario(platform: Platform): Promise<void> {
  const services = await createServices(platform);
  const measureVertex = createVertexMeasurer(await loadGeoid(services, SAMPLE_PROJECT.geoidId));
  const photoTargets: MediaTarget[] = [];
  const { id: projectId } = await services.database.write((transaction) =>
    insertProject(transaction, SAMPLE_PROJECT),
  );
  await services.database.write(async (transaction) => {
    await insertLayer(transaction, {
      projectId,
      name: 'OpenStreetMap',
      kind: 'background',
      sourceType: 'osm',
      color: '#219DBB',
      // The site is invented, so real streets would not match it.
      visible: false,
    });
    for (const sampleLayer of SAMPLE_LAYERS) {
      photoTargets.push(
        ...(await insertSampleLayer(transaction, projectId, sampleLayer, measureVertex)),
      );
    }
  });
  await insertSitePlan(services, projectId);
  for (const target of photoTargets.slice(0, PHOTO_COUNT)) {
    await capturePhotos(services, target, 'camera');
    await services.database.write(async (transaction) => {
      await deleteFormDraft(transaction, target.featureId);
      await commitMediaChanges(transaction, target.featureId);
    });
  }
  const receiver = await connectSimulatedReceiver(services);
  await services.positioning.setAntennaHeight(receiver.id, ANTENNA_HEIGHT_M);
  await services.dispose();
}
