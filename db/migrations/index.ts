import { VERSION_1_MIGRATION } from '@/db/migrations/version-1'
import { getFirstRow, runInTransaction, type SqlConnection } from '@/db/sql'

/** Entry N upgrades format version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly string[] = [VERSION_1_MIGRATION]

export class UnsupportedFormatVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version=${storedVersion} exceeds supported version ${supportedVersion}`)
    this.name = 'UnsupportedFormatVersionError'
  }
}

/** Each migration commits together with its `user_version`, so a failure changes nothing. */
export async function applyMigrations(sql: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const row = await getFirstRow<{ user_version: number }>(sql, 'PRAGMA user_version')
  const storedVersion = row?.user_version ?? 0
  if (storedVersion > migrations.length) {
    throw new UnsupportedFormatVersionError(storedVersion, migrations.length)
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await runInTransaction(sql, () =>
      sql.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`)
    )
  }
}
