// English first, then Dutch, German, French, Spanish, Portuguese, Italian and the Nordic languages.
// Dates and weights are also named in a few more.
import type { MeasurementKind } from '#core/records/kinds/measurement.ts';
import { type Words, wordsFrom } from './words.ts';

export const WHEN = wordsFrom(`
  date dates day time datetime timestamp when epoch unix ts created startdate starttime datum dag
  tijd tijdstip tag zeit uhrzeit zeitpunkt zeitstempel messdatum messzeit jour heure horodatage
  fecha día hora data horário giorno ora orario dato tid päivämäärä aika godzina czas tarih
  дата время 日付 日時 時刻 日期 时间 날짜 시간`);

/** "Recorded at" and "Taken on" name a moment, without a word for one. */
export const LOGGED = wordsFrom(
  'recorded measured logged taken weighed injected administered given entered added occurred',
);

export const DATE_PARTS = [
  'year jaar jahr année año anno år',
  'month maand monat mois mes mese månad',
  'day dag tag jour día giorno',
].map(wordsFrom);

export const NOT_THE_ENTRYS_TIME = wordsFrom(`
  birth born naissance nacimiento nascimento nascita next due goal target expiry expiration expires
  zone offset since export exported notes note format duration sleep bed wake active exercise workout
  fasting`);

export const WEIGHT = wordsFrom(`
  weight weights bodyweight bodymass wt weigh weighin gewicht lichaamsgewicht körpergewicht poids
  peso vikt vekt vægt paino waga hmotnost ağırlık вес 体重 體重 체중`);

export const HINTS_AT_WEIGHT = wordsFrom('recorded actual scale');

export const NOT_BODY_WEIGHT = wordsFrom(`
  % fat lean muscle muscles bone water protein skeletal visceral free index bmi ratio percent
  percentage pct goal target ideal optimal standard desired healthy dream planned expected
  predicted projected forecast estimated trend moving rolling smoothed day days ema change
  changes diff difference delta loss lost gain gained remaining left go rate control level status
  score start starting initial baseline previous prev last min max minimum maximum lowest highest
  lifted lift lifting training dumbbell barbell set reps food serving baby birth pet id source method
  doel streef vet spier verschil ziel fett muskel differenz objectif cible idéal graisse grasse
  maigre perte perdu tendance objetivo meta grasa graso gordura magro muscular óseo perdido
  tendencia obiettivo ideale grasso mål`);

/** In a column that labels each row, these mark a weight that no scale showed, or no injection. */
export const NOT_A_READING = wordsFrom(
  'goal target trend predicted projected forecast average oral pill tablet',
);

/** Beside these, "Weight" is what was lifted or eaten. */
export const OTHER_LOGS = wordsFrom('reps repetitions serving servings');

export const BODY_PARTS: Record<MeasurementKind, Words> = {
  waist: wordsFrom(
    'waist waistline taille tailleomtrek taillenumfang cintura vita girovita midja talje',
  ),
  hips: wordsFrom(`
    hip hips heup heupen heupomtrek hüfte hüftumfang hanche hanches cadera caderas quadril fianchi
    höft`),
  chest: wordsFrom(
    'chest bust borst borstomtrek brust brustumfang poitrine pecho peito petto torace bröst',
  ),
  thigh: wordsFrom(`
    thigh thighs dij dijbeen bovenbeen oberschenkel oberschenkelumfang cuisse cuisses muslo coxa
    coscia lår`),
  arm: wordsFrom(
    'arm arms bicep biceps bovenarm oberarm armumfang bizeps bras brazo braço braccio',
  ),
};

export const AROUND_A_PART = wordsFrom(`
  circumference size girth upper left right l r omtrek umfang tour contorno circunferencia
  circonferenza links rechts`);

export const INJECTION = wordsFrom(`
  injection injections injected shot shots jab jabs injectie prik injektion spritze piqûre
  inyección injeção aplicação iniezione`);

export const INJECTED_MEDICINES = wordsFrom(`
  semaglutide semaglutid semaglutida sema ozempic wegovy tirzepatide tirzepatid tirzepatida tirz
  mounjaro zepbound liraglutide saxenda victoza dulaglutide trulicity exenatide retatrutide glp`);

export const SWALLOWED = wordsFrom('oral tablet tablets pill pills capsule capsules rybelsus');

