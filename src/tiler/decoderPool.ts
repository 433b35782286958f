import pLimit from 'p-limit';

/** The bundle of `decoderWorker.ts`, defined when the page is built. */
declare const DECODER_WORKER_SCRIPT: string;

export interface DecodeRequest {
  bytes: Uint8Array;
  reductionLevel: number;
}

export type DecodeResponse = { buffer: ArrayBuffer } | { errorMessage: string };

/** Returns the pixel-interleaved samples of a JPEG 2000 codestream. */
type Decode = (request: DecodeRequest) => Promise<ArrayBuffer>;

function decodeInWorker(worker: Worker, request: DecodeRequest): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    worker.onerror = ({ message }) => reject(new Error(`The decoder worker failed: ${message}`));
    worker.onmessage = ({ data }: MessageEvent<DecodeResponse>) =>
      'buffer' in data
        ? resolve(data.buffer)
        : reject(new Error(`OpenJPEG failed: ${data.errorMessage}`));
    worker.postMessage(request, [request.bytes.buffer]);
  });
}

/** WebAssembly memory never shrinks, so a worker that decodes large tiles must not be reused. */
export function createDecoderPool(options: {
  workerCount: number;
  reusesWorkers: boolean;
}): Decode {
  const scriptUrl = URL.createObjectURL(
    new Blob([DECODER_WORKER_SCRIPT], { type: 'text/javascript' }),
  );
  const limitDecoding = pLimit(options.workerCount);
  const idleWorkers: Worker[] = [];
  return (request) =>
    limitDecoding(async () => {
      const worker = idleWorkers.pop() ?? new Worker(scriptUrl);
      const buffer = await decodeInWorker(worker, request);
      if (options.reusesWorkers) {
        idleWorkers.push(worker);
      } else {
        worker.terminate();
      }
      return buffer;
    });
}
