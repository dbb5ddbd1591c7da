import { SUGGESTED_QUESTIONS } from '@/lib/replies/question-text'
import type { ScreenActions } from '@/test/simulation/actions/types'
import { runCommand } from '@/test/simulation/command'
import { REPLAYED_TEXT } from '@/test/simulation/invariants/quiet-hours'
import type { App } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'
import { createMarker } from '@/test/simulation/stored-state'

const QUESTIONS = [...SUGGESTED_QUESTIONS, 'How are things?', `'); DROP TABLE remarks; -- $& 🐚`]

export const HOME_ACTIONS: ScreenActions = {
  askQuestion: [
    5,
    (simulation, app) => askQuestion(simulation, app, simulation.random.sampleItem(QUESTIONS)),
  ],
  askInvalidQuestion: [
    1,
    (simulation, { runtime }) =>
      runtime.replies.askQuestion(simulation.random.sampleItem([' ', 'x'.repeat(301)])),
  ],
  askByVoice: [
    3,
    ({ clock, device, random }, { runtime }) => {
      const dictateQuestion = () =>
        device.replies.recognizer.dictatePhrase(random.sampleItem(QUESTIONS))
      if (random.sampleBoolean(0.8)) clock.setTimeout(dictateQuestion, 500)
      return runtime.replies.askByVoice()
    },
  ],
  finishListening: [1, (_, { runtime }) => runtime.replies.finishListening()],
  cancelListening: [1, (_, { runtime }) => runtime.replies.cancelListening()],
  requestStatus: [3, (_, { runtime }) => runtime.replies.requestStatus()],
  cancelSpeech: [1, (_, { runtime }) => runtime.speech.cancelSpeech()],
  renewService: [1, (_, { runtime }) => runtime.background.renewService()],
  replayRemark: [
    2,
    (_, { runtime }) => runtime.speech.playImmediately({ id: 'replay', text: REPLAYED_TEXT }),
  ],
  setReference: [
    2,
    (simulation, { runtime }) =>
      runCommand(simulation, 'setReference', runtime.monitor.setReference, { mayReject: true }),
  ],
  clearRemarks: [
    1,
    (simulation, { runtime }) =>
      runCommand(simulation, 'clearRemarks', runtime.remarks.clearRemarks, {
        // A pending question is still answered.
        writes: [simulation.history.beginDeletion('log/', { cancelsPendingWrites: false })],
        mayReject: true,
      }),
  ],
}

export function askQuestion(simulation: Simulation, { runtime }: App, question: string) {
  const text = `${question} ${createMarker(simulation)}`
  void runCommand(simulation, `askQuestion(${text})`, () => runtime.replies.askQuestion(text), {
    writes: [simulation.history.beginWrite(`log/question/${text}`, true)],
  })
}
