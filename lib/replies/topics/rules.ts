/**
 * Each pattern is a regular expression that matches whole words of a clause from `parseClauses`,
 * where "we" has become "i", "which" has become "what", and contractions are expanded.
 */
export interface TopicRule {
  /** Unambiguous: they match whatever else the clause contains. */
  phrases: string[]
  /** Have other senses: they match only if every other word is neutral or belongs to the topic. */
  keywords: string[]
  /** As `keywords`, and only if nothing else matches the clause. The first topic to match wins. */
  weakKeywords: string[]
  /** Words that belong to the topic, besides those in its patterns. */
  contextWords: string
}

const I_AM = '(am i|i am)'
const I_HAVE = '(have i|i have|did i|i did|i)'
const COMPASS_POINT = '((north|south)(east|west)?|east|west)(wards?|bound)?'
const SKY =
  '(rain|raining|rainy|rained|snow|snowing|snowy|drizzle|drizzling|drizzly|sleet|sleeting|hail|hailing|sunny|sunshine|cloudy|overcast|windy|breezy|fog|foggy|misty|frost|frosty|icy|storms?|stormy|thunder|thundering|thunderstorms?|lightning|humid|muggy|(pouring|chucking|bucketing|tipping)( it)? down)'
const WARMTH = '(hot|hotter|cold|colder|warm|warmer|chilly|nippy|freezing|mild|scorching)'
const OUTSIDE = '(outside|outdoors|out there|out today|out$)'
const NEED =
  '(need|want|take|taking|bring|bringing|grab|pack|carry|wear|put on|without)( an?| my| the| some)?'
const STOREY = '(floors?|storeys?|story|stories|levels?|flights?)'

