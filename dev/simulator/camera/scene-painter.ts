import { drawStreet, type StreetView } from '@/dev/world/street'
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/dev/world/street/shapes'
import { FRAME_FORMAT, MODEL_INPUT_SIZE, type RawPixels } from '@/lib/device/camera'

export interface Scene extends StreetView {
  /** Replaces the drawn street. */
  media?: ImageBitmap | HTMLVideoElement | null
  isLensCovered?: boolean
}

const pixelCanvas = createCanvasContext(MODEL_INPUT_SIZE, MODEL_INPUT_SIZE)
const frameCanvas = createCanvasContext(FRAME_FORMAT.width, FRAME_FORMAT.height)

/** Stretches the scene over the whole canvas. */
export function paintScene(context: CanvasRenderingContext2D, scene: Scene): void {
  const { width, height } = context.canvas
  context.setTransform(width / SCENE_WIDTH, 0, 0, height / SCENE_HEIGHT, 0, 0)
  if (scene.media) {
    paintMedia(context, scene.media)
  } else {
    for (const { fill, path } of drawStreet(scene)) {
      context.fillStyle = fill
      context.fill(new Path2D(path))
    }
  }
  if (scene.isLensCovered) fillScene(context, 'rgba(10,6,6,0.92)')
}

export function renderScenePixels(scene: Scene): RawPixels {
  paintScene(pixelCanvas, scene)
  const { data } = pixelCanvas.getImageData(0, 0, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE)
  return { bytes: new Uint8Array(data.buffer), channelOrder: 'RGBA' }
}

export function renderSceneJpeg(scene: Scene): Uint8Array {
  paintScene(frameCanvas, scene)
  // Chromium runs `toBlob` in idle time, of which a scenario leaves none.
  const dataUrl = frameCanvas.canvas.toDataURL('image/jpeg', FRAME_FORMAT.quality)
  return Uint8Array.from(atob(dataUrl.split(',')[1]), (character) => character.charCodeAt(0))
}

function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height })
  return canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D
}

/** Crops to the centre, as the phone's preview does. */
function paintMedia(
  context: CanvasRenderingContext2D,
  media: ImageBitmap | HTMLVideoElement
): void {
  const isVideo = media instanceof HTMLVideoElement
  const aspectRatio = isVideo ? media.videoWidth / media.videoHeight : media.width / media.height
  const width = Math.max(SCENE_WIDTH, SCENE_HEIGHT * aspectRatio)
  const height = width / aspectRatio
  fillScene(context, 'white')
  context.imageSmoothingQuality = 'high'
  context.drawImage(media, (SCENE_WIDTH - width) / 2, (SCENE_HEIGHT - height) / 2, width, height)
}

function fillScene(context: CanvasRenderingContext2D, color: string): void {
  context.fillStyle = color
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT)
}
