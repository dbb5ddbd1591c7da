import { SettingCard } from '@/components/settings/setting-card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { useVisibleQuery } from '@/hooks/use-visible-query'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactElement } from 'react'

const ENGINE_MODES = [
  { value: 'auto', label: 'Auto' },
  { value: 'rulesOnly', label: 'Rules only' },
] as const

export function ReplyEngineCard(): ReactElement {
  const { replyEngine } = useRuntime().services
  const [engineMode, setEngineMode] = useSetting('engineMode')
  const availability = useVisibleQuery(['isReplyEngineAvailable'], () => replyEngine.isAvailable())
  return (
    <SettingCard icon={MessageCircle} title="Reply engine">
      <SegmentedControl
        label="Reply engine"
        options={ENGINE_MODES}
        value={engineMode}
        onChange={setEngineMode}
      />
      <Text variant="caption">
        {engineMode === 'auto'
          ? describeAutoMode(availability.data)
          : 'Pearl always answers from her fixed phrases.'}
      </Text>
    </SettingCard>
  )
}

function describeAutoMode(isModelAvailable: boolean | undefined): string {
  if (isModelAvailable === undefined) return 'Pearl uses an on-device model where there is one.'
  return isModelAvailable
    ? 'This phone’s own model writes Pearl’s answers. Your questions never leave it.'
    : 'No on-device model is available on this phone, so Pearl answers from her fixed phrases.'
}
