import '@expo/metro-runtime'

import { App } from '@/components/app'
import { CameraPreview } from '@/dev/simulator/camera/camera-preview'
import { createSimulator } from '@/dev/simulator/create-simulator'
import { SimulatorShell } from '@/dev/simulator/simulator-shell'
import { TimePicker } from '@/dev/simulator/time-picker'
import { registerRootComponent } from 'expo'
import { colorScheme } from 'nativewind'
import type { ReactElement } from 'react'

// In an exported web build, NativeWind otherwise starts in the light scheme.
colorScheme.set('system')

const simulator = createSimulator()
const deviceViews = { CameraPreview, TimePicker }

// For the browser console, and for benchmarks that seed large tables.
Object.assign(globalThis, { simulator })

function SimulatorRoot(): ReactElement {
  return (
    <SimulatorShell simulator={simulator}>
      <App runtime={simulator.runtime} deviceViews={deviceViews} />
    </SimulatorShell>
  )
}

registerRootComponent(SimulatorRoot)
