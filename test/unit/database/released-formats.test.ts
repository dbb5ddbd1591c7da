import { listWalkFrames } from '@/db/walk-frames'
import { listWalkSummaries } from '@/db/walk-sessions'
import { listWeatherCacheEntries } from '@/db/weather-cache'
import { createNodeDevice } from '@/dev/fakes/node-device'
import { launchRuntime } from '@/test/support/runtime'
import { readFileSync } from 'node:fs'

/** Each has a database written by that release, and a JSON file of what the release showed. */
const RELEASED_VERSIONS = [1]

const readFixture = (fileName: string) => readFileSync(`test/fixtures/${fileName}`)

async function launchFixture(version: number) {
  const { epochMs, samples, expected } = JSON.parse(String(readFixture(`format-${version}.json`)))
  const databaseBytes = readFixture(`format-${version}.db`)
  const app = await launchRuntime(await createNodeDevice({ epochMs, databaseBytes }), {
    isFirstRun: true,
  })
  // The stored baseline and step total show only in readings.
  for (const name of Object.keys(samples)) app.device.sensors.emitSample(name, samples[name])
  return { ...app, expected }
}

async function readUserData({ runtime, readRemarks }) {
  const { read } = runtime.database
  const walks = await read(listWalkSummaries)
  const { relAltM, stepsToday, accelPeakG, lastShakeAt } = runtime.monitor.getSnapshot()
  return {
    onboarding: runtime.onboarding.store.getState(),
    settings: runtime.settings.store.getState(),
    places: runtime.places.store.getState().places,
    readings: { relAltM: relAltM.toFixed(2), stepsToday, accelPeakG, lastShakeAt },
    watchLastSeenAt: runtime.watch.store.getState().lastSeenAt,
    remarks: await readRemarks(),
    weather: await read(listWeatherCacheEntries),
    walks,
    frames: await Promise.all(walks.map(({ id }) => read((sql) => listWalkFrames(sql, id)))),
  }
}

const readSchema = ({ runtime }) =>
  runtime.database.read((sql) =>
    sql.getAllAsync(
      'SELECT name, sql, user_version FROM sqlite_schema, pragma_user_version ORDER BY name',
      []
    )
  )

describe.each(RELEASED_VERSIONS)('a database of format version %i', (version) => {
  test('opens with all of its data', async () => {
    const app = await launchFixture(version)
    expect(await readUserData(app)).toMatchObject(app.expected)
  })

  test('is migrated to the schema of a fresh install', async () => {
    const migratedSchema = await readSchema(await launchFixture(version))
    expect(migratedSchema).toEqual(await readSchema(await launchRuntime()))
  })
})
