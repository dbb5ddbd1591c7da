import { PERMISSION_NAMES } from '@/lib/device/permissions'
import type { ModuleContext, ReadonlyStore, RuntimeModule } from '@/lib/module'
import { WRITE_FAILURE_NOTICE } from '@/lib/notices'
import { canPromptFor } from '@/lib/permissions'
import { createStoredValue } from '@/lib/stored-value'
import type { Unsubscribe } from '@/lib/utils/emitter'
import * as v from 'valibot'
import { createStore } from 'zustand/vanilla'

const STEPS = ['introduction', ...PERMISSION_NAMES] as const

const progressSchema = v.object({ step: v.picklist(STEPS), isComplete: v.boolean() })

type OnboardingProgress = v.InferOutput<typeof progressSchema>
export type OnboardingStep = OnboardingProgress['step']

const INITIAL_PROGRESS: OnboardingProgress = { step: 'introduction', isComplete: false }

/** First run. No command rejects: after a failed write it continues in memory. */
export interface Onboarding extends RuntimeModule {
  store: ReadonlyStore<OnboardingProgress>
  /** Requests the current step's permission, if it has one, and advances whatever the answer. */
  acceptStep(): Promise<void>
  skipStep(): Promise<void>
  /** Skips every remaining step and switches monitoring on. Does nothing once complete. */
  completeOnboarding(): Promise<void>
}

export function createOnboarding(context: ModuleContext): Onboarding {
  const { database, notices, permissions, settings } = context
  const storedProgress = createStoredValue(database, 'onboarding', progressSchema)
  const store = createStore(() => INITIAL_PROGRESS)
  let unsubscribeFromPermissions: Unsubscribe | null = null

  const isInProgress = (): boolean =>
    unsubscribeFromPermissions !== null && !store.getState().isComplete
  const isApplicable = (step: OnboardingStep): boolean =>
    step === 'introduction' || canPromptFor(permissions.store.getState(), step)

  async function updateProgress(changes: Partial<OnboardingProgress>): Promise<void> {
    store.setState(changes)
    await storedProgress
      .saveValue(store.getState())
      .catch(() => notices.showNotice(WRITE_FAILURE_NOTICE))
  }

  async function completeOnboarding(): Promise<void> {
    if (!isInProgress()) return
    await Promise.all([
      settings.store.getState().monitoring || settings.updateSettings({ monitoring: true }),
      updateProgress({ isComplete: true }),
    ])
  }

  /** Does nothing unless `step` is current, because a prompt can be answered after a skip. */
  async function leaveStep(step: OnboardingStep): Promise<void> {
    if (!isInProgress() || step !== store.getState().step) return
    const nextStep = STEPS.slice(STEPS.indexOf(step) + 1).find(isApplicable)
    await (nextStep ? updateProgress({ step: nextStep }) : completeOnboarding())
  }

  async function leaveInapplicableStep(): Promise<void> {
    const { step } = store.getState()
    if (!isApplicable(step)) await leaveStep(step)
  }

  return {
    store,
    completeOnboarding,
    skipStep: () => leaveStep(store.getState().step),
    async acceptStep() {
      if (!isInProgress()) return
      const { step } = store.getState()
      if (step !== 'introduction') await permissions.requestPermission(step)
      await leaveStep(step)
    },
    async start() {
      store.setState((await storedProgress.loadValue()) ?? INITIAL_PROGRESS)
      unsubscribeFromPermissions = permissions.store.subscribe(() => void leaveInapplicableStep())
      await leaveInapplicableStep()
    },
    async stop() {
      unsubscribeFromPermissions?.()
      unsubscribeFromPermissions = null
      store.setState(INITIAL_PROGRESS)
    },
  }
}
