import { Text } from '@/components/ui/text'
import { ButtonGrid, PanelSection, ScenarioButton } from '@/dev/simulator/panel/controls'
import { useSimulator } from '@/dev/simulator/use-simulator'
import {
  climbStairs,
  holdMagnet,
  jogInCircle,
  passWeatherFront,
  rideLift,
  shakePhone,
  turnPhone,
  WEATHER_FRONT_DURATION_MS,
} from '@/dev/world/sensor-scenarios'
import Activity from 'lucide-react-native/icons/activity'
import ChevronsDown from 'lucide-react-native/icons/chevrons-down'
import ChevronsUp from 'lucide-react-native/icons/chevrons-up'
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind'
import Hand from 'lucide-react-native/icons/hand'
import Magnet from 'lucide-react-native/icons/magnet'
import Rabbit from 'lucide-react-native/icons/rabbit'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import Vibrate from 'lucide-react-native/icons/vibrate'
import type { ReactElement } from 'react'

export function MotionSection(): ReactElement {
  const { world } = useSimulator()
  return (
    <PanelSection
      title="Move the phone"
      icon={Activity}
      description="Pearl should speak up about each of these.">
      <ButtonGrid>
        <ScenarioButton
          label="Up two floors"
          icon={TrendingUp}
          durationMs={40_000}
          run={() => climbStairs(world, 2)}
        />
        <ScenarioButton
          label="Down two floors"
          icon={TrendingDown}
          durationMs={40_000}
          run={() => climbStairs(world, -2)}
        />
        <ScenarioButton
          label="Lift up"
          icon={ChevronsUp}
          durationMs={30_000}
          run={() => rideLift(world, 6)}
        />
        <ScenarioButton
          label="Lift down"
          icon={ChevronsDown}
          durationMs={30_000}
          run={() => rideLift(world, -6)}
        />
        <ScenarioButton
          label="Shake"
          icon={Vibrate}
          durationMs={8000}
          run={() => shakePhone(world)}
        />
        <ScenarioButton
          label="Hold a magnet"
          icon={Magnet}
          durationMs={8000}
          run={() => holdMagnet(world)}
        />
      </ButtonGrid>
      <Text variant="secondary" className="mt-2">
        She should keep quiet through these.
      </Text>
      <ButtonGrid>
        <ScenarioButton
          label="Gentle shake"
          icon={Hand}
          durationMs={8000}
          run={() => shakePhone(world, 1.8)}
        />
        <ScenarioButton
          label="Jog"
          icon={Rabbit}
          durationMs={68_000}
          run={() => jogInCircle(world)}
        />
        <ScenarioButton
          label="Turn right"
          icon={RotateCw}
          durationMs={4000}
          run={() => turnPhone(world, 90)}
        />
        <ScenarioButton
          label="Weather front"
          icon={CloudRainWind}
          durationMs={WEATHER_FRONT_DURATION_MS}
          run={() => passWeatherFront(world)}
        />
      </ButtonGrid>
    </PanelSection>
  )
}
