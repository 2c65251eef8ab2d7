import type { Focus, Gear } from '#core/catalog/exercise.ts';
import { eachOf } from '#core/language/phrases.ts';

const focus: Record<Focus, string> = {
  upper: `upper, upper|top +body|half, upperbody, waist +up, above the waist, arm, arms, bicep, biceps,
    tricep, triceps, bingo|bat +wings, guns, lats, delts, chest, pecs, posture, push and? pull, push|pull +day
    lose|shift|rid of? bingo|bat wings
    tuckshop|flabby|wobbly|jiggly|saggy|chicken|bye +arms|wings, arm +flab|jiggle|day, dinner +lady +arms, wings, sleeveless, tank +top|tops, gun +show, pythons, traps, forearms, deltoids, top +end|part|bit, upstairs +bit|half, upper +back +and|workout|strength, north +of
    back +fat|rolls|strength|workout|day|muscles, bra +bulge|fat|rolls, moobs, man +boobs, pushing +and +pulling, lift~|carry~|pick~ up? .. grandson|granddaughter|grandkids|shopping|groceries|suitcase +easier|better|without
    bingo wings be gone
    tris, bis, delt, lat
    only|just +the? +top $, top +only
    upper +limbs|extremities, bingo|bat +wings +must|have|need|can +to? +go
    above +the +belt
    hit +arms`,
  lower: `lower, lower|bottom +body|half, waist +down, below the waist, leg, legs, glute,
    glutes, thigh, thighs, quad, quads, hamstring, hamstrings, hammies, calves, bum, bums, butt, booty, buttocks
    my +pins, peach, rear +end, derriere
    backside|bottom|behind|rump|tush|tushy|bahookie|arse|ass|caboose|rear +and|workout|work|day|exercises|please|lift|toning, tone|work|lift|firm|build|shape|for +up? +my|the +backside|bottom|behind|rump|tush|bahookie|arse|ass|rear
    saddlebags, thunder +thighs, inner|outer +thighs, adductors, abductors, gams, pegs, bottom +end|part|bit, downstairs +bit|half, south +of, hips +down, bum|butt .. disappeared|vanished|flat|gone|deflated, pancake +bum|butt, sea +legs, stronger +for|on +the? +stairs
    lower +limbs|extremities, the +pins, hams, trotters, stems, getaway +sticks
    below +the +belt
    stronger +pins
    ^ pins, upper +legs
    hit +legs|glutes`,
  core: `core, ab, abs, abdominals, obliques, midsection, mid section, midriff, tummy, tum, tums, belly,
    stomach, trunk, waist, waistline, six +pack, my +middle, love handles, muffin top
    pilates +style|type|ish
    spare +tyre|tire, mum|mom +tum|pooch, pooch
    lose|shift|shrink|flatten|rid of? belly|tummy|stomach
    jelly|wobbly|flabby|mummy|mommy|beer|pot|apron|meno +belly|tummy|gut, the +middle $, middle +bit|section|part, spare +tyres|tires, paunch, my +gut $, washboard, torso, stomach|tummy|ab +muscles, corset +muscles, centre|center +strength, abbs, sixpack
    the +gut $
    abdominal +region|area|muscles|work|exercises|workout
    lower|upper +abs|belly|tummy, ^ abdominal
    hit +abs|core`,
  cardio: `cardio, aerobic, aerobics, cardiovascular, hiit, stamina, endurance, conditioning, dance, dancy, boxing
    get|gets|getting that|old? heart|pulse|blood|ticker rate? +pumping|going|up|racing|moving|flowing|pounding
    raise~|elevate~ heart|pulse rate?, heart|blood +pumping, heart +rate +up, get|gets me puffing|breathless|puffed
    get|gets me? out of breath|puff, indoor walk|walking, walking workout, walk~ in place|doors, get .. steps +in|up
    to +get puffed|winded|breathless out?, huffing and puffing, pulse +raiser, get|gets|getting .. puffing, lungs +working|going, ticker +going|pumping
    walk at home, walk~ on the spot
    huff and puff
    get +a +bit|little +puffed|breathless|sweaty|winded, want|like|need +to +get|be +out +of +breath|puff, huff +and +puff, puffy +stuff, fat +burn|burner|burning, calorie +burn|burner, burn +some? +calories, tabata, intervals, zumba +style|type|ish|like, dancing $, dancey, boogie, kickboxing
    more +steps, step +count +up, make +up .. steps, instead +of +my|a|the +walk|run|jog|swim|bike, replace +my +walk, heart +health|healthy|workout|going, good +for +my|the +heart, work +my +heart|lungs, build +my|up +my? +puff|wind, fitness +up, heart +and +lungs, get +my +puff
    marching +type|stuff, for +steps
    to +get +sweaty
    ^ make +my +heart +pound|race|pump|thump
    old +pump +going
    motor|engine +running|going|revving
    make +me +puff|pant`,
  mobility: `mobility, mobilise, mobilize, stretch~, stretchy, flexibility, flexible, yoga, yogaish, limber~,
    loosen~, loosener, supple, bendy, range of motion|movement, unwind, wind +down, unkink, kinks, unstiffen, unknot
    iron out, hunched, touch my toes, open +up +my, unstick, destiffen, de +stiffen|stress, creases, ease out, release .. tension
    release $
    oil|grease|free|lubricate up? my joints|hinges
    elongation, elasticity, stretchings
    only|just +a? +warm|cool +up|down, warm|cool +up|down +only
    morning +stiffness, get joints moving|going
    unfold|uncurl|unravel|untangle|unfurl|uncrumple|unscrunch|unstiffen|unseize|unkink|decompress|lengthen|limbering|bendier|stretchier|looser +me|myself|out|my|please? $, unfold|uncurl|untangle|unfurl|uncrumple|unscrunch +me|myself|my
    tin +man, oil +me|my, rusty +hinge|hinges|gate|joints, wd +40, creaking $, creaky +all|today|this, seized +up, knots +out, in +knots +from|after, like .. guitar|banjo|piano|violin|bow strings|string|wire|wires, like +a +pretzel|board|plank +after|from|today|this
    open +up? +my|the +hips|chest|shoulders, hip|chest|shoulder +opener|openers, work +out +the +kinks|knots|stiffness, ease .. stiffness|tightness|tension, less +stiff|creaky|tight, rigid +from|after, yin, sun +salutation|salutations, reach my toes|feet|laces, joints +moving, free +up, move +more +freely
    hips|hamstrings|shoulders|calves|muscles|everything +are|is|feel? tight|stiff +from|after
    suppleness, bendiness, looseness, limberness, pliable, lithe
    de +creak|rust|knot|kink, neck|back|shoulders +is|are? +in +knots
    un +hunch|knot|kink|stiffen, unhunch`,
  balance: `balance, balancing, stability, steadier, steadiness, more +steady|stable, steady on my feet,
    less +wobbly|unsteady, coordination, fall|falls prevention, prevent~|avoid +falls|falling, tai chi, stop wobbling
    not|less|stop +wobbling|toppling|tipping, wobble less, stand~ on one leg|foot +without|for|longer|better, sure +footed
    stop|keep|prevent me from? tripping|falling|toppling|wobbling over?
    practice|practise|practicing|work|better on|at? stand~ on one leg|foot
    equilibrium
    wobble|wobbling|wobbly|topple|teeter|tip +over? +putting|pulling|when|on +my|one|i|the|a, wobbly .. on one leg, steady +myself|me, stay +upright +on, surefooted, surer +on, confident +on +my +feet, proprioception, flamingo, scared|afraid|fear|worried +of|about +falling, not +want +to +fall, fall +proof, less +likely +to +fall|trip, less +clumsy|tippy, one +leg +stuff|work|stands
    not +fall +over, wobble +training|work|practice, doddery, steady +me +up
    not +to? +fall +on|over|this
    single|one +leg +steadiness|balance|stability
    surefootedness, sure +footedness, footing
    less +wobble|wobbles|wobbling
    not +wobble, steadying, steadiness +drills|work|practice|training`,
};

