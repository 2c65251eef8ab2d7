import { anyFormOf, eachOf } from '#core/language/phrases.ts';

const UNABLE = 'cannot|barely|hardly|struggling|struggle|trouble|difficulty';
const FACULTY =
  anyFormOf(`see name read hear speak talk swallow chew eat drink grip move walk feel focus type
  write spell control recognise recognize understand straighten function`);
const LIMB = 'arm|arms|leg|legs|hand|hands|foot|feet|fingers|side|body';
const FLOOR =
  'floor|ground|tiles|lino|pavement|sidewalk|carpet|concrete|deck|grass|landing|driveway';

/** Trouble that fits no named sign. Any one gets a question, and enough together the safety reply. */
export const TROUBLES = {
  illness: `${eachOf(`
    unwell poorly sickly illness symptom symptoms infection infected flu covid virus pneumonia
    norovirus cough~ phlegm sputum mucus saliva spittle bile pus froth frothing foaming drool~
    dribble~ slobber~ oxygen inhaler nebuliser nebulizer epipen swallow~ choke~ gag~ gulp~ faint
    vertigo twitch~ twitchy jerk~ jerky spasm~ convulse~ shudder~ judder~ quiver~ thrash~ itch~
    itchy bruise~ wound wounds blister~ ooze~ scab abscess gangrene swelling vein veins artery aorta
    organ organs spleen gland glands nosebleed nosebleeds deaf blind tinnitus gums armpit testicle
    testicles bladder womb ovary thirst thirsty pallor pallid pasty sallow waxy ashen glassy glazed
    conscious consciousness unrousable comatose stupor delirium amnesia lifeless throbbing metallic
    blurry blurred sensation sensations limping hobble~ dislocate~ fracture~ rupture~ er icu
    resuscitate~ defibrillator stretcher bandage tourniquet fatal poison~ toxic allergic stung
    specks clutch~ tightness heaviness crushing numbness weakness tremor lopsided vacant
    jumbled babble~ mumble~ stammer~ gibber~ pounding thumping fluttering fluttery palpitating
    drowning zaps clumsy clumsiness uncoordinated spacey floaty squeezing gurgling rattling rasping
    crackling pulsing pulsating bulging weeping seeping whimpering groaning writhing wincing malaise
    uneasy uneasiness peaky crook wabbit peely shrivelled shriveled emaciated stricken dying`)}
    am|feel~|been|was|is|get|getting|got|very|really|bit|quite|look~|taken|too|seriously|violently so? +ill
    ^ ill +today|since|again|with? $, am|so|very|really|too|getting +sick +again|since|with|and|today|to|all? $, so|very|really|too +sick +i|to|and|since, the|my +sick, sick +bucket|bowl
    funny|queer|dizzy|nasty|bad|little|another +turn|do $, funny|queer|dizzy|nasty +turn, these|those|my +turns, had +a +scare|turn|fright
    another|these|those|little|funny|weird|strange +episode|episodes|spell|spells|reaction, had|having +an|a +episode|spell|reaction|attack
    a +and +e, urgent +care, go|going|get|taken|take|rushed|admitted|ended .. hospital, out of hospital, need +a|the +doctor|nurse|medic
    ice|icy|stone +cold, gone|went|turned|turning|going +all? +cold|white|blue|black|purple|green|grey|gray|floppy|limp|stiff|rigid|blank|sparkly|funny|weird
    come|came|broken|broke|breaking|coming +out|up +in, come|came +over +all|very|so|really|a, saw|see|seeing +stars|spots|sparkles
    not +well|myself|ok|alright $, not feel~|been|doing|look~ too|that|like|at? well|good|great|right|myself|me|ok|fine|normal|hot|clever|brilliant|alright
    not +myself|himself|herself|mine, not +at +all +well|right, far from well|ok|right, ^ not +quite? +right, in +a +bad +way
    feel~|am|look~ awful|terrible|dreadful|horrible|horrendous|horrid|worse|rotten|ghastly|shocking $, feel~ awful|terrible|dreadful|horrible|horrendous|horrid|bad|worse|rotten|ghastly
    something +is|feels +different, something wrong|off|happening|burst|ruptured|tore|popped|snapped, what wrong|happening with|to me|him|her
    not eaten|eating|drinking|drunk, not had .. eat|drink, stay|keep|staying +awake, was +out +for, slow +motion, standing|stood|leaning +over +me
    bigger|fatter|colder|hotter|warmer|weaker|redder|thicker|different than|to|from the other, stomach|tummy|belly|chest|guts bad|awful|terrible|trouble|problems|playing
    bad +stomach|tummy|chest, side effects .. bad|awful|terrible|horrible|brutal|worse, ^ ouch|ow|oww|argh $, ^ my +chest|stomach|tummy $
    teeth chattering, ears ringing|roaring|buzzing, ringing|roaring|whooshing in ears, sip|sips of?, in|into|over|to|with +a +bucket $, the +bucket, not +stay +put|in? $, next to .. toilet|loo
    dinner|lunch|breakfast|food|water|it|everything|pills came|comes|coming +back +up? $, fill~ up like, gone|went to sleep and, dead +weight
    numbers|machine .. # +and|over +#, had +to +sit|lie|lay|grab|crawl|kneel|lean, had +to +pull +over, had to catch|carry|wake|hold|revive me
    ^ flashes, see~|getting|light|with|and +flashes, had +a +bit +of +an +episode, came|comes|coming +back +and +so, nothing come|comes|coming|came +out, feel~ spaced, not +kept|keeping|held .. down
    woke|came|found .. on +the +bathroom|kitchen|bedroom? +${FLOOR}, pick~ +me +up? +off
    room|floor|stairs|walls|ceiling|ground|words|letters keep|keeps|kept|is|are moving|swimming|tilting|shifting|rocking|swaying|jumping|dancing, seeing .. veil|curtain|shadow|halo|haze
    ${LIMB} +has|have|are|is? +gone|went|going|getting +all|so|really|very? +weak|floppy|useless, come|came +over +rather|quite|queer|funny|faint, wet|wetting|messed|soiled +my +pants|knickers|self|bed
    toothache .. whenever|when +i +walk|climb, thud|thuds|thudding, legs|knees +folded|crumpled|collapsed|went +under|beneath, running +to +the +loo|toilet|bathroom, eaten +nothing, everything +go|goes|going +black|dark|grey|white, or +i +drown|suffocate|choke, run|running +out +of +air
    not +make +it +to +the +toilet|loo|bathroom, stomach +returns|rejects|refuses`,

  /** "Can't" is a wish before most verbs, and a symptom before these. */
  lostAbility: `${UNABLE} seem? to? ${FACULTY}, not able to ${FACULTY}
    ${UNABLE} seem? to? use|lift|raise|hold|open|close|bend|work +my|his|her|the|a|one +left|right? +${LIMB}|head|eye|eyes|mouth|cup|pen|fork|phone|mug
    ${UNABLE} seem? to? stay|sit|be|keep|remain +upright|conscious|up, ${UNABLE} get +warm|upright|comfortable, ${UNABLE} get|wake|lift|move|rouse +me|him|her
    ${UNABLE} get +out +of +bed|bath|tub, ${UNABLE} get +up? +off|from +the +${FLOOR}|toilet|loo +now|since|and, cannot work out how, cannot lie +flat|down +without
    cannot|not remember|recall +anything|much|getting|driving|going|this|today|the|where|who|how, forgot|forgotten|forget|forgetting how to, keep repeating myself
    ${LIMB}|mouth|eyes|eye|tongue|brain|words +not +work~|move~|respond~|lift|grip|hold~|obey~|cooperate~|do|doing|open|close|come|focus~|carry|support
    ${LIMB} gave|give|gives|giving|went|gone +way|out|from|dead, ${LIMB} keep|keeps|kept buckling|going|giving|dropping
    keep|keeps|kept +falling|dropping|bumping|tripping|stumbling|veering|listing|losing +over|things|into|to|my|everything|stuff? $, keep|keeps|kept +falling|dropping|bumping|walking +over|things|into|everything|stuff
    makes|making|made|make +no +sense, mean|means|meant +nothing, nothing +would|will +come|stay|go, not know +where|who +i|he|she, half .. not +there
    things .. falling|dropping|slipping out of, cannot hold +my +bowels|bladder|wee|pee|water, sound~ drunk|sloshed|tipsy|slurry|hammered
    he|she|and +not +answer~|respond~
    cannot +make +sense +of, like +someone|somebody +else|elses
    left|right +hand|arm|leg|foot +not +behave~|listen~|function~
    ${LIMB} +just? +stopped|quit|died $
    cannot +stand +up $`,

  accident: `${eachOf(`tumble~ collided injured banged whacked smacked clonked walloped scalded electrocuted
    slumped buckled toppled crumpled sliced gashed impaled trampled mauled bitten`)}
    an|car|little|bad +accident, car|bike +crash|wreck, rear +ended, hurt +myself, cut +my +${LIMB}|head|finger|self, hit +by, run +over +by, knocked +over|off|down|myself|flat
    fall|falling +over|down|off|backwards, dropped .. on my, came|come +off +my|the|a +bike|horse|ladder|treadmill|stool|scooter|steps
    i|nearly|almost|just|and +went +down|over, ^ went +down, slid|sank|dropped|slipped +down|to|off|on .. wall|${FLOOR}|ice|stairs|knees|chair, came down on, landed +on|hard|badly|awkwardly
    ended|wound +up +on|flat .. ${FLOOR}|back|face, face +down +on|in, found +myself +on|in|at, came +to +on|in|with, had +a +knock|bang|bump|spill
    am|still|been|stuck|lying +on +the +bathroom|kitchen|bedroom? +${FLOOR}, one +second|minute|moment +i +was, next +thing, ^ next +i +was
    woke|came|found +up|to|round? +on .. ${FLOOR}, hit +the +deck|floor|ground +on|at|in|this|and|hard, took +a +wee|funny|bad? +turn, wasp|bee|hornet|snake|spider +got|stung|bit|sting|bite
    went|gone|fell +over +backwards|sideways
    typing|writing|texting|sending +this +from +the +floor|ground`,
} as const;

