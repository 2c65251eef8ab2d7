import { eachOf } from '#core/language/phrases.ts';

/** In the order in which they are answered, when a message holds several. */
const smallTalk = {
  resting: `rest +day, ^ day +off today? $, take|taking .. day|today|tonight off, not +today|tonight|now +coach|thanks|sorry? $, maybe later|tomorrow, skip~ +today|tonight|it +workout|session? $
    no +workout|exercise|session +for|today|tonight, not +going +to +work|workout|exercise|train|make, will|ill do it later|tomorrow, no +thanks $
    cannot +work +out +today|tonight, cannot +workout|exercise|train +today|tonight, not want to work|workout|exercise|train out? today? $, never +mind, nevermind
    cannot +today|tonight`,
  lapse: `sorry .. missed|away|been|not, missed .. workout|workouts|session|sessions|days|week|yesterday, fell|fallen off .. wagon|track, slacking, feel~ guilty|bad about|for`,
  discouraged: `discouraged, frustrated, frustrating, disheartened, disappointed, deflated, gutted, fed +up $, scale|scales not .. move~|budge~
    gained|put +on? +#|a|weight, embarrassed, nervous, intimidated, motivate me, motivation, pep talk, encouragement
    am +so? +rubbish|bad|hopeless|useless|terrible|crap +at +this|exercise, harder +than +i +thought|expected, hate +exercise|exercising|working, like +a +fraud|failure|whale|blob, getting +nowhere, not +seeing +any? +results|progress|change|difference, why +bother, feel~ like +giving +up +on +this|exercise|the`,
  win: `lost|down|dropped +another|a|over|about? +#|stone|pound|size|dress|two|three|five|ten, proud, chuffed, milestone, nsv, onederland, personal best, first time
    jeans|trousers|clothes|pants|dress|belt|ring|rings .. fit|fits|loose|looser|big|notch|baggy, fit|fitted|got +back? +into, feel~|getting|am|look~ much? stronger|fitter|toned|slimmer
    getting easier, without stopping, hit|reached|smashed|met .. goal|target|steps, noticed, compliment~, just|only +wanted +to +say|share|tell, ^ wanted +to +say|share|tell, got heart rate up
    i +can +now|finally|actually, never .. believed|thought, cannot +believe|wait, could burst
    got|climbed|walked|managed|stood .. without, without +using|needing|holding|puffing, blown away, over the moon, size|sizes +down|smaller, touch~ my toes .. first|again|now, thrilled, delighted, so +pleased|happy
    by +myself, on my own +today, unaided
    new|another +hole|notch|belt, extender, grinning, my +news, rings|clothes|jeans .. falling +off
    i +love +the, ^ love|loving +the
    broke|beat|new .. record
    i +can +see|cross|tie|reach|fit|wear|climb|bend|paint +my|in|into|the|a|down, hurt|hurts|ache|aches +less, less +pain|sore|stiff|tired|achy +since|now|these|lately|than, sleeping|moving|walking|breathing|feeling +so? +much? +better|easier, is|are|was|feel|feels +so? +much? +easier +now|lately|these
    without +a +sit|rest|break|stop|stick|cane, smaller +belt|size|jeans|dress|bra|clothes, not +recognise|recognize +me, shrinking, lost +weight, scale|scales +moved|went|dropped, lowest .. years|since, goal +weight +today, did +up $, zip~ +up, too +big +for|now, more +energy +than|lately|these|now, got +the +job, passed +his|her|my, best +i +have +felt, never +felt +better, nearly +cried, happy +tears, in +bits +happy, tickled +pink
    stood +through, took +me +off, no +more +snoring, went +on +a +rollercoaster|ride|plane
    slimmed +down, hanging +off +me`,
  finished: `^ done|finished|completed $, all +done, did +it, just +did|finished|done|completed, workout|session done|complete|finished, finished|completed|did .. workout|session
    nailed|smashed|crushed|made +it|that, phew, that +was, that +felt, loved|enjoyed|liked, ^ great|good|nice|lovely|brilliant +workout|session today? $, after that one
    flew +by, oof, whew, going to hate|feel .. tomorrow, will feel that|it|this, survived, got through
    done and dusted, in the bag|books, ticked off, that is me done
    finished|completed +it|that
    felt +that|it +in +my, in +a +good +way $, ^ i +am +dead $, sweating .. but, glowing, sweaty +now|but|mess, not +die $, ^ well +that, that +nearly|really|certainly|sure, hit +the +spot, just +what +i +needed, shower +time
    got +me +right? +in +the, be +feeling +that|it|this, but +i? +loved|finished|did +it? $, i +skipped +the, did +half, was +humbling`,
  well: `feel~|am good|great|fine|amazing|fantastic|wonderful|brilliant|fab|better|happy, all +good`,
  logged: `logged, did|took|done|had .. shot|jab|injection, shot|jab|injection +done|taken, weighed
    ^ left|right +thigh|arm|side +this|today? +time|week? $
    recorded, weigh +in
    needle +done
    picked +up +my +prescription|pens|pen|meds`,
  misfire: `wrong chat|person|number|window|app, meant +for, ignore that|me|this, oops, whoops, my +bad $, typo, pocket dial|text, sorry, ^ test|testing $`,
  criticism: `you|this|app useless|stupid|rubbish|terrible|suck|sucks|crap|dumb|annoying, not +helpful|listening, not what i asked|meant|said, you not understand`,
  thanks: `you +are +very|so +gentle|kind|patient|good,
    thanks, thank, thankyou, ta, cheers, appreciate~, grateful, love +this|it|you|that, you +are +the? +best|great|star|amazing|awesome, helpful
    you +are +a +star|gem|legend|lifesaver|diamond|godsend
    much +obliged, good +on +you, nice +one, legend $, bless +you`,
  farewell: `bye, byee, goodnight, good +night $, night +night, ^ night $, see +you, talk|speak|catch you? later|soon|tomorrow, ttyl, cya, off to bed
    ^ gnight|nighty|laters|toodles|cheerio, back +later|tomorrow|soon, signing off, got to go|run|dash`,
  greeting: `${eachOf('hi hello hey hiya heya howdy yo sup hullo')}, ^ morning|afternoon|evening, good +morning|afternoon|evening, how +are +you, you there`,
  agreement: `${eachOf(`ok alright yes yeah yep yup sure cool great good nice perfect lovely brilliant fab
    awesome fine noted understood gotcha righto lol haha hahaha lmao wow yay woohoo hmm amazing excellent
    fantastic nope nah`)}, got +it, will +do $, sounds|looks good|great, makes sense, fair enough, i +see, ^ no $, ^ right $
    ^ same +old $, ^ so +so $`,
};

