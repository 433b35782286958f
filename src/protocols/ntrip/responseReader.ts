import { AppError } from '@/domain/errors/AppError';

const LINE_FEED = 0x0a;
const MAX_LINE_LENGTH = 4096;

export interface CasterResponse {
  statusCode: number;
  isSourceTable: boolean;
}

interface ResponseListener {
  onResponse(response: CasterResponse): void;
  /** The body, without chunk framing. */
  onBody(bytes: Uint8Array): void;
}

function createInvalidResponseError(message: string): AppError {
  return new AppError('devices.errors.casterInvalid', message);
}

/**
 * Returns a function that takes a caster's reply in any chunking, and throws when it is not NTRIP.
 * It reads both versions, because a version 2 request can receive a version 1 reply.
 */
export function createResponseReader(listener: ResponseListener): (bytes: Uint8Array) => void {
  const response: CasterResponse = { statusCode: 0, isSourceTable: false };
  let readLine = readStatusLine;
  let partialLine = '';
  let isChunked = false;
  /** The bytes of body before the next line. It is infinite without chunked encoding. */
  let remainingBodyByteCount = 0;

  function startBody(): void {
    readLine = readChunkSizeLine;
    remainingBodyByteCount = isChunked ? 0 : Infinity;
    listener.onResponse(response);
  }

  function readStatusLine(line: string): void {
    const match = /^(ICY|SOURCETABLE|HTTP\/1\.\d) (\d{3})/.exec(line);
    if (!match) {
      throw createInvalidResponseError(`Invalid statusLine=${line.slice(0, 40)}`);
    }
    response.statusCode = Number(match[2]);
    response.isSourceTable = match[1] === 'SOURCETABLE';
    // Neither "ICY 200 OK" nor a version 1 refusal is sure to be followed by an empty line.
    if (match[1] === 'ICY' || response.statusCode !== 200) {
      startBody();
    } else {
      readLine = readHeaderLine;
    }
  }

  function readHeaderLine(line: string): void {
    isChunked ||= /^transfer-encoding:.*chunked/i.test(line);
    response.isSourceTable ||= /^content-type:\s*gnss\/sourcetable/i.test(line);
    if (line === '') {
      startBody();
    }
  }

  function readChunkSizeLine(line: string): void {
    // The line end after each chunk reads as an empty line.
    if (line === '') {
      return;
    }
    if (!/^[\da-f]+\s*(;|$)/i.test(line)) {
      throw createInvalidResponseError(`Invalid chunkSizeLine=${line.slice(0, 40)}`);
    }
    remainingBodyByteCount = parseInt(line, 16);
  }

  function readLineByte(byte: number): void {
    if (byte === LINE_FEED) {
      const line = partialLine.trim();
      partialLine = '';
      readLine(line);
    } else if (partialLine.length < MAX_LINE_LENGTH) {
      partialLine += String.fromCharCode(byte);
    } else {
      throw createInvalidResponseError(`A line exceeds maxLineLength=${MAX_LINE_LENGTH}`);
    }
  }

  return (bytes) => {
    let offset = 0;
    while (offset < bytes.length) {
      const bodyByteCount = Math.min(remainingBodyByteCount, bytes.length - offset);
      if (bodyByteCount > 0) {
        remainingBodyByteCount -= bodyByteCount;
        listener.onBody(bytes.subarray(offset, offset + bodyByteCount));
        offset += bodyByteCount;
      } else {
        readLineByte(bytes[offset] ?? 0);
        offset += 1;
      }
    }
  };
}
