import wasmBinary from '@cornerstonejs/codec-openjpeg/decodewasm';
import createOpenJpeg from '@cornerstonejs/codec-openjpeg/decodewasmjs';
import noop from 'lodash/noop';

import type { DecodeRequest, DecodeResponse } from './decoderPool';

const openJpeg = createOpenJpeg({ wasmBinary, print: noop });

async function decodeCodestream({ bytes, reductionLevel }: DecodeRequest): Promise<ArrayBuffer> {
  const { J2KDecoder } = await openJpeg;
  const decoder = new J2KDecoder();
  try {
    decoder.getEncodedBuffer(bytes.length).set(bytes);
    decoder.decodeSubResolution(reductionLevel, 0);
    return decoder.getDecodedBuffer().slice().buffer;
  } finally {
    decoder.delete();
  }
}

self.onmessage = async ({ data }: MessageEvent<DecodeRequest>) => {
  try {
    const buffer = await decodeCodestream(data);
    self.postMessage({ buffer } satisfies DecodeResponse, { transfer: [buffer] });
  } catch (error) {
    self.postMessage({ errorMessage: String(error) } satisfies DecodeResponse);
  }
};
