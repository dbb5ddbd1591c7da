import { expect, test, type AppDriver } from '@/test/e2e/fixtures'
import {
  computePressureHpa,
  computeRamp,
  createVerticalVector,
  formatCsv,
  sampleSignal,
} from '@/test/support/signals'

async function pickRecording({ page, panel }: AppDriver, fileTexts: Record<string, string>) {
  const fileChooser = page.waitForEvent('filechooser')
  await panel.getByRole('button', { name: 'Play a recording' }).click()
  await (
    await fileChooser
  ).setFiles(
    Object.entries(fileTexts).map(([name, text]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    }))
  )
}

test('acceptance 2: two floors up are announced as about 6 metres, spoken and logged', async ({
  launchApp,
}) => {
  const { phone, utterances, remarkRows, runScenario } = await launchApp()
  await phone.getByRole('button', { name: 'Set reference here' }).click()
  await expect(phone.getByText('Reference set')).toBeVisible()
  await runScenario('Up two floors')
  await expect(utterances).toHaveText([/About 6 metres up/])
  await expect(remarkRows).toHaveText([/About 6 metres up/])
  await expect(phone.getByTestId('tile-relAltM')).toContainText(/\+(5\.[5-9]|6\.[0-4])/)
})

test('acceptance 3: two hard shakes within 10 s give one remark', async ({ launchApp }) => {
  const { phone, utterances, remarkRows, runScenario } = await launchApp()
  await runScenario('Shake')
  await runScenario('Shake')
  await expect(remarkRows).toHaveText([/quite a shake/])
  await expect(utterances).toHaveCount(1)
  await expect(phone.getByTestId('tile-accelPeakG')).toContainText(/3\.\d/)
})

test('acceptance 4: a magnet held to the phone gives a remark', async ({ launchApp }) => {
  const { remarkRows, runScenario } = await launchApp()
  await runScenario('Hold a magnet')
  await expect(remarkRows).toHaveText([/magnet or some metal/])
})

test('a lift recording picked from disk is announced once', async ({ launchApp }) => {
  const app = await launchApp()
  await pickRecording(app, { 'barometer.csv': 'timestampMs,pressureHpa\n0,990\n1000,high\n' })
  await expect(app.panel.getByRole('alert')).toHaveText(/barometer\.csv, line 3: pressureHpa/)

  const measureLift = (timeS: number) => ({
    pressureHpa: computePressureHpa(-19 * computeRamp(timeS, 10, 14), 950),
  })
  await pickRecording(app, {
    'barometer.csv': formatCsv(sampleSignal(measureLift, 32, 1)),
    'magnetometer.csv': formatCsv(sampleSignal(() => createVerticalVector(650), 32, 1)),
  })
  await expect(app.panel.getByText('Played the recorded pressure and magnetic field.')).toBeVisible(
    { timeout: 60_000 }
  )
  await app.runScenario('Skip a minute')
  await expect(app.remarkRows).toHaveText([/About 19 metres down/])
  await expect(app.phone.getByTestId('tile-relAltM')).toContainText(/−1[89]\.\d/)
})

test('an unavailable sensor says so on its tiles, and the others carry on', async ({
  launchApp,
}) => {
  const { phone, panel } = await launchApp()
  await panel.getByLabel('Barometer').selectOption('unavailable')
  for (const testId of ['tile-pressureHpa', 'tile-relAltM']) {
    await expect(phone.getByTestId(testId)).toContainText('Not available on this device')
  }
  await expect(phone.getByRole('button', { name: 'Set reference here' })).toBeDisabled()
  await expect(phone.getByTestId('tile-fieldUT')).toContainText('µT')
  await panel.getByLabel('Barometer').selectOption('working')
  await expect(phone.getByTestId('tile-pressureHpa')).toContainText('hPa')
})
