import { SceneControls } from '@/dev/simulator/camera/scene-controls'
import { StoredImageList } from '@/dev/simulator/camera/stored-image-list'
import {
  ButtonGrid,
  PanelButton,
  PanelSection,
  ScenarioButton,
  SwitchRow,
} from '@/dev/simulator/panel/controls'
import { useSimulator } from '@/dev/simulator/use-simulator'
import {
  computeWalkDurationMs,
  startWindingRoute,
  walkMeasuredDistance,
  walkWindingRoute,
} from '@/dev/world/walk-scenarios'
import Camera from 'lucide-react-native/icons/camera'
import Footprints from 'lucide-react-native/icons/footprints'
import Power from 'lucide-react-native/icons/power'
import Route from 'lucide-react-native/icons/route'
import type { ReactElement } from 'react'
import { createStore, useStore } from 'zustand'

/** Outside the component, so that walking continues while the panel is closed. */
const routeStore = createStore<{ stopRoute: (() => void) | null }>(() => ({ stopRoute: null }))

export function WalkSection(): ReactElement {
  const { world } = useSimulator()
  const { stopRoute } = useStore(routeStore)

  function setWalking(isWalking: boolean): void {
    stopRoute?.()
    routeStore.setState({ stopRoute: isWalking ? startWindingRoute(world) : null })
  }

  return (
    <PanelSection
      title="Walk and camera"
      icon={Camera}
      description="Start a walk on the Walk tab first. Every warning comes from the real model and the camera’s pixels.">
      <ButtonGrid>
        {[100, 200].map((distanceM) => (
          <ScenarioButton
            key={distanceM}
            label={`Walk ${distanceM} m`}
            icon={Footprints}
            durationMs={computeWalkDurationMs(distanceM)}
            run={() => walkMeasuredDistance(world, distanceM)}
          />
        ))}
        <ScenarioButton
          label="Wander 500 m"
          icon={Route}
          durationMs={computeWalkDurationMs(500)}
          run={() => walkWindingRoute(world, 500)}
        />
        <PanelButton label="Kill the app" icon={Power} onPress={() => location.reload()} />
      </ButtonGrid>
      <SwitchRow label="Keep walking" isOn={stopRoute !== null} onChange={setWalking} />
      <SceneControls />
      <StoredImageList />
    </PanelSection>
  )
}
