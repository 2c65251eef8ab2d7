import { eachOf } from '#core/language/phrases.ts';

/** Words that could be about the body, the mood or an accident. Left unexplained, they stop a plan. */
export const WORRY_WORDS = {
  bodyWorry: `${eachOf(`ill unwell poorly sick sickly illness symptom symptoms infection infected flu
    covid virus cough~ phlegm breath breaths breathe breathing air oxygen inhaler inhale~ swallow~
    choke~ gag~ drool~ dribble~ spit~ faint wobbly wobble~ unsteady woozy vertigo spin~ spun sway~ tilt~
    twitch~ jerk~ spasm~ shake~ shook itch~ itchy bruise~ wound blister~ ooze~ pus scab swelling vein
    veins artery nerve nerves bone bones organ brain nose nosebleed ear ears hearing deaf blind gums
    teeth tooth breast breasts armpit pelvic testicle bladder toilet loo bathroom bucket thirst
    thirsty freezing pale flushed temperature temp bpm bp glucose sugars dexcom libre cgm reading
    readings monitor episode episodes spell spells flare conscious consciousness awake memory ringing
    throbbing metallic blurry blurred blur fuzzy sensation sensations limp~ hobble~ crawl~ buckle~
    dislocate~ fracture~ rupture~ torn tear hospital er emergency urgent 911 999 111 colour color
    dying die died death dead fatal poison~ allergic allergy reaction stung bitten bite
    sip sips froth foam hanky tissue specks smudge flashes sparks shadows drags clutch~ gulp~
    leak~ soaked damp drip~ stain~ black grey gray purple orange pink crimson pressure
    tightness heaviness crushing numbness weakness seize~ rigid cramps tremor collapse
    lopsided sideways blank vacant muddle jumbled tongue saliva mucus bile fluid fluids
    pounding thumping racing fluttering wheezing drowning electric shocks zaps ladder kerb
    curb lino tiles pavement stretcher stitches bandage`)}
    funny|queer|dizzy +turn|do, a +and +e, ice|icy|stone +cold, gone|went|turned +cold|white|blue|black|purple|green
    give~|gave +way|out, not +well|myself|good|great|ok|alright $, not feel~ well|myself|good|great|ok|hot|clever
    feel~|felt|am awful|terrible|dreadful|horrible|horrendous|horrid|bad|worse|rotten, not eaten|eating|drinking|drunk`,

  moodWorry: `${eachOf(`hopeless hopelessness worthless pointless despair depressed depression miserable
    unbearable trapped burden crying cried sobbing tears panic~ panicking panicky terrified frightened
    frightening scared scary scaring alarming goodbye farewell disappear~ vanish~ exist~ alive funeral
    rope noose blade blades razor gun purge~ binge~ starve~ punish abuse~ unsafe voices failure
    deserve matters forever ending goodbyes peace darkness lonely ashamed cliff ledge barrier
    tracks`)}
    feel~|felt|am|been low|down|empty|numb|alone|nothing|dark|broken|sad, hate +myself, hate my life|body, no +point|hope|future, the +point $
    what the point, see the point, give~|given +up +on +everything|myself, had +enough $, dark +place, without +me, no|any +longer $
    no +one|body .. cares|care|miss, nobody .. cares|care|miss, last +message|goodbye, will +matter, not +matter +anymore|soon, at +peace
    be +gone|around|here $, am +gone, affairs in order, give~|given|gave .. away, for +everything $, it +all +to, all +be +over`,

  accident: `${eachOf(`accident accidentally mistakenly crash~ slipped slip tumble~ collided injured
    injury banged bumped whacked smacked knocked landed burnt scalded`)}, by +mistake, hurt +myself, cut +my,
    hit +by|me|my, fall|falling +over|down|off, keep +falling|dropping|bumping|tripping, dropped .. on my, came +off, went +down|over, ended up on`,

  /** With one of these, "odd" and "wrong" are said of the member and not of a thing. */
  ofOneself: `i +am|was, feel~|felt, heard, something, come|came over, gone, went, been, bit, little, ^ odd|weird|strange|funny`,
  complaintGrows: `worse, worsening, for .. days|weeks, all +week, constant, constantly, not go|going away, not stop~`,

  /** The shapes that a complaint takes, whatever its words. */
  complaint: `cannot, barely, hardly, keep|keeps|kept, not +stop|go, sudden, suddenly, out of nowhere, out of the blue,
    worse, worsening, never .. before, never had|felt, feel~|felt, woke, ever +since, came +on, for no reason,
    something +is? +wrong|off|up|happened|happening, not +right|normal, ^ help +me? $, need +help $, please +help $, worried, worrying, seeing, there +is +a|something|this
    i +not|never, look~|sound~|seem~|taste~ +like, it +is +like, as +if|though, like +someone|something|somebody
    come|came +over, next +thing, different +to|from +usual|normal, not +there`,
} as const;
