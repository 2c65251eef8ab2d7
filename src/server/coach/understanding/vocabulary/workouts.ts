import type { Focus, Gear } from '#core/catalog/exercise.ts';
import { eachOf } from '#core/language/phrases.ts';

const focus: Record<Focus, string> = {
  upper: `upper, upper|top +body|half, upperbody, waist +up, above the waist, arm, arms, bicep, biceps,
    tricep, triceps, bingo|bat +wings, guns, lats, delts, chest, pecs, posture, push and? pull, push|pull +day
    lose|shift|rid of? bingo|bat wings`,
  lower: `lower, lower|bottom +body|half, waist +down, below the waist, leg, legs, glute,
    glutes, thigh, thighs, quad, quads, hamstring, hamstrings, hammies, calves, bum, bums, butt, booty, buttocks
    my +pins, peach, rear +end, derriere`,
  core: `core, ab, abs, abdominals, obliques, midsection, mid section, midriff, tummy, tum, tums, belly,
    stomach, trunk, waist, waistline, six +pack, my +middle, love handles, muffin top
    pilates +style|type|ish
    spare +tyre|tire, mum|mom +tum|pooch, pooch
    lose|shift|shrink|flatten|rid of? belly|tummy|stomach`,
  cardio: `cardio, aerobic, aerobics, cardiovascular, hiit, stamina, endurance, conditioning, dance, dancy, boxing
    get|gets|getting that|old? heart|pulse|blood rate? +pumping|going|up|racing|moving|flowing|pounding
    raise~|elevate~ heart|pulse rate?, heart|blood +pumping, heart +rate +up, get|gets me puffing|breathless|puffed
    get|gets me? out of breath|puff, indoor walk|walking, walking workout, walk~ in place|doors, get .. steps +in|up
    to +get puffed|winded|breathless out?, huffing and puffing, pulse +raiser, get|gets|getting .. puffing, lungs +working|going, ticker +going|pumping
    walk at home, walk~ on the spot
    huff and puff`,
  mobility: `mobility, mobilise, mobilize, stretch~, stretchy, flexibility, flexible, yoga, yogaish, limber~,
    loosen~, loosener, supple, bendy, range of motion|movement, unwind, wind +down, unkink, kinks, unstiffen, unknot
    iron out, hunched, touch my toes, open +up +my, unstick, destiffen, de +stiffen|stress, creases, ease out, release .. tension
    release $
    oil|grease|free|lubricate up? my joints|hinges
    elongation, elasticity, stretchings
    only|just +a? +warm|cool +up|down, warm|cool +up|down +only
    morning +stiffness, get joints moving|going`,
  balance: `balance, balancing, stability, steadier, steadiness, more +steady|stable, steady on my feet,
    less +wobbly|unsteady, coordination, fall|falls prevention, prevent~|avoid +falls|falling, tai chi, stop wobbling
    not|less|stop +wobbling|toppling|tipping, wobble less, stand~ on one leg|foot +without|for|longer|better, sure +footed
    stop|keep|prevent me from? tripping|falling|toppling|wobbling over?
    practice|practise|practicing|work|better on|at? stand~ on one leg|foot
    equilibrium`,
};

const gear: Record<Gear, string> = {
  band: `band, bands, theraband, therabands, elastic, elastics
    stretchy|stretch|rubber|resistance|exercise|booty|loop|mini +elastic? +band|bands|thing|things|tube|tubes|loop|loops|strap|cord
    tubing, tubes, loops, rubber .. handles
    green|red|blue|black|yellow|purple|pink|orange|light|heavy +band|bands
    tube +thing|with`,
  dumbbells: `dumbbell, dumbbells, dumb +bell|bells, db, dbs, weights, hand|free|light|heavy|heavier +weights|dumbbells,
    handweights, kettlebell, kettlebells, pounders, weighted
    pair|set of +# +s|kg|lb|lbs|pound`,
};

