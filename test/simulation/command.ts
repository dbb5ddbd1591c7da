import { MINUTE_MS } from '@/lib/utils/time'
import type { Simulation } from '@/test/simulation/simulation'
import type { PendingWrite } from '@/test/simulation/write-history'

/** Exceeds the timeouts of two overlapping "Delete all data" commands on hung services. */
const SETTLE_TIMEOUT_MS = 4 * MINUTE_MS
const POLL_INTERVAL_MS = 250

export interface PendingCommand {
  description: string
  /** A command that `stopRuntime` interrupts resolves without acknowledging anything. */
  isInterrupted: boolean
}

interface CommandOptions<Result> {
  /** Acknowledged if the command resolves and the user sees no warning about saving. */
  writes?: PendingWrite[]
  /** Set for a command whose screen reports a rejection. */
  mayReject?: boolean
  onAcknowledged?(result: Result): void
}

/** Calls the running app as a screen does, and records what the user is told. */
export async function runCommand<Result>(
  simulation: Simulation,
  description: string,
  executeCommand: () => Result | Promise<Result>,
  { writes = [], mayReject = false, onAcknowledged }: CommandOptions<Result> = {}
) {
  const { app } = simulation
  if (!app) throw new Error(`runCommand(${description}) requires a running app`)
  const { saveWarningCount } = app
  const command = { description, isInterrupted: false }
  simulation.logAction(`  ${description}`)
  app.pendingCommands.add(command)
  app.writes.push(...writes)
  const [outcome] = await Promise.allSettled([executeCommand()])
  app.pendingCommands.delete(command)
  if (simulation.app !== app) return
  if (outcome.status === 'rejected') {
    simulation.logAction(`  ${description} rejected: ${outcome.reason}`)
    simulation.assertInvariant(mayReject, `Unhandled rejection: ${outcome.reason?.stack}`)
    for (const write of writes) write.abandonWrite()
  } else if (app.saveWarningCount === saveWarningCount && !command.isInterrupted) {
    for (const write of writes) write.acknowledgeWrite()
    onAcknowledged?.(outcome.value)
  }
}

/** Invariant: every command settles, whatever the services do. */
export async function waitForCommands(simulation: Simulation) {
  const { clock } = simulation
  const listPendingCommands = () => [...(simulation.app?.pendingCommands ?? [])]
  const deadlineMs = clock.getMonotonicMs() + SETTLE_TIMEOUT_MS
  do await clock.advanceTime(POLL_INTERVAL_MS)
  while (listPendingCommands().length > 0 && clock.getMonotonicMs() < deadlineMs)
  const descriptions = listPendingCommands().map(({ description }) => description)
  simulation.assertInvariant(descriptions.length === 0, `Unsettled commands: ${descriptions}`)
}
