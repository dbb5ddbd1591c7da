import { expect, type AppDriver } from '@/test/e2e/fixtures'

/** Leads a fresh install through every screen, and calls `checkScreen` once each has its content. */
export async function visitEveryScreen(
  { page, phone, panel, openTab, pressButton }: AppDriver,
  checkScreen: (screenName: string) => Promise<void>
) {
  async function visitScreen(screenName: string, expectedText: string | RegExp) {
    await phone.getByText(expectedText).filter({ visible: true }).first().waitFor()
    await checkScreen(screenName)
  }

  await visitScreen('Welcome', 'Get started')
  await pressButton('Get started')
  await visitScreen('Permission step', 'Skip the rest')
  await pressButton('Skip the rest')
  await visitScreen('Home without permissions', 'features are off')
  await pressButton(/Review permissions/)
  await visitScreen('Permissions dialog', 'Pearl needs permission')
  await pressButton('Done')
  await openTab('Places')
  await visitScreen('Places without location', 'No places yet')

  await panel.getByRole('button', { name: 'Allow all' }).click()
  await pressButton('Add where I am')
  await pressButton('Save')
  await visitScreen('Place form with an error', 'Give this place a name.')
  await phone.getByLabel('Name').fill('Allotment')
  await pressButton('Save')
  await visitScreen('Places', 'one of these')

  await openTab('Walk')
  await visitScreen('Walk', 'Good GPS signal')
  await panel.getByRole('switch', { name: 'Cover the lens' }).click()
  await pressButton('Start')
  await expect(phone.getByTestId('statistic-Frames')).toHaveText('Frames1')
  await visitScreen('Walk in progress', 'dark ahead')
  await pressButton('Stop')
  await visitScreen('Walk detail', 'Frames every')
  await phone.getByTestId('frame-card').click()
  await visitScreen('Frame viewer', '1 of 1')
  await pressButton('Close')
  await pressButton('Delete walk')
  await visitScreen('Confirmation dialog', 'Delete this walk?')
  await pressButton('Cancel')
  await pressButton('Back')

  await openTab('Log')
  await visitScreen('Walk log', 'Swipe left')
  await openTab('Home')
  await pressButton('How are things now?')
  await visitScreen('Home', /^Status/)
  await pressButton('See all')
  await visitScreen('Remarks log', /^(Today|Yesterday)$/)

  await openTab('Settings')
  await phone.getByRole('switch', { name: 'Quiet hours' }).click()
  await visitScreen('Settings', 'Every day')
  for (const [name, expectedText] of [
    ['Permissions', 'Every one is optional'],
    ['Privacy', 'The one thing that leaves'],
    ['Credits', 'Fraunces'],
  ]) {
    await phone.getByRole('link', { name }).click()
    await visitScreen(name, expectedText)
    await pressButton('Back')
  }

  await page.goto('/unknown')
  await visitScreen('Not found', 'Nothing here')
}
