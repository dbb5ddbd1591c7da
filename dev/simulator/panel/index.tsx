import { DataSection } from '@/dev/simulator/panel/data-section'
import { HardwareSection } from '@/dev/simulator/panel/hardware-section'
import { LocationSection } from '@/dev/simulator/panel/location-section'
import { MotionSection } from '@/dev/simulator/panel/motion-section'
import { PanelHeader } from '@/dev/simulator/panel/panel-header'
import { PermissionsSection } from '@/dev/simulator/panel/permissions-section'
import { QuestionsSection } from '@/dev/simulator/panel/questions-section'
import { RecordingSection } from '@/dev/simulator/panel/recording-section'
import { TimeSection } from '@/dev/simulator/panel/time-section'
import { Transcript } from '@/dev/simulator/panel/transcript'
import { WalkSection } from '@/dev/simulator/panel/walk-section'
import { WatchFrame } from '@/dev/simulator/watch/watch-frame'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

export function ControlPanel({ onClose }: { onClose(): void }): ReactElement {
  return (
    <View role="complementary" aria-label="Simulator" className="flex-1 gap-3 px-4 pt-4 md:px-6">
      <PanelHeader onClose={onClose} />
      <Transcript />
      <ScrollView>
        <div className="columns-[340px] gap-3">
          <MotionSection />
          <WalkSection />
          <LocationSection />
          <TimeSection />
          <DataSection />
          <QuestionsSection />
          <RecordingSection />
          <HardwareSection />
          <PermissionsSection />
          <View className="mb-3 break-inside-avoid items-center lg:hidden">
            <WatchFrame />
          </View>
        </div>
      </ScrollView>
    </View>
  )
}
