import { releaseSharedObject, type AwaitNativeCall } from '@/adapters/camera/resource-scope'
import { FRAME_FORMAT, MODEL_INPUT_SIZE, type RawPixels } from '@/lib/device/camera'
import type { PictureRef } from 'expo-camera'
import type { File } from 'expo-file-system'
import type * as ExpoImageManipulator from 'expo-image-manipulator'
import type { Images } from 'react-native-nitro-image'

const MODEL_INPUT_FORMAT = { width: MODEL_INPUT_SIZE, height: MODEL_INPUT_SIZE, quality: 0.95 }

export interface ImageLibraries {
  manipulator: Pick<typeof ExpoImageManipulator, 'ImageManipulator' | 'SaveFormat'>
  imageFactory: Pick<typeof Images, 'loadFromFileAsync'>
  File: typeof File
}

interface ConversionContext extends ImageLibraries {
  awaitNativeCall: AwaitNativeCall
}

/** The manipulator gives no pixels, so they are decoded natively from its output file. */
export async function readPicturePixels(
  context: ConversionContext,
  picture: PictureRef
): Promise<RawPixels> {
  const { imageFactory, awaitNativeCall } = context
  const uri = await renderTemporaryJpeg(context, picture, MODEL_INPUT_FORMAT)
  // On Android `dispose` recycles the bitmap, so it waits for the read even after a timeout.
  const decoding = imageFactory
    .loadFromFileAsync(uri)
    .then((image) => image.toRawPixelDataAsync().finally(() => image.dispose()))
  const { buffer, pixelFormat } = await awaitNativeCall(decoding)
  return { bytes: new Uint8Array(buffer), channelOrder: pixelFormat }
}

export async function encodePictureJpeg(
  context: ConversionContext,
  picture: PictureRef
): Promise<Uint8Array> {
  const uri = await renderTemporaryJpeg(context, picture, FRAME_FORMAT)
  return context.awaitNativeCall(new context.File(uri).bytes())
}

/** Resolves to the URI of a file that is deleted when the resource scope ends. */
async function renderTemporaryJpeg(
  { manipulator, File, awaitNativeCall }: ConversionContext,
  picture: PictureRef,
  { width, height, quality }: typeof MODEL_INPUT_FORMAT
): Promise<string> {
  const pipeline = manipulator.ImageManipulator.manipulate(picture)
  const rendering = pipeline
    .crop(computePreviewCrop(picture))
    .resize({ width, height })
    .renderAsync()
  const image = await awaitNativeCall(
    rendering.finally(() => pipeline.release()),
    releaseSharedObject
  )
  const saving = image.saveAsync({ format: manipulator.SaveFormat.JPEG, compress: quality })
  const { uri } = await awaitNativeCall(saving, (result) => new File(result.uri).delete())
  return uri
}

/** iOS crops a picture to the preview, and Android does not. Both previews show the centre. */
function computePreviewCrop(picture: PictureRef): ExpoImageManipulator.ActionCrop['crop'] {
  const aspectRatio = FRAME_FORMAT.width / FRAME_FORMAT.height
  const width = Math.floor(Math.min(picture.width, picture.height * aspectRatio))
  const height = Math.floor(Math.min(picture.height, picture.width / aspectRatio))
  const originX = Math.floor((picture.width - width) / 2)
  const originY = Math.floor((picture.height - height) / 2)
  return { originX, originY, width, height }
}
