import type { Coordinate, Geometry } from '@/domain/geometry/types';
import type { FixType } from '@/domain/position/types';

/** A date is a `YYYY-MM-DD` string, and a multiple choice is a string array. */
export type AttributeValue = string | number | boolean | string[] | null;

export type Attributes = Record<string, AttributeValue>;

/** A column of an attribute table, in an imported or exported file. */
export interface AttributeColumn {
  name: string;
  type: 'text' | 'integer' | 'real' | 'boolean' | 'date';
}

/** The SQLite row id. It increases in insertion order and is never reused. */
export type FeatureId = number;

export interface Feature {
  id: FeatureId;
  layerId: string;
  /** WGS84. A draft may have fewer vertices than its geometry type requires, but at least one. */
  geometry: Geometry;
  attributes: Attributes;
  /** Replaces the layer colour, for an imported CAD entity. */
  color: string | null;
  /** Mean horizontal accuracy of the measured vertices. */
  meanAccuracyM: number | null;
  /** Worst fix type of the measured vertices. */
  fixType: FixType | null;
  status: 'draft' | 'saved';
  createdAt: string;
  updatedAt: string;
}

export type VertexOrigin = 'gnss' | 'offset' | 'digitized' | 'snapped' | 'extended' | 'imported';

export interface VertexMeasurement {
  measuredAt: string;
  fixType: FixType;
  horizontalAccuracyM: number;
  verticalAccuracyM: number | null;
  /** True when the accuracy derives from HDOP because the receiver sent no GST. */
  isAccuracyEstimated: boolean;
  sampleCount: number;
  stdDevM: number;
  satelliteCount: number | null;
  /** The height that the app subtracted. */
  antennaHeightM: number;
  instrumentName: string;
}

export interface DetectorReading {
  /** `null` when the depth was not measured. */
  depthM: number | null;
  currentMA: number | null;
  frequencyHz: number | null;
  /** The sentence, or the frame in hexadecimal. `null` for a typed depth. */
  raw: string | null;
}

export const ELLIPSOID_HEIGHT_REFERENCE = 'ellipsoid';

export interface VertexMetadata {
  origin: VertexOrigin;
  /** A geoid id or `ELLIPSOID_HEIGHT_REFERENCE`. `null` for a missing, typed or imported Z. */
  heightReference: string | null;
  /** Height of the ground mark, without the antenna height. A change of geoid recomputes Z from it. */
  ellipsoidalHeightM: number | null;
  measurement: VertexMeasurement | null;
  reading: DetectorReading | null;
}

/** Tools handle a coordinate and its metadata as one value, so that the two stay aligned. */
export interface Vertex extends VertexMetadata {
  coordinate: Coordinate;
}

export interface FeatureWithVertices extends Feature {
  /** One entry for each coordinate of `listVertexCoordinates(geometry)`, in the same order. */
  vertices: Vertex[];
}
