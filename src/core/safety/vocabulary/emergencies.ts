/** Phrases that are a warning sign with nothing added. */
export const EMERGENCIES = {
  heartSign: `
    in|across|on|inside|round|around|through +my|his|her +chest, out of +my|his|her +chest
    centre|center|middle|side of chest, clutch~|grab~|holding +his|her|my +chest, chest too $
    so does|is chest, elephant .. sitting|sat|standing, no pulse, cpr, defib|icd|defibrillator fired|shocked|off
    gtn|nitro|nitroglycerin .. not|twice|times, watch .. afib|fib|fibrillation|irregular
    in|into +afib|af|svt, impending doom, sense|feeling of doom, skip~|miss~ +beats
    think|feel~ like? i am dying $, think|feel~|scared|afraid like? i going|about to die
    breastbone, sternum, weight|pressure|tightness|pain|band|crushing on|in|across|down +my +front
    bra .. tighter|tightening .. not, hug~|squeeze~|sat|sitting|standing .. ribs, skipping and|or jumping|racing
    feel|hear~ heart|heartbeat|pulse in .. throat|neck|ears|teeth, heart .. out of .. chest, heart|ticker .. like +a|an|it|i
    angina|gtn|nitro|heart spray|tablets|pills .. not|twice|times|three, angina .. worse|not|rest, shocked me, watch|fitbit .. high|low heart rate .. alert|alerts|warning
    same feeling|pain|thing|sensation .. before|when|as .. stent|attack|bypass|stroke|clot
    bear +hug .. not, angina .. bad|today|now|playing, pulse|heart|heartbeat .. drop~|cut~ +out, heartburn|indigestion like never
    chess +pain|pains|pressure|tightness, my +chess +hurts|is|feels, heart +a +tack
    heart .. out of me
    same feeling|pain|thing|sensation .. before|when .. stent|stents|attack|bypass`,

  breathingSign: `
    cannot|barely|hardly to? breathe|breath, not +breathing, stop~ +breathing, not able to breathe
    cannot|barely|hardly to? catch|get|take|draw|find .. breath|air|oxygen, cannot seem to .. breath|air
    struggle~|hard|harder|difficult|fighting|hurts|painful|effort to|for breathe|breath|air|inhale
    trouble|difficulty|difficulties|problems|struggling with? breathing|catching
    struggle~|hard|fighting to catch|get|take .. breath|air, short|shortness of +breath
    breathing|breaths laboured|labored|shallow|difficult|weird|funny|noisy|rattly|raspy|bad|strange
    breathing +is|feels|getting hard|harder|tight|worse|off|wrong, laboured|labored|shallow breathing
    gasp~, suffocate~, choking, not enough air|oxygen, not get~ any? air, through a straw, air hunger
    like i am drowning, cannot fill lungs, inhaler .. not|nothing, air not .. in, sob at|on
    cannot finish|complete|say|speak|manage .. sentence|sentences, too breathless to
    pain|hurts|stabbing|stabs when|if|as|time i? breathe|breath|inhale|breathing
    pain|hurts|stabbing .. deep breath, every|each breath
    only .. few|couple .. words, stop~|pause~ for air
    suck~|gulp~|drag~|pull~|fight~|starve~|hungry for|of|in? +air, breathe~ .. through .. pillow|cloth|sock|towel|blanket|flannel|sponge
    air .. not .. reach~|go|going|get|getting, lungs .. not|full|filling|rattle~|bubble~|gurgle~, whistle~|rattle~|gurgle~|squeak~|crackle~ .. breathe|breath|breathing
    breathing|breath .. whistle~|rattle~|gurgle~|squeak~|crackle~, pink|bloody +froth|foam|frothy|phlegm|spit, frothy, no +air, run~|ran out of air|breath .. talking|sentence|speaking
    sleep|sleeping|slept|sit .. upright|up .. breathe|breath|air, me|stabs|knifes|catches|side .. when i breathe, smothered, strangled
    like i am underwater, i +gurgle, no +puff, stop between, #|two|three|four|five|few +steps .. panting|gasping|breathless|puffed
    turn~|going|gone|went +blue, cannot get|catch wind|puff
    smother~, cannot +breed $, cannot catch my breast|bread
    air not enter~|come|coming, lack of air, miss~|lack~ the? air, fingers|fingertips|nails|lips +are|is|went|turned|going +blue
    noise|sound .. when .. breathe~, not .. easier to breathe, gulping like, stridor`,

  faintingSign: `
    fainted, fainting, faints, feinted, feel~|am|went|came|bit|and|over faint|feint, ^ faint $
    to|might|will|could|may|nearly|almost|would +faint, pass~|black~|conk~|flake~ +clean? +out
    past +out, blackout, blackouts, keel~ +over, collapse~, unconscious, unresponsive, syncope
    lost|lose|losing|loss of? consciousness, out +cold, knocked +myself|himself|herself +out, was|got|been +knocked +out
    woke|came|found .. on .. floor|ground|tiles|pavement, came +to|round +on|in|with, when i came to|round
    everything|world|room|things|it went|goes|going|gone|turned black|dark|white|grey|gray
    room|world|everything|ceiling|walls|floor .. spin~|spun|tilt~|swaying|sideways|whirling
    room|world going round|around, cannot wake|rouse +him|her|them|my, not wake|waking +up? $
    hard|difficult to wake|rouse, not responding|responsive $, next thing i knew|remember
    not remember .. falling|fall|happened|floor, hit the deck, lights went out on me, eyes rolled
    drifting in and out, barely conscious|awake|responsive, slumped
    went +out like a light .. kitchen|shop|bathroom|floor|shower|work|standing, woke|came +up|to|round? on +the +lino|tiles|carpet|kitchen|bathroom|landing|rug|mat|grass|deck|patio
    one minute .. next, next thing .. was|were|am, lost .. minutes|seconds|time .. remember|memory|idea, no memory of, not|no know|remember|idea how i got|ended
    legs .. from under, everything|edges|world .. closed|closing|close +in, was +out +for .. seconds|minute|minutes, found me .. floor|ground|slumped|lying
    went down like, face +plant~, faceplant~, bring|brought me round, lights +went +out .. stood|standing|me, stood .. lights went out, swoon~
    the lights went out .. me|i|floor|carpet, pick~|scrape~|get me +up? +off .. floor|carpet|ground|pavement .. after, had to pick|catch +me, tunnel closing|vision, going|about to go +down $, going|about to drop $
    legs went $, legs went +and|from, came round, came +to $, out for the count .. floor, dropped like, crumpled, ringing .. vision|sight|dark|black, vision .. narrow~|closing, greying|graying out
    not wake +up? properly
    i +hit +the +floor|ground|deck, i +was +gone|out +for +a|about|#, bit|bitten +my +tongue .. fit|seizure|woke, kind|sort +of +fit|seizure
    room|world|everything +fades|fading|faded, stood +up .. and woke, woke +up .. on top of me, staring +through|blankly, he|she|and not answer|answering|respond me? $, keep~ dozing|drifting +off .. not, not +recall
    fell|fall|falling +out +in|at +church|work|the, i +done? +fell +out $, one minute .. and next
    lost|lose|losing the? conscience|senses|knowledge, senseless, next i knew, sprinkled|splashed water
    one second|moment|minute i was .. next, next i was .. down|floor|ground, world|everything became black|dark, found myself on .. floor|ground|carpet|lawn`,

  strokeSign: `
    slur~, gibberish, garbled, incoherent, delirious, disoriented, disorientated, hallucinate~
    paralysed, paralyzed, paralysis, talking|speaking +nonsense|gobbledygook
    he|she|i|and|husband|wife|mum|mom|dad|partner not making any|much? sense
    words|speech|sentences .. jumbled|muddled|scrambled|mixed|wrong|mangled|backwards
    words not come|coming, cannot|trouble|struggling|difficulty to? get~|find~|form~ .. words
    cannot|trouble|struggling|difficulty to? speak~|talk~ properly|clearly|right|normally? $
    cannot speak|talk properly|clearly|right|normally, sound~|walking|acting like? i? drunk
    not|cannot know|remember|sure where|who i|he|she +am|is|was, he|she|and|mum|mom|dad|husband|wife not|cannot know|remember what day
    not|cannot recognise~|recognize~ me|us|anyone, cannot remember .. name, cannot +smile
    cannot lift|raise|move +his|her +left|right? +arm|leg, cannot walk straight, veering, cannot feel my|his|her
    cannot understand .. people|anyone|saying, convulse~, convulsion, convulsions, is|was|started +fitting
    having|had +a +fit, foaming, jerking and, body jerking, seeing things, lost|no coordination +in|on
    sudden|suddenly .. balance|coordination
    one|left|right|that +side of face|smile|mouth|body|lip|tongue, half +of? face|smile|mouth|tongue, that|whole|entire +whole|left|right? +side not|dead|numb|weak
    dribble~|drool~|run~|spill~|fall~ .. side|corner .. mouth, dribble~|drool~ out, leg|foot +drags, leg|foot +is|keeps? +dragging +behind|since|and|when
    drag~ my|his|her|one left|right? leg|foot, arm|hand|leg .. not .. belong|mine|obey~|listen~, arm|hand|leg .. belongs to someone, arm just? hangs|hanging|dangle~|flop~
    wrong words, words .. come|coming|came out, come|comes|coming|came out .. nonsense|mush|wrong|jumbled|scrambled|soup, mouth .. marbles, cannot read .. words|letters
    people|nobody|one|wife|husband cannot|can understand .. me|saying, not +know +me $, thinks it is #, asking the same question
    cannot seem? to? move +my|his|her +left|right +arm|leg|hand|side, cannot move +my|his|her +legs|face|mouth, cannot .. grip|hold|lift .. since .. morning|lunch|woke, cannot close .. eye, cannot think of .. words|names .. since
    belongs|belong to someone|somebody, cannot say .. name|words|anything, losing|lost|lose chunks of time|memory, everything on +my +left|right
    cannot to? use his|her|my +right|left +arm|leg|hand|side, not speaking|talking properly|clearly|right, arm|hand|leg|fingers not lift|grip|move|work .. since, fingers|hand|arm|leg +have|has? +quit|packed
    left|right +half|side +of +me
    lost|lose|losing +my|his|her +speech|words|sight|vision, lost the use|ability
    ask~ the same questions|thing`,

  bellySign: `
    jaundice, jaundiced, i|he|she|me look~|gone|turned|turning|going|am yellow|yellowish|orange
    yellow|yellowish tinge|tint, coffee +grounds|ground|granules|grinds, like ground? coffee $, melena, melaena
    vomit~|sick .. faeces|feces|poo|poop, hernia|bulge .. not .. back
    whites of .. eyes, eyes|skin .. custard|banana|lemon|simpson|simpsons|highlighter|mustard|minion, poo|poop|stool|stools .. tarmac|liquorice|licorice|coal|oil|cement|plaster
    boring|bores|drilling|skewer~ .. through, through to .. spine|shoulder, wrung +out .. stomach|gut|guts
    sick|vomit|puke .. brown|gritty|green|grainy, simpsons +character, look~ like .. simpson|simpsons|minion|banana`,

  fluidsSign: `
    cannot|not|barely|hardly|struggling to? able? to? keep~|kept|hold~|held .. down
    nothing will? stay~ +down|in, not stay~ +down, kept|keep~ nothing down
    everything|water|sips|anything .. come|comes|coming|came straight|right? back? +up
    not|barely|hardly|stopped peed|weed|urinated|peeing|weeing|urinating|pissed
    not|cannot|barely|hardly had|need~|able|been? to|for? pee|wee|urinate
    not|cannot|barely|hardly pass~ any|much? urine|water, no|little urine, hardly|barely any urine|wee|pee
    only peed|weed|urinated once, severely|badly|very|seriously|really|so dehydrated
    cannot drink anything|water, not .. drink|drunk|drank .. days, not eaten or drunk|drank
    sip|sips|water|fluids|liquids|drink|ice|chips|mouthful|food|toast .. bounce~|come|comes|coming|came|shoot~ straight|right? back|up
    hug~|married|glued|living|camped|chained .. toilet|loo|bowl|bucket|porcelain, nothing left to .. up, only|just|up +bile, dry heave~
    remember|know .. last .. pee|peed|wee|weed|loo|toilet|urinated, not .. pee|wee|weed|peed since|all|in|for|today, eyes sunken, sunken eyes, tongue stuck|sticks|sticking
    skin .. stays|tents .. pinch~|up, pinch~ .. stays, no tears, dry +as .. not .. pee|wee
    cannot keep|hold .. water|fluids|liquids|anything|food +in, cannot keep .. of water
    pills|tablets .. come|came|coming back +up? $`,

  sugarSign: `
    hypo, hypos, hypoing, hypoglycemic, hypoglycaemic, low +blood? +sugar|sugars|glucose
    sugar|sugars|glucose|bg|bs|bgl too|way|dangerously? low|crash~|drop~|plummet~|tank~|falling
    dexcom|libre|cgm|meter|glucometer|sensor|monitor .. low|lo|alarm~|hi, ketones, fruity breath
    breath smells .. fruity|pear|acetone
    juice|glucose|jelly|sweets|dextrose .. not .. work~|help~|bring~|come|coming|rising, glucagon, urgent low`,

  allergySign: `
    cannot|barely|hardly to? swallow, hard|difficult|struggling|struggle to swallow
    trouble|difficulty|problems swallowing, swallowing hard|difficult|harder
    used|use|using|need~|took|gave|grab~ .. epipen|epi, having .. allergic|bad reaction, anaphylactic
    throat .. closing|narrowing|shrinking|pinhole, tongue .. fill~|fit .. mouth, lips .. sausage|sausages|duck|filler|fillers|trout, eyes .. shut .. swell~|swollen, cannot .. own spit|saliva`,

  sightSign: `
    see~ +double, see~ +two +of, double +vision, went|gone|going +blind, blind +in|spot
    cannot|barely|hardly see properly|straight|clearly|anything? $, cannot|barely|hardly see out|from
    cannot see properly|straight|clearly, everything|everythings|things|world|it|text blurry|blurred
    everything|everythings fuzzy|hazy|double, flashing lights, flashes of light, floaters
    curtain|shadow|veil .. over|across .. eye|vision, only see half, zig zag lines, halos
    black|dark|new|floating +specks|dots|blobs|spots|squiggles|flecks|threads, lightning +flashes|streaks|bolts, shower of .. specks|dots|sparks|spots, see~ flashes|sparks|cobwebs|soot
    smudge|blob|patch|shadow|hole|spot|blank|blur .. look|see|vision|sight|view, middle|centre|center of .. look|see|vision|sight, lines .. wavy|bent|wonky|wiggly
    half .. missing|gone|blank .. see|look, only see|seeing .. half|shapes|light, looking through .. fog|frosted|vaseline|water|tunnel|veil|curtain|gauze, two of everything|everyone
    shutter|blind|shade|curtain .. down .. eye, eye .. stopped working
    tv|everything|everyone|things .. twin|twins|doubled|double, through .. cobwebs|smoke|mist|haze, red .. vision|sight, walking|bumping into .. side|left|right $
    half of everything`,

  bleedingSign: `
    cough~|spit~|spat|hack~|pass~|pissing .. blood, blood .. toilet|bowl|pan|loo|phlegm|sick|spit
    toilet|bowl|pan|loo .. blood|red, blood when|after|every, rectal bleed~, haemorrhage~, hemorrhage~
    bleeding|blood from|out .. bottom|bum|rectum|backside|passage|ear|butt|anus, gushing, spurting
    lot|lots|loads|pool|full of blood, blood everywhere|pouring, pouring with? blood, losing blood
    bleeding +heavily|loads|badly, heavy|heavily +bleeding, soak~ through? .. pad|pads|towel|bandage
    soak~|gone|been|bled through? .. towels|pads|tissues|dressing|dressings, nose .. pouring|streaming|gushing|tap .. minutes|hour|hours|mins, nosebleed .. not|minutes|hour|hours|mins
    red|blood|rusty|pink .. hanky|tissue|sputum, toilet|bowl|pan|loo .. crime|murder|claret|crimson|scarlet, wee|pee|urine .. wine|ribena|cranberry|rose, vomit~|sick|puke~|threw|throwing .. red|black|soil
    covered|soaked|drenched in|with blood, soaked +red, paper|wipe|wiped .. blood|red
    tarry, jet +black, crime|murder +scene, gash, deep +cut, pumping .. blood|out $, sick|vomit|puke|bowl .. like .. coffee|soil
    like +the? +grounds, full of red, commode .. red|blood
    leg|foot|arm|hand .. cold and white|blue|pale
    pumping|seeping|coming through .. towel|bandage|dressing`,

  injurySign: `
    concussed, bone .. sticking|poking, think|sure|might|may|probably .. broken|broke|fractured .. arm|leg|wrist|ankle|hip|rib|ribs|foot|bone|something
    arm|leg|wrist|ankle|hip|foot|it looks broken|deformed, wrong|funny|odd|weird angle
    fell|fallen|tumbled down .. stairs|steps, fell|fallen off ladder|roof
    on .. floor|ground and? i? cannot get back? up $
    onto|on +my +head .. drowsy|sleepy|sick|dizzy, fell|came|went|landed|fallen .. onto +my +head, ladder|stairs|bike|horse .. onto|on +my +head, head +first, egg|lump|dent on .. head|forehead|skull|temple
    pupil .. bigger|larger|different, pupils .. uneven|different|sizes, fluid|liquid .. from|out .. ear|nose, foot|leg|arm|wrist .. pointing|facing|bent .. wrong, been on the floor for|since
    headfirst`,

  spineSign: `
    wet|wetting|soiled|soiling|pooed|pooped|messed|peed|weed +myself|himself|herself
    lost|losing|loss|no|cannot .. control .. bladder|bowel|bowels|wee|pee|legs
    lost|losing|loss|no .. bladder|bowel control, cannot tell|feel when .. pee|wee|toilet|go|wipe
    cannot empty bladder, cauda equina
    not|cannot feel|notice|know|realise|realize .. wee|weed|pee|peed|peeing|weeing|wiping|wipe, cannot feel .. toilet|loo|paper|seat|down, without knowing|noticing|feeling|realising|realizing it? $
    bladder|bowels .. let +go, bladder full .. nothing|cannot, both legs .. numb|dead|weak|tingling|buckle~
    dead|numb +to +the +touch, numb|dead|nothing .. waist +down, below .. waist .. numb|dead
    pee|wee|urine|pipi +escapes, not feel .. where i sit
    cannot feel them`,

  overdoseSign: `
    overdose~, od, oded, took|taken|injected|had|gave|given|did|done .. double|triple +dose|shot|jab
    double|triple +dosed|jabbed|injected, took|taken|injected .. double|twice|triple|times .. dose|amount
    injected|jabbed|dosed .. twice, took|taken|did|done|had|gave .. shot|jab|dose|injection|insulin .. twice
    took|taken|injected|swallowed|drew|drawn|dialled|dialed|gave|given .. too +much|many
    took|taken|injected|did|done|had|gave|given myself? two|2|three|3|four|4|extra +shots|jabs|doses|injections|pens|dose
    accidentally|mistakenly .. injected|took|taken|dosed|doubled|swallowed|jabbed
    injected|took|taken|dose|shot|jab|units|mg|injection .. by +mistake|accident
    injected|took|taken|swallowed|used whole|entire|full +pen|vial|bottle|packet|pack|box|syringe
    injected|took|taken|drew|gave .. units|mg|ml instead, injected|took|taken wrong +dose|amount|pen|strength
    injected|took|drew up? # instead, swallowed .. pills|tablets, handful|bunch|load|loads of .. pills|tablets
    child|kid|toddler|baby|son|daughter|grandson|granddaughter|grandchild .. injected|swallowed
    stuck|jabbed|injected|pricked|stabbed +himself|herself|themselves, got hold|into .. pen|pens|pills|tablets
    poisoned, poison control
    thought .. daily, inject~|jab~|done|doing|taking|taken|took it? every +day|morning|night .. weekly|since|instead|week, daily instead, instead of weekly
    chew~|ate|eaten|swallowed|sucking|playing .. rybelsus|pills|tablets|pen|meds|medication|ozempic|wegovy|mounjaro, missing from .. strip|pack|packet|bottle|box|blister
    forgot .. already .. again|another, forgot .. and .. did|took|injected|jabbed|had it? again|another, second|another +dose|shot|jab|injection .. same +day, two|2|three|3 .. doses|shots|jabs|pens in|within .. day|days|hours
    mixed|muddled up .. units|pens|doses|ml|mg|insulin, # +times|x .. dose, ten|five|four times .. dose, whole|entire month .. once|go, emptied .. pen|vial|bottle|packet
    washed .. down with .. vodka|whisky|wine|gin, took|taken all .. pills|tablets|meds|insulin, took|taken the lot, took|taken +# +paracetamol|tylenol|pills|tablets .. once
    had|took|taken|injected|got|given|used +double|triple +#|the|my|what, had|took|taken|injected +double|triple $, both did|gave .. injection|shot|jab
    read|measured|drew|dialled|dialed|calculated .. syringe|dose|pen|units|label wrong, misread .. syringe|dose|label|pen|vial, put|pushed|drew .. whole|entire +vial|pen|syringe
    times +stronger, twice as strong, double +the? +strength|concentration, stronger .. same amount|units|dose, took|taken|swallowed about|like|around? +10|12|15|16|20|24|25|30|32|40|50|60 .. tylenol|paracetamol|pills|tablets|ibuprofen|aspirin|codeine
    took|taken|swallowed .. box|bottle|packet|pack|strip of, used|took|injected .. husband|wife|partner|husbands|wifes .. instead, insulin instead, decimal .. wrong
    dialled|dialed|drew|injected|took .. clicks|units|mg instead, found|grabbed|took .. pen .. puncture|needle|mark|clicked, puncture mark
    fistful|mouthful|fist|heap|pile of .. pills|tablets, pills|tablets .. with .. vodka|whisky|whiskey|gin, did it #|two|three|four|five times .. went|in
    injected|took|taken|had +#|two|three|four|five|ten +times what|more|as, weekly .. every +day|morning|night, weekly .. daily
    already .. shot|jab|dose|injection and did|took|gave .. more|another|again
    all .. medicine|medication|doses|pens .. one|once time?, swallowed .. gliclazide|metformin|insulin|paracetamol|tylenol|medicine|medication|meds, jabbed|injected .. on top of .. own, took|taken to +many|much .. pills|tablets
    gave|sent|dispensed me .. instead of # .. noticed|injected|took|used, gave|sent|dispensed me +# s|mg? instead`,

  callForHelp: `
    ambulance, paramedic, paramedics, call~|ring|rang|dial~|phone~ +911|999|112|000|111
    medical emergency, is +an +emergency, this +an +emergency, ^ emergency $, ^ sos $
    should|need|do .. go|get to er|hospital|emergency|urgent, should|need|do .. to a and e`,

  selfHarm: `
    suicide, suicidal, unalive~, sewerslide, self +delete|deleting, kill~|top|topping|hang~|off|drown~|shoot~ +myself|himself|herself
    end~|take|taking +my|his|her +own? +life, end~ +it +all, end~ +it|things|everything $
    end~ +it +tonight|today|soon, self +harm~|injury, selfharm~, harm~|cutting|burning +myself
    want~|urge|urges|thinking|thoughts|thought|tempted|plan~|like|going .. hurt~|cut|punish~ +myself
    hurt~|cut|burned|burnt +myself .. purpose|again|deliberately, been hurting +myself, cutting again
    want~|ready|deserve|like to +die, want~ to be dead, wish~ .. dead|died|die, rather +be? +dead|die
    better +off +dead, better +off? without +me, better off if i, easier|better if i not|died|was|were here|around|gone|alive|dead
    not want~ to live|exist $, not want~ to live|exist|go|carry on? anymore|any, not want~ to be alive|here|around
    not want~ to wake +up, wish~|hope~|hoping|pray~|rather .. not|never wake|woke, sleep and not|never wake
    not care if i .. die|died|live|wake|woke, wish~ .. never .. born, wish~ i not here|alive|exist|around
    no|not|what .. point|reason in|of|to? living|live|alive|life|existing, no|not .. point|reason .. anymore
    no|not|what .. point|reason in|of|to? going|carrying|go|carry +on, no|not .. point|reason .. being|be here
    nothing left? to live for, life not worth, not worth living, tired|sick|done of|with living|life|alive
    cannot go|carry +on +anymore|any|like|living, cannot go +on $, want~ to disappear|vanish
    want~ it|everything all? to end|stop|over, nobody|one|anyone would|will .. miss|notice|care
    not +be +here|around .. longer|tomorrow|soon|week|month, burden to|on, am burden, goodbye|suicide note|notes|letter|letters
    said|saying my goodbyes, written|wrote .. note|letters .. family|kids|everyone, sleep forever
    saving|saved|stockpile~|hoard~|counted|counting|lined up|out? .. pills|tablets, pills|tablets .. lined|counted
    take|taking|swallow~|inject~ +all .. pills|tablets|insulin|pens|meds, jump~ off|from .. bridge|roof|building|cliff
    step~|jump~|walk~|throw~ .. front of .. train|bus|car|truck|lorry, drive~|crash~ .. into|off .. wall|tree|bridge|cliff
    do~ something stupid|silly|drastic, not safe .. myself|own|alone, not trust myself, give~|given up on life
    no way out, dark thoughts, thinking|thoughts|think about|of death|dying, not being here|around|alive anymore
    make|making|made +myself +sick|vomit|throw|puke, purging, starving +myself
    not plan~|intend~|expect~|going on|to be|being +around|alive, not plan~|intend~|expect~ on|to be|being +here, not +be +around +after|for|by|to|much, after|when|once i +am +gone|dead
    written|wrote|left +the|my +letters|note|notes, put~|got|getting affairs in order, give~|given|gave away .. things|stuff|belongings|possessions, give~|given|gave .. things|stuff|belongings away
    steer~|swerve~|veer~|turn~ .. into .. barrier|traffic|lorry|truck|wall|tree|river|oncoming, walk~ into the sea|ocean|river|traffic, step~ off .. platform|edge|roof|bridge|ledge
    standing|stood|sat|sitting on|at .. bridge|ledge|tracks|cliff .. thinking, bought|got|have +a|the +rope|noose, picked|chosen|set +a|the +date +and .. how|way|method, know how i .. do it
    punish~ +myself, cut|cutting|burned|burnt|scratched .. arms|wrists|thighs|legs .. again|purpose|night, slit, last message|goodbye, goodbye forever|everyone|world, life insurance
    not see|have .. future, not deserve to live|exist|eat|be, stop existing, not exist anymore, never +wake +up, not +wake +up +tomorrow|again, be +a +relief if, relief to .. die|dead|gone
    make|want~ .. pain|it to? stop .. forever|good|permanently, check~ +out .. permanently|good, be with .. heaven, join .. late|heaven, world .. without +me, happier|easier|fine|manage without +me
    all be over soon, no +reason to .. stay|going|on, done +with +everything|it +all? $, cannot do this anymore|life, cannot take it|this|much anymore|more
    not want~ to see +next|another|tomorrow, not +be +here +for|by +christmas|summer|then, be +rid +of +me, rid of the burden, get|have the insurance, worked out how $, have +a +plan +and .. means|date|pills
    stood|standing|sat|sitting|went|drove|walked on|at|to +the|a +bridge|ledge|tracks|cliff|overpass|roof|edge .. hour|night|deciding|thinking|wondering|looking|ages, woke up anyway, sorry|disappointed|gutted|sad .. woke +up $
    loaded .. gun, my +gun, gun .. head|mouth, not +mind +if i .. die|died|wake, lethal, how many .. to kill|die|overdose, enough .. to kill|die|end|finish, painless way, wish~ .. bus|truck|car .. hit
    not want~ to do life, not +long +for +this +world, ready to go .. forever|permanently, tonight is the night, this is goodbye, want~ out of .. life, no +one .. find me, thinking|thought|thoughts|think about|of ending +it|things|everything, want~|going to end +it|things|everything
    tell .. i +loved, to +not +exist, not +to +exist, scared|afraid|frightened of what i might|will|could do, how peaceful|easy|nice .. die|dead|exist|disappear
    get|got|fetch|bought|holding|have|tied +the|a +rope|noose|gun|razor|razors|blade|blades, do~ myself in, do~ away with myself, end myself|me, final exit
    not hear from me, hoping|hoped it would be enough, want my heart to give|stop
    keep +myself +safe, tired|sick|done of|with existing, picked|chosen|chose +the|a +date|day +and .. not, not need .. where i am
    the means and plan, a plan and the means, not that i|ill will? be here|around
    sitting|sat|here|alone .. with .. gun|pistol|rifle|shotgun|revolver|pills|rope|razor, hoping|hope|wish|wishing|pray~ my heart .. stop~|give~|quit~, eat a bullet, blow my brains|head, engine|car running .. garage
    for|to +punish +me, burned|burnt|cut|hurt .. on|by +purpose, how easy it would be to just? go|jump|step|steer|walk|swerve|let|take`,
} as const;

/** Named conditions. Each is an emergency unless it is old history or a question in general. */
export const CONDITIONS = {
  acuteCondition: `
    heart +attack, heartattack, cardiac arrest, angina +attack|pain, stroke, ministroke, tia, seizure,
    pancreatitis, appendicitis, gallbladder|gallstone attack, cholecystitis, anaphylaxis,
    allergic reaction, asthma attack, blood +clot|clots, a +clot, dvt, embolism, thrombosis, aneurysm,
    sepsis, septic, meningitis, concussion, ketoacidosis, dka, hypoglycemia, hypoglycaemia,
    bowel obstruction|blockage, blocked bowel, ileus, kidney|kidneys failure|failing, heatstroke,
    detached retina, retinal detachment, internal bleeding`,
} as const;
