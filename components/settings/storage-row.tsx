import { ListRow } from '@/components/ui/list-row'
import { getTotalFrameByteCount } from '@/db/walk-frames'
import { useRuntime } from '@/hooks/use-runtime'
import { useVisibleQuery } from '@/hooks/use-visible-query'
import { formatByteCount } from '@/lib/utils/format'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import type { ReactElement } from 'react'

export function StorageRow(): ReactElement {
  const { database } = useRuntime()
  const { data: byteCounts, isError } = useVisibleQuery(['walk_sessions', 'byteCounts'], () =>
    Promise.all([database.getByteCount(), database.read(getTotalFrameByteCount)])
  )
  const fallbackText = isError ? 'Couldn’t be measured' : 'Measuring…'
  return (
    <ListRow
      icon={HardDrive}
      title="Storage used"
      description={byteCounts ? formatStorage(...byteCounts) : fallbackText}
    />
  )
}

function formatStorage(databaseByteCount: number, imageByteCount: number): string {
  const totalText = formatByteCount(databaseByteCount + imageByteCount)
  if (imageByteCount === 0) return totalText
  return `${totalText}, of which ${formatByteCount(imageByteCount)} is walk pictures`
}
