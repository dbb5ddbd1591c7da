import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import type { SingleChoiceProps } from '@/components/ui/chips'
import { Icon } from '@/components/ui/icon'
import { Switch } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import type { Scenario } from '@/dev/simulator/time-driver'
import { useSimulator } from '@/dev/simulator/use-simulator'
import type { LucideIcon } from 'lucide-react-native'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

interface PanelSectionProps {
  title: string
  icon: LucideIcon
  description?: string
  children: ReactNode
}

export function PanelSection({
  title,
  icon,
  description,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <Card role="group" aria-label={title} className="flex-1 gap-2 p-4">
      <View className="flex-row items-center gap-2">
        <Icon as={icon} color="primary" size={18} />
        <Text variant="label">{title}</Text>
      </View>
      {description ? <Text variant="secondary">{description}</Text> : null}
      {children}
    </Card>
  )
}

export function ButtonGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="flex flex-wrap gap-2 [&>*]:grow [&>*]:basis-[min(140px,45%)]">{children}</div>
  )
}

export function PanelButton(props: ComponentProps<typeof Button>): ReactElement {
  return (
    <Button
      variant="outline"
      size="compact"
      className="gap-1.5 bg-background px-1.5 hover:bg-muted md:min-h-10 [&>div]:text-sm"
      {...props}
    />
  )
}

/** Runs one scenario at a time: every scenario button is disabled while one is running. */
export function ScenarioButton({
  icon,
  ...scenario
}: Scenario & { icon: LucideIcon }): ReactElement {
  const { timeDriver } = useSimulator()
  const activeLabel = useStore(timeDriver.store, (state) => state.activeScenario?.label)
  return (
    <PanelButton
      label={scenario.label}
      icon={icon}
      isBusy={activeLabel === scenario.label}
      disabled={activeLabel !== undefined}
      onPress={() => void timeDriver.runScenario(scenario)}
    />
  )
}

export function ControlRow({
  label,
  children,
}: {
  label: string
  children: ReactNode
}): ReactElement {
  return (
    <View className="-my-1 min-h-11 flex-row items-center justify-between gap-3">
      <Text className="shrink text-sm">{label}</Text>
      {children}
    </View>
  )
}

export function SwitchRow(props: ComponentProps<typeof Switch>): ReactElement {
  return (
    <ControlRow label={props.label}>
      <Switch {...props} />
    </ControlRow>
  )
}

export const DOM_INPUT_CLASS_NAME =
  'h-9 rounded-lg border border-border bg-background px-2 font-sans text-sm text-foreground'

export function SelectRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <ControlRow label={label}>
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex].value)}
        className={`${DOM_INPUT_CLASS_NAME} w-36 shrink-0`}>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </ControlRow>
  )
}
