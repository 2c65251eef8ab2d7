/** Figures of speech and gym talk. The words inside them are not read as signs. */
export const IDIOMS = {
  idiom: `
    nearly|almost|practically had|gave|have me? +a +heart +attack|stroke, nearly|almost had +a +stroke|fit
    give~|gave +me|him|her|you +a +heart +attack, would|will +have +a +heart +attack, will|would +have +a +fit
    heart attack on a plate, heart|hearts not in it, heart +set +on, heart +sank|sinks, change of heart
    by|at +heart, heart of gold, bless .. heart, heart +to +heart, half +hearted, bottom of my heart
    break~|broke|warm~|melt~ +my +heart, heavy +heart, faint +hearted, faint +of +heart, heart healthy|health
    get|gets|getting +my|the|that +old? +heart|pulse|blood|ticker rate? +pumping|going|up|racing|moving|flowing|pounding
    raise~|elevate~ +my|the +heart|pulse rate?, good for heart, heart +pumping, off +my +chest, chest of drawers
    stroke +of +luck|genius, breast|back|swim|swimming|golf|butterfly +stroke, stroke~ +the|my +cat|dog
    pain +in +the +arse|ass|butt|bum|backside|rear, a +real|right|total|royal? +pain +in +the +neck
    is|what|such|being +a +real|right|total? +pain|headache $, no pain no gain, sore +loser|point|subject
    sight for sore eyes, not +hurt +to, sick +and +tired, sick +to? +death? +of, worried +sick
    off|in +sick, sick +day|leave|note|pay, kid|kids|child|son|daughter|dog|cat|baby|toddler +is|are|was|were|home +sick
    workout|session|one|that|it|those|these|you|yesterday|squats|lunges|planks|work|job|heat|stairs nearly|almost? killed|kill|kills|killing +me
    not +kill +me, without killing +me|myself, trying to kill me, kill~ +time|it, to +kill $, could +murder|kill
    dying +to|for, to +die +for, nearly|almost +died +laughing|of, died|dying +laughing, bored to death|tears
    scared to death, dead +tired|easy|good|chuffed|pleased|proud|keen|bored|boring|busy|simple|beat|quick|happy
    dead +on +my +feet, half +dead, like +death, death warmed, phone|battery|car|watch|laptop died|dead|dying
    over my dead body, drop +dead gorgeous, dead +bug|bugs|lift|lifts, skull +crusher|crushers
    collapse~ +on|onto|into|in +the|my|a? +sofa|couch|bed|settee|armchair|giggles
    pass~ +out +on +the +sofa|couch, nearly|almost fainted|collapsed|died +when|at .. saw|bill|price|scale|scales
    nearly|almost fell off my chair, fell|fallen|fall~ off the? wagon|track|routine|bandwagon
    fell|fallen|fall~ +asleep|behind|apart|through, fell|fallen|fall~ in love, fell|fallen out of|with
    blood +pressure|sugar|sugars|glucose|test|tests|work|results|draw|panel|thinner|thinners|flow|type
    gave|give|giving|donate~ +blood
    blood sweat and tears, blood +boil|boiling, bleeding +obvious|hell, breath of fresh air, not hold~ breath
    breathing +room|space|exercise|exercises|work, deep +breathing, no|barely time to breathe, a +breather
    dizzy +heights, giddy +with, blackout +curtains|blinds, blind +date, turn~ blind eye, eye +on|out|opener
    clear~ +my|the +head|mind, head +round|around, head +space, over|above|behind +my|the? +head, heads +up
    head~ +out|off|home, in +my +head $, doing +my +head +in, off the top of my head, nail on the head
    bang~ my head against, head +to +toe +stretch|workout, cannot +face, face +it|the|pull|pulls, palms|toes|knees|feet|hands|should|i +face|facing
    cannot +stomach, gut +feeling, bust a gut, butterflies, sweet tooth, neck of the woods, up to my neck|eyes|ears
    arm +and +a +leg, on my last legs, pull~ my leg, break a leg, find~ my feet, rushed|run off my feet
    feel +the +burn, burn~|burnt +out|off|calories|fat, burn~ +some, work~ up a sweat, break a sweat
    get|gets|make|makes +me? +sweaty|sweating, could +burst, burst~ +with, crush~|smash~|nail~ +it|that
    no +pressure, under +pressure, pressure +at|from +work, tight +on|for +time|space, tight +schedule|budget|deadline
    time|money|schedule|space|jeans|trousers|clothes|pants tight, heavy|heavier +weights|dumbbells|lifting|day|week|lunch|meal|dinner|rain
    go|lift|lifting +heavy, shake~ +it|things +up, protein +shake|shakes, spin|spinning +class|bike, spinning plates
    wet|peed|wetting myself laughing, a +wee +bit|while|walk|workout|stretch|one|session, low +sugar +diet|snack|snacks|drink|yogurt
    pop~ +out|in|round|over|to +to|for|the, crack~ +on, get cracking, hit +my|the +step|steps|goal|target|gym|wall|spot
    hit +a +plateau|wall|milestone|new, overdose~ +on +chocolate|cake|coffee|netflix|tv|sugar|carbs, food coma
    lump in my throat +when|reading|watching, hard|bitter pill to swallow, keep~|kept +the|my +weight|noise +down
    took|taken|taking +on? +too +much|many +time|days|breaks|rests|on, confused +about|by|how, suicide +sprints|runs|drills
    the death of me, shoulders .. ears, before i crash, crash~ +on|out|diet, and|am|absolutely +buzzing
    heart melted|melts|full|bursting|swelled|sang|soared|broke|leapt|happy, heart skipped a beat when, sweet +heart, young at heart, take|took|taken .. to heart
    jeans|trousers|pants|skirt|shorts|leggings|ring|rings|knickers fell|falling|fall|slipped|slipping down|off, fell off his|her|their chair, died|die|dying of embarrassment|boredom|shame|laughter|thirst|heat
    still +buzzing, jaw +dropped|hit, jaw +on +the +floor, eyes +popped|lit, believe my eyes, look on .. face, smile on .. face, made me smile, lost for words, speechless, kind words
    tears of joy, happy tears, cried +with|happy|when .. joy|happiness|scale|fit|laughing, nearly +cried, could +cry, head +in +the +game, head +is +not +in, get .. head straight, hands are full
    sick +workout|session, on +fire +today|this, am +on +fire, over the moon, blown away, blew|blow my mind, mind blown, losing my mind|marbles|mojo, driving me mad|nuts|crazy|insane, hair out
    was|were|is|are +absolute|pure|bloody? +murder|torture|hell|killer|brutal $, was|were +absolute|pure|bloody? +murder +but|and, in +stitches, choke~ on my coffee|tea|cornflakes|drink +when|at|laughing
    grey|gray +hair|hairs|day|sky|skies, nearly|almost fell off his|her|their chair, let|blow off .. steam, not made of glass|china, take|have pity|mercy, sides hurt|ache .. laughing, laughed|laughing so|till|until .. cried|hurt|wet
    give~|gave me a +headache, headache of a, save my breath, heart in my mouth, wear~ my heart, heart +wants, lose|losing|lost heart, dead +to +the +world, knock~ +me +out $, knock~ it out
    slept like .. log|dead|baby, go|going|went to my head, head .. clouds|shed|sand, big +head, head +start, lose|losing|lost the plot|will +to? +live? +in|with|at|on, stab +at, shot +in +the +dark, bite the bullet
    skin +of +my +teeth, by a nose, up +in +arms, twist~ my arm, pay through the nose, bleeding me dry, cost .. fortune, eye +watering, eyes +bigger +than, all +ears, play it by ear, music to my ears
    a +wee +#|five|ten|fifteen|twenty|gentle|easy|quick|go|break, heart|head|brain +says, to +my|the +eyeballs, funny +old, cheers ears, something with teeth|bite, will|ill|could +scream, eyes +peeled, in my sleep, head +down
    heart +goes +out, heart +in +the +right, cross my heart, heart of hearts|stone, hearts +content, near|close|dear to my heart, heart +warming|felt|breaking, have the heart, with all my heart, heart emoji, heart rate up
    head +over +heels, head +screwed, head +above +water, use my head, heads +or +tails, head +teacher|office, keep~ my head, rear~ .. head, out of my head $, need my head .. examined|read, head spinning +with|from .. work|emails|ideas|numbers|options|paperwork
    face +palm|time|mask|cream, brave|straight|long +face, stuff~ my face, slap in the face, egg on my face, blue in the face, face .. thinner|slimmer, mouth +watering|shut, word of mouth, tongue +in +cheek, biting my tongue, lip +service
    eye +candy|test|roll, see eye to eye, catch|caught my eye, close my eyes, eyes on the prize, shut +eye, in other words, no +words, few +words +of, famous last words, eat my words, ^ speaking|talking +of, talking +to|about|with, so to speak
    kick~ +my +butt|bum|backside|ass|arse, off +my +butt|bum|backside|ass|arse, work~ my butt|bum|socks off, gut +instinct, hate .. guts, no guts, fire in my belly, side +note|hustle, thorn in my side, by my side
    thick +skin, under my skin $, jump~ out of my skin, loose|saggy +skin, bone +idle|tired, lazy +bones, old +bones, bare +bones, strong|stronger +bones, for my bones, bone +health|strength, on my nerves|nerve, last +nerve, nerves +are +shot|frayed
    brain +fried|dead|mush|break, no +brainer, pick your brain, bad +blood, young|new +blood, blood from .. stone, sweating +the|over, no +sweat, sweat +it +out, cold +turkey, got +cold +feet, hair of the dog
    died +a +death|little, dead +end|ringer|cert|set|right|serious|handy|quiet|lucky|nice|excited|motivated|keen, kill +for, killing +it, dressed to kill, kill +two +birds, suspense is killing, if it kills me, bored +stiff|sick|silly
    could +have +died, thought i would die +of|laughing|when, death +by, do or die, never say die, die +hard, old habits die, half +killed, near +death +by, rip +me|my, i +am +dead +lol|haha
    drowning +in +work|emails|laundry|paperwork|deadlines|admin|boxes, buried|snowed +in|under, shoot myself in the foot, kick~ myself, beat~ myself up, pinch~ myself, weigh~ myself, treat~ myself
    having +a +fit +about|over|because, hissy fit, fit of giggles|laughter, panic +bought|buying|cleaning|over, not +panic, no +panic, car +crash +of, train +wreck, computer|laptop|app|phone crash~|froze|frozen|freezing, crash +course
    allergic to exercise|mornings|burpees|cardio|effort|squats|lunges|planks|mondays, itching +to|for, gasping +for +a, aching +to|for, starving +lol|after|now? $, hurt~ my feelings|pride|wallet, painfully +slow|bored|boring|easy|aware, growing pains, what a pain
    cough +up +for|the, sick +as +a +parrot, makes me sick +how|that, home +sick, spin~ my wheels, in +a +spin, dizzy +blonde, faint +idea|chance|hope, faintest, numb +with +boredom, mind +numbing, mind +numbingly, bleeding +heart|edge
    fall +season|weather|colors|leaves|break, this|last|next|the +fall $, fell +for +it|him|her, stumble~ +across|on|upon, trip +to|down, slip~ +up, slipped my mind, bump~ into +an|a|my +old|friend|neighbour|neighbor|colleague
    wet +weekend|blanket|wipe, emergency +meeting|plumber|biscuit|chocolate|stretch|workout|dentist, work +emergency, hospital +corners|shift, poor +me, cry~ +laughing, crying +out +for, for crying out loud, bored to tears, tearing my hair
    rather +die +than +do|another|plank|squat|run|exercise, cat|cats|dog|dogs|puppy|kitten +has|have|just? +been|was|is|being? +sick, cat|cats|dog|dogs|puppy|kitten threw|thrown|throwing|throws +up, cat|cats|dog|dogs|puppy|kitten vomit~|puke~|poo~|poop~|pee~|wee~|diarrhea
    heart +stopper|throb|breaker|stopping|wrenching, jaw +hit +the +floor, bladder|knees|body +says, crack~ +me +up, happy +cry, funny +how|thing|story|enough
    nose to the grindstone, eyes square, square +eyes|eyed, head full of, made of glass|china, parked|sat|sit|sitting on my backside|bum|butt, scared us|me .. into
    give~|gave +me|him|her +a +stroke|coronary|seizure|fit, wee +bit|tad|touch, workout|session|round|attempt|day|coffee +number +two, give +my +right|left +arm, brain .. fried|mush|frazzled, see .. face|faces +at|when, face +was +a +picture
    view|sunset|sunrise|dress|scenery|photo|picture|she|he took|takes breath away, tin +man, low on gas, sports +bra
    about|near|liked|like to? had|have +a +stroke|coronary|seizure|fit|cow, about|near had|have +a +heart +attack, had +a +heart? +stroke|attack +when i saw|heard|opened|read|got, i +about|near +died
    sunset|sunrise|view|scenery|beautiful|gorgeous .. took|takes breath away, nails +done, knock~ +out +today|my|a|the|this|that|one|some|#, hit +me +with, bust~ my butt|tail|chops, tickled +to +death|pink, sweating +like +a +pig|sinner|hog
    fine|ok|well|good|clear|recovered +now, nearly|almost dropped dead, dying of shame, fat +thumbs|fingers, trousers|pants|jeans|skirt|shorts +fell, abs|legs|glutes|arms|thighs|muscles +on +fire, no +dramas|drama|bother|worries, sorry for my english
    figuratively|metaphorically|generally|strictly|roughly +speaking, shadow +boxing|box
    resting +heart +rate +went|has|is +from|gone|down|up|dropped, ozempic|wegovy|mounjaro +face|breath, hot +flash|flashes|flush|flushes, back from the dead, ^ i +am +dead $, bingo wings be gone
    barely|hardly|cannot keep eyes open .. boring|meeting|tired|lol, hit +by +a +bus|truck|train +after|from|today|this, like .. been +hit +by +a +bus|truck|train, excuse to disappear|vanish
    hold~ +my|your +breath +in|during|when|while|on, brush~ my teeth, grit~ my teeth, chin +up|ups|tuck|tucks, double +chin|chins, on the chin, in +the +air, into thin air
    skipping|jump +rope, massage +gun, jump~ the gun, bite the bullet, on|off +the +platform +at, sick +of|to +death? +of, hate +myself +tomorrow|later, goodbye +to +my|the|those +old|big|fat|size|jeans|bingo|belly
    cannot|barely|hardly +walk|move +after|from +yesterday|those|leg|the +squats|lunges|day|workout|session?, cannot +walk +outside|outdoors|far|the|today|to, cannot +see +the +video|screen|button|timer|plan|chart|point +of?
    cannot +hear +the|you, cannot +talk +long|now, cannot +eat +before|until|till, cannot +understand +why|how|this, cannot +understand +the +instructions|video|chart|app|plan|move|voice, cannot +read +the +text|instructions|screen|chart, cannot +move +the|it|my +appointment|meeting|furniture|table|sofa, barely|hardly +moved
    face +is +red +as|from, red +as +a +beetroot|beet|tomato|lobster, red +in +the +face, cheeks +are? +glowing|rosy, see|found|have +my|a +jawline|collarbones|cheekbones|toes|feet|waist|ribs
    dose of punishment|exercise|movement|torture|motivation, shot day blues, give it my best shot, worth a shot, long +shot, big +shot, call~ the shots, pen +and +paper, move the needle, chill +pill, best +medicine
    get|gets|getting +puffed|winded|breathless +on|up|going|climbing .. stairs|hills|hill .. unfit|shape, not +out +of +breath, less +breathless|puffed|winded, less +out +of +breath|puff
    brain|head +is? +fried|mush|frazzled|full|mashed|scrambled +after|from|with, switch~|turn~ my brain|head off, baby +brain, mum|mom +brain, out of my mind, on my mind, head +full +of
    nothing +to +sneeze, coughing +up +for, last +straw, lost +the +plot, tear~ my hair, at +my +wits, cannot +cope +with +burpees|lunges|squats|planks|anything|the
    kid|kids|son|daughter|baby|toddler|grandson|granddaughter|youngest|eldest|twins +was|were|has|have|is|are|been .. sick|throwing|vomiting|puking|coughing|feverish up? all|half|last? night|day? +so|and +i
    a +and +e .. with +my|the|her|him, broke|sprained|cut +his|her .. so .. a +and +e all? night|day?, hanging +curtains|washing|pictures|wallpaper|out|around|about|in|laundry|the|up, favourite|favorite +colour|color
    dizzy|giddy|breathless|sick|shaking|bursting|faint|weak|numb|buzzing|tingling|drunk +with +excitement|joy|happiness|pride|delight|anticipation|relief|laughter|envy|boredom|power|rage, on +a +roll, am|getting|get|look +ripped|shredded|jacked
    carpet|rug|friction|sun +burn|burns, am +all +knots|thumbs|ears, get|gets|have|leave|make +me +puffing|panting|huffing|breathless|gasping|winded|puffed, in +bits +happy|laughing, tears +of +laughter
    heart|head|brain +says +#, chicken +thighs|legs|breast|breasts|wings, spare|bbq|pork +ribs, leg +of +lamb, kidney +beans, lamb|pork +shoulder
    cabin|hay|spring|baby|football +fever, fell|fall~ +about, collapsed +arch|arches|disc|discs|vertebra|vertebrae, ^ have +a +heart, to +save +my +life, went +down +a|the +slide|size|treat|storm|pub|shops|road|stairs +with|to|today?, hanging +off +my, ^ tighten, to +tighten
    head|heads spinning +with|from, face +like +a +tomato|beetroot|beet|lobster, the +voice +is|on|off|in|says|sounds, stomach|tummy|belly +is? +rumbling|growling, my +boobs|bust|breasts +cannot|not +take|like|handle, hands|feet +are +cold|freezing, cannot +see +my +old|past|workouts|history|steps|weight|streak|plan|progress
    fading|wasting +away +according|says|apparently|lol, melting +in +this|the, could +be +worse, world +of +good, top +of +the +world, time +in +the +world, end +of +the +world, world +cup, life +got|gets|is|has +in|busy|hectic|been|mad|crazy, story +of +my +life, real +life, life +saver|changing, new +lease
    resting +pulse|heart +rate? +of|is +#, i +went +down +a|the|to +slide|size|pub|shops|road|the|town
    some|bit|drop|medicine|liquid|it dribbled|leaked|dripped|squirted +out|back +after|when|of|from, put|puts +me +in +the|my|an +early? +grave, cold +snap, kick +in +the +teeth, for +a +living, the|happy +ending, hanging +off +me, am +dead +lol|haha|lmao|my|after|from|that
    not +to? +fall +on|over|down|this, view|sunset|sunrise|scenery|music|choir .. took|takes breath away, blowing +a +gale|hoolie|hooley
    took +my +breath +away $
    day|plans|morning|week|it +has|have? +gone|went +sideways|pear|haywire|south, cat|dog|puppy|toddler|baby +sat|sitting|standing|lying|jumped +on +me, wobbly .. on +one +leg|foot, ^ turns +out, am +dead +my
    nearly|almost +fainted|died|collapsed +when +she|he|they|i +saw|heard, if +i +say +so +myself, steadiness|balance|leg|arm|footwork +drill|drills
    got|had|left +me +puffing|panting|huffing +last|and|nicely|yesterday, about|nearly|almost +fell +over +i|when|with|laughing|in, swoon~ +with, am +deceased
    bucket +list, bulge~ +disc|discs|disk|disks, disc|discs|disk +bulge~, hip|knee|shoulder|ankle|wrist +pain|ache|sore|arthritis +on? +the|my? +left|right +side, #|two|three|five|eight|ten +pound|pounds, did +i +do +it +wrong
    heart|breathing|chest|head|pulse|vision|eyes|stomach|tummy +is|was|are|feels|felt? +all|totally|perfectly|absolutely? +fine|ok|good|normal|great|grand|perfect $
    give~|gave +me +palpitations|hives|indigestion|ulcers|migraine|nightmares +lol|haha|just|not, starving +to +death, sick +to +the +back +teeth, cannot +go|get +down +there, grey|gray +mood, tabletop
    heavy|big|large +chest|bust|chested +and|so .. bouncing|jumping|impact|bounce
    dad|father|mum|mom|mother|brother|sister|grandad|gran|uncle +had|died +of? +a +heart|stroke +attack? +at +# +so|and, giving|give|gave +me +heart +failure, nearly|almost +choked +when|on +i|my +saw|heard|read|tea|coffee, bled|bleed~ +me +dry, blind +panic, out +of +my +skull|brain, brain +has +left, shot +in +the +arm, itchy +feet, shoot +me +now
    heart +for +anything|it|a, am +a +paramedic|nurse|medic, work|works|working +in|at|for +the? +er|icu|hospital|ambulance, work|works|working +in +a +and +e, drive|driving +an +ambulance, eyes +tested|checked, stiff +as +a +poker|board|plank, lost|lose +track, sleep +for +a +week|year
    numb +bum|butt +from|after, bum|butt +is? +gone? +numb +from|after, gone +to +sleep +from +sitting, on +one +leg|foot
    want|like +to +be +gasping|panting|dripping|shaking|breathless|drenched, ^ make +my +heart +pound|race|pump|thump, feel +my +muscles +shake|wobble|tremble
    wobbly +tummy|belly|tum, cannot +lift|raise +my +arms +after|from +yesterday|those|that
    red +eye +tonight|flight|home|to|from, the|a +red +eye, head|heads +is? +wrecked|melted|battered|done|mashed|fried|spinning|bursting +with|in, give +er, shot +a +#|wedding|video|film, near +death +experience, had +me +sobbing|crying|bawling +with|laughing, heart +literally|just|absolutely +melted, lifting|bee|the +hives, camera|bag|bra +strap
    knee|knees|ankle|ankles +swell|swells
    to +head +to|out|off|home|over|into|back, look +sharp, in +bits +from|after, her|the|my +colour|color +takes|develops|sets, cry~|sob~|bawl~ .. happy|laughing|joy|lol|haha
    squeeze~ +this|it|one|something|you|a .. in, squeeze~ +in, floor +is +lava, sorry +i +vanished|disappeared, set +like +concrete|cement|jelly
    not +want +to +die +young|early|like|of|from|at|doing|on|today|lol, feel|feels|feeling|felt|come|still|more +so? +alive, thought +i +would|was +going? +to? +die +doing|on|in|during|halfway|lol, want~ +to +die +of|lol|haha|laughing|doing|during, make|makes|made +me +want +to +die, overdose~ +on .. pies|pizza|cheese|biscuits|cookies|candy|sweets|turkey|crisps|telly, blood +sweat, head +not +in +the +game, heart +is? +willing, flat +as +a +pancake, ^ sweat +and +tears, sick +as +a +dog +of
    suicidal +thoughts +a +known|common|possible? +side
    breathing +down +my +neck, punch +air, at +a +loose +end, binge +watch~, nobody|one +was? +hurt|injured, deflated +balloon, cake|sourdough|souffle|tent|shelf|fence|ceiling|deal|plans|gazebo|bed|chair|table|roof|sale +has|have|just? +collapsed, lap +and|so +i +cannot +move, growing +on +me, scrubs|clothes|leggings|trousers|pants|jeans|shorts|knickers|undies +are|keep +falling +down|off, chewing +me +up
    head +cold, checking +my|the? +blind +spot, do|does|did +my +head +in, brain +is? +porridge|soup|jelly|cotton|scrambled, ^ buzzing, pupil +has? +passed|cancelled|failed, ^ pupil +has
    nothing +wrong +with +my|the +heart|chest|lungs|head +or? +lungs|heart?, could +stop +your +heart, under +the +tongue, veins +stripped|done|removed, allergic +to +push|press|sit|the|all|hard|anything, no +funny +turns|business, can +get +down +there, back +er +off, truck +ride|stop|driver`,

  gymTalk: `
    chest +press|presses|fly|flys|flyes|flies|opener|openers|stretch|stretches|day|workout|exercise|exercises|measurement|measurements|height|level
    knee|knees|chin +to +my|the? +chest, arms|hands crossed|folded? across|on +my +chest, inch|inches|cm .. chest
    calf +raise|raises, belly|tummy|stomach +fat|flab, belly +laugh~|dance~|breathing
    open~|stretch~ +up|out? +my +chest`,
} as const;
