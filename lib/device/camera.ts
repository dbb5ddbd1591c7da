import type { Unsubscribe } from '@/lib/utils/emitter'

/** The model takes a square image of this many pixels a side. */
export const MODEL_INPUT_SIZE = 300
export const MODEL_INPUT_BYTE_COUNT = 3 * MODEL_INPUT_SIZE ** 2

/** Stored frames are JPEG files in the preview's 3:4 ratio. `quality` is in [0, 1]. */
export const FRAME_FORMAT = { width: 600, height: 800, quality: 0.6 } as const

export interface RawPixels {
  /** `MODEL_INPUT_SIZE` rows of `MODEL_INPUT_SIZE` pixels, without padding. */
  bytes: Uint8Array
  /** The four bytes of a pixel in memory order, such as `BGRA`. */
  channelOrder: string
}

/** Both fields show the whole of what the preview showed; `pixels` is stretched to a square. */
interface CapturedImage {
  pixels: RawPixels
  jpegBytes: Uint8Array | null
}

export interface Camera {
  /** True while an active `CameraPreview` is mounted and its camera has started. */
  isReady(): boolean
  subscribeToReadiness(listener: () => void): Unsubscribe
  /** Leaves no file or native image behind, so the caller may discard the result. */
  captureImage(options: { includesJpeg: boolean }): Promise<CapturedImage>
}

/** The model's output tensors, in order. Each box is yMin, xMin, yMax, xMax. */
export type ModelOutput = readonly [
  boxes: Float32Array,
  classIds: Float32Array,
  scores: Float32Array,
  detectionCount: Float32Array,
]

export interface ModelRunner {
  /** Another call replaces the loaded model. */
  loadModel(): Promise<void>
  /** `rgbBytes` is a packed RGB image of `MODEL_INPUT_SIZE`. Calls must not overlap. */
  runModel(rgbBytes: Uint8Array<ArrayBuffer>): Promise<ModelOutput>
}

/** Paths are relative to the store's root directory, whose own path is the empty string. */
export interface FrameStore {
  /** A URI that expo-image can display, or null when the file at `imagePath` is missing. */
  resolveImageUri(imagePath: string): Promise<string | null>
  /** Creates the parent directory if needed. A failure can leave a partial file. */
  writeImage(imagePath: string, jpegBytes: Uint8Array): Promise<void>
  /** The names of the direct children; empty when the directory is missing. */
  listDirectory(directoryPath: string): Promise<string[]>
  /** Deletes a file, or a directory with its content. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>
  /** Deletes temporary capture files and the image view's cached copies. */
  clearCaches(): Promise<void>
  getFreeByteCount(): Promise<number>
}
