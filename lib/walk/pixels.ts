import { MODEL_INPUT_SIZE, type RawPixels } from '@/lib/device/camera'

const PIXEL_COUNT = MODEL_INPUT_SIZE * MODEL_INPUT_SIZE

interface ModelInput {
  rgbBytes: Uint8Array<ArrayBuffer>
  /** Rec. 601 luma, in [0, 1]. */
  meanLuminance: number
}

/**
 * Hermes interprets this loop every second, so it works on little-endian words and not on bytes:
 * each iteration packs four `0x__BBGGRR` pixels into three words and adds up their channels.
 */
export function prepareModelInput(pixels: RawPixels): ModelInput {
  const source = convertToRgbxWords(pixels)
  const pixelCount = source.length
  const target = new Int32Array((pixelCount * 3) / 4)
  let redSum = 0
  let greenSum = 0
  let blueSum = 0
  for (let sourceIndex = 0, targetIndex = 0; sourceIndex < pixelCount; sourceIndex += 4) {
    const first = source[sourceIndex] & 0xffffff
    const second = source[sourceIndex + 1] & 0xffffff
    const third = source[sourceIndex + 2] & 0xffffff
    const fourth = source[sourceIndex + 3] & 0xffffff
    target[targetIndex++] = first | (second << 24)
    target[targetIndex++] = (second >> 8) | (third << 16)
    target[targetIndex++] = (third >> 16) | (fourth << 8)

    const packedGreenSum =
      (first & 0xff00) + (second & 0xff00) + (third & 0xff00) + (fourth & 0xff00)
    const packedBlueRedSum = first + second + third + fourth - packedGreenSum
    redSum += packedBlueRedSum & 0xffff
    greenSum += packedGreenSum >> 8
    blueSum += packedBlueRedSum >> 16
  }
  const lumaSum = 0.299 * redSum + 0.587 * greenSum + 0.114 * blueSum
  return { rgbBytes: new Uint8Array(target.buffer), meanLuminance: lumaSum / (255 * pixelCount) }
}

/** Uses only typed array methods, which run natively. */
function convertToRgbxWords({ bytes, channelOrder }: RawPixels): Int32Array {
  const colorOffset = channelOrder.search(/RGB|BGR/)
  if (colorOffset < 0 || bytes.length !== 4 * PIXEL_COUNT) {
    throw new Error(
      `Unsupported pixels: channelOrder=${channelOrder}, bytes.length=${bytes.length}`
    )
  }
  const wordBytes = new Uint8Array(bytes)
  const words = new Int32Array(wordBytes.buffer)
  let redOffset = colorOffset
  if (channelOrder.includes('BGR')) {
    // Reversing all bytes and then all words reverses the bytes of each pixel.
    wordBytes.reverse()
    words.reverse()
    redOffset = 1 - colorOffset
  }
  if (redOffset > 0) wordBytes.copyWithin(0, redOffset)
  return words
}
