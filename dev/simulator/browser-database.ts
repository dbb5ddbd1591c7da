import type { SqlConnection } from '@/db/sql'
import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import { openDatabaseAsync } from 'expo-sqlite'

/** expo-sqlite's web build. Its calls go to a worker, so virtual time is made to wait for them. */
export async function openBrowserDatabase({ trackWork }: VirtualClock): Promise<SqlConnection> {
  const database = await trackWork(openDatabaseAsync('clamour.db'))
  return {
    execAsync: (source) => trackWork(database.execAsync(source)),
    runAsync: (source, parameters) => trackWork(database.runAsync(source, parameters)),
    getAllAsync: (source, parameters) => trackWork(database.getAllAsync(source, parameters)),
    closeAsync: () => trackWork(database.closeAsync()),
  }
}
