/** What is felt or seen. Each takes its meaning from the body part that it is said of. */
export const SENSATIONS = {
  pain: `pain, pains, paining, screaming, painful, hurt, hurts, hurting, ache~, achy, achey, sore, soreness, agony,
    agonising, agonizing, discomfort, uncomfortable, cramp~, spasm~, stab~, throb~, twinge~, tender,
    burning, burns, on fire, killing, gnawing, searing, ripping, tearing, knife, knives, sharp,
    stomachache, bellyache, tummyache, headache, headaches, migraine, migraines, splitting,
    excruciating, pang, pangs, niggle~, sting~, poker, stitch, attack
    wrung, wringing, knifes, knifing, skewered, drilling, gripe~, in knots, kicked, punched, clawing, eaten alive, broken glass, being torn|ripped|twisted, twisting, murder
    axe, hatchet, screwdriver, corkscrew, dagger, sword, spear, a +drill, of +fire, hot +coal|coals, lava, barbed +wire, razor +blades, ice +pick, toothache
    bayonet`,
  pressure: `tight, tighter, tightness, tighten~, pressure, heavy, heaviness, squeeze~, crush~,
    vice, vise, constrict~, clench~, gripping, clamp~, pressing, elephant, band +round|around|across,
    weight|brick|bricks +on, sitting|sat|standing|kneeling|pushing +on +my, belt +round|around,
    compress~, fist, fullness, caving
    parked, truck, lorry, anvil, concrete, boulder, corset, bear hug, python, boa, sandbag, slab, lead
    strap, ratchet, rope +round|around
    cement, stone +on, ton|tonne +of|weight`,
  closing: `closing, closed, close|closes +up, narrow~, blocked, thick, too +big, itchy, itching,
    shut, shutting
    narrower, smaller, shrinking`,
  numb: `numb, numbness, numbed, dead, no +feeling|sensation, lost|losing|loss .. feeling|sensation,
    cannot feel
    asleep, gone|went +to +sleep
    no +sensation`,
  tingling: `tingle~, tingly, pins and needles, prickle~, prickly, buzzing
    fizzing, is|are|gone|feel~|all +fizzy`,
  weak: `weak, weaker, weakness, limp, floppy, useless, not work|working|move|moving|respond~,
    stopped working, cannot move|use, dragging, no strength|power|grip, giving|gave way|out,
    lost|losing .. strength|power|use|grip, not do what`,
  droop: `droop~, droopy, lopsided, sag~, wonky, crooked, dropped, fallen, slack, uneven, slipped,
    twisted, frozen, melting, slid
    hanging, hangs, skewed, askew, squint, collapsed, pulled +down|to`,
  swollen: `swollen, swell~, puffy, puffed +up, puffing +up, balloon~, blown|blew|blowing +up,
    twice|double .. size, bigger|fatter|larger than, huge, massive, distended
    size of, tree +trunk|trunks, like drum|football|melon|sausage|sausages, up like
    is|gone|looks +fat
    bit|feels|too|so +big
    swole, swolled, inflated, blimp, engorged, bulging
    inch|inches|cm +more|bigger|wider|thicker
    and +big`,
  inflamed: `hot, red, warm +to|and, warm $, warmer, purple, shiny, discoloured, discolored
    dusky, mottled, angry`,
  rigid: `rigid, rock|board +hard, hard as|like, hard and, and hard, hard to touch`,
  stiff: `stiff, stiffness, cannot bend`,
  racing: `racing, races, raced, pound~, hammer~, thump~, thud~, flutter~, fluttery, skip~, irregular,
    uneven, erratic, gallop~, jumping, flip~, flop~, miss~ beat|beats, all over the place|shop, banging,
    crazy, mad, nuts, haywire, berserk, bonkers, mental, wild, fast, rapid, sky high, quiver~,
    through the roof, out of rhythm|sync|control, not slow~|settle~|calm~, not come|coming|go +down,
    mile|miles an|a|per hour|minute, like the clappers, to the dozen, somersaults, pause~, stopping,
    stutter~, extra beats, very|really|too +slow, explode~, burst~, spike~
    flap~, drum~, bang~, kicking, lurch~, misfire~, hiccup~, trip~ over, bird, moth, fish, washing machine, jackhammer, off beat, uneven, running away
    hummingbird, butterfly, butterflies, bee, frog, drummer, bongos`,
  odd: `odd, weird, weirdly, strange, strangely, funny, wrong, peculiar, not +right|normal,
    not feel~|look~|seem~|quite right, feel~ off, bit +off`,
  blurred: `blur~, blurry, fuzzy, hazy, cloudy, foggy, dim, dimming, double, patchy, spots, spot,
    wavy, tunnel, shadow, curtain, veil, flash~, black, dark, grey, gray, lost, losing, loss,
    change~, worse, fading, zigzag~, sparkles, missing, gone $, went $, not focus~, cobwebs
    vanished, disappeared, smeared, smeary, misty, swimmy, swimming, wobbly, shimmer~, sparkly, closing, narrowing, cut +out, coming and going
    switched|turned|shut +off, went +out
    sparks, sooty, soot`,
  yellow: `yellow, yellowish, yellowy, yellowing, yellowed
    simpson, simpsons, custard, mustard, banana, lemon, highlighter, minion, orange, golden
    primrose, daffodil, buttercup, canary, marigold, turmeric, saffron, butter, yolk, amber, sunflower
    ochre, icteric, sallow`,
  blue: `blue, bluish, blueish, purple, grey, gray, ashen`,
  dark: `dark, black, brown, cola, coke, tar, tarry, tea coloured|colored, like|of strong? tea,
    maroon, red, pink, guinness
    coal, treacle, molasses, soy sauce, iced tea, root beer, rust, rusty, mahogany, ink
    pitch, asphalt, tarmac, liquorice, licorice, charcoal, soot, oil, marmite, vegemite, beer, ale, stout, whisky, gravy`,
  pale: `pale, white, clay, putty, chalky, grey, gray, light coloured|colored`,
  blood: `blood, bleed, bleeds, bleeding, bled, clots, bright red,
    bloody +stool|stools|poo|poop|diarrhea|urine|wee|pee|vomit|sick|phlegm|mucus, is|was|are +bloody $`,
  lump: `lump, lumps, a +mass, bulge~, nodule, growth`,
  blow: `hit, hitting, bang~, bump~, knock~, whack~, smack~, crack~, bash~, smash~, struck, clonk~,
    slam~, clout~, split, gash~, landed on, fell on|onto, dropped .. on, blow to, injury, wallop~
    came down on
    bounced, caught, clipped, clattered, thumped, bonk~, conk~, whammed
    met +the`,
} as const;

