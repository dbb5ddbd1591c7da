import type { Clock } from '@/lib/device/clock'

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not settle within timeoutMs=${timeoutMs}`)
    this.name = 'TimeoutError'
  }
}

/** Rejects with `TimeoutError` after `timeoutMs`. A later outcome of `promise` is discarded. */
export function awaitWithTimeout<Result>(
  clock: Pick<Clock, 'setTimeout'>,
  promise: Promise<Result>,
  timeoutMs: number
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs)
    promise.finally(cancelTimer).then(resolve, reject)
  })
}
