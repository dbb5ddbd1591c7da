import modelAsset from '@/assets/models/ssd-mobilenet-v2.tflite'
import type { InferenceRequest } from '@/dev/vision/inference-worker'
import { MODEL_INPUT_BYTE_COUNT, type ModelOutput, type ModelRunner } from '@/lib/device/camera'
import wasmAsset from '@tensorflow/tfjs-tflite/wasm/tflite_web_api_cc_simd.wasm'
import { Asset } from 'expo-asset'

/** The real model in a web worker. Calls may overlap, and need no `loadModel` first. */
export function createWorkerModelRunner(): ModelRunner {
  let worker: Worker | undefined
  let lastInference: { rgbBytes: Uint8Array; output: ModelOutput } | undefined

  function requestInference(rgbBytes: Uint8Array): Promise<ModelOutput> {
    const request: InferenceRequest = {
      rgbBytes,
      wasmUrl: Asset.fromModule(wasmAsset).uri,
      modelUrl: Asset.fromModule(modelAsset).uri,
    }
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel()
      port1.onmessage = ({ data }: MessageEvent<ModelOutput | Error>) => {
        port1.close()
        if (data instanceof Error) reject(data)
        else resolve(data)
      }
      worker ??= new Worker(new URL('./inference-worker', window.location.href))
      worker.onerror = ({ message }) => reject(new Error(`Inference worker failed: ${message}`))
      worker.postMessage(request, [port2])
    })
  }

  return {
    async loadModel() {
      await requestInference(new Uint8Array(MODEL_INPUT_BYTE_COUNT))
    },
    async runModel(rgbBytes) {
      // The model is deterministic, so an unchanged scene needs no CPU time.
      if (!lastInference?.rgbBytes.every((value, index) => value === rgbBytes[index])) {
        lastInference = { rgbBytes, output: await requestInference(rgbBytes) }
      }
      return lastInference.output
    },
  }
}
