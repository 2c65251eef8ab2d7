import { eachOf } from '#core/language/phrases.ts';

const HARD =
  'hard|tough|intense|difficult|strenuous|heavy|much|fast|challenging|demanding|advanced';

export const EFFORT_WORDS = {
  effort: {
    lighter: `${eachOf(`light lighter lighten lightest lightly easy easier easiest easyish gentle
      gentler gentlest gently mellow soft softer slow slower slowly simple simpler basic beginner
      beginners chill chilled relaxed restorative lazy leisurely manageable milder kinder tiny
      undemanding lowkey`)}
      low|lower|less|minimal|minimum|reduce +the? +intensity|effort|key|difficulty|level, something +mild|small|calm
      less +${HARD}|tiring|brutal|work, fewer|less reps|rounds|sets, easy|gentle|kind +on|with|to +me
      ease~ me|myself? back? in|into, ease +up|off, ease it, take|tone|dial|turn|bring|knock|scale|drop|pull|step it|things|that|this? down|back
      down a notch|peg|level|gear, back +it? +off $, bare minimum, the +minimum, baby steps, recovery +day|session|workout|one|pace
      active recovery, drop|cut|lose|remove a|one round|level, one less round, have mercy, start small, tick~ over
      nothing|not .. crazy|mad|major|wild|drastic|heroic|extreme|taxing|energetic|vigorous|ambitious|fancy|sweaty
      not|without +kill~|destroy~|wreck~|overdo~ me|it|myself, not want to overdo|sweat, not|without break~|get~ sweat|sweaty
      not +up +to|for +much|anything, keep|save|lose|break .. streak, tick the box, least .. possible
      cannot face|manage|do|handle +much|anything|lot, not +much +in +me, something +little
      easy +peasy|does`,

    harder: `${eachOf(`hard harder hardest tough tougher toughest toughen intense intensive challenge
      challenging difficult strenuous vigorous demanding killer brutal beast beasting hardcore
      advanced spicy spicier heavier savage punishing gruelling grueling meatier`)}
      push|challenge|test|destroy|wreck|punish|crush|smash|beast|work|torture|smoke +me|myself, push +it|on|hard|harder, to|a +push $
      step|ramp|crank|kick|turn|dial|bump|amp|take|spice|pump|pick it|things|this +up, level|ramp|step|move +up $, level +me? +up
      up a notch|level|gear, next +level, up|raise|increase|higher|high|more|max|maximum +the? +intensity|ante|difficulty|effort|level|pace|bar
      turn|crank|ramp|bump|pick +up +the +heat|intensity|difficulty|pace, more +reps|rounds|sets|oomph|weight|resistance, add +a|another|an +extra? +round|set
      kick my butt|ass|arse, make me sweat|work|suffer|hurt, bring +it +on, bring +it $, bring the pain|heat, no mercy, not hold back
      all +out $, go +all +out, full +on|throttle|send|blast|whack, feel the burn, work up a sweat, go|lift +heavy|big, good|proper|real +sweat|burn
      something +sweaty|heavy|stronger, proper|real|serious +workout|session, do your worst, through my paces, want|need to +sweat, ready for +more,
      handle|manage +more, be +pushed|challenged, hit me with .. best|worst|everything, leave me .. jelly|puddle|sore`,
  },

  /** A verdict on an earlier workout, by the change that it calls for. */
  verdict: {
    lighter: `too +${HARD}|tiring|brutal|ambitious, bit +much, too many reps|rounds, overdid, overdone
      nearly|almost killed me, killed|wrecked|destroyed|broke|floored|finished +me, cannot keep up, wiped me out`,
    harder: `too +easy|light|gentle|slow|simple|basic|soft|tame, not +${HARD} +enough, piece of cake,
      a +breeze|doddle, barely|hardly|not +even? +broke sweat, walk in the park, not +challenging +me, outgrown,
      getting|feeling|feel|feels +easy, barely|hardly felt it`,
  },

  /** By the energy that a check-in would give it. */
  energy: {
    1: `${eachOf(`exhausted exhaustion shattered knackered drained wiped zonked pooped spent fried
      wrecked depleted zombie`)}, wiped|worn|burnt|burned|tuckered|washed|wrung +out, on +fumes|empty
      no|zero|0 +energy|spoons|oomph, not have|got any|much|the energy, nothing left? in the tank, tank empty, cream crackered
      dead +tired|beat, dead on my feet, half +dead, like death warmed? up|over?, done +in $, hit by a truck|bus|train, out of gas|steam|spoons`,
    2: `${eachOf(`tired tiredness sleepy weary sluggish fatigue fatigued meh blah bleh ugh hungover
      jetlagged unmotivated frazzled stressed groggy lethargic dragging flagging`)}
      low on? energy|battery|spoons, energy levels? low|gone|down|rubbish|zero, not much energy, lacking energy, low|slow|rough|off +day
      feel~|am|bit flat|rough|lazy|fragile|delicate|crap|crappy|rubbish|grotty|lousy|yuck|yucky|beat|shit|gross|ropey
      run +down, jet lag|lagged, not|barely|hardly|cannot sleep|slept, bad|poor|no|rough|terrible|rubbish|awful|little|broken sleep|night
      slept badly|poorly|terribly|awful, up all|half night, hours|hour of? sleep, slept .. hours, long|hard|tough|heavy|stressful +day|week|shift|night
      cannot be bothered|arsed, no|zero motivation, not +feeling +it, not in the mood, not +really? +feel +like, heart|hearts not in it
      bit|little +weak, weak +and +tired, tired +and +weak, brain fog, under the weather, not 100 percent, no appetite, not eaten much`,
    4: `feel~|am good|great|fine|ok|alright|well|better|fab|fresh|rested|decent|normal|grand|human, slept well|great,
      well rested, good +energy|sleep|day|mood, energy .. good|ok|fine|decent, not +too? +bad, all +good, like myself again
      feel~ ambitious|brave|keen|ready|positive|happy|fit|lively|perky|sprightly|determined|adventurous|optimistic|confident|bold|spicy`,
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
    crampy`,
} as const;
