export interface WatchBridge {
  /** False where no watch can be paired, as on Android. */
  isSupported: boolean
}
