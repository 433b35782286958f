declare module 'magvar' {
  export function magvar(
    latitudeDeg: number,
    longitudeDeg: number,
    heightKm: number,
    time: Date,
  ): number;
}
