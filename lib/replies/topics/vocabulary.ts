/** Words that say nothing about the subject of a question. */
export const NEUTRAL_WORDS = splitWords(`
  a able about according after afternoon afterwards again ago ahead all already alright also am
  amount an another any anything anyway anywhere approximate are area around as ask at aware away
  back be been before behind being beside best bit breakfast by can cannot cant change changed
  changes check close compared confirm could count curious current data day days details detect
  detected detecting did didnt dinner do does doing done dont down earlier else enough estimate
  evening ever explain far feel feeling felt few figure find finding for from get getting give go
  going gone good got guess had happen happened has have havent having help here hour hours how i
  idea if in info information into is isnt it itself kind know last lately later latest less let
  level levels like likely little look looking looks lot love lunch lunchtime made many may me mean
  measure measured measurement midnight might mind mine minute minutes moment month more morning
  most much must my myself near nearby nearly need next night no noon normal not notice noticed now
  number odd of off ok okay on one or out over phone pick picking present question quick read
  reading readings recent recently reckon register registered remind report right round said say
  saying says sec second seconds see seem seems sense sensed sensing sensor sensors shall should
  show showing since sitting so some something somewhere soon sort speak spot standing status stood
  strange stuff suppose supposed sure take taken tell telling than that the then there these think
  this those though till to today todays tomorrow tonight too took total until unusual up update
  usual value vicinity want wanted was wasnt week weekend weird well were what when where
  whereabouts whether while will wise with woke wonder wondering wont would yes yesterday yet you
  your
`)

/** Removed before matching, so that they cannot split a phrase. */
export const FILLER_WORDS = splitWords(`
  actually ah approx approximately bloody cheers currently damn darling dear eh er erm even exact
  exactly hello hey hi hiya hmm honestly just kindly lol mate maybe oh oi pearl perhaps please pls
  plz precisely pretty quickly quite rather really roughly sorry still thank thanks thx uh um umm
  very yo
`)

/** Contractions (without apostrophes), abbreviations, and typos that the spelling rules miss. */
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
    wheather: 'weather',
  })
)

/**
 * Applied in order: grammar after "we" became "i", emphasis, dictation homophones, then phrases
 * that would match two topics.
 */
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
  [/\bwind direction\b|\b(way|direction) (is|of) the wind\b/g, 'the wind'],
  [/\bmagnetic north\b/g, 'north'],
  [/\bpressure like outside\b/g, 'pressure'],
]

/** English words that are one typing error away from a topic word, and are never corrected. */
export const PROTECTED_WORDS = splitWords(`
  aptitude beating blood bumper chilli climber decent eats fading fiercest flaw flood floods flour
  freeing frog hauling header hearing hitter lighting meal metallica musty nappy pace painting
  placed pressured reigning ruined ruining sake shame shots shower showing snake snakes stars
  starts states statue statues stays steep stops stores stork tempo walker ware wear weigh wendy
  witch
`)

export function splitWords(text: string): string[] {
  return text.match(/[a-z]+/g) ?? []
}
