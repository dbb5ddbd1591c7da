import { PERMISSION_NAMES } from '@/lib/device/permissions'
import { DEFAULT_SETTINGS, SETTING_RANGES, type Settings } from '@/lib/settings'
import type { ScreenActions } from '@/test/simulation/actions/types'
import { runCommand } from '@/test/simulation/command'
import { deleteAllData } from '@/test/simulation/invariants/erasure'
import {
  readWallClockMinute,
  setExpectedQuietHours,
  wrapMinuteOfDay,
} from '@/test/simulation/invariants/quiet-hours'
import type { App } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'
import { encodeSetting } from '@/test/simulation/stored-state'

const SWITCH_NAMES = ['monitoring', 'monitoring', 'floorOn', 'shakeOn', 'magnetOn', 'placeExitOn']
const SETTING_CHANGES: Partial<Settings>[] = [
  ...SWITCH_NAMES.flatMap((name) => [true, true, false].map((value) => ({ [name]: value }))),
  ...Object.entries(SETTING_RANGES).flatMap(([name, { min, max }]) =>
    [min, min, max].map((value) => ({ [name]: value }))
  ),
  { engineMode: 'auto' },
  { engineMode: 'rulesOnly' },
]

export const FIRST_RUN_ACTIONS: ScreenActions = {
  acceptStep: [4, (_, { runtime }) => runtime.onboarding.acceptStep()],
  skipStep: [1, (_, { runtime }) => runtime.onboarding.skipStep()],
  completeOnboarding: [1, (_, { runtime }) => runtime.onboarding.completeOnboarding()],
}

export const SETTINGS_ACTIONS: ScreenActions = {
  changeSetting: [
    6,
    (simulation, app) =>
      updateSettings(simulation, app, simulation.random.sampleItem(SETTING_CHANGES)),
  ],
  setQuietHours: [3, setQuietHours],
  setSnoozed: [1, setSnoozed],
  restoreDefaults: [1, restoreDefaults],
  deleteAllData: [1, deleteAllData],
  refreshWatchConnection: [1, (_, { runtime }) => runtime.watch.refreshConnection()],
  openSystemSettings: [1, (_, { runtime }) => runtime.permissions.openSystemSettings()],
  requestPermission: [
    2,
    ({ random }, { runtime }) =>
      runtime.permissions.requestOrOpenSettings(random.sampleItem(PERMISSION_NAMES)),
  ],
}

export function updateSettings(simulation: Simulation, app: App, changes: Partial<Settings>) {
  const description = `updateSettings(${JSON.stringify(changes)})`
  void runCommand(simulation, description, () => app.runtime.settings.updateSettings(changes), {
    writes: beginSettingWrites(simulation, changes),
  })
}

export function restoreDefaults(simulation: Simulation, { runtime }: App) {
  const { monitoring, snoozedAt, preferredQuietHours, ...changes } = DEFAULT_SETTINGS
  setExpectedQuietHours(simulation, null)
  void runCommand(simulation, 'restoreDefaults', runtime.settings.restoreDefaults, {
    writes: beginSettingWrites(simulation, changes),
  })
}

export function beginSettingWrites({ history }: Simulation, changes: Partial<Settings>) {
  return Object.entries(changes).map(([name, value]) =>
    history.beginWrite(`setting/${name}`, encodeSetting(name, value))
  )
}

/** Most intervals begin or end within minutes, so that remarks are pending at the boundary. */
function setQuietHours(simulation: Simulation, { runtime }: App) {
  const { random } = simulation
  const startOffsetMinutes = random.sampleItem([-540, -1, 0, 1])
  const quietStart = wrapMinuteOfDay(readWallClockMinute(simulation) + startOffsetMinutes)
  const quietEnd = wrapMinuteOfDay(quietStart + random.sampleItem([2, 541, 1200]))
  const hours = random.sampleBoolean(0.7) ? { quietStart, quietEnd } : null
  setExpectedQuietHours(simulation, hours)
  const description = `setQuietHours(${JSON.stringify(hours)})`
  void runCommand(simulation, description, () => runtime.settings.setQuietHours(hours), {
    writes: beginSettingWrites(simulation, hours ?? { quietStart: null, quietEnd: null }),
  })
}

function setSnoozed(simulation: Simulation, { runtime }: App) {
  const isSnoozed = simulation.random.sampleBoolean()
  const snoozedAt = isSnoozed ? simulation.clock.getEpochMs() : null
  const description = `setSnoozed(${isSnoozed})`
  void runCommand(simulation, description, () => runtime.remarks.setSnoozed(isSnoozed), {
    writes: beginSettingWrites(simulation, { snoozedAt }),
  })
}
