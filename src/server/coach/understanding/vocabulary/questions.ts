const SHOT = 'shot|jab|injection|injections|shots|jabs|dose';
const FIND = 'change|set|edit|update|adjust|switch|lower|raise|turn|add|where|find|see|put';

/** What a member may ask about their own records. */
const record = {
  progress: `how +am +i +doing|getting, how +have|did +i +done|do|been, how +i +am +doing, progress, my +stats|numbers|summary|history|week $
    am i getting better|anywhere, on +track, summary, recap, how was|is|did my week|month, am +i doing ok|well|enough|alright
    have +i +done +more|less|better|enough, better|more|less +than +last +week|month, compare~ .. last +week|month
    how +consistent
    this +week|month +better|worse +than`,
  strength: `am i improving|progressing, am|have i getting|got|gotten any? stronger|fitter, have i improved|progressed
    have|has|are|is +my .. gone|going +up|down, chair stand count|test|score
    am +i +any? +stronger, am +i +lifting +more|heavier, how +is +my +strength, what|how .. did +i +lift, how +much +stronger`,
  workouts: `how many workouts|sessions|minutes|times, how much|often .. exercised|trained|done|worked, when .. last workout|session|train|exercise|work
    what did i do, did|have +i work|worked|train|trained|exercise|exercised, weekly goal $
    how +many +days|weeks +have +i, how +long +have +i +been, did +i +do +one|anything|it
    how +many +training|trainings|exercises +i|did|have
    my +longest|shortest|best +workout`,
  streak: `streak, days in a row`,
  steps: `how many steps, my +steps, step +count|total|average, steps +today|yesterday|this, hit|reach~|meet|met|make|made .. step|steps goal?, average steps
    watch|tracker not count~|record~|sync~|pick`,
  weight: `have|did +i +lost|lose|gained|gain, how much .. lost|lose|weigh|down, how many pounds|lbs|kg|kilos|stone, what .. weigh|weight $, weight trend|change|chart|graph
    how .. my weight, how far|close .. goal|target, my last|current|latest|starting weight|weigh
    how many .. i have lost
    how +much +weight`,
  water: `how much|many water|glasses, my +water $, water +intake|count|today`,
  injection: `when +is|was|did|do .. ${SHOT}|inject $, when .. next|last ${SHOT}|inject|injected, what|which day .. ${SHOT}, where|side|site did i .. last|inject|use
    did|have +i +log|logged|take|taken|do|done|had .. ${SHOT}, how long|many .. since .. ${SHOT}, when .. ${SHOT} due
    which +leg|thigh|arm|side|site|spot .. last|inject|injected|next|time`,
  schedule: `what|which days .. train|work|workout|exercise, my +schedule, when .. next workout|session, how often should, how many days|times .. week should
    when should i train|work|workout|exercise|rest, best time .. train|work|workout|exercise, is today .. rest, need rest days, ok .. every day`,
};

