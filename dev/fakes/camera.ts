import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import { MODEL_INPUT_SIZE, type Camera, type RawPixels } from '@/lib/device/camera'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface FakeCameraState {
  isReady: boolean
  pixels: RawPixels
  captureDurationMs: number
  captureCount: number
}

export interface FakeCamera {
  service: Camera
  store: StoreApi<FakeCameraState>
}

/** A grey image; `level` is in [0, 255]. */
export function createUniformPixels(level: number): RawPixels {
  return { bytes: new Uint8Array(MODEL_INPUT_SIZE ** 2 * 4).fill(level), channelOrder: 'RGBA' }
}

/** Its "JPEG" is the first bytes of the pixels, so a test can tell which image was stored. */
export function createFakeCamera(clock: VirtualClock): FakeCamera {
  const store = createStore<FakeCameraState>(() => ({
    isReady: true,
    pixels: createUniformPixels(128),
    captureDurationMs: 0,
    captureCount: 0,
  }))
  return {
    store,
    service: {
      isReady: () => store.getState().isReady,
      subscribeToReadiness: (listener) =>
        store.subscribe((state, previousState) => {
          if (state.isReady !== previousState.isReady) listener()
        }),
      async captureImage({ includesJpeg }) {
        const { pixels, captureDurationMs, captureCount } = store.getState()
        store.setState({ captureCount: captureCount + 1 })
        if (captureDurationMs > 0) await clock.waitForDuration(captureDurationMs)
        return { pixels, jpegBytes: includesJpeg ? pixels.bytes.slice(0, 1000) : null }
      },
    },
  }
}
