import { expect, test } from '@/test/e2e/fixtures'

const EMPTY_TEXT = 'No places yet — add where you are'

test('acceptance 1: a fresh install has no places and no walks', async ({ launchApp }) => {
  const { phone, openTab } = await launchApp({ firstRun: 'skipped' })
  await openTab('Places')
  await expect(phone.getByText(EMPTY_TEXT)).toBeVisible()
  await openTab('Log')
  await phone.getByText('Walks', { exact: true }).click()
  await expect(phone.getByText('No walks recorded')).toBeVisible()
})

test('acceptance 5: walking 200 m from Home gives one exit remark', async ({ launchApp }) => {
  const { phone, openTab, runScenario, utterances, remarkRows } = await launchApp()
  await openTab('Places')
  await phone.getByRole('button', { name: 'Add where I am' }).click()
  await phone.getByLabel('Name').fill('Home')
  await phone.getByRole('button', { name: 'Save' }).click()
  await expect(phone.getByTestId('place-row')).toHaveText('Home150 mHere')

  await runScenario('Walk away 200 m')
  await expect(phone.getByTestId('place-row')).toContainText('Away')
  await expect(utterances).toHaveText([/Leaving Home.*forgotten anything/])
  await openTab('Home')
  await expect(remarkRows).toHaveText([/Leaving Home/])
})

test('the place form explains bad input and keeps what was typed', async ({ launchApp }) => {
  const { page, phone, openTab, pressButton } = await launchApp()
  const nameField = phone.getByLabel('Name')
  await openTab('Places')
  await pressButton('Add where I am')

  for (const [text, message] of [
    ['   ', 'Give this place a name.'],
    ['x'.repeat(41), 'Keep the name to 40 characters.'],
  ]) {
    await nameField.fill(text)
    await pressButton('Save')
    await expect(phone.getByRole('alert')).toHaveText(message)
    await expect(nameField).toHaveValue(text)
  }

  const name = `Nan's "家" 🏡 بيت; --`
  await nameField.fill(name)
  await pressButton('Back')
  await pressButton('Keep editing')
  await pressButton('Radius: more')
  await pressButton('Save')
  const row = phone.getByTestId('place-row')
  await expect(page).toHaveURL('/places')
  await page.reload()
  await expect(row).toContainText(`${name}160 m`)

  await row.click()
  await nameField.fill('Discarded')
  await pressButton('Back')
  await pressButton('Discard')
  await row.click()
  await expect(nameField).toHaveValue(name)
  await pressButton('Delete place')
  await phone.getByRole('alertdialog').getByRole('button', { name: 'Delete place' }).click()
  await expect(phone.getByText(EMPTY_TEXT)).toBeVisible()
})
