import type { AppDriver } from '@/test/e2e/fixtures'

export async function completeFirstRun({ phone }: AppDriver, _outcome: 'granted' | 'skipped') {
  await phone.getByRole('tab', { name: 'Home' }).waitFor()
}
