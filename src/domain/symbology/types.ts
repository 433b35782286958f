const CIRCLE_SYMBOLS = ['circle', 'dot', 'ring', 'target'] as const;
const POLYGON_SYMBOLS = ['square', 'triangle', 'diamond', 'cross', 'star', 'valve'] as const;

export const POINT_SYMBOLS = [...CIRCLE_SYMBOLS, ...POLYGON_SYMBOLS] as const;

export type CircleSymbol = (typeof CIRCLE_SYMBOLS)[number];
export type PolygonSymbol = (typeof POLYGON_SYMBOLS)[number];
export type PointSymbol = (typeof POINT_SYMBOLS)[number];

export const LINE_DASHES = ['solid', 'dashed', 'dotted'] as const;

export type LineDash = (typeof LINE_DASHES)[number];

export interface Symbology {
  pointSymbol: PointSymbol;
  lineWidthPt: number;
  lineDash: LineDash;
  /** The key of a choice field. Each of its options gets a colour. */
  colorFieldKey: string | null;
  labelFieldKey: string | null;
}

/** The attributes that the map needs for each feature. */
export type SymbologyFieldKeys = Pick<Symbology, 'colorFieldKey' | 'labelFieldKey'>;

export interface LegendEntry {
  option: string;
  color: string;
}
