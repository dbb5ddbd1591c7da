import type { SensorSnapshot } from '@/lib/monitoring/types'

export interface WeatherReport {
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

export interface SpeechRecognizer {
  stopRecognition(): void
}
