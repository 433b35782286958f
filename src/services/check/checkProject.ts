import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { checkFeature } from '@/domain/check/featureChecks';
import { createDuplicatePointFinder, createLineEndCheck } from '@/domain/check/proximityChecks';
import {
  type CheckResult,
  type FeatureReference,
  type Finding,
  FINDING_KINDS,
  type FindingGroup,
} from '@/domain/check/types';
import { getFeatureTitle } from '@/domain/features/featureTitle';
import type { Feature } from '@/domain/features/types';
import type { FieldDefinition } from '@/domain/forms/types';
import { listPaths } from '@/domain/geometry/coordinates';
import type { Layer } from '@/domain/layers/types';
import type { Project } from '@/domain/projects/types';
import { visitFeaturePagesWithVertices } from '@/services/features/visitFeaturePages';
import type { ServiceContext } from '@/services/ServiceContext';
import { createStageControl, reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import type { SqlSession } from '@/storage/Database';
import { countSavedFeatures } from '@/storage/features/featureCounts';
import { listDrafts } from '@/storage/features/featureQueries';
import { listFeaturesWithUnsavedForm } from '@/storage/forms/formDraftRepository';
import { listLayers } from '@/storage/layers/layerRepository';
import { listSavedMedia } from '@/storage/media/mediaRepository';
import { getProject } from '@/storage/projects/projectRepository';
import { readLayerFields } from '@/storage/templates/templateRepository';

const MAX_LISTED_FINDING_COUNT = 1000;
const LINE_END_CHUNK_SIZE = 500;

interface CheckedLayer {
  project: Project;
  layer: Layer;
  fields: FieldDefinition[];
  featureCount: number;
  /** Drafts, and saved features whose form has unsaved changes. */
  unfinishedFeatures: Feature[];
}

type FindingListener = (reference: FeatureReference, finding: Finding) => void;

async function listCheckedLayers(session: SqlSession, projectId: string): Promise<CheckedLayer[]> {
  const project = await getProject(session, projectId);
  const unfinishedFeatures = [
    ...(await listDrafts(session, projectId)),
    ...(await listFeaturesWithUnsavedForm(session, projectId)),
  ];
  const checkedLayers: CheckedLayer[] = [];
  for (const layer of await listLayers(session, projectId)) {
    if (!layer.editable) continue;
    checkedLayers.push({
      project,
      layer,
      fields: await readLayerFields(session, layer),
      featureCount: await countSavedFeatures(session, layer.id),
      unfinishedFeatures: unfinishedFeatures.filter((feature) => feature.layerId === layer.id),
    });
  }
  return checkedLayers;
}

function createReference(feature: Feature, { layer, fields }: CheckedLayer): FeatureReference {
  return {
    featureId: feature.id,
    featureTitle: getFeatureTitle(feature, fields),
    layerName: layer.name,
  };
}

function checkUnfinishedFeatures(checkedLayer: CheckedLayer, onFinding: FindingListener): void {
  for (const feature of checkedLayer.unfinishedFeatures) {
    const coordinate = listPaths(feature.geometry)[0]?.[0];
    if (coordinate) {
      onFinding(createReference(feature, checkedLayer), { kind: 'draft', coordinate });
    }
  }
}

async function checkSavedFeatures(
  context: ServiceContext,
  checkedLayer: CheckedLayer,
  onFinding: FindingListener,
  control: TaskControl,
): Promise<void> {
  const { project, layer, fields, featureCount } = checkedLayer;
  const findDuplicatePoints = createDuplicatePointFinder();
  const lineEndCheck = createLineEndCheck();
  let checkedCount = 0;

  await visitFeaturePagesWithVertices(context, { layerId: layer.id }, async (page) => {
    const featureIds = page.map((feature) => feature.id);
    const media = await context.database.read((session) => listSavedMedia(session, featureIds));
    const mediaByFeatureId = groupBy(media, 'featureId');
    for (const feature of page) {
      const reference = createReference(feature, checkedLayer);
      const findings = checkFeature(feature, mediaByFeatureId[feature.id] ?? [], fields, project);
      for (const finding of findings.concat(findDuplicatePoints(reference, feature.geometry))) {
        onFinding(reference, finding);
      }
      lineEndCheck.addLineEnds(reference, feature);
      await reportProgress(control, ++checkedCount / featureCount);
    }
  });

  for (const lineEnds of chunk(lineEndCheck.lineEnds, LINE_END_CHUNK_SIZE)) {
    for (const lineEnd of lineEnds) {
      const finding = lineEndCheck.findGap(lineEnd);
      if (finding) onFinding(lineEnd.reference, finding);
    }
    await reportProgress(control, 1);
  }
}

/** Checks the editable layers: the user cannot correct a read-only import. */
export async function checkProject(
  context: ServiceContext,
  projectId: string,
  control: TaskControl = {},
): Promise<CheckResult> {
  const layers = await context.database.read((session) => listCheckedLayers(session, projectId));
  const featureCount = sumBy(layers, (checkedLayer) => checkedLayer.featureCount);
  const groups = FINDING_KINDS.map((kind): FindingGroup => ({ kind, totalCount: 0, findings: [] }));

  function addFinding(reference: FeatureReference, finding: Finding): void {
    const group = groups[FINDING_KINDS.indexOf(finding.kind)];
    if (group && ++group.totalCount <= MAX_LISTED_FINDING_COUNT) {
      group.findings.push({ ...reference, ...finding });
    }
  }

  let startFraction = 0;
  for (const checkedLayer of layers) {
    const endFraction = startFraction + checkedLayer.featureCount / Math.max(1, featureCount);
    const stageControl = createStageControl(control, startFraction, endFraction);
    checkUnfinishedFeatures(checkedLayer, addFinding);
    await checkSavedFeatures(context, checkedLayer, addFinding, stageControl);
    startFraction = endFraction;
  }
  return { featureCount, groups };
}
