import { loadWasmModel, type RunInference } from '@/dev/vision/wasm-model'
import { MODEL_INPUT_SIZE, type RawPixels } from '@/lib/device/camera'
import { classifyHazards } from '@/lib/walk/hazard-classifier'
import { prepareModelInput } from '@/lib/walk/pixels'
import type { HazardAnalysis } from '@/lib/walk/types'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'

const WASM_PATH = require.resolve('@tensorflow/tfjs-tflite/wasm/tflite_web_api_cc_simd.wasm')
const MODEL_PATH = path.join(__dirname, '../../assets/models/ssd-mobilenet-v2.tflite')

let modelLoad: Promise<RunInference> | undefined

/** The walk's hazard analysis with the real model, for any image format that sharp decodes. */
export async function classifyImage(encodedImage: Uint8Array): Promise<HazardAnalysis> {
  const { rgbBytes, meanLuminance } = prepareModelInput(await decodeImage(encodedImage))
  modelLoad ??= loadWasmModel(readFileSync(WASM_PATH), readFileSync(MODEL_PATH))
  return classifyHazards((await modelLoad)(rgbBytes), meanLuminance)
}

async function decodeImage(encodedImage: Uint8Array): Promise<RawPixels> {
  const bytes = await sharp(encodedImage, { autoOrient: true })
    .flatten({ background: 'white' })
    .resize(MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, { fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer()
  return { bytes, channelOrder: 'RGBA' }
}
