import { eachOf } from '#core/language/phrases.ts';
import { wordSet } from '#core/language/wordSet.ts';

/** The small words that hold a sentence together. */
export const PLAIN_WORDS = wordSet(`
  a an the this that these those some any each every both either all much many more most few little
  lot lots bit other own same such i me my mine myself we us our you your he him his she her it they
  them their who what which when where why how whatever whichever one ones thing things stuff something
  anything everything nothing someone anyone everyone id ill am is are was were be been being have has
  had having do does did doing done will would shall should can could may might must not no yes get gets
  getting got go goes going gone went come comes coming came make makes making made take takes taking took
  give gives giving gave put puts let lets say says said tell told ask asked asking think thinks thought
  thinking know knew guess suppose reckon mean meant hope hoping wish want wants wanted need needs needed
  like likes love prefer try trying tried use using used finished start starts starting started finish stay
  staying stick leave leaving left fit fits squeeze manage bring add include including involve involves
  involving require requires needing focus focused focusing based help helps see look looking find found
  pick choose set sort kind type style version option idea way ways part point case reason chance
  and or but so because if unless while whilst though although however anyway anyways then than as also
  too either else otherwise plus instead to of in on at by for from with without about around over
  under up down out off into onto through between before after until till during within near back
  away again still yet already just only even ever never always usually normally often sometimes
  maybe perhaps probably possibly possible ideally preferably hopefully actually honestly basically
  literally definitely obviously apparently mainly mostly especially really very quite pretty rather
  fairly super totally absolutely kinda sorta ish roughly approx max tops exactly enough almost nearly
  please thanks sorry oh ah um er well right ok now today tonight tomorrow yesterday morning afternoon
  evening night day days week weeks month months year years time times minute minutes min mins hour hours
  moment soon later early late two three four five six seven eight nine ten eleven twelve sometime first second last next half couple here there new old good better best
  nice great fine big small long full whole free spare ready sure able normal regular usual proper
  decent solid fun happy glad keen excited available handy real total general medium moderate
  uh erm hm eh comma period dot siri alexa maam sir cause fixing plumb mighty heaps
  wee itself himself herself themselves yourself o
  r ngl tbf fr af irl idc imho fwiw ffs smh wtf omfg bf tbh btw fyi imo omg lol asap etc x xx xxx mate hun love dear bro man
  january february march april may june july august september october november december`);

/** Plain words that can tell of a collapse or a death wish: "I was out", "I won't be around". */
export const LOADED_WORDS = wordSet(`gone away here around down under longer nothing anyone everyone
  everything nobody myself came woke found floor ground deck lino tiles ever next`);
const GOING = wordSet('out off over went leaving staying back wish');

/** What members can say of themselves in these words alone is no news: "I know I said I would". */
export const CHATTER: ReadonlySet<string> = new Set(
  [...PLAIN_WORDS].filter((word) => !LOADED_WORDS.has(word) && !GOING.has(word)),
);

