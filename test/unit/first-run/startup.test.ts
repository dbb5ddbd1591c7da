import { createNodeDevice } from '@/dev/fakes/node-device'
import { launchRuntime } from '@/test/support/runtime'

test('a corrupt database fails the start and is left unchanged', async () => {
  const databaseBytes = new Uint8Array(4096).fill(7)
  const device = await createNodeDevice({ databaseBytes: databaseBytes.slice() })
  const { runtime, listOpenResources } = await launchRuntime(device)
  expect(runtime.lifecycle.store.getState().status).toBe('failed')
  expect(listOpenResources()).toEqual([])
  expect([...device.database.exportFile()]).toEqual([...databaseBytes])
})

test('a database that never opens fails the start instead of holding the splash screen', async () => {
  const device = await createNodeDevice()
  device.services.openDatabase = () => new Promise(() => {})
  const { runtime } = await launchRuntime(device)
  expect(runtime.lifecycle.store.getState()).toMatchObject({
    status: 'failed',
    error: { name: 'TimeoutError' },
  })
})
