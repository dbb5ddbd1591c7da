import type { App } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'

/** By name, the relative frequency of an action and the function that performs it. */
type ActionTable<Parameters extends unknown[]> = Record<
  string,
  [weight: number, performAction: (...parameters: Parameters) => unknown]
>

/** Performed only while the app is in the foreground and shows the screen. */
export type ScreenActions = ActionTable<[Simulation, App]>

export type DeviceActions = ActionTable<[Simulation]>
