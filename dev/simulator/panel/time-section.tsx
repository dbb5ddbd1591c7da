import {
  ButtonGrid,
  ControlRow,
  DOM_INPUT_CLASS_NAME,
  PanelSection,
  ScenarioButton,
} from '@/dev/simulator/panel/controls'
import { usePolledValue, useSimulator } from '@/dev/simulator/use-simulator'
import { HOUR_MS, MINUTE_MS } from '@/lib/utils/time'
import { lightFormat } from 'date-fns/lightFormat'
import { parse } from 'date-fns/parse'
import Clock from 'lucide-react-native/icons/clock'
import FastForward from 'lucide-react-native/icons/fast-forward'
import type { ReactElement } from 'react'

const SKIPS = [
  { label: 'Skip a minute', durationMs: MINUTE_MS },
  { label: 'Skip an hour', durationMs: HOUR_MS },
]

export function TimeSection(): ReactElement {
  const { clock } = useSimulator().device
  const timeText = usePolledValue(() => lightFormat(clock.getEpochMs(), 'HH:mm'))

  function setTimeOfDay(text: string): void {
    if (text !== '') clock.setEpochMs(parse(text, 'HH:mm', clock.getEpochMs()).getTime())
  }

  return (
    <PanelSection title="Time" icon={Clock}>
      <ControlRow label="Time of day">
        <input
          type="time"
          aria-label="Time of day"
          value={timeText}
          onChange={(event) => setTimeOfDay(event.target.value)}
          className={DOM_INPUT_CLASS_NAME}
        />
      </ControlRow>
      <ButtonGrid>
        {SKIPS.map((skip) => (
          <ScenarioButton
            key={skip.label}
            icon={FastForward}
            run={() => clock.waitForDuration(skip.durationMs)}
            {...skip}
          />
        ))}
      </ButtonGrid>
    </PanelSection>
  )
}
