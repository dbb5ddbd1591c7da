import { createVirtualClock, type VirtualClock } from '@/dev/fakes/virtual-clock'
import { persistValue } from '@/dev/simulator/persistence'

/** A virtual clock whose offset from the computer's clock survives a reload. */
export function createBrowserClock(): VirtualClock {
  const offsetMs = persistValue('clockOffsetMs', (): number => clock.getEpochMs() - Date.now())

  // A message is a macrotask without the 4 ms clamp of nested timers.
  const channel = new MessageChannel()
  const pendingResolvers: (() => void)[] = []
  channel.port1.onmessage = () => pendingResolvers.shift()?.()

  const clock = createVirtualClock({
    epochMs: Date.now() + (offsetMs ?? 0),
    yieldToEventLoop: () =>
      new Promise<void>((resolve) => {
        pendingResolvers.push(resolve)
        channel.port2.postMessage(null)
      }),
  })
  return clock
}
