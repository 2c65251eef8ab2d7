import { eachOf } from '#core/language/phrases.ts';

const TOOK =
  'took|taken|injected|jabbed|dosed|used|had|did|done|gave|given|drew|drawn|dialled|dialed|swallowed|washed|put|administered';
const MANY =
  '9|10|11|12|14|15|16|18|20|24|25|28|30|32|40|50|60|ten|twelve|fifteen|twenty|thirty|forty|fifty|dozen';
const PILLS =
  'pills|tablets|capsules|painkillers|tylenol|paracetamol|ibuprofen|advil|aspirin|codeine|tramadol|sleeping|metformin';

/** A medicine is an everyday subject here. It is a warning sign only with too much, or the wrong taker. */
export const MEDICINES = {
  medicine: `${eachOf(`
    ozempic wegovy mounjaro zepbound rybelsus saxenda victoza trulicity semaglutide tirzepatide
    liraglutide retatrutide orforglipron sema tirz zep mj ozzy reta glp dose doses dosage dosing
    shot shots jab jabs injection injections inject~ pen pens kwikpen needle needles vial vials
    syringe mg ml medication medications medicine medicines meds med drug drugs pill
    pills tablet tablets capsule capsules prescription insulin metformin gliclazide glipizide
    jardiance statin statins levothyroxine thyroxine hrt antidepressant antidepressants sertraline
    antibiotic antibiotics steroids prednisone lisinopril ramipril amlodipine warfarin ibuprofen advil
    panadol calpol motrin excedrin nurofen naproxen aleve aspirin paracetamol tylenol acetaminophen codeine painkiller
    painkillers zofran ondansetron omeprazole gaviscon pepto imodium miralax senna laxative
    laxatives antacid antacids antihistamine antihistamines phentermine supplement supplements
    vitamin vitamins multivitamin b12 magnesium creatine collagen berberine probiotic probiotics
    electrolytes melatonin cbd vaccine contraception contraceptive cortisone amoxicillin
    penicillin doxycycline pepcid famotidine lansoprazole pantoprazole nexium prilosec rennies
    buscopan loperamide dulcolax colace metamucil fybogel movicol laxido lactulose psyllium
    cyclizine promethazine phenergan dramamine reglan gabapentin pregabalin tramadol diclofenac
    voltaren voltarol meloxicam celebrex amitriptyline citalopram fluoxetine prozac zoloft
    lexapro wellbutrin adderall xanax diazepam losartan metoprolol bisoprolol propranolol
    furosemide diuretic diuretics atorvastatin synthroid farxiga lantus eliquis apixaban
    benadryl sudafed nyquil lemsip viagra testosterone estrogen orlistat contrave biotin zinc
    turmeric ashwagandha peptide peptides cannabis edibles nicotine caffeine morphine oxycodone
    oxy oxycontin percocet vicodin hydrocodone fentanyl methadone valium ativan klonopin lorazepam
    benzos seroquel quetiapine lithium trazodone mirtazapine cocodamol sleepers opioids zopiclone ambien jabbed jabbing dosed pinned`)}
    #|many +units|clicks, birth control, beta blocker|blockers, this +stuff, pre +workout, anti sickness|nausea|inflammatories`,

  excess: `${TOOK} +double|triple, ${TOOK} .. twice|thrice, ${TOOK} .. wrong, ${TOOK} .. too +much|many|high|big|strong, ${TOOK} .. more +than +i|prescribed|my|the
    ${TOOK} .. #|two|three|four|five|several +times +today|this|in|by|what|the|because|and, ${TOOK} .. instead +of +#|my, ${TOOK} .. together, ${TOOK} .. at +once
    ${TOOK} .. whole|entire +vial|pen|bottle|lot|thing|packet|box|strip|month, ${TOOK} +an|a? +extra|second|another +dose|shot|jab|injection|pen, ${TOOK} .. two|three|2|3 +days +running|in
    ${TOOK} about|like|around|over|maybe|nearly? +${MANY} +of? +my|the|those? +${PILLS}
    by +mistake|accident, accidentally, mistakenly, mixed|muddled +up, misread, miscalculated, miscounted, misjudged, not realise~|realize~, only just? noticed|realised|realized
    all +went +in, both +went +in, meant|supposed to be +#, back +to +back, doubled +up
    did|took|injected|had +it +again, pressed|clicked|fired|pushed .. #|two|three|four|five +times
    ${TOOK}|downed|necked .. handful|fistful|packets|packs|boxes|bottles|strips, ${TOOK} +my +husband|husbands|wife|wifes|partner|partners|sister|sisters|friend|friends|mum|mums|mom|moms|daughter|daughters
    ${TOOK} .. instead +of +one|two|half|the, ${TOOK} +4|5|6|7|8|four|five|six|seven|eight|${MANY} +of +my|his|her|them|those|the, month|months|week|weeks +worth, in +one +go|hit|sitting, used|took|injected +it|them +all, all +the +way +round|up, right +round
    ${TOOK} .. on +top +of, and +all +my
    these|those|the|all +${MANY} +${PILLS}
    in +error, ${TOOK} +two|three|2|3 +times
    ${TOOK} +all +#|two|three|four|five, ${TOOK} .. strip|packet|bottle|box +of, sent|gave +me? +a +stronger, again +and +again, mistook, #|two|three|four|five|six|ten +times +the +strength|dose, works +out +#`,

  wrongTaker: `toddler|baby|child|kid|son|daughter|grandson|granddaughter|grandchild|grandbaby|nephew|niece|old|boy|girl .. swallowed|ate|eaten|chewed|chewing|sucked|sucking|licked|drank|pricked|injected|fired
    toddler|baby|child|kid|grandson|granddaughter|grandchild|grandbaby|old .. got|found|grabbed|took|had|playing|played .. my|the +pen|pens|pills|tablets|meds|needle|insulin|medication
    in +his|her +mouth
    found|caught +my +teenager|teen|son|daughter|kid|child|toddler|grandson|granddaughter +with
    girl|boy|lad|kid|son|daughter|child|toddler|grandson|granddaughter +found|got|grabbed +my|me .. pressed|pushed|stuck|jabbed|fired|clicked, pressed|pushed|stuck|fired +it +into|in +his|her
    teen|teenager|toddler|child|kid|grandson|granddaughter +has|have? +took|taken|used|injected +my|some|one`,
} as const;
