import { eachOf } from '#core/language/phrases.ts';

/** Words that could be about the body, the mood or an accident. Left unexplained, they stop a plan. */
export const WORRY_WORDS = {
  bodyWorry: `${eachOf(`
    unwell poorly sick sickly illness symptom symptoms infection infected flu covid virus cough~
    phlegm breath breaths breathe breathing oxygen inhaler inhale~ swallow~ choke~ gag~ drool~
    dribble~ spit~ faint wobbly wobble~ unsteady woozy vertigo spun sway~ tilt~ twitch~ jerk~
    spasm~ shook itch~ itchy bruise~ wound blister~ ooze~ pus scab swelling vein veins artery
    organ nosebleed deaf blind gums breast breasts armpit pelvic testicle bladder toilet loo
    thirst thirsty pale flushed bpm bp glucose sugars dexcom libre cgm readings conscious
    consciousness throbbing metallic blurry blurred blur fuzzy sensation sensations limp~
    hobble~ buckle~ dislocate~ fracture~ rupture~ torn er 911 999 111 dying die death fatal
    poison~ allergic stung bitten sip sips froth specks smudge flashes drags clutch~ gulp~
    tightness heaviness crushing numbness weakness seize~ rigid cramps tremor collapse lopsided
    vacant muddle jumbled tongue saliva mucus bile fluid fluids pounding thumping racing
    fluttering wheezing drowning shocks zaps stretcher stitches bandage swollen clumsy puncture
    slid dazed spacey floaty fluttery trembling twitchy queer shivering squeezing gurgling
    rattling pulsing bulging weeping numbed lifeless unwellness convulsing gasping greyed clots
    commode restroom ems paramedics fanning whimpering giddiness
    malaise vomitings giddy uneasy uneasiness suffocation palpitating crook peaky
    wabbit peely
    glassy sliced drenched`)}
    funny|queer|dizzy +turn|do, a +and +e, ice|icy|stone +cold, gone|went|turned +cold|white|blue|black|purple|green
    give~|gave +way|out, not +well|myself|good|great|ok|alright $, not feel~ well|myself|good|great|ok|hot|clever
    feel~|am awful|terrible|dreadful|horrible|horrendous|horrid|bad|worse|rotten, not eaten|eating|drinking|drunk
    these|those|my +turns, come|came|broken|broke +out +in, is|come|came +back +again, happening|happened +again, at +it +again, dangerously, came +to +on|in
    am|feel~|been|was|is|get|getting|got|so|very|really|bit|quite|look~|me|taken|too|seriously|violently +ill, ^ ill +today|since|again|with? $
    sudden, suddenly, out of nowhere, out of the blue, came +on, for no reason, worsening, getting +worse, like +never +before
    never had|felt|been .. before|this, not +touching|helping|shifting +it, at +rest, dead +weight, this +is +new|different, which +is +new
    something +is|feels +different|not, had to catch|help|carry|wake|hold me, gone|went to sleep and
    was +out +for, slow +motion, standing|stood|leaning +over +me, came +back +and +so, bigger|fatter|colder|hotter|weaker|redder than the other, had +a +knock|bang|bump|scare|turn|fright|spill
    for a few seconds, fill~ up like
    numbers|machine .. # +and|over +#
    probably|prob|sure|hopefully it? is? +nothing, if it matters, walk|sleep +it +off, snap +me +out, that +is +new, make a fuss, seems|seem +ok|fine|alright +now, loose +motions
    an|another|these|those|little|funny|weird +episode|episodes|spell|spells|reaction, need|go|going|get|taken|take|rushed|admitted|ended .. hospital, out of hospital, stay|keep +awake, my +ear|ears|nose
    not feel~|been|doing|look~ too|that|like|at? well|good|great|right|myself|me|ok|fine|normal|hot|clever|brilliant|alright, not +myself|mine, not +at +all +well|right, far from well|ok|right
    in +a +bad +way, side effects .. bad|awful|terrible|horrible|brutal|worse, stomach|tummy|belly|chest|guts bad|awful|terrible|trouble|problems|playing, bad +stomach|tummy|chest
    ^ ouch|ow|oww|argh, need +a|the +doctor|nurse|medic, ^ my +chest|stomach|tummy $, sweating .. sitting|sat|lying|reason
    stairs|walking|dressing|shower took|takes +me
    face +down +on|in, found +myself +on|in|at, sick +bucket|bowl`,

  /** These worry only when they are said of the body or of oneself. */
  faintWorry: eachOf(`
    black grey gray purple orange pink crimson freezing blank electric ladder kerb curb lino
    tiles pavement soaked tissue foam sparks shadows colour color reading monitor spell bite
    teeth tooth bathroom bucket pressure stain~ leak~ drip~ crawl~ sideways temp temperature
    tear spin~ shake~ air memory hearing ringing dead died cold`),

  /** These worry only in a message that names a medicine. */
  excess: `had|took|taken|used|got|did|done|gave|given +double|triple, twice, wrong, mistake, mixed up, misread, times +stronger|more|the, too +much|many +of|units|clicks
    not realise~|realize~, only just noticed|realised|realized, whole +vial|pen|bottle|lot|thing|packet
    #|two|three|four|five|several +times, again, all +went +in, extra +dose|one|shot|click|clicks, another +dose|shot|jab|pen
    ml|units|mg|clicks instead
    accident, accidentally, mistakenly, be +enough, bottle of
    instead +of +#`,

  moodWorry: `${eachOf(`
    hopeless hopelessness worthless pointless despair depressed depression miserable unbearable
    trapped burden crying cried sobbing tears panic~ panicking panicky terrified frightened
    frightening scared scaring alarming goodbye farewell disappear~ vanish~ exist~ rope noose
    blade blades razor gun purge~ binge~ starve~ punish abuse~ unsafe voices deserve goodbyes
    darkness ashamed cliff ledge pistol rifle shotgun revolver firearm glock bullet bullets ammo
    knife bleach antifreeze overpass`)}
    feel~|am|been low|down|empty|numb|alone|nothing|dark|broken|sad, hate +myself, hate my life|body, no +point|hope|future, the +point $
    what the point, see the point, give~|given +up +on +everything|myself, i had +enough $, ^ had +enough $, dark +place, without +me, no|any +longer $
    no +one|body .. cares|care|miss, nobody .. cares|care|miss, last +message|goodbye, will +matter, not +matter +anymore|soon, at +peace
    be +gone|around|here $, am +gone, affairs in order, give~|given|gave .. away, for +everything $, it +all +to, all +be +over
    on|at|off|to +the|a +bridge|roof|edge|platform, rid of me, the +insurance, my +funeral|will, woke up anyway, worked out how, see +next|another +year|birthday|christmas|day|week
    or +ever, tell .. i love|loved, all planned, when .. away .. thanks, for being .. kind|there, what i might do, the +use $, last +time +you|we|i +will|hear|talk, forgive me, remember me
    thinking|thoughts|thought about|of .. myself
    my +mood|thoughts, mood +swings, not +like +me $, one +last, my +last +ever
    not need .. after|anymore|soon|longer, not +care +anymore|about|what|if, not .. great|good +place, bad +place, tired of everything|fighting|trying|it +all? $, what happens to me, train +times, myself +safe
    coffin, grave, morgue, obituary, heaven, be +here|around +to|for|by, the +means, have +decided +and, have +decided $, made +up +my +mind, said my piece|bit, go to be with, highest|tallest .. building|bridge|place, would +manage|cope, last +session|workout|one +before +i
    be|being|stay|staying +alive, nothing +matters, not that it matters, so +lonely, am +a +failure
    i +give +up $, am +really|so? +struggling +today|lately|mentally? $, ^ really +struggling`,

  accident: `${eachOf(`crash~ slipped slip tumble~ collided injured
    injury banged bumped whacked smacked knocked landed burnt scalded`)}, an|car|little +accident, hurt +myself, cut +my,
    hit +by|my, fall|falling +over|down|off, keep +falling|dropping|bumping|tripping, dropped .. on my, came +off, went +down|over, ended up on
    slid, slumped, sank, buckled, toppled, came down on, landed`,

  /** With one of these, "odd" and "wrong" are said of the member and not of a thing. */
  ofOneself: `i +am|was, feel~, heard, something, come|came over, i|it|everything|all has|have? +gone|went, ^ gone|went|been|bit, ^ a +bit|little, ^ odd|weird|strange|funny $
    the|my +body`,
  /** Said of traffic as often as of a stomach, so these worry only near a part of the body. */
  hyperbole: `killing +me, murder, twisting, kicked, drilling`,
  simile: `like +a|an|someone|something|it|being|i, colour|color|size +of`,
  oneLimb: `arm, leg`,
  complaintGrows: `#|three|four|five|six|seven|eight|nine|ten +days, a +week, worse, worsening, for .. days|weeks, all +week, constant, constantly, not go|going away, not stop~`,

  /** The shapes that a complaint takes, whatever its words. */
  complaint: {
    /** Harmless if it leads to something harmless: "I can't do lunges". */
    opening: `cannot, barely, hardly, not +stop|go, feel~, woke, ever +since, worried, worrying, seeing
      ^ keep|keeps|kept, i|it|and|he|she|everything|things +just|still? +keep|keeps|kept
      room|floor|stairs|walls|ceiling|tv|telly|screen|lights +just|still? +keep|keeps|kept
      arm|arms|leg|legs|hand|hands|foot|feet|knee|knees|stomach|tummy|back +keep|keeps|kept
      arm|leg|hand|foot|fingers|legs|arms +not, everything +is|has|goes|went|looks|seems|sounds
      i +not want to +be|see|feel|live|go|carry|keep|wake
      i +not|never plan|expect|intend|deserve|see|able|be|remember|recognise|recognize|think|going|sure|quite
      look~|sound~|seem~|taste~ +like, it +is +like, as +if|though, i .. like +a|an, turns|turned +out`,

    /** Harmless only as part of a harmless phrase. */
    whole: `worse, myself, something +is? +wrong|off|up|happened|happening, not +right|normal|there
      ^ help +me? $, need +help $, please +help $, there +is +something|this, like +someone|something|somebody
      come|came +over, next +thing, different +to|from +usual|normal, went|gone|go|going|goes +all
      not +quite|all +with|there|here, ended +up, had +to +sit|lie|stop|grab|hold|pull, not +the +same
      not +like +this, not +like +it $, tell|told|tells|say|said|says me? i +was|had|went|look|looked|sound
      apparently +i, going +on +with, what wrong|up with, what happening, says|said|reads|showing|shows +#
      nothing +would|will|has|is|comes|came|stays|goes|works|helps, makes|making|made +no +sense
      cannot get|wake|lift|move +me|him|her, one +second|minute|moment +i +was, ^ next +i +was, only noticed`,
  },
} as const;
