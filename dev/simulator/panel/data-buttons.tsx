import { loadSampleData } from '@/dev/sample-data'
import { ScenarioButton } from '@/dev/simulator/panel/controls'
import { skipFirstRun } from '@/dev/simulator/permissions'
import { clearPersistedValues } from '@/dev/simulator/persistence'
import { useSimulator } from '@/dev/simulator/use-simulator'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { View } from 'react-native'

export function DataButtons(): ReactElement {
  const simulator = useSimulator()

  async function skipFirstRunAndLoadData(): Promise<void> {
    await skipFirstRun(simulator.device, simulator.runtime)
    await loadSampleData(simulator)
  }

  async function resetSimulator(): Promise<void> {
    if (!confirm('Erase everything and start again with a fresh install?')) return
    await simulator.runtime.lifecycle.deleteAllData()
    clearPersistedValues()
    location.replace('/')
  }

  return (
    <View className="flex-row gap-2 [&>button]:grow [&>button]:bg-card [&>button]:px-3">
      <ScenarioButton
        label="Load sample data"
        icon={Sparkles}
        durationMs={0}
        run={skipFirstRunAndLoadData}
      />
      <ScenarioButton label="Reset" icon={RotateCcw} durationMs={0} run={resetSimulator} />
    </View>
  )
}
