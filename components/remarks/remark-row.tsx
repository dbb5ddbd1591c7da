import { RemarkBadges } from '@/components/remarks/remark-badges'
import { REMARK_KIND_DISPLAY } from '@/components/remarks/remark-kinds'
import { IconButton } from '@/components/ui/button'
import { Separator } from '@/components/ui/card'
import { mergeClassNames } from '@/components/ui/class-names'
import { Icon, IconTile } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { LoggedRemark, Remark, UnspokenReason } from '@/db/remarks'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useRuntime } from '@/hooks/use-runtime'
import { formatSignedNumber } from '@/lib/utils/format'
import { formatClockTime } from '@/lib/utils/format-time'
import { getLocalDayIndex } from '@/lib/utils/time'
import { format } from 'date-fns/format'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

const UNSPOKEN_REASON_TEXTS: Record<UnspokenReason, string> = {
  quietHours: 'Quiet hours',
  snoozed: 'Hushed',
  travelling: 'Travelling',
  queueOverflow: 'Too many at once',
  audioUnavailable: 'Audio unavailable',
  cancelled: 'Stopped',
}

interface RemarkRowProps {
  remark: LoggedRemark
  /** Consecutive rows draw one card between them, so that a virtualised list can hold them. */
  isFirst: boolean
  isLast: boolean
  /** Adds the date to the time of a remark that is not from today. */
  showsDate?: boolean
}

export const RemarkRow = memo(function RemarkRow({
  remark,
  isFirst,
  isLast,
  showsDate = false,
}: RemarkRowProps): ReactElement {
  const { clock } = useRuntime().services
  const { label, icon } = REMARK_KIND_DISPLAY[remark.kind]
  const isDateShown = useCurrentTime(
    () => showsDate && getLocalDayIndex(clock) !== getLocalDayIndex(clock, remark.createdAt)
  )
  const details = [
    label,
    isDateShown && format(remark.createdAt, 'd MMM'),
    formatClockTime(remark.createdAt),
    formatMeasurement(remark),
  ]
  return (
    <View
      testID="remark-row"
      className={mergeClassNames(
        'border-x border-border bg-card',
        // Rows overlap, because FlashList can position them with an error of one pixel.
        isFirst ? 'rounded-t-2xl border-t' : '-mt-px pt-0.5',
        isLast && 'rounded-b-2xl border-b'
      )}>
      {isFirst ? null : <Separator className="mx-3" />}
      <View className="flex-row items-start gap-2.5 py-3 pl-3">
        <IconTile as={icon} />
        <View className="flex-1 gap-0.5">
          {remark.questionText ? (
            <Text variant="secondary">{`“${remark.questionText}”`}</Text>
          ) : null}
          <Text>{remark.text}</Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
            <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
            <RemarkBadges remark={remark} />
            {remark.unspokenReason ? <UnspokenLabel reason={remark.unspokenReason} /> : null}
          </View>
        </View>
        <PlayButton remark={remark} />
      </View>
    </View>
  )
})

function UnspokenLabel({ reason }: { reason: UnspokenReason }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon as={VolumeX} color="muted-foreground" size={13} />
      <Text variant="caption" className="shrink">
        {UNSPOKEN_REASON_TEXTS[reason]}
      </Text>
    </View>
  )
}

function PlayButton({ remark }: { remark: Remark }): ReactElement {
  const { speech } = useRuntime()
  const isPlaying = useStore(speech.store, (state) => state.activeRequest?.id === remark.id)
  return (
    <IconButton
      icon={isPlaying ? CircleStop : Volume2}
      label={isPlaying ? 'Stop playing' : 'Play again'}
      color={isPlaying ? 'primary' : 'muted-foreground'}
      onPress={() => (isPlaying ? speech.cancelSpeech() : speech.playImmediately(remark))}
      className="-my-1 -ml-2.5"
    />
  )
}

function formatMeasurement({ relAltM, peakG, deltaUT }: Remark): string | null {
  if (relAltM !== null) return `${formatSignedNumber(relAltM, 1)} m`
  if (peakG !== null) return `${peakG.toFixed(1)} g`
  return deltaUT === null ? null : `${formatSignedNumber(deltaUT, 0)} µT`
}
