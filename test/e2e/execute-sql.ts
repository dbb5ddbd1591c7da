import type { AppDriver } from '@/test/e2e/fixtures'

/** Seeds more rows than a test has time to create through the interface. */
export function executeSql({ page }: AppDriver, statements: string) {
  return page.evaluate(
    (source) =>
      globalThis.simulator.runtime.database.write(['remarks', 'walk_sessions'], (sql) =>
        sql.execAsync(source)
      ),
    statements
  )
}
