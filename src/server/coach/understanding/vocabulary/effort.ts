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
      not +up +to|for +much|anything, keep|save|lose|break .. streak, tick the box, least .. possible
      cannot face|manage|do|handle +much|lot, cannot face|manage|do|handle +anything ${HARD}?, not +much +in +me, something +little
      easy +peasy|does
      take|have +pity, be +nice|kind, go +slow|soft, kid gloves, half +speed|power|effort, first|low +gear, on +easy +mode, less +of +a +slog, take the edge off, wind|rein|reel it in|back
      tone|dial|turn|scale|cut|slow +down|back, nothing +much, not +too +bad +please, small +one, not +a +lot $, no +heroics, phone it in, token
      knock|bring|turn|take|dial|drop|crank|tone difficulty|intensity|level|effort|pace|dial|heat down|back
      least i can, absolute +least|minimum, grandma|granny|pensioner|nana +level|pace|speed|mode|style, no +sweat +version|workout|one|session, like +a +pensioner|granny|beginner|invalid, am made of glass
      mild +session|workout|one|routine|plan|exercise|exercises, keep it mild|small
      less +strong, more +soft|easy|gentle|slow|light, fit for nothing
      a +bit|little +less $`,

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
      ramp|crank|amp|bump|dial|beef +up, destroy, annihilate, obliterate, demolish, torch, blast, hammer +my|the|me, smash +my, wreck +my, kill +my, murder +my, fry +my, trash +my, boot +camp
      give it +some +welly, more +welly|bite|umph|punch, no holding back, gloves +off, pull no punches, kick it up, test +my, stretch +me $, feel it tomorrow, be +sore +tomorrow, give me hell|everything, max +me? +out
      full +beans|whack|gas|power, top +gear, turn it up, go +for +it +today, work +for +it, earn my, step +up +from, bigger +push, drenched|dripping +by, leave me breathless|gasping|sweating
      ^ sweaty +one|session|workout, a +sweaty
      knock|bring|turn|take|dial|bump|crank|ramp|push|put difficulty|intensity|level|effort|pace|dial|heat up, with +some|more? +teeth|bite|oomph|welly
      it|something +evil|nasty|horrible|mean|wicked|hurt|count|burn, regret +it|this|asking, up +my +game
      not|stop|quit +baby|babying|coddle|coddling|mollycoddling +me, want|need|like to break a sweat, whoop|whup +my|me, tear +me +up, light +me +up, wear +me +out, put me through it, give it some stick, flog +me
      could|can +do|take +more
      more +strong|hard|difficult, not +spare +me
      to +progress $
      strong|hard|big +intensity|effort`,
  },

  /** A verdict on an earlier workout, by the change that it calls for. */
  verdict: {
    lighter: `too +${HARD}|tiring|brutal|ambitious, bit +much, too many reps|rounds, overdid, overdone
      nearly|almost killed me, killed|wrecked|destroyed|broke|floored|finished +me, cannot keep up, wiped me out
      slaughtered|murdered|annihilated|flattened|crushed|beasted|battered|ruined|demolished|smoked|cooked|hammered|obliterated +me
      look~|seem~|is|was|are +a +bit|little|tad +${HARD}`,
    harder: `too +easy|light|gentle|slow|simple|basic|soft|tame, not +${HARD} +enough, piece of cake,
      a +breeze|doddle, barely|hardly|not +even? +broke sweat, walk in the park, not +challenging +me, outgrown,
      getting|feeling|feel|feels +easy, barely|hardly felt it
      baby|granny|kiddie +exercises|stuff|moves, in +my +sleep, child +play, childs +play, cakewalk, not +feel +a +thing, not touch the sides
      this|it|that|these|they +not +very|really? +challenging|hard|tough|difficult, look~|seem~|is|was|are +a +bit|little|tad +easy|light|tame`,
  },

  /** By the energy that a check-in would give it. */
  energy: {
    1: `${eachOf(`exhausted exhaustion shattered knackered drained wiped zonked pooped spent fried
      wrecked depleted zombie`)}, wiped|worn|burnt|burned|tuckered|washed|wrung +out, on +fumes|empty
      no|zero|0 +energy|spoons|oomph, not have|got any|much|the energy, nothing left? in the tank, tank empty, cream crackered
      dead +tired|beat, dead on my feet, half +dead, like death warmed? up|over?, done +in $, hit by a truck|bus|train, out of gas|steam|spoons
      wore +out|down, dog +tired, bone +tired, whipped, gassed, buggered, banjaxed, puggled, jiggered
      worn|wore|wiped|tired|tuckered +me +out, as much energy as, energy of a`,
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
      am +a +slug|sloth|wreck|puddle`,
    4: `feel~|am good|great|fine|ok|alright|well|better|fab|fresh|rested|decent|normal|grand|human, slept well|great,
      well rested, good +energy|sleep|day|mood, energy .. good|ok|fine|decent, not +too? +bad, all +good, like myself again
      feel~ ambitious|brave|keen|ready|positive|happy|fit|lively|perky|sprightly|determined|adventurous|optimistic|confident|bold|spicy
      feel~ like +myself|me, back to myself
      feel~ smashing|lovely|marvellous|splendid|terrific|super|fabulous|champion|dandy|peachy|chipper|spry|refreshed|accomplished|lighter|looser|smug|nice|pleased`,
    5: `${eachOf('energetic energised energized pumped motivated unstoppable raring')}
      feel~|am amazing|fantastic|strong|awesome|brilliant|incredible|buzzing|wonderful, full of beans|energy, fired +up
      lot|lots|loads|tons|bags|plenty|heaps of energy, high|much|extra +energy, energy .. high|back|roof, energy to burn|spare
      on top of the world, bursting with energy, million bucks|dollars`,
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
    seedy, legs|arms|muscles|thighs in bits`,
} as const;
