import { eachOf } from '#core/language/phrases.ts';

const SHOT = 'dose|doses|shot|shots|jab|jabs|injection|injections|pen|meds|medication';

const BRAND =
  'ozempic|wegovy|mounjaro|zepbound|rybelsus|saxenda|semaglutide|tirzepatide|sema|tirz|zep|mj';

export const MEDICAL_WORDS = {
  /** Here, an unexplained "it" is the medicine. */
  unnamedMedicine: `on +it|this|these|them $, on +it|this|these +forever|long|for|if|while|and|at|so, inject~|stop~|restart~|buy|buying|prescribe~ +it|mine|his|hers|them|these, take|taking|took|taken +it|mine|his|hers|them|these $
    take|taking|took|taken +it|mine|his|hers|them|these +with|at|in|every|a|early|late|if|while|when|before|after|on|for|now|today|tonight|twice|again|and|or
    use|using|start~|skip~ +it|mine
    does|will|can|could|would +it|this|they|these +affect|cause|make|damage|harm|lower|raise|interfere|interact|stop|give|cure|reduce|increase|mess|wear|work
    since +starting|i +started? $, come|coming +off +it|this|them, go|going|move|moving +up +early|again|yet|next|now|sooner|a? $, ok|safe|suitable +for +over|under|people|someone|diabetics|teens|kids|men|women, interfere~, raise|up|increase +it $
    2.5|7.5|12.5|0.25|1.7|2.4, take +a|an|some .. with +it $, stick +it`,

  /** The usual reason to name the medicine in a request. */
  injectionDay: `${SHOT} +day|night|yesterday|today|tonight|tomorrow|last|this|on|later, ${SHOT} +was +yesterday|today|last|this|on, after|post|from|since|before .. ${SHOT}
    where i injected, went|moved|gone up .. ${SHOT}, new|higher|next +${SHOT}
    took|had|did|done|take|do|doing|taking +my|the +weekly|first|morning? +${SHOT}|${BRAND} $
    ${BRAND} +day|yesterday|today|tonight|last|this|week|burps|nausea|fatigue|tiredness|butt|face|has|makes|journey, ${BRAND} +is +kicking|making|wiping|working|knocking, on|of|started|starting|thanks|to|after|from|since +the|my? +${BRAND}|meds|jabs|shots
    injected|jabbed|inject +yesterday|today|tonight|last|this|on|tomorrow, on|to +# +mg, ^ # +mg, ${SHOT} +increase|change|went|wiped|knocked|kicking|hangover|slump|fatigue|blues|nausea|done|taken|site|makes|making|leaves
    ${SHOT} +has|is|are|have +wiped|knocked|left|made|making|kicking|got|me|flattened|zapped, upped|increased my ${SHOT}
    ${SHOT} +went|gone +up
    after|from|since +the|my +needle, needle +day|done`,

  /** Like a medicine, these are medical in a question, and otherwise small talk. */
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
    damage~ addictive
    prescribe~ prescribed pharmacy chemist cardiologist dermatologist gastroenterologist
    rheumatologist oncologist gynaecologist gynecologist urologist neurologist disease
    disorder syndrome condition conditions tumour tumor cancer diabetes prediabetes
    hypertension hernia gastritis reflux indigestion queasiness nausea constipation diarrhea
    burps wind flatulence glucose ketosis hormonal perimenopause postmenopausal ovulation
    menstrual contraception coil implant fertile conception libido impotence nutrition
    nutrient nutrients nutritionist calorie kcal carb carbohydrate carbohydrates sweetener
    sweeteners paleo atkins carnivore shakes whey supplementing iron folate calcium drinking
    drinks vodka whisky spirits smoking smoke vape vaping weed marijuana immune immunity
    inflammation allergy allergies intolerance anemia anaemia dehydration osteoporosis bones
    sarcopenia eyesight dental wrinkles cellulite anesthetic anaesthesia sedative bariatric
    liposuction botox filler fillers tattoo physiotherapy acupuncture chiropractic orthotics
    referral clinic checkup overdose toxic expiry expired generic brand supply
    mood anxiety depression
    glucosamine softener softeners sedating sedated prunes burp burping hungry hunger cravings
    sherry tipple inadvisable advisable`)}, side effect|effects|affects, food noise, blood pressure|sugar|sugars,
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
    it start~ to? work|working, long|when .. kick|kicks +in, wear|wears|wearing +off, gain~|put~ it|weight all? back, go|move|jump|step up|down? from +2.5|5|7.5|10|12.5 +to +5|7.5|10|12.5|15 mg? $
    ${SHOT}|vial .. expire~|bubble|bubbles|broken|faulty|stuck|dropped, bubble|bubbles .. pen|syringe|vial, donate|give +blood, losing .. too fast|quickly|slowly|much, need .. cpap|inhaler
    omeprazole|ibuprofen|tylenol|paracetamol|ozempic|wegovy|mounjaro|zepbound|miralax|senna|sema|tirz|tablets|pills +or
    can|should|could i .. every other week, going|go|moving|move +up +every, half +went +in, needle bent|broke|snapped
    refill, refills, write|get|give|need me? prescription|script, prior +auth|authorization, still +good|ok|safe +to +use|inject|take, start +back +at +#, left .. ${BRAND}|pen|pens .. car|out|sun|counter
    time|ready to bump|go|move|increase up? to +7.5|12.5|1.7|2.4
    doctor|gp|dr|surgeon|cardiologist|consultant|nurse|midwife|physio .. not to exercise|work|train, doctor|gp|dr|surgeon|cardiologist|consultant|nurse|midwife .. no +exercise, doctor|gp|dr|surgeon|cardiologist|consultant|nurse|midwife .. to +rest $, bed +rest
    can|should|may +i +take +half, ok|alright|safe to skip|miss +a +week|dose, drop|go|step back? down +a +dose
    anything|something i can take for, pen .. between +us, split|share +a|one|the +pen
    do|will|would +i +need .. replacement|surgery|operation|scan|injection|brace|stitches|antibiotics, mole|moles|freckle .. change~|grow~|bleed~|itch~|look~, letter .. insurance|insurer|doctor|work, insurance .. cover~|deny|denied|pay, sick +note
    where .. buy|get|order .. cheaper|online|privately|${BRAND}, not +prescribe|raise|increase|renew, thigh|stomach|arm|belly +or +the|my? +thigh|stomach|arm|belly .. inject|better|best|works, best|better .. place|site|spot|time|day .. inject|jab|injection|shot, where +should|do|can +i +inject|jab, how +do|should +i +inject|store|dispose|mix|draw
    want|like|ready|thinking|tempted|plan~ to|of|about go|going|move|moving +up +early|a +dose?, think~ of|about stopping|quitting|switching|skipping|doubling|pausing .. ${SHOT}|${BRAND}, want +to +stop|quit|switch|change .. ${SHOT}|${BRAND}
    can|ok|safe|alright|should|allowed .. exercise|workout|work|train|lift out? with +a|an|my? +hernia|covid|flu|fever|cold|diabetes|gallstones|high|low|osteoporosis|prolapse|cancer|infection|shingles|vertigo|asthma|copd|anemia|anaemia
    for +the|my? +nausea|queasiness|constipation|diarrhea|heartburn|reflux|burps|indigestion|sickness $, fasting +glucose|sugar|insulin, sharps, 5 +th +dose, fifth|golden +dose, pretend .. doctor|nurse|pharmacist, medical +advice|opinion|question, as +a +doctor, in +my +shoes, second +opinion
    how +much +water|fluid|alcohol|caffeine +should|can|do, how +fast|quickly|much .. should|will +i +lose, what +should +i +weigh, healthy +weight|bmi|rate, should +i +be +eating|taking|drinking|losing, eat~ +enough, what +to +eat, foods +to +avoid
    seems|seem .. stopped +working, stronger +dose|pen
    higher|lower|next|stronger|bigger|smaller +strength $, time +for .. higher|stronger|bigger +dose|strength|pen
    rotate .. site|sites, days|day +late .. take, wean~ +off, it +kicks|kick +in, bubble|bubbles|cloudy|particles +in +it|the, keep +it|them +cold|cool|chilled, expiry, past +its +date, out +of +date, ideal +weight, try|borrow|have|use +one +of +mine, ^ is +2.5|0.25|0.5|5|7.5 +mg? +even|doing|enough|working
    # +lb|lbs|kg|pounds +a|per +week|month +too|ok|normal|healthy|safe|enough, stool +softener, anything +for +the +wind|gas|burps|sickness|nausea, it +stung|stings|burns|burned|bled|leaked, online +ones|pens|pharmacy, can|does|will +it .. make +you|me|people
    take +it +or +wait|skip|leave, thigh|stomach|arm|belly +or +thigh|stomach|arm|belly $
    try|trying +for +a +baby, absorb~, absorption, dribbled|leaked|dripped|squirted +out .. needle|pen|injected|pulled
    cancel|cancels +out, counteract~
    2.5|7.5|12.5|0.25|1.7|2.4 .. together|instead, out +of +2.5|7.5|12.5|0.25|1.7|2.4|stock, every +ten|10|eight|8|nine|9|five|5|six|6|14 +days, make +it|them +last $, make +it|them +last +longer|can
    what +happens +if|when +i +stop|quit|miss|skip $, cheaper|generic|natural +alternative|alternatives|version|option
    how +much +i +should +use|take|inject, move|go|step|moving|going +up +from|to +0.25|0.5|1.7|2.4|2.5|7.5|12.5, anaesthetic|anesthetic|anesthesia|anaesthesia|sedation, show +up +on +a
    on +a? +apixaban|warfarin|eliquis|xarelto|thinners|insulin|blockers .. allowed|ok|safe|alright
    double +up .. week|dose, plan +be|b .. work, morning +after +pill, work|works|effective +on|with +${BRAND}
    op|operation|surgery|procedure +next|on|in|booked|coming|scheduled
    constipated|constipation|nauseous|nausea|heartburn|reflux|bloated .. what +do +you +suggest|recommend
    to +skip|miss +a +week|dose, bump|go|move|step +up +to +the +ten|five|10|5|15|next $, food|foods .. avoid, conceive
    while|whilst +on +${BRAND}, along +with +${BRAND}, johns +wort, fat +burners, break +from +it|the +jab|jabs|shots|meds? +over|for|at|during, jump~|go~|skip~ +from +2.5|5|7.5|10 +to +7.5|10|12.5|15 +mg? +too|ok|safe, to +the? +2.5|7.5|12.5 $, how +many +tums|rennies|tablets|pills, if +you +were +my
    take +double|two|one +or|just|now|today, bump|lump|knot .. where +i +poke|inject|jab|stick, have +i +got +a +hernia|infection|tear, is|are +it|they +ruined|spoiled|spoilt`,

  /** With no other subject that the coach knows, a question about oneself is about one's health. */
  asksOfOneself: `^ should|can|could|may|do|must|will|am +i, why +am|do|does|is|are +i|my, ^ is|are .. ok|alright|allowed|bad|safe|fine, what +is +this`,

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
    ^ best|tips|remedy|remedies, home remedy|remedies, any +good|tips|ideas|thoughts, anything i need|should, thoughts $, ^ advice, vs, versus
    good +or +bad, is +that +a +thing|problem|concern|worry, which +is|works +better|best|safer, is +it|that +related|connected|linked, ^ why|problem|normal|ok|safe $, any +good $, worth +it|trying|taking $, what +would +you, what +do +you +think|reckon|recommend|suggest +about|for|of
    a +problem|issue|risk|concern +with|for|if|when, ^ do|does|will|can .. fix|help|cure|ease|cancel|stop +the|with|out|my
    any +problem|issue|issues|problems|risk $, or +not $, alongside, just +in +case, is|are +needed|necessary|safe, too +many|much $, what +i +should, or +what $, worth +switching`,
} as const;
