import type { Joint } from '#core/catalog/exercise.ts';

const joint: Record<Joint, string> = {
  knee: `knee, knees, kneecap, kneecaps, patella, back|backs of knee|knees
    patellas, kneejoint`,
  hip: `hip, hips, pelvis`,
  back: `back, backs, my|bad|sore|lower|low|upper|mid|stiff|dodgy +back, spine, spinal, lumbar
    between shoulder +blades`,
  shoulder: `shoulder, shoulders, collarbone, collar bone, clavicle, back of shoulder`,
  wrist: `wrist, wrists, hand, hands, thumb, thumbs, finger, fingers, knuckles, elbow, elbows
    bend~|flex~ wrist|wrists|hand|hands +back`,
  neck: `neck, necks, back of neck
    tilt~|bend~|tip~|put head|neck +back`,
  ankle: `ankle, ankles, foot, feet, heel, heels, toe, toes, arches, back of heel|ankle|foot
    midfoot, forefoot, hindfoot, instep, soles`,
};

/** Conditions, operations and abbreviations that name their joint. */
const jointTrouble: Record<Joint, string> = {
  knee: `acl, mcl, pcl, lcl, meniscus, menisci, meniscal, meniscectomy, tkr, tkrs, tka, pkr, pfps,
    patellar, patellofemoral, chondromalacia, baker|bakers cyst, osgood, it +band, itb, itbs,
    iliotibial, gonarthrosis, cannot kneel, kneeling hurts|painful, hurts to kneel
    plica, pes anserine, tibial plateau, ukr
    no +acl|meniscus +in|left
    osteochondritis, runners|jumpers|housemaids +knee, quadriceps|quad +tendon, cruciate, collateral +ligament, mpfl, uka, tto, hto, tibial +osteotomy, genu, knock +kneed, bow +legged, popliteal, prepatellar, fat +pad +impingement, koa, unicompartmental
    cannot|not|hurts|painful|hard|difficult|trouble|struggle to? +kneel|kneeling, kneeling +is +out|hard|impossible|agony|difficult`,
  hip: `thr, tha, trochanteric, trochanter, gtps, fai, femoroacetabular, acetabular, coxarthrosis,
    piriformis, gluteal tendinopathy|tendonitis, groin strain|pull|injury, pulled|strained groin,
    femur, femoral, neck of femur, femoral neck, perthes, spd, pelvic girdle
    avn, avascular, osteonecrosis, psoas, iliopsoas, cam +lesion|impingement, pincer, pao, bhr, ischial, osteitis +pubis, pubic +symphysis, symphysis, sufe, scfe, ddh, glute|gluteus|gluteal +medius|med|tear|tendon, meralgia, nof, groin +pain, hemiarthroplasty`,
  back: `sciatica, sciatic, lumbago, lbp, clbp, backache, backpain, scoliosis, kyphosis, lordosis,
    spondylolisthesis, spondylolysis, spondylitis, ankylosing, axspa, sacroiliac, sacroiliitis,
    si joint|joints, sij, sacrum, coccyx, tailbone, coccydynia, thoracic, lumbosacral,
    l1|l2|l3|l4|l5|s1|t7|t8|t9|t10|t11|t12, microdiscectomy, spina bifida
    spondy, tlif, alif, plif, harrington, pars defect
    l4l5, l5s1, sciatic +nerve, cauda, scheuermann, scheuermanns, kyphoplasty, vertebroplasty, xlif, sacral, sacroiliac, spondyloarthritis, spondyloarthropathy, retrolisthesis, anterolisthesis, annular +tear, schmorl, bertolotti, ql, quadratus, erector, swayback, hunchback, dowager, dowagers, t1|t3|t4|t5|t6 +fracture|vertebra|disc, fbss, lss`,
  shoulder: `rotator, rotator|rotary|rotor cuff|cup, cuff tear|repair, rtc, rc tear|repair, slap tear|lesion|repair,
    capsulitis, subacromial, supraspinatus, infraspinatus, ac joint, acromioclavicular, glenohumeral,
    bankart, scapula, bicep|biceps tendon|tendonitis|tendinitis|tear,
    cannot|hurts|hard|trouble|painful|struggle|difficulty .. raise~|lift~|reach~|get .. arm|arms|overhead,
    cannot|hurts|hard|trouble|painful|struggle|difficulty .. reach~|lift~ .. above|behind|over|up
    reach~ .. shelf|shelves|cupboard|cupboards, reaching up|overhead|behind .. hurts|painful|hard, arm|arms .. not .. go|lift|raise .. above|up|past|higher, cannot .. bra|hair
    rcr, tsa, limited|reduced|restricted range|movement|mobility|reach .. arm|arms, arm|arms .. behind my back
    calcific, subscapularis, teres, deltoid +tear|strain|injury, acromion, acromioplasty, latarjet, hill +sachs, rtsa, sc +joint, scapular, winged, humerus, humeral, tenodesis, thoracic +outlet, cuff +problem|problems|injury|issues|surgery|tendinopathy, cannot .. bra +up|strap
    cannot|hurts|hard|trouble|painful|struggle|difficulty .. wash~|brush~|dry~|comb~ +my +hair, cannot|hurts|hard|struggle .. peg~|hang~ .. washing, overhead .. hurts|painful|pinches|aggravates
    labrum|labral .. pitching|throwing|swimming|arm|tennis`,
  wrist: `carpal, carpel, cts, tfcc, quervain, quervains, dequervains, scaphoid, colles, ganglion,
    distal radius, dupuytren, dupuytrens, cmc, rsi, epicondylitis, cannot|weak|poor grip
    trigger finger|thumb, tenosynovitis, kienbock
    carpal|carpel|cubital +tunnel
    scapholunate, lunate, triquetral, smith|smiths|barton|bartons +fracture, ulnar, median +nerve, basal +joint, trapeziectomy, mallet +finger, gamekeeper, skiers +thumb, intersection +syndrome, carple, ctr, olecranon, radial +head, forearm +fracture|pain|injury, grip +is? +weak|poor|bad|gone|rubbish, cannot|hard|struggle .. open~ jars`,
  neck: `cervical, whiplash, acdf, torticollis, cervicalgia, cervicogenic, c1|c2|c3|c4|c5|c6|c7,
    cervical +spine|spinal, cannot|hurts to? turn head
    cannot|hurts|hard to? look over shoulder, cannot|hurts|hard to? look +up
    cervical .. spine, c +spine
    c5c6, c6c7, wry +neck, wryneck, atlantoaxial, chiari, occipital, myelopathy, foraminotomy, cannot|hard|hurts|painful|difficult to? turn~|tilt~|move~ +my +head`,
  ankle: `plantar, fasciitis, planter, achilles, bunion, bunions, bunionectomy, neuroma, metatarsal,
    metatarsalgia, hallux, hammertoe, charcot, peroneal, tibial tendon, pttd, atfl, lisfranc, tarsal,
    shin splints, sesamoiditis, calcaneal, subtalar, pf
    flatfoot, fallen arches, overpronation, cuboid, navicular, talus
    haglund, haglunds, sever|severs +disease, tailors +bunion, turf +toe, claw +toes, pes +planus|cavus, clubfoot, talipes, syndesmosis, brostrom, malleolus, malleolar, trimalleolar, bimalleolar, weber +a|b|c, pott|potts|jones +fracture, fibula, tibialis, calcaneus, sinus +tarsi, freiberg, fashitis, faciitis, fascitis, fasciopathy, plantars, mortons, morton, corns, dropfoot, podagra, cankle`,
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
    footy, footie
    down .. leg +to|into +my|the +foot|toes|ankle|knee|heel, on +my +feet +all, elbow|knee|pain|sciatica|it +is? +back +again $
    hands +on, thought +it +was +my +hip|back|knee|shoulder|neck|ankle|wrist
    and +back +is +more
    lot|much|world +on +my +shoulders`,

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
    rubbing
    diva, not +playing +ball, playing +silly, misbehaving, kicking +off, being +a +pain|nuisance|brat|nightmare, having +a +moment|day|strop|tantrum|moan, throwing +a +fit|tantrum|wobbly, flaring, cricky, twingy, twingey, grouchy, stroppy, ropey, wobbly +knee|knees|ankle|ankles, shot +to, worn +out|down, wear +and +tear, degenerative, damaged, dislocate~, unreliable, suffers, a +mess, kaput, toast, trashed, hate +me, nagging, on +the +blink|fritz
    giving +off|up|me +gyp|grief|hell|trouble? $, giving +off
    impinged, pinched, trapped, locked, jammed, tweaky, twanged, pinged, out +again
    turned +my? +ankle
    paining`,

  hedge: `mostly, nearly, almost, usually, ish, most days, never|not fully|quite|properly|completely? healed|recovered
    never +did|has
    until, unless, as long as, provided, except +when|for|on|if, fine|ok +if|when
    never|not fully|quite|properly|completely|really? cleared|resolved|settled|went|gone|mended|right`,

  someoneElse: `husband|wife|partner|mum|mom|dad|mother|father|sister|brother|son|daughter|dog +has|had|with, run~ in family, family +history
    friend|sister|daughter|wife|niece|colleague|neighbour|neighbor|dog|cat +is +pregnant|expecting, his|her +hip|knee|back|shoulder|heart|surgery|operation
    husband|wife|partner|mum|mom|dad|mother|father|sister|brother|son|daughter +who`,

  replaced: `replaced, replacement, replacements, fused, fusion, artificial, titanium, new +hip|knee|hips|knees, resurfaced, resurfacing, bionic, prosthetic`,

  sound: `fine, ok, good, great, alright, all +right, healthy, strong, perfect, grand, normal, survived,
    solid, unaffected, no problem|problems|issue|issues|trouble|bother, not a? problem|issue, not hurt~|bother~|sore
    behaving, settled, better $, happy $
    never|not give~|given|gave|cause~ .. bother|trouble|problem|problems|grief|issues, never bother~|hurt|complain~, never been .. problem|issue, hold~ up, bulletproof, tip top, spot on, work|works +well, in good .. shape|nick|order, pain free
    only .. not hurt~|ache~
    in .. good shape|nick|order|condition
    sound $, dandy, sturdy, reliable, excellent, brilliant, problem +free, trouble +free, fab
    wonderful, marvellous, marvelous, terrific, fantastic, superb, lovely, amazing, tickety +boo
    not +too|that|so? +bad, cannot +complain
    faithful, one +thing +that +works, not +the +trouble|problem|issue`,

  exception: `everything|all|nothing|none +but|except|bar|besides +my|the|a?, apart|aside +from +my|the|a?, other +than +my|the|a?
    not +say|call +my|the`,

  sturdy: `^ strong|healthy
    cannot +complain +about +my|the, no +complaints +about|from|with +my|the`,

  recovered: `healed, fully|completely|totally|all|has|have|now +recovered, ancient|past +history, all +in +the +past, resolved, cleared up,
    fine|ok|good|great|alright|better|gone|sorted|fixed|perfect|normal +now|again|nowadays|today,
    fine|ok|good|great these days, all +better, good as new, back to normal, pain free, not anymore $,
    no problem|problems|issue|issues|trouble|pain|bother .. now|since|anymore, long +gone, went away,
    not|never bother~|hurt~ .. anymore|now|since|years, no longer .. problem|issue|hurts|bothers, 100 percent +now
    ^ gone, is|has|have +gone $, cured, sorted +itself, is|all|well +behind +me
    never bother~|troubles|hurts +me? $, not bother~ me $, fixed|sorted|cured +it|that, no lasting|ongoing|lingering, full recovery, ^ no problem|problems|issue|issues|trouble +with +it, ^ totally|completely|perfectly +fine $
    mended, knitted, is +history
    nothing|fine|ok|good|none +since, not +since $, never came|come back, never returned
    good as gold, right as rain, fighting fit
    ^ not +now $, but +it|they +is|are +fine|ok $
    ^ now +fine|ok|good|sorted|better $
    not +for|in +years|ages|decades $, years +since
    came|come +good|right, now +no +more, not +any +more $
    thing +of +the +past
    thawed, full +movement|range|use, sweet +now
    never +think +about +it|them`,
} as const;
