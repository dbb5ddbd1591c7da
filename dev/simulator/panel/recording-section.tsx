import { Text } from '@/components/ui/text'
import { parseRecording, type Recording } from '@/dev/recording/parse-recording'
import { MAX_PLAYBACK_MS, playInWorld } from '@/dev/recording/play-in-world'
import { computeDurationMs } from '@/dev/recording/player'
import { PanelButton, PanelSection } from '@/dev/simulator/panel/controls'
import { useSimulator } from '@/dev/simulator/use-simulator'
import { formatList } from '@/lib/utils/format'
import FileChartLine from 'lucide-react-native/icons/file-chart-line'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { useRef, useState, type ChangeEvent, type ReactElement } from 'react'
import { useStore } from 'zustand'

const SCENARIO_LABEL = 'Play a recording'

export function RecordingSection(): ReactElement {
  const { world, device, timeDriver } = useSimulator()
  const activeLabel = useStore(timeDriver.store, (state) => state.activeScenario?.label)
  const inputRef = useRef<HTMLInputElement>(null)
  const [result, setResult] = useState<{ text: string; isError: boolean } | null>(null)

  async function playFiles(files: File[]): Promise<string> {
    const recording = await readRecording(files)
    const durationMs = computeDurationMs(recording)
    await timeDriver.runScenario({
      label: SCENARIO_LABEL,
      durationMs: Math.min(MAX_PLAYBACK_MS, durationMs),
      run: () => playInWorld(recording, world, device.location),
    })
    const extent = durationMs > MAX_PLAYBACK_MS ? 'the first hour of ' : ''
    return `Played ${extent}the recorded ${describeContent(recording)}.`
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const files = Array.from(target.files ?? [])
    // Without this, picking the same files again fires no event.
    target.value = ''
    if (files.length === 0) return
    setResult(null)
    playFiles(files).then(
      (text) => setResult({ text, isError: false }),
      (error: Error) => setResult({ text: error.message, isError: true })
    )
  }

  return (
    <PanelSection
      title="Recordings"
      icon={FileChartLine}
      description="Pick any of one recording’s barometer.csv, accelerometer.csv, magnetometer.csv and location.csv.">
      <input ref={inputRef} type="file" accept=".csv" multiple hidden onChange={handleChange} />
      <PanelButton
        label={SCENARIO_LABEL}
        icon={FolderOpen}
        isBusy={activeLabel === SCENARIO_LABEL}
        disabled={activeLabel !== undefined}
        onPress={() => inputRef.current?.click()}
      />
      {result ? (
        <Text
          role={result.isError ? 'alert' : 'status'}
          variant="secondary"
          className={result.isError ? 'text-destructive' : undefined}>
          {result.text}
        </Text>
      ) : null}
    </PanelSection>
  )
}

async function readRecording(files: File[]): Promise<Recording> {
  const entries = files.map(async (file) => [file.name, await file.text()] as const)
  return parseRecording(new Map(await Promise.all(entries)))
}

function describeContent({ magneticField, ...otherSamples }: Recording): string {
  const entries = Object.entries({ ...otherSamples, 'magnetic field': magneticField })
  return formatList(entries.filter(([, samples]) => samples.length > 0).map(([label]) => label))
}
