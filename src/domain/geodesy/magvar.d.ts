declare module 'magvar' {
  /** Returns the north (`x`) and east (`y`) components, in nanoteslas. */
  export function magneticField(
    latitudeDeg: number,
    longitudeDeg: number,
    heightKm: number,
    time: Date,
  ): { x: number; y: number };
}
