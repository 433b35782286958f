declare module '@cornerstonejs/codec-openjpeg/decodewasmjs' {
  interface J2KDecoder {
    getEncodedBuffer(byteCount: number): Uint8Array;
    /** A `layerCount` of 0 decodes every quality layer. */
    decodeSubResolution(reductionLevel: number, layerCount: number): void;
    /** A view of the WebAssembly memory. It is empty when decoding failed. */
    getDecodedBuffer(): Uint8ClampedArray;
    delete(): void;
  }

  export default function createOpenJpeg(options: {
    wasmBinary: Uint8Array;
    print: (text: string) => void;
  }): Promise<{ J2KDecoder: new () => J2KDecoder }>;
}

declare module '@cornerstonejs/codec-openjpeg/decodewasm' {
  const wasmBinary: Uint8Array;
  export default wasmBinary;
}
