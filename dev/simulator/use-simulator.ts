import type { Simulator } from '@/dev/simulator/create-simulator'
import { createContext, useContext, useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 200

export const SimulatorContext = createContext<Simulator | null>(null)

export function useSimulator(): Simulator {
  const simulator = useContext(SimulatorContext)
  if (!simulator) throw new Error('useSimulator requires a SimulatorContext provider')
  return simulator
}

/** Reads mutable state, such as the world's, in real time, whatever the simulation speed. */
export function usePolledValue<Value extends string | number | boolean>(
  getValue: () => Value
): Value {
  return useSyncExternalStore(subscribeToPolling, getValue)
}

function subscribeToPolling(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS)
  return () => clearInterval(intervalId)
}
