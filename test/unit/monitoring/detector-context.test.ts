import { createFix } from '@/test/support/fixes'
import { launchMonitor } from '@/test/support/monitoring'
import { createVerticalVector, sampleSignal } from '@/test/support/signals'

describe('a jolt in the last sample', () => {
  async function launchWithJolt() {
    const app = await launchMonitor()
    const samples = sampleSignal((timeS) => createVerticalVector(timeS === 2 ? 3 : 1), 4, 50)
    const emitSamples = (count: number) =>
      samples
        .splice(0, count)
        .forEach((sample) => app.device.sensors.emitSample('acceleration', sample))
    emitSamples(101)
    return { ...app, emitSamples }
  }

  test('is reported once, also if the samples then resume', async () => {
    const { clock, emitSamples, readRemarks } = await launchWithJolt()
    await clock.advanceTime(1500)
    expect(await readRemarks()).toMatchObject([{ kind: 'shake', peakG: 3 }])
    emitSamples(100)
    await clock.advanceTime(2000)
    expect(await readRemarks()).toHaveLength(1)
  })

  test('is discarded when the app is suspended', async () => {
    const { clock, readRemarks } = await launchWithJolt()
    clock.skipTime(60_000)
    await clock.advanceTime(2000)
    expect(await readRemarks()).toEqual([])
  })

  test('is discarded when monitoring is switched off', async () => {
    const { clock, readRemarks, updateSettings } = await launchWithJolt()
    await updateSettings({ monitoring: false })
    await clock.advanceTime(2000)
    expect(await readRemarks()).toEqual([])
  })
})

test('slow change while travelling moves the altitude, silently', async () => {
  const { clock, device, emitHeights, monitor, readRemarks } = await launchMonitor()
  device.location.emitFix(createFix(clock.getEpochMs(), 0, { speedMps: 15 }))
  await emitHeights((timeS) => timeS / 25, 110)
  expect(monitor.getSnapshot().relAltM).toBeCloseTo(4.3, 0)
  expect(await readRemarks()).toEqual([])
})