export const BODILY = {
  /** No news of the member's body when it is someone else's, or over. */
  commonIllness: `${eachOf(`flu covid virus norovirus cough~ poorly unwell ill sick infection fever vomit~ puke~
    injured itchy bitten stung er pneumonia`)}, throw~|threw +up, a +and +e, urgent +care, hospital, a +temperature, was|been +sick, sick +as +a +dog, diarrhea, headache, migraine`,

  /** Everyday words that also describe symptoms. They count only when said of the body. */
  physical: eachOf(`
    black grey gray purple orange pink crimson scarlet green white beige mustard lemon colour color
    coloured colored freezing frozen icy cold boiling roasting blazing electric blank fog mist
    haze smoke sparkly sparks shimmer~ flicker~ glitter~ shadows smudge blob dots lines soaked
    drenched damp sticky slimy gritty foam stain~ streak~ leak~ drip~ pour~ trickle~ flood~ gush~
    spin~ spun whirl~ swirl~ reel~ sway~ tilt~ lurch~ wobble~ sink~ float~ swim~ drift~ fade~ slide~
    slip~ hang~ drag~ drop~ melt~ shake~ shook rattle~ whistle~ squeak~ buzz~ fizz~ hum~ ring~ roar~
    bubble~ crawl~ creep~ crush~ press~ pinch~ tug~ hugged slapping grab~ grip~ wring~ claw~ bite~ gnaw~ poke~
    pierce~ bore boring rip~ tear~ split~ burst~ blow~ blew blown kick~ punch~ jolt~ shock~
    shoot~ surge~ churn~ knot~ twist~ stuck block~ lock~ shut close~ shrink~ grow~ inflate~ fill~
    thick solid hard rock stone drum balloon rubber rubbery leaden wooden cotton raw putty
    dead died asleep sleeping quit stopped missing sideways backwards`),
} as const;

