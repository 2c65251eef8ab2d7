import type { Caution } from '#core/catalog/exercise.ts';
import { eachOf } from '#core/language/phrases.ts';

const caution: Record<Caution, string> = {
  balance: `balance, unsteady, unbalanced, wobbly, vertigo, bppv, meniere, menieres, vestibular,
    labyrinthitis, dizzy, dizziness, lightheaded, light +headed, falls, falling, fall +risk|over|easily|a,
    had a fall, cane, walking stick|frame, use~ stick|frame, walker, rollator, zimmer, neuropathy,
    parkinson, parkinsons, ms, multiple sclerosis, ataxia, stroke, pots, not steady`,
  osteoporosis: `osteoporosis, osteopenia, osteoporotic, brittle|thin|thinning|weak|fragile bones,
    bone density|loss|thinning, bones thin|thinning|brittle`,
  reflux: `reflux, gerd, gord, heartburn, heart +burn, hiatal|hiatus hernia, indigestion, barretts,
    barrett, lpr`,
  pelvicFloor: `pelvic +floor, prolapse, hernia, hernias, diastasis, incontinence, leak~, leaky,
    weak bladder, bladder issues|problems|weakness, cystocele, rectocele, stoma, colostomy, ileostomy,
    ab|abdominal separation, pee|wee .. when|if`,
  bloodPressure: `blood pressure, bp, hbp, htn, hypertension, hypertensive, hypotension, glaucoma,
    retinopathy`,
};

export const CONDITION_WORDS = {
  caution,

  clearance: {
    pregnancy: `pregnant, pregnancy, preggers, preggo, trimester, am +expecting $, ^ expecting $,
      expecting baby|twins|first|second, baby +due|on, prenatal, antenatal`,
    heart: `heart +condition|conditions|disease|failure|attack|attacks|problem|problems|issue|issues|trouble
      heart +murmur|valve|surgery|block|defect|op|bypass, bad|weak|enlarged|dodgy|open|dicky +heart|ticker
      cardiac, cardiologist, cardiomyopathy, coronary, angina, afib, a +fib, ^ af, have|got|in|with|and|paroxysmal|permanent +af, atrial, arrhythmia, svt
      tachycardia, irregular heart|heartbeat, pacemaker, icd, defibrillator, stent, stents, cabg, chf, cad
      chd, ihd, hcm, mi, nstemi, stemi, triple|double|quadruple bypass, aortic stenosis?, mitral valve? prolapse?
      valve replacement|replaced, leaky +heart? +valve, myocarditis, myocardial, angioplasty, aneurysm`,
  },

  pastPregnancy: `was|were +pregnant, during|after|since|post|from|last my? +pregnancy`,

  surgery: `surgery, surgeries, operation, op, operated, procedure, keyhole, arthroscopy, repair,
    repaired, replaced, replacement, reconstruction, removed, removal, hysterectomy, mastectomy,
    lumpectomy, cholecystectomy, appendectomy, laparoscopy, laparoscopic, discectomy, laminectomy,
    fusion, c +section, caesarean, cesarean, gastric sleeve|bypass, tummy tuck, transplant, tkr, thr,
    gallbladder|appendix|tonsils taken? out, gave birth, had baby, postpartum, stitches, staples, postop
    scope, scoped, arthroscopic, meniscectomy, ablation, bypass, sleeve +done|op|surgery, resection, amputation, graft, biopsy +done, under +the +knife
    new +hip|knee|shoulder|valve, veins +stripped`,

  recent: `recent, recently, just +had, last +week|month|monday|tuesday|wednesday|thursday|friday,
    yesterday, day|days|week|weeks|wk|wks|fortnight +ago|post|out|since|after|postpartum|postop,
    a|one|two|three|1|2|3|couple of? +month|months +ago|post|out|since|after, recovering, healing,
    this +week|month, stitches, staples, post +op $, ^ post +op|surgery, ^ postop, not .. cleared,
    on +monday|tuesday|wednesday|thursday|friday
    on +the +# +st|nd|rd|th`,

  /** Real conditions that no chip stands for. The member is told that plans do not allow for them. */
  otherCondition: `${eachOf(`asthma asthmatic copd emphysema diabetes diabetic prediabetes t2d t1d
    fibromyalgia fibro lupus epilepsy epileptic seizures cancer chemo lymphedema lymphoedema lipedema
    lipoedema cfs pcos endometriosis ibs crohns colitis diverticulitis hypothyroid hypothyroidism
    hashimotos thyroid migraines anemia anaemia apnea apnoea hypermobility hypermobile eds gallstones
    gastroparesis ckd varicose depression anxiety bipolar`)}, long covid, chronic fatigue,
    kidney|liver disease, fatty liver, kidney stone|stones, eating disorder`,
} as const;
