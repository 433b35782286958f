export type CsvColumnRole = 'name' | 'x' | 'y' | 'z' | 'wkt' | 'latitudeLongitude';

/** The column index of each role. `wkt` and `latitudeLongitude` each replace `x` and `y`. */
export type CsvColumnMapping = Partial<Record<CsvColumnRole, number>>;

export interface CsvLayout {
  columnNames: string[];
  firstRows: string[][];
  /** Incomplete when no coordinate columns were recognised. */
  mapping: CsvColumnMapping;
  /** True when other columns could hold the coordinates too. */
  isAmbiguous: boolean;
}

export interface CsvDialect {
  separator: ',' | ';';
  decimalMark: '.' | ',';
}
