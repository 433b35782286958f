import sumBy from 'lodash/sumBy';

import { toRadians } from '@/domain/geometry/angles';
import { createNestingError } from '@/formats/errors';
import { MAX_NESTING_DEPTH } from '@/formats/limits';

import { type Block, type Drawing, findInsertedBlock } from './drawing';
import { isColoredByBlock, readOwnColor } from './dxfColors';
import { COMMON_CODES, INSERT_CODES } from './groupCodes';
import { type DxfRecord, getNumber, getText, getVector } from './records';
import { addVectors, createObjectTransform, type Transform } from './vectors';

/** An entity with what it inherits from the INSERT entities around it. */
export interface PlacedEntity {
  entity: DxfRecord;
  layerName: string;
  color: string | null;
  /** From the coordinates of its block to those of the drawing. `null` outside a block. */
  transform: Transform | null;
}

/** An INSERT can repeat its block in rows and columns. */
function getGridSize(insert: DxfRecord): { columnCount: number; cellCount: number } {
  const columnCount = Math.max(1, getNumber(insert, INSERT_CODES.columnCount));
  return {
    columnCount,
    cellCount: columnCount * Math.max(1, getNumber(insert, INSERT_CODES.rowCount)),
  };
}

function createBlockTransform(
  { entity: insert, transform }: PlacedEntity,
  block: Block,
  cellIndex: number,
): Transform {
  const { columnCount } = getGridSize(insert);
  const cellX = (cellIndex % columnCount) * getNumber(insert, INSERT_CODES.columnSpacing);
  const cellY = Math.floor(cellIndex / columnCount) * getNumber(insert, INSERT_CODES.rowSpacing);
  const scaleX = getNumber(insert, INSERT_CODES.scaleX, 1);
  const scaleY = getNumber(insert, INSERT_CODES.scaleY, 1);
  const scaleZ = getNumber(insert, INSERT_CODES.scaleZ, 1);
  const cosine = Math.cos(toRadians(getNumber(insert, INSERT_CODES.rotation)));
  const sine = Math.sin(toRadians(getNumber(insert, INSERT_CODES.rotation)));
  const insertionPoint = getVector(insert, COMMON_CODES.point);
  const objectTransform = createObjectTransform(insert);

  return (point) => {
    const x = (point[0] - block.basePoint[0]) * scaleX + cellX;
    const y = (point[1] - block.basePoint[1]) * scaleY + cellY;
    const z = (point[2] - block.basePoint[2]) * scaleZ;
    const placedPoint = objectTransform(
      addVectors(insertionPoint, [x * cosine - y * sine, x * sine + y * cosine, z]),
    );
    return transform ? transform(placedPoint) : placedPoint;
  };
}

function placeEntity(
  drawing: Drawing,
  entity: DxfRecord,
  parent: PlacedEntity | null,
): PlacedEntity {
  const ownLayerName = getText(entity, COMMON_CODES.layerName) || '0';
  // Inside a block, layer 0 stands for the layer of the INSERT.
  const layerName = parent && ownLayerName === '0' ? parent.layerName : ownLayerName;
  const inheritedColor =
    parent && isColoredByBlock(entity)
      ? parent.color
      : drawing.layerColors.get(layerName.toUpperCase());
  return {
    entity,
    layerName,
    color: readOwnColor(entity) ?? inheritedColor ?? null,
    transform: parent?.transform ?? null,
  };
}

/** Yields the entity and, for an INSERT, every entity of its block at any depth. */
export function* expandEntity(
  drawing: Drawing,
  entity: DxfRecord,
  parent: PlacedEntity | null = null,
): Generator<PlacedEntity> {
  const placedEntity = placeEntity(drawing, entity, parent);
  yield placedEntity;
  const block = findInsertedBlock(drawing, entity);
  if (!block?.entities.length) {
    return;
  }
  for (let cellIndex = 0; cellIndex < getGridSize(entity).cellCount; cellIndex += 1) {
    const cell = {
      ...placedEntity,
      transform: createBlockTransform(placedEntity, block, cellIndex),
    };
    for (const blockEntity of block.entities) {
      yield* expandEntity(drawing, blockEntity, cell);
    }
  }
}

/**
 * Returns a function that counts what `expandEntity` would yield without expanding anything, since
 * a small file can nest its blocks into billions of entities, or into a cycle.
 */
export function createExpansionCounter(
  drawing: Drawing,
  path: string,
): (entity: DxfRecord) => number {
  const countsByBlock = new Map<Block, number>();

  function countEntities(entity: DxfRecord, depth: number): number {
    const block = findInsertedBlock(drawing, entity);
    if (!block) return 1;
    if (depth >= MAX_NESTING_DEPTH) throw createNestingError(path);
    const blockCount =
      countsByBlock.get(block) ??
      sumBy(block.entities, (blockEntity) => countEntities(blockEntity, depth + 1));
    countsByBlock.set(block, blockCount);
    return 1 + (blockCount * getGridSize(entity).cellCount || 0);
  }

  return (entity) => countEntities(entity, 0);
}
