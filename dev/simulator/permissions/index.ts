import type { FakeDevice } from '@/dev/fakes'
import { fillStatuses } from '@/dev/fakes/permissions'
import { persistStore } from '@/dev/simulator/persistence'
import type { PermissionName, PermissionStatus } from '@/lib/device/permissions'
import { isPermitted } from '@/lib/permissions'
import type { Runtime } from '@/lib/runtime'
import { createMutex } from '@/lib/utils/mutex'
import { createStore } from 'zustand/vanilla'

export interface PermissionPrompt {
  name: PermissionName
  onAnswer(status: PermissionStatus): void
}

interface SystemInterfaceState {
  prompt: PermissionPrompt | null
  isSettingsOpen: boolean
}

export const systemInterfaceStore = createStore<SystemInterfaceState>(() => ({
  prompt: null,
  isSettingsOpen: false,
}))

export function setUpPermissions(device: FakeDevice): void {
  const runExclusive = createMutex()
  setAllStatuses(device, 'undetermined')
  persistStore(`permissions.${device.services.system.platform}`, device.permissions.store)
  device.permissions.showPrompt = (name) => runExclusive(() => showPrompt(name))
  device.permissions.showSettings = () => setSettingsOpen(device, true)
}

export function setSettingsOpen({ system }: FakeDevice, isSettingsOpen: boolean): void {
  systemInterfaceStore.setState({ isSettingsOpen })
  system.store.setState({ isForeground: !isSettingsOpen })
}

export function setAllStatuses(device: FakeDevice, status: PermissionStatus): void {
  const speechRecognition = device.services.system.platform === 'ios' ? status : 'notApplicable'
  device.permissions.store.setState({ ...fillStatuses(status), speechRecognition })
}

/** Grants every permission and opens Home, unless first run is already complete. */
export async function skipFirstRun(device: FakeDevice, { onboarding }: Runtime): Promise<void> {
  if (onboarding.store.getState().isComplete) return
  setAllStatuses(device, 'granted')
  device.system.cycleForeground()
  await onboarding.completeOnboarding()
}

/** Keeps the two location permissions consistent, as both platforms do. */
export function setStatus(
  device: FakeDevice,
  name: PermissionName,
  status: PermissionStatus
): void {
  const { store } = device.permissions
  store.setState({ [name]: status })
  const { locationWhenInUse, locationAlways } = store.getState()
  if (isPermitted(locationAlways) && !isPermitted(locationWhenInUse)) {
    store.setState({ locationWhenInUse: status, locationAlways: status })
  }
}

function showPrompt(name: PermissionName): Promise<PermissionStatus> {
  return new Promise<PermissionStatus>((onAnswer) =>
    systemInterfaceStore.setState({ prompt: { name, onAnswer } })
  ).finally(() => systemInterfaceStore.setState({ prompt: null }))
}
