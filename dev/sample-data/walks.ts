import { insertWalkFrame, type WalkFrame } from '@/db/walk-frames'
import { insertWalkSession } from '@/db/walk-sessions'
import type { Scene } from '@/dev/simulator/camera/scene-painter'
import type { Simulator } from '@/dev/simulator/create-simulator'
import { WALKING_SPEED_MPS } from '@/dev/world/sensor-scenarios'
import { integrateMotion, NO_MOTION } from '@/dev/world/state'
import { HOUR_MS } from '@/lib/utils/time'

interface SampleWalk {
  ageMs: number
  intervalM: number
  frameCount: number
  /** What differs from the empty street, by frame index. */
  scenes: Record<number, Partial<Scene>>
}

const WALKS: SampleWalk[] = [
  { ageMs: 49.3 * HOUR_MS, intervalM: 50, frameCount: 10, scenes: { 8: { isLensCovered: true } } },
  {
    ageMs: 3 * HOUR_MS,
    intervalM: 50,
    frameCount: 28,
    scenes: {
      1: { subject: 'pedestrian' },
      11: { subject: 'vehicle' },
      17: { isLensCovered: true },
      22: { subject: 'pedestrian' },
    },
  },
]

export async function insertSampleWalks(simulator: Simulator): Promise<void> {
  for (const walk of WALKS) await insertSampleWalk(simulator, walk)
}

/** The hazard tags come from the real model's analysis of each drawn image. */
async function insertSampleWalk(
  { runtime, world, camera }: Simulator,
  { ageMs, intervalM, frameCount, scenes }: SampleWalk
): Promise<void> {
  const sessionId = crypto.randomUUID()
  const startedAt = world.clock.getEpochMs() - ageMs
  const intervalS = intervalM / WALKING_SPEED_MPS
  const state = { ...world.state }
  const frames: WalkFrame[] = []

  for (let idx = 0; idx < frameCount; idx++) {
    state.motion = {
      ...NO_MOTION,
      speedMps: WALKING_SPEED_MPS,
      turnRateDegPerS: 0.55 * Math.sin(idx / 2.2 - 0.6),
      verticalSpeedMps: 0.01 + 0.04 * Math.sin(idx / 2.6),
    }
    integrateMotion(state, intervalS)
    const { lat, lon, heightM: altM, headingDeg, odometerM } = state
    const scene: Scene = { odometerM, headingDeg, subject: 'none', ...scenes[idx] }
    const image = await camera.storeSceneImage(sessionId, scene)
    const at = startedAt + (idx + 1) * intervalS * 1000
    frames.push({ ...image, sessionId, idx, lat, lon, altM, headingDeg, at })
  }

  const durationMs = frameCount * intervalS * 1000
  await runtime.database.write(['walk_sessions', 'walk_frames'], async (sql) => {
    await insertWalkSession(sql, {
      id: sessionId,
      startedAt,
      endedAt: startedAt + durationMs,
      intervalM,
      distanceM: frameCount * intervalM,
      durationMs,
      state: 'saved',
    })
    for (const frame of frames) await insertWalkFrame(sql, frame)
  })
}
