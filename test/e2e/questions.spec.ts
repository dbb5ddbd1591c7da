import { expect, test } from '@/test/e2e/fixtures'

test('acceptance 6: in airplane mode the summary says "weather unavailable" with the other values', async ({
  launchApp,
  context,
  baseURL,
}) => {
  const requestedOrigins = new Set<string>()
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin))
  const { phone, panel, utterances } = await launchApp()
  const bubble = phone.getByTestId('speech-bubble')
  const statusButton = phone.getByRole('button', { name: 'How are things now?' })
  const airplaneMode = panel.getByRole('switch', { name: 'Airplane mode' })

  await airplaneMode.click()
  await statusButton.click()
  await expect(utterances.first()).toContainText(
    /your reference.*north-east.*steps.*weather unavailable/
  )
  await expect(bubble).toContainText('weather unavailable')

  await test.step('online, the weather is attributed and no other host is contacted', async () => {
    await airplaneMode.click()
    await statusButton.click()
    await expect(utterances.first()).toContainText('12 degrees with rain')
    await expect(bubble.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible()
    expect([...requestedOrigins]).toEqual([baseURL])
  })
})

test('acceptance 7: without the model, a typed question gets a compass answer with the "Rules" badge', async ({
  launchApp,
}) => {
  const { phone, remarkRows, utterances } = await launchApp()
  const bubble = phone.getByTestId('speech-bubble')
  const field = phone.getByRole('textbox', { name: 'Ask Pearl' })

  await field.fill('which way am I facing')
  await field.press('Enter')
  await expect(bubble).toContainText(/“which way am I facing”.*north-east.*Rules/)
  await expect(remarkRows.first()).toContainText(/which way am I facing.*north-east.*Rules/)
  await expect(utterances.first()).toContainText('north-east')
  await expect(field).toHaveValue('')

  await test.step('a suggestion survives a slow press', async () => {
    await field.click()
    await phone.getByRole('button', { name: 'Do I need an umbrella?' }).click({ delay: 300 })
    await expect(bubble).toContainText(/“Do I need an umbrella\?”.*rain/)
    await expect(phone.getByRole('group', { name: 'Suggested questions' })).toBeHidden()
  })
})

test('a dictated question is transcribed live and answered by the model', async ({ launchApp }) => {
  const { page, phone, panel, remarkRows, utterances } = await launchApp()
  await panel.getByRole('combobox', { name: 'Stand-in model' }).selectOption('available')
  await panel.getByRole('textbox', { name: 'Phrase to dictate' }).fill('how high up am I')

  await phone.getByRole('button', { name: 'Ask by voice' }).click()
  await expect(phone.getByTestId('live-transcript')).toHaveText('Listening…')
  // The partial transcript is brief, so it is checked on every frame from before the press.
  await Promise.all([
    page.waitForFunction(() =>
      document.querySelector('[data-testid=live-transcript]')?.textContent?.startsWith('how')
    ),
    panel.getByRole('button', { name: 'Dictate' }).click(),
  ])
  await expect(remarkRows.first()).toContainText(/how high up am I.*your reference.*Generated/)
  await expect(utterances.first()).toContainText('your reference')
})
