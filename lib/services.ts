import type { OpenSqlConnection } from '@/db/sql'
import type { Camera, FrameStore, ModelRunner } from '@/lib/device/camera'
import type { Clock } from '@/lib/device/clock'
import type { LocationService } from '@/lib/device/location'
import type { PermissionService } from '@/lib/device/permissions'
import type { ReplyEngine, SpeechRecognizer, WeatherSource } from '@/lib/device/replies'
import type { Sensors } from '@/lib/device/sensors'
import type {
  AppStateService,
  BackgroundExecution,
  Battery,
  Haptics,
  NetworkState,
  Notifications,
  ScreenWakeLock,
  SpeechSynthesizer,
  SystemService,
} from '@/lib/device/system'
import type { WatchBridge } from '@/lib/device/watch'

/** Everything that the logic needs from a device. An entry point hands one in. */
export interface Services {
  clock: Clock
  openDatabase: OpenSqlConnection
  system: SystemService
  sensors: Sensors
  location: LocationService
  permissions: PermissionService
  appState: AppStateService
  background: BackgroundExecution
  speechSynthesizer: SpeechSynthesizer
  speechRecognizer: SpeechRecognizer
  notifications: Notifications
  haptics: Haptics
  screenWakeLock: ScreenWakeLock
  camera: Camera
  modelRunner: ModelRunner
  frameStore: FrameStore
  network: NetworkState
  battery: Battery
  weatherSource: WeatherSource
  replyEngine: ReplyEngine
  watchBridge: WatchBridge
}
