import type { AudioOutput } from '@/dev/fakes/speech-synthesizer'

/** Uses local voices only, because a network voice would send the text to a server. */
export const playBrowserAudio: AudioOutput = (text, rate, onEnd) => {
  const voices = speechSynthesis
    .getVoices()
    .filter(({ localService, lang }) => localService && lang.startsWith('en'))
  if (voices.length === 0) return null
  const voice = voices.find(({ lang }) => lang === 'en-GB') ?? voices[0]
  const utterance = new SpeechSynthesisUtterance(text)
  speechSynthesis.speak(Object.assign(utterance, { voice, rate, onend: onEnd, onerror: onEnd }))
  return () => speechSynthesis.cancel()
}

// The first call starts the asynchronous loading of the voice list.
speechSynthesis.getVoices()
