// Import this module first: it installs the globals that a phone has and the standalone VM lacks.
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';

declare const programInput: string;
declare function print(...values: unknown[]): void;

Object.assign(globalThis, {
  TextDecoder,
  TextEncoder,
  self: globalThis,
  console: { log: print, info: print, warn: print, error: print },
  performance: { now: Date.now },
  crypto: {
    getRandomValues(bytes: Uint8Array) {
      bytes.set(bytes.map(() => Math.random() * 256));
      return bytes;
    },
  },
});

// eslint-disable-next-line no-extend-native -- The phone's Hermes has it, and version 0.12 does not.
Object.defineProperty(Array.prototype, 'at', {
  value(this: unknown[], index: number) {
    return this[index < 0 ? this.length + index : index];
  },
});

/** Runs `program` on the input of `runOnHermes`, and prints its result. */
export function defineHermesProgram<Input>(program: (input: Input) => unknown): void {
  Promise.resolve(JSON.parse(programInput) as Input)
    .then(program)
    .then(
      (result) => print(JSON.stringify({ result: result ?? null })),
      (error: Error) => print(error.stack),
    );
}
