import { expect, test } from '@/test/e2e/fixtures'

test('acceptance 11: in quiet hours across midnight, a shake is logged but not spoken', async ({
  launchApp,
}) => {
  const { phone, panel, openTab, runScenario, remarkRows, utterances } = await launchApp()
  await panel.getByLabel('Time of day').fill('00:30')
  await openTab('Settings')
  await phone.getByRole('switch', { name: 'Quiet hours' }).click()
  await phone.getByLabel('Quiet hours start').fill('23:15')
  await phone.getByLabel('Quiet hours end').fill('23:15')
  await expect(phone.getByRole('alert')).toContainText('Choose different start and end times')
  await phone.getByLabel('Quiet hours end').fill('05:45')
  await expect(phone.getByText('23:15 to 5:45 the next day')).toBeVisible()

  await openTab('Home')
  await runScenario('Shake')
  await expect(remarkRows).toHaveText([/Shake.*Quiet hours/])
  await expect(utterances).toHaveCount(0)

  await panel.getByLabel('Time of day').fill('05:45')
  await runScenario('Hold a magnet')
  await expect(utterances).toHaveText([/magnet/i])
})

test('a changed threshold takes effect at once and survives a reload', async ({ launchApp }) => {
  const { page, phone, openTab, runScenario, remarkRows } = await launchApp()
  await runScenario('Gentle shake')
  await expect(remarkRows).toHaveCount(0)

  await openTab('Settings')
  const shakeCard = phone.getByRole('group', { name: 'Shakes' })
  await shakeCard.getByRole('slider').click({ position: { x: 1, y: 22 } })
  await expect(shakeCard).toContainText('1.5 g')
  await openTab('Home')
  await runScenario('Gentle shake')
  await expect(remarkRows).toHaveText([/Shake/])

  await page.reload()
  await openTab('Settings')
  await expect(shakeCard).toContainText('1.5 g')
})

test('Delete all data asks first, then returns to first run with nothing left', async ({
  launchApp,
}) => {
  const { phone, openTab, runScenario, remarkRows } = await launchApp()
  await runScenario('Shake')
  await openTab('Settings')
  await phone.getByRole('button', { name: 'Delete all data' }).click()
  await phone.getByRole('button', { name: 'Cancel' }).click()
  await openTab('Home')
  await expect(remarkRows).toHaveCount(1)

  await openTab('Settings')
  await phone.getByRole('button', { name: 'Delete all data' }).click()
  await phone.getByRole('button', { name: 'Delete everything' }).click()
  await phone.getByRole('button', { name: 'Get started' }).click()
  await expect(phone.getByText('Nothing to remark on yet')).toBeVisible()
  await expect(phone.getByRole('switch', { name: 'Monitoring' })).toBeChecked()
})