const gear: Record<Gear, string> = {
  band: `band, bands, theraband, therabands, elastic, elastics
    stretchy|stretch|rubber|resistance|exercise|booty|loop|mini +elastic? +band|bands|thing|things|tube|tubes|loop|loops|strap|cord
    tubing, tubes, loops, rubber .. handles
    green|red|blue|black|yellow|purple|pink|orange|light|heavy +band|bands
    tube +thing|with
    stretchy +thing|things|thingy|rope|strap, rubber +thing|things|thingy|strap, bungee, dynaband, resistance +thing|thingy|thingies, therabands, physio +band|elastic`,
  dumbbells: `dumbbell, dumbbells, dumb +bell|bells, db, dbs, weights, hand|free|light|heavy|heavier +weights|dumbbells,
    handweights, kettlebell, kettlebells, pounders, weighted
    pair|set of +# +s|kg|lb|lbs|pound
    dumbells, dumbell, dumbels, hand +weight, the +iron $, pump +some? +iron, # +kg|kilo|lb|pound +ones|pair, my|the +fives|tens|threes|eights, bells
    # +s +and +# +s, # +kg|kilo|lb|pound .. ones`,
};

export const WORKOUT_WORDS = {
  focus,
  wholeBody: `full|whole|total|entire +body, fullbody, all +over, bit of everything, head to toe, top to toe,
    strength, strengthen~, toning, tone, resistance, lifting, build|keep|maintain .. muscle, all +round|rounder
    firm +up, tighten +up, functional
    get|be|become +stronger|fitter|fit|strong
    arms +and +legs, legs +and +arms, upper +and +lower, top +and +bottom`,

  trainIt: `work +on? +my|the, train, target, focus, hit +my|the, build, sculpt, stronger
    hit +legs|arms|abs|core|glutes`,
  bodyPart: `${eachOf(`arm arms leg legs hand hands foot feet toe toes finger fingers thigh calves knee
    ankle ankles hip shoulder wrist neck chest stomach tummy belly`)}, my +back|body|middle|front|side`,

  gear,
  acquired: `bought, purchased, ordered, arrived, picked +up, treated myself, now +have|own, i +own, just +got, got +some|myself, new +set|pair|dumbbells|weights|band|bands|resistance, for christmas|birthday`,
  unearthed: `found, dug, unearthed, discovered, rescued, fetched`,
  anyGear: `equipment, equip, gear, kit, props, apparatus`,
  noGear: `bodyweight, body +weight, calisthenics, equipment +free, empty handed, just me and, just|only my own? body
    only|just +have|got? +a|my|the +chair|wall|mat +and|here|available, nothing +with +me, nothing but a chair, nothing to lift
    all i have|got .. chair|wall|towel|mat, nothing to hand, just +me $, own +weight
    nothing but me
    nothing to use
    nothing +but +a|the|my +towel|wall|mat|bed|floor|body, no +toys|stuff|tools|gadgets|accessories|implements|extras, kit|gear +free, hands +free $, bare +hands|handed, unequipped, nothing +needed|required, not +need +anything +for|to, nothing +to +hold, without +anything $, not +have +anything +with|here|to, got +nothing +here|with|at, only +myself, travelling|traveling +light
    left +everything|it +all? +at +home, nothing +but +the +clothes
    not +bring|pack +anything
    nothing +but +myself`,

  seat: `at|from my|the +desk, desk +workout|exercises|friendly|stretches|stretch|session|based, from +the|my +sofa|couch|settee|recliner|seat
    do .. on +the|my +sofa|couch|settee|recliner|plane, couch|sofa +workout|friendly, without|not get~|stand~ +up $, in +my +seat
    not want|have to stand|get +up, not want|have to +stand, not make me stand, not make me get +up, sit +down, edge of bed
    on +my +backside|bum|butt|bottom
    on +the|my +sofa|couch|settee +please|today|only, too tired to stand
    in|from|on +the|my|a +seat|stool|bench, sofa|couch|settee +based
    without +leaving|getting +my|the|off|out .. chair|sofa|couch|seat|desk|bed, stay +on +the|my +sofa|couch|bum|butt|backside, not +getting +up $, not +leaving +this|the|my +sofa|couch|chair, take +the +weight +off, glued|stuck|chained to|at .. desk|chair|sofa|couch +so, parked +on, bum +on +seat, in +the +car +seat|waiting, sitty, sit +down +one|version|workout, in +bed +please|workout|exercises|stretches, perched
    bum|butt|bottom +stays +on|in
    desk +break
    in|from +my|the|a +rocker|recliner|wheelchair|armchair|lazyboy|lounger
    recliner|armchair +workout|exercises|session
    on +the|my +couch|sofa|settee +and +staying`,
  upright: `standing, stood, upright, stand, stand +up, stay|staying|keep|keeps|be|something|do|all|everything|remain me|it? +on +my +feet
    on +my +feet
    vertical
    on +two +feet, up +and +about +please, get +me +up +and|out +of? +moving|this|my, out +of +this|my +chair +please|for, sick|tired|enough +of +sitting, no +more? +sitting, sat +enough, no +chair +stuff|work|exercises`,
  floorWork: `floor|mat +work|workout|exercises|based|session|routine|stuff|moves|only|core|abs|stretch|stretches|pilates, floorwork, matwork
    something|do|workout|session|minutes|mins|core|abs|stretch|stretches|stretching|all|happy|everything|stay to? on|lying|laying floor|mat|down
    ^ down|on +on? +the|my +mat|floor, ^ lying|laying +down, got|have|rolled|roll out? mat, lets|can .. on +the +floor|mat, ^ floor|mat please|today? $
    stay|be|remain +horizontal, all +lying|laying
    something .. on +the +floor|mat $`,
  quiet: `quiet, quietly, silent, no +noise, not|without wake|waking +the|my|anyone, baby|kids|everyone|husband|wife asleep|sleeping|napping
    thin +walls|floors, creaky|squeaky +floor|floors|floorboards, neighbour|neighbor|neighbours|neighbors +friendly, sleeping +baby|husband|wife|kids`,

  care: `easy|easier|gentle|gentler|light|kind|kinder|soft|hard|careful +on|to|with|around, careful +of, friendly, safe +for,
    ${eachOf('mind watch protect~ spare~ careful rest~ nursing aggravate~ sparing safe')}, look after,
    pressure|weight|strain|stress|load +on|off|through, work around, stay +off, go +off, lay +off, give .. break|rest
    need~|deserve~|want~ .. off|break|rest|tlc, not +bother|hurt|aggravate +my|the, take +care, looking after, not +load~|strain~|bend~|twist~|upset~|annoy~|irritate~
    save|saving +my
    favour~|favor~|baby|babying|guard~|shield~|pamper~|coddle +my|the|it, mindful|wary +of, go +steady|careful|gentle|light +on|with, steer +clear, leave .. alone|be, keep +off, needs|uses|involves|involve|loads +it|my, not +use|using|involve +my|the, without +using +my|the
    did|done +something +to, went|gone +over +on +my
    be +nice|kind|gentle|good +to|with|on +my|the|them|it
    because +of +my
    want|wants|need|needs +babying|protecting|nursing|sparing|minding`,

  extra: `extra, bonus, additional, encore, finisher, top +up, double +up|session|day, round +two|2
    second|nd|third|rd +little|short|quick? +workout|session|one|round|go|helping|lot, one +more, go +again, some +more $
    another +little|short|quick|small? +workout|session|round|go|#|five|ten|fifteen|twenty, do +another, for +another
    #|five|ten|fifteen|twenty +more +min|mins|minutes, want|do|fancy|for +a? +bit|little? +more $, on top of .. today|morning|earlier|usual
    not +done +yet, still .. energy|tank|juice, twice today, more +please $, ^ more $, keep +going $
    squeeze|sneak|fit +in +another, second +wind, tack +on, add +on, seconds +please, dessert +workout, two a day, part +two|2, another +after, once +more
    do +two|2 +today|workouts|sessions, on top of what
    workout|session +number +two|2
    work +out +again, workout|exercise|train +again +today|tonight? $, ^ again $
    tack .. on
     ^ round +2|two|3|three, second +dose|serving|innings|shift|dip, double +dip|dose +of? +workout|exercise, extra +credit, overtime +please, back +for +more|seconds, hungry +for +more, not +had +enough, up +for +more $, more +where +that, any +more +for, got +any +more, bit +on +top, another +bash|crack|hit|lot|dose|helping
    got +more +in +me|the, more +left +in, evening +one +too|as, one +tonight +too|as, as +well +as .. morning|today|earlier, in +addition, on +top $, supplementary, add +another +workout|session, follow +up +workout|session, afters $, nightcap
    for +a +second $
    2|3 +nd|rd +little|short|quick? +workout|session|one|round|go
    second|third +training|practice|routine, further|additional +workout|session|one
    twice +in +one +day, double +header, ^ back +again
    want|fancy|need|like +a +second $
    go +round|around +again, second +please
    my +second +today|one|of
    a +further, on +top +please, have +seconds
    another +on +top, on +top +of +this|my|today`,
  another: `another, another +one
    something|anything +else
    what +else, what +is +next, ^ next $, want|need|do|have|fancy +some? +more $, keep +going, bit +more, another +#|five|ten`,
  /** Whatever is asked for after this is an extra. */
  trainedToday: `did|done|had +one +at|this|earlier|already|today, already +did|done|finished|completed +today|one|my|the +workout|session|plan? $
    already +worked +out, already +trained|exercised, worked +out +this|earlier|already, trained|exercised +this|earlier|already
    did|done +mine, already +did|done +the +one`,
  fromTraining: `after|from +yesterday|yesterdays|monday|tuesday|wednesday|thursday|friday|saturday|sunday +workout|session? $
    after|from|in|during +all? +those|that|the|my|yesterday|yesterdays +squats|lunges|plank|planks|bridges|rows|curls|hike|gardening|digging, after|from +leg|arm +day, after|from +gardening|hiking|digging|decorating|painting`,
  alreadyTrained: `already, finished|completed, did|done .. today|morning|earlier|workout|session|first
    did|done|had +one
    done +today|todays|one|it, just +did|done, smashed|nailed|ticked|knocked .. today|morning|one, today .. done $
    ^ that +was +fun|great|good|lovely|brilliant|easy|quick, loved|enjoyed +that
    done|did +my +main|usual|daily
    that +felt, good|great +that +felt|was`,

  different: `different, something +else|new|fresh, new +plan|one|workout|routine|session|moves, another +plan|option|idea,
    mix|switch|change|shake it|things up, change it|this|plan|workout $, change +the|my|this +plan|workout|routine, boring, bored, variety,
    start over|again, try again, redo, regenerate, shuffle, not +this|that +one, not like|want|fancy|keen on? this|that|it +one|plan|workout? $,
    anything +else $, alternative, same +old, other +options|ideas
    not +feeling +this|that|these
    fresh +one|plan, swap|change +this|it +for
    another +go +at +it, not +this $, not +that $, rethink, remix, reroll, roll +again, spin +again, change +of +scene|pace, freshen, samey, same +every, sick of the same, not +the +same, something +other, ^ next +one $, no +thanks +next`,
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
    give|get|make|build|find|send|show|suggest|pick|recommend me|us? something|anything|one, surprise +me, ^ hit +me, you +choose|pick|decide, up to you
    set|hook|sort me up|out, get +me? +moving|going|started, ^ start|begin|go $, same +again, same +as +yesterday|last|before|monday|tuesday|wednesday|thursday|friday, the +usual, repeat, back to normal|it, crack on
    want|need|like|should|better to? do something|anything, where .. start|begin, any suggestions|ideas $, up for it|anything|something, do +something
    what|which .. workout|session|exercise|exercises|plan .. today|tonight|do|now, what .. today|tonight workout|session|plan, ^ usual, my +usual, whatever you think|like|want|suggest|reckon|got
    dealers choice, your +call, lay it on me, bring it, fire away, am +all +yours, show me what, reporting for duty, time to move|sweat|go, anything +for +me|today, put me to work, let me have it
    what cooking|planned, what in store
    and +ready $
    something|anything +i +can +do
    ^ something +to|for
    what +have +you +for, what .. must|should|can .. train|do +today
    do +today +now
    do +your +thing|magic|stuff, work +your +magic, ill|will +do +one|it +then|now? $, go +on +then $, trainers|sneakers|shoes|kit|leggings +are? +on $, laced +up, here +for +my|today, am +here $, let +me +at, get +it|this +over|done, shall +we $, fire +one, sort +something, rustle +up|something, whip +up|something
    what +next $, what +now +coach, what +are +we +doing|on|up, what +will +it +be, what +is +it +today, what +do +i +do +today, got +anything|something, give +me +what|whatever|today|the, over +to +you, take +it +away, lead +on|the +way?, hit +it, put +me +through, mat +is +out, am +game|in $, count +me +in, lets +get|see, time +to +work|train|exercise
    need|want|ought|like|have +to +move|sweat|exercise|train, get +me +off +the|this|my, wake +me +up +with|please, perk +me +up, cheer +me +up +with, pick +me +up $, blow +off +some? +steam, let +off +some? +steam, shift|clear|blow +the|some|away .. cobwebs, work +on +that|this|it $
    raring +to +go, ready +and +willing|able
    ^ nothing +that|with|on|where|too
    get +me +back +on|into|to|in, shake +me +up, need +to +hit|punch +something, kick +start +me
    any +workout|session|exercise|exercises|plan +for|today|going
    normal|regular|standard|usual +one
    ^ something, version +please $
    give +me +it $, replace +today
    put +something +together, where +is +my|me +workout|plan +then
    ^ what +we +doing $, line +one|something +up, set +me +going|off, talk +me +into +it, cook|fix|whip +me +something +up, fix|hook|set +me +up +with, ^ where +is +my +workout $`,

  opener: `can|could +i|we +have|get +a|an|something|some|#, can|could +you +give|make, can|could +we +do, give +me +a|an|something|#`,
  wanting: `want, wants, wanted, need, needs, fancy, give, make, lets, let, please, prefer, rather, something, anything,
    nothing, can|could|shall|may +i|we|you, would +like|love, id +like|love, how|what +about, keep +it|me|things, time +for,
    feel +like +a|some|doing, up|ready|looking|mood|hoping|go +for, focus, target, maybe, only +have|got, have +got|only, i +have, thinking, try, stick +to|with
    could +do +with, could +use, dying +for, craving, would +be +nice|good|great|lovely|perfect|ideal, help +me, after +something
    ^ keep +my|the, treat +me
    ^ use|grab, go +with, ill|will +sit|stand|take
    to +add, smash|knock|bang|crank +out, i +could +do|manage
    be +done|finished|out +in|within
    need|want +it +done
    had +better +be
    can|could +that|it|this +be +done`,
  pastVerb: `${eachOf(`did done was were had been went walked ran swam cycled worked trained spent took
    managed finished completed tried slept drove played carried climbed loved enjoyed liked used`)}, sat +in|at|on|through .. all|for
    thanks|thank +you? +for, ^ great|good|nice|lovely|brilliant|fab|awesome +workout|session|plan|stretch $, usually|normally +do
    got +my +heart|blood|steps
    during +the|that|those|my`,
  thisTime: `today, tonight, now, this +time|morning|afternoon|evening, than, from|after +yesterday`,
  otherTime: `yesterday, earlier, ago, last +time|week|night|session|workout, the other day, tomorrow, next +week|time,
    all +day|morning|week|weekend|afternoon`,

  refusal: `${eachOf(`no not never without nothing none cannot zero non skip~ avoid~ hate hates loathe
    detest despise dislike dread except minus sans bar drop ditch remove lose scrap bin nix ban omit
    exclude~ forget forgot stop swap~ swop replace substitute sub
    refuse~ scratch scrub axe veto boycott cancel`)}, instead +of, rather +than, other +than, anything|everything +but,
    apart +from, leave|cut|take|miss|switch|sub|swap|swop|rule|chuck|throw|kick|trade|change +out, get rid, sick|tired|bored +of|with, fed up, enough +with|of, had +enough, done +with,
    steer|stay|keep clear|away, fewer, less, break from, lay|hold +off, change|switch|cut|hold +the, left +my|the, spare +me
    cannot +stand|face|bear, not in the mood for, not +really? +up +for|to, not +really? +feel|feeling +like?, no time|energy|room|space for, too tired for|to
    sick to death of, sick and tired of, do without, not +a +fan
    if i see|do another|one
    would|id +rather .. than +do? +another?
    just as soon not
    borrowed, lent, loaned, pinched, nicked, stole, sold, gave away, lost +my|the
    struggle~, trouble|problem|problems|difficulty|issue|issues +with|doing, alternative|alternatives|replacement|substitute +to|for, besides, too +many, do i have to
    no|not good at, bad|rubbish|hopeless|terrible +at, cannot +find, away +from, scared|afraid|wary +of
    in boxes|storage including
    if +you +give|show|make +me .. more|another, one +more +bloody|damn|single, sooner +not, rather +not, prefer +not, pass +on, no +thanks +to, had +it +with, can +live +without, save +me +from, anything +other +than, go +without, allergic +to, not +keen +on, bored +with, kill +the, lay +off, ease +off +the, ^ enough, down +with, death +to
    am +so? +over, cannot +be +bothered|arsed +getting|with|to
    substitute|swap|sub +something +else? +for
    sick +to +the +back +teeth +of, fed +up +of|with, up +to +here +with
    cannot +stomach|abide|hack +another|any|more?, not +have? +the +heart|energy|strength|stomach +for
    anything|everything +save|bar|other|barring|excepting, decline +to?, leave +off, omit, dispense +with, forgo, forego, eschew, not +be +giving
    neither, nor, hell +with, enough +already? +with, draw +the +line +at, never +see +another, live +without, disinclined +to, no +have
    retire, against, shelve, junk, banish, outlaw, abolish, delete, eliminate, withdraw, ^ can +the
    no +like|want
    sooner .. than, ^ over`,
  keeping: `keep, add, include, bring, put, more, do, doing, and +the, just|only +the, on|in|for|of +the, use, repeat, again`,
  setAside: `leave|take|cut|miss|swap|switch|sub|rule .. out, put|pack|packed .. away, give .. miss|rest|break`,
  dropThem: `leave|take|cut|swap|switch|miss them|those|these|it|that|em +out, skip|drop|ditch|remove|lose|scrap|bin|swap|replace|avoid|hate|change +them|those|these|em
    skip|drop|ditch|remove|swap|replace +it|that, none|rid|more of those|them|these, none of that, without +them|those|it|that, never +again, no +thanks $, cannot do them|those
    ^ absolutely|definitely|hell|god|please +not|no $, ^ no +way|chance $, ^ nope|nah|no $
    ^ leave|take|cut +out $, ^ skip|avoid|drop|remove|out $
    get the hang of them|those|it
    cannot be dealing|doing with them|those|it
    without +em
    ^ no +ta|cheers $, ^ none $, omit +them|those|it
    not +want +to +use +them|it
    ^ none +today|please|thanks $, ^ negative $`,
  refusedAfter: `is|are +out, out +of +the +question, no +go|no|thanks, is|are +a +no, not happening|possible|option|available,
    not for me, off limits|table, can +go|wait $, alone, at +home $, broke, broken, snapped, in storage, packed, missing, impossible,
    suck, sucks, evil, worst, horrible, awful, gross, filthy, dirty, disgusting, hurt, hurts, kill, kills, killing, bother~, aggravate~,
    too +hard|much|difficult|cold|heavy, not +agree, a +miss|rest|break|struggle|nightmare|problem, nope
    free, bin, scream, enemy, enemies, nemesis, torture, boring, vile, hell, do +one, off +the +menu|list, banned, cancelled, overrated, beyond +me, defeat~
    go $
    get +lost|stuffed|knotted, go +please|away|today|now, take a hike, jog on, sod|bugger|piss +off, nah
    buried, in +the +garage|loft|attic|car|basement, in +boxes, elsewhere, not +here, not +with +me, gone +missing, lent
    difficult $, tricky, uncomfortable, awkward, is|are +hard|tough
    in +the +sea|bin|wash|post|boot|trunk|shed, not +friends|getting|my, can +do +one, can +burn|die|rot|disappear|vanish|wait|stay, off +the +cards, no +bueno, the +devil|pits|enemy, devil, satan, my +nightmare, give +me +grief|gyp|trouble, wreck|wrecks|destroy|destroys|murder|ruin|ruins +my|me, bore|bores|annoy|annoys|scare|scares|defeat +me
    at +my|the +ex|sisters|sister|mums|mum|moms|mom|office|gym|other|daughters|daughter|sons|son, at +work $, back +home, in +the +other, miles +away, has|have +gone|vanished|disappeared|perished|died $, got +chewed|eaten|lost|nicked, not +arrived|here|come, out +of +reach|action|bounds, ate +it
    make|makes +me +want|cry|miserable|sad|dizzy|feel, got +lost
    i +object|hate|dislike|dread|loathe +to? $, i +cannot +stand|do|abide|bear $
    fallen +out, included $, undignified, to +next +door
    parted +ways, gone +walkabout|awol|astray|west
    is|are +off $`,
} as const;