/** What a member may ask about the app. */
const appTopic = {
  units: `units $, unit +setting|settings, metric, imperial, to|in|use|show +kg|kgs|kilos|kilograms|lb|lbs|pounds|stone|stones|cm|inches, ${FIND} .. units
    stone|stones|pounds|lbs|kg|kilos .. instead|not|rather +of|than? +kg|kilos|pounds|lbs|stone|stones
    miles|km|kilometres|kilometers $`,
  subscription: `subscription, subscribe~, unsubscribe, cancel~, refund, billing, billed, charged, trial, pro, premium, membership, renew~,
    how much .. cost|costs|app|month|year, price, pricing, restore .. purchase|purchases, is .. app|this free, have to pay, yearly|monthly|annual plan
    family|cheaper|free|paid +plan|version, discount, promo, voucher, payment
    pay +yearly|monthly|annually|by|with|less`,
  reminders: `reminder, reminders, notification, notifications, remind +me, alerts
    pinging, buzzing +me, nagging +me +at`,
  injectionLog: `log|record|add|enter|edit|delete|track .. ${SHOT}, ${FIND} .. ${SHOT} day|time|schedule .. app, where|how .. ${FIND} .. ${SHOT} day|time|schedule
    change|move .. ${SHOT} +day .. app
    injection|shot|jab +log|history`,
  weightLog: `log|record|add|enter|edit|delete|update|track|put|fix|change +in? +my|a|the|today|yesterday +weight|weigh|measurement|measurements|waist
    log|record|enter|track weight|measurements, weight +entry, wrong weight, goal +weight
    delete|edit|remove|fix|undo .. entry|entries`,
  steps: `${FIND}|increase|reduce .. step|steps goal|target, apple health|watch, health connect|app, healthkit, fitbit, garmin, google fit, samsung, pedometer
    steps not .. sync~|show~|count~|update~, log|enter|add|connect|sync .. steps, steps wrong|missing`,
  water: `${FIND}|log|track|remove|record .. water|glass, water +goal|tracker|counter`,
  week: `week +strip|view|bar|calendar, dots|colours|colors|circles .. mean, ${FIND}|mark .. low|busy|rest days, ${FIND} .. weekly goal
    dots|colours|colors|circles +on +the +week|calendar|strip`,
  account: `account, sign~|log~ +in|out|up +on|to|with? $, sign~ +in|out|up, login, logout, password, new|another|second|other +phone|device|ipad, sync~, backup, my email
    logging|logged|signing|signed|locked +me? +out
    change .. email
    my +name .. here|app, on +my|an +ipad|tablet|laptop|android|iphone`,
  data: `export~, import~, download~, csv, pdf, delete|erase|wipe .. data|everything|history, privacy, private, my +data, share|print|show|report .. doctor|clinician|gp
    my +information|info|details, who .. sees|see my`,
  limits: `${FIND}|remove .. limitations|limits|injuries|preferences|profile, where|how .. ${FIND} .. equipment|length, hidden moves, unhide
    move|moves|exercise .. hid|hidden|blocked`,
  player: `video, videos, sound $, audio, mute, music, the +timer, voice +cues|guidance|off|over, the +voice, pause .. workout|session, offline, without internet|wifi, cast .. tv
    beep|beeps|beeping|chime|countdown|volume|captions|subtitles|narration
    press~|tap~|hit +finish|done|start|skip|pause, screen .. dark|off|sleep|locks|locking
    no|without +reception|signal|internet|wifi|data|connection`,
  ratings: `rated|rate|rating .. wrong|mistake|change|again, change|undo|edit|redo .. rating|feedback|checkin, change|undo|edit|redo|delete .. check +in, why .. ask|asking +how +i +feel`,
  appearance: `dark|light +mode|theme, text|font size|bigger|larger, bigger|larger text|font`,
  overview: `what can|do +you +do|help, how does|do .. app|this|it|you work, how .. use .. app|this, what can i ask|say, settings, the|this +app
    what else can you`,
  identity: `are +you .. real|human|bot|robot|ai|person|doctor|chatgpt|trainer|qualified, who|what +are|made|built +you, your +name, talking|speaking to .. person|bot|human|robot|ai, is this .. bot|ai|person|human`,
};

export type RecordTopic = keyof typeof record;
export type AppTopic = keyof typeof appTopic;
export type TrainingTerm = keyof typeof QUESTION_WORDS.trainingTerm;

