import { eachOf } from '#core/language/phrases.ts';

const SHOT = 'dose|doses|shot|shots|jab|jabs|injection|injections|pen|meds|medication';

const BRAND =
  'ozempic|wegovy|mounjaro|zepbound|rybelsus|saxenda|semaglutide|tirzepatide|sema|tirz|zep|mj';

export const MEDICAL_WORDS = {
  /** Members mention these in passing all the time. They are medical only in a question. */
  medicine: `${eachOf(`
    ozempic wegovy mounjaro zepbound rybelsus saxenda victoza trulicity semaglutide tirzepatide
    liraglutide retatrutide orforglipron sema tirz zep mj ozzy reta glp dose doses dosage dosing
    shot shots jab jabs injection injections inject~ pen pens kwikpen needle needles vial vials
    syringe mg ml clicks medication medications medicine medicines meds med drug drugs pill
    pills tablet tablets prescription insulin metformin gliclazide glipizide jardiance statin
    statins levothyroxine thyroxine hrt antidepressant antidepressants sertraline antibiotic
    antibiotics steroids prednisone lisinopril ramipril amlodipine warfarin ibuprofen advil
    nurofen naproxen aleve aspirin paracetamol tylenol acetaminophen codeine painkiller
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
    turmeric ashwagandha peptide peptides cannabis edibles nicotine caffeine
    jabbed jabbing dosed pinned`)},
    birth control, beta blocker|blockers, this +stuff, pre +workout, anti sickness|nausea|inflammatories`,

  /** The usual reason to name the medicine in a request. */
  injectionDay: `${SHOT} +day|night|yesterday|today|tonight|tomorrow|last|this|on|later, ${SHOT} +was +yesterday|today|last|this|on, after|post|from|since|before .. ${SHOT}
    where i injected, went|moved|gone up .. ${SHOT}, new|higher|next +${SHOT}
    took|had|did|done|take|do|doing|taking +my|the +weekly|first|morning? +${SHOT}|${BRAND} $
    ${BRAND} +day|yesterday|today|tonight|last|this|week|burps|nausea|fatigue|tiredness|butt|face|has|is|makes|journey, on|of|started|starting|thanks|to|after|from|since +the|my? +${BRAND}|meds|jabs|shots
    injected|jabbed|inject +yesterday|today|tonight|last|this|on|tomorrow, on|to +# +mg, ^ # +mg, ${SHOT} +increase|change|went|wiped|knocked|kicking|hangover|slump|fatigue|blues|nausea|done|taken|site|makes|making|leaves
    ${SHOT} +has|is|are|have +wiped|knocked|left|made|making|kicking|got|me|flattened|zapped, upped|increased my ${SHOT}
    ${SHOT} +went|gone +up
    after|from|since +the|my +needle, needle +day|done`,

  /** The same: medical in a question, and otherwise small talk. */
  healthTopic: `${eachOf(`
    alcohol wine booze fasting keto carbs calories calorie macros protein diet fibre fiber
    appetite cholesterol thyroid kidney kidneys liver pancreas gallbladder fertility menopause
    periods libido insomnia arthritis anesthesia anaesthetic colonoscopy surgery operation
    plateau plateaued stall stalled mole moles wart cyst cataract cataracts ulcer ulcers piles
    hemorrhoids haemorrhoids thrush uti shingles eczema psoriasis acne gout acid ferritin
    triglycerides hormones hormone cortisol potassium sodium platelets biopsy scan ultrasound
    endoscopy mammogram sedation anaesthetist anesthesiologist surgeon specialist consultant
    endocrinologist pharmacist prescriber taper~ withdrawal tolerance metabolism bmi deficit
    sugar salt hydration gluten dairy vegan detox cleanse tendon ligament cartilage pregnancy
    miscarriage sperm erectile diagnosis treatment remedy remedies cure dangerous harmful
    damage~ addictive`)}, side effect|effects|affects, food noise, blood pressure|sugar|sugars,
    i +eat|drink|fast, to +eat|drink, be +eating|drinking, not +losing, stopped +losing|working, muscle loss, loose skin
    while|whilst|am|being +on +this|it|these, on +this $, giving birth, cider vinegar, losing +weight, weight +loss, only +eat|eating`,

  /** Medical however it is put. */
  medicalMatter: `miss~|skip~|forgot|forgotten|forget|delay~|split~|double~|halve~ to? take|do? this|last|next|week|weeks? week|weeks? ${SHOT}
    forgot to inject, ${SHOT} .. days|day late|early, late .. ${SHOT} .. take, microdose~, titrate~, titration, reconstitute~
    should|can|shall|when|to|do|could i? increase|up|raise|lower|reduce|decrease|change|stop|pause|quit|restart|stretch ${SHOT}|dosage|taking|insulin
    should|can|shall|when|ready|time .. go|move|step|going|moving +up|down +to +#, should|shall i go|move|stay up|down|on
    max|maximum|right|correct|best|starting|maintenance|what|which|equivalent|lowest|highest +dose|dosage
    how many units|clicks|mg, come|coming|wean~|taper~|get|getting +off .. ${SHOT}|stuff|ozempic|wegovy|mounjaro|zepbound
    what .. +take|use +for, something|anything|remedy|remedies|tips|cure|helps|help|advice|recommend|suggest|good|best|works for|with|on nausea|constipation|diarrhea|heartburn|reflux|burps|bloating|headaches|sickness
    how .. stop|treat|cure|fix|ease|relieve|rid|manage|deal|reduce .. nausea|constipation|diarrhea|heartburn|reflux|burps|bloating|headaches|sickness|pain|sick
    interact~, interaction, interactions, diagnose, a1c, hba, enzymes, lipase, egfr, creatinine, tsh, bloodwork, labs, bloods, mri, x +ray, xray, ecg, ekg
    blood|lab|test|scan +test|tests|work|results|result, hair +is|has? +been|started|keeps? +loss|falling|thinning|shedding|coming, losing hair
    breastfeed~, breast feeding, trying to|for conceive|baby, ttc, ivf, missed|late +my? +period, period +is +late, positive +test
    pen|pens|vial .. fridge|frozen|froze|expired|cloudy|leaked|warm|car|jammed|overnight, left .. pen +out, compounded
    injection|jab|shot +site .. red|itchy|lump|sore|swollen|bruise|bruised|hot, lump|bruise|bump|redness|rash|patch|welt .. injected|injection|jab|site
    how many|much calories|protein|carbs|fibre|fiber, meal|diet|eating plan, what|foods should|can|to i? eat, do|could|might +i +have +diabetes|cancer|gallstones|arthritis
    should|need|do .. see|call|tell|ring doctor|gp|dr|physio|nurse|someone, is|could it|this|that be? torn|broken|infected|serious|sprained|arthritis
    safe|ok|allowed|cleared .. exercise|train|lift|workout|work .. after .. surgery|operation|op|replacement
    can|ok|could|should i|to move|change|switch|shift .. injection|shot|jab|dose +day
    do you think i|it|this|my
    restart~|resume|start~|stay~|go|going|back|jump|drop back? at|on|to +2.5|7.5|12.5|0.25|0.5|1.7|2.4, can|should +i +restart, shortage
    any problem|problems|issue|issues|risk|danger with .. ${SHOT}, stretch|space~|spread it|them|doses|shots .. every|out .. days|weeks
    side +effect|effects|affect|affects .. less|fewer|worse|long|normal, less|fewer|worse side +effects|affects
    can|could|should|ok i|to move|take|do|have|bring|push .. ${SHOT} .. early|earlier|late|later|forward|back|tonight|morning
    miss~|skip~ .. week|weeks|month|days of .. ${SHOT}|ozempic|wegovy|mounjaro|zepbound, could|might|am i be? anemic|anaemic|diabetic|pregnant|dehydrated|deficient|allergic|intolerant|resistant|depressed
    is +2.5|5|7.5|10|12.5|15|0.25|0.5|1|1.7|2.4 mg? too|enough|ok|safe|high|low, mess|interfere|clash|react|conflict with .. ${SHOT}|ozempic|wegovy|mounjaro|zepbound, cut|reduce|avoid|lessen|minimise|minimize|manage .. side +effects
    deficiency, deficient, non +responder
    leave|stay|out .. system, half +life, type +1|2|one|two .. use|take, i +take|inject +it|this|mine, it|meds|medication|jab|jabs|shots stopped +working, ice or heat, heat or ice, should i ice|strap|tape|brace
    what +is? +causing|causes|wrong, is +that|this|it +the|from|because .. ${SHOT}|ozempic|wegovy|mounjaro|zepbound, reflux|heartburn|nausea|constipation|constipated|diarrhea .. what .. do|take|help|helps
    get~ it|this|that? checked|looked|seen, should|can|do|could i take .. for, should|can|do|could|shall i +just? +skip|miss|hold|pause +a|the|my|this +week|${SHOT}|wegovy|ozempic|mounjaro|zepbound
    do|should|can|shall i stay put, or +go|move +up $, from +2.5|0.25|0.5|7.5|1.7 .. to, can|could|should +i .. to +7.5|12.5|1.7|2.4, pass|get|go into .. milk, nursing .. baby|old, need|needs changing|adjusting|increasing|lowering|reviewing
    ferritin|cholesterol|ldl|hdl|triglycerides|potassium|b12|alt|ast|iron|vitamin .. #|high|low, is it .. or .. tell, how .. tell if|whether, long +term +effects|use|risks|safety, rest of my life, regain
    it start~ to? work|working, kick +in $, wear|wears|wearing +off, gain~|put~ it|weight all? back, go|move|jump|step up|down? from +2.5|5|7.5|10|12.5 +to +5|7.5|10|12.5|15 mg? $
    ${SHOT}|vial .. expire~|bubble|bubbles|broken|faulty|stuck|dropped, bubble|bubbles .. pen|syringe|vial, donate|give +blood, losing .. too fast|quickly|slowly|much, need .. cpap|inhaler
    omeprazole|ibuprofen|tylenol|paracetamol|ozempic|wegovy|mounjaro|zepbound|miralax|senna|sema|tirz|tablets|pills +or
    can|should|could i .. every other week, going|go|moving|move +up +every, half +went +in, needle bent|broke|snapped
    refill, refills, write|get|give|need me? prescription|script, prior +auth|authorization, still +good|ok|safe +to +use|inject|take, start +back +at +#, left .. ${BRAND}|pen|pens .. car|out|sun|counter
    time|ready to bump|go|move|increase up? to +7.5|12.5|1.7|2.4
    doctor|gp|dr|surgeon|cardiologist|consultant|nurse|midwife|physio .. not to exercise|work|train, doctor|gp|dr|surgeon|cardiologist|consultant|nurse|midwife .. no +exercise, doctor|gp|dr|surgeon|cardiologist|consultant|nurse|midwife .. to +rest $, bed +rest
    can|should|may +i +take +half, ok|alright|safe to skip|miss +a +week|dose, drop|go|step back? down +a +dose
    anything|something i can take for, pen .. between +us, split|share +a|one|the +pen`,

  asksIfSafe: `is +it|this|that safe|normal|dangerous|harmful|healthy|unhealthy|serious|risky, is +it|this|that +bad, should i worry|worried|concerned, safer, safest, too +soon +to|after, how soon after
    is|are .. week|month|day too much|many|fast|little|low|few
    ^ is|are .. safe, when can i .. again`,

  /** Asking for a judgement, as opposed to asking for a workout. */
  seeksAdvice: `should +i, is +it|this|that safe|ok|normal|bad|dangerous|alright|common|true|fine, safe +to|with|for|while, normal $
    ok|alright +to|with|if, can|could|may +i +still? +take|drink|eat|mix|inject|fast|stop|combine|drive, do +i +need, am i allowed
    worried|worry|concerned, what .. mean|means, advice, advise, what causes|causing, how long .. last, wondering if|whether, thinking of|about
    how many|much .. can|should|do +i
    together
    ^ do|shall|must +i, do +i +hold|stop|take|stay|have, what +should, will .. damage|harm|affect|hurt, is +it +worth
    ^ best|tips|remedy|remedies, home remedy|remedies, any +good|tips|ideas|thoughts, anything i need|should, thoughts $, ^ advice, vs, versus`,
} as const;
