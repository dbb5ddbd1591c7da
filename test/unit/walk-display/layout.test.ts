import type { Hazard } from '@/db/walk-frames'
import { applyDisplacement } from '@/lib/location/geodesy'
import { computeAltitudeLayout } from '@/lib/walk-display/altitude-layout'
import { computeRouteLayout } from '@/lib/walk-display/route-layout'
import fc from 'fast-check'

const SIZE = { width: 330, height: 168 }
const LONDON = { lat: 51.5, lon: -0.16 }

function createFrames(offsetsM: number[][], origin = LONDON, hazards: Hazard[] = []) {
  return offsetsM.map(([eastM, northM]) => ({
    ...applyDisplacement(origin, { eastM, northM }),
    hazards,
  }))
}

function computeProfile(altitudesM: (number | null)[]) {
  return computeAltitudeLayout(
    altitudesM.map((altM) => ({ altM })),
    SIZE
  )
}

describe('route layout', () => {
  test.each([
    ['London', LONDON],
    ['Svalbard', { lat: 78.2, lon: 15.6 }],
    ['the antimeridian', { lat: -16.8, lon: 179.999 }],
  ])('has north up and the scale of its scale bar on both axes at %s', (_name, origin) => {
    const frames = createFrames(
      [
        [0, 0],
        [300, 0],
        [300, 400],
      ],
      origin
    )
    const {
      vertices: [start, corner, end],
      scaleBar,
    } = computeRouteLayout(frames, SIZE)
    const metresPerPixel = scaleBar.lengthM / scaleBar.width
    expect((corner.x - start.x) * metresPerPixel).toBeCloseTo(300)
    expect((corner.y - end.y) * metresPerPixel).toBeCloseTo(400)
    expect(scaleBar.label).toBe('200 m')
  })

  test('keeps any route inside the drawing, including a single point', () => {
    const offsetM = fc.integer({ min: -30_000, max: 30_000 })
    fc.assert(
      fc.property(fc.array(fc.tuple(offsetM, offsetM), { minLength: 1 }), (offsetsM) => {
        const { vertices, scaleBar } = computeRouteLayout(createFrames(offsetsM), SIZE)
        expect(scaleBar.label).toMatch(/^[125]0* k?m$/)
        expect(vertices.length).toBeGreaterThan(0)
        return vertices.every(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height)
      }),
      { examples: [[[[0, 0]]]] }
    )
  })

  test('marks the position of each tagged frame', () => {
    const frames = createFrames([
      [0, 0],
      [50, 10],
      [100, 0],
    ])
    frames[1].hazards = ['person']
    const { vertices, hazardMarkers } = computeRouteLayout(frames, SIZE)
    expect(hazardMarkers).toEqual([vertices[1]])
  })

  test('draws 2,000 frames along a line with few vertices', () => {
    const frames = createFrames(Array.from({ length: 2000 }, (_, index) => [20 * index, 0]))
    expect(computeRouteLayout(frames, SIZE).vertices.length).toBeLessThan(150)
  })

  test('draws few markers for 2,000 tagged frames on 100 laps of a track', () => {
    const anglesRad = Array.from({ length: 2000 }, (_, index) => index * 0.31)
    const offsetsM = anglesRad.map((angleRad) => [64 * Math.cos(angleRad), 64 * Math.sin(angleRad)])
    const { hazardMarkers } = computeRouteLayout(createFrames(offsetsM, LONDON, ['dark']), SIZE)
    expect(hazardMarkers.length).toBeLessThan(40)
  })
})

describe('altitude layout', () => {
  test('requires two known altitudes', () => {
    expect(computeProfile([])).toBeNull()
    expect(computeProfile([null, 30, null])).toBeNull()
    expect(computeProfile([0, null, -4])?.rangeM).toEqual({ min: -4, max: 0 })
  })

  test('does not magnify the noise of a level walk', () => {
    const [first, second] = computeProfile([30, 30.3])!.vertices
    expect(first.y - second.y).toBeGreaterThan(0)
    expect(first.y - second.y).toBeLessThan(0.05 * SIZE.height)
  })

  test('keeps a one-frame peak and both ends when it downsamples', () => {
    const { vertices } = computeProfile(
      Array.from({ length: 2000 }, (_, index) => (index === 777 ? 90 : 30))
    )!
    expect(vertices.length).toBeLessThan(205)
    expect(vertices.filter(({ y }) => y < SIZE.height / 2)).toHaveLength(1)
    expect([vertices[0].x, vertices.at(-1)!.x]).toEqual([0, SIZE.width])
  })
})
