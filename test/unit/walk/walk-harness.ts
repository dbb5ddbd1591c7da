import { listWalkFrames } from '@/db/walk-frames'
import { listWalkSummaries } from '@/db/walk-sessions'
import { createUniformPixels } from '@/dev/fakes/camera'
import type { Detection } from '@/dev/fakes/model-runner'
import type { NodeDevice } from '@/dev/fakes/node-device'
import type { LocationFix } from '@/lib/device/location'
import { applyDisplacement } from '@/lib/location/geodesy'
import { launchRuntime } from '@/test/support/runtime'

export const ORIGIN = { lat: 51.5, lon: -0.16 }
export const PERSON: Detection = { classId: 0, score: 0.9, corners: [0.3, 0.4, 0.9, 0.6] }
export const BUS: Detection = { classId: 5, score: 0.9, corners: [0.1, 0.1, 0.9, 0.9] }
const SPEED_MPS = 1.25

export const rejectCall = () => Promise.reject(new Error('injected failure'))

/** A runtime that receives noise-free fixes, one a second, on a line due east. */
export async function launchWalkApp(existingDevice?: NodeDevice) {
  const app = await launchRuntime(existingDevice)
  const { device, runtime, clock } = app
  let eastM = 0

  function emitFix(stepM: number, overrides: Partial<LocationFix> = {}) {
    eastM += stepM
    device.location.emitFix({
      ...applyDisplacement(ORIGIN, { eastM, northM: 0 }),
      epochMs: clock.getEpochMs(),
      accuracyM: 4,
      altitudeM: 30,
      speedMps: stepM,
      courseDeg: stepM > 0 ? 90 : null,
      ...overrides,
    })
  }

  const readSessions = () => runtime.database.read(listWalkSummaries)

  return {
    ...app,
    walk: runtime.walk,
    emitFix,
    readSessions,
    getState: runtime.walk.store.getState,
    listFiles: () => [...device.walk.frameStore.files.keys()].sort(),
    setLensCovered: (isCovered: boolean) =>
      device.walk.camera.store.setState({ pixels: createUniformPixels(isCovered ? 5 : 128) }),
    setDetections: (...detections: Detection[]) => device.walk.model.store.setState({ detections }),
    async startWalk(walkIntervalM = 20) {
      await runtime.settings.updateSettings({ walkIntervalM })
      expect(await clock.advanceUntilSettled(runtime.walk.startWalk())).toBeNull()
      await clock.advanceTime(0)
      emitFix(0)
      return runtime.walk.store.getState().activeWalk.sessionId
    },
    async walkDistance(distanceM: number, overrides: Partial<LocationFix> = {}) {
      for (let walkedM = 0; walkedM < distanceM; walkedM += SPEED_MPS) {
        await clock.advanceTime(1000)
        emitFix(SPEED_MPS, overrides)
      }
      await clock.advanceTime(0)
    },
    async readFrames() {
      const sessions = await readSessions()
      const reads = sessions.map(({ id }) =>
        runtime.database.read((sql) => listWalkFrames(sql, id))
      )
      return (await Promise.all(reads)).flat()
    },
  }
}

export async function launchActiveWalk(walkIntervalM = 20) {
  const app = await launchWalkApp()
  return { ...app, sessionId: await app.startWalk(walkIntervalM) }
}
