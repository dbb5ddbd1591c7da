import { createNodeDevice, type NodeDeviceOptions } from '@/dev/fakes/node-device'
import { fillStatuses } from '@/dev/fakes/permissions'
import type { PermissionStatuses } from '@/lib/permissions'
import { launchRuntime } from '@/test/support/runtime'

interface FreshInstallOptions extends NodeDeviceOptions {
  statuses?: Partial<PermissionStatuses>
}

/** Launches at first run, with every permission undetermined except those in `statuses`. */
export async function launchFreshInstall({ statuses, ...options }: FreshInstallOptions = {}) {
  const device = await createNodeDevice(options)
  device.permissions.store.setState({ ...fillStatuses('undetermined'), ...statuses })
  const showPrompt = jest.spyOn(device.permissions, 'showPrompt')
  const showSettings = jest.spyOn(device.permissions, 'showSettings')
  return { ...(await launchRuntime(device, { isFirstRun: true })), showPrompt, showSettings }
}
