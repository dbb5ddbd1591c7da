import { createDeviceCamera } from '@/adapters/camera'
import { createFrameStore } from '@/adapters/frame-store'
import { createModelRunner } from '@/adapters/model-runner'
import { createVirtualClock } from '@/dev/fakes/virtual-clock'
import { rejectCall } from '@/test/unit/walk/walk-harness'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setImmediate } from 'node:timers/promises'

describe('camera', () => {
  const NATIVE_CALLS = [
    'takePictureAsync',
    'renderAsync',
    'saveAsync',
    'loadFromFileAsync',
    'toRawPixelDataAsync',
    'bytes',
  ]

  /** `interceptors` run before the native calls of their names. `resources` is what is allocated. */
  function setUpCamera(pictureSize = { width: 720, height: 960 }) {
    const clock = createVirtualClock({ epochMs: 0, yieldToEventLoop: setImmediate })
    const resources = new Set()
    const interceptors = {}
    const operations = []
    function allocateObject(members) {
      const release = () => resources.delete(members)
      resources.add(members)
      return Object.assign(members, { release, dispose: release })
    }
    const defineCall = (name, createResult) => ({
      [name]: jest.fn(async () => {
        await interceptors[name]?.()
        return createResult()
      }),
    })
    function saveFile() {
      const uri = `file:///cache/ImageManipulator/${operations.length}.jpg`
      resources.add(uri)
      return { uri }
    }
    function recordOperation(parameters) {
      operations.push(parameters)
      return this
    }
    const manipulate = () =>
      allocateObject({
        crop: recordOperation,
        resize: recordOperation,
        ...defineCall('renderAsync', () => allocateObject(defineCall('saveAsync', saveFile))),
      })
    const readPixels = () => ({ buffer: new ArrayBuffer(4), pixelFormat: 'BGRA' })
    const libraries = {
      manipulator: { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } },
      imageFactory: defineCall('loadFromFileAsync', () =>
        allocateObject(defineCall('toRawPixelDataAsync', readPixels))
      ),
      File: function (uri) {
        return {
          ...defineCall('bytes', () => Uint8Array.of(255, 216)),
          delete: () => resources.delete(uri),
        }
      },
    }
    const view = defineCall('takePictureAsync', () => allocateObject({ ...pictureSize }))
    const remountView = jest.fn()
    const camera = createDeviceCamera(libraries, clock)
    camera.setPreview({ view, remountView })
    const captureImage = (includesJpeg = true) =>
      clock.advanceUntilSettled(camera.service.captureImage({ includesJpeg }))
    return { camera, clock, view, remountView, resources, interceptors, operations, captureImage }
  }

  test.each([
    [
      { width: 720, height: 960 },
      { originX: 0, originY: 0, width: 720, height: 960 },
    ],
    [
      { width: 720, height: 1280 },
      { originX: 0, originY: 160, width: 720, height: 960 },
    ],
    [
      { width: 960, height: 720 },
      { originX: 210, originY: 0, width: 540, height: 720 },
    ],
  ])(
    'a %j picture is cropped to the preview for both outputs',
    async (pictureSize, expectedCrop) => {
      const { captureImage, operations, resources, view } = setUpCamera(pictureSize)
      expect(await captureImage()).toEqual({
        pixels: { bytes: new Uint8Array(4), channelOrder: 'BGRA' },
        jpegBytes: Uint8Array.of(255, 216),
      })
      expect(operations).toEqual([
        expectedCrop,
        { width: 300, height: 300 },
        expectedCrop,
        { width: 600, height: 800 },
      ])
      expect(view.takePictureAsync.mock.calls).toMatchObject([
        [{ pictureRef: true, shutterSound: false }],
      ])
      expect(resources.size).toBe(0)
    }
  )

  test('an analysis encodes no full-size image', async () => {
    const { captureImage, operations } = setUpCamera()
    expect((await captureImage(false)).jpegBytes).toBeNull()
    expect(operations).toHaveLength(2)
  })

  test.each(NATIVE_CALLS)('nothing is left when %s fails', async (name) => {
    const { captureImage, interceptors, resources } = setUpCamera()
    interceptors[name] = rejectCall
    await expect(captureImage()).rejects.toThrow('injected failure')
    expect(resources.size).toBe(0)
  })

  test.each(NATIVE_CALLS)('%s times out, and its late result is released', async (name) => {
    const { captureImage, clock, interceptors, resources, remountView } = setUpCamera()
    interceptors[name] = () => clock.waitForDuration(60_000)
    await expect(captureImage()).rejects.toThrow('timeoutMs')
    expect([...resources].filter((resource) => typeof resource === 'string')).toEqual([])
    expect(remountView).toHaveBeenCalledTimes(name === 'takePictureAsync' ? 1 : 0)
    await clock.advanceTime(60_000)
    expect(resources.size).toBe(0)
  })

  test('rejects an undefined picture, and never captures without a ready preview', async () => {
    const { captureImage, camera, view } = setUpCamera()
    view.takePictureAsync.mockResolvedValue(undefined)
    await expect(captureImage()).rejects.toThrow('returned undefined')
    camera.setPreview(null)
    expect(camera.service.isReady()).toBe(false)
    await expect(captureImage()).rejects.toThrow('ready CameraPreview')
    expect(view.takePictureAsync).toHaveBeenCalledTimes(1)
  })
})

