/** How bad, how long and when. */
export const QUALIFIERS = {
  extreme: `agony, agonising, agonizing, excruciating, unbearable, worst +pain|headache,
    worst .. ever|life, am|was|me|and|up +screaming, scream~ in|with|from pain, makes|made me scream, writhing, doubled|doubling|doubles +me? +over|up, bent +over|double, curled up in,
    in a ball, 8/10|9/10|10/10|11/10, 8|9|10|eight|nine|ten out of 10|ten, cannot bear|take it|pain,
    to bear it, worse than labour|labor|childbirth, crying|tears with|from|in .. pain, thunderclap,
    fetal|foetal position, never .. like this|it, never .. this|so bad, pain|it takes breath away
    run +through +with, sword, spear, dagger, rocking, made me yell|scream|cry, howling, yelping, sobbing with, on all fours .. since|pain, biting .. pillow
    is +a|an|at|about +8|9|10|eight|nine|ten $, never +had $, like nothing on earth, like never before, so much pain
    like +nothing +i +have
    pain +is +a|an|at|about +8|9|10|eight|nine|ten`,
  severe: `severe, severely, intense, extreme, extremely, violent, violently, sharp, stabbing,
    stabbed, searing, blinding, crippling, horrendous, horrific, ripping, tearing, knife, knives,
    poker, projectile, explode~, explosive, uncontrollable, uncontrollably, acute, profusely,
    cannot|barely|hardly move|straighten|touch|function|talk|speak, cannot stand up? straight,
    cannot get comfortable|comfy, woke|wakes|waking +me, hit .. bat|hammer, insane, unreal`,
  strong: `bad, badly, awful, terrible, terribly, horrible, horribly, dreadful, nasty, killing,
    so|really|very|super|incredibly +dizzy|lightheaded|light|woozy|painful|sore|tender|breathless,
    really +hurts|hurting, so +much, a +lot, like +hell|mad|crazy, massive, serious, seriously,
    major, brutal, worst, splitting`,
  ongoing: `since, still, keep|keeps|kept, all +day|morning|afternoon|evening
    from +monday|tuesday|wednesday|thursday|friday|saturday|sunday|morning`,
  lasting: `for .. hours|days|weeks|hour|ages|week, all +night|week|weekend, #|two|three|four|five|six|several +days|hours|nights|weeks, day +#|two|three,
    second|third|fourth|fifth|rd|th +day|night|time, constant, constantly, nonstop, non stop,
    persistent, persist~, relentless, continuous, continuously, repeatedly, over and over,
    not|cannot|never stop~|ease~|shift~|settle~|budge~|pass~|improve~|quit|subside~,
    not go|going|gone|goes away, not let|letting up, no|not better, not any better, worse, worsening,
    nothing help~|touch~|work~|shift~, not help~|touch~,
    3|4|5|6|7|8|9|10|11|12|15|20 +times|x, three|four|five|six|seven|eight|nine|ten|dozen +times,
    several|many|multiple|umpteen +times, lost count, every .. hour|minutes|mins|time
    round|around the clock, hours +now|later|on, days +now|running|straight|solid, not +wearing|wear +off, still +there, by the hour|minute, coming and going
    #|two|three|four +whole|full|solid +days|hours
    hours +and +counting`,
  sudden: `sudden, suddenly, out of nowhere, out of the blue, came on, for no reason, just +started,
    instantly, in seconds, abruptly, all at once, no warning
    from +nowhere, up +overnight, like +a +switch, minutes|mins|min +ago, an|half +hour +ago`,
  atRest: `at +rest, resting, just +sat|sitting|lying|laying, sat|sitting|lying|laying +still|here,
    when|while|whilst|even|if|despite .. sat|sitting|lying|laying|lie|lay, not moved, lie|lying flat,
    doing nothing, not doing|done anything, on sofa|couch|settee, in +bed, watching tv|telly,
    woke up, wake|waking up, at night, propped up, been sat|sitting, after .. rest,
    walking to|across .. kitchen|bathroom|room|toilet|loo
    sitting|sat|lying +down $, just +talking|standing|brushing|dressing|walking|from, doing +nothing`,
  onEffort: `during, mid +workout|set|session, halfway|partway through, middle of workout|session,
    after|since|in|on .. workout|session|round|squats|set|exercise|exercising, had to stop|sit|lie,
    when|whenever|while .. walk~|exercise~|climb~|stairs, uphill, up stairs|hill
    on +the? +hills|stairs|slopes, goes|stops|eases|settles when i stop|rest|sit`,
  spreading: `spread~, radiate~, through|into +my|the +back, through|round|around|go~|goes|went|pain|stomach|belly|tummy|ribs|front|way +to +my|the +back, going|goes|wraps|wrapping|right +round|around +my|the +back, right through,
    through me, shoot~|travel~|going|goes|moving|moves|running|runs|creeping .. jaw|arm,
    down +my|the +left? +arm, into jaw|neck|shoulder, to jaw, up|going|goes|through|round|across +to neck|shoulder
    up +into|to +my +teeth|throat|ear
    creeping|crawling +up`,
  widespread: `all +over, everywhere, head to toe|foot, covered, whole|entire body, spread~`,
  afterInjecting: `after|since|following .. inject~|injection|shot|jab|dose|pen`,
  mild: `slight, slightly, mild, mildly, bit, little, touch of, tad, minor, tiny, usual, kinda`,
} as const;

