import type { Database } from '@/db/client'
import type { RemarkKind } from '@/db/remarks'
import type { RuntimeModule } from '@/lib/module'
import { createStoredValue } from '@/lib/stored-value'
import * as v from 'valibot'

export interface PhraseSelector extends RuntimeModule {
  /** Rotates through `phrasings`, so none repeats twice running, even across a restart. */
  selectPhrasing<Phrasing>(kind: RemarkKind, phrasings: readonly Phrasing[]): Phrasing
}

export function createPhraseSelector(database: Database): PhraseSelector {
  const storedCounts = createStoredValue(database, 'phraseCounts', v.record(v.string(), v.number()))
  let selectionCounts: Record<string, number> = {}

  return {
    async start() {
      selectionCounts = (await storedCounts.loadValue()) ?? {}
    },
    async stop() {
      selectionCounts = {}
    },
    selectPhrasing(kind, phrasings) {
      const selectionCount = selectionCounts[kind] ?? 0
      selectionCounts = { ...selectionCounts, [kind]: selectionCount + 1 }
      // The write of the remark itself reports a storage failure.
      storedCounts.saveValue(selectionCounts).catch(() => undefined)
      return phrasings[selectionCount % phrasings.length]
    },
  }
}
