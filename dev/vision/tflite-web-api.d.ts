/** The part of the Emscripten module that `wasm-model.ts` uses; the package declares none of it. */
declare module '@tensorflow/tfjs-tflite/wasm/tflite_web_api_cc_simd' {
  interface TensorList<Data> {
    get(index: number): { data(): Data }
  }

  interface Interpreter {
    GetInputs(): TensorList<Uint8Array>
    GetOutputs(): TensorList<Float32Array>
    Infer(): boolean
  }

  interface InterpreterOptions {
    numThreads: number
    enableProfiling: boolean
    maxProfilingBufferEntries: number
  }

  interface TfliteModule {
    HEAPU8: Uint8Array
    _malloc(byteCount: number): number
    TFLiteWebModelRunner: {
      CreateFromBufferAndOptions(
        pointer: number,
        byteCount: number,
        options: InterpreterOptions
      ): { ok(): boolean; errorMessage(): string; value(): Interpreter }
    }
  }

  export default function createTfliteModule(options: {
    wasmBinary: Uint8Array
    printErr(line: string): void
  }): Promise<TfliteModule>
}

declare module '@tensorflow/tfjs-tflite/wasm/tflite_web_api_cc_simd.wasm' {
  const assetId: number
  export default assetId
}
