// The meaning of a group code depends on the type of its record. A point is named by its X code.

/** The codes that many record types share. */
export const COMMON_CODES = {
  text: 1,
  name: 2,
  layerName: 8,
  point: 10,
  secondPoint: 11,
  pointY: 20,
  pointZ: 30,
  visibility: 60,
  colorIndex: 62,
  paperSpace: 67,
  flags: 70,
  extrusionX: 210,
  extrusionY: 220,
  extrusionZ: 230,
  trueColor: 420,
};

export const HEADER_CODES = { variableName: 9, integerValue: 70 };

export const INSERT_CODES = {
  scaleX: 41,
  scaleY: 42,
  scaleZ: 43,
  columnSpacing: 44,
  rowSpacing: 45,
  rotation: 50,
  columnCount: 70,
  rowCount: 71,
};

export const MTEXT_CODES = { leadingText: 3 };

export const POLYLINE_CODES = { elevation: 38, bulge: 42 };

/** Of a 3DFACE, a SOLID or a TRACE. */
export const CORNER_CODES = { first: 10, second: 11, third: 12, fourth: 13 };

/** Of an ARC, a CIRCLE, an ELLIPSE, or such an edge of a HATCH. */
export const ARC_CODES = {
  majorAxis: 11,
  radius: 40,
  axisRatio: 40,
  startParameter: 41,
  endParameter: 42,
  startAngle: 50,
  endAngle: 51,
};

export const SPLINE_CODES = {
  controlPoint: 10,
  fitPoint: 11,
  startTangent: 12,
  endTangent: 13,
  knot: 40,
  weight: 41,
  degree: 71,
};

export const HATCH_CODES = {
  splineWeight: 42,
  edgeType: 72,
  isCounterClockwise: 73,
  boundaryFlags: 92,
  itemCount: 93,
  splineDegree: 94,
  knotCount: 95,
  controlPointCount: 96,
};

export const XDATA_CODES = {
  string: 1000,
  application: 1001,
  listMark: 1002,
  real: 1040,
  integer: 1070,
};
