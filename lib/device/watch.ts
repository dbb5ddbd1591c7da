import type { Unsubscribe } from '@/lib/utils/emitter'

export interface WatchConnection {
  isPaired: boolean
  isAppInstalled: boolean
  /** The watch is in range and its app is running. It says nothing about being worn. */
  isReachable: boolean
}

/** Carries the JSON text of `lib/watch/protocol.ts`. Received payloads are unvalidated. */
export interface WatchBridge {
  /** False where no watch can be paired, as on Android. */
  isSupported: boolean
  /** Reports the current connection to its subscribers. */
  refreshConnection(): Promise<void>
  subscribeToConnection(listener: (connection: WatchConnection) => void): Unsubscribe
  subscribeToMessages(listener: (payload: unknown) => void): Unsubscribe
  /** Best effort: the message may be lost, late, duplicated or reordered. */
  sendMessage(payload: string): Promise<void>
  /** Replaces the one payload that the system delivers whenever the watch app next runs. */
  updateContext(payload: string): Promise<void>
}
