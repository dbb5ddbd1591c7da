import { loadWasmModel, type RunInference } from '@/dev/vision/wasm-model'
import type { ModelOutput } from '@/lib/device/camera'

export interface InferenceRequest {
  wasmUrl: string
  modelUrl: string
  rgbBytes: Uint8Array
}

let modelLoad: Promise<RunInference> | undefined

/** The request's port receives a `ModelOutput` or an `Error`. */
self.onmessage = ({ data, ports: [replyPort] }: MessageEvent<InferenceRequest>) => {
  runRequest(data).then(
    (output) => replyPort.postMessage(output),
    (error: unknown) => replyPort.postMessage(new Error(String(error)))
  )
}

async function runRequest({ wasmUrl, modelUrl, rgbBytes }: InferenceRequest): Promise<ModelOutput> {
  modelLoad ??= Promise.all([fetchBytes(wasmUrl), fetchBytes(modelUrl)]).then((files) =>
    loadWasmModel(...files)
  )
  return (await modelLoad)(rgbBytes)
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(url)).arrayBuffer())
}