export const WORKOUT_WORDS = {
  focus,
  wholeBody: `full|whole|total|entire +body, fullbody, all +over, bit of everything, head to toe, top to toe,
    strength, strengthen~, toning, tone, resistance, lifting, build|keep|maintain .. muscle, all +round|rounder
    firm +up, tighten +up, functional
    get|be|become +stronger|fitter|fit|strong`,

  trainIt: `work +on? +my|the, train, target, focus, hit +my|the, build, sculpt, stronger`,
  bodyPart: `${eachOf(`arm arms leg legs hand hands foot feet toe toes finger fingers thigh calves knee
    ankle ankles hip shoulder wrist neck chest stomach tummy belly`)}, my +back|body|middle|front|side`,

  gear,
  acquired: `bought, purchased, ordered, arrived, picked +up, treated myself, now +have|own, i +own, just +got, got +some|myself, new +set|pair|dumbbells|weights|band|bands|resistance, for christmas|birthday`,
  anyGear: `equipment, equip, gear, kit, props, apparatus`,
  noGear: `bodyweight, body +weight, calisthenics, equipment +free, empty handed, just me and, just|only my own? body
    only|just +have|got? +a|my|the +chair|wall|mat +and|here|available, nothing +with +me, nothing but a chair, nothing to lift
    all i have|got .. chair|wall|towel|mat, nothing to hand, just +me $, own +weight
    nothing but me
    nothing to use`,

  seat: `at|from my|the +desk, desk +workout|exercises|friendly|stretches|stretch|session|based, from +the|my +sofa|couch|settee|recliner|seat
    do .. on +the|my +sofa|couch|settee|recliner|plane, couch|sofa +workout|friendly, without|not get~|stand~ +up $, in +my +seat
    not want|have to stand|get +up, not want|have to +stand, not make me stand, not make me get +up, sit +down, edge of bed
    on +my +backside|bum|butt|bottom
    on +the|my +sofa|couch|settee +please|today|only, too tired to stand
    in|from +the|my|a +seat, sofa|couch|settee +based`,
  upright: `standing, stood, upright, stand, stand +up, stay|staying|keep|keeps|be|something|do|all|everything|remain me|it? +on +my +feet
    on +my +feet
    vertical`,
  floorWork: `floor|mat +work|workout|exercises|based|session|routine|stuff|moves|only|core|abs|stretch|stretches|pilates, floorwork, matwork
    something|do|workout|session|minutes|mins|core|abs|stretch|stretches|stretching|all|happy|everything|stay to? on|lying|laying floor|mat|down
    ^ down|on +on? +the|my +mat|floor, ^ lying|laying +down, got|have|rolled|roll out? mat, lets|can .. on +the +floor|mat, ^ floor|mat please|today? $`,
  quiet: `quiet, quietly, silent, no +noise, not|without wake|waking +the|my|anyone, baby|kids|everyone|husband|wife asleep|sleeping|napping`,

  care: `easy|easier|gentle|gentler|light|kind|kinder|soft|hard|careful +on|to|with|around, careful +of, friendly, safe +for,
    ${eachOf('mind watch protect~ spare~ careful rest~ nursing aggravate~ sparing safe')}, look after,
    pressure|weight|strain|stress|load +on|off|through, work around, stay +off, go +off, lay +off, give .. break|rest
    need~|deserve~|want~ .. off|break|rest|tlc, not +bother|hurt|aggravate +my|the, go +easy, take +care, looking after, not +load~|strain~|bend~|twist~|upset~|annoy~|irritate~
    save|saving +my`,

  extra: `extra, bonus, additional, encore, finisher, top +up, double +up|session|day, round +two|2
    second|nd|third|rd +little|short|quick? +workout|session|one|round|go|helping|lot, one +more, go +again, some +more $
    another +little|short|quick|small? +workout|session|round|go|#|five|ten|fifteen|twenty, do +another, for +another
    #|five|ten|fifteen|twenty +more +min|mins|minutes, want|do|fancy|for +a? +bit|little? +more $, on top of .. today|morning|earlier|usual
    not +done +yet, still .. energy|tank|juice, twice today, more +please $, ^ more $, keep +going $
    squeeze|sneak|fit +in +another, second +wind, tack +on, add +on, seconds +please, dessert +workout, two a day, part +two|2, another +after, once +more
    do +two|2 +today|workouts|sessions, on top of what
    workout|session +number +two|2
    work +out +again, workout|exercise|train +again +today|tonight? $, ^ again $
    tack .. on`,
  another: `another, another +one
    something|anything +else`,
  alreadyTrained: `already, finished|completed, did|done .. today|morning|earlier|workout|session|first
    did|done|had +one`,

  different: `different, something +else|new|fresh, new +plan|one|workout|routine|session|moves, another +plan|option|idea,
    mix|switch|change|shake it|things up, change it|this|plan|workout $, change +the|my|this +plan|workout|routine, boring, bored, variety,
    start over|again, try again, redo, regenerate, shuffle, not +this|that +one, not like|want|fancy|keen on? this|that|it +one|plan|workout? $,
    anything +else $, what +else .. got, alternative, same +old, other +options|ideas
    not +feeling +this|that|these
    fresh +one|plan, swap|change +this|it +for`,
  swap: `swap~, swop~, replace~, substitute~, sub, switch +out, switch|change +the|a|one|that|this|out, exchange, trade,
    different|another +move|exercise`,
  swapAMove: `^ swap|swop $, swap|swop|replace|substitute|switch|change|sub out? a|one|that|this|some .. move|moves|exercise|exercises
    swap|swop|replace|switch|change out? move|moves|exercise|exercises, different|another +move|exercise, swap|swop|replace something|one out? $`,
  place: {
    1: `first +move|exercise|one, 1 +st +move|exercise|one, move|exercise|number +1|one`,
    2: `second +move|exercise, the +second +one, 2 +nd +move|exercise, move|exercise|number +2|two`,
    3: `third +move|exercise, the +third +one, 3 +rd +move|exercise, move|exercise|number +3|three`,
    4: `fourth +move|exercise|one, 4 +th +move|exercise|one, move|exercise|number +4|four`,
    5: `fifth +move|exercise|one, 5 +th +move|exercise|one, move|exercise|number +5|five`,
    last: `last|final +move|exercise, swap|replace|change the last one`,
  },

  /** A word for a workout, which asks for one unless it is said of the past. */
  workout: `workout, work|working +out, session, sesh, routine, plan, circuit, exercise, exercises,
    exercising, train, training, movement, moves, move, moving, warm +up, warmup, cool +down, cooldown, program, programme`,
  ask: `what should|shall|can|do|are|am|will i|we do|doing +today|now|tonight|next|this? $, what should|shall|can|are i|we do|doing today|tonight|this
    what .. got|have +for +me|today|us, what you got, what on today, what .. agenda|menu|cards|docket, what +is +next|today, what +is +the|today|my +plan|workout
    what do|would? you suggest|recommend, lets +go|do|start|begin|move|get|try|crack|have|roll, let +us? +go|do|start|begin|get|try, ^ ready, am +ready, ready +when|to|for
    give|get|make|build|find|send|show|suggest|pick|recommend me|us? something|anything|one, surprise|hit +me, you +choose|pick|decide, up to you
    set|hook|sort me up|out, get +me? +moving|going|started, ^ start|begin|go $, same +again, same +as +yesterday|last|before|monday|tuesday|wednesday|thursday|friday, the +usual, repeat, back to normal|it, crack on
    want|need|like|should|better to? do something|anything, where .. start|begin, any suggestions|ideas $, up for it|anything|something, do +something
    what|which .. workout|session|exercise|exercises|plan .. today|tonight|do|now, what .. today|tonight workout|session|plan, ^ usual, my +usual, whatever you think|like|want|suggest|reckon|got
    dealers choice, your +call, lay it on me, bring it, fire away, am +all +yours, show me what, reporting for duty, time to move|sweat|go, anything +for +me|today, put me to work, let me have it
    what cooking|planned, what in store
    and +ready $
    something|anything +i +can +do
    ^ something +to|for
    what +have +you +for, what .. must|should|can .. train|do +today
    do +today +now`,

  wanting: `want, wants, wanted, need, needs, fancy, give, make, lets, let, please, prefer, rather, something, anything,
    nothing, can|could|shall|may +i|we|you, would +like|love, id +like|love, how|what +about, keep +it|me|things, time +for,
    feel +like, up|ready|looking|mood|hoping|go +for, focus, target, maybe, only +have|got, have +got|only, i +have, thinking, try, stick +to|with
    could +do +with, could +use, dying +for, craving, would +be +nice|good|great|lovely|perfect|ideal, help +me, after +something
    ^ keep +my|the, treat +me
    ^ use|grab, go +with, ill|will +sit|stand|take
    to +add, smash|knock|bang|crank +out, i +could +do|manage`,
  pastVerb: `${eachOf(`did done was were had been went walked ran swam cycled worked trained spent took
    managed finished completed tried slept drove played carried climbed loved enjoyed liked used`)}, sat +in|at|on|through .. all|for
    thanks|thank +you? +for, ^ great|good|nice|lovely|brilliant|fab|awesome +workout|session|plan|stretch $, usually|normally +do
    got +my +heart|blood|steps`,
  thisTime: `today, tonight, now, this +time|morning|afternoon|evening, than, from|after +yesterday`,
  otherTime: `yesterday, earlier, ago, last +time|week|night|session|workout, the other day, tomorrow, next +week|time,
    all +day|morning|week|weekend|afternoon`,

  correction: `no|oh|ah +wait, hang +on, wait +no, ^ wait $, actually +no, no +actually, ^ actually, scratch|scrap|forget +that, i +mean|meant, second thoughts|thought, changed my mind, make +that`,
  refusal: `${eachOf(`no not never without nothing none cannot zero non skip~ avoid~ hate hates loathe
    detest despise dislike dread except minus sans bar drop ditch remove lose scrap bin nix ban omit
    exclude~ forget forgot stop swap~ swop replace substitute sub
    refuse~ scratch scrub axe veto boycott cancel`)}, instead +of, rather +than, other +than, anything|everything +but,
    apart +from, leave|cut|take|miss|switch|sub|swap|swop|rule|chuck|throw|kick|trade|change +out, get rid, sick|tired|bored +of|with, fed up, enough +with|of, had +enough, done +with,
    steer|stay|keep clear|away, fewer, less, break from, lay|hold +off, change|switch|cut|hold +the, left +my|the, spare +me
    cannot +stand|face|bear, not in the mood for, not +really? +up +for|to, not +really? +feel|feeling +like?, no time|energy|room|space for, too tired for|to
    sick to death of, sick and tired of, do without, not +a +fan
    if i see|do another|one
    rather .. than +do? +another?
    just as soon not
    borrowed, pinched, nicked, stole, sold, gave away, lost +my|the
    struggle~, trouble|problem|problems|difficulty|issue|issues +with|doing, alternative|alternatives|replacement|substitute +to|for, besides, too +many, do i have to
    no|not good at, bad|rubbish|hopeless|terrible +at, cannot +find, away +from, scared|afraid|wary +of
    in boxes|storage including`,
  setAside: `leave|take|cut|miss|swap|switch|sub|rule .. out, put|pack|packed .. away, give .. miss|rest|break`,
  dropThem: `leave|take|cut|swap|switch|miss them|those|these|it|that|em +out, skip|drop|ditch|remove|lose|scrap|bin|swap|replace|avoid|hate|change +them|those|these|em
    skip|drop|ditch|remove|swap|replace +it|that, none|rid|more of those|them|these, none of that, without +them|those|it|that, never +again, no +thanks $, cannot do them|those
    ^ absolutely|definitely|hell|god|please +not|no $, ^ no +way|chance $, ^ nope|nah|no $
    ^ leave|take|cut +out $, ^ skip|avoid|drop|remove|out $
    get the hang of them|those|it
    cannot be dealing|doing with them|those|it
    without +em`,
  refusedAfter: `is|are +out, out +of +the +question, no +go|no|thanks, is|are +a +no, not happening|possible|option|available,
    not for me, off limits|table, can +go|wait $, alone, at +home $, broke, broken, snapped, in storage, packed, missing, impossible,
    suck, sucks, evil, worst, horrible, awful, gross, filthy, dirty, disgusting, hurt, hurts, kill, kills, killing, bother~, aggravate~,
    too +hard|much|difficult|cold|heavy, not +agree, a +miss|rest|break|struggle|nightmare|problem, nope
    free, bin, scream, enemy, enemies, nemesis, torture, boring, vile, hell, do +one, off +the +menu|list, banned, cancelled, overrated, beyond +me, defeat~
    go $
    get +lost|stuffed|knotted, go +please|away|today|now, take a hike, jog on, sod|bugger|piss +off, nah
    buried, in +the +garage|loft|attic|car|basement, in +boxes, elsewhere, not +here, not +with +me, gone +missing, lent
    difficult $, tricky, uncomfortable, awkward, is|are +hard|tough`,
} as const;
