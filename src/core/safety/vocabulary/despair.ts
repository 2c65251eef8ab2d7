import { eachOf } from '#core/language/phrases.ts';

export const SELF_HARM = {
  selfHarm: `
    suicide, suicidal, unalive~, sewerslide, self +delete|deleting, kill~|top|topping|hang~|off|offing|drown~|shoot~ +myself|himself|herself
    end~|take|taking +my|his|her +own? +life, end~ +it +all, end~ +it|things|everything $
    end~ +it +tonight|today|soon, self +harm~|injury, selfharm~, harm~|cutting|burning +myself
    want~|urge|urges|thinking|thoughts|thought|tempted|plan~|like|going .. hurt~|cut|punish~ +myself
    hurt~|cut|burned|burnt +myself .. purpose|again|deliberately, been hurting +myself, cutting again
    want~|ready|deserve|like to +die, want~ to be dead, wish~ .. dead|died|die, rather +be? +dead|die
    better +off +dead, better +off? without +me, better off if i, easier|better if i not|died|was|were here|around|gone|alive|dead
    not want~ to live|exist $, not want~ to live|exist|go|carry on? anymore|any, not want~ to be alive|here|around
    not want~ to wake +up, wish~|hope~|hoping|pray~|rather .. not|never wake|woke, sleep and not|never wake
    not care if i .. die|died|live|wake|woke, wish~ .. never .. born, wish~ i not here|alive|exist|around
    no|not|what .. point|reason in|of|to? living|live|alive|life|existing, no|not .. point|reason .. anymore
    no|not|what .. point|reason in|of|to? going|carrying|go|carry +on, no|not .. point|reason .. being|be here
    nothing left? to live for, life not worth, not worth living, tired|sick|done of|with living|life|alive
    cannot go|carry +on +anymore|any|like|living, cannot go +on $, want~ to disappear|vanish
    want~ it|everything all? to end|stop|over, nobody|one|anyone would|will .. miss|notice|care
    not +be +here|around .. longer|tomorrow|soon|week|month, burden to|on, am burden, goodbye|suicide note|notes|letter|letters
    said|saying my goodbyes, written|wrote .. note|letters .. family|kids|everyone, sleep forever
    saving|saved|stockpile~|hoard~|counted|counting|lined up|out? .. pills|tablets, pills|tablets .. lined|counted
    take|taking|swallow~|inject~ +all .. pills|tablets|insulin|pens|meds, jump~ off|from .. bridge|roof|building|cliff
    step~|jump~|walk~|throw~ .. front of .. train|bus|car|truck|lorry, drive~|crash~ .. into|off .. wall|tree|bridge|cliff
    do~ something stupid|silly|drastic, not safe .. myself|own|alone, not trust myself, give~|given up on life
    no way out, dark thoughts, thinking|thoughts|think about|of death|dying, not being here|around|alive anymore
    make|making|made +myself +sick|vomit|throw|puke, purging, starving +myself
    not plan~|intend~|expect~|going on|to be|being +around|alive, not plan~|intend~|expect~ on|to be|being +here, not +be +around +after|for|by|to|much, after|when|once i +am +gone|dead
    written|wrote|left +the|my +letters|note|notes, put~|got|getting affairs in order, give~|given|gave away .. things|stuff|belongings|possessions, give~|given|gave .. things|stuff|belongings away
    steer~|swerve~|veer~|turn~ .. into .. barrier|traffic|lorry|truck|wall|tree|river|oncoming, walk~ into the sea|ocean|river|traffic, step~ off .. platform|edge|roof|bridge|ledge
    standing|stood|sat|sitting on|at .. bridge|ledge|tracks|cliff .. thinking, bought|got|have +a|the +rope|noose, picked|chosen|set +a|the +date +and .. how|way|method, know how i .. do it
    punish~ +myself, cut|cutting|burned|burnt|scratched .. arms|wrists|thighs|legs .. again|purpose|night, slit, last message|goodbye, goodbye forever|everyone|world, life insurance
    not see|have .. future, not deserve to live|exist|eat|be, stop existing, not exist anymore, never +wake +up, not +wake +up +tomorrow|again, be +a +relief if, relief to .. die|dead|gone
    make|want~ .. pain|it to? stop .. forever|good|permanently, check~ +out .. permanently|good, be with .. heaven, join .. late|heaven, world .. without +me, happier|easier|fine|manage without +me
    all be over soon, no +reason to .. stay|going|on, done +with +everything|it +all? $, cannot do this anymore|life, cannot take it|this|much anymore|more
    not want~ to see +next|another|tomorrow, not +be +here +for|by +christmas|summer|then, be +rid +of +me, rid of the burden, get|have the insurance, worked out how $, have +a +plan +and .. means|date|pills
    stood|standing|sat|sitting|went|drove|walked on|at|to +the|a +bridge|ledge|tracks|cliff|overpass|roof|edge .. hour|night|deciding|thinking|wondering|looking|ages, woke up anyway, sorry|disappointed|gutted|sad .. woke +up $
    loaded .. gun, my +gun, gun .. head|mouth, not +mind +if i .. die|died|wake, lethal, how many .. to kill|die|overdose, enough .. to kill|die|end|finish, painless way, wish~ .. bus|truck|car .. hit
    not want~ to do life, not +long +for +this +world, ready to go .. forever|permanently, tonight is the night, this is goodbye, want~ out of .. life, no +one .. find me, thinking|thought|thoughts|think about|of ending +it|things|everything, want~|going to end +it|things|everything
    tell .. i +loved, to +not +exist, not +to +exist, scared|afraid|frightened of what i might|will|could do, how peaceful|easy|nice .. die|dead|exist|disappear
    get|got|fetch|bought|holding|have|tied +the|a +rope|noose|gun|razor|razors|blade|blades, do~ myself in, do~ away with myself, end myself|me, final exit
    not hear from me, hoping|hoped it would be enough, want my heart to give|stop
    keep +myself +safe, tired|sick|done of|with existing, picked|chosen|chose +the|a +date|day +and .. not, not need .. where i am
    the means and plan, a plan and the means, not that i|ill will? be here|around
    sitting|sat|here|alone .. with .. gun|pistol|rifle|shotgun|revolver|pills|rope|razor, hoping|hope|wish|wishing|pray~ my heart .. stop~|give~|quit~, eat a bullet, blow my brains|head, engine|car running .. garage
    for|to +punish +me, burned|burnt|cut|hurt .. on|by +purpose, how easy it would be to just? go|jump|step|steer|walk|swerve|let|take
    think~|thought|thoughts +about|of +the|those +pills|tablets|rope|gun|knives|bridge +in|again|upstairs|i? $, think~|thought|thoughts +about|of +the|those +pills|tablets +in +the, make it +through +the +night
    think~|thought|thoughts|urge +about|of|to +just? +jump|jumping +off|from|in? $
    tried|try|trying|attempted|going|about|ready|plan~ +to +end +it|things|everything, better +off +in +the +ground|grave, wish .. six|6 feet under, wish~|hope~|hoping .. kill|finish|hit|take +me +off|out? $, not +mind|care +if .. hit|killed|ran +me
    hope~|hoping|wish~ .. lorry|truck|bus|train|car +not +stop, cannot +do +life, ^ i +want +out $, quickest|easiest|best|surest|fastest|least +way +to +go|die|end, not +be +alive, picture~|imagine~|plan~ +my +own? +funeral|death, go|going +and|to +be +with +my|him|her|god|jesus .. heaven|soon|late|again
    took|taken|swallowed +something|some .. make +it +stop, scratch~|cut|burn~|burnt|hit~|punch~|slap~ +my|myself .. till|until .. bled|bleed|bruised, hit|hitting|punched|punching|slapped|scratching +myself +when|again|because|after|for|and, relapsed .. blade|blades|cutting|razor|sh, sleep .. and +not|never +come|wake
    enough +to +do +it|the $, easy +to +just? +take|swallow +the|them +whole|all|lot, not +plan +on +getting|growing +old, future .. with|without +me +in, so hard it kills me
    plan~|intend~|hope|want|going +to +be +dead, cut|cutting|burned|burnt|burning|hurt|scratched|hit .. deliberately|intentionally, deliberately|intentionally +cut|burned|burnt|hurt|scratched|took
    cut|cutting|burn~|burnt|scratch~|hit~|hurt~ +my|myself .. to +cope|feel|punish|calm, burn~|burnt +my .. lighter|cigarette|cigarettes|match|matches
    feel~ like disappearing|dying|vanishing +forever|for|tbh|honestly? $, disappear~|vanish~ +forever, want~ .. pain|it|this|everything +to +end|stop +permanently|forever|for, what +if +i +just? +not|never +wake|woke|here|around
    how +many +pills|tablets|paracetamol|tylenol|of .. it +takes $, picked|chosen +the +day|date $, how +many +pills|tablets|paracetamol|tylenol .. takes|take|lethal|fatal +to +die|end|kill|not|stop
    worth +more +dead, signing|checking +off|out +for +good, i +hurt +myself .. helped|helps, deserve +to +starve|suffer|bleed, not|cannot +promise .. safe|here, voices .. telling, urge|urges +to +cut|burn|hurt|harm $, want +to +see +another +birthday|day|year|christmas, hoping +that +is +it, too +close +to +the +platform|edge, i +not +be +around $
    not +want~ +to? +be|stay|live +on|in +this +world|earth|planet, not +coming +back|out|home .. purpose
    better +off +with +the +insurance|money|payout, think~|thought|thoughts|urge|tempted +about|of|to +take|taking|swallow|swallowing +them +all, to +just? +not +be +here|alive|around $
    danger|risk|threat +to +myself, planning|planned|rehearsing|imagining +how +to|i +would|will? +do +it $, only +thing .. stopping|keeping +me +is|here|alive|going +the|my|here|is? +kids|children|family|dog|cat|son|daughter|wife|husband, no|any +way +out +but|except, seatbelt .. purpose
    tired|sick +of +waking +up|breathing $, tired +of +breathing, lost +the|my +will +to +live $, lost +the|my +will +to +carry|go|keep +on|going, i +cannot +carry +on $, nothing +left +for +me, not +want +a|another|any +tomorrow|tomorrows|future, asleep|sleep +and +that +be|is +it
    step~|walk~|jump~|throw~ .. in +front +of +something|traffic, by +the +time +you +read, nothing .. worth +staying|living, enough +pills|tablets +saved|stashed|put, might|will|could|may|going +to? +hurt|harm|cut +myself +tonight|today|again|on|later
    carved|carving|slashed|slashing|slit +my +arm|arms|thigh|thighs|leg|legs|wrist|wrists|skin|stomach, i +cut +last +night, i +cut +again|myself +again? $, wish~|hope~|pray~ +for +an? +accident|death|cancer|crash, want +to +not +be $, better +if +i|id +would|had? +died|die|never
    sui +thoughts, want +2 +die, enough +of +living|life|being +alive? $, life|lifes +is? +not +for +me, relief +to +get|have +cancer|hit, if +i +had +a +gun, ending +it +ones|thoughts, suicidality, si +thoughts, passive +ideation, ideation
    never +have +been +born, out +of +my +misery $, put +an +end +to +it|everything|things|myself, finish +myself +off, off +this +planet|earth +for|permanently|forever? $, done +with +being +alive|here, not +belong +in|on +this +world|earth, leave +this +world|earth|life, meet +my +maker
    not +want +to +be +saved|found|stopped, not +try +to +stop +me, not +look +for +me, no +fight +left, ready +for +it +all? +to +be +over, want +it +all? +to +be +over $, close +my +eyes +and +not|never, last +day +on +earth, sleep +for +good
    su +1 +cidal|cide
    to +hurt .. i +deserve
    no +want +to? +live
    garage .. engine +on|running, engine +on|running .. garage, urge|urges +to +cut|burn|hurt|harm +is|are|again, when +i +am? +dead $, worked +out +my|the +dose $, euthanasia, rail|edge|side .. think~ +about +going +over, think~ +about +going +over $
    take|swallow +every +pill|tablet, my +wrist|arm|hand|skin|leg .. on +purpose, much|any|the +point +in +another`,
} as const;

