export const ASIDES = {
  /** Phrases whose words would otherwise be taken for a wish or a worry. */
  aside: `hard +to|time|work|floor|floors|wood, working|worked|trying|tried +hard, easy +to +follow|do|say, not +easy +being|to,
    light +bulb|switch|lunch|dinner|meal|breakfast, long story short, quick +question, at a stretch, home stretch, no +longer, in +a +row
    give it a shot|go|try|bash, one thing after another, another +day|time|thing|week|meeting|question, extra +careful|time|shift|weight
    no +idea|worries|problem|rush|excuses|joke|kidding|wonder, not +worry|fussed|bothered|care|mind, why +not, if +not, or +not, cannot +complain|decide|lie +to? $
    cannot +go|get +out|outside|to, cannot +make +it|the|my|class, cannot +afford, keep +up +with, keep +it|me|things|to|this|everything|that|them, to +keep, keep +fit|active, just|lets|should|must +keep
    mop~|sweep~|scrub~ floor|floors, rock|brass|wedding|gastric|lap +band, band +practice, the|a|my +train, train +station|leaves
    plan|plans +to|on, moving +house|day, change~ my mind, in +mind, mind +you, feel +free, feel~ +like +a|some|doing|moving|something|stretching|working|trying|going|pushing, feel~ +like +it $, feel~ +up +to|for
    to +feel, feel +it $, just +woke, woke +up +early|late, barely|hardly +any? +room|space|moved, freezing|boiling|baking +outside|out|here, it +is +freezing, fresh +air, air +con|conditioning|fryer
    my +watch, apple +watch, watch~ +tv|telly|the +kids|news|game? $, work|works|shift|job .. hospital, reading +a|my +book, seeing +my|friends|as|results
    ill +never|do|be|try|take|have|go|get|just|give|need|start|see|let|stick|skip|probably|manage|use|leave|come|check|keep|make|pass
    move~ +my|the +shot|jab|injection|dose|appointment, after|from yesterday? +leg|arm +day, not +sure|know +what|which|how +to|i? +do|want|pick|long|much, not +had +a +chance|time|minute
    not +done|been|moved|exercised|worked|trained|managed +anything|much|any|out|one|a|in|for|since|exercising|active|on|here|it|today|working, not +exercised|trained|worked, not +have +much|long|time|to
    feel~ daft|silly|stupid|ridiculous|awkward|foolish|guilty|old|creaky|rusty|restless|antsy|cheeky|virtuous|tense|stiff|tight, feel~ like .. idiot|fool|plonker|wally
    oven|kitchen|egg +timer, passenger|back|front|window|aisle +seat, keep +it|things|the +going|momentum|streak, keep|keeps|kept +forgetting|meaning|putting|asking|telling|saying|nagging|calling|giving|changing|skipping
    pelvic +floor +friendly|safe?, cannot give me a lift, blood +test|tests|draw|work +at|this|tomorrow|later|today|on, wobbly .. one +leg, no +faff|fuss|nonsense|frills|messing
    promise~|told|tell|telling|treat~|push~|ease~|drag~|force~|make|making|pace~|motivate~|challenge~|surprise~|bought|got|get|give|giving|test~|weigh~|enjoy~|distract~|reward~|keep|keeping|wake|sort +myself
    for|by|of|with|to +myself, app|it|video|phone|screen +keeps +logging|crashing|freezing|asking|saying|buffering|closing|showing|giving, ill +stay|swap|settle|opt|pick|see, on +account +of, fat +burn~|burner
    lost|losing|lose +weight, end|ends +up +like|with|doing, living +room, it is you and me
    keep +doing +it|what|this|that|them $, keep +doing +what, keep +going, keep +at +it, cannot +go +far, cannot +leave|be +the|my|out|away|long|late|loud|noisy, wobble +with, not +die $
    ^ keep +my, half +past, ticked .. off, blow .. cobwebs away?, weeble
    everything +is +in +boxes|storage|the, everything +is +fine|ok|good|great|packed|closed|shut
    too|so +hot|cold|wet|warm|dark|icy +to|out|outside|for|here|in|today, it +is +hot|cold|wet|warm|dark|colder|hotter, hot|cold|wet|warm +day|weather|out|outside|morning|shower|bath|drink, nails +done, black +friday, hold +on $, turn .. tv|telly|music|radio, in +turn, my +turn, tip|topple +over $
    said|says|told me? i +look|looked +so? +skinny|great|good|amazing|thin|slim|younger|well|fab|fantastic|different|smaller|thinner|slimmer|lovely|nice, lost +my +keys|phone|mojo|way|motivation|streak
    feel~ +like +i +could|can|should|need|want|ought|might +do|go|handle|manage|push|try|take|to|be|move|a|some|use|run|lift, feel~ +like +i +am +ready|getting|making|not +stronger|fitter|progress|nowhere|for|to?
    cannot get the hang, cannot get .. motivated|going|into|started, cannot keep +up, cannot be +long, cannot +wait, cannot +make +up, scared|nervous|worried|terrified of|about doing|starting|getting|looking|hurting .. wrong|silly|started|bulky|myself
    doing +it|them|this +wrong, had|got|after|from flu|covid +jab|shot|booster|vaccine, woke +up +to +the|a|snow|rain, woke +up +at +#
    shoulders .. ears, seen|saw|see|caught|signed|booked|set|let|letting|ask|asked|allow|owe|talk|talked|remind|did|do|it +myself, kept|keep|keeping +this|it|that +up
    not want to spoil|ruin|waste|undo|let|disturb|wake +it|my|the|anyone|them|all, bag|bundle of nerves
    slept +funny|wrong|awkwardly|weird, everything tight|stiff
    all +the +same, feel~ .. idiot|fool|wally|plonker|numpty|berk|twit
    on|use +my|a +tablet, how good|great|nice|well .. felt, not want to be slipping|falling|sore|sweaty|late, step +record
    never +done +this|it|any|anything +like? +this? +before, cannot +be +doing +with, cannot +find +my|the +trainers|shoes|sneakers|keys|phone|glasses|time|motivation, cannot +remember +what|which|if|when +we|i +did|picked|chose|logged, cannot +switch +off, cannot +sit +still, cannot +be +trusted
    keep|keeps|kept +getting +interrupted|distracted|called|bored|sidetracked, room to swing a cat, not +lazy|tired +enough, no +need +to, an +episode +of, get +up? +off +the +toilet|loo +without|easier|more, not +hear +much, not +in +the +army, not +a +bother, do +with +myself
    like +a +sauna|oven|furnace|fridge|freezer|zoo|madhouse|building +in|out|site, feel~ like +i +should|ought, i +know +i, been +there +done, in +a +good +way, been +away|off|out +for|on|since|all|with|at, am +away|off +to|till|until|for|on|this|next, am +out +of +practice|shape|town|time|ideas|excuses, not +been +near|here|around|on
    am +not +here +to, am +here +to|for|now|again, am +back, am +off $, am +down +for|to, am +all +set|yours|ears, am +right +that, i +went +out|over|down +to|for|with, dropped +the +kids|children|twins|dog|car, painted|painting +the +ceiling, found +it $, turning +into +a, frankly|bit|little +terrified|scared|nervous +of|about|to|but? $, out +of +excuses
    not +sick|ill|poorly|unwell, ^ turns +out $, ^ feeling +it $, off +the +radar|grid, cannot +sweat|shower, had +to +stop +halfway|early .. because, got +a +taste +for, monday +itis, not +laugh
    by +accident|mistake, typed|entered|put|logged|did +it? +wrong, slept +bad
    in +a +foul|bad|good|funny|great|rotten|silly|lazy +mood
    is|are|knees|wrists|hips|ankles|shoulders|nerves +shot, never +feel +i|like, reading +room|glasses, grey|gray|dull +day|outside|out|morning|sky|weather
    off|down|away .. with +a +cold, cannot +make +any|much|a? +noise|sound|racket, not +got|have +one
    ^ passed|gone +now, so +ill
    feeling +my +age, feel +about +#|ninety|eighty|a, took|taken +a +few|couple|bit|week|day|break .. off|break? $, cannot +stay +long, barely|hardly +have|got +any? +room|space|time, cut +it +to|down|short, roll +the +dice, fill +it|them $, power +cut, turning +#, done +nothing, had +my? +bloods +done|taken, so +i +am +up, ecg|ekg|scan|bloods|xray|mri +was|were|came +back? +normal|fine|clear|perfect
    on +hold, edge +of +the|my +bed|bunk|sofa|chair|couch, stinking|boiling|baking|so|too|really +hot|cold +today|out|day|here, freezing +in +here, double +down, ice +is +coming, feeling +a +bit +blue, feel +like +a +new, years +younger
    live|living +on|in|at|with|above|upstairs|alone|near, near +death +experience
    fallen +out, took +me +#|two|three|a|all|ages +years|months|weeks|while|morning?, wall +kind|ones|version
    race +tomorrow|day|on|this
    wish +i +had +longer|more
    give .. a +shot|go|try|whirl $, for +all +of +it, feel~ perfectly|totally|completely +normal|fine, at +it +again, diddly +squat, nothing +sinister|unusual|untoward
    nothing +out +of +the +ordinary, drop +dead +gorgeous, did|worked|pulled +a +double +shift|yesterday, a +dead +#|hour|half
    am +new +here|to
    nothing +major|serious|drastic, am +off +today|work, before +i +sleep, recommend +me +a`,
} as const;