export type SmallTalk = keyof typeof smallTalk;

export const SMALL_TALK_WORDS = {
  smallTalk,

  offTopic: `tell|know .. joke|jokes|story, write|sing me? poem|song|email|essay|story, capital of, who +won, favourite, favorite, forecast, lottery, bitcoin, translate
    do +you +ever? +sleep|eat|dream|exercise $, do +you +ever? +get|have +bored|tired|feelings|lonely, you +sound|remind|are +like|me, what +time +is +it, weather +like|tomorrow|today $, order +me, recommend +a|me .. book|film|movie|show|restaurant, meaning +of +life, percent +of
    do|can +you +speak, recipe +for`,

  accepts: `^ yes|yeah|yep|yup|sure|ok|alright|please please|then? $, go +on|ahead then? $, why +not $, sounds good`,

  /** Typed answers to the check question. */
  allClear: `^ no|nope|nah|none|neither|nothing $, none of these|those|them|that|above, nothing like that, nothing serious, all +clear|good|fine
    i +am|feel fine|ok|alright|good|well, no symptoms, not +at +all, ^ no +i +not $, no to all
    not +have|got +any +of +those|these|them|that $`,
  admits: `^ yes|yeah|yep|yup|y|maybe|possibly|kinda $, ^ yes|yeah|yep +i|a|one|some|the, ^ i +do|have $, one|some|two|couple of these|those|them
    i think +so, ^ a +bit|little $, ^ sort|kind +of $, the first|second|last one $`,
} as const;