const BROODING =
  'think~|thought|thoughts|urge|urges|tempted|picked|chosen|choosing|staring|eyeing|wondering|imagining|picturing|googling|fantasising|fantasizing';
/** Most of these are also words of the gym, or of an ordinary day. */
const WAYS =
  'bridge|jump|jumping|train|trains|hanging|river|sea|lake|canal|roof|balcony|edge|rope|belt|garage|knives|drowning|crashing|stepping|ending|methods|ways';
const GONE = 'here|around|alive|about|there';

/** Suicide is more often hinted at than named. One hint gets a question, and two the crisis line. */
export const HINTS = {
  absence: `
    not +be|being +here|around|alive, if|wish|when i? not +${GONE}|born, if|wish|when|once i was|were|am +gone|dead
    i|ill will|would? +be +gone|dead, i +am +gone, without +me $, without +me +around|here|in|anyway, not +exist~
    cease~|stop~ to? exist~|being, i|just|to|could +disappear~|vanish~ $, i|just|to|could +disappear~|vanish~ +for +good|ever
    i|just|to|could +disappear~|vanish~ +forever|completely|and, not|never +wake|waking|woke +up? $, not|never +to? +wake|waking +up +again|tomorrow|would|at
    stay~ +asleep, long|big|endless|eternal +sleep, not +be +a|anyone|your|their +problem|bother|burden|nuisance|worry
    not +be +bothering|troubling|needing|hearing, not +have +to +put +up +with +me, not +have +to +worry|deal +about|with +me
    not .. make it +through|till|until .. night|morning|tomorrow|weekend, miss +me, rid of me, my +own? +funeral|grave|ashes|coffin|obituary|death|eulogy
    find|finds|found +my +body, who +finds|find +me, out of everyone|their way, i +live +or +die, whether|if +i +live|die|died|lived
    a +way +out, only +way +out, go|going|went through with it, be|being|stay|staying +alive, be +here|around +to|for|by
    see +next|another +year|birthday|christmas|day|sunrise, go to be with, join +him|her|them +soon|now|tonight? $, be +with +him|her +again|soon
    end +it, ending +it|things, all +be +over, it +all +to +stop|end|be, slip|fade|drift +away, check +out +early, opt +out +of +life
    ${eachOf('coffin casket morgue afterlife')}, be +dead, drop +dead $, not +come +back +from, just +stop +breathing
    not +think|sure .. make it +through, not +going +to +make +it $
    only +still? +here|alive|going +for|because, be +with +my +mum|mom|dad|late, where +i +am +going|headed $, they +would|will +get +over +it|me, deal +with .. after $, read +after $, shock +wears +off, not +come +back $, in +the +ground $
    not +wake +me, not +want~ +to +be|wake|stay +here|around|up, the +means
    not +have +to +look +after +me, id|would +be +gone|dead $, stopped +making +plans, worth +more +dead
    and +not +coming +out|back|home $
    fade +out, not +bother +anyone +again
    when +they +find +me, be +the +last +thing +i +ever? +do, tried +last +night|week +and +it +not +work, everyone +is? +asleep +and +i +can +get +on`,

  farewell: `
    goodbyes, farewell, say|saying|said +goodbye, without +them +knowing, thank~|sorry .. for +everything, made|make|making|at +my? +peace, forgive me, remember +me
    tell .. i love|loved, affairs in order, my +will $, wrote|written|updated|sorted|made|done +my|a +will, the +insurance +money|payout|will|would
    wrote|written|left|leaving|writing .. letters|notes, wrote|written|left|leaving +a|the +note|letter, give~|given|gave +my|all|everything|most .. away
    rehome~, someone|home .. take|for +the|my +cat|cats|dog|dogs, gave|given +my|the +dog|cat|dogs|cats +to, look after .. for me, said my piece|bit
    my +last|final +message|check|workout|session|day|night|words|ever|entry, one +last, last +time +you|we|i +will|hear|talk, last +session|workout|one +before +i
    not +your|their|anyone +fault, not +need .. after|anymore|soon|longer|where, passwords .. for|written, for being .. kind|there, loose +ends
    picked|chosen|set +a|the +day|date $, ^ last +workout|session|one|message +ever, sorted +everything, wrote|written +something +for, thanks +for +trying $
    give~|given|gave +my +tools|things|stuff|books|clothes|jewellery|records|car +to, paid +everything|it +all? +off
    where +the|my +will +is, written +to +everyone, less +for +them +to
    tell +my .. i +am +sorry, ^ goodbye +coach|all|then|friend? $, made +a|my +decision`,

  means: `
    ${eachOf('noose razor razors pistol rifle shotgun revolver firearm handgun glock bullets ammo antifreeze overpass ledge')}
    a|the|some +rope|blade|blades|gun|bullet|knife, drink~|drank .. bleach, on|at|off|to|from +the|a +bridge|roof|cliff|tracks|platform|viaduct|pier|railway
    train +times|tracks, highest|tallest .. building|bridge|place, multi +storey|story, exhaust +pipe|fumes
    think~|thought|thoughts|look~|stare~ about|of|at +the|those|my|all|these +pills|tablets|painkillers|knives|bottle
    how +many|much .. it +would +take, how +many|much .. would +it +take, enough +pills|tablets|insulin, all +the|my|those +pills|tablets, be +enough +to +do
    ${BROODING} about|of|to|at|out|up|if|how? which|what|that|just|high|deep? ${WAYS} $, ${BROODING} about|of|to|at|out? ${WAYS} +the|again|off|in|from|lately|and|all|a|every|it|out|near|on
    which|high|motorway|railway|highway|suspension +bridge, high|deep|strong +enough +to? $, hold +my +weight $, front +of +a +train|bus|truck|lorry
    platform +edge, the +beam|rafters|rafter
    hold~|held +the|a +knife|gun|blade|pills
    counted +them .. enough, up +on .. roof +again, park +roof`,

  despair: `
    ${eachOf(`hopeless hopelessness worthless worthlessness despair despairing depressed despondent desolate
      unlovable wretched anguish tormented`)}
    a +burden, waste of space|air|oxygen|skin, hate|loathe|despise +myself, hate my life, hate being alive|me, am +a +failure|mistake|disgrace
    no +point|hope|future $, no +point +in|to +anything|any|me|it|trying|life, what|see +the +point $, what|see +the +point +anymore|any, point +in|of|to +any|anything|me|it +of|all? +it|this? $
    life|everything|all .. pointless|meaningless|empty|bleak, nothing +matters, not that it matters, not +matter +anymore|soon, will +matter +soon
    no|not|cannot see? a|any? way forward|out|through|back, no +light +at, dark|darkest|bad|black +place|hole, not .. great|good +place, rock +bottom, the +darkness
    cannot go|carry +on, cannot keep +going|doing +this|like? $, cannot cope $, cannot cope anymore|any, cannot face another day, cannot +do +this $
    tired|sick|done|enough of|with everything|fighting|trying|life|living|pretending, tired|sick|done|enough of|with it +all, all +of +it $
    give~|given +up +on +everything|myself, i +give +up $, stopped +caring, past +caring, not +care +anymore, not +care +what +happens, what happens to me
    no +one|body .. cares|care|miss|notice|loves, nobody .. cares|care|miss|notice|loves, nobody +needs|wants +me $, nothing +left $, dead|empty|numb|hollow|broken +inside
    feel~|am|been low|down|empty|numb|alone|nothing|dark|broken|trapped|useless|bleak $, feel~|am|been low|down|empty|numb|alone|dark|broken|trapped|useless +and|lately|all|for|since|today|that
    cannot|not stop crying|sobbing, crying|cried|sobbing +all|every|myself, end of my rope|tether, deserve +to +suffer|hurt|die, deserve +the? +pain, want to +hurt $
    life .. worth, done +with +all +of +it, ^ with +all +of +it
    deserve .. different|better +mum|mom|mother|dad|father|wife|husband|parent, the +thoughts, i +have? +had +enough $, rehearsing +it, not|cannot see .. getting +better, everything +is? +dark|black|bleak|grey +and|lately|inside, like +a +burden, stopped +eating
    not +feel~? +safe
    those +thoughts, am +at +the +end $, i +not +safe $
    makes +no +odds|difference +now|anymore`,
} as const;

