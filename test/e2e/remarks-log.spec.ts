import { executeSql } from '@/test/e2e/execute-sql'
import { expect, test } from '@/test/e2e/fixtures'
import { createRemarksStatement } from '@/test/support/seed-statements'

test('the remarks log updates, pages, filters and clears', async ({ launchApp }) => {
  const app = await launchApp()
  const { page, phone, remarkRows } = app
  await phone.getByRole('button', { name: 'See all' }).click()
  await expect(phone.getByText('No remarks yet')).toBeVisible()

  await test.step('a new remark appears at the top', async () => {
    await executeSql(app, createRemarksStatement(120, Date.now()))
    await app.runScenario('Shake')
    await expect(remarkRows.filter({ hasText: /Shake.* g/ })).toBeInViewport({ ratio: 0.99 })
  })

  await test.step('scrolling loads every page', async () => {
    await phone.hover()
    await expect(async () => {
      await page.mouse.wheel(0, 4000)
      await expect(phone.getByText('Remark number 1,')).toBeInViewport({ timeout: 200 })
    }).toPass({ intervals: [50] })
  })

  await test.step('a filter lists one kind, from its newest remark', async () => {
    await phone.getByRole('radio', { name: 'Magnet' }).click()
    await expect(remarkRows.getByText('Remark number 115,')).toBeInViewport()
    await expect(remarkRows.filter({ hasNotText: 'Magnet' })).toHaveCount(0)
  })

  await test.step('Clear asks first, then deletes every kind', async () => {
    const clearButton = phone.getByRole('button', { name: 'Clear', exact: true })
    await clearButton.click()
    await phone.getByRole('button', { name: 'Cancel' }).click()
    await expect(remarkRows.first()).toBeVisible()
    await clearButton.click()
    await phone.getByRole('button', { name: 'Clear all remarks' }).click()
    await phone.getByRole('radio', { name: 'All' }).click()
    await expect(phone.getByText('No remarks yet')).toBeVisible()
    await expect(clearButton).toBeHidden()
  })
})
