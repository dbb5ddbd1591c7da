/**
 * Each pattern is a regular expression that matches whole words of a clause from `parseClauses`,
 * where "we" has become "i", "which" has become "what", and contractions are expanded.
 */
interface TopicRule {
  /** Match whatever else the clause contains, except within one of the `EXCLUSIONS`. */
  keywords: string[]
  /**
   * Usually have another sense. They match only a clause without keywords whose other words are all
   * in `NEUTRAL_WORDS`. The first topic to match wins.
   */
  weakKeywords: string[]
}

const I_AM = '(am i|i am)'
const I_HAVE = '(have i|i have|did i|i did|i)'
const COMPASS_POINT = '((north|south)(east|west)?|east|west)(wards?|bound)?'
const TEMPERATURE_ADJECTIVE = '(hot|hotter|cold|colder|warm|warmer|freezing|mild|scorching|boiling)'
const OUTDOORS_SUFFIX =
  '(( \\S+){0,3} (outside|outdoors)|( is it| it is| day)? out( there| today|$))'
const CLOTHING_VERB =
  '(need|want|take|taking|bring|bringing|grab|pack|carry|wear|put on|leave|without)( an?| my| the| some)?'
const FLOOR_NOUN = '(floors?|storeys?|story|stories|levels?|flights?)'

export const TOPIC_RULES = {
  status: {
    keywords: ['how (are|is) (things?|tricks|everything|it all)|how things (are|stand)|sitrep'],
    weakKeywords: [
      'status|summary|summarise|summarize|overview|rundown|lowdown|briefing|recap|situation|stats',
      '(an?|any|quick|full) (update|report)|^(update|report)( me)?$|state of (things|play)',
      'how (is it going|goes it|am i doing|am i getting on|do things (look|stand))|full picture',
      'what is (going on|happening|occurring|new|up|the latest)( now| today| here| around( me)?)*$',
      'brief me|fill me in|catch me up|sum( it| things)? up|up to (speed|date)|(tell|give) me everything',
      '(everything|all|things) (alright|all right|ok|okay|fine|good|well)',
      'anything (new|to report|i should know)|readings|sensors|what (do )?you (know|sense)$',
    ],
  },
  height: {
    keywords: [
      'heights?|altitude|elevation|altimeter|(sea|ground|street) level',
      `how (high|low|far (up|down|above|below))( \\S+){0,4} (${I_AM}|${I_HAVE} (gone|go|come|climbed|climb))`,
      'how (high|low|far (up|down))( up| down)? is this|(above|below)( the| my)? (reference|baseline)',
      `(what|many|ground|top|first|second|third|same|another|different|current) (floors?|storeys?)`,
      `(${FLOOR_NOUN}|stairs|metres|meters|feet)( \\S+){0,3} (climb|climbed)|${I_AM} (upstairs|downstairs|underground|higher|lower)`,
      `(metres?|meters?|feet|floors?|storeys?) (up|down|above|below|higher|lower)`,
      '(up|down) \\S+ (floors?|storeys?)',
      '(lift|elevator|escalator|stairs)( \\S+){0,2} (up|down)',
    ],
    weakKeywords: [
      'upstairs|downstairs|underground|basement|uphill|downhill|vertical|floors|storeys',
      'climb|climbed|climbing|ascended|ascent|descend|descended|descent',
      `(far|${FLOOR_NOUN}) (up|down|above|below|high|higher|lower)|(off|above|below)( the)? ground`,
      `how (high|low|deep)|high up|up high|low down|higher or lower|(metres?|meters?|feet) high`,
      `${I_AM}( any| much)? (high|higher|lower|above|below)`,
      '(gone|go|went|going|come|came|moved?) (up|down|higher|lower)|up or down',
      `(what|many) ${FLOOR_NOUN}( of stairs)? (${I_AM}|${I_HAVE} (gone|come))|^(my )?floor( number| level)?$`,
    ],
  },
  direction: {
    keywords: [
      'directions?|compass|azimuth|(my|an?|the|current|what) (heading|bearings?)',
      `(what way|where)( \\S+){0,4} (face|facing|pointing|pointed|heading|headed|looking|turned)`,
      `(faces?|facing|pointing|pointed|heading|headed|looking|going|walking|running|driving|travelling)( due| towards?| to)?( the)? ${COMPASS_POINT}`,
      `(what (way|side)|where) is( true| due)? ${COMPASS_POINT}( from here| now)?$|what way ${I_AM}`,
    ],
    weakKeywords: [
      `(point me )?${COMPASS_POINT}|bearings?|orientation|oriented|facing|pointing|heading|headed`,
      `my course$|(going|walking) the (right|wrong) way|what way|where ${I_AM} going$`,
    ],
  },
  steps: {
    keywords: [
      'steps|paces|footsteps|stepcount|pedometer|step (count|counter|total|tally|goal|target)',
      `how (far|much|many \\S+) ${I_HAVE}( been)? (walked|walk|walking|hiked?)|have i walked`,
    ],
    weakKeywords: [
      '^step$|many step|strides|(distance )?walked|(walk|walking|move|moved|moving) (enough|much|far|a lot)',
      `(much|enough) (walking|exercise)|how active|(been|${I_AM}) active|much ${I_HAVE} moved?`,
      `walking (distance|total)|(how far|distance) ${I_HAVE} (go|gone|come|covered|travelled|wandered)`,
    ],
  },
  weather: {
    keywords: [
      'weather|forecast|temperature|temp|humidity|humid|muggy|chilly|nippy|precipitation',
      'rain|raining|rainy|rained|drizzle|drizzling|drizzly|(pouring|chucking|bucketing|tipping|tip)( it)? down',
      'snow|snowing|snowy|sleet|sleeting|hailing|frost|frosty|icy|fog|foggy|misty',
      'sunny|sunshine|sun (is )?(out|shining)|clouds|cloudy|overcast|the wind|windy|breezy|gales?',
      'storms?|stormy|thunder|thundering|thunderstorms?|lightning',
      'umbrellas?|brolly|raincoat|wellies|waterproofs|sunscreen|suncream',
      `${CLOTHING_VERB}( warm| big| light| winter)? (coats?|jackets?|jumper|sweater|scarf|gloves|hat|shorts|sunglasses|thermals)`,
      `(is it|it is|it be|it get|it getting)( too| that| a bit)? ${TEMPERATURE_ADJECTIVE}|how ${TEMPERATURE_ADJECTIVE} (is|will) it|is it (dry enough|too wet)`,
      `(${TEMPERATURE_ADJECTIVE}|degrees|like|how is it|looking|feel|nice|lovely|pleasant|wet|damp|dry|cool|bright|grey|bad|awful|horrible|miserable|grim|doing|conditions)${OUTDOORS_SUFFIX}`,
    ],
    weakKeywords: [
      `${TEMPERATURE_ADJECTIVE}|degrees|celsius|centigrade|fahrenheit|winds?( speed)?|breeze|cloud|showers|hail|sky`,
      '(is it|it is|it be|it stay) (wet|dry|pouring|spitting|(above|below) (zero|freezing))',
      '(it|today) an? (nice|lovely|fine) day|(conditions|climate)(( like)? in .*)?',
      '^(what about |how about )?outside$|(look|clear) outside|what (should i|do i|to) wear',
      'get (wet|soaked|drenched|sunburnt)|(it|to) (freeze|pour)|wrap up|(brightened|cleared) up|(high|low) (today|tonight|tomorrow)',
    ],
  },
  magnet: {
    keywords: [
      'magnets?|magnetic|magnetics|magnetism|magnetised|magnetized|magnetometer|electromagnetic',
      'metal|metallic|(iron|steel) (nearby|near|around)|micro teslas?|microteslas?',
      'field strength|(strong is|strength of) the field',
    ],
    weakKeywords: ['field|emf|gauss|many teslas?'],
  },
  pressure: {
    keywords: ['pressure|barometer|barometric|hectopascals?|millibars?|hpa'],
    weakKeywords: ['mbar|kpa|pascals'],
  },
  shake: {
    keywords: [
      'shakes?|shaken|shaking|shook|jolts?|jolted|tremors?|earthquake|quake|accelerometer|g forces?',
    ],
    weakKeywords: [
      '(how (hard|big|bad|strong) was )?(that |the )?(last )?bumps?|bumped|vibrations?|acceleration|many gs?',
      '(drop|dropped) (you|(my|the) phone)|phone (fall|fell|fallen|(been |get |got )?(dropped|knocked))',
      '(that|last|the) (impact|shock|knock|thud|rattle|wobble)|you feel that$',
    ],
  },
  place: {
    keywords: [
      'where am i( now| then| at| located)*$|my (current|present) (location|position|whereabouts)',
      '(my|saved|registered) places|what( saved| registered)? place (is this|am i)',
    ],
    weakKeywords: [
      `(${I_AM}|i arrived)( back| nearly)?( at| in| near| inside)?( the| my)? (home|work|office)`,
      '(my|current|what)( gps)? (location|position)|^location|my whereabouts|(gps )?coordinates|latitude|longitude|locate me',
      'where i am|where is (this|here)|(this|current|my|saved|registered|known) place|^place$',
      `i (left|leave) (home|work)|${I_AM} lost|^am i at( the| my)? \\S+( house| place)?( now| yet)?$`,
    ],
  },
} satisfies Record<string, TopicRule>

