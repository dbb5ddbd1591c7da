import { completeFirstRun } from '@/test/e2e/first-run-steps'
import { test as baseTest, expect, type Page } from '@playwright/test'

export { expect }

function createAppDriver(page: Page) {
  const phone = page.getByRole('main', { name: 'Phone' })
  const panel = page.getByRole('complementary', { name: 'Simulator' })
  return {
    page,
    phone,
    panel,
    /** What the phone has said aloud, newest first. */
    utterances: panel.getByTestId('utterance'),
    /** The remark rows of the visible screen, newest first. */
    remarkRows: phone.getByTestId('remark-row').filter({ visible: true }),
    openTab: (name: string) => phone.getByRole('tab', { name }).click(),
    pressButton: (name: string | RegExp) =>
      phone.getByRole('button', { name, exact: true }).click(),
    /** Presses a scenario button and waits until the simulator is back at 1x. */
    async runScenario(name: string) {
      await panel.getByRole('button', { name, exact: true }).click()
      await expect(panel.getByLabel('Simulation status')).toHaveText('Real time', {
        timeout: 60_000,
      })
    },
  }
}

export type AppDriver = ReturnType<typeof createAppDriver>

interface LaunchOptions {
  /** `pending` stays on the first screen of first run. */
  firstRun?: 'granted' | 'skipped' | 'pending'
}

/** Opens a fresh install of the app in the simulator. */
async function openApp(page: Page, { firstRun = 'granted' }: LaunchOptions = {}) {
  await page.goto('/')
  const app = createAppDriver(page)
  if (firstRun !== 'pending') await completeFirstRun(app, firstRun)
  return app
}

/** Every test also fails on an error or warning in the page, or on a request to another host. */
export const test = baseTest.extend<{ launchApp(options?: LaunchOptions): Promise<AppDriver> }>({
  launchApp: async ({ page, context, baseURL }, provideFixture) => {
    const pageErrors: (Error | string)[] = []
    const foreignUrls: string[] = []
    page.on('pageerror', (error) => pageErrors.push(error))
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) pageErrors.push(message.text())
    })
    context.on('request', (request) => {
      const url = new URL(request.url())
      if (url.protocol !== 'data:' && url.origin !== baseURL) foreignUrls.push(url.href)
    })
    await provideFixture((options) => openApp(page, options))
    expect(pageErrors).toEqual([])
    expect(foreignUrls).toEqual([])
  },
})
