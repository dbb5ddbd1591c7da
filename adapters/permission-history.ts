import { prepareDataDirectory } from '@/adapters/data-directory'
import type { PermissionHistory } from '@/adapters/permissions'
import type { PermissionName } from '@/lib/device/permissions'
import { File } from 'expo-file-system'

/**
 * One empty file per requested permission. They mirror system state that "Delete all data" does
 * not reset, so they are not in the database.
 */
export const permissionHistory: PermissionHistory = {
  wasRequested: (name) => getMarkerFile(name).exists,
  setRequested(name, wasRequested) {
    try {
      const file = getMarkerFile(name)
      if (wasRequested) file.create({ overwrite: true })
      else if (file.exists) file.delete()
    } catch {
      // A full disk must not prevent the prompt; the status is then the platform's own.
    }
  },
}

function getMarkerFile(name: PermissionName): File {
  return new File(prepareDataDirectory(), `requested-${name}`)
}
