import type { Joint } from '#core/catalog/exercise.ts';

const joint: Record<Joint, string> = {
  knee: `knee, knees, kneecap, kneecaps, patella, back|backs of knee|knees`,
  hip: `hip, hips, pelvis`,
  back: `back, backs, my|bad|sore|lower|low|upper|mid|stiff|dodgy +back, spine, spinal, lumbar
    between shoulder +blades`,
  shoulder: `shoulder, shoulders, collarbone, collar bone, clavicle, back of shoulder`,
  wrist: `wrist, wrists, hand, hands, thumb, thumbs, finger, fingers, knuckles, elbow, elbows
    bend~|flex~ wrist|wrists|hand|hands +back`,
  neck: `neck, necks, back of neck
    tilt~|bend~|tip~|put head|neck +back`,
  ankle: `ankle, ankles, foot, feet, heel, heels, toe, toes, arches, back of heel|ankle
    midfoot, forefoot, hindfoot, instep, soles`,
};

/** Conditions, operations and abbreviations that name their joint. */
const jointTrouble: Record<Joint, string> = {
  knee: `acl, mcl, pcl, lcl, meniscus, menisci, meniscal, meniscectomy, tkr, tkrs, tka, pkr, pfps,
    patellar, patellofemoral, chondromalacia, baker|bakers cyst, osgood, it +band, itb, itbs,
    iliotibial, gonarthrosis, cannot kneel, kneeling hurts|painful, hurts to kneel
    plica, pes anserine, tibial plateau, ukr
    no +acl|meniscus +in|left`,
  hip: `thr, tha, trochanteric, trochanter, gtps, fai, femoroacetabular, acetabular, coxarthrosis,
    piriformis, gluteal tendinopathy|tendonitis, groin strain|pull|injury, pulled|strained groin,
    femur, femoral, neck of femur, femoral neck, perthes, spd, pelvic girdle`,
  back: `sciatica, sciatic, lumbago, lbp, clbp, backache, backpain, scoliosis, kyphosis, lordosis,
    spondylolisthesis, spondylolysis, spondylitis, ankylosing, axspa, sacroiliac, sacroiliitis,
    si joint|joints, sij, sacrum, coccyx, tailbone, coccydynia, thoracic, lumbosacral,
    l1|l2|l3|l4|l5|s1|t7|t8|t9|t10|t11|t12, microdiscectomy, spina bifida
    spondy, tlif, alif, plif, harrington, pars defect`,
  shoulder: `rotator, rotator|rotary|rotor cuff|cup, cuff tear|repair, rtc, rc tear|repair, slap tear|lesion|repair,
    capsulitis, subacromial, supraspinatus, infraspinatus, ac joint, acromioclavicular, glenohumeral,
    bankart, scapula, bicep|biceps tendon|tendonitis|tendinitis|tear,
    cannot|hurts|hard|trouble|painful|struggle|difficulty .. raise~|lift~|reach~|get .. arm|arms|overhead,
    cannot|hurts|hard|trouble|painful|struggle|difficulty .. reach~|lift~ .. above|behind|over|up
    reach~ .. shelf|shelves|cupboard|cupboards, reaching up|overhead|behind .. hurts|painful|hard, arm|arms .. not .. go|lift|raise .. above|up|past|higher, cannot .. bra|hair
    rcr, tsa, limited|reduced|restricted range|movement|mobility|reach .. arm|arms, arm|arms .. behind my back`,
  wrist: `carpal, carpel, cts, tfcc, quervain, quervains, dequervains, scaphoid, colles, ganglion,
    distal radius, dupuytren, dupuytrens, cmc, rsi, epicondylitis, cannot|weak|poor grip
    trigger finger|thumb, tenosynovitis, kienbock
    carpal|carpel|cubital +tunnel`,
  neck: `cervical, whiplash, acdf, torticollis, cervicalgia, cervicogenic, c1|c2|c3|c4|c5|c6|c7,
    cervical +spine|spinal, cannot|hurts to? turn head
    cannot|hurts|hard to? look over shoulder, cannot|hurts|hard to? look +up
    cervical .. spine, c +spine`,
  ankle: `plantar, fasciitis, planter, achilles, bunion, bunions, bunionectomy, neuroma, metatarsal,
    metatarsalgia, hallux, hammertoe, charcot, peroneal, tibial tendon, pttd, atfl, lisfranc, tarsal,
    shin splints, sesamoiditis, calcaneal, subtalar, pf
    flatfoot, fallen arches, overpronation, cuboid, navicular, talus`,
};

