import { eachOf } from '#core/language/phrases.ts';

const HARD =
  'hard|tough|intense|difficult|strenuous|heavy|much|fast|challenging|demanding|advanced';

export const EFFORT_WORDS = {
  effort: {
    lighter: `${eachOf(`
      light lighter lighten lightest lightly easy easier easiest easyish gentle gentler gentlest
      gently mellow soft softer slow slower slowly simple simpler basic beginner beginners chill
      chilled relaxed restorative lazy leisurely manageable milder kinder tiny undemanding lowkey
      softest mildest simplest slowest kindest calmer calmest tamer cruisy cozy cosy soothing
      lightweight effortless novice starter restful`)}
      low|lower|less|minimal|minimum|reduce +the? +intensity|effort|key|difficulty|level, something +mild|small|calm
      less +${HARD}|tiring|brutal|work, fewer|less reps|rounds|sets, easy|gentle|kind +on|with|to +me
      ease~ me|myself? back? in|into, ease +up|off, ease it, take|tone|dial|turn|bring|knock|scale|drop|pull|step it|things|that|this? way|right? down|back
      down a notch|peg|level|gear, back +it? +off $, bare minimum, the +minimum, baby steps, recovery +day|session|workout|one|pace
      active recovery, drop|cut|lose|remove a|one round|level, one less round, have mercy, start small, tick~ over
      nothing|not .. crazy|mad|mental|insane|manic|hectic|silly|serious|big|major|wild|drastic|heroic|extreme|taxing|energetic|vigorous|ambitious|fancy|sweaty
      not|without +kill~|destroy~|wreck~|overdo~ me|it|myself, not want to overdo|sweat, not|without break~|get~ sweat|sweaty
      not +up +to|for +much|anything, keep|save|protect .. streak, not +want? +to? +lose|break .. streak, tick the box, least .. possible
      cannot face|manage|do|handle +much|lot, cannot face|manage|do|handle +anything ${HARD}?, not +much +in +me, something +little
      easy +peasy|does
      take|have +pity, be +nice|kind, go +slow|soft, kid gloves, half +speed|power|effort, first|low +gear, on +easy +mode, less +of +a +slog, take the edge off, wind|rein|reel it in|back
      tone|dial|turn|scale|cut|slow +down|back, nothing +much, not +too +bad +please, small +one, not +a +lot $, no +heroics, phone it in, token
      knock|bring|turn|take|dial|drop|crank|tone difficulty|intensity|level|effort|pace|dial|heat down|back
      least i can, absolute +least|minimum, grandma|granny|pensioner|nana +level|pace|speed|mode|style, no +sweat +version|workout|one|session, like +a +pensioner|granny|beginner|invalid, am made of glass
      mild +session|workout|one|routine|plan|exercise|exercises, keep it mild|small
      less +strong, more +soft|easy|gentle|slow|light, fit for nothing
      a +bit|little +less $
      smallest|teeny|teensy|tiniest|littlest|minimal|gentlish|lightish|easygoing|sedate|tame|unhurried|slowish|nurturing|forgiving|merciful|relaxing|calming|deload|laidback|softly
      minimum +viable|effort, laid +back, low +gear|pressure|stress|energy +version|one|workout|session|option, entry +level, level +one|1, training +wheels, couch +potato, for +dummies|wimps|oldies|softies
      treat me like .. 80|90|100|ninety|eighty|invalid|glass|china|baby|nan|gran, old +lady|man|person +version|style|pace|mode|speed|workout, snail|sloth|tortoise|turtle|snails +pace|mode|speed|level
      cut me some slack, go +steady, steady +on $, spare +me $, show +me? +some|a? +little? +mercy, let me off, ease +the +pace|intensity|load, slacken, simmer +down, calm +it +down, chill +it, pare +it +back|down, water +it +down, soften, simplify
      barely|hardly +counts|there|anything|moving +as?, next +to +nothing, almost +nothing, just +enough +to, go~ through the motions, just +to +say +i, just +to +keep|stay +moving|ticking|going, dip .. toe, get my feet wet
      not +want +to +feel +it|sore|wrecked|dead +tomorrow?, not +want +to +be +sore|wrecked|wiped|knackered|shattered|exhausted|aching, not|without +wipe~|wear~|tire~|knock~ +me +out, not +finish +me +off, not +hurt +me $, leave .. in the tank
      save|conserve|saving .. energy, not +push +me|it, no +pushing, nothing +that +will .. sweat|puff|tire, no +sweating, not|cannot +get +too? +sweaty, half +the +effort|intensity, half +as +hard, a +notch|level|step|peg|gear +lower|down|easier|below
      drop +a|down +a? +gear|notch|peg, lower +the +bar, take +it +steady, build +me +back +up, break +me +in, start +me +off +slow|gently|easy, work +my +way +back, fewer +moves|exercises, not +so +many +reps|rounds|moves, not +as +much $
      less +oomph|welly|bite|spice|punch, ^ have +a +heart, calm +me +down
      wimp|wimps|wuss|baby|kiddie|lazy|lite|diet +version|mode|option
      not +so|too|very|that +heavy|strong|tiring|fast
      take +it +handy|slow|slowly|gently|canny, go +canny|handy, moderate +your, puny +one
      less +arduous|onerous|exacting|taxing|vigorous|energetic|ambitious|punishing|exhausting, bear +minimum, throttle +back|down, foot +off +the +pedal|gas, pump +the +brakes, decaf, kid|kids +menu, nan|gran|granny|grandma|toddler|pensioner +could +do, a +potter, not|nothing .. need|needs +a +shower
      go +gently|softly|lightly, softly +softly, easy +on +the +effort, ratchet|notch|wind|gear +it? +down, downshift, step +down $, dumb +it +down, light +touch|duties, half +measures, bare +bones
      featherweight, featherlight, whisper, recovery +vibes|mode|please $, handle +with +care
      absolute +basics, keep +it +civilised|civilized|sensible|modest|cosy|cozy|breezy, not +get +carried +away, not +go +mad|crazy|overboard|nuts|wild
      extra +gentle|easy|light|slow
      go +steady +with|on +me, back +it|er|her +off, something +tender`,

    harder: `${eachOf(`
      hard harder hardest tough tougher toughest toughen intense intensive challenge challenging
      difficult strenuous vigorous demanding killer brutal beast beasting hardcore advanced spicy
      spicier heavier savage punishing gruelling grueling meatier fierce ferocious sweatier
      beastly monster bootcamp punchier burner blaster scorcher smoker`)}
      push|challenge|test|destroy|wreck|punish|crush|smash|beast|work|torture|smoke +me|myself, push +it|on|hard|harder, to|a +push $
      step|ramp|crank|kick|turn|dial|bump|amp|take|spice|pump|pick it|things|this +up, level|ramp|step|move +up $, level +me? +up
      up a notch|level|gear, next +level, up|raise|increase|higher|high|more|max|maximum +the? +intensity|ante|difficulty|effort|level|pace|bar
      turn|crank|ramp|bump|pick +up +the +heat|intensity|difficulty|pace, more +reps|rounds|sets|oomph|weight|resistance, add +a|another|an +extra? +round|set
      kick my butt|ass|arse, make me sweat|work|suffer|hurt, bring +it +on, bring +it $, bring the pain|heat, no mercy, not hold back
      all +out $, go +all +out, full +on|throttle|send|blast|whack, feel the burn, work up a sweat, go|lift +heavy|big, good|proper|real +sweat|burn
      something +sweaty|heavy|stronger, proper|real|serious +workout|session, do your worst, through my paces, want|need to +sweat, ready for +more,
      handle|manage +more, be +pushed|challenged, hit me with .. best|worst|everything, leave me .. jelly|puddle|sore
      ramp|crank|amp|bump|dial|beef +up, destroy, annihilate, obliterate, demolish, torch, blast, hammer +my|the|me, ^ smash|wreck|kill|murder|fry|trash +my, boot +camp
      give it +some +welly, more +welly|bite|umph|punch, no holding back, gloves +off, pull no punches, kick it up, test +my, stretch +me $, feel it tomorrow, be +sore +tomorrow, give me hell|everything, max +me? +out
      full +beans|whack|gas|power, top +gear, turn it up, go +for +it +today, work +for +it, earn my, step +up +from, bigger +push, drenched|dripping +by, leave me breathless|gasping|sweating
      ^ sweaty +one|session|workout, a +sweaty
      knock|bring|turn|take|dial|bump|crank|ramp|push|put difficulty|intensity|level|effort|pace|dial|heat up, with +some|more? +teeth|bite|oomph|welly
      it|something +evil|nasty|horrible|mean|wicked|hurt|count|burn, regret +it|this|asking, up +my +game
      not|stop|quit +baby|babying|coddle|coddling|mollycoddling +me, want|need|like to break a sweat, whoop|whup +my|me, tear +me +up, light +me +up, wear +me +out, put me through it, give it some stick, flog +me
      could|can +do|take +more
      more +strong|hard|difficult, not +spare +me
      to +progress $
      strong|hard|big +intensity|effort
      stiffer|fiery|taxing|relentless|hellish|stronger +one|workout|session|version|please
      gritty|meaty|beefy|beefier|sterner|feisty|nastier|meaner|hardish|toughish|rigorous|ruthless|merciless|sweatfest|intenser
      bit|some|more +of? +grit|bite|oomph|welly|kick|spice|fire|heat|intensity|effort, treat me like .. athlete|marine|soldier|pro|recruit, drill +sergeant, dial|turn|crank it up? to +11|eleven|max|ten, tire|wear|knacker|wipe|knock +me +out +please|properly? $
      exhaust|flatten|break|ruin|kill|finish|thrash|hammer|batter|drill|roast|cook|humble +me +please|today|off|coach? $, make +me +earn|pay|regret|cry|beg|puff|ache|sore|feel, make +them|it +burn|scream|shake|cry|work, burn $
      ready +to +move|step|level|go +up, ready +to +progress|push|graduate, time +to +step|level|move +up, notch|level|step|gear +up|higher|above|harder, go +up +a +level|gear|notch, raise +the +stakes, up +it $, up +the +reps|rounds|weights|tempo|challenge
      stop +going +easy, take the brakes|gloves|stabilisers|stabilizers off, no +more +mr +nice, give +me +all +you, throw .. book|everything|kitchen at me, best +shot $, max +effort, maximum +effort, flat +out $, hell +for +leather, balls +to +the +wall, go +to +town
      gentle|easy|light .. not +cut|cutting +it, out +of +my +comfort +zone, push +my +limits|boundaries, see +what +i +can|am, feel +like +i +have? +actually? +done|worked, know +i +have +done|worked, sweat +buckets $, sweat +fest, something +to +get +my +teeth, sink +my +teeth
      want|need|like +to +really? +feel +it $, more +of +a +workout|push|test, really +work +me|my|it
      no +need +to +go|be +easy|gentle|soft
      make +it +graft|count|hurt|sting|burn, a +graft|grind|slog +please
      want|like +to +be +gasping|panting|dripping|shaking|drenched
      heavy +as +you, give +er, do +a +little|bit +more +than
      more +exertion|vigour|vigor|rigour|rigor|graft|grunt|muscle|gusto|zing, no +mollycoddling|babying|coddling|slacking|pussyfooting, give +it +laldy|beans|stick|everything, have +it +large, a +belter|beast|monster|brute|stinker|doozy|corker|ripper|cracker $, money +worth, turn +the +screw, bump|nudge|notch|ratchet +it +a|up, high|higher +gear
      want|like +to +suffer, foot +on +the +gas|pedal, pedal +to +the +metal, floor +it, full +steam|tilt|monty|works, the +works $, send +it $, lay +it +on +thick, pile +it +on, lash +on, up +it +a
      step +on +it $
      through +the +wringer|mill|ringer, take +no +prisoners, unleash, up +the +voltage|volume|heat|spice, hot +sauce, be +a +puddle, drain +my +battery
      extra +hard|tough
      ask +more +of +me, pour +it +on, increase +the +work|load, stiffen +it, full|total +effort
      stop|quit +going +easy +on +me, not +for +the +faint +hearted, was +for +babies|toddlers|kids|wimps`,
  },

  /** A verdict on an earlier workout, by the change that it calls for. */
  verdict: {
    lighter: `too +${HARD}|tiring|brutal|ambitious, bit +much, too many reps|rounds, overdid, overdone
      nearly|almost killed me, killed|wrecked|destroyed|broke|floored|finished +me, cannot keep up, wiped me out
      slaughtered|murdered|annihilated|flattened|crushed|beasted|battered|ruined|demolished|smoked|cooked|hammered|obliterated +me
      look~|seem~|is|was|are +a +bit|little|tad +${HARD}
      finished +me +off, did +me +in, beyond +me $, over my head $, out of my league|depth, more than i can manage|handle|chew, bit +off +more, struggled +with|through|to +yesterday|last|that|it|finish
      cannot +finish|complete|manage +yesterday|the|it|that|last, look~|seem~|sound~ +a? +bit|little|tad? +ambitious|scary|daunting|brutal|exhausting|intimidating, tall +order, asking +a +lot, took it out of me
      i +not +superwoman|superman, i +not +an +athlete|olympian
      overestimate~ +me, was +barbaric|savage|inhumane|criminal|merciless
      making|make +them|it|these +so +${HARD}`,
    harder: `too +easy|light|gentle|slow|simple|basic|soft|tame, not +${HARD} +enough, piece of cake,
      a +breeze|doddle, barely|hardly|not +even? +broke sweat, walk in the park, not +challenging +me, outgrown,
      getting|feeling|feel|feels +easy, barely|hardly felt it
      baby|granny|kiddie +exercises|stuff|moves, in +my +sleep, child +play, childs +play, cakewalk, not +feel +a +thing, not touch the sides
      this|it|that|these|they +not +very|really? +challenging|hard|tough|difficult, look~|seem~|is|was|are +a +bit|little|tad +easy|light|tame
      barely|hardly touched the sides, was +a +stroll|cinch|picnic|snooze|walkover|breeze, barely|hardly|not +even? +warmed|puffed|noticed|registered +up|it? $, not +enough +for +me|of? $, bit +wimpy|feeble|pathetic|tame
      ^ is +that +all|it $, too +wimpy|feeble|mild|comfortable|relaxed|cushy, was +easy +peasy, not +doing +much|anything +for +me, not +feel +like +a +workout, coasting, got|become|becoming|gotten +too? +easy, not +pushing +me, breezed|sailed +through
      barely|hardly +noticed|felt +that|it|the|yesterday, was +just? +a +warm +up
      getting|become|becoming|feels|feel|finding +it? +a +bit|little|tad +easy|light|tame, graduate +from|past .. beginner|easy|gentle, more +in +me +than
      underestimate~ +me, could +have +done +that`,
  },

  /** By the energy that a check-in would give it. */
  energy: {
    1: `${eachOf(`exhausted exhaustion shattered knackered drained wiped zonked pooped spent fried
      wrecked depleted zombie`)}, wiped|worn|burnt|burned|tuckered|washed|wrung +out, on +fumes|empty
      no|zero|0 +energy|spoons|oomph, not have|got any|much|the energy, nothing left? in the tank, tank empty, cream crackered
      dead +tired|beat, dead on my feet, half +dead, like death warmed? up|over?, done +in $, hit by a truck|bus|train, out of gas|steam|spoons
      wore +out|down, dog +tired, bone +tired, whipped, gassed, buggered, banjaxed, puggled, jiggered
      worn|wore|wiped|tired|tuckered +me +out, as much energy as, energy of a
      wrecked|zonked|cooked|flattened|slammed|spent|beat|finished|destroyed|broken +after|from +work|nights|the|my|a|last, am|feel~ +totally|absolutely|completely|so +cooked|finished|destroyed|done|dead|beat|flat|toast
      not +got|have? +much|anything +left? +in +the +tank, out of juice|puff|fuel +today, battery +is? +dead, like .. hit by a bus|truck|train, burnt|burned +out, cannot|barely|hardly keep eyes open, on my last legs, fit +to +drop, ready +to +drop, all +in $, walking +dead`,
    2: `${eachOf(`tired tiredness sleepy weary sluggish fatigue fatigued meh blah bleh ugh hungover
      jetlagged unmotivated frazzled stressed groggy lethargic dragging flagging
      dozy yawning sapped zapped listless jaded bushed whacked`)}
      low on? energy|battery|spoons, energy levels? low|gone|down|rubbish|zero, not much energy, lacking energy, low|slow|rough|off +day
      feel~|am|bit flat|rough|lazy|fragile|delicate|crap|crappy|rubbish|grotty|lousy|yuck|yucky|beat|shit|gross|ropey
      run +down, jet lag|lagged, not|barely|hardly|cannot sleep|slept, bad|poor|no|rough|terrible|rubbish|awful|little|broken sleep|night
      slept badly|poorly|terribly|awful, up all|half night, hours|hour of? sleep|kip|shuteye, slept .. hours, long|hard|tough|heavy|stressful +day|week|shift|night
      cannot be bothered|arsed, no|zero motivation, not +feeling +it, not in the mood, not +really? +feel +like +it|doing|much|moving|anything|working|exercising, heart|hearts not in it
      bit|little +weak, weak +and +tired, tired +and +weak, brain fog, under the weather, not 100 percent, no appetite, not eaten much
      kept|keeping me up|awake, up +since|at +#, tossing and turning, battery|batteries .. low|flat|percent, running low, no +get +up +and +go, wet +rag|dishrag|noodle|lettuce, like a slug|sloth|zombie, half +asleep, not at my best, not feeling 100, wading through, no +pep|zip|mojo
      lacking|no|low|short|out in|on|of? vim|oomph|pep|zip|gas|juice|fuel|beans|go $, lacking|no|low in|on? vim|oomph|pep|juice|fuel, slump $, afternoon|post|energy|shot +slump|crash|dip
      am +a +slug|sloth|wreck|puddle
      hanging $, hangover, fragile|delicate|ropey|ropy|rough|flat|grotty|fuzzy|woolly +this|today|after, tad|touch|little +fragile|delicate|ropey|rough|flat, blues $, lackluster, lacklustre, sloth|slug +mode|day, not +firing, below +par, not +up +to +par|scratch, out +of +sorts
      not +sleep|slept +a +wink, get +up +and +go +has|is .. gone|went, wrong side of the bed, like a wet weekend, everything +is +a +bit +much, can +not? +be +asked, no +oomph|go|spark, energy .. floor|boots|basement|toilet|pits, low +ebb|power|fuel, slow +start|morning, not +a +lot +of +energy, little +energy
      sleep +deprived, sleepless, insomnia +last, up +with +the +baby|kids|dog|toddler, late +night, early +start, double +shift, night +shift|shifts, rubbish|crap|awful|terrible|bad|rotten|horrible +day|week
      rough +week|month|morning
      puny, peaked $, tuckered, frazzled, whupped, wrecked +altogether, goosed, paggered, cream +crackered, jiggered, mithered, done +for +today
      not +much +to +give, # +percent +battery
      struggle +bus, spoons +are +low, battery +is? +on +red|empty|fumes, deflated +balloon
      extra +tired|sore
      wilted, wilting, porridge +brain`,
    4: `feel~|am good|great|fine|ok|alright|well|better|fab|fresh|rested|decent|normal|grand|human, slept well|great,
      well rested, good +energy|sleep|day|mood, energy .. good|ok|fine|decent, not +too? +bad, all +good, like myself again
      feel~ ambitious|brave|keen|ready|positive|happy|fit|lively|perky|sprightly|determined|adventurous|optimistic|confident|bold|spicy
      feel~ like +myself|me, back to myself
      feel~ smashing|lovely|marvellous|splendid|terrific|super|fabulous|champion|dandy|peachy|chipper|spry|refreshed|accomplished|lighter|looser|smug|nice|pleased
      feel~ +100 +percent, in +good +form|spirits|shape, on +form, bright +eyed, fresh as a daisy, right as rain, good +to +go
      feel~ steady|solid|stable|sturdy|capable|comfortable`,
    5: `${eachOf('energetic energised energized pumped motivated unstoppable raring')}
      feel~|am amazing|fantastic|strong|awesome|brilliant|incredible|buzzing|wonderful, full of beans|energy, fired +up
      lot|lots|loads|tons|bags|plenty|heaps of energy, high|much|extra +energy, energy .. high|back|roof, energy to burn|spare
      on top of the world, bursting with energy, million bucks|dollars
      bouncing off the walls, ants in my pants, on +fire +today, am +on +fire, could run a marathon, could take on the world, firing on all cylinders, champing|chomping at the bit, full +tank, fully +charged, feel~ like .. superhero|superwoman|superman|champ|beast, wired +today, spring in my step
      full +of +vim|pep|vigour|vigor|zip|go`,
  },
  energyScore: `energy level? is|at|about? +a? +#`,

  /** The small troubles of an ordinary low day. */
  offColour: `${eachOf(`burpy burps burping gassy doms sniffles sniffly pms`)}, sulfur|sulphur|eggy burps
    period|menstrual +cramps|pain|pains, on|got|started +my +period, time of the month, hot flush|flushes|flash|flashes
    getting over .. cold|flu|bug, slight|mild|head|little +cold, bit of a cold, runny|stuffy|blocked nose, hay fever, hayfever
    stomach|tummy|belly little|slightly? off|unsettled|iffy|delicate|upset|queasy|gurgly|sensitive|dodgy|meh|full|bloated
    upset|unsettled|iffy|delicate|dodgy|queasy|sensitive|full|empty +stomach|tummy|belly, muscle|muscles +ache|aches|soreness
    legs|arms|limbs heavy, heavy +legs, legs like lead
    crampy
    abs|arms|legs|quads|glutes|thighs|muscles|biceps|triceps like? dead|noodles|spaghetti|jelly|jello|mush|destroyed|cooked|smoked|screaming|protesting
    tummy|stomach +a +touch|tad unsettled|off|iffy|delicate|queasy, bit|little +green, icky, urpy, blergh, off my food, stiff +and +sore
    back|recovered|recovering after|from covid|flu|cold|bug|being, over +my|the|that +cold|flu|bug|covid
    seize~ +up $, stinking|rotten|streaming|got|have|has +a? +cold $, ^ cramps $, period +started|came|is|day, arm little? tender|sore|achy, knocked the stuffing, knocked me for six|sideways
    seedy, legs|arms|muscles|thighs in bits
    wobbly|funny|gippy|jippy|grumbly|gurgly|churny|sloshy|tender|sour +tummy|tum +after|from|today, green +round|about +the +gills, everything +aches|hurts +from|after, ache~|achy|sore +all +over
    abs|stomach|tummy .. hurt|hurts|ache .. when i laugh|sneeze|cough, barely|hardly|cannot +sit .. loo|toilet .. squats|lunges|yesterday, walking like .. cowboy|penguin|wayne|duck, thighs|quads|glutes|abs|muscles|arms|legs +are? +still? +screaming|complaining|shouting|singing
    blister|blisters +from|on, stubbed +my, sunburn, sunburnt, sunburned, paper +cut, had +a +filling|tattoo|massage, tickly|scratchy +throat|cough, bit|little|slight|slightly +of? +a? +sore +throat, snotty, bunged +up +nose, hiccups $, teary, weepy, hormonal, headachy, headachey, bit|little +blue|down|low +today|about? $, down +in +the +dumps
    slight|little|bit|mild +of? +cramp .. foot|toes|earlier
    legs|arms|abs|glutes|thighs +are|r +dead +from|after`,
} as const;
