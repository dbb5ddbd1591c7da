import type { FrameStore } from '@/lib/device/camera'
import type * as FileSystem from 'expo-file-system'
import type * as LegacyFileSystem from 'expo-file-system/legacy'
import type { Image } from 'expo-image'

/** Where expo-camera and expo-image-manipulator write, under the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImageManipulator']

interface FileLibraries {
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>
  /** Only this API lists and deletes off the JavaScript thread, and reports usable space. */
  legacyFileSystem: Pick<
    typeof LegacyFileSystem,
    'deleteAsync' | 'readDirectoryAsync' | 'getFreeDiskStorageAsync'
  >
  imageCache: Pick<typeof Image, 'clearMemoryCache' | 'clearDiskCache'>
}

/** Keeps the images in `frames/` under the data directory. The caller applies the timeouts. */
export function createFrameStore(
  { fileSystem, legacyFileSystem, imageCache }: FileLibraries,
  prepareDataDirectory: () => FileSystem.Directory
): FrameStore {
  const { Directory, File, Paths } = fileSystem
  let dataDirectory: FileSystem.Directory | undefined

  function resolveUri(path: string): string {
    dataDirectory ??= prepareDataDirectory()
    return Paths.join(dataDirectory, 'frames', path)
  }

  const deleteUri = (uri: string): Promise<void> =>
    legacyFileSystem.deleteAsync(uri, { idempotent: true })

  return {
    async resolveImageUri(imagePath) {
      const file = new File(resolveUri(imagePath))
      return file.exists ? file.uri : null
    },
    async writeImage(imagePath, jpegBytes) {
      const file = new File(resolveUri(imagePath))
      file.parentDirectory.create({ intermediates: true, idempotent: true })
      file.write(jpegBytes)
    },
    async listDirectory(directoryPath) {
      const uri = resolveUri(directoryPath)
      return new Directory(uri).exists ? legacyFileSystem.readDirectoryAsync(uri) : []
    },
    deletePath: async (path) => deleteUri(resolveUri(path)),
    async clearCaches() {
      await Promise.all([
        ...TEMPORARY_DIRECTORY_NAMES.map((name) => deleteUri(Paths.join(Paths.cache, name))),
        imageCache.clearMemoryCache(),
        imageCache.clearDiskCache(),
      ])
    },
    getFreeByteCount: legacyFileSystem.getFreeDiskStorageAsync,
  }
}
