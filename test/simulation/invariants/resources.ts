import { runCommand } from '@/test/simulation/command'
import type { App } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'

/** Invariant: a stopped runtime holds no timer or subscription, whatever it was doing. */
export async function restartRuntime(simulation: Simulation, app: App) {
  const { lifecycle } = app.runtime
  for (const command of app.pendingCommands) command.isInterrupted = true
  await runCommand(simulation, 'restartRuntime', async () => {
    await lifecycle.stopRuntime()
    // Lets cancelled work run to its end without advancing the clock.
    await simulation.clock.waitForDuration(0)
    if (simulation.app !== app) return
    const leaks = [...app.listOpenResources(), ...listHeldHardware(simulation)]
    simulation.assertInvariant(leaks.length === 0, `Leak after stopRuntime: ${leaks}`)
    await lifecycle.startRuntime()
  })
}

/** Invariant: idle in the background with monitoring off, the app uses no timer or hardware. */
export function checkIdleResources(simulation: Simulation, app: App) {
  const { location, system } = simulation.device
  const leaks = [
    ...app.listOpenResources().filter((path) => /^(clock|sensors|location|camera)\./.test(path)),
    ...listHeldHardware(simulation),
    ...(location.store.getState().profile ? ['location updates'] : []),
    ...(system.store.getState().isServiceRunning ? ['foreground service'] : []),
  ]
  simulation.assertInvariant(leaks.length === 0, `Leak with monitoring off: ${leaks}`)
}

function listHeldHardware({ device }: Simulation) {
  const isHeldByName = {
    'screen wake lock': device.system.store.getState().isScreenWakeLockEnabled,
    'audio focus': device.speech.store.getState().isDuckingAudio,
    microphone: device.replies.recognizer.store.getState().isListening,
  }
  return Object.keys(isHeldByName).filter((name) => isHeldByName[name])
}