export const QUESTION_WORDS = {
  record,
  appTopic,

  aboutMove: `how +do|does|should|would +i|you|one|we +do|perform, how +to +do|perform?, how .. done, ^ what +is|are +a|an|the?, explain, describe, demonstrate,
    show|teach|tell|remind me how|what, talk|walk me through, form, technique, what .. look|looks like, what|which muscles, what do|does .. work|target|do|for
    am|if +i .. doing .. right|correctly|properly|wrong, ^ doing .. right|correctly|properly|wrong, how low|deep|far|high|wide|fast|slow, where should .. feel|go|be, supposed|meant to feel|be|go, tips for|on, good for $
    should +my, how +do +i, never heard of, not know what|how
    what does|do .. mean, where should|do +my, which +way|leg|arm|side, what is the point of|difference, how many .. should i do, am i meant|supposed, is it ok if|to
    am +i +meant|supposed +to, do +i +need +to +keep|hold|bend|go, what +does .. mean, is +it +meant|supposed, what +are .. for $, easier +way +to +do, how .. properly|correctly
    good +for +anything|what
    is|are +my .. meant|supposed +to, what +does .. position|stance|grip +mean`,
  aboutPlan: `why +this|these|that|those|so|only|no|the, why +did|do|have|are|would +you, why +is|are|was|am|does|do .. plan|workout|session|today|moves|exercises|doing|rounds|it|this|there
    how come, reason|thinking|reasoning for|behind, how +did|do +you choose|pick|decide, ^ why $, explain .. plan|workout, how long is|will .. workout|session|this|it|plan
    why +is|was? +it|today|this +so? +shorter|longer|harder|easier|short|long|hard|easy|different|lighter, why .. every +day|time`,

  trainingTerm: {
    rounds: `what .. rep|reps|round|rounds|set|sets mean|means? $, how many reps|sets|rounds, how long .. rest
      split .. workout|session|it .. two|up|half`,
    load: `how heavy, what|which weight|weights|size|dumbbells|band .. should|do, when .. heavier, do i need .. equipment|weights|dumbbells|mat|band|shoes, what equipment|shoes
      what +can +i +use +instead|as|for`,
    breathing: `how|when should|do|to i? breathe, breathe in or out
      supposed|meant|should i|to breathe in|out, breathe +out|in +going|on|when|as, exhale
      hold~ +my +breath
      breathe +in +or +out +going?`,
    enough: `is|are|does|do|will .. minutes|mins|min .. worth|enough|count|anything|difference, is +this|that|it +even? +enough|worth, how +long +until|till|before .. see|notice +any|a? +results|difference|change?, when +will +i +see|notice`,
    timing: `better|best +to +work|exercise|train .. morning|evening|night|before|after, morning +or +evening|night|afternoon, eat +before +or +after, can +i +do +this|these|it|them +every +day
      stretch +before +or +after`,
    soreness: `is +it +normal|ok +to +be|feel +sore|stiff|achy +after|the|two|next, why +am +i +sore|stiff, how +long .. soreness|doms +last, what +is +doms`,
    warmUp: `why .. warm|warmup|cool|cooldown, do i need|have to warm|cool|stretch`,
    strength: `why .. strength|weights|muscle|lift, cardio or weights|strength, weights|strength or cardio, is walking enough, does walking|swimming|gardening count
      does +housework|cleaning|yoga|pilates|golf|cycling|dancing|that +count`,
  },

  openQuestion: `^ what|why|where|who|which, what +is|are|does, how +do|does|did|much|many|long|can|to|is|are`,
  question: `^ what|how|why|when|where|who|which|is|are|does|should|shall|will|would|any|anyone, ^ can|could +you|we|it|this|that|my|a|the|ozempic|wegovy|mounjaro|zepbound|sema|tirz|semaglutide|tirzepatide|these|people, ^ do|did|am|have|has +i|you|we|it|they|people|anyone|these, ^ do .. count|help|work|matter $
    what +is|are|do|does|should|can|would|happens, how +do|does|much|many|long|can|to, tell +me, want to know, question, wondering
    can|could|should +i, will|would|does +that|this|it, yes or no, what +now
    is +that|it|this +the|from|because|down|due|normal|ok|a
    will|would|does +it|that|this +cancel|affect|help|work|stop|make, ^ do .. fix|cure|ease|help`,
} as const;
