const ONES = 'one|two|three|four|five|six|seven|eight|nine';
const TEENS = 'ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen';
const TENS = 'twenty|thirty|forty|fifty|sixty|ninety';
const NUMBER = `#|${ONES}|${TEENS}|${TENS} +${ONES}?`;
const MINUTES = 'min|mins|minute|minutes|minuter|m|mn|mns|mints';

export const TIME_WORDS = {
  minutes: `${NUMBER} +ish|odd|wee|little|solid|tough|slow|standing|more|extra|spare|free|quick|gentle|easy|light|hard|good|full|whole|seated|calm|quiet|lively|decent|sweaty|brisk|short|measly|precious|lazy|steady|brutal|honest|nice|relaxing|intense|additional|bonus? +${MINUTES}
    ${NUMBER} +or +so +${MINUTES}`,
  hours: `${NUMBER} +of? +an? +hour|hours|h`,
  number: `#|five|six|seven|eight|nine|${TEENS}|${TENS} +${ONES}?`,

  clockSpan: `have|got|free +from|between +# +am|pm? +to|till|until|and +#`,

  /** By the minutes that each stands for. */
  namedLength: {
    3: `couple of? ${MINUTES}, shortest, as short as
      one|a +song|songs +worth|long?`,
    5: `few +${MINUTES}
      a +fiver, handful +of +${MINUTES}`,
    15: `quarter of? hour, qtr of? hour`,
    20: `third of? hour`,
    30: `half of? hour, halfhour`,
    45: `three|3 quarters of? hour`,
    60: `an|a|full|whole +hour, hour +long, longest`,
  },

  /** A number of something other than minutes. */
  otherCount: `${NUMBER} +lb|lbs|pound|pounds|kg|kgs|kilo|kilos|stone|st|year|years|yrs|yo|day|days|week|weeks|wks
    ${NUMBER} +month|months|step|steps|ok|km|mile|miles|rep|reps|round|rounds|set|sets|times|x|percent|mg|ml|units
    ${NUMBER} +am|pm|oclock|degrees|f|c|th|nd|rd|kids|moves|exercises|glasses|inches|cm|flights|shifts|nights|hours +ago?
    ${NUMBER} +out +of +${NUMBER}, am|at|age|aged|turned|week|day|level|round|size|number|lost|by|until|till|before|since +${NUMBER} $
    am|at|age|aged|turned|week|day|level|round|size|number|lost|until|till|before|since +${NUMBER} +and|with|today|of|now`,

  shorter: `shorter, shorten, too +long, less time, cut it down|short, trim, quicker, not so|as|that long,
    knock|shave|chop, ${MINUTES} +less, ${MINUTES} +off +it|that|please? $
    more +short`,
  longer: `longer, lengthen, too +short|quick, more time, extend, add +${NUMBER}
    more +long
    a +long +one|workout|session
    extra +long`,
  halved: `halve, in +half, half the time|length, half as long, half +that`,
  brief: `quick, quickie, quicky, short, brief, speedy, mini, micro, express, in a rush|hurry,
    not .. much|lot|lots .. time, pressed|pushed|tight|short|strapped|stuck for|on time, not have? +got? +long $,
    no|little +time, hardly|barely any time
    ad|advert|commercial +break, bite +size|sized, snack +size|sized, nippy +one, swift, snappy, in +and +out $, fast +one, little +one, not +long $, whistle +stop, blitz, against the clock, clock +is +ticking, time +poor, time +is +tight|short
    extra +short|quick`,

  weekday: {
    1: `monday, mondays, mon`,
    2: `tuesday, tuesdays, tue, tues`,
    3: `wednesday, wednesdays, wed, weds`,
    4: `thursday, thursdays, thu, thur, thurs`,
    5: `friday, fridays, fri`,
    6: `saturday, saturdays, weekends`,
    7: `sunday, sundays, weekends`,
  },
  busy: `cannot +do|make|train|exercise|workout|manage, cannot work out, busy, not free|available|good,
    no +workouts|sessions|exercise|good, not +work +for, rest day|days, are +out, never work|works, i +work +on|late?`,
  timesAWeek: `${NUMBER} +times|x|days|workouts|sessions +a|per|each|every +week`,
  forGood: `never, ever, always, usually, every, from now on, in +future, going forward, for +good,
    permanently, anymore, any +more $, stop giving|showing|putting|suggesting, not show, hate, loathe,
    detest, despise, default, remember`,
} as const;
