import type { OpenSqlConnection } from '@/db/sql'
import { createFakeLocation, type FakeLocation } from '@/dev/fakes/location'
import { createFakePermissions, type FakePermissions } from '@/dev/fakes/permissions'
import { createFakeReplyDevices, type FakeReplyDevices } from '@/dev/fakes/reply-devices'
import { createFakeSensors, type FakeSensors } from '@/dev/fakes/sensors'
import {
  createFakeSpeechSynthesizer,
  type AudioOutput,
  type FakeSpeechSynthesizer,
} from '@/dev/fakes/speech-synthesizer'
import { createFakeSystem, type FakeSystem } from '@/dev/fakes/system'
import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import { createFakeWalkDevices, type FakeWalkDevices } from '@/dev/fakes/walk-devices'
import { createFakeWatchBridge, type FakeWatchBridge } from '@/dev/fakes/watch-bridge'
import type { SystemService } from '@/lib/device/system'
import type { Services } from '@/lib/services'

/** `services` is the app's side of the fake hardware; the other fields control and inspect it. */
export interface FakeDevice {
  services: Services
  clock: VirtualClock
  sensors: FakeSensors
  location: FakeLocation
  permissions: FakePermissions
  system: FakeSystem
  speech: FakeSpeechSynthesizer
  walk: FakeWalkDevices
  replies: FakeReplyDevices
  watchBridge: FakeWatchBridge
}

export interface FakeDeviceOptions {
  clock: VirtualClock
  openDatabase: OpenSqlConnection
  platform?: SystemService['platform']
  playAudio?: AudioOutput
}

/** Uses no Node or browser API, so the simulator, the commands and the tests share it. */
export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const { clock, openDatabase, platform = 'ios', playAudio } = options
  const sensors = createFakeSensors()
  const location = createFakeLocation()
  const permissions = createFakePermissions()
  const system = createFakeSystem(platform)
  const speech = createFakeSpeechSynthesizer(clock, playAudio)
  const walk = createFakeWalkDevices(clock)
  const replies = createFakeReplyDevices(clock, system)
  const watchBridge = createFakeWatchBridge(clock, platform)

  const services: Services = {
    ...system.services,
    ...walk.services,
    ...replies.services,
    clock,
    openDatabase,
    sensors: sensors.service,
    location: location.service,
    permissions: permissions.service,
    speechSynthesizer: speech.service,
    watchBridge: watchBridge.service,
  }
  return {
    services,
    clock,
    sensors,
    location,
    permissions,
    system,
    speech,
    walk,
    replies,
    watchBridge,
  }
}
