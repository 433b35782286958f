import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';

import { computeGroundHeight, type GroundHeight } from '@/domain/geodesy/heights';
import type { Geometry } from '@/domain/geometry/types';
import { findWorstFixType } from '@/domain/position/accuracy';
import { buildTrackLine, listLineParts, toTrackVertex } from '@/domain/tracks/trackGeometry';
import { type Track, TRACK_COLOR, type TrackPoint } from '@/domain/tracks/types';
import type { FileFeature } from '@/formats/types';
import { exportSources } from '@/services/export/exportSources';
import {
  computeAttributes,
  type ComputedColumn,
  defineColumn,
  describeHeightReferences,
} from '@/services/export/surveyColumns';
import type { ExportResult, ExportSource, FormatSettings } from '@/services/export/types';
import { loadGeoid } from '@/services/geodesy/loadGeoid';
import type { ServiceContext } from '@/services/ServiceContext';
import { createStageControl, reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import { getProject } from '@/storage/projects/projectRepository';
import { getTrack } from '@/storage/tracks/trackRepository';

import { visitTrackPoints } from './readTrack';

const BATCH_SIZE = 500;

export interface TrackExport {
  trackId: string;
  settings: FormatSettings;
  /** Adds a table of the points, each with its time and accuracy. */
  includesPoints: boolean;
}

type PointRow = TrackPoint & GroundHeight;
type LineRow = Track & { points: PointRow[] };

const LINE_COLUMNS: ComputedColumn<LineRow>[] = [
  defineColumn('name', 'text', (row) => row.name),
  defineColumn('start_utc', 'text', (row) => row.points[0]?.measuredAt),
  defineColumn('end_utc', 'text', (row) => row.points.at(-1)?.measuredAt),
  defineColumn('length_m', 'real', (row) => row.lengthM),
  defineColumn('duration_s', 'real', (row) => row.durationMs / 1000),
  defineColumn('accuracy_m', 'real', (row) => meanBy(row.points, 'accuracyM')),
  defineColumn('acc_estim', 'boolean', (row) =>
    row.points.some((point) => point.isAccuracyEstimated),
  ),
  defineColumn('fix_type', 'text', (row) => findWorstFixType(row.points)),
  defineColumn('height_ref', 'text', (row) => describeHeightReferences(row.points)),
];

const POINT_COLUMNS: ComputedColumn<PointRow>[] = [
  defineColumn('name', 'text', (row) => String(row.pointIndex + 1)),
  defineColumn('time_utc', 'text', (row) => row.measuredAt),
  defineColumn('accuracy_m', 'real', (row) => row.accuracyM),
  defineColumn('acc_estim', 'boolean', (row) => row.isAccuracyEstimated),
  defineColumn('fix_type', 'text', (row) => row.fixType),
  defineColumn('height_ref', 'text', (row) => describeHeightReferences([row])),
];

function createLineSource(row: LineRow, geometry: Geometry): ExportSource {
  const vertexTimes = listLineParts(row.points).map((part) =>
    part.map((point) => point.measuredAt),
  );
  return {
    name: row.name,
    color: TRACK_COLOR,
    geometryTypes: [geometry.type],
    columns: LINE_COLUMNS,
    labelColumnName: 'name',
    featureCount: 1,
    visitBatches: (visitBatch) =>
      visitBatch([{ geometry, vertexTimes, attributes: computeAttributes(LINE_COLUMNS, row) }]),
  };
}

function toPointFeature(row: PointRow): FileFeature {
  return {
    geometry: { type: 'Point', coordinates: row.coordinate },
    attributes: computeAttributes(POINT_COLUMNS, row),
  };
}

function createPointSource(trackName: string, points: PointRow[]): ExportSource {
  return {
    name: `${trackName}_points`,
    color: TRACK_COLOR,
    geometryTypes: ['Point'],
    columns: POINT_COLUMNS,
    labelColumnName: 'name',
    featureCount: points.length,
    async visitBatches(visitBatch) {
      for (const batch of chunk(points, BATCH_SIZE)) {
        await visitBatch(batch.map(toPointFeature));
      }
    },
  };
}

/** Exports one line with a part for each segment. A point alone between two gaps stays a point. */
export async function exportTrack(
  context: ServiceContext,
  { trackId, settings, includesPoints }: TrackExport,
  control: TaskControl = {},
): Promise<ExportResult> {
  const track = await context.database.read((session) => getTrack(session, trackId));
  const project = await context.database.read((session) => getProject(session, track.projectId));
  const geoid = await loadGeoid(context, project.geoidId);
  const points: PointRow[] = [];
  await visitTrackPoints(context, track, (page) => {
    for (const point of page) {
      const { coordinate } = toTrackVertex(point);
      points.push({
        ...point,
        ...computeGroundHeight(coordinate, point.ellipsoidalHeightM, 0, geoid),
      });
    }
    return reportProgress(control, points.length / track.pointCount / 2);
  });

  const line = buildTrackLine(points);
  const exportedPoints = includesPoints
    ? points
    : points.filter(
        (point, index) => point.startsSegment && (points[index + 1]?.startsSegment ?? true),
      );
  const sources = [
    ...(line ? [createLineSource({ ...track, points }, line)] : []),
    ...(exportedPoints.length > 0 ? [createPointSource(track.name, exportedPoints)] : []),
  ];
  return exportSources(
    context,
    { name: track.name, projectCrsCode: project.crsCode, settings, sources },
    createStageControl(control, 0.5, 1),
  );
}