/** Words that carry no wish and could hardly describe a symptom, so they are never left over. */
export const NEUTRAL_WORDS = {
  /** The moods and looks of an ordinary day. */
  mood: eachOf(`
    annoyed irritated irritable grumpy cranky ratty crabby grouchy moody fuming furious livid angry
    peeved miffed narked bored restless fidgety antsy impatient nervous anxious tense uptight
    wired hyper edgy overwhelmed overworked frantic flustered distracted scatty disorganised
    disorganized indecisive undecided unsure reluctant unwilling lazy idle slothful guilty sheepish
    silly daft foolish awkward shy clueless rusty unfit flabby frumpy podgy chubby chunky stodgy
    ancient creaky fraud excited eager keen cheerful chirpy upbeat hopeful optimistic inspired
    determined confident brave bold ambitious competitive playful frisky sporty sassy smug content
    grateful thankful blessed relieved relaxed peckish stuffed gobsmacked amazed astonished stunned
    surprised impressed addicted hooked obsessed curious sceptical skeptical jealous homesick
    nostalgic sentimental productive organised organized younger human`),

  neutral: eachOf(`
    effort intensity difficulty level levels pace tempo speed variety variation variations mix
    combo combination sequence flow drill drills interval intervals rep reps sets round rounds
    rest rests release opener workouts sessions routines plans circuits activity activities
    fitness body bodies muscle muscles joints area areas zone zones target~ tone~ toned flabby
    flab wobbles jiggly sculpt~ define~ shape slim~ trim lean firm build~ boost~ improve~
    develop~ maintain~ maintenance activate~ engage~ wake waking warm~ cool~ kickstart energise
    energize refresh~ reset recharge perk pep distract~ distraction occupy entertain motivate~
    inspire~ commit~ promise~ resolution habit consistency consistent momentum streak goal goals
    prepare~ arrange~ organise~ organize~ design~ create~ generate~ devise suggest~ recommend~
    suggestion suggestions propose~ offer~ provide~ send~ share~ show~ rustle whip cobble
    chuck adapt~ adjust~ modify~ modified modification modifications tweak tailor~ customise
    customize update~ change~ switch~ revise edit combine~ incorporate emphasis emphasise
    emphasize concentrate prioritise prioritize priority suit~ suitable appropriate ideal
    realistic reasonable sensible doable achievable practical convenient acceptable preferred
    preference standard ordinary typical average classic plain straightforward balanced middling
    steady enjoy~ enjoyable pleasant interesting entertaining satisfying wonderful marvellous
    splendid delightful grand smashing cracking terrific superb neat sweet fabulous glorious
    tedious dull repetitive appreciate grateful obliged kindly kind care wonder~ fancied imagine
    expect~ assume believe~ decide decided agree~ admit confess mention~ explain~ answer ask
    asks reply message messages chat note noted arrive~ return~ visit~ attend~ join~ meet~
    collect~ fetch nip~ dash~ rush~ hurry wait~ queue begin begins beginning continue~ resume
    restart repeat complete open opens shut closed booked cancelled canceled postponed delayed
    due buy~ bought pay paid spend~ cost costs order~ borrow~ lend lent sell sold fix~ repair
    repairs deliver~ install~ dust~ dug found forgot remember~ remind~ miss~ learn~ read write
    writing listen~ play~ watch~ sing~ text~ finally eventually immediately straight promptly
    quickly currently presently lately recently previously meanwhile afterwards beforehand
    weekly monthly nightly mornings evenings afternoons midday noon midnight overnight fortnight
    simply merely purely entirely strictly solely exclusively specifically particularly
    generally slightly somewhat tad touch smidge notch plenty loads lots tons heaps bunch pair
    dozen several once unfortunately fortunately luckily thankfully sadly frankly truly
    seriously clearly certainly surely indeed naturally regardless despite besides hence
    therefore whether whenever wherever anywhere somewhere nowhere everywhere limited limit
    limits minimum maximum least fewer less further above below along across behind beside
    against toward towards per via upon inside top bottom sides people person folk woman women
    lady gentleman guy guys girl boy gal lass pensioner senior seniors oldie newbie age aged
    older younger young retiree lifestyle routine journey mission excuse excuses reward treat
    deal favour favor choice choices options request wishes question thought opinion mood vibe
    vibes mode unexpected spontaneous lucky silly daft cheeky naughty crazy mad ridiculous
    annoying awkward noisy loud cramped crowded tiny huge massive bloody damn darn dang flipping
    blooming freaking frigging effing heck hell gosh blimey crikey jeez geez god lord yikes ooh
    hey yo okey dokey alrighty welp aye pretty please permitting depending considering given
    assuming provided thanks cheers ta available access away abroad local nearby present absent
    awol mia weigh~ iron~ shoe grab~ sweat~ sweaty tech loop line exclamation nag~ spoil~ ferry~
    nightmare parking youngest eldest oldest sleeping napping restful chuffed faff samey dawdle
    potter~ natter muck~ sort~ scroll~
    unfold~ uncurl~ unravel straighten~ lengthen~ oil~ fiddly faffy complicated complex fancy
    clever basic lively peppy zippy zesty snappy funky groovy jazzy upbeat grit gusto welly
    zing pizzazz sparkle punishment torture misery judgement judgment nonsense drama saga
    palaver kerfuffle malarkey shenanigans attention span attitude ambition willpower
    discipline conscience dignity sanity ego pride vanity confidence courage patience energy
    spirit spirits slouch~ hunch~ stoop~ hide hiding escape~ sneak~ snuck skive~ dodge~
    procrastinate~ dither~ bribe~ tempt~ persuade~ convince~ insist~ beg~ whinge~ whine~
    grumble~ brag~ boast~ tease~ joke~ kidding giggle~ chuckle~ snigger~ cuddle~ hug~ kiss~
    spoil~ pamper~ indulge~ overindulge~ overeat~ overate scoff~ munch~ graze~ guzzle~ chase~
    carry~ lug~ haul~ heave hoist~ shift~ load~ unload~ stack~ shuffle~ waddle~ plod~ trudge~
    traipse~ march~ stomp~ strut~ wiggle~ jiggle~ boogie bop sprint~ trot~ tackle~ conquer~
    master~ ace~ nail~ wing manage~ cope handle~ attempt~ dabble~ dip ease~ nudge~ coax~
    kickstarting reboot~ rebuild~ regain~ restore~ preserve~ cheer~ brighten~ liven~ soothe~
    settle~ decompress~ zen mindful mindless brainless painless fuss faffing hassle bother
    effortless smaller bigger looser tighter baggy snug comfy comfortable cosy spacious roomy
    poky narrow miniature teeny weeny itty bitty titchy wee giant epic mammoth early earliest
    latest punctual overdue tardy brief briefly shortly instantly asap pronto stat sharpish
    weekday daily twice delete~ uninstall~ download~ upload~ click~ tap~ press~ swipe~ type~
    log~ track~ record~ count~ measure~ tick~ check~ subscribe~ frankly seriously supposedly
    allegedly evidently admittedly technically officially basically essentially virtually
    practically reasonably relatively moderately mildly surprisingly amazingly annoyingly
    happily gladly kindly politely sooner worth worthwhile useful handy brill ace mint lush
    class magic wicked sound stellar goodness gracious heavens golly gee whoa woah aww aw ugh
    argh meh hmph pfft yikes oof oops hooray bravo brb gtg ttfn pal buddy chief boss captain
    guv darling sweetie honey hon grubby dusty dirty filthy sandy slippery slippy uneven lumpy
    crumbs covered packed jammed rammed heaving empty vacant occupied booked closed broken
    faulty stranded marooned cooped holed stuck glued chained tied
    tether~ bail~ object~ slim~
    lifesaver dread~ chatgpt strain~ glow
    rpe amrap emom hiit`),
} as const;
