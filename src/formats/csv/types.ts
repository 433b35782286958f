export type CsvColumnRole = 'name' | 'x' | 'y' | 'z' | 'wkt' | 'latitudeLongitude';

/** The column index of each role. `wkt` and `latitudeLongitude` each replace `x` and `y`. */
export type CsvColumnMapping = Partial<Record<CsvColumnRole, number>>;

export interface CsvLayout {
  columnNames: string[];
  mapping: CsvColumnMapping;
  /** True when `mapping` is incomplete, or is one of several that fit the header. */
  isAmbiguous: boolean;
}

export interface CsvDialect {
  separator: ',' | ';' | '\t';
  decimalMark: '.' | ',';
}