/** These belong to the joint that is named beside them, or else to their usual one. */
const looseTrouble: Partial<Record<Joint, string>> = {
  back: `disc, discs, disk, disks, herniation, stenosis, spondylosis, ddd, laminectomy, discectomy,
    vertebra, vertebrae, vertebral, facet, radiculopathy, compression fracture|fractures`,
  shoulder: `impingement`,
  hip: `labrum, labral, dysplasia`,
  knee: `cartilage`,
  ankle: `gout`,
};

export const JOINT_WORDS = {
  joint,
  jointTrouble,
  looseTrouble,

  /** The same words in other senses. */
  noJoint: `get|gets|getting|got|come|comes|coming|came|go|going|went|am|be|is|are +back
    ease~|bounce~|cut~|scale~|dial~|pull|hold~|held|set|bring~|put|creep~|build~|start~|step|welcome +back
    me|it|things|way|years|months|weeks|while|ages|energy|finally|day +back, back +into|from|again|home|then
    back +to +back, back +to|at|on|in|after|off, back +up, ^ back +and +forth, back +of, back +garden|yard|door|room
    lie|lying|lay|laying|flat down? +on +my +back, my +energy|strength|mojo|fitness|life|appetite +back
    on|off +my +feet, on +foot, #|five|six +foot|feet, to|at|on +hand, other +hand, hands +full|down
    give me a hand, second +hand, fingers +crossed, thumbs +up, head to toe, top to toe, on +my +toes
    touch~ +my +toes, a +real|right|total|royal? +pain +in +the +neck, cervical +cancer|smear|screening
    i|to +shoulder, shoulder to cry, hip +hop, knee +deep, neck of the woods, up to my neck, best foot, foot the bill, on the back foot, back +burner, laid +back, find~ my feet, hand +weights, two left feet
    back +later|soon|tomorrow
    look~ over my shoulder, behind +my +back, ^ back +in +#
    is +my +achilles +heel
    joined at the hip, shoot from the hip, cold +shoulder, chip on my shoulder, weight off my shoulders, on +my +shoulders $, neck and neck, stick~ my neck out, bees knees, knee +jerk, on +my +knees +with, put~ my feet up, drag~ my feet|heels, dig~ my heels, cold +feet, head over heels, hands +are +full|tied, elbow +grease|room, back +to +basics|square, get off my back, rod for my own back, slap on the wrist, too old to be hip
    bend|bends|lean|leaning|look|looking|way|head|pay|give|take|call|went|turn +back, back +out +of|the
    footy, footie`,

  problem: `problem, problems, issue, issues, probs, trouble, troubles, pain, pains, injury,
    injuries, wrong, complaints, bother, concerns, limits, limitations, restrictions`,

  ailing: `bad, sore, hurt~, ache~, achy, achey, painful, pain, pains, dodgy, dicky, gammy, bum +knee|hip|shoulder|ankle, wonky,
    creaky, creak~, cranky, grumpy, grumble~, niggle~, niggly, twinge~, tender, weak, stiff, tight,
    play~|act~|flare~|seize~ up, flare~, bother~, complain~, protest~, arthritis, arthritic,
    osteoarthritis, oa, ra, bursitis, tendonitis, tendinitis, frozen, tweak~, sprain~, strain~,
    twisted, rolled, pulled, wrenched, jarred, crick, cricked, injured, injury, torn, wrecked, shot,
    knackered, ruined, busted, buggered, killing, murder, problem, problems, issue, issues, trouble,
    gyp, jip, grief, iffy, unhappy, angry, delicate, sensitive, fragile, temperamental, unstable,
    bone on bone, goes|gives|went|gave out|way, click~, grind~, lock~, hate|hates, moaning, slept|lay|lain .. wrong|funny|awkwardly,
    not ok|good|great|fine|happy|right|healed|brilliant, not +like|love|thank|having, moan~, sulk~, cannot take|handle|cope
    throb~, crampy, dull, screaming, cross, upset, irritated, aggravated, inflamed, rubbish, crap, terrible, awful, bust, duff, dodge
    doms, fried, toast, tired, done +in
    splint, brace, sling, strapped, bandaged, taped, boot, cast, out of action, recovering, mend, healing, tetchy, touchy, fussy, pinchy, crunchy, clicky, gripe~, yelling, barking, talking to me, the hump
    complaint, on strike, mutiny, not my friend
    bug~ +me, tech +neck, fussing, hollering, acting +ugly, giving me fits, jacked +up, messed +up, tore +up, out of whack, crook, stove +up
    at +me, giving +out, banjaxed, stuffed, cactus, gowping, louping
    struggle~ +with
    rubbing`,

  hedge: `mostly, nearly, almost, usually, ish, most days, never|not fully|quite|properly|completely? healed|recovered
    never +did|has
    until, unless, as long as, provided, except +when|for|on|if, fine|ok +if|when`,

  someoneElse: `husband|wife|partner|mum|mom|dad|mother|father|sister|brother|son|daughter|dog +has|had|with, run~ in family, family +history
    friend|sister|daughter|wife|niece|colleague|neighbour|neighbor|dog|cat +is +pregnant|expecting, his|her +hip|knee|back|shoulder|heart|surgery|operation`,

  replaced: `replaced, replacement, replacements, fused, fusion, artificial, titanium, new +hip|knee|hips|knees`,

  sound: `fine, ok, good, great, alright, all +right, healthy, strong, perfect, grand, normal, survived,
    solid, unaffected, no problem|problems|issue|issues|trouble|bother, not a? problem|issue, not hurt~|bother~|sore
    behaving, settled, better $, happy $
    never|not give~|given|gave|cause~ .. bother|trouble|problem|problems|grief|issues, never bother~|hurt|complain~, never been .. problem|issue, hold~ up, bulletproof, tip top, spot on, work|works +well, in good .. shape|nick|order, pain free
    only .. not hurt~|ache~
    in .. good shape|nick|order|condition`,

  sturdy: `^ strong|healthy`,

  recovered: `healed, fully|completely|totally|all|has|have|now +recovered, resolved, cleared up,
    fine|ok|good|great|alright|better|gone|sorted|fixed|perfect|normal +now|again|nowadays|today,
    fine|ok|good|great these days, all +better, good as new, back to normal, pain free, not anymore $,
    no problem|problems|issue|issues|trouble|pain|bother .. now|since|anymore, long +gone, went away,
    not|never bother~|hurt~ .. anymore|now|since|years, no longer .. problem|issue|hurts|bothers, 100 percent +now
    ^ gone, is|has|have|all +gone $, cured, sorted +itself, behind me
    never bother~|troubles|hurts +me? $, not bother~ me $, fixed|sorted|cured +it|that, no lasting|ongoing|lingering, full recovery, ^ no problem|problems|issue|issues|trouble +with +it, ^ totally|completely|perfectly +fine $
    mended, knitted, is +history
    nothing|fine|ok|good|none +since, not +since $, never came|come back, never returned
    good as gold, right as rain, fighting fit
    ^ not +now $, but +it|they +is|are +fine|ok $`,
} as const;
