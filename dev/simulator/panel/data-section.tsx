import { loadSampleData } from '@/dev/sample-data'
import { ButtonGrid, PanelSection, ScenarioButton } from '@/dev/simulator/panel/controls'
import { setAllStatuses } from '@/dev/simulator/permissions'
import { clearPersistedValues } from '@/dev/simulator/persistence'
import { useSimulator } from '@/dev/simulator/use-simulator'
import Database from 'lucide-react-native/icons/database'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'

export function DataSection(): ReactElement {
  const simulator = useSimulator()
  const { runtime, device } = simulator

  async function finishFirstRunAndLoadData(): Promise<void> {
    if (!runtime.onboarding.store.getState().isComplete) {
      setAllStatuses(device, 'granted')
      device.system.cycleForeground()
      await runtime.onboarding.completeOnboarding()
    }
    await loadSampleData(simulator)
  }

  async function resetSimulator(): Promise<void> {
    await runtime.lifecycle.deleteAllData()
    clearPersistedValues()
    location.replace('/')
  }

  return (
    <PanelSection
      title="Data"
      icon={Database}
      description="Sample data adds places, walks and remarks. Reset gives a new phone with a fresh install.">
      <ButtonGrid>
        <ScenarioButton
          label="Load sample data"
          icon={Sparkles}
          durationMs={0}
          run={finishFirstRunAndLoadData}
        />
        <ScenarioButton label="Reset" icon={RotateCcw} durationMs={0} run={resetSimulator} />
      </ButtonGrid>
    </PanelSection>
  )
}
