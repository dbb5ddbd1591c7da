import { MODEL_INPUT_SIZE, type RawPixels } from '@/lib/device/camera'

const PIXEL_COUNT = MODEL_INPUT_SIZE * MODEL_INPUT_SIZE

interface ModelInput {
  rgbBytes: Uint8Array<ArrayBuffer>
  /** Rec. 601 luma, in [0, 1]. */
  meanLuminance: number
}

/** Packs and measures the pixels in one pass, because Hermes interprets this loop every second. */
export function prepareModelInput({ bytes, channelOrder }: RawPixels): ModelInput {
  const stride = channelOrder.length
  const byteCount = bytes.length
  const offsets = [...'RGB'].map((channel) => channelOrder.indexOf(channel))
  if (offsets.includes(-1) || byteCount !== PIXEL_COUNT * stride) {
    throw new Error(`Unsupported pixels: channelOrder=${channelOrder}, bytes.length=${byteCount}`)
  }
  const [redOffset, greenOffset, blueOffset] = offsets
  const rgbBytes = new Uint8Array(PIXEL_COUNT * 3)
  let redSum = 0
  let greenSum = 0
  let blueSum = 0
  for (let sourceIndex = 0, targetIndex = 0; sourceIndex < byteCount; sourceIndex += stride) {
    redSum += rgbBytes[targetIndex++] = bytes[sourceIndex + redOffset]
    greenSum += rgbBytes[targetIndex++] = bytes[sourceIndex + greenOffset]
    blueSum += rgbBytes[targetIndex++] = bytes[sourceIndex + blueOffset]
  }
  const lumaSum = 0.299 * redSum + 0.587 * greenSum + 0.114 * blueSum
  return { rgbBytes, meanLuminance: lumaSum / (255 * PIXEL_COUNT) }
}
