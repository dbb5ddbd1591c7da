import { Text } from '@/components/ui/text'
import { useSimulator } from '@/dev/simulator/use-simulator'
import { formatByteCount, formatCount, formatInteger } from '@/lib/utils/format'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

const MAX_LISTED_FILE_COUNT = 30

export function StoredImageList(): ReactElement {
  const { camera } = useSimulator()
  const files = [...useStore(camera.fileStore, (state) => state.files)]
  if (files.length === 0) return <Text variant="secondary">No image files stored</Text>

  const byteCount = files.reduce((sum, [, file]) => sum + file.size, 0)
  const unlistedCount = files.length - MAX_LISTED_FILE_COUNT
  return (
    <details className="font-sans text-[13px] text-muted-foreground">
      <summary className="cursor-pointer">
        {`${formatCount(files.length, 'image file')} stored, ${formatByteCount(byteCount)}`}
      </summary>
      <ul aria-label="Stored image files" className="mt-2 grid grid-cols-1 gap-1 font-mono text-xs">
        {files.slice(-MAX_LISTED_FILE_COUNT).map(([imagePath, file]) => (
          <li key={imagePath} title={imagePath} className="flex justify-between gap-3">
            <span className="truncate">{abbreviateUuids(imagePath)}</span>
            <span className="shrink-0">{formatByteCount(file.size)}</span>
          </li>
        ))}
        {unlistedCount > 0 ? <li>{`and ${formatInteger(unlistedCount)} more`}</li> : null}
      </ul>
    </details>
  )
}

function abbreviateUuids(imagePath: string): string {
  return imagePath.replace(/-[\da-f-]{27}/g, '…')
}
