import { readOwnColor } from './dxfColors';
import { COMMON_CODES, HEADER_CODES } from './groupCodes';
import {
  type DxfRecord,
  getNumber,
  getText,
  getVector,
  hasFlag,
  splitRecord,
  type Vector,
} from './records';

const EXTERNAL_REFERENCE_FLAG = 4;
const INVISIBLE_FLAG = 1;

export interface Block {
  basePoint: Vector;
  /** True for an XREF, whose entities are in another file. */
  isExternal: boolean;
  entities: DxfRecord[];
}

/** The definitions that entities refer to. Names are in upper case, since DXF ignores their case. */
export interface Drawing {
  /** The value of `$INSUNITS`. */
  unitCode: number;
  layerColors: Map<string, string | null>;
  blocks: Map<string, Block>;
}

export function findInsertedBlock(drawing: Drawing, entity: DxfRecord): Block | undefined {
  return entity.type === 'INSERT'
    ? drawing.blocks.get(getText(entity, COMMON_CODES.name).toUpperCase())
    : undefined;
}

interface DrawingReader {
  drawing: Drawing;
  /** Stores the definitions among `records`, and returns those of the ENTITIES section. */
  readRecords(records: DxfRecord[]): DxfRecord[];
}

export function createDrawingReader(): DrawingReader {
  const drawing: Drawing = { unitCode: 0, layerColors: new Map(), blocks: new Map() };
  let sectionName = '';
  let openBlock: Block | null = null;

  function readDefinition(record: DxfRecord): void {
    const name = getText(record, COMMON_CODES.name).toUpperCase();
    switch (record.type) {
      case 'SECTION': {
        sectionName = name.trim();
        const units = splitRecord(record, HEADER_CODES.variableName).find(
          (part) => getText(part, HEADER_CODES.variableName) === '$INSUNITS',
        );
        drawing.unitCode = units ? getNumber(units, HEADER_CODES.integerValue) : drawing.unitCode;
        break;
      }
      case 'LAYER':
        drawing.layerColors.set(name, readOwnColor(record));
        break;
      case 'BLOCK':
        openBlock = {
          basePoint: getVector(record, COMMON_CODES.point),
          isExternal: hasFlag(record, COMMON_CODES.flags, EXTERNAL_REFERENCE_FLAG),
          entities: [],
        };
        drawing.blocks.set(name, openBlock);
        break;
      case 'ENDBLK':
        openBlock = null;
        break;
      case 'ATTDEF':
        // Each INSERT carries its own values as ATTRIB records.
        break;
      default:
        // A dynamic block keeps the entities of its other states as invisible ones.
        if (!hasFlag(record, COMMON_CODES.visibility, INVISIBLE_FLAG))
          openBlock?.entities.push(record);
    }
  }

  function readRecords(records: DxfRecord[]): DxfRecord[] {
    const entities: DxfRecord[] = [];
    for (const record of records) {
      if (record.type === 'ENDSEC') sectionName = '';
      else if (sectionName === 'ENTITIES') entities.push(record);
      else readDefinition(record);
    }
    return entities;
  }

  return { drawing, readRecords };
}
