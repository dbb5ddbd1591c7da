import { fillStatuses } from '@/dev/fakes/permissions'
import { PERMISSION_NAMES, type PermissionStatus } from '@/lib/device/permissions'
import { DAY_MS } from '@/lib/utils/time'
import { beginSettingWrites } from '@/test/simulation/actions/settings'
import type { DeviceActions } from '@/test/simulation/actions/types'
import { runCommand, waitForCommands } from '@/test/simulation/command'
import { restartWatchSync } from '@/test/simulation/invariants/quiet-hours'
import { restartRuntime } from '@/test/simulation/invariants/resources'
import { killApp, launchApp } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'

const UTC_OFFSETS_MINUTES = [-720, -480, -210, 0, 60, 345, 540, 840]
const ENGINE_CONDITIONS = ['available', 'available', 'unavailable', 'slow', 'throwing'] as const

export const SYSTEM_ACTIONS: DeviceActions = {
  killApp: [2, killApp],
  scheduleMidWriteKill: [3, scheduleMidWriteKill],
  deliverBackgroundFix: [3, deliverBackgroundFix],
  launchHeadless: [1, launchHeadless],
  leaveApp: [5, ({ device }) => device.system.store.setState({ isForeground: false })],
  revokePermission: [2, revokePermission],
  grantPermissions: [4, (simulation) => changePermissions(simulation, fillStatuses('granted'))],
  pressNotificationButton: [1, pressNotificationButton],
  changeClock: [2, changeClock],
  changeTimeZone: [
    1,
    ({ clock, random }) => clock.setUtcOffsetMinutes(random.sampleItem(UTC_OFFSETS_MINUTES)),
  ],
  changeReplyEngine: [
    1,
    ({ device, random }) =>
      device.replies.engine.store.setState({ condition: random.sampleItem(ENGINE_CONDITIONS) }),
  ],
  changeWatchWorn: [1, ({ watch, random }) => watch.session.setWorn(random.sampleBoolean(0.7))],
  restartRuntime: [
    1,
    async (simulation) => {
      if (simulation.app) void restartRuntime(simulation, simulation.app)
      await waitForCommands(simulation)
    },
  ],
}

async function scheduleMidWriteKill(simulation: Simulation) {
  const app = simulation.app ?? (await launchApp(simulation))
  app.writeCountUntilKill = simulation.random.sampleInteger(1, 25)
}

async function deliverBackgroundFix(simulation: Simulation) {
  const { clock, world, random } = simulation
  const { runtime } = simulation.app ?? (await launchApp(simulation))
  const { lat, lon, heightM: altitudeM, motion } = world.state
  const epochMs = clock.getEpochMs() - random.sampleDurationMs(1, 60_000)
  const { speedMps } = motion
  const fix = { lat, lon, epochMs, altitudeM, speedMps, accuracyM: 20, courseDeg: null }
  void runCommand(simulation, 'handleBackgroundFixes', () => runtime.handleBackgroundFixes([fix]))
}

async function launchHeadless(simulation: Simulation) {
  killApp(simulation)
  simulation.device.system.store.setState({ isForeground: false })
  await simulation.clock.advanceTime(simulation.random.sampleDurationMs(100, 20_000))
  await deliverBackgroundFix(simulation)
  if (simulation.random.sampleBoolean()) return
  // The system may end the process as soon as the task has finished.
  await waitForCommands(simulation)
  simulation.logAction('  killed after the background task')
  killApp(simulation)
}

function revokePermission(simulation: Simulation) {
  const name = simulation.random.sampleItem(PERMISSION_NAMES)
  const statuses = ['denied', 'blocked', name === 'locationWhenInUse' ? 'approximate' : 'blocked']
  changePermissions(simulation, { [name]: simulation.random.sampleItem(statuses) })
}

/** The system settings cover the app while the user changes a permission. */
function changePermissions({ device }: Simulation, statuses: Record<string, PermissionStatus>) {
  const { isForeground } = device.system.store.getState()
  device.permissions.store.setState(statuses)
  if (isForeground) device.system.cycleForeground()
}

function pressNotificationButton(simulation: Simulation) {
  const { app, clock, device, random } = simulation
  if (!app || !device.system.store.getState().isServiceRunning) return
  const action = random.sampleItem(['stop', 'snooze'] as const)
  const changes = action === 'stop' ? { monitoring: false } : { snoozedAt: clock.getEpochMs() }
  app.writes.push(...beginSettingWrites(simulation, changes))
  device.system.emitBackgroundAction(action)
}

function changeClock(simulation: Simulation) {
  const { clock, random } = simulation
  const offsetMs = random.sampleItem([-1, 1]) * random.sampleDurationMs(1000, 2 * DAY_MS)
  simulation.logAction(`  offsetMs=${offsetMs}`)
  clock.setEpochMs(clock.getEpochMs() + offsetMs)
  restartWatchSync(simulation)
}
