/** Words that say nothing about the subject of a question. */
export const NEUTRAL_WORDS = splitWords(`
  a about after afternoon again ago ahead all already alright also am amount an another any anything
  anywhere are around as ask at away back be been before being bit by can cannot cant change changed
  changes check close could count current curious day detect detected detecting did didnt do does
  doing done dont down earlier else enough evening ever far feel feeling felt few find for from get
  getting give go going gone good got had happen happened has have having help here how i idea if in
  info information into is isnt it kind know last lately latest let level levels like likely look
  looking looks lot love made many may me mean measure measured measurement might mind minute moment
  month more morning much must my near nearby nearly need next night no normal not notice noticed
  now number odd of off ok okay on one or out over phone pick picking present quick read reading
  recent recently reckon remind report right said say saying says see seem seems sense sensing shall
  should show since so some something soon sort speak standing status strange sure take taken tell
  than that the then there these think this those to today todays tomorrow tonight too took total
  unusual up update usual value want wanted was week weekend weird were what whether will with
  wonder wondering would yes yesterday yet you your later
`)

/** Removed before matching, so that they cannot split a phrase. */
export const FILLER_WORDS = splitWords(`
  actually ah approx approximately bloody cheers currently damn darling dear eh er erm even exact
  exactly hello hey hi hiya hmm honestly just kindly lol mate maybe oh oi pearl perhaps please pls
  plz precisely pretty quickly quite rather really roughly sorry still thank thanks thx uh um umm
  very yo
`)

/** Contractions (without apostrophes), abbreviations, and typos too short to correct by rule. */
export const WORD_REPLACEMENTS = new Map(
  Object.entries({
    whats: 'what is',
    wats: 'what is',
    hows: 'how is',
    howre: 'how are',
    wheres: 'where is',
    its: 'it is',
    thats: 'that is',
    theres: 'there is',
    itll: 'it',
    im: 'i am',
    ive: 'i have',
    id: 'i would',
    weve: 'i have',
    we: 'i',
    our: 'my',
    us: 'me',
    which: 'what',
    wat: 'what',
    wot: 'what',
    wht: 'what',
    wut: 'what',
    hw: 'how',
    mny: 'many',
    wer: 'where',
    r: 'are',
    u: 'you',
    ur: 'your',
    n: 'and',
    rn: 'now',
    atm: 'now',
    gonna: 'going to',
    wanna: 'want to',
    gimme: 'give me',
    weathers: 'weather is',
    ways: 'way is',
    steppes: 'steps',
  })
)

/** Applied in order: grammar after "we" became "i", emphasis, then dictation homophones. */
export const PHRASE_REPLACEMENTS: readonly [RegExp, string][] = [
  [/\bare i\b/g, 'am i'],
  [/\bi are\b/g, 'i am'],
  [/ (on earth|the (hell|heck)|do you (think|reckon)|would you say)\b/g, ''],
  [/\b(right now|at the (moment|minute))\b/g, 'now'],
  [/\b(the|todays) whether\b|^whether(?=$| today| now| report| forecast| like)/g, 'weather'],
  [/\b(what|witch) (way|weigh|whey)\b/g, 'what way'],
  [/\bwitch (?=direction|floor)/g, 'what '],
  [/\b(were|wear|ware|whereabouts) am i\b/g, 'where am i'],
  [/\bwhat (flour|flaw) am i\b/g, 'what floor am i'],
  [/\bit reigning\b/g, 'it raining'],
  [/\bout side\b/g, 'outside'],
  [/\bwind direction\b|\b(way|direction) (is|of) the wind\b/g, 'wind'],
]

/** English words that are one typing error away from a topic word, and are never corrected. */
export const PROTECTED_WORDS = splitWords(`
  flour flaw witch weigh whey wear ware reigning stops steep
`)

export function splitWords(text: string): string[] {
  return text.match(/[a-z]+/g) ?? []
}
