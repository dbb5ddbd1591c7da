import { setValue } from '@/db/key-values'
import { DEFAULT_SETTINGS } from '@/lib/settings'
import { failDatabaseWrites, launchRuntime } from '@/test/support/runtime'

async function readSettingsAfterRelaunch({ device, killProcess }) {
  killProcess()
  return (await launchRuntime(device)).runtime.settings.store.getState()
}

test('an invalid stored field falls back without resetting the others', async () => {
  const app = await launchRuntime()
  const storedSettings = {
    floorThresholdM: 99,
    voiceRate: 'fast',
    quietStart: 1440,
    shakeOn: false,
  }
  await app.runtime.database.write([], (sql) => setValue(sql, 'settings', storedSettings))
  expect(await readSettingsAfterRelaunch(app)).toEqual({
    ...DEFAULT_SETTINGS,
    floorThresholdM: 10,
    shakeOn: false,
  })
})

test('switching quiet hours off keeps their bounds for the next time', async () => {
  const app = await launchRuntime()
  const preferredQuietHours = { quietStart: 0, quietEnd: 390 }
  await app.runtime.settings.setQuietHours(preferredQuietHours)
  await app.runtime.settings.setQuietHours(null)
  expect(await readSettingsAfterRelaunch(app)).toEqual({ ...DEFAULT_SETTINGS, preferredQuietHours })
})

test('restoring defaults does not switch monitoring on or end a snooze', async () => {
  const app = await launchRuntime()
  const homeControls = { monitoring: false, snoozedAt: app.clock.getEpochMs() }
  await app.runtime.settings.updateSettings({ ...homeControls, magnetOn: false, voiceRate: 1.4 })
  await app.runtime.settings.restoreDefaults()
  expect(await readSettingsAfterRelaunch(app)).toEqual({ ...DEFAULT_SETTINGS, ...homeControls })
})

test('a change that cannot be stored applies and shows a notice', async () => {
  const { runtime, device, notices } = await launchRuntime()
  failDatabaseWrites(device)
  await runtime.settings.updateSettings({ shakeThresholdG: 4 })
  expect(runtime.settings.store.getState().shakeThresholdG).toBe(4)
  expect(notices).toMatchObject([{ title: 'Couldn’t save that setting' }])
})
