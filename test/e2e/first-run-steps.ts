import type { AppDriver } from '@/test/e2e/fixtures'

/** The shortest path to Home: first run passes over the steps of permissions already granted. */
export async function completeFirstRun(app: AppDriver, outcome: 'granted' | 'skipped') {
  const startButton = app.phone.getByRole('button', { name: 'Get started' })
  await startButton.waitFor()
  if (outcome === 'granted') await grantAllPermissions(app)
  await startButton.click()
  if (outcome === 'skipped') await app.phone.getByRole('button', { name: 'Skip the rest' }).click()
  await app.phone.getByRole('tab', { name: 'Home' }).waitFor()
}

async function grantAllPermissions({ phone, panel }: AppDriver) {
  const isPanelCollapsed = await panel.isHidden()
  if (isPanelCollapsed) await phone.getByRole('button', { name: 'Open simulator' }).click()
  await panel.getByRole('button', { name: 'Allow all' }).click()
  if (isPanelCollapsed) await panel.getByRole('button', { name: 'Close simulator' }).click()
}
