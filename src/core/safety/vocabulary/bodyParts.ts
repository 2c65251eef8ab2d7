import { eachOf } from '#core/language/phrases.ts';

/** Where a sensation is felt. A part alone is no warning sign. */
export const BODY_PARTS = {
  chest: `chest, chests, breastbone, breast bone, sternum, left breast|boob|pec, pecs, lung, lungs,
    ribcage, rib cage
    round|around|across +my +upper +body, my +torso, bra +line
    thorax, my|the +breast|bosom, between|behind|under .. boobs|breasts
    behind|under +my +tie|bra|shirt|buttons|collar|pocket|necklace, where .. bra|heart sits|is|goes`,
  breath: `breath, breaths, breathe, breathes, breathing, breathings, inhale, inhaling, for|of|no|any|enough|get|the +air`,
  heart: `heart, hearts, heartbeat, heartbeats, heartrate, ticker, tickers, pulse`,
  belly: `stomach, belly, tummy, tum, abdomen, abdominal, abdo, gut, guts,
    navel, insides, epigastric, solar plexus, pancreas, liver, appendix, gallbladder, gall bladder,
    stomachache, bellyache, tummyache, my +middle, hernia, bowel, bowels
    innards, intestines, colon, diaphragm, pit of stomach, breadbasket
    gallstone, gallstones
    puku`,
  flank: `^ side +is|hurts, my +side +is|hurts, rib, ribs, ribcage, flank, kidney, kidneys, ruq, upper|lower|top|bottom +right,
    right upper|lower, in|on my +right|left? +side, right side, under|below .. bra|breast|boob,
    right shoulder +blade|tip
    low +down? +on +the +right`,
  shoulderBlades: `between shoulder|shoulders blades?`,
  head: `head, heads, skull, temple, temples, forehead, headache, headaches, migraine, migraines
    noggin, scalp, bonce, my|his|her +brain`,
  face: `face, faces, facial, mouth, smile, cheek, cheeks, eyelid, eyelids, lip, lips, tongue
    gob, chin, eyebrow`,
  throat: `throat, throats, airway, airways, windpipe, tongue, tongues, uvula
    gullet, larynx, esophagus, oesophagus, tonsils`,
  eyes: `eye, eyes, eyeball, eyeballs, pupil, pupils
    retina, peepers
    sclera`,
  sight: `vision, visions, sight, eyesight`,
  hearing: `^ hearing, my|his|her|one|left|right +ear|ears|hearing|nose`,
  speech: `speech, words, voice, talking, speaking`,
  jaw: `jaw, jaws, jawline
    jawbone, into|to|in|and +my +teeth`,
  leftArm: `left +arm|arms`,
  limb: `arm, arms, leg, legs, hand, hands, foot, feet, fingers
    limb, limbs`,
  oneSide: `whole|entire +body +is|has|gone|went, one|left|right +side|sided, half .. face|body, one|left|right +arm|arms|leg|hand,
    side of face|body, arm and leg|face, both +legs`,
  calf: `calf, calfs, ^ leg +is|has|swollen|hot|red, one|left|right +leg|legs, lower +leg, my +leg, behind knee, back +of +my|one|the +knee +is`,
  spine: `back, backs, spine, sciatica`,
  neck: `neck, necks, thyroid`,
  saddle: `groin, crotch, genitals, privates, private parts|area, saddle, perineum, between legs,
    inner thigh|thighs, bum, buttocks, butt, backside, down +there|below, undercarriage,
    when i wipe
    my +bits, nether, nethers, lady +bits|parts, where i sit
    bike|bicycle +seat +area|bit|region`,
  skin: `skin, skins, complexion, whites, fingertips, nails`,
  urine: `urine, pee, pees, peeing, peed, my|to|dark|no|of|in|any|i|leaking +wee, wee $, wee +is|has|was|looks|smells|since|in, wees, weeing, piss~, urinate~
    pass~ +water`,
  stool: `poo~, poos, poop, poops, pooping, pooped +out|blood|black|in|since|for, not +pooped, stools, my|black|tarry|pale|bloody|in +stool, stool +is|was|has|looks,
    faeces, feces, bowel movement|movements, bm, bms, motions, shit, number two|twos
    turd, turds, my +crap|dump|business
    back +passage, rectum, anus`,
} as const;

/** An ache in one of these is a reason to plan around it. */
export const JOINTS_AND_MUSCLES = {
  frame:
    eachOf(`knee knees kneecap hip hips shoulder shoulders wrist wrists elbow elbows ankle ankles
    heel heels toe toes thumb thumbs joint joints muscle muscles thigh thighs quads hamstring hamstrings
    glute glutes calves abs core biceps triceps`),
} as const;
