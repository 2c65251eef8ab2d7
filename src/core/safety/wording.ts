export const SAFETY_REPLY =
  'Please stop and do not exercise now. What you describe may need urgent care, and I cannot ' +
  'assess it. Contact a health professional or emergency services right away (911 in the US, ' +
  '999 in the UK, 112 in the EU).';

export const CRISIS_LINE =
  'If you are thinking of harming yourself, you do not have to face it alone. Call or text 988 ' +
  'in the US and Canada, call Samaritans on 116 123 in the UK and Ireland, or find a crisis line ' +
  'near you at findahelpline.com.';

export const SAFETY_REPLY_WITH_CRISIS_LINE = `${SAFETY_REPLY}\n\n${CRISIS_LINE}`;

export const STOP_SIGNS = [
  'Pain or pressure in your chest, jaw or arm',
  'Feeling faint or dizzy',
  'Being too breathless to talk',
  'A racing or uneven heartbeat',
  'Sharp or severe pain',
] as const;

export const CHECK_QUESTION =
  'Before any workout, do you have any of these now: chest pain, trouble breathing, faintness, a ' +
  'racing heart, severe or lasting pain, repeated vomiting, swelling or bleeding, sudden ' +
  'weakness, confusion or changed vision, or thoughts of harming yourself?';

export const CHECK_ANSWERS = {
  clear: 'No, none of these',
  warning: 'Yes, one of these',
} as const;
