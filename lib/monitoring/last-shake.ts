import type { Database } from '@/db/client'
import { createStoredValue } from '@/lib/stored-value'
import * as v from 'valibot'

const shakeSchema = v.object({ peakG: v.number(), epochMs: v.number() })

type Shake = v.InferOutput<typeof shakeSchema>

export interface LastShake {
  loadShake(): Promise<void>
  getShake(): Shake | null
  setShake(shake: Shake): void
}

export function createLastShake(database: Database): LastShake {
  const storedShake = createStoredValue(database, 'lastShake', shakeSchema)
  let lastShake: Shake | null = null

  return {
    async loadShake() {
      lastShake = await storedShake.loadValue()
    },
    getShake: () => lastShake,
    setShake(shake) {
      lastShake = shake
      // The write of the shake's remark reports a storage failure.
      storedShake.saveValue(shake).catch(() => undefined)
    },
  }
}
