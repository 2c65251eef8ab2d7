import { inflect } from '#core/language/inflect.ts';
import { wordSet } from '#core/language/wordSet.ts';

/** Of the familiar words of English, those that could help to describe a symptom or an accident. */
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
  unusual upset upside urge vanish violent voice wake warm warn water wave weapon wet
  whistle wipe wire worry wound wrap wreck write antidote arrest assault blank breakdown catastrophic
  corpse cruel damp decide delusion demented depress deserve devastate dire disaster disease doom drastic
  explosion feeble ghastly ghost helpless hideous horrify horror imminent impair infect injure
  intermittent mangle memory mortal paranoid rape relief sad sinister soul terminal terminate terrify
  terror threaten tragedy tragic unexplained unnatural victim void ward colour color ladder toilet loo
  bathroom restroom commode tooth teeth tissue reading temp temperature pressure spell bite pier hospital nerves
  bones flare matters end red white dark pink hot cold dry tight heavy missing losing wall pop hit terrified ablaze
  adrift aflame afflict aghast ail bedridden bewilder blacken blanch blaze bleak blotch bludgeon brink
  burble buzz carnage casualty choppy churn claw cling clump cockeyed coil cripple croak crumble cyanide
  daze dazzle doze drench drowse dwindle ebb eerie engulf erupt falter fiery filmy fizzle flail flinch
  flounder foamy forlorn frail frenzy fumble gaunt glare glaze gloom gloomy gouge gruesome haggard haunt
  immobile jolt languid leaden leathery lethargy maim maul morbid morose murky mushy oblivion ordeal
  overheat perish perspire plunge pummel putrid rancid rasp ravage ripple scald scar scorch scratchy seep
  senile sever shatter shred shriek shrivel shroud slacken slime sludge snore sorrow splutter spongy
  spotty sprawl sputter squelch squint squirm squirt stench stifle strangle stupefy succumb surge teeter
  thicken throttle topple torrent toxin trance trauma turmoil wail wan wane weaken weep whiten wilt wince
  wither wrench writhe flicker shimmer whirl swirl reel sway tilt lurch wobble wobbly trickle streak
  pierce gnaw inflate rubbery deteriorate disintegrate suffocate immobilise incapacitate constrict`);

export const DOUBTFUL_WORDS: ReadonlySet<string> = new Set([...DOUBTFUL].flatMap(inflect));

/** Harmless in a phrase that the coach knows. Anywhere else, one may be a warning sign worded anew. */
export const OMINOUS_WORDS = wordSet(`
  nerve episodes urgent emergency nose ear ears bone brain reaction allergy moaning moans
  groaning peeling sparkly hanky deciding forever ending peace tracks barrier failure scary lonely
  alive exist sweats drenched passed passing blacked blacking keel keeled keeling conked flaked
  crumple hanging drown suffer suffering life live living harm harmed harming
  kill killed killing dead died die death air smoke blue yellow green brown black grey gray purple
  weak tighter trapped sharp severe violent spinning spin shaking shakes spreading growing
  closing leaking dripping gushing pulsing odd weird strange funny stars spots dots halo tunnel curtain
  shadow fog foggy mist haze flash flashing drunk sloshed knife burst popped snapped cracked struck
  turns thoughts urge urges noises smell smells taste tastes patch patches beats beating scared
  frightened frightening sideways blank crawl crawling colour color dangerously veil world
  rope burden existing accident safe sick pray wishing hoping permanently
  crawled doubled pillows pints future stash beam`);
