import type { Runtime } from '@/lib/runtime'

/** Marks first run as done, so that `renderApp` opens the tabs. */
export async function skipFirstRun(runtime: Runtime) {
  await runtime.onboarding.completeOnboarding()
}