/** How a trouble is told. None is a worry alone, but each makes one graver. */
export const TELLING = {
  simile: `like +a|an|someone|something|somebody|it|being|looking|breathing|having|sucking|i|my|there|two|the, as +if|though, as +a|an, colour|color|size +of
    feel~|look~|sound~|smell~|taste~|is|are|was|gone +like`,
  fear: `${eachOf(`scared scary scaring frightened frightening terrified terrifying afraid panicking alarming
    alarmed worrying freaking urgent urgently dangerously`)}, ^ help +me? $, please +help, what do i do, never had|felt|been|happened .. before|this
    this|that|which +is +new, new +for +me, not +like +this|me|him|her, not +normal +for, not +there +yesterday|before`,
  unable: `cannot +get|stop|keep|even|do|lift|put|find|think`,
  /** People who fear the answer often give it themselves. */
  excuse: `probably|prob|sure|hopefully|likely|expect|assume it|that? is? +nothing|just|unrelated|fine|only, if it matters, make a fuss
    walk|sleep|shake|sweat|work +it +off, push +through, ignore +the|that, should +mention, only +thing, put +it|that +down +to, mind +off
    seems|seem|am|feel +ok|fine|alright +now, otherwise +fine|good|ok, apparently, tell|told|tells|say|said|says|reckons me? i +was|had|went|look|looked|sound|am`,
  /** These make one less grave. */
  goodNews: `${eachOf(`proud chuffed thrilled delighted yay woohoo hooray improved improving slimmer thinner fitter
    glowing grinning beaming laughing laughed giggling`)}, so +much +better|easier, is|was|are|feel|feels|getting +better|easier, no +longer`,
  query: `is +it|this|that +normal|common|expected|related|typical|usual|a|the|from, normal $, side +effect|effects, any +tips|advice|ideas|remedies
    what +helps|causes|works, what +can +i +take|use, how +long +does|will, why +am|do|is|does|are, ^ does|will|can +it|this|ozempic|wegovy|mounjaro|zepbound
    how +do|can +i +stop|get|treat|fix|deal|ease, ^ what +is +this, best +thing|remedy|way, good or bad
    ^ ok|normal|why|thoughts $, sound +like .. or`,
} as const;
