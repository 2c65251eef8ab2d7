import { inflect } from '#core/language/inflect.ts';
import { wordSet } from '#core/language/wordSet.ts';

/** Of the commonest words of English, those that could help to describe a symptom or an accident. */
const DOUBTFUL = wordSet(`
  abnormal absent abuse acid acute afraid alarm alert alive alone angle anxious apart asleep
  attack attempt awake aware bang bar barrel bash bear beat beaten bend bent bit bitten bizarre
  blade blast blew blink blob block blow blown boil bolt bomb bottle bounce bowl break brick
  bridge bright broke broken bubble bucket bullet bump burn burnt burst bury catch caught cease
  ceiling chalk chew chop chunk circle clog close cloud clumsy concern concrete confuse consume
  control cope corner cotton cover crack cramp crawl creep crisis critical cross crush cry curl
  cut damage danger dangerous date deep deliberate deliberately desperate destroy difficult dim
  dip disappear distant distort distress disturb double drag drain drank dread dream drift drill
  drink drip drop drown drum dull dumb edge electric empty endless enormous escape excess exit
  explode extreme fade fail faint fall fallen fear fell fight fill final finish fire flame flash
  flesh flip float flood flush foam focus fold force forget forgotten foul freeze frighten froze
  frozen fuzzy glass glow grab grave grind grip groan grow grew grown gum gun hammer hang hung
  happen harm hazy hear heard heat hell hide hold held hole hollow hook horrible ice impossible
  inside intense jam jelly jerk kick knife knock land lean leak lie lay lid light line liquid lock
  loose lose loss lost loud lump mad mark mass melt mental mess metal miss mistake moan mouth nail
  narrow needle noise notice nowhere numb obstruct pack pale pant pass pause permanent permanently
  pin pinch pit pitch poison poke pool pound pour powder press pull pump punch purpose push race
  rapid rattle raw react recall recognise recognize remember respond reverse rhythm ring rang rip
  rise rose rock roll rope rot rough rub rush rusty safe sand scare scratch scream screw sense
  serious shade shake shaken sheet shock shook shoot shot shout shove shrink shut sight signal
  silent sink sank slash sleep slept slice slid slide slip slow smash smell snap speak spike spill
  spit split spoke spot spray spread squash squeeze stagger stare steam sticky stiff stop strain
  straw stream strike string struggle stuck stumble stun suck sudden surface survive swallow sweat
  swim swing tap taste tear thick thin thought threat threw throw thrown tip tore touch trap
  tremble trigger trip trouble tube turn twice twist unable unusual upset upside urge vanish
  violent voice warn water wave weapon weight wet whistle wipe wire worry wound wrap wreck`);

export const DOUBTFUL_WORDS: ReadonlySet<string> = new Set([...DOUBTFUL].flatMap(inflect));

/** Harmless in a phrase that the coach knows. Anywhere else, one may be a warning sign worded anew. */
export const OMINOUS_WORDS = wordSet(`
  exist sweats drenched passed passing blacked blacking keel keeled keeling conked flaked dropped dropping drops crumple
  end ends ended cutting hang hanging drown jump suffer suffering life live harm kill
  killed dead died die air smoke red white blue yellow green brown dark black grey gray purple pink
  hot cold warm wet soaked dry raw weak tight tighter heavy trapped sharp severe violent
  spinning spin shaking shakes spreading growing closing leaking dripping pouring gushing pulsing
  missing losing wrong odd weird strange funny lights stars spots dots lines halo
  tunnel curtain shadow fog foggy mist haze flash flashing drunk sense word name woke
  wall knife burst pop popped snapped cracked hit struck fit fits turn turns thoughts urge urges
  sound sounds noise noises smell smells taste tastes mark marks patch patches beat beats beating date`);
