export interface Symbology {
  labelFieldKey: string | null;
}
