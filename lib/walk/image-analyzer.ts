import type { ModelOutput, RawPixels } from '@/lib/device/camera'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import type { WalkContext } from '@/lib/walk/context'
import { classifyHazards } from '@/lib/walk/hazard-classifier'
import { prepareModelInput } from '@/lib/walk/pixels'
import type { HazardAnalysis } from '@/lib/walk/types'

const LOAD_TIMEOUT_MS = 30_000
const INFERENCE_TIMEOUT_MS = 5000

export interface ImageAnalyzer {
  /** Loads the model unless it is loading or working. The outcome is `modelStatus`. */
  prepareModel(): Promise<void>
  /** Judges only darkness while the model is not loaded, fails, or is busy with an older image. */
  analyzePixels(pixels: RawPixels): Promise<HazardAnalysis>
}

export function createImageAnalyzer({ services, store }: WalkContext): ImageAnalyzer {
  const { clock, modelRunner } = services
  let loadedModel: { isBusy: boolean } | null = null
  let isLoading = false

  async function detectObjects(rgbBytes: Uint8Array<ArrayBuffer>): Promise<ModelOutput | null> {
    const model = loadedModel
    if (!model || model.isBusy) return null
    let output: ModelOutput | null
    try {
      // `isBusy` outlasts the timeout, so a slow model is never given a second image.
      const inference = modelRunner.runModel(rgbBytes).finally(() => (model.isBusy = false))
      model.isBusy = true
      output = await awaitWithTimeout(clock, inference, INFERENCE_TIMEOUT_MS)
    } catch {
      output = null
    }
    if (model === loadedModel) store.setState({ modelStatus: output ? 'ready' : 'failed' })
    return output
  }

  return {
    async prepareModel() {
      if (isLoading || store.getState().modelStatus === 'ready') return
      isLoading = true
      loadedModel = null
      store.setState({ modelStatus: 'loading' })
      try {
        await awaitWithTimeout(clock, modelRunner.loadModel(), LOAD_TIMEOUT_MS)
        loadedModel = { isBusy: false }
        store.setState({ modelStatus: 'ready' })
      } catch {
        store.setState({ modelStatus: 'failed' })
      }
      isLoading = false
    },
    async analyzePixels(pixels) {
      const { rgbBytes, meanLuminance } = prepareModelInput(pixels)
      return classifyHazards(await detectObjects(rgbBytes), meanLuminance)
    },
  }
}
