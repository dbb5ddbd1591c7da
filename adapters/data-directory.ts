import { iosDeviceModule } from '@/modules/clamour-device'
import { Directory, Paths } from 'expo-file-system'

/** Creates, if needed, the directory that holds the database and frames and is never backed up. */
export function prepareDataDirectory(): Directory {
  const directory = new Directory(Paths.document, 'data')
  directory.create({ idempotent: true })
  // On Android the manifest excludes all of the app's storage.
  iosDeviceModule?.excludeFromBackup(directory.uri)
  return directory
}
