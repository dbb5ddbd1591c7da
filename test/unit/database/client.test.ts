import { createDatabase } from '@/db/client'
import { getValue, setValue } from '@/db/key-values'
import { applyMigrations, UnsupportedFormatVersionError } from '@/db/migrations'
import { createMemoryDatabase } from '@/dev/fakes/memory-database'

const CREATE_TABLE = `CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('kept')`
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1'

async function openVersion1() {
  const sql = await (await createMemoryDatabase()).openConnection()
  await applyMigrations(sql, [CREATE_TABLE])
  const readItems = () => sql.getAllAsync('SELECT * FROM items, pragma_user_version', [])
  return { sql, readItems }
}

test('only the missing migrations run', async () => {
  const { sql, readItems } = await openVersion1()
  await applyMigrations(sql, [CREATE_TABLE, ADD_COLUMN])
  expect(await readItems()).toEqual([{ name: 'kept', size: 1, user_version: 2 }])
})

test('a failed migration changes neither the data nor the version', async () => {
  const { sql, readItems } = await openVersion1()
  const failingMigration = `${ADD_COLUMN}; DELETE FROM items; DROP TABLE missing`
  await expect(applyMigrations(sql, [CREATE_TABLE, failingMigration])).rejects.toThrow('missing')
  expect(await readItems()).toEqual([{ name: 'kept', user_version: 1 }])
})

test('a database from a later release is refused and left as it is', async () => {
  const { sql, readItems } = await openVersion1()
  await expect(applyMigrations(sql, [])).rejects.toThrow(UnsupportedFormatVersionError)
  expect(await readItems()).toEqual([{ name: 'kept', user_version: 1 }])
})

test('a failed write rolls back alone, and only a committed write is reported', async () => {
  const database = createDatabase((await createMemoryDatabase()).openConnection)
  const listener = jest.fn()
  database.subscribe(listener)
  await database.open()

  const results = await Promise.allSettled([
    database.write(['key_values'], async (sql) => {
      await setValue(sql, 'first', 1)
      throw new Error('injected failure')
    }),
    database.write(['key_values'], (sql) => setValue(sql, 'second', 2)),
    database.read(async (sql) => [await getValue(sql, 'first'), await getValue(sql, 'second')]),
  ])

  expect(results).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
    { value: [undefined, 2] },
  ])
  expect(listener.mock.calls).toEqual([[['key_values']]])
})
