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
import { useSimulator } from '@/dev/simulator/use-simulator'
import { WatchFrame } from '@/dev/simulator/watch/watch-frame'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

/** Neighbours in the grid are of similar height. */
const SECTIONS = Object.entries({
  Motion: MotionSection,
  Camera: WalkSection,
  Location: LocationSection,
  Questions: QuestionsSection,
  Hardware: HardwareSection,
  Permissions: PermissionsSection,
  Time: TimeSection,
  Recordings: RecordingSection,
})

export function ControlPanel({ onClose }: { onClose(): void }): ReactElement {
  const isWatchSupported = useSimulator().device.services.watchBridge.isSupported
  return (
    <View role="complementary" aria-label="Simulator" className="flex-1">
      <View className="gap-3 px-4 pb-1 pt-4">
        <PanelHeader onClose={onClose} />
        <Transcript />
      </View>
      <nav aria-label="Sections" className="flex flex-wrap px-3 pt-1">
        {SECTIONS.map(([name]) => (
          <SectionLink key={name} name={name} />
        ))}
        {isWatchSupported ? (
          <View className="lg:hidden">
            <SectionLink name="Watch" />
          </View>
        ) : null}
      </nav>
      <ScrollView className="mt-1 border-t border-border">
        <div className="grid grid-cols-[repeat(auto-fill,minmax(min(335px,100%),1fr))] gap-3 p-4">
          {SECTIONS.map(([name, Section]) => (
            <div key={name} id={getSectionId(name)} className="flex scroll-m-4 rounded-2xl">
              <Section />
            </div>
          ))}
          <View id={getSectionId('Watch')} className="items-center lg:hidden">
            <WatchFrame />
          </View>
        </div>
      </ScrollView>
    </View>
  )
}

function SectionLink({ name }: { name: string }): ReactElement {
  return (
    <button
      type="button"
      onClick={() => revealSection(name)}
      className="rounded-lg px-2 py-1.5 font-sans-medium text-sm text-primary hover:bg-muted">
      {name}
    </button>
  )
}

function getSectionId(name: string): string {
  return `section-${name}`
}

function revealSection(name: string): void {
  const section = document.getElementById(getSectionId(name))
  section?.scrollIntoView({ behavior: 'smooth' })
  section?.animate({ boxShadow: ['0 0 0 2px var(--primary)', '0 0 0 2px transparent'] }, 1600)
}
