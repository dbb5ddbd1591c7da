/** `beganAt` and `endedAt` are sequence numbers. An undefined `value` means absent. */
interface Operation {
  value: unknown
  beganAt: number
  endedAt: number
  isAcknowledged: boolean
}

export interface PendingWrite {
  /** The app reported success, so the value is stored and supersedes earlier ones. */
  acknowledgeWrite(): void
  /** The value may or may not have been stored, and will not be stored later. */
  abandonWrite(): void
}

const INITIAL_OPERATION = { value: undefined, beganAt: -1, endedAt: 0, isAcknowledged: true }

/**
 * The model of stored data, as one linearizable register per key: a value is allowed until an
 * operation that began after its own ended has been acknowledged.
 */
export function createWriteHistory() {
  const writesByKey = new Map<string, Operation[]>()
  const deletions: (Operation & { keyPrefix: string })[] = []
  let sequence = 0

  function createOperation(value: unknown): Operation {
    return { value, beganAt: ++sequence, endedAt: Infinity, isAcknowledged: false }
  }

  function trackOperation(operation: Operation, supersededWrites: Operation[]): PendingWrite {
    const abandonWrite = () => void (operation.endedAt = Math.min(operation.endedAt, ++sequence))
    return {
      abandonWrite,
      acknowledgeWrite() {
        abandonWrite()
        operation.isAcknowledged = true
        for (const write of supersededWrites) {
          write.endedAt = Math.min(write.endedAt, operation.beganAt)
        }
      },
    }
  }

  /** Writes of one key take effect in the order in which they begin. */
  function beginWrite(key: string, value: unknown): PendingWrite {
    const earlierWrites = writesByKey.get(key) ?? [INITIAL_OPERATION]
    const write = createOperation(value)
    writesByKey.set(key, [...earlierWrites, write])
    return trackOperation(write, earlierWrites)
  }

  return {
    beginWrite,
    createSequenceNumber: () => ++sequence,
    hasKey: (key: string) => writesByKey.has(key),
    listKeys: () => [...writesByKey.keys()],
    /** Replaces the history of `key`, for a value that the app may change by itself. */
    setAllowedValues(key: string, values: unknown[]) {
      writesByKey.set(
        key,
        values.map((value) => ({ ...createOperation(value), endedAt: ++sequence }))
      )
    },
    /** With `cancelsPendingWrites`, a write that is still running must not take effect later. */
    beginDeletion(keyPrefix: string, { cancelsPendingWrites = true } = {}): PendingWrite {
      const deletion = { ...createOperation(undefined), keyPrefix }
      deletions.push(deletion)
      const cancelledWrites = [...writesByKey].flatMap(([key, writes]) =>
        cancelsPendingWrites && key.startsWith(keyPrefix) ? writes : []
      )
      return trackOperation(deletion, cancelledWrites)
    },
    /** A committed value must persist like an acknowledged one, because a screen can show it. */
    recordObservation(key: string, value: unknown) {
      const pendingWrites = writesByKey.get(key)?.filter(({ endedAt }) => endedAt === Infinity)
      const observation = { ...createOperation(value), endedAt: ++sequence, isAcknowledged: true }
      writesByKey.set(key, [...(pendingWrites ?? []), observation])
    },
    listAllowedValues(key: string): unknown[] {
      const operations = [
        ...(writesByKey.get(key) ?? []),
        ...deletions.filter(({ keyPrefix }) => key.startsWith(keyPrefix)),
      ]
      const latestBeganAt = Math.max(
        ...operations.map(({ isAcknowledged, beganAt }) => (isAcknowledged ? beganAt : -1))
      )
      return operations.filter(({ endedAt }) => endedAt > latestBeganAt).map(({ value }) => value)
    },
  }
}