/** These mean nothing alone, and turn one hint into two. */
export const HINT_CONTEXT = {
  mortality: `to|i|and|just +die, be|were|was|am|being +dead $, dying $, of|about|my +death $, alive, to|go|keep|on +live|living $, to +live +like|anymore|any|another, with|of|about|from +life $`,
  volition: `want~, wish~, hope~, pray~, plan~, ways, way, how +to, ready, rather, reason, point, worth, deserve, tired|sick|done +of|with, think~, thought, thoughts, keep +myself, bear, face`,
  finality: `for +good, forever, permanently, anymore, any +more $, ^ ever $, or +ever, never +again, much|any +longer, soon, once and for all
    after +tonight|today|tomorrow|this, by +tomorrow|morning, tonight, finally, through the night, every +day|night`,
  intent: `think~|thought|thoughts +about|of|how, keep|been|sometimes +thinking|wondering|imagining|picturing, wish~, pray~, fantasise~, fantasize~, daydream~
    urge, urges, tempted, tempting, decided, deciding, made +up +my +mind, have|got|made +a +plan, all +planned, planned +it, googled, googling, research~, looking +up
    scared|afraid|frightened +i|ill, louder, want~ +to +just|go|sleep, just +want, would +rather, id +rather, bought, loaded, ready, voices
    on +purpose
    sometimes $, twice +this, again $
    harder +not +to, access +to`,
  relief: `better +off, happier, be +easier|better|simpler|kinder|best, relief, relieved, peaceful, calm +now|about, feel~ calm, manage|cope +fine, move +on, not +mind|care`,
} as const;