test('the model runner loads a local file, checks its input and copies its output', async () => {
  const reusedOutput = new Float32Array(1)
  const run = async () => {
    reusedOutput[0]++
    return Array(4).fill(reusedOutput.buffer)
  }
  const loadTensorflowModel = jest.fn(async () => ({ run }))
  const Asset = { loadAsync: async () => [{ localUri: 'file:///model.tflite' }] }
  const runner = createModelRunner({ Asset, loadTensorflowModel }, 1)
  const rgbBytes = new Uint8Array(300 * 300 * 3)

  await expect(runner.runModel(rgbBytes)).rejects.toThrow('loadModel')
  await runner.loadModel()
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///model.tflite' }, [])
  await expect(runner.runModel(new Uint8Array(3))).rejects.toThrow('expected 270000')
  const outputs = [await runner.runModel(rgbBytes), await runner.runModel(rgbBytes)]
  expect(outputs.map(([boxes]) => boxes[0])).toEqual([1, 2])
})

describe('frame store', () => {
  const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'frame-store-'))
  afterAll(() => fs.rmSync(rootDirectory, { recursive: true }))

  function Directory(uri) {
    const create = ({ intermediates, idempotent }) =>
      fs.mkdirSync(uri, { recursive: intermediates && idempotent })
    return { exists: fs.existsSync(uri), create }
  }
  function File(uri) {
    const write = (bytes) => fs.writeFileSync(uri, bytes)
    return {
      uri,
      exists: fs.existsSync(uri),
      parentDirectory: new Directory(path.dirname(uri)),
      write,
    }
  }
  const Paths = { join: path.join, cache: path.join(rootDirectory, 'cache') }
  const legacyFileSystem = {
    readDirectoryAsync: fs.promises.readdir,
    deleteAsync: (uri, { idempotent }) =>
      fs.promises.rm(uri, { recursive: true, force: idempotent }),
  }
  const imageCache = { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }
  const dataDirectory = path.join(rootDirectory, 'data')
  const frameStore = createFrameStore(
    { fileSystem: { Directory, File, Paths }, legacyFileSystem, imageCache },
    () => dataDirectory
  )

  test('writes, lists and deletes images without touching the database beside them', async () => {
    expect(await frameStore.listDirectory('')).toEqual([])
    for (const imagePath of ['a/1.jpg', 'a/2.jpg', 'b/1.jpg'])
      await frameStore.writeImage(imagePath, Uint8Array.of(1))
    fs.writeFileSync(path.join(dataDirectory, 'clamour.db'), '')
    expect(await frameStore.listDirectory('a')).toEqual(['1.jpg', '2.jpg'])
    expect(await frameStore.resolveImageUri('a/1.jpg')).toBe(
      path.join(dataDirectory, 'frames/a/1.jpg')
    )

    await frameStore.deletePath('a')
    await frameStore.deletePath('a/1.jpg')
    expect(await frameStore.resolveImageUri('a/1.jpg')).toBeNull()
    expect(await frameStore.listDirectory('')).toEqual(['b'])
    await frameStore.deletePath('')
    expect(fs.readdirSync(dataDirectory)).toEqual(['clamour.db'])
  })

  test('clears both temporary directories and both image caches', async () => {
    for (const name of ['Camera', 'ImageManipulator', 'Other'])
      fs.mkdirSync(path.join(Paths.cache, name), { recursive: true })
    await frameStore.clearCaches()
    expect(fs.readdirSync(Paths.cache)).toEqual(['Other'])
    expect(imageCache.clearMemoryCache).toHaveBeenCalled()
    expect(imageCache.clearDiskCache).toHaveBeenCalled()
  })
})
