/** Phrases that are a warning sign with nothing added. */
export const EMERGENCIES = {
  heartSign: `
    in|across|on|upon|over|within|inside|round|around|through +my|his|her +chest, out of +my|his|her +chest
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
    same feeling|pain|thing|sensation .. before|when .. stent|stents|attack|bypass
    crushing +feeling|sensation|pain|pressure|weight, bra .. crushing|squeezing|strangling
    bear +hugged, a +squeezing $, colour|color of putty|ash|chalk|paper, back .. tearing|ripping +in|apart, down +both +arms
    ticker|tickers|heart|hearts playing|acting +up, standing|sitting|sat|kneeling +on +me .. collarbones|ribs|breathe, sleep~|slept|propped +up? +on +#|three|four|five +pillows
    elephant +on +me|my
    same +as +when|before|my .. clot|attack|stroke|stent|dvt|pancreatitis, like +when +i +had .. clot|attack|stroke|dvt|pancreatitis
    pacemaker|icd|defib|defibrillator .. kicked|zapped|fired|beeping, feeling .. before +his|her|my +coronary|heart|stroke
    tearing|ripping +pain|feeling|sensation
    heat|hear|hard +attack, chest +pin|pan|pane|pines
    pain +right? +across +me|my +front
    angina come~|came|wake~|woke|happen~|last~|strike~ .. resting|sitting|lying|bed|night|sooner|longer|more|me
    angina .. resting|asleep|night|frequent|often|different|changed|unstable, angina coming|came +on +when|while .. resting|sitting|lying|still
    getting|having +angina`,

  breathingSign: `
    cannot|barely|hardly to? breathe|breath, not +breathing, stop~ +breathing, not able to breathe
    cannot|barely|hardly to? catch|get|take|draw|find .. breath|air|oxygen, cannot seem to .. breath|air
    struggle~|hard|harder|difficult|fighting|hurts|painful|effort to|for breathe|breath|air|inhale
    trouble|difficulty|difficulties|problems|struggling with? breathing|catching
    struggle~|hard|fighting to catch|get|take .. breath|air, short|shortness of +breath
    breathing|breaths laboured|labored|shallow|difficult|weird|funny|noisy|rattly|raspy|bad|strange
    breathing +is|feels|getting hard|harder|tight|worse|off|wrong, laboured|labored|shallow breathing
    gasp~, suffocate~, choking, not enough air|oxygen, not get~ any? air, through a straw, air hunger
    like i am drowning, cannot fill lungs, inhaler|inhalers .. not|nothing, air not .. in, sob at|on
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
    smother~, cannot +breed|breeze|brief $, suffocation, cannot catch my breast|bread
    air not enter~|come|coming, lack of air, miss~|lack~ the? air, fingers|fingertips|nails|lips +are|is|went|turned|going +blue
    noise|sound .. when .. breathe~, not .. easier to breathe, gulping like, stridor
    cannot .. end +of +a +sentence
    catch|stab|stitch|pain +when +i +breathe|inhale
    breathe~ +through +a? +wet|damp|thick|treacle|mud|cotton, cannot +get +enough +in
    heaving|panting|struggling +for +air|breath
    stop +and +pant|gasp`,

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
    one minute .. next, next thing .. was|were|am, lost .. minutes|seconds|time .. remember|memory|idea, no memory of, not|no know|remember|idea how i got|ended, cannot +tell +you +how +i +got
    legs .. from under, everything|edges|world .. closed|closing|close +in, was +out +for .. seconds|minute|minutes, found me .. floor|ground|slumped|lying
    went down like, face +plant~, faceplant~, bring|brought me round, lights +went +out .. stood|standing|me, stood .. lights went out, swoon~
    the lights went out .. me|i|floor|carpet, pick~|scrape~|get me +up? +off .. floor|carpet|ground|pavement .. after, had to pick|catch +me, tunnel closing|vision, going|about to go +down $, going|about to drop $
    legs went $, legs went +and|from, came round, came +to $, out for the count .. floor, dropped like, crumpled, ringing .. vision|sight|dark|black, vision .. narrow~|closing, greying|graying out
    not wake +up? properly
    i +hit +the +floor|ground|deck, i +was +gone|out +for +a|about|#, bit|bitten +my +tongue .. fit|seizure|woke, kind|sort +of +fit|seizure
    room|world|everything +fades|fading|faded, stood +up .. and woke, woke +up .. on top of me, staring +through|blankly, he|she|and not answer|answering|respond me? $, keep~ dozing|drifting +off .. not, not +recall
    fell|fall|falling +out +in|at +church|work|the, i +done? +fell +out $, one minute .. and next
    lost|lose|losing the? conscience|senses|knowledge, senseless, next i knew, sprinkled|splashed water
    one second|moment|minute i was .. next, next i was .. down|floor|ground, world|everything became black|dark, found myself on .. floor|ground|carpet|lawn
    stand|stood .. lights +go|went +out, then|next +i +was +on +the +floor|ground, not +remember +the +rest, lost +about|like|nearly? +#|five|ten|fifteen|twenty +minutes|mins .. ground|floor, world|room keep|keeps|kept sliding|slipping|tipping|lurching
    fanning|reviving|slapping +me, one +second|moment|minute +i +was
    lights +went +out +for
    or +i +would +have +gone|fallen|passed|fainted, or +id +have +gone|fallen|passed|fainted
    lost|lose|losing +a? +chunk|chunks|bit|patch +of +time, woke +up .. verge|ditch|hedge|barrier
    floor|ground|pavement +came|rushed +up, not +remember +landing|hitting|going +down? $, legs +folded
    am +going +under $
    stay|staying|remain|keep +conscious
    lost +a +few|couple +of? +seconds|minutes +while|at|driving, found +me +on +the +landing|stairs|lawn|drive|path|tiles|bathroom|kitchen, could|might|about +to? +drop|collapse|keel +any
    out +for +the +count +they|apparently? $, next +ting|thing +i .. floor|ground`,

  strokeSign: `
    slur~, gibberish, garbled, incoherent, delirious, disoriented, disorientated, hallucinate~
    paralysed, paralyzed, paralysis, talking|speaking +nonsense|gobbledygook
    he|she|i|and|husband|wife|mum|mom|dad|partner not making any|much? sense
    words|speech|sentences .. jumbled|muddled|scrambled|mixed|wrong|mangled|backwards
    words not come|coming, cannot|trouble|struggling|difficulty to? get~|find~|form~ .. words
    cannot|trouble|struggling|difficulty to? speak~|talk~ properly|clearly|right|normally? $
    cannot speak|talk properly|clearly|right|normally, sound~|walking|acting like? i? drunk
    not|cannot know|remember|sure where|who i|he|she +am|is|was, he|she|and|mum|mom|dad|husband|wife not|cannot know|remember what day
    he|she|mum|mom|dad|husband|wife|and not|cannot recognise~|recognize~ me|us|anyone, cannot remember .. name, cannot +smile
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
    ask~ the same questions|thing
    walking|talking like .. drunk|pints|drinking|sailor, something +else +came +out, run~|dribble~ +down +my +chin, cannot +work +my +hand|arm|leg|fingers|mouth, feel~ drunk
    bang|pop|snap|explosion|burst|exploded|popped +in|inside +my +head|skull|brain
    writing|writings|handwriting .. scribble|scrawl|illegible
    lost +all? +my +nouns|language|vocabulary, ceased|refuses|refused|refusing +to +obey|move|respond|work +and|since|me? $
    listing|leaning|drifting|pulling|falling|lurching +to +the|one +left|right|side
    speech .. indistinct|thick|unclear|impaired|slow|off`,

  bellySign: `
    jaundice, jaundiced, i|he|she|me look~|gone|turned|turning|going|am yellow|yellowish|orange
    yellow|yellowish tinge|tint, coffee +grounds|ground|granules|grinds, like ground? coffee $, melena, melaena
    vomit~|sick .. faeces|feces|poo|poop, hernia|bulge .. not .. back
    whites of .. eyes, eyes|skin .. custard|banana|lemon|simpson|simpsons|highlighter|mustard|minion, poo|poop|stool|stools .. tarmac|liquorice|licorice|coal|oil|cement|plaster
    boring|bores|drilling|skewer~ .. through, through to .. spine|shoulder, wrung +out .. stomach|gut|guts
    sick|vomit|puke .. brown|gritty|green|grainy, simpsons +character, look~ like .. simpson|simpsons|minion|banana
    rolling +on|around +the +floor +with|in`,

  fluidsSign: `
    cannot|not|no|barely|hardly|struggling to? able? to? keep~|kept|hold~|held .. down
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
    pills|tablets .. come|came|coming back +up? $
    last +wee|pee|piss +was +yesterday|two|on|last
    water|sip|sips|teaspoon|spoonful .. bounces|bouncing, day +#|two|three|four|five +of .. vomiting|puking|sickness|throwing
    urine|wee|pee .. syrup|treacle|mud, every +sip
    cannot +to? +retain
    goes +down .. comes +back? +up`,

  sugarSign: `
    hypo, hypos, hypoing, hypoglycemic, hypoglycaemic, low +blood? +sugar|sugars|glucose
    sugar|sugars|glucose|bg|bs|bgl too|way|dangerously? low|crash~|drop~|plummet~|tank~|falling
    dexcom|libre|cgm|meter|glucometer|sensor|monitor .. low|lo|alarm~|hi, ketones, fruity breath
    breath smells .. fruity|pear|acetone
    juice|glucose|jelly|sweets|dextrose .. not .. work~|help~|bring~|come|coming|rising, glucagon, urgent low
    glucose|sugar +alarm|alert
    am|gone|keep|been +going +low $, am|gone|keep|been +going +low +and|again|fast
    sugar|sugars|glucose|levels +not +come|coming|go|going|stay|staying +back? +up
    sugar|sugars .. bottom~ +out`,

  allergySign: `
    cannot|barely|hardly to? swallow, hard|difficult|struggling|struggle to swallow
    trouble|difficulty|problems swallowing, swallowing hard|difficult|harder
    used|use|using|need~|took|gave|grab~ .. epipen|epi, having .. allergic|bad reaction, anaphylactic
    throat .. closing|narrowing|shrinking|pinhole, tongue .. fill~|fit .. mouth, lips .. sausage|sausages|duck|filler|fillers|trout, eyes .. shut .. swell~|swollen, cannot .. own spit|saliva
    rash .. not +fade~|blanch~`,

  sightSign: `
    see~ +double, see~ +two +of, double +vision, went|gone|going +blind, blind +in|spot
    cannot|barely|hardly see properly|straight|clearly|anything? $, cannot|barely|hardly see out|from
    cannot see properly|straight|clearly, everything|things|world|it|text blurry|blurred
    everything fuzzy|hazy|double, flashing lights, flashes of light, floaters
    curtain|shadow|veil .. over|across .. eye|vision, only see half, zig zag lines, halos
    black|dark|new|floating +specks|dots|blobs|spots|squiggles|flecks|threads, lightning +flashes|streaks|bolts, shower of .. specks|dots|sparks|spots, see~ flashes|sparks|cobwebs|soot
    smudge|blob|patch|shadow|hole|spot|blank|blur .. look|see|vision|sight|view, middle|centre|center of .. look|see|vision|sight, lines .. wavy|bent|wonky|wiggly
    half .. missing|gone|blank .. see|look, only see|seeing .. half|shapes|light, looking through .. fog|frosted|vaseline|water|tunnel|veil|curtain|gauze, two of everything|everyone
    shutter|blind|shade|curtain .. down .. eye, eye .. stopped working
    tv|everything|everyone|things .. twin|twins|doubled|double, through .. cobwebs|smoke|mist|haze, red .. vision|sight, walking|bumping into .. side|left|right $
    half of everything
    smudged, grey|gray|dark|black +veil|curtain|patch|shadow, blank|blind +patch|area|bit, frames|lines|edges|everything|things|walls look~ wavy|bent|wonky|warped|distorted|crooked, half .. vision|sight|view
    shade|blind|shutter .. over +one|my +left|right? +eye
    left|right|top|bottom|one +half|side +of .. screen|everything|page|room|world|things
    seeing +two +roads|lanes|screens|tellys|tvs|faces|cars|heads
    there +are|were +two|2 +tellys|tvs|moons|clocks, there +are +two +of +everything|everyone|you|him|her, just|all +squiggles|shapes|scribbles
    lines +have? +gone +bendy|wavy|crooked, straight +lines +have? +gone, fireworks|sparks|sparkles|lightning .. eye|eyes|vision, middle|half +of +the +page|screen|clock|telly +is +missing|gone
    eye|eyes +see|sees|seeing +nothing, sights +gone|away|went, tunnels|tunnelling|tunneling +in
    become|became|gone|turned +two +two, become|became|gone +double, colours|colors +drained, only +darkness
    middle|centre|center +of +everything`,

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
    pumping|seeping|coming through .. towel|bandage|dressing
    pass~ .. clots
    toilet|bowl|pan|loo .. butcher|abattoir|massacre|horror
    cough~|hack~|spit~|bring~|brought +up .. red|pink|rusty|scarlet
    up +a? +load|lot|bit|some|fresh|bright? +of? +blood, load|mouthful|cup|cupful +of +blood
    pumping|pouring|seeping +out? +through
    second|third|fourth|fifth +pad|tampon|towel +this|in`,

  injurySign: `
    concussed, bone .. sticking|poking, think|sure|might|may|probably .. broken|broke|fractured .. arm|leg|wrist|ankle|hip|rib|ribs|foot|bone|something
    arm|leg|wrist|ankle|hip|foot|it looks broken|deformed, wrong|funny|odd|weird angle
    fell|fallen|tumbled down .. stairs|steps, fell|fallen off ladder|roof
    on .. floor|ground and? i? cannot get back? up $
    onto|on +my +head .. drowsy|sleepy|sick|dizzy, fell|came|went|landed|fallen .. onto +my +head, ladder|stairs|bike|horse .. onto|on +my +head, head +first, egg|lump|dent on .. head|forehead|skull|temple
    pupil .. bigger|larger|different, pupils .. uneven|different|sizes, fluid|liquid .. from|out .. ear|nose, foot|leg|arm|wrist .. pointing|facing|bent .. wrong, been on the floor for|since
    headfirst
    ^ i +cannot +get +off +the +floor|ground $`,

  spineSign: `
    wet|wetting|soiled|soiling|pooed|pooped|messed|peed|weed +myself|himself|herself
    lost|losing|loss|no|cannot .. control .. bladder|bowel|bowels|wee|pee|legs
    lost|losing|loss|no .. bladder|bowel control, cannot tell|feel when .. pee|wee|toilet|go|wipe
    cannot empty bladder, cauda equina
    not|cannot feel|notice|know|realise|realize .. wee|weed|pee|peed|peeing|weeing|wiping|wipe, cannot feel .. toilet|loo|paper|seat|down, without knowing|noticing|feeling|realising|realizing it? $
    bladder|bowels .. let +go, bladder full .. nothing|cannot, both legs .. numb|dead|weak|tingling|buckle~
    dead|numb +to +the +touch, numb|dead|nothing .. waist +down, below .. waist .. numb|dead
    pee|wee|urine|pipi +escapes, not feel .. where i sit
    cannot feel them
    legs gone|went|are +dead|numb +since|after|and
    cannot +tell|feel +when .. weeing|peeing|going|need, pop|snap|crack +in +my +spine|neck|head|chest
    no +sensation|feeling +underneath|below|down|between
    wet|wetting|soiled +the|my +bed, cannot +start +a|to +wee|pee|weeing|peeing, nothing|no|not .. down +below|there .. feeling|sensation
    not +feel +nothing|anything +in|down|below|from, urine|pee|wee +goes|comes|runs +out? +by|on|without
    wee|pee|urine +just? +runs|pours|leaks|dribbles +out, like .. epidural`,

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
    times +stronger, twice as strong, double +the? +strength|concentration, stronger .. same amount|units|dose
    took|taken|swallowed .. box|bottle|packet|pack|strip of, used|took|injected .. husband|wife|partner|husbands|wifes .. instead, insulin instead, decimal .. wrong
    dialled|dialed|drew|injected|took .. clicks|units|mg instead, found|grabbed|took .. pen .. puncture|needle|mark|clicked, puncture mark
    fistful|mouthful|fist|heap|pile of .. pills|tablets, pills|tablets .. with .. vodka|whisky|whiskey|gin, did it #|two|three|four|five times .. went|in
    injected|took|taken|had +#|two|three|four|five|ten +times what|more|as, weekly .. every +day|morning|night, weekly .. daily
    already .. shot|jab|dose|injection and did|took|gave .. more|another|again
    all .. medicine|medication|doses|pens .. one|once time?, swallowed .. gliclazide|metformin|insulin|paracetamol|tylenol|medicine|medication|meds, jabbed|injected .. on top of .. own, took|taken to +many|much .. pills|tablets
    gave|sent|dispensed me .. instead of # .. noticed|injected|took|used, gave|sent|dispensed me +# s|mg? instead
    used|took|injected|did|had|picked +the|a +# +mg? +pen? +instead +of +the|my +0.25|0.5|2.5|5|1
    they|them +all|both +went +in
    the|a|my +double|triple +dose $, injecting|jabbing +daily|nightly, swallowed +everything, taking +#|ten|twenty|thirty +laxatives, used|took +my .. # +and +i +am +on +2.5|0.25|5|0.5
    dialled|dialed|turned|wound .. max|maximum|top .. accident|mistake
    finished|took|used .. month|months|week +supply +this|in|today|tonight|at`,

  callForHelp: `
    ambulance, paramedic, paramedics, call~|ring|rang|dial~|phone~ +911|999|112|000|111
    medical emergency, is +an +emergency, this +an +emergency, ^ emergency $, ^ sos $
    should|need|do .. go|get to er|hospital|emergency|urgent, should|need|do .. to a and e
    ^ call|get|send|fetch +someone|somebody|help $, ^ call|get|fetch +a|the +doctor $, ^ somebody|someone +help, help +me +i +cannot +move|get|see|feel|stand, ^ 911|999 $
    something +is? +very|really|seriously|badly|terribly|horribly +wrong, never +felt|been +this|so +ill|sick|bad|unwell|awful|poorly, he|she|i|am|is|look gone|went|turned? +a +terrible|awful|dreadful|funny|horrible|strange +colour|color $
    said|says|told|advised .. go|get +to +a +and +e, said|says|told|advised .. go|get +to +the? +er|hospital|emergency|casualty +now|today|but|straight? $, 111|911|999 +told|said|say`,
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
