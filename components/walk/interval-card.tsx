import { Companion } from '@/components/brand/companion'
import { Card } from '@/components/ui/card'
import { SliderField } from '@/components/ui/slider-field'
import { MAX_HEADLINE_SCALE, Text } from '@/components/ui/text'
import { IntervalIllustration } from '@/components/walk/interval-illustration'
import { useSetting } from '@/hooks/use-setting'
import { SETTING_RANGES } from '@/lib/settings'
import { formatCount } from '@/lib/utils/format'
import type { ReactElement } from 'react'
import { View } from 'react-native'

export function IntervalCard({ isAnimated }: { isAnimated: boolean }): ReactElement {
  const [intervalM, setIntervalM] = useSetting('walkIntervalM')
  return (
    <Card className="overflow-hidden p-0">
      <View className="bg-muted">
        <Text
          variant="speech"
          maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
          className="z-10 -mb-9 px-4 pt-4">
          {'Off for a stroll, dear?\nI’ll take the pictures.'}
        </Text>
        <IntervalIllustration intervalM={intervalM} />
        <View aria-hidden className="absolute bottom-1.5 left-2">
          <Companion state="idle" width={104} isAnimated={isAnimated} />
        </View>
      </View>
      <View className="p-3">
        <SliderField
          label="Frame interval"
          value={intervalM}
          range={SETTING_RANGES.walkIntervalM}
          formatValue={(value) => `${value} m`}
          onChange={setIntervalM}
        />
        <Text variant="caption">
          {`That’s about ${formatCount(1000 / intervalM, 'frame')} a kilometre.`}
        </Text>
      </View>
    </Card>
  )
}
