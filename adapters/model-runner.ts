import { MODEL_INPUT_BYTE_COUNT, type ModelRunner } from '@/lib/device/camera'
import type { Asset } from 'expo-asset'
import type * as FastTflite from 'react-native-fast-tflite'

interface ModelLibraries {
  Asset: Pick<typeof Asset, 'loadAsync'>
  loadTensorflowModel: typeof FastTflite.loadTensorflowModel
}

/** Runs the bundled model on the CPU. The caller applies the timeouts. */
export function createModelRunner(
  { Asset, loadTensorflowModel }: ModelLibraries,
  modelAssetId: number
): ModelRunner {
  let model: FastTflite.TfliteModel | null = null

  return {
    async loadModel() {
      // In an Android release build the asset is a resource, which the library cannot open.
      const [{ localUri }] = await Asset.loadAsync(modelAssetId)
      if (!localUri) throw new Error(`Asset modelAssetId=${modelAssetId} has no localUri`)
      model = await loadTensorflowModel({ url: localUri }, [])
    },
    async runModel({ buffer }) {
      if (!model) throw new Error('runModel requires a successful loadModel')
      // The library ignores an input of the wrong length and analyses the previous one again.
      if (buffer.byteLength !== MODEL_INPUT_BYTE_COUNT) {
        throw new Error(
          `rgbBytes has ${buffer.byteLength} bytes, expected ${MODEL_INPUT_BYTE_COUNT}`
        )
      }
      // The next run overwrites the output buffers, so they are copied.
      const [boxes, classIds, scores, detectionCount] = (await model.run([buffer])).map((output) =>
        new Float32Array(output).slice()
      )
      return [boxes, classIds, scores, detectionCount]
    },
  }
}
