import { createUniformPixels } from '@/dev/fakes/camera'
import { encodeDetections } from '@/dev/fakes/model-runner'
import { classifyImage } from '@/dev/vision/node-classifier'
import { drawStreet } from '@/dev/world/street'
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/dev/world/street/shapes'
import { classifyHazards } from '@/lib/walk/hazard-classifier'
import { prepareModelInput } from '@/lib/walk/pixels'
import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import sharp from 'sharp'

function renderStreet(subject, odometerM = 0) {
  const shapes = drawStreet({ subject, odometerM, headingDeg: odometerM % 360 })
  const paths = shapes.map((shape) => `<path fill="${shape.fill}" d="${shape.path}"/>`).join('')
  return sharp(Buffer.from(`<svg width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">${paths}</svg>`))
}

describe('pixel conversion', () => {
  test.each(['RGBA', 'BGRA', 'ARGB', 'XBGR'])('reads %s', (channelOrder) => {
    const bytes = new Uint8Array(300 * 300 * 4).map(
      (_, index) => (index * 97) % (257 - 50 * (index % 4))
    )
    const offsets = [...'RGB'].map((channel) => channelOrder.indexOf(channel))
    const expectedBytes = new Uint8Array(300 * 300 * 3).map(
      (_, index) => bytes[4 * Math.floor(index / 3) + offsets[index % 3]]
    )
    const lumaSum = expectedBytes.reduce(
      (sum, level, index) => sum + level * [0.299, 0.587, 0.114][index % 3],
      0
    )
    const { rgbBytes, meanLuminance } = prepareModelInput({ bytes, channelOrder })
    expect(Buffer.from(expectedBytes).equals(rgbBytes)).toBe(true)
    expect(meanLuminance).toBeCloseTo(lumaSum / 255 / 300 ** 2, 8)
  })

  test('rejects an unknown format and a wrong size', () => {
    const { bytes } = createUniformPixels(0)
    expect(() => prepareModelInput({ bytes, channelOrder: 'unknown' })).toThrow(
      'channelOrder=unknown'
    )
    expect(() => prepareModelInput({ bytes: bytes.slice(0, 8), channelOrder: 'RGBA' })).toThrow(
      'bytes.length=8'
    )
  })
})

describe('hazard thresholds', () => {
  test.each([
    ['a person at 16% of the height', 0, 0.9, [0, 0, 0.16, 0.1], ['person']],
    ['a person at 14% of the height', 0, 0.9, [0, 0, 0.14, 0.1], []],
    ['a score too low for either kind', 0, 0.24, [0, 0, 1, 1], []],
    ['a score too low for a large object', 0, 0.34, [0, 0, 1, 1], ['person']],
    ['a box of 36%', 2, 0.9, [0, 0, 0.36, 1], ['largeObject']],
    ['a box of 35%', 2, 0.9, [0, 0, 0.35, 1], []],
    ['a box that is large only outside the frame', 2, 0.9, [-0.5, -0.5, 0.3, 1.5], []],
    ['a person who fills the frame', 0, 0.9, [0, 0, 1, 0.5], ['person', 'largeObject']],
  ])('%s', (_description, classId, score, corners, expectedHazards) => {
    const output = encodeDetections([{ classId, score, corners }])
    expect(classifyHazards(output, 0.5).hazards).toEqual(expectedHazards)
  })

  test('a box is reported from its top left corner', () => {
    const output = encodeDetections([{ classId: 0, score: 1, corners: [0.25, 0.5, 1.25, 0.625] }])
    expect(classifyHazards(output, 0.5).boxes).toEqual([
      { hazard: 'person', x: 0.5, y: 0.25, width: 0.125, height: 0.75 },
    ])
  })

  test('a mean luminance under 0.15 is dark', () => {
    expect(classifyHazards(null, 0.149).hazards).toEqual(['dark'])
    expect(classifyHazards(null, 0.15).hazards).toEqual([])
  })
})

describe('the real model', () => {
  test.each([
    ['none', []],
    ['pedestrian', ['person']],
    ['vehicle', ['largeObject']],
  ])('the drawn street with subject %s gives %j', async (subject, expectedHazards) => {
    for (const odometerM of [0, 137, 905]) {
      const { hazards } = await classifyImage(
        await renderStreet(subject, odometerM).png().toBuffer()
      )
      expect(hazards).toEqual(expectedHazards)
    }
  })

  test.each([
    ['EXIF rotation', (image) => image.rotate(270).withMetadata({ orientation: 6 }).jpeg()],
    ['greyscale with alpha', (image) => image.toColourspace('b-w').ensureAlpha().png()],
    ['16 bits per channel', (image) => image.toColourspace('rgb16').png()],
    ['CMYK', (image) => image.toColourspace('cmyk').jpeg()],
  ])('finds an upright person in an image with %s', async (_format, encodeImage) => {
    const { boxes } = await classifyImage(await encodeImage(renderStreet('pedestrian')).toBuffer())
    expect(boxes[0]).toMatchObject({ hazard: 'person', y: expect.closeTo(0.46, 1) })
  })

  test('the classify command prints a line per image and names a bad file', async () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'classify-'))
    const imagePath = path.join(directory, 'pedestrian.jpg')
    await renderStreet('pedestrian').toFile(imagePath)
    const commandArguments = [
      '--require',
      'tsx/cjs',
      'dev/commands/classify.ts',
      imagePath,
      'package.json',
    ]
    const { stdout, stderr, status } = spawnSync(process.execPath, commandArguments, {
      encoding: 'utf8',
    })
    rmSync(directory, { recursive: true })
    expect(JSON.parse(stdout)).toEqual({ hazards: ['person'], meanLuminance: expect.any(Number) })
    expect(stderr).toMatch(/^package\.json: /)
    expect(status).toBe(1)
  })
})
