import { createPhraseSelector } from '@/lib/remarks/phrase-selector'
import { formatSensorRemark, SENSOR_PHRASINGS } from '@/lib/remarks/sensor-phrases'
import { launchRuntime } from '@/test/support/runtime'

test.each([
  [{ kind: 'floor', deltaM: 5.8, relAltM: 6.1 }, /\b6 metres up\b(?!.*\bdown\b)/],
  [{ kind: 'floor', deltaM: -18.9, relAltM: -18.9 }, /\b19 metres down\b(?!.*\bup\b)/],
  [{ kind: 'floor', deltaM: -3, relAltM: 6 }, /3 metres down.*That’s 6 above your reference\.$/],
  [{ kind: 'floor', deltaM: 3, relAltM: -4.2 }, /3 metres up.*That’s 4 below your reference\.$/],
  [{ kind: 'floor', deltaM: -6, relAltM: -0.3 }, /6 metres down.*level with your reference/],
  [{ kind: 'shake', peakG: 3 }, /look around you|check your surroundings/i],
  [{ kind: 'magnet', deltaUT: 80 }, /magnet or (some )?metal[^.]*\?/],
])('at least five phrasings of %j each match %s', (event, expectedPattern) => {
  const phrasings = SENSOR_PHRASINGS[event.kind]
  const texts = new Set(phrasings.map((phrasing) => formatSensorRemark(phrasing, event)))
  expect(texts.size).toBe(phrasings.length)
  expect(texts.size).toBeGreaterThanOrEqual(5)
  for (const text of texts) expect(text).toMatch(expectedPattern)
})

test('a phrasing does not repeat across a restart', async () => {
  const { runtime } = await launchRuntime()
  const selections = []
  for (let launchIndex = 0; launchIndex < 4; launchIndex++) {
    const selector = createPhraseSelector(runtime.database)
    await selector.start()
    selections.push(selector.selectPhrasing('shake', ['a', 'b', 'c']))
  }
  expect(selections).toEqual(['a', 'b', 'c', 'a'])
})