export type Topic = keyof typeof TOPIC_RULES

/** Text in which a keyword does not count: general knowledge, commands, then other senses. */
export const EXCLUSIONS = [
  '^(who|whos|whose|play|order|buy|sing|define|translate|spell|convert|set|add) .*',
  'how (do|would|to)( you| i)? (say|spell) .*|(.* )?(lyrics|recipe|oven|thermostat|bake|roast|cook)( .*)?',
  '(what is an?|what are|how do|how does an?) (magnets?|compass|barometer|pedometer|earthquake)',
  '(height|altitude|elevation|direction|temperature) of (?!(this|here|my|travel|the (air|phone))\\b)\\S+',
  `where (is|are|did i \\S+) my (?!phone (facing|pointing))\\S+|what floor is (the|my) \\S+`,
  'under the weather|weather (the|a|this) storm|fair weather|rain check|take by storm',
  `(my|a|your|body) temperature|a cold( now)?$|(${I_AM}|i look) (hot|cool)$|(are you|you are) ${TEMPERATURE_ADJECTIVE}`,
  '(sales|economic|financial|budget) forecast',
  '(under( \\S+){0,3}|no|blood|tyres?|tires?|water|peer) pressure|pressure (cooker|washer|.*(tyres?|tires?))',
  '(next|first|what|what are the) steps|^steps to (?!date|go)|steps to \\S+ an?|steps are in',
  `one direction|directions (to|for|on|from)|direction (for|in) (my )?(career|life)|(heading|headed) (home|out|off|to)|${I_AM} high$`,
  'shake (hands|it off|it up|things up|on it)|(protein|milk|(me|want|like|make|get) a) shake',
  '(heavy|like|a) metal$',
]
