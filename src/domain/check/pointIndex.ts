import { toRadians } from '@/domain/geometry/angles';
import { estimateDistanceM, METRES_PER_DEGREE } from '@/domain/geometry/groundDistance';
import type { Coordinate } from '@/domain/geometry/types';

interface Neighbor<Item> {
  item: Item;
  distanceM: number;
}

interface PointIndex<Item> {
  insertItem(item: Item): void;
  /** Returns the nearest item within the index's radius that `isEligible` accepts. */
  findNearest(coordinate: Coordinate, isEligible?: (item: Item) => boolean): Neighbor<Item> | null;
}

/** A spatial hash of WGS84 points. A search reads at most four cells, whatever the item count. */
export function createPointIndex<Item extends { coordinate: Coordinate }>(
  radiusM: number,
): PointIndex<Item> {
  const cellHeightDeg = (2 * radiusM) / METRES_PER_DEGREE;
  const itemsByCell = new Map<string, Item[]>();

  /** Each row has its own cell width in degrees, so that its cells are square on the ground. */
  function toColumnPosition(longitudeDeg: number, row: number): number {
    return (longitudeDeg * Math.cos(toRadians(row * cellHeightDeg))) / cellHeightDeg;
  }

  function listCandidates(coordinate: Coordinate): Item[] {
    let candidates: Item[] = [];
    const firstRow = Math.floor(coordinate[1] / cellHeightDeg - 0.5);
    for (let row = firstRow; row <= firstRow + 1; row++) {
      const firstColumn = Math.floor(toColumnPosition(coordinate[0], row) - 0.5);
      for (let column = firstColumn; column <= firstColumn + 1; column++) {
        const items = itemsByCell.get(`${row},${column}`);
        if (items) candidates = candidates.concat(items);
      }
    }
    return candidates;
  }

  return {
    insertItem(item) {
      const row = Math.floor(item.coordinate[1] / cellHeightDeg);
      const cellKey = `${row},${Math.floor(toColumnPosition(item.coordinate[0], row))}`;
      itemsByCell.set(cellKey, (itemsByCell.get(cellKey) ?? []).concat(item));
    },
    findNearest(coordinate, isEligible) {
      let nearest: Neighbor<Item> | null = null;
      let maxDistanceM = radiusM;
      for (const item of listCandidates(coordinate)) {
        const distanceM = estimateDistanceM(coordinate, item.coordinate);
        if (distanceM <= maxDistanceM && (isEligible?.(item) ?? true)) {
          nearest = { item, distanceM };
          maxDistanceM = distanceM;
        }
      }
      return nearest;
    },
  };
}
