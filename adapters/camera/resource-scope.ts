import type { Clock } from '@/lib/device/clock'
import { awaitWithTimeout } from '@/lib/utils/timeout'

const NATIVE_CALL_TIMEOUT_MS = 4000

/** Awaits a native call with a timeout, and registers how its result is released. */
export type AwaitNativeCall = <Result>(
  call: Promise<Result>,
  releaseResult?: (result: Result) => void
) => Promise<Result>

/** Releases every registered result when `task` ends, or on arrival if its call had timed out. */
export async function runInResourceScope<Result>(
  clock: Clock,
  task: (awaitNativeCall: AwaitNativeCall) => Promise<Result>
): Promise<Result> {
  const releases: (() => Promise<void>)[] = []
  try {
    return await task((call, releaseResult) => {
      if (releaseResult) releases.unshift(() => call.then(releaseResult))
      return awaitWithTimeout(clock, call, NATIVE_CALL_TIMEOUT_MS)
    })
  } finally {
    void Promise.allSettled(releases.map((release) => release()))
  }
}

export function releaseSharedObject(sharedObject: { release(): void }): void {
  sharedObject.release()
}
