import { expect, test, type AppDriver } from '@/test/e2e/fixtures'

async function pairWatch({ page }: AppDriver) {
  const frame = page.getByRole('region', { name: 'Watch' })
  const toggleSwitch = (name: string) => frame.getByRole('switch', { name, exact: true }).click()
  await toggleSwitch('Paired')
  await expect(frame.getByTestId('watch-altitude')).toHaveText(/\d m/)
  return {
    toggleSwitch,
    frame,
    bubble: frame.getByTestId('watch-bubble'),
    haptics: frame.getByTestId('watch-haptics'),
    utterances: frame.getByTestId('watch-utterances'),
  }
}

test('acceptance 12: a shake near both devices is one remark, from the watch', async ({
  launchApp,
}) => {
  const app = await launchApp()
  const watch = await pairWatch(app)
  await app.panel.getByLabel('Stand-in model').selectOption('Available')
  await app.runScenario('Shake')

  await expect(app.remarkRows).toHaveCount(1)
  await expect(app.remarkRows).toContainText('Watch')
  await expect(app.remarkRows).toContainText('Generated')
  await expect(app.remarkRows).toContainText(await watch.bubble.innerText())
  await expect(watch.haptics).toHaveText('1 tap')
  await expect(watch.utterances).toHaveText('1 spoken')
  await expect(app.utterances).toHaveCount(0)

  await test.step('a rewrite that is too slow gives way to the fixed phrase', async () => {
    await app.panel.getByLabel('Stand-in model').selectOption('Slow')
    await app.runScenario('Hold a magnet')
    const fixedPhrase = 'Is there a magnet or some metal near you?'
    await expect(watch.bubble).toHaveText(fixedPhrase)
    await expect(app.remarkRows).toHaveCount(2)
    await expect(app.remarkRows.first()).toContainText(fixedPhrase)
    await expect(app.remarkRows.first()).not.toContainText('Generated')
  })
})

test('the phone takes over when the link drops, and logs the watch’s remark later', async ({
  launchApp,
}) => {
  const app = await launchApp()
  const watch = await pairWatch(app)
  await watch.toggleSwitch('Reachable')
  await watch.frame.getByRole('button', { name: 'Jolt wrist only' }).click()
  await expect(watch.utterances).toHaveText('1 spoken')
  await expect(app.remarkRows).toHaveCount(0)
  await app.runScenario('Hold a magnet')
  await expect(app.utterances).toHaveText([/magnet/])

  await watch.toggleSwitch('Reachable')
  await expect(app.remarkRows.filter({ hasText: 'Watch' })).toHaveText([/shake/i])
  await expect(app.remarkRows).toHaveCount(2)
  await expect(app.utterances).toHaveCount(1)
})

test('in quiet hours the watch taps without speaking', async ({ launchApp }) => {
  const app = await launchApp()
  await app.panel.getByLabel('Time of day').fill('23:30')
  const watch = await pairWatch(app)
  await app.openTab('Settings')
  await expect(app.phone.getByLabel('Worn: Yes')).toBeVisible()
  await app.phone.getByRole('switch', { name: 'Quiet hours' }).click()
  await app.openTab('Home')
  await app.runScenario('Shake')

  await expect(app.remarkRows).toHaveText([/Quiet hours/])
  await expect(app.remarkRows).toContainText('Watch')
  await expect(watch.haptics).toHaveText('1 tap')
  await expect(watch.utterances).toHaveText('0 spoken')
  await expect(app.utterances).toHaveCount(0)
})
