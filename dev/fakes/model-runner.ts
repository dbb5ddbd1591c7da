import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import type { ModelOutput, ModelRunner } from '@/lib/device/camera'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface Detection {
  /** COCO class: 0 is a person, 5 a bus. */
  classId: number
  score: number
  corners: [yMin: number, xMin: number, yMax: number, xMax: number]
}

interface FakeModelState {
  detections: Detection[]
  inferenceDurationMs: number
  inferenceCount: number
}

export interface FakeModelRunner {
  service: ModelRunner
  store: StoreApi<FakeModelState>
}

/** Scripted output for tests of the recorder. The real model is in `dev/vision/`. */
export function createFakeModelRunner(clock: VirtualClock): FakeModelRunner {
  const store = createStore<FakeModelState>(() => ({
    detections: [],
    inferenceDurationMs: 0,
    inferenceCount: 0,
  }))
  return {
    store,
    service: {
      loadModel: () => Promise.resolve(),
      async runModel() {
        const { detections, inferenceDurationMs, inferenceCount } = store.getState()
        store.setState({ inferenceCount: inferenceCount + 1 })
        if (inferenceDurationMs > 0) await clock.waitForDuration(inferenceDurationMs)
        return encodeDetections(detections)
      },
    },
  }
}

export function encodeDetections(detections: readonly Detection[]): ModelOutput {
  return [
    Float32Array.from(detections.flatMap(({ corners }) => corners)),
    Float32Array.from(detections, ({ classId }) => classId),
    Float32Array.from(detections, ({ score }) => score),
    Float32Array.of(detections.length),
  ]
}
