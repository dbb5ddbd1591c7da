import { REMARK_KINDS } from '@/db/remarks'
import { getSilenceReason, isInQuietHours } from '@/lib/remarks/silence'
import { HOUR_MS } from '@/lib/utils/time'

const NOON_MS = Date.parse('2027-01-07T12:00Z')
const NO_SILENCE = { quietStart: null, quietEnd: null, snoozedAt: null, isTravelling: false }
const SUMMER_TIME_START_MS = Date.parse('2027-03-28T01:00Z')

const createLondonClock = (epochMs: number) => ({
  getEpochMs: () => epochMs,
  getUtcOffsetMinutes: (atMs: number) => (atMs >= SUMMER_TIME_START_MS ? 60 : 0),
})

const listSilencedKinds = (conditions) =>
  REMARK_KINDS.filter((kind) =>
    getSilenceReason(createLondonClock(NOON_MS), { ...NO_SILENCE, ...conditions }, kind)
  )

test.each([
  ['2027-01-07T21:59:59Z', false],
  ['2027-01-07T22:00:00Z', true],
  ['2027-01-08T00:00:00Z', true],
  ['2027-01-08T06:59:59Z', true],
  ['2027-01-08T07:00:00Z', false],
  ['2027-03-28T05:59:59Z', true],
  ['2027-03-28T06:00:00Z', false],
])('quiet hours from 22:00 to 7:00 in London at %s: %s', (time, expected) => {
  const quietHours = { quietStart: 22 * 60, quietEnd: 7 * 60 }
  expect(isInQuietHours(createLondonClock(Date.parse(time)), quietHours)).toBe(expected)
})

test.each([
  ['nothing', {}, []],
  ['quiet hours', { quietStart: 720, quietEnd: 721 }, REMARK_KINDS],
  ['quiet hours that have just ended', { quietStart: 600, quietEnd: 720 }, []],
  ['a snooze', { snoozedAt: NOON_MS - HOUR_MS + 1 }, ['floor', 'shake', 'magnet', 'placeExit']],
  ['a snooze an hour old', { snoozedAt: NOON_MS - HOUR_MS }, []],
  ['a snooze stored in the future', { snoozedAt: NOON_MS + 1 }, []],
  ['travelling', { isTravelling: true }, ['floor', 'shake', 'magnet']],
])('the kinds silenced by %s', (_name, conditions, expectedKinds) => {
  expect(listSilencedKinds(conditions)).toEqual(expectedKinds)
})
