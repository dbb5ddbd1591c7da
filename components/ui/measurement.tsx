import { Text } from '@/components/ui/text'
import type { ReactElement } from 'react'

interface MeasurementProps {
  value: string
  unit?: string
}

/** A monospace value followed by its unit, separated by a thin space. */
export function Measurement({ value, unit }: MeasurementProps): ReactElement {
  return (
    <Text variant="measurement" className="tracking-tighter">
      {value}
      {unit ? <Text variant="caption" className="tracking-normal">{`\u2009${unit}`}</Text> : null}
    </Text>
  )
}
