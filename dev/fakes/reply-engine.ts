import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import type { ReplyEngine } from '@/lib/device/replies'
import { createStore, type StoreApi } from 'zustand/vanilla'

const LATENCY_MS = { available: 600, slow: 8000 }
const MAX_RECORDED_PROMPT_COUNT = 50

type ReplyEngineCondition = 'unavailable' | 'available' | 'slow' | 'throwing'

interface FakeReplyEngineState {
  condition: ReplyEngineCondition
  /** Replaces the computed reply while it is not null. */
  scriptedReply: string | null
  prompts: string[]
}

export interface FakeReplyEngine {
  service: ReplyEngine
  store: StoreApi<FakeReplyEngineState>
}

/** Not a language model: it restates the JSON string on the last line of the prompt. */
export function createFakeReplyEngine(clock: VirtualClock): FakeReplyEngine {
  const store = createStore<FakeReplyEngineState>(() => ({
    condition: 'unavailable',
    scriptedReply: null,
    prompts: [],
  }))

  return {
    store,
    service: {
      isAvailable: async () => store.getState().condition !== 'unavailable',
      async generate(prompt) {
        const { condition, scriptedReply, prompts } = store.getState()
        store.setState({ prompts: [...prompts, prompt].slice(-MAX_RECORDED_PROMPT_COUNT) })
        if (condition === 'unavailable' || condition === 'throwing') {
          throw new Error(`Reply engine condition=${condition}`)
        }
        await clock.waitForDuration(LATENCY_MS[condition])
        return scriptedReply ?? restateLastLine(prompt)
      },
    },
  }
}

function restateLastLine(prompt: string): string {
  const sourceText = JSON.parse(prompt.slice(prompt.lastIndexOf('\n') + 1)) as string
  return `${sourceText.replaceAll(', dear', '')} That’s all.`
}
