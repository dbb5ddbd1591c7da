import type { Database } from '@/db/client'
import { getValue, setValue } from '@/db/key-values'
import * as v from 'valibot'

/** A single-instance record, such as the baseline, kept as JSON in the `key_values` table. */
export interface StoredValue<Value> {
  /** Resolves to null when nothing is stored, or when the stored JSON does not match the schema. */
  loadValue(): Promise<Value | null>
  saveValue(value: Value): Promise<void>
}

export function createStoredValue<Value>(
  database: Database,
  key: string,
  schema: v.GenericSchema<unknown, Value>
): StoredValue<Value> {
  return {
    async loadValue() {
      const result = v.safeParse(schema, await database.read((sql) => getValue(sql, key)))
      return result.success ? result.output : null
    },
    saveValue: (value) => database.write(['key_values'], (sql) => setValue(sql, key, value)),
  }
}
