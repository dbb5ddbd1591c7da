import { createNodeDevice } from '@/dev/fakes/node-device'
import { createPendingPromise } from '@/test/support/promises'
import { launchRuntime } from '@/test/support/runtime'

test('a read failure stops the modules already started, and a retry finds the data', async () => {
  const { device, killProcess } = await launchRuntime()
  killProcess()
  device.database.setStatementInterceptor((source) => {
    if (source.includes('FROM places')) throw new Error('database disk image is malformed')
  })
  const { runtime, clock, listOpenResources } = await launchRuntime(device, { isFirstRun: true })
  expect(runtime.lifecycle.store.getState().status).toBe('failed')
  expect(listOpenResources()).toEqual([])

  device.database.setStatementInterceptor(null)
  await clock.advanceUntilSettled(runtime.lifecycle.startRuntime())
  expect(runtime.lifecycle.store.getState()).toEqual({ status: 'ready', error: null })
  expect(runtime.onboarding.store.getState().isComplete).toBe(true)
})

test('a database that never opens fails the start instead of holding the splash screen', async () => {
  const device = await createNodeDevice()
  device.services.openDatabase = createPendingPromise
  const { runtime } = await launchRuntime(device)
  expect(runtime.lifecycle.store.getState()).toMatchObject({
    status: 'failed',
    error: { name: 'TimeoutError' },
  })
})

test('a retry opens the database after the first attempt has hung', async () => {
  const device = await createNodeDevice()
  device.services.openDatabase = createPendingPromise
  const { runtime, clock } = await launchRuntime(device)

  device.services.openDatabase = device.database.openConnection
  await clock.advanceUntilSettled(runtime.lifecycle.startRuntime())
  expect(runtime.lifecycle.store.getState().status).toBe('ready')
})
