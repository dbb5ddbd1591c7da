import { expect, test, type AppDriver } from '@/test/e2e/fixtures'
import { visitEveryScreen } from '@/test/e2e/visit-screens'
import AxeBuilder from '@axe-core/playwright'

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on any screen in ${colorScheme} mode`, async ({
    launchApp,
    page,
  }) => {
    test.slow()
    await page.emulateMedia({ colorScheme })
    const app = await launchApp({ firstRun: 'pending' })
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme)
    await visitEveryScreen(app, async (screenName) => {
      expect.soft(await listViolations(app, 'main'), screenName).toEqual([])
    })
    expect(await listViolations(app, 'html'), 'Simulator').toEqual([])
  })
}

test('at 200% text on a 320 px phone, no word is split and no control overflows', async ({
  launchApp,
  page,
}) => {
  test.slow()
  const app = await launchApp({ firstRun: 'pending' })
  await app.panel.getByLabel('Text size').selectOption('200%')
  // 320 px inside the bezel, with the control panel still beside it.
  await page.addStyleTag({ content: 'main { width: 340px !important }' })
  await expect(app.phone.getByText('Get started')).toHaveCSS('font-size', '30px')
  await expect(app.phone.getByText('Hello, dear.')).toHaveCSS('font-size', '44.8px')
  await visitEveryScreen(app, async (screenName) => {
    await expect.poll(() => app.phone.evaluate(listLayoutDefects), screenName).toEqual([])
  })
})

test('Space toggles a switch, and a dialog holds the focus until Escape', async ({ launchApp }) => {
  const { page, phone, openTab } = await launchApp()
  const monitoringSwitch = phone.getByRole('switch', { name: 'Monitoring' })
  await monitoringSwitch.press('Space')
  await expect(monitoringSwitch).not.toBeChecked()

  await openTab('Settings')
  const deleteButton = phone.getByRole('button', { name: 'Delete all data' })
  await deleteButton.press('Enter')
  await expect(phone.getByRole('alertdialog')).toBeFocused()
  await page.keyboard.press('Shift+Tab')
  await expect(phone.locator(':focus')).toHaveCount(0)
  await phone.getByRole('button', { name: 'Cancel' }).press('Escape')
  await expect(phone.getByRole('alertdialog')).toBeHidden()
  await expect(deleteButton).toBeFocused()
})

async function listViolations({ page }: AppDriver, selector: string) {
  // Legacy mode does not open a second page for each analysis; the simulator has no frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .include(selector)
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

/** Runs in the page. */
function listLayoutDefects(phone: HTMLElement) {
  const defects: string[] = []
  const textNodes = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT)
  const range = document.createRange()
  while (textNodes.nextNode()) {
    for (const { 0: word, index } of textNodes.currentNode.textContent!.matchAll(/\w+/g)) {
      range.setStart(textNodes.currentNode, index)
      range.setEnd(textNodes.currentNode, index + word.length)
      const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top))
      if (lineTops.size > 1) defects.push(`Split word: ${word}`)
    }
  }
  const screenRight = phone.getBoundingClientRect().right - phone.clientLeft
  for (const button of phone.querySelectorAll('button:not([aria-hidden] *)')) {
    if (button.getBoundingClientRect().right > screenRight)
      defects.push(`Overflow: ${button.textContent}`)
  }
  return defects
}
