import type { Unsubscribe } from '@/lib/utils/emitter'

export interface SystemService {
  platform: 'ios' | 'android'
  appVersion: string
  createUuid(): string
  /** Clears the HTTP cache, which can hold weather URLs. */
  clearHttpCache(): Promise<void>
}

export interface AppStateService {
  isForeground(): boolean
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe
}

/** A button of the Android monitoring notification. */
export type BackgroundAction = 'stop' | 'snooze'

/** The notification that Android shows for as long as the foreground service runs. */
export interface ServiceNotification {
  title: string
  body: string
  actions: { action: BackgroundAction; label: string }[]
}

export interface BackgroundExecution {
  /**
   * What keeps the sensors running while the screen is locked: a foreground service (Android),
   * running location updates (iOS), or nothing (a build without the local module).
   */
  mechanism: 'foregroundService' | 'locationUpdates' | 'none'
  /**
   * Starts the service, or updates its notification. Rejects when the platform refuses, as Android
   * does a start from the background.
   */
  startService(notification: ServiceNotification): Promise<void>
  stopService(): Promise<void>
  subscribeToActions(listener: (action: BackgroundAction) => void): Unsubscribe
}

export interface Utterance {
  text: string
  /** 1 is the normal speed. */
  rate: number
  onStart(): void
}

export interface SpeechSynthesizer {
  /**
   * Ducks other audio and speaks. Resolves when the utterance ends or is stopped, and rejects when
   * audio is unavailable, as during a phone call. It may never settle.
   */
  speakUtterance(utterance: Utterance): Promise<void>
  stopUtterance(): void
  /** Restores other audio. Called whenever the speech queue becomes idle. */
  releaseAudio(): void
}

export interface LocalNotification {
  title: string
  body: string
  isSilent: boolean
}

export interface Notifications {
  postNotification(notification: LocalNotification): Promise<void>
  dismissAllNotifications(): Promise<void>
}

export interface Haptics {
  playHaptic(kind: 'selection' | 'success' | 'warning'): void
}

export interface ScreenWakeLock {
  setEnabled(isEnabled: boolean): void
}

export interface NetworkState {
  isOnline(): Promise<boolean>
}

export interface Battery {
  /** True in power saving mode, or at 20% or less while not charging. */
  isLow(): Promise<boolean>
  /** True when Android may stop the monitoring service to save power. */
  isOptimizationEnabled(): Promise<boolean>
}
