import { createDamagedFileError } from '@/formats/errors';

import type { DxfRecord } from './records';

const CHILD_TYPES = ['VERTEX', 'ATTRIB'];

interface RecordParser {
  /** Returns the records that this chunk completes. Throws if the last chunk has no EOF record. */
  pushText(chunk: string, isLastChunk: boolean): DxfRecord[];
}

/** Reads the alternating code and value lines of a text DXF, in any chunking. */
export function createRecordParser(path: string): RecordParser {
  let unreadText = '';
  let lineCount = 0;
  let parent: DxfRecord = { type: '', codes: [], values: [], children: [] };
  let record = parent;

  function pushText(chunk: string, isLastChunk: boolean): DxfRecord[] {
    // Hermes splits on a string many times faster than on a regular expression.
    const lines = (unreadText + chunk).replaceAll('\r\n', '\n').split('\n');
    const completeLineCount = isLastChunk ? lines.length : lines.length - 1;
    const completeRecords: DxfRecord[] = [];
    let lineIndex = 0;

    for (; lineIndex + 1 < completeLineCount && parent.type !== 'EOF'; lineIndex += 2) {
      const code = parseInt(lines[lineIndex] ?? '', 10);
      const value = lines[lineIndex + 1] ?? '';
      if (Number.isNaN(code)) {
        throw createDamagedFileError(
          path,
          `no group code at lineNumber=${lineCount + lineIndex + 1}`,
        );
      }
      if (code !== 0) {
        record.codes.push(code);
        record.values.push(value);
        continue;
      }
      record = { type: value.trim(), codes: [], values: [], children: [] };
      if (CHILD_TYPES.includes(record.type)) {
        parent.children.push(record);
      } else if (record.type !== 'SEQEND') {
        completeRecords.push(parent);
        parent = record;
      }
    }

    if (isLastChunk && parent.type !== 'EOF') {
      throw createDamagedFileError(path, `the file ends in a record of type=${parent.type}`);
    }
    lineCount += lineIndex;
    unreadText = parent.type === 'EOF' ? '' : lines.slice(lineIndex).join('\n');
    return completeRecords;
  }

  return { pushText };
}
