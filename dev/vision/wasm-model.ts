import type { ModelOutput } from '@/lib/device/camera'
import createTfliteModule from '@tensorflow/tfjs-tflite/wasm/tflite_web_api_cc_simd'

export type RunInference = (rgbBytes: Uint8Array) => ModelOutput

/** Uses TensorFlow Lite's WebAssembly build directly, because the package's API needs a DOM. */
export async function loadWasmModel(
  wasmBinary: Uint8Array,
  modelBytes: Uint8Array
): Promise<RunInference> {
  const tflite = await createTfliteModule({
    wasmBinary,
    printErr(line) {
      if (!line.startsWith('INFO:')) console.error(line)
    },
  })
  const pointer = tflite._malloc(modelBytes.length)
  tflite.HEAPU8.set(modelBytes, pointer)
  const result = tflite.TFLiteWebModelRunner.CreateFromBufferAndOptions(
    pointer,
    modelBytes.length,
    {
      numThreads: 1,
      enableProfiling: false,
      maxProfilingBufferEntries: 0,
    }
  )
  if (!result.ok()) throw new Error(`modelBytes cannot be loaded: ${result.errorMessage()}`)
  const interpreter = result.value()
  const input = interpreter.GetInputs().get(0)
  const outputs = [0, 1, 2, 3].map((index) => interpreter.GetOutputs().get(index))

  return (rgbBytes) => {
    input.data().set(rgbBytes)
    if (!interpreter.Infer()) throw new Error('TensorFlow Lite inference failed')
    const [boxes, classIds, scores, detectionCount] = outputs.map((output) => output.data().slice())
    return [boxes, classIds, scores, detectionCount]
  }
}
