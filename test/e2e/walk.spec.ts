import { expect, test, type AppDriver } from '@/test/e2e/fixtures'
import type { Locator } from '@playwright/test'

test('acceptance 8: a 100 m walk saves 5 frames, each with coordinates and heading', async ({
  launchApp,
}) => {
  const app = await launchApp()
  await startWalk(app)
  await app.runScenario('Walk 100 m')
  const frameCount = await stopWalk(app)
  const frameCards = app.phone.getByTestId('frame-card')

  await expect(app.phone.getByText('Frames every 20 m')).toBeVisible()
  expect([4, 5, 6]).toContain(frameCount)
  await expect(frameCards).toHaveCount(frameCount)
  for (const frameCard of await frameCards.all()) {
    await expect(frameCard).toContainText(/-?\d+\.\d{5}, -?\d+\.\d{5}/)
    await expect(frameCard).toContainText(/\d+°\s[NESW]{1,2}/)
    await expectImageLoaded(frameCard)
  }

  await test.step('the viewer pages by button and by swipe', async () => {
    await frameCards.first().click()
    const viewer = app.phone.getByRole('dialog', { name: 'Frame viewer' })
    await swipeLeft(viewer.getByTestId('frame-pager'))
    await expect(viewer.getByRole('heading')).toHaveText('Frame 2')
    await pressButton(viewer, 'Next frame')
    await expect(viewer.getByRole('heading')).toHaveText('Frame 3')
    await expect(viewer.getByRole('img')).toBeInViewport({ ratio: 0.99 })
    await pressButton(viewer, 'Close')
    await expect(viewer).toBeHidden()
  })
})

test('acceptance 9: covering the lens speaks a warning and tags the frame dark', async ({
  launchApp,
}) => {
  const app = await launchApp()
  await startWalk(app)
  await app.panel.getByRole('switch', { name: 'Cover the lens' }).click()

  await expect(app.utterances.first()).toHaveText(/dark/i)
  await expect(app.phone.getByTestId('hazard-banner')).toHaveText(/dark ahead.*Approximate/)
  await expect(app.phone.getByTestId('statistic-Frames')).toHaveText('Frames1')
  await stopWalk(app)
  await expect(app.phone.getByTestId('frame-card')).toHaveText([/Dark/])
})

test('acceptance 10: swiping a saved walk away deletes its image files', async ({ launchApp }) => {
  const app = await launchApp()
  await startWalk(app)
  await app.runScenario('Walk 100 m')
  const frameCount = await stopWalk(app)
  await pressButton(app.phone, 'Back')
  await app.openTab('Log')
  await expect(app.panel.getByText(`${frameCount} image files stored`)).toBeVisible()

  await swipeLeft(app.phone.getByTestId('walk-row'))
  await pressButton(app.phone, 'Delete')
  await pressButton(app.phone.getByRole('alertdialog'), 'Delete walk')
  await expect(app.panel.getByText('No image files stored')).toBeVisible()
  await expect(app.phone.getByText('No walks recorded')).toBeVisible()
})

test('the real model warns about a pedestrian and about a large vehicle', async ({ launchApp }) => {
  const app = await launchApp()
  const banner = app.phone.getByTestId('hazard-banner')
  await startWalk(app)

  await app.panel.getByLabel('What is ahead').selectOption('Pedestrian')
  await expect(banner).toHaveText(/Someone seems to be ahead.*Approximate/)
  await expect(app.phone.getByTestId('hazard-box-person').first()).toBeVisible()
  await expect(app.utterances.first()).toHaveText(/someone/i)

  await app.panel.getByLabel('What is ahead').selectOption('Large vehicle')
  await expect(banner).toHaveText(/Something large seems to be ahead.*Approximate/)
  await expect(app.phone.getByTestId('hazard-box-largeObject').first()).toBeVisible()
})

test('a walk that is killed keeps its frames, resumes, and can be deleted', async ({
  launchApp,
}) => {
  const app = await launchApp()
  const frameStatistic = app.phone.getByTestId('statistic-Frames')
  await startWalk(app)
  await app.runScenario('Walk 100 m')
  const frameCountBeforeKill = await readInteger(frameStatistic)
  expect(frameCountBeforeKill).toBeGreaterThan(0)

  await pressButton(app.panel, 'Kill the app')
  await expect(app.phone.getByText('Last walk was interrupted')).toBeVisible()
  await app.openTab('Log')
  await app.phone.getByTestId('walk-row').getByText('Interrupted').click()
  const keptFrameCount = await readInteger(frameStatistic)
  expect(keptFrameCount).toBeGreaterThanOrEqual(frameCountBeforeKill)
  await expectImageLoaded(app.phone.getByTestId('frame-card').last())

  await pressButton(app.phone, 'Resume')
  await app.phone.getByTestId('hazard-banner').waitFor()
  await app.runScenario('Walk 100 m')
  expect(await stopWalk(app)).toBeGreaterThanOrEqual(keptFrameCount + 4)

  await pressButton(app.phone, 'Delete walk')
  await pressButton(app.phone.getByRole('alertdialog'), 'Delete walk')
  await expect(app.phone.getByRole('button', { name: 'Start' })).toBeVisible()
  await expect(app.panel.getByText('No image files stored')).toBeVisible()
})

test('the second tap of a double tap on Start does not press Stop', async ({ launchApp }) => {
  const { page, phone, openTab } = await launchApp()
  await openTab('Walk')
  // Hit-tests Stop in the first frame that shows it, as a timed tap could come too late.
  const [hitTest] = await Promise.all([
    page.waitForFunction(() => {
      const button = document.querySelector('[aria-label=Stop]')
      if (!button) return null
      const { x, y, width, height } = button.getBoundingClientRect()
      return { isHit: button.contains(document.elementFromPoint(x + width / 2, y + height / 2)) }
    }),
    pressButton(phone, 'Start'),
  ])
  expect(await hitTest.jsonValue()).toEqual({ isHit: false })
  await pressButton(phone, 'Stop')
  await expect(phone.getByText('No frames in this walk')).toBeVisible()
})

async function startWalk({ phone, openTab }: AppDriver) {
  await openTab('Walk')
  await phone.getByText('Good GPS signal').waitFor()
  await pressButton(phone, 'Start')
  await expect(phone.getByTestId('hazard-banner')).toHaveText(/Looking ahead/)
}

/** Resolves to the frame count that Walk detail shows. */
async function stopWalk({ phone }: AppDriver) {
  await pressButton(phone, 'Stop')
  await phone.getByTestId('statistic-Duration').waitFor()
  return readInteger(phone.getByTestId('statistic-Frames'))
}

function pressButton(scope: Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click()
}

async function readInteger(element: Locator) {
  return Number((await element.innerText()).replace(/\D/g, ''))
}

function expectImageLoaded(frameCard: Locator) {
  return expect(frameCard.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0)
}

async function swipeLeft(element: Locator) {
  await element.hover()
  const { mouse } = element.page()
  const { x, y, width, height } = (await element.boundingBox())!
  await mouse.move(x + 0.8 * width, y + height / 2)
  await mouse.down()
  await mouse.move(x + 0.2 * width, y + height / 2, { steps: 8 })
  await mouse.up()
}
