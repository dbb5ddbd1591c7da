import { FrameImage } from '@/components/walk-detail/frame-image'
import { listLatestWalkFrames } from '@/db/walk-frames'
import { useDatabaseQuery } from '@/hooks/use-database-query'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

const SLOT_COUNT = 6
const SLOT_CLASS_NAME = 'h-11 flex-1 rounded-lg border border-border'

interface LatestFramesProps {
  sessionId: string
}

export const LatestFrames = memo(function LatestFrames({
  sessionId,
}: LatestFramesProps): ReactElement {
  const { data: frames = [] } = useDatabaseQuery(['walk_frames', sessionId, 'latest'], (sql) =>
    listLatestWalkFrames(sql, sessionId, SLOT_COUNT)
  )
  return (
    <View accessible role="img" aria-label="Latest frames" className="flex-row gap-1.5">
      {frames.map(({ id, imagePath }) => (
        <FrameImage
          key={id}
          imagePath={imagePath}
          variant="thumbnail"
          className={SLOT_CLASS_NAME}
        />
      ))}
      {Array.from({ length: SLOT_COUNT - frames.length }, (_, index) => (
        <View key={index} className={`border-dashed ${SLOT_CLASS_NAME}`} />
      ))}
    </View>
  )
})