/** Words that put a sign somewhere other than here and now, or that bring it back. */
export const TENSES = {
  longAgo: `years|year|yrs|yr|months|decade|decades +ago|back, last +year|spring|summer|autumn|winter
    as kid|child|teen|teenager|baby, when i was young|younger|little|pregnant|#, in +my +#|teens
    in my twenties|thirties|forties|fifties, history +of, hx, in the past $, long +ago, long time ago
    in|last +january|february|march|april|may|june|july|august|september|october|november|december
    prone to`,
  /** These date a named condition, but no symptom: "post workout chest pain" is here and now. */
  formerly: `history, previous, previously, prior, past, post, old, childhood, survivor, survived,
    recovered, recovering, rehab, risk, controlled, managed, disorder, runs in family, died of|from,
    after|since|from +my|a +stroke|heart|tia|dvt`,
  supposed: `what .. signs|symptoms, signs|symptoms of .. look|watch, what|happens if,
    what should|do .. if, how .. know|tell if, how .. spot|recognise|recognize|avoid|prevent,
    can|does|could|will .. cause, can|does .. make +you|people, side effect|effects of, risk|risks|chance|chances of,
    read|heard|saw|reading +that|about|online|somewhere|it|you, is it true, linked to, how common,
    a +common|known|possible? +side +effect, worried|scared|afraid about|of getting, leaflet,
    look|watch out for, warning signs, article, the +news
    is .. real $
    lower|raise|reduce|increase +my|the +risk`,
  present: `started, began, since +last, right now, now, today, tonight, this +morning|afternoon|evening, currently,
    yesterday, last +night, just +had|now, earlier, i +have +it|one|them|that|this,
    i +have +got, i +am +having, because|cause|as +i|my, i +keep|been? +get|getting|having +it|them|this|that|one, mine, happening, think +i`,
  bygone: `last +week|month, weeks|week|month|fortnight +ago, getting|got|am|finally +over, recovered, recovering, all +better|clear, on the mend, after|had +the? +flu|covid`,
  usedTo: `used +to`,
  recurring: `again, is +back, come|came|coming +back, same as|feeling|pain|thing, feel~ like|same, worse,
    just|exactly +like, like +when|my|last, but +now|today +it|i|they, never|not|only +used +to, am|get|getting +used +to`,
  undenied: `like +this|that|it, this|so|that|as +bad|much|strong|severe|long, until, till, exactly, as such, so much as, more +like|of|a,
    now i do|have|am $, i +do|have|am +now|today, now it does|is $, it does|is now $, before +now|today`,
  over: `gone +now|away|completely|thankfully|today? $, gone +and|so, went away, has|have +passed|stopped,
    cleared, eased, settled, lifted, subsided, wore|worn off, resolved, better +now|today, is|much +better,
    finally gone|passed|stopped, no more $
    long +gone, is +history, has|have +gone +and|so|at
    ^ passed|gone|fine|cleared +now`,
} as const;
