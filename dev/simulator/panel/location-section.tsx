import {
  ButtonGrid,
  PanelSection,
  ScenarioButton,
  SelectRow,
  SwitchRow,
} from '@/dev/simulator/panel/controls'
import { useSimulator } from '@/dev/simulator/use-simulator'
import type { GpsCondition } from '@/dev/world/gps-receiver'
import { rideVehicle, travelTo } from '@/dev/world/location-scenarios'
import { walkStraight } from '@/dev/world/sensor-scenarios'
import { INITIAL_WORLD_STATE } from '@/dev/world/state'
import { computeDistanceM } from '@/lib/location/geodesy'
import BusFront from 'lucide-react-native/icons/bus-front'
import DoorOpen from 'lucide-react-native/icons/door-open'
import MapPin from 'lucide-react-native/icons/map-pin'
import Undo2 from 'lucide-react-native/icons/undo-2'
import Zap from 'lucide-react-native/icons/zap'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

const TRIP_DURATION_MS = 145_000

const CONDITION_OPTIONS: { value: GpsCondition; label: string }[] = [
  { value: 'good', label: 'Good' },
  { value: 'jitter', label: 'Jittery' },
  { value: 'poor', label: 'Poor accuracy' },
  { value: 'noSignal', label: 'No signal' },
]

export function LocationSection(): ReactElement {
  const { world, device, gpsReceiver, runtime } = useSimulator()
  const condition = useStore(gpsReceiver.store, (state) => state.condition)
  const isEnabled = useStore(device.location.store, (state) => state.isEnabled)
  const isForeground = useStore(device.system.store, (state) => state.isForeground)

  function setLocationEnabled(isNowEnabled: boolean): void {
    device.location.store.setState({ isEnabled: isNowEnabled })
    if (isForeground) device.system.cycleForeground()
  }

  function travelToNearestPlace(): Promise<void> {
    const places = runtime.places.store
      .getState()
      .places.toSorted(
        (left, right) => computeDistanceM(world.state, left) - computeDistanceM(world.state, right)
      )
    return travelTo(world, places.at(0) ?? INITIAL_WORLD_STATE)
  }

  async function deliverOutlier(): Promise<void> {
    gpsReceiver.injectOutlier()
    await world.clock.waitForDuration(10_000)
  }

  return (
    <PanelSection
      title="Location"
      icon={MapPin}
      description="Add a place, then leave it. “Come back” returns to the nearest place. A wild fix should get no remark.">
      <ButtonGrid>
        <ScenarioButton
          label="Walk away 200 m"
          icon={DoorOpen}
          durationMs={TRIP_DURATION_MS}
          run={() => walkStraight(world, 200)}
        />
        <ScenarioButton
          label="Come back"
          icon={Undo2}
          durationMs={TRIP_DURATION_MS}
          run={travelToNearestPlace}
        />
        <ScenarioButton label="Wild GPS fix" icon={Zap} durationMs={20_000} run={deliverOutlier} />
        <ScenarioButton
          label="Ride a vehicle"
          icon={BusFront}
          durationMs={TRIP_DURATION_MS}
          run={() => rideVehicle(world, 2000)}
        />
      </ButtonGrid>
      <SelectRow
        label="GPS signal"
        options={CONDITION_OPTIONS}
        value={condition}
        onChange={(newCondition) => gpsReceiver.store.setState({ condition: newCondition })}
      />
      <SwitchRow label="Location services" isOn={isEnabled} onChange={setLocationEnabled} />
      <SwitchRow
        label="Lock the screen"
        isOn={!isForeground}
        onChange={(isLocked) => device.system.store.setState({ isForeground: !isLocked })}
      />
    </PanelSection>
  )
}