export const TOPIC_RULES = {
  status: {
    phrases: ['how are things( now| today| looking| going)*$', 'sitrep'],
    keywords: ['how (are|is) (things|everything|it all)', 'how things (are|stand)'],
    weakKeywords: [
      'status|summary|summarise|summarize|overview|rundown|lowdown|briefing|recap|situation|stats',
      '(an?|any|quick|full) (update|report)|^(update|report)( me)?$|state of (things|play)',
      'how (is it going|goes it|am i doing|am i getting on|do things (look|stand))',
      'what is (going on|happening|new|up|the latest)( now| today| here| around me| around here)*$',
      'brief me|fill me in|catch me up|sum( it| things)? up|up to (speed|date)|tell me everything',
      '(everything|all|things) (alright|all right|ok|okay|fine|good|well)|anything (new|to report)',
      'readings|sensors|what (do )?you (know|sense)$',
    ],
    contextWords: 'sensor overall general',
  },
  height: {
    phrases: [
      `how (high|low|far (up|down|above|below))( up| down)? ${I_AM}`,
      `how (high|far (up|down))( up)? ${I_HAVE} (gone|go|come|climbed|climb)`,
      `what (floor|storey|height|altitude|elevation) (${I_AM}|is this$)`,
      '(my|relative|current) (altitude|elevation)|(relative|current) height|altimeter',
      `how many ${STOREY}( of stairs)?( up| down)? (${I_AM}|${I_HAVE} (climbed|climb|gone|go|come))`,
      '(above|below)( the| my)? (reference|baseline)',
    ],
    keywords: [
      'altitude|elevation|heights?|upstairs|downstairs|underground|(sea|ground|street) level',
      `climb|climbed|climbing|ascended|ascent|descend|descended|descent|uphill|downhill|vertical`,
      `(metres?|meters?|feet|far|${STOREY}) (up|down|above|below|high|higher|lower)`,
      '(what|ground|top|first|second|third|same|another|different|current) (floor|storey)',
      'floors|storeys|off the ground|(above|below)( the)? ground',
    ],
    weakKeywords: [
      `how (high|low|deep)|high up|up high|low down|${I_AM}( any| much)? (high|higher|lower|above|below)|higher or lower`,
      `(gone|go|went|going|come|came|moved?) (up|down|higher|lower)|up or down`,
      `what (level|story) ${I_AM}|^(my )?floor( number| level)?$|basement`,
    ],
    contextWords:
      'building stairs lift elevator escalator hill point start started starting began where gain gained lost difference compared',
  },
  direction: {
    phrases: [
      `(what (way|direction)|where) (${I_AM}|is (my|the|this) phone) (facing|pointing|pointed|heading|headed|looking|turned)`,
      `what (way|direction) ${I_AM}`,
      `${I_AM} (facing|pointing|heading|headed|looking|going|walking)( due| towards?| to the)? ${COMPASS_POINT}`,
      `(what (way|direction)|where) is( magnetic| true| due)? ${COMPASS_POINT}( from here| now)?$`,
      'compass (heading|bearing|direction|reading|point|say|says)|magnetic north',
    ],
    keywords: [
      `direction|compass|bearings?|orientation|oriented|azimuth|${COMPASS_POINT}`,
      'facing|pointing|(my|the|current|what) heading|^heading( now)?$|what way do i face',
    ],
    weakKeywords: [
      `heading|headed|my course$|(going|walking) the (right|wrong) way|what way( now| is this)?$|where ${I_AM} going$`,
    ],
    contextWords: 'degrees side cardinal travel travelling traveling moving walk',
  },
  steps: {
    phrases: [
      `(many|enough) (steps|paces) ${I_HAVE} (taken|done|walked|walk|managed|clocked|racked)`,
      `(how many|number of) (steps|paces) (since|this|during|while|on my|${I_HAVE} (take|do|got|get))`,
      '(step|steps) (count|counter|total|tally|goal)|stepcount|pedometer|steps (today|so far)',
      `how (far|much) ${I_HAVE}( been)? (walked|walk|walking)`,
    ],
    keywords: ['steps|paces|footsteps|strides'],
    weakKeywords: [
      '^step$|many step|walked|(walk|walking|move|moved|moving) (enough|much|far|a lot)',
      `(much|enough) (walking|exercise)|how active|(been|${I_AM}) active|much ${I_HAVE} moved?`,
      `walking (distance|total)|(how far|distance) ${I_HAVE} (go|gone|come|covered|travelled)`,
    ],
    contextWords:
      'daily target hit reach reached thousand ten k logged counted recorded miles kilometres km',
  },
  weather: {
    phrases: [
      'weather',
      `(is it|it is|it|it be|it going to( be)?|it (supposed?|likely|about|meant) to( be)?|it (started|stopped?|start)|chances? of|looks? like|expect|expecting|there( going to)? be) ${SKY}`,
      `(${WARMTH}|${SKY}|temperature|temp|degrees)( is it| it is| is| like)? ${OUTSIDE}`,
      `(is it|it be) ${WARMTH} (today|tomorrow|tonight)|(outside|outdoor) (temperature|temp)`,
      `${NEED} (umbrella|brolly|raincoat|wellies|waterproofs|sunscreen|suncream)`,
      '(the|todays|tomorrows|weeks|local|day) forecast',
      '(temperature|conditions|climate)( like)? in (?!(the|an?|my|your) )\\S+( \\S+)?$',
      `how ${WARMTH} is it( in \\S+)?( today| now)?$`,
      `is it (${WARMTH}|dry) enough|is it too (${WARMTH}|wet|windy) (to|for)`,
      `(do|will|should|shall) i ${NEED} (coat|jacket) (to|when|if|for my walk|today)`,
    ],
    keywords: [
      `${SKY}|${WARMTH}|forecast|temperature|temp|celsius|centigrade|fahrenheit|humidity`,
      'umbrella|brolly|raincoat|winds?|breeze|clouds?|showers|precipitation|sun (is )?(out|shining)',
      `${NEED}( warm| big| light| winter)? (coat|jacket|jumper|sweater|scarf|gloves|hat|shorts|sunglasses)`,
      `(like|how is it|look|looking|feel|nice|lovely|pleasant|wet|damp|dry|cool|clear|bright|grey|bad|awful|horrible|miserable|grim|doing|conditions)( is it| day)? ${OUTSIDE}`,
    ],
    weakKeywords: [
      'degrees|(is it|it is|it be|it stay) (wet|dry|pouring|spitting|boiling|(above|below) zero)',
      '(it|today) an? (nice|lovely|fine) day',
      '^(what about |how about )?outside$|what (should i|do i|to) wear|sky|conditions',
      'get (wet|soaked|drenched|sunburnt)|(it|to) (freeze|pour)|wrap up|(high|low) (today|tonight|tomorrow)',
    ],
    contextWords:
      'report update speed blowing coming high low below above zero heavy expected predicted due walk stroll run time chance air',
  },
  magnet: {
    phrases: [
      'magnetometer|microteslas?|magnetic (field (strength|here|reading|now)|reading|interference)',
      '(magnets?|metal|magnetic|metallic)( objects?)? (nearby|near (me|here|my)|around (me|here)|close by|(close|next) to (me|my)|in my (pocket|bag|case))',
      '(with|in|affecting|disturbing) the magnetic field$',
    ],
    keywords: [
      'magnets?|magnetic|magnetics|magnetism|magnetised|magnetized|electromagnetic|emf|gauss',
      'metal|metallic|(iron|steel) (nearby|near|around)|field strength|(strong is|strength of) the field|micro teslas?|many teslas?',
    ],
    weakKeywords: ['field'],
    contextWords: 'fields sensor weak high low detector',
  },
  pressure: {
    phrases: [
      'pressure( like)? outside|barometer|barometric|atmospheric pressure|hectopascals?|millibars?|hpa',
    ],
    keywords: ['pressure'],
    weakKeywords: ['mbar|kpa|pascals'],
    contextWords:
      'air atmosphere ambient high low rising falling dropping dropped steady outside room sensor',
  },
  shake: {
    phrases: [
      '(last|latest|recent) (shake|jolt|tremor)|(was|is) that an? (earthquake|quake|tremor)',
    ],
    keywords: [
      'shakes?|shaken|shaking|shook|jolts?|jolted|bumps?|bumped|tremors?|earthquake|quake',
      'vibrations?|acceleration|accelerometer|g forces?|many gs?|(drop|dropped) (you|(my|the) phone)',
      'phone (fall|fell|fallen|(been |get |got )?(dropped|knocked))',
    ],
    weakKeywords: ['(that|last|the) (impact|shock|knock|thud|rattle|wobble)|you feel that$'],
    contextWords: 'hard hardest strong strongest big biggest bad peak when long ago time ground',
  },
  place: {
    phrases: ['where am i( now| at| located)*$|^(what is )?my( current)? (location|whereabouts)$'],
    keywords: [
      `${I_AM}( back)?( at| in| near| inside)?( the| my)? (home|work|office)`,
      '(my|current|what) (location|position)|what( saved| registered)? place (is this|am i)',
    ],
    weakKeywords: [
      'where i am|where is (this|here)|^location|my whereabouts|coordinates|locate me|(this|current) place|^place$',
      '(my|saved|registered|known) places?|i (left|leave) (home|work)|(am i|i am) lost',
      '^am i at( the| my)? \\S+( house| place)?( now| yet)?$',
    ],
    contextWords: 'called name gps map located precise',
  },
} satisfies Record<string, TopicRule>

export type Topic = keyof typeof TOPIC_RULES

/** Uses of a topic word in another sense that the surrounding words would not reveal. */
export const IDIOMS = [
  'under the weather|weather (the|a|this) storm|fair weather|rain check|take by storm',
  `(my|a|your) temperature|a cold( now)?$|(${I_AM}|are you|you are|i look) (hot|cool)$|are you ${WARMTH}`,
  '(status|temperature) of (?!the air)\\S+|its( current)? status|how (do|would|to)( you| i)? say .*',
  'under( \\S+){0,3} pressure|no pressure',
  '(next|first|last|what) steps|what are the steps$|steps (to|for) (?!today|date|the day|me$)\\S+',
  `where (is|are|did i \\S+) my (?!phone (facing|pointing))\\S+|one direction|${I_AM} high$`,
  'shake (it off|it up|things up|on it)|(me|want|like|make|get) a shake|(heavy|like|play) metal',
  '(what is an?|what are|how do|how does an?) (magnets?|compass|barometer|pedometer|earthquake)',
  '(heading|headed) (home|out|off|to)|(sales|economic|financial|budget) forecast',
]
