import type { Topic } from '@/lib/replies/topics/rules'

export const UNKNOWN_TOPIC_REPLY = "I can't tell that, dear."

type StatusTemplate = (height: string, direction: string, steps: string) => string

/** Every list in this file has one entry per index, so one selection varies a whole reply. */
export const PHRASING_INDEXES = [0, 1, 2, 3, 4] as const

type Phrasings<Phrasing> = readonly [Phrasing, Phrasing, Phrasing, Phrasing, Phrasing]

export const STATUS_TEMPLATES: Phrasings<StatusTemplate> = [
  (height, direction, steps) => `You’re ${height} and facing ${direction}, with ${steps}.`,
  (height, direction, steps) => `You’re facing ${direction}, ${height}, and you’ve taken ${steps}.`,
  (height, direction, steps) => `After ${steps}, you’re ${height}, facing ${direction}.`,
  (height, direction, steps) => `I make it ${steps}, and you’re ${height}, facing ${direction}.`,
  (height, direction, steps) =>
    `You’re ${height}, you’re facing ${direction}, and that’s ${steps}.`,
]

export type AsideKind = Topic | 'wetWeather' | 'coldWeather' | 'missingValue' | 'outOfRange'

export const ASIDES: Record<AsideKind, Phrasings<string>> = {
  status: [
    'That’s your lot, dear.',
    'Carry on.',
    'Now you know.',
    'Nothing gets past me.',
    'Well, you did ask.',
  ],
  height: [
    'Give or take, dear.',
    'Do watch your step.',
    'I feel it in my shell.',
    'So the air tells me.',
    'Roughly, mind.',
  ],
  direction: [
    'Eyes front, dear.',
    'Not lost, are we?',
    'So the compass says.',
    'I hope that was the plan.',
    'Do look where you’re going.',
  ],
  steps: [
    'Not that I’m counting.',
    'I’ve taken none, myself.',
    'There’s always room for more.',
    'Sensible shoes, I hope.',
    'Someone has to keep track, dear.',
  ],
  magnet: [
    'I notice these things, dear.',
    'So my spectacles tell me.',
    'Roughly, mind.',
    'I do keep an eye on it.',
    'Since you ask.',
  ],
  pressure: [
    'I feel it in my shell.',
    'I’ve known worse at sea.',
    'Give or take, dear.',
    'So the barometer says.',
    'We’re bearing up.',
  ],
  shake: [
    'Gently does it, dear.',
    'I do notice these things.',
    'Mind my spectacles.',
    'I’m not a maraca.',
    'Steady as you go.',
  ],
  place: [
    'As far as I can tell, dear.',
    'Not that I’m prying.',
    'I do like to keep track.',
    'I thought you’d know.',
    'Since you ask.',
  ],
  weather: [
    'Dress accordingly, dear.',
    'So I’m told.',
    'A window would confirm it.',
    'It may not last.',
    'Make of that what you will.',
  ],
  wetWeather: [
    'Take an umbrella, dear.',
    'You’ll want an umbrella.',
    'Lovely for a scallop, less so for you.',
    'Don’t come home soaked.',
    'Something waterproof, I think.',
  ],
  coldWeather: [
    'Wrap up, dear.',
    'You’ll want a coat.',
    'Don’t forget your scarf.',
    'Button up.',
    'I’m staying in my shell.',
  ],
  missingValue: [
    'I won’t guess, dear.',
    'I do have my limits.',
    'It can’t be helped.',
    'Most inconvenient.',
    'I shan’t make it up.',
  ],
  outOfRange: [
    'I only know about here and now, dear.',
    'That’s here and now, mind.',
    'Here and now is all I can do.',
    'Beyond here and now, I can’t say.',
    'I deal in here and now only.',
  ],
}
