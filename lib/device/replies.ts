import type { SensorSnapshot } from '@/lib/monitoring/types'

export const WEATHER_TIMEOUT_MS = 5000

export interface WeatherReport {
  /** A lower-case noun phrase, such as "light rain". */
  condition: string
  tempC: number
}

export interface WeatherSource {
  get(lat2: number, lon2: number): Promise<WeatherReport>
}

export interface ReplyEngine {
  isAvailable(): Promise<boolean>
  generate(prompt: string, snapshot: SensorSnapshot): Promise<string>
}

/** `modelMissing`: Android can recognise speech on the device once its model is downloaded. */
export type RecognizerAvailability = 'available' | 'modelMissing' | 'unsupported'

export interface RecognitionListener {
  /** The whole transcript so far. */
  onTranscript(transcript: string): void
  /** The last call. Silence is not an error. */
  onEnd(result: { hasError: boolean }): void
}

export interface RecognitionSession {
  /** Closes the microphone. The final transcript and `onEnd` should follow. */
  stopRecognition(): void
  /** Closes the microphone and removes the listener. Idempotent, also after `onEnd`. */
  abortRecognition(): void
}

/** Recognises English on the device only. No method prompts for permission. */
export interface SpeechRecognizer {
  getAvailability(): Promise<RecognizerAvailability>
  /** Asks the system to download its model. The download can finish much later. */
  requestModelDownload(): Promise<void>
  /** Throws unless the latest `getAvailability` gave `available`. */
  startRecognition(listener: RecognitionListener): RecognitionSession
}
