import { DEFAULT_FREE_BYTE_COUNT, isWithinPath, listChildNames } from '@/dev/fakes/frame-store'
import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import type { FrameStore } from '@/lib/device/camera'
import * as keyValues from 'idb-keyval'
import { createStore, type StoreApi } from 'zustand/vanilla'

const LOW_FREE_BYTE_COUNT = 150e6

interface BrowserFrameStoreState {
  /** Mirrors IndexedDB, by image path. */
  files: ReadonlyMap<string, Blob>
  isStorageLow: boolean
}

export interface BrowserFrameStore {
  service: FrameStore
  store: StoreApi<BrowserFrameStoreState>
}

export function createBrowserFrameStore({ trackWork }: VirtualClock): BrowserFrameStore {
  const store = createStore<BrowserFrameStoreState>(() => ({
    files: new Map(),
    isStorageLow: false,
  }))
  const table = keyValues.createStore('clamour-simulator-frames', 'images')
  const objectUrls = new Map<string, string>()
  let filesLoad: Promise<void> | undefined

  /** Loads on first use, when this tab holds the database lock and no other tab is writing. */
  async function getFiles(): Promise<ReadonlyMap<string, Blob>> {
    filesLoad ??= trackWork(keyValues.entries<string, Blob>(table)).then((entries) =>
      store.setState({ files: new Map(entries) })
    )
    await filesLoad
    return store.getState().files
  }

  return {
    store,
    service: {
      async resolveImageUri(imagePath) {
        const file = (await getFiles()).get(imagePath)
        if (file && !objectUrls.has(imagePath)) objectUrls.set(imagePath, URL.createObjectURL(file))
        return objectUrls.get(imagePath) ?? null
      },
      async writeImage(imagePath, jpegBytes) {
        const file = new Blob([jpegBytes.slice()], { type: 'image/jpeg' })
        await trackWork(keyValues.set(imagePath, file, table))
        store.setState(({ files }) => ({ files: new Map(files).set(imagePath, file) }))
      },
      listDirectory: async (directoryPath) =>
        listChildNames([...(await getFiles()).keys()], directoryPath),
      async deletePath(path) {
        const imagePaths = [...(await getFiles()).keys()].filter((key) => isWithinPath(key, path))
        await trackWork(keyValues.delMany(imagePaths, table))
        const files = new Map(store.getState().files)
        for (const imagePath of imagePaths) {
          files.delete(imagePath)
          URL.revokeObjectURL(objectUrls.get(imagePath) ?? '')
          objectUrls.delete(imagePath)
        }
        store.setState({ files })
      },
      clearCaches: () => Promise.resolve(),
      getFreeByteCount: async () =>
        store.getState().isStorageLow ? LOW_FREE_BYTE_COUNT : DEFAULT_FREE_BYTE_COUNT,
    },
  }
}
