import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import type { PermissionName } from '@/lib/device/permissions'
import { listApplicablePermissions } from '@/lib/permission-effects'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

export function StepProgress({ step }: { step: PermissionName }): ReactElement {
  const statuses = useStore(useRuntime().permissions.store)
  const steps = listApplicablePermissions(statuses)
  const stepIndex = steps.indexOf(step)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${steps.length}`}
      className="min-h-11 flex-row items-center gap-1.5 px-4">
      <Text variant="secondary" className="flex-1 font-mono">
        {`0${stepIndex + 1} / 0${steps.length}`}
      </Text>
      {steps.map((name, index) => (
        <View
          key={name}
          className={`h-[7px] rounded-full ${index === stepIndex ? 'w-[22px]' : 'w-[7px]'} ${index <= stepIndex ? 'bg-foreground' : 'bg-border'}`}
        />
      ))}
    </View>
  )
}
