import { inflect } from '#core/language/inflect.ts';
import { wordSet } from '#core/language/wordSet.ts';

/** Of the commonest words of English, those that could help to describe a symptom or an accident. */
const DOUBTFUL = wordSet(`
  abnormal absent abuse acid acute afraid alarm alert alive alone angle anxious apart asleep
  attack attempt awake aware bang bar barrel bash bear beat beaten bend bent bit bitten bizarre
  blade blast blew blink blob block blow blown body boil bolt bomb bottle bounce bowl break brick
  bridge bright broke broken bubble bucket bullet bump burn burnt burst bury catch caught cease
  ceiling chalk chew chop chunk circle clog close cloud clumsy concern concrete confuse consume
  control cope corner cotton cover crack cramp crawl creep crisis critical cross crush cry curl
  cut damage danger dangerous date deep deliberate deliberately desperate destroy difficult dim
  dip disappear distant distort distress disturb double drag drain drank dread dream drift drill
  drink drip drop drown drum dull dumb edge electric empty endless enormous escape excess exit
  explode extreme fade fail faint fall fallen fear fell fight fill final finish fire flame flash
  flesh flip float flood flush foam focus fold force forget forgotten foul freeze frighten froze
  frozen fuzzy glass glow grab grave grew grind grip groan grow grown gum gun hammer hang happen
  harm hazy hear heard heat held hell hide hold hole hollow hook horrible hung ice impossible
  inside intense jam jelly jerk kick knife knock land lay leak lean lid lie light line liquid lock
  loose lose loss lost loud lump mad mark mass melt mental mess metal miss mistake moan mouth
  muscle nail narrow needle noise notice nowhere numb obstruct open pack pale pant pass pause
  permanent permanently pin pinch pit pitch poison poke pool pound pour powder press pull pump
  punch purpose push race rang rapid rattle raw react read recall recognise recognize remember
  respond reverse rhythm ring rip rise rock roll rope rose rot rough rub rush rusty safe sand sank
  scare scratch scream screw sense serious shade shake shaken sheet shock shook shoot shot shout
  shove shrink shut sight signal silent sink slash sleep slept slice slid slide slip slow smash
  smell snap speak spike spill spit split spoke spot spray spread squash squeeze stagger stare
  steam sticky stiff stop strain straw stream strike string struggle stuck stumble stun suck
  sudden surface survive swallow sweat swim swing tap taste tear thick thin thought threat threw
  throw thrown tip tore touch trap tremble trigger trip trouble tube turn twice twist unable
  unusual upset upside urge vanish violent voice wake warm warn water wave weapon weight wet
  whistle wipe wire worry wound wrap wreck write`);

export const DOUBTFUL_WORDS: ReadonlySet<string> = new Set([...DOUBTFUL].flatMap(inflect));

/** Harmless in a phrase that the coach knows. Anywhere else, one may be a warning sign worded anew. */
export const OMINOUS_WORDS = wordSet(`
  pier hospital nerves nerve episode episodes awake urgent emergency nose ear ears bone bones brain
  reaction allergy spells moaning moans groaning flare peeling sparkly hanky deciding matters
  forever ending peace tracks barrier failure scary lonely alive
  exist sweats drenched passed passing blacked blacking keel keeled keeling conked flaked dropped
  drops crumple end ends ended cutting hang hanging drown jump suffer suffering life live living harm
  kill killed dead died die air smoke red white blue yellow green brown dark black grey gray
  purple pink hot cold warm wet soaked dry raw weak tight tighter heavy trapped sharp severe
  violent spinning spin shaking shakes spreading growing closing leaking dripping pouring gushing
  pulsing missing losing odd weird strange funny stars spots dots lines halo tunnel curtain shadow
  fog foggy mist haze flash flashing drunk sense wall knife burst pop popped snapped cracked hit
  struck turns thoughts urge urges noise noises smell smells taste tastes marks patch patches beat
  beats beating date`);
