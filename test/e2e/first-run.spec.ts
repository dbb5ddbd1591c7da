import { expect, test } from '@/test/e2e/fixtures'

const STEP_LABELS = [
  'Motion',
  'Location',
  'Background location',
  'Microphone',
  'Speech recognition',
  'Camera',
  'Notifications',
]

test('first run with everything granted, resumed after a reload', async ({ launchApp }) => {
  const { page, phone } = await launchApp({ firstRun: 'pending' })
  await expect(phone.getByText('Everything stays on this device')).toBeVisible()
  await expect(phone.getByText('My judgements are aids only')).toBeVisible()
  await phone.getByRole('button', { name: 'Get started' }).click()

  for (const label of STEP_LABELS) {
    if (label === 'Camera') await page.reload()
    await expect(phone.getByText(label, { exact: true })).toBeVisible()
    await phone.getByRole('button', { name: 'Continue' }).click()
    await phone.getByRole('button', { name: 'Allow', exact: true }).click()
  }
  await expect(phone.getByText(/\d\shPa/)).toBeVisible()
  await expect(phone.getByRole('button', { name: 'Review permissions' })).toBeHidden()
})

test('first run with everything skipped: each tab says what it lacks', async ({ launchApp }) => {
  const { phone, openTab } = await launchApp({ firstRun: 'skipped' })
  const notice = phone.getByRole('button', { name: 'Review permissions' })
  await expect(notice).toContainText('Floor changes, shakes, magnets, steps, heading, weather')
  await expect(notice).toContainText('Monitoring works only while Clamour is open')
  for (const [tabName, expectedText] of [
    ['Walk', 'Walks need the camera'],
    ['Log', 'No walks recorded'],
    ['Settings', 'Needs location permission'],
    ['Places', 'Places need your location'],
  ]) {
    await openTab(tabName)
    await expect(phone.getByText(expectedText).last()).toBeVisible()
  }

  await test.step('a refused permission is granted in the system settings', async () => {
    await openTab('Home')
    await notice.click()
    await phone.getByRole('dialog').getByRole('button', { name: 'Allow motion' }).click()
    await phone.getByRole('button', { name: 'Don’t allow' }).click()
    await phone.getByRole('button', { name: 'Open settings for motion' }).click()
    const systemSettings = phone.getByRole('dialog', { name: 'System settings' })
    await systemSettings.getByRole('switch', { name: 'Motion' }).click()
    await systemSettings.getByRole('button', { name: 'Back' }).click()
    await phone.getByRole('button', { name: 'Done' }).click()
    await expect(notice).not.toContainText('shakes')
    await expect(phone.getByText(/\d\shPa/)).toBeVisible()
  })
})
