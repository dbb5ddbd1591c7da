import { createDeviceServices } from '@/adapters/device-services'
import { App } from '@/components/app'
import { createRuntime } from '@/lib/runtime'
import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'

const { services, deviceViews, defineLocationTask } = createDeviceServices()
const runtime = createRuntime(services)

// A background launch evaluates this file but mounts no component, so both calls are at top level.
defineLocationTask(runtime.handleBackgroundFixes)
void runtime.lifecycle.startRuntime()

function Root(): ReactElement {
  return <App runtime={runtime} deviceViews={deviceViews} />
}

registerRootComponent(Root)
