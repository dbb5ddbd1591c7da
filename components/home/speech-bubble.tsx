import { ActivityPulse } from '@/components/ask/activity-pulse'
import { CompanionButton } from '@/components/home/companion-button'
import { isReply, useBubbleContent, type BubbleContent } from '@/components/home/use-bubble-content'
import { RemarkBadges } from '@/components/remarks/remark-badges'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useIsInQuietHours } from '@/hooks/use-is-in-quiet-hours'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { useSnoozeEnd } from '@/hooks/use-snooze-end'
import type { LatestRemark } from '@/lib/remarks'
import { capitalizeFirstLetter } from '@/lib/utils/format'
import { formatAge, formatClockTime, formatMinuteOfDay } from '@/lib/utils/format-time'
import type { LucideIcon } from 'lucide-react-native'
import BellOff from 'lucide-react-native/icons/bell-off'
import Moon from 'lucide-react-native/icons/moon'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useStore } from 'zustand'

/** `maxLength` is the most characters that fit the row. The text shrinks before the companion. */
const LAYOUTS = [
  { maxLength: 54, isCompact: false, className: 'text-lg' },
  { maxLength: 84, isCompact: false, className: 'text-base' },
  { maxLength: 112, isCompact: true, className: 'text-base' },
]
const SMALLEST_LAYOUT = { isCompact: true, className: 'text-sm' }
const LARGE_TEXT_LAYOUT = { isCompact: true, className: 'text-base' }

/** The companion and her bubble. She shrinks for long text, so that the row keeps its height. */
export function SpeechBubble(): ReactElement {
  const phase = useStore(useRuntime().replies.store, (state) => state.phase)
  const { hasLargeText } = useViewport()
  const content = useBubbleContent()
  const { isCompact, className } = hasLargeText ? LARGE_TEXT_LAYOUT : selectLayout(content)
  return (
    <View className={hasLargeText ? 'gap-1' : 'min-h-[134px] flex-row gap-2'}>
      <CompanionButton isCompact={isCompact} />
      <Card
        testID="speech-bubble"
        className={`justify-center gap-1.5 rounded-3xl px-3.5 py-2 ${hasLargeText ? 'rounded-tl' : 'flex-1 rounded-bl'}`}>
        {phase === 'idle' ? <RemarkContent {...content} className={className} /> : null}
        {phase === 'listening' ? <Text variant="speech">I’m listening, dear.</Text> : null}
        {phase === 'thinking' ? <ThinkingContent /> : null}
      </Card>
    </View>
  )
}

function selectLayout({ text, remark }: BubbleContent): typeof SMALLEST_LAYOUT {
  const textLength = text.length + (remark?.questionText?.length ?? 0)
  return LAYOUTS.find(({ maxLength }) => textLength <= maxLength) ?? SMALLEST_LAYOUT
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

function RemarkContent({
  text,
  remark,
  className,
}: BubbleContent & { className: string }): ReactElement {
  const caption = useCaption(remark)
  const isSilencedReply = isReply(remark) && Boolean(remark?.unspokenReason)
  useEffect(() => {
    if (isSilencedReply) AccessibilityInfo.announceForAccessibility(text)
  }, [isSilencedReply, text])
  return (
    <>
      <QuotedQuestion text={remark?.questionText} />
      <Text variant="speech" className={className}>
        {text}
      </Text>
      {caption ? (
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          {caption.icon ? <Icon as={caption.icon} color="primary" size={15} /> : null}
          <Text variant="caption" className="shrink">
            {caption.text}
          </Text>
          {remark ? <RemarkBadges remark={remark} /> : null}
        </View>
      ) : null}
    </>
  )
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
