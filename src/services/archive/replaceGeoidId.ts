import mapValues from 'lodash/mapValues';

import type { FeatureRecord, Row } from '@/storage/snapshot/types';

import type { ProjectSnapshot } from './ProjectSnapshot';

const REFERENCE_KEYS = ['heightReference', 'measuredHeightReference'];

/** Gives the project's geoid another id, in the project and in each height that refers to it. */
export function replaceGeoidId(snapshot: ProjectSnapshot, geoidId: string | null): ProjectSnapshot {
  const { project } = snapshot.header;
  if (geoidId === project.geoidId) {
    return snapshot;
  }

  function convertRow(row: Row): Row {
    return mapValues(row, (value, key) =>
      REFERENCE_KEYS.includes(key) && value === project.geoidId ? geoidId : value,
    );
  }

  function convertRecord(record: FeatureRecord): FeatureRecord {
    return { ...record, related: mapValues(record.related, (rows) => rows.map(convertRow)) };
  }

  return {
    header: { ...snapshot.header, project: { ...project, geoidId } },
    layerFiles: snapshot.layerFiles,
    visitFeatures: (layer, status, visitPage) =>
      snapshot.visitFeatures(layer, status, (records) => visitPage(records.map(convertRecord))),
    visitRows: (tableName, visitPage) =>
      snapshot.visitRows(tableName, (rows) => visitPage(rows.map(convertRow))),
  };
}