/** Tried in this order, so that "Injection site" is a site and "Dose unit" a unit. */
export const PLAIN_ROLES = {
  unit: wordsFrom('unit units uom eenheid einheit unité unidad unidade unità enhet'),
  note: wordsFrom(`
    note notes comment comments remark remarks memo notitie notities opmerking opmerkingen notiz
    notizen kommentar bemerkung commentaire remarque nota notas comentario observações`),
  side: wordsFrom('side kant zijde seite côté lado lato'),
  site: wordsFrom(`
    site location area spot place where part region plek plaats injectieplaats prikplek stelle
    injektionsstelle einstichstelle zone endroit sitio lugar zona local sede sito`),
  deleted: wordsFrom('deleted removed'),
  missed: wordsFrom('skipped missed'),
  taken: wordsFrom('taken status done completed given administered genomen genommen pris tomada'),
  dose: wordsFrom(
    'dose doses dosage strength mg mcg ml clicks dosis dosering dosierung dosaggio dosagem',
  ),
  medicine: wordsFrom(`
    medication medications medicine med meds drug brand product compound peptide pen medicijn
    medicatie medikament médicament medicamento medicación farmaco`),
  injection: INJECTION,
  person: wordsFrom(`
    user username person member members family nickname profile gebruiker benutzer utilisateur
    usuario`),
  value: wordsFrom(
    'value values amount qty quantity result waarde wert messwert valeur valor valore',
  ),
  type: wordsFrom(`
    type kind label metric category name item event parameter variable attribute soort typ art kategorie
    tipo`),
};

/** Words that change no heading's meaning. */
export const FILLERS = wordsFrom(`
  of the is at on in and or my your body measurement measurements measure measured recorded record
  reading logged log entry scale actual daily today s local utc gmt iso identifier hk
  dd mm yy yyyy hh ss van meting der messung de du d la l mesure corporel del da do di
  medición medida medição corporal corporeo misura`);

export const PARTS_OF_THE_DAY = wordsFrom('morning evening night am pm');

/** With a unit of weight, as in "Current (kg)", these name the weight. */
export const PRESENT = wordsFrom('current now');

export const UNIT_WORDS = {
  st: wordsFrom('st stone stones'),
  kg: wordsFrom('kg kgs kilo kilos kilogram kilograms kilogramm kilogrammes кг 公斤'),
  lb: wordsFrom('lb lbs pound pounds libras livres'),
  g: wordsFrom('g gram grams gramm grammes'),
  cm: wordsFrom('cm cms centimetre centimetres centimeter centimeters см'),
  mm: wordsFrom('mm millimetres millimeters'),
  m: wordsFrom('m metres meters'),
  in: wordsFrom('in ins inch inches'),
};

export const SITES = {
  abdomen: wordsFrom(`
    abdomen abdominal abd stomach belly tummy navel buik bauch ventre vientre barriga estómago
    abdome addome pancia mage luq llq ruq rlq`),
  thigh: new Set([...BODY_PARTS.thigh, ...wordsFrom('leg been bein jambe pierna perna gamba')]),
  arm: new Set([...BODY_PARTS.arm, ...wordsFrom('tricep triceps linkerarm rechterarm')]),
};

export const SIDES = {
  left: wordsFrom(`
    left l lt links linker linke linkerarm gauche izquierdo izquierda esquerdo esquerda sinistro
    sinistra vänster luq llq`),
  right: wordsFrom(`
    right r rt rechts rechter rechte rechterarm droit droite derecho derecha direito direita destro
    destra höger ruq rlq`),
  middle: wordsFrom('mid middle centre center central midden mitte milieu centro'),
};

export const YES = wordsFrom(`
  yes y true x taken done complete completed given administered injected logged confirmed ok late
  time ja waar wahr genomen genommen oui vrai pris sí verdadero sim vero`);

export const NO = wordsFrom(`
  no n not false skip skipped missed planned scheduled upcoming pending due cancelled canceled nee
  niet onwaar nein nicht falsch non faux falso não nej`);

export const MONTHS = [
  'january januari januar jänner janvier enero janeiro gennaio',
  'february februari februar février febrero fevereiro febbraio',
  'march maart mrt märz mrz mars marzo março marts',
  'april avril abril aprile',
  'may mei mai mayo maio maggio maj',
  'june juni juin junio junho giugno',
  'july juli juillet julio julho luglio',
  'august augustus augusti août agosto',
  'september septembre septiembre setembro settembre',
  'october oktober octobre octubre outubro ottobre',
  'november novembre noviembre novembro',
  'december dezember desember décembre diciembre dezembro dicembre',
].map(wordsFrom);

/** The first name in `table` whose words include one of `words`. */
export function nameFor<Name extends string>(
  words: readonly string[],
  table: Record<Name, Words>,
): Name | undefined {
  const names = Object.keys(table) as Name[];
  return names.find((name) => words.some((word) => table[name].has(word)));
}
