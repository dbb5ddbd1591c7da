import { ActivityPulse } from '@/components/ask/activity-pulse'
import { RemarkBadges } from '@/components/remarks/remark-badges'
import { WeatherAttribution } from '@/components/remarks/weather-attribution'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useIsInQuietHours } from '@/hooks/use-is-in-quiet-hours'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { useSnoozeEnd } from '@/hooks/use-snooze-end'
import type { LatestRemark } from '@/lib/remarks'
import { capitalizeFirstLetter } from '@/lib/utils/format'
import { formatAge, formatClockTime, formatMinuteOfDay } from '@/lib/utils/format-time'
import { isYoungerThan, MINUTE_MS } from '@/lib/utils/time'
import type { LucideIcon } from 'lucide-react-native'
import BellOff from 'lucide-react-native/icons/bell-off'
import Moon from 'lucide-react-native/icons/moon'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useStore } from 'zustand'

const REMARK_DISPLAY_DURATION_MS = 10 * MINUTE_MS
const LONG_TEXT_LENGTH = 70

export function SpeechBubble(): ReactElement {
  const phase = useStore(useRuntime().replies.store, (state) => state.phase)
  return (
    <Card
      testID="speech-bubble"
      className="min-h-[120px] flex-1 justify-center gap-1.5 rounded-3xl rounded-tl px-3.5">
      {phase === 'idle' ? <RemarkContent /> : null}
      {phase === 'listening' ? <Text variant="speech">I’m listening, dear.</Text> : null}
      {phase === 'thinking' ? <ThinkingContent /> : null}
    </Card>
  )
}

function ThinkingContent(): ReactElement {
  const questionText = useStore(useRuntime().replies.store, (state) => state.questionText)
  return (
    <>
      <QuotedQuestion text={questionText} />
      <Text variant="speech">Let me see…</Text>
      <ActivityPulse phase="thinking" />
    </>
  )
}

function QuotedQuestion({ text }: { text?: string | null }): ReactElement | null {
  return text ? <Text variant="secondary" numberOfLines={2}>{`“${text}”`}</Text> : null
}

function RemarkContent(): ReactElement {
  const { text, remark } = useBubbleContent()
  const caption = useCaption(remark)
  const isSilencedReply = isReply(remark) && Boolean(remark?.unspokenReason)
  useEffect(() => {
    if (isSilencedReply) AccessibilityInfo.announceForAccessibility(text)
  }, [isSilencedReply, text])
  return (
    <>
      <QuotedQuestion text={remark?.questionText} />
      <Text variant="speech" className={text.length > LONG_TEXT_LENGTH ? 'text-base' : 'text-lg'}>
        {text}
      </Text>
      {caption ? (
        <View className="flex-row flex-wrap items-center gap-1.5">
          {caption.icon ? <Icon as={caption.icon} color="primary" size={15} /> : null}
          <Text variant="caption" className="shrink">
            {caption.text}
          </Text>
          {remark ? <RemarkBadges remark={remark} /> : null}
        </View>
      ) : null}
      {remark?.hasWeather ? <WeatherAttribution /> : null}
    </>
  )
}

function useBubbleContent(): { text: string; remark?: LatestRemark } {
  const { speech, remarks, services } = useRuntime()
  const [isMonitoring] = useSetting('monitoring')
  const activeRequest = useStore(speech.store, (state) => state.activeRequest)
  const remark = useStore(remarks.store, (state) => state.latestRemark)
  const isRecent = useCurrentTime(
    () => remark && isYoungerThan(services.clock, remark.createdAt, REMARK_DISPLAY_DURATION_MS)
  )
  if (activeRequest && activeRequest.id !== remark?.id) return { text: activeRequest.text }
  if (remark && (activeRequest || (isRecent && (isMonitoring || isReply(remark))))) {
    return { text: remark.text, remark }
  }
  return {
    text: isMonitoring
      ? 'Carry on, dear. I’ll say if anything changes.'
      : 'Having a rest. Switch monitoring on to wake me.',
  }
}

function isReply(remark?: LatestRemark): boolean {
  return remark?.kind === 'answer' || remark?.kind === 'status'
}

function useCaption(remark: LatestRemark | undefined): { icon?: LucideIcon; text: string } | null {
  const isSpeaking = useStore(useRuntime().speech.store, (state) => state.activeRequest !== null)
  const snoozeEndMs = useSnoozeEnd()
  const isQuiet = useIsInQuietHours()
  const [quietEnd] = useSetting('quietEnd')
  const ageText = useCurrentTime((epochMs) =>
    remark ? formatAge(epochMs - remark.createdAt) : null
  )
  if (isSpeaking) return { icon: Volume2, text: 'Speaking now' }
  if (isQuiet && quietEnd !== null) {
    return { icon: Moon, text: `Quiet hours until ${formatMinuteOfDay(quietEnd)}` }
  }
  if (snoozeEndMs !== null) {
    return { icon: BellOff, text: `Hushed until ${formatClockTime(snoozeEndMs)}` }
  }
  return ageText === null ? null : { text: capitalizeFirstLetter(ageText) }
}