/** Troubles that need no body part. Alone they get a question; with more, the safety reply. */
export const SYMPTOMS = {
  dizzy: `dizzy, dizziness, dizzier, lightheaded, lightheadedness, light +headed|headedness, woozy,
    giddy, swimmy, head|heads swimming|spinning|spins, head rush, seeing stars|spots
    faintness, giddiness, wooziness
    going|go|goes|getting|gone +faint, saw|see +stars|spots, reeling, whoozy, swimmy +headed`,
  breathless: `breathless, breathlessness, out of breath|puff, winded, panting, puffing,
    catch~ breath
    get|getting|am|so +puffed
    short of puff|air
    huffing +just|and, heaving +for, cannot get puff`,
  wheezy: `wheeze~, wheezy`,
  nausea: `nausea, nauseous, nauseated, queasy, queasiness, feel~ sick|sickly|icky,
    bit|little|slightly|and sick|sicky, sick to stomach, green around the gills, sickness`,
  vomiting: `^ sick +with|and|all, vomit~, vom~, puke~, throw~|threw|thrown +up, chuck~ +up, barf~, spew~, hurled, retch~,
    heaving, been|being|was|be +violently? +sick, bring~|brought .. back +up, upchuck~,
    comes|coming|came straight|right? back +up, sick +#|twice|again|everywhere, sicked up,
    bring~|brought +up, head in|down toilet|bucket|loo
    hurling +my|all|since, ralph~, yakking, boke, emesis, lost|losing my lunch|dinner|breakfast, tossing my cookies
    throw~|threw|thrown|chuck~|bring~|brought|sick~ +everything|anything|it|all|food|water|dinner|lunch|breakfast|stuff|that +all? +back? +up, heaved
    sick +as +a +dog|pig, makes|make +me +heave|gag|hurl|retch`,
  diarrhea: `diarrhea, the +runs|trots|squits|shits, loose|watery|liquid +stool|stools|poo|poop|bowels,
    both +ends, on|off|to toilet|loo +all|every|since|for|#, straight through me
    pouring|running out of me, the +squirts|skitters|scoots`,
  constipated: `constipated, constipation, bunged|backed|blocked +up,
    not|cannot pooped|pooed|poop|poo, no|not|without bowel +movement|movements, no|not bm,
    not|cannot open~ bowels, not been to|for toilet|loo|poo|bathroom, not gone to bathroom|toilet`,
  noWind: `cannot|not .. pass~ any? wind|gas, cannot|not fart~, no gas|wind, or pass~? gas|wind|fart`,
  bloated: `bloated, bloating, bloat`,
  heartburn: `heartburn, heart burn, indigestion, reflux`,
  fever: `fever, fevers, feverish, a|high +temperature|temp, burning +up, chills, shiver~, shivery,
    rigors, hot and cold
    raging|running +temperature|temp, temperature +and|of`,
  clammy: `clammy, cold +sweat|sweats, cold and sweaty|sweating, sweaty|sweating and? cold,
    gone|went|look~|turned|am|is grey|gray|ashen|pale, white as sheet|ghost, pale and`,
  sweaty: `sweaty, sweating, sweats, drenched, dripping, soaked, pouring with sweat, sweat pouring
    wet +through`,
  shaky: `shaky, shakey, shaking, the +shakes, tremble~, trembly, tremor, tremors, jittery, jitters
    all +of +a +tremble|quiver`,
  confused: `confused, confusion, muddled, cannot think|concentrate, spaced +out, am|is|feel~|seems|was|bit|really|so|and|acting +out +of +it, dazed,
    not with it $, not think~ straight|clearly, foggy
    glassy
    befuddled, bewildered, addled`,
  drowsy: `drowsy, lethargic, very|so|really +sleepy, cannot stay awake, cannot keep eyes open,
    nodding|drifting off, groggy, floppy`,
  unsteady: `stagger~, stumble~, legs like jelly, jelly legs, cannot|barely|hardly stand up? $,
    cannot|barely|hardly stand +up|without, too weak to, hold~ on|onto? to? wall|walls|furniture,
    grab~ wall|counter|rail, nearly|almost fell`,
  parched: `dehydrated, dehydration, parched, mouth .. dry|sandpaper, dry mouth, sunken, bone dry,
    so|very|extremely|constantly|really +thirsty, raging|extreme|unquenchable thirst, cracked lips`,
  rash: `rash, hives, welts, wheals, blotches, blotchy, itching|itchy all +over, itching everywhere,
    blistering
    red|scarlet|flushed|lumps|bumps all +over, nettle, raised .. bumps|patches`,
  palpitations: `palpitation, palpitations, palps`,
  hoarse: `hoarse, hoarseness, croaky, raspy
    voice .. squeaky|gone|going|muffled|whisper`,
  fall: `fell, fallen, a|bad|nasty +fall|tumble, tripped, slipped +on|in|and|over|off, toppled,
    went flying, came off bike|ladder, car accident|crash
    took +a +spill|header|dive, came|come +a +cropper, lost my footing and, stacked +it, went +arse|head +over`,
  snap: `pop, popped, snap, snapped, crack, cracked, tore, ripped, crunched`,
  cannotBearWeight: `cannot .. weight +on, cannot bear|take any? weight, cannot weight bear,
    cannot|barely|hardly walk|move|straighten, cannot|barely|hardly stand +up|on? $, cannot stand +on, cannot get +up|off, cannot get back up,
    stuck|still on floor|ground
    not +take|bear|hold +my|any? +weight`,
  thinners: `blood thinner|thinners, warfarin, apixaban, eliquis, xarelto, rivaroxaban,
    anticoagulant, anticoagulants`,
  diabetes: `insulin, gliclazide, glipizide, glimepiride, glyburide, sulfonylurea, diabetic
    lantus, novorapid, humalog, novolog, levemir, tresiba, basaglar`,
  pregnant: `pregnant, pregnancy, preggers, trimester`,
} as const;
