import { parseRecording } from '@/dev/recording/parse-recording'
import { playInWorld } from '@/dev/recording/play-in-world'
import { readRecordingDirectory } from '@/dev/recording/read-directory'
import { replayRecording } from '@/dev/recording/replay-recording'
import { applyDisplacement, computeDistanceM } from '@/lib/location/geodesy'
import { launchMonitorInWorld } from '@/test/support/monitoring'
import {
  computePressureHpa,
  computeRamp,
  createVerticalVector,
  formatCsv,
  sampleSignal,
} from '@/test/support/signals'
import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const HOME = { name: 'Home', lat: 37.87, lon: -122.27, radiusM: 50 }
const LIFT_SAMPLES = sampleSignal(
  (timeS) => ({ pressureHpa: computePressureHpa(12 * computeRamp(timeS, 10, 10), 900) }),
  40,
  1
)
const WALK_FIXES = sampleSignal(
  (timeS) => ({
    ...applyDisplacement(HOME, { eastM: 0, northM: 1.5 * timeS }),
    accuracyM: 5,
    altitudeM: null,
    speedMps: 1.5,
    courseDeg: 0,
  }),
  100,
  1
)
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'recordings-'))

afterAll(() => rmSync(rootDirectory, { recursive: true }))

function writeRecording(fileTexts: Record<string, string>) {
  const directory = mkdtempSync(path.join(rootDirectory, 'recording-'))
  for (const [fileName, text] of Object.entries(fileTexts))
    writeFileSync(path.join(directory, fileName), text)
  return directory
}

function parseBarometerCsv(text: string) {
  return parseRecording(new Map([['barometer.csv', text]]))
}

describe('parsing', () => {
  test('accepts a BOM, CRLF, quotes, blank lines, extra columns and missing values', () => {
    const text = '\uFEFFnote, pressureHpa ,timestampMs\r\n"a,b","1e3",0\r\n\r\n,,\r\nc,,20\r\n'
    expect(parseBarometerCsv(text).pressure).toEqual([
      { timestampMs: 0, pressureHpa: 1000 },
      { timestampMs: 20, pressureHpa: NaN },
    ])
  })

  test.each([
    ['', 'barometer.csv, line 1: expected the header timestampMs,pressureHpa'],
    ['timestampMs;pressureHpa\n0;1000,5', 'line 2: pressureHpa must be a number, found "1000,5"'],
    ['timestampMs,pressureHpa\n\n0,1000,5', 'barometer.csv, line 3: expected 2 cells, found 3'],
    ['timestampMs,pressureHpa\n0,1000 hPa', 'line 2: pressureHpa must be a number'],
    ['timestampMs,pressureHpa\n,1000', 'line 2: timestampMs must be a number'],
    ['timestampMs,pressureHpa\n2,1000\n1,1000\n0,1000', 'line 3: rows must be sorted'],
    ['timestampMs,pressureHpa\n0,101325', 'barometer.csv: no row is a valid sample'],
    ['timestampMs,pressureHpa\n', 'No samples found'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => parseBarometerCsv(text)).toThrow(expectedMessage)
  })

  test.each([
    ['[{', 'places.json: Invalid JSON'],
    [JSON.stringify([{ ...HOME, lat: 120 }]), 'places.json, field 0.lat'],
  ])('rejects the places %s', (text, expectedMessage) => {
    const directory = writeRecording({ 'location.csv': formatCsv(WALK_FIXES), 'places.json': text })
    expect(() => readRecordingDirectory(directory)).toThrow(expectedMessage)
  })
})

test('the command prints a line per recording, and stops with status 1 at a bad one', () => {
  const directories = [
    writeRecording({ 'barometer.csv': formatCsv(LIFT_SAMPLES) }),
    writeRecording({
      'location.csv': formatCsv(WALK_FIXES),
      'places.json': JSON.stringify([HOME]),
    }),
    writeRecording({ 'accelerometer.csv': 'timestampMs,x,y,z\n0,0,0' }),
  ]
  const commandArguments = ['--import', 'tsx', 'dev/commands/replay.ts', ...directories]
  const { stdout, stderr, status } = spawnSync(process.execPath, commandArguments, {
    encoding: 'utf8',
  })
  const lines = stdout.trim().split('\n')
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { distanceM: 0, remarks: [{ kind: 'floor', timestampMs: 25_000, relAltM: 12 }] },
    { distanceM: expect.closeTo(150, -1), remarks: [{ kind: 'placeExit' }] },
  ])
  expect(stderr).toContain(`${directories[2]}: accelerometer.csv, line 2`)
  expect(status).toBe(1)
})

test('a replay keeps the recording’s clock, whatever its origin and despite an outlier timestamp', async () => {
  const samples = LIFT_SAMPLES.map((sample) => ({
    ...sample,
    timestampMs: sample.timestampMs + 1.7e12,
  }))
  samples[5].timestampMs = 9e15
  const { remarks } = await replayRecording(parseBarometerCsv(formatCsv(samples)), [])
  expect(remarks).toMatchObject([{ timestampMs: 1.7e12 + 25_000 }])
})

test('the simulated world joins a recording at both ends without a remark', async () => {
  const { world, device, clock, monitor, readRemarks } = await launchMonitorInWorld()
  const startPosition = { ...world.state }
  const recording = {
    pressure: LIFT_SAMPLES,
    acceleration: sampleSignal(() => ({ x: 1, y: 0, z: 0 }), 100, 20),
    magneticField: sampleSignal(() => createVerticalVector(800), 100, 1),
    location: WALK_FIXES,
  }
  await clock.advanceUntilSettled(playInWorld(recording, world, device.location))
  await clock.advanceTime(20_000)
  expect(await readRemarks()).toMatchObject([{ text: expect.stringContaining('12 metres up') }])
  expect(monitor.getSnapshot()).toMatchObject({
    relAltM: expect.closeTo(12, 0),
    fieldUT: expect.closeTo(49, -1),
  })
  expect(computeDistanceM(startPosition, world.state)).toBeCloseTo(150, 0)
})
