import { eachOf } from '#core/language/phrases.ts';

/** What stops a plan without ever adding up to a warning sign. */
export const WORRY_WORDS = {
  lowMood: `${eachOf(`pointless miserable unbearable trapped crying cried sobbing tears panic~
    panicking panicky goodbye exist~ purge~ binge~ starve abuse~ unsafe voices ashamed`)}
    in|to +heaven +with|soon, my|the +grave
    feel~|am|been low|down|sad $, the +use $, i had +enough $, ^ had +enough $, my +thoughts, my +mood +is|has, so +lonely, all +planned
    am +really|so? +struggling +today|lately|mentally? $, ^ really +struggling, have +decided +and, have +decided $, would +manage|cope, what i might do
    hurt~|harm~|kill~|cut~|burn~|hit~|starve~|hate~|blame~|trust +myself, carry|go|going +on +living
    ^ it +is? +all +arranged $, did +it +again +last +night
    done|did +something +stupid|drastic|terrible, what +i +am +about +to +do`,

  vitals: `my +sugar|pressure|levels|sats, ${eachOf('bpm bp glucose sugars dexcom libre cgm glucometer oximeter readings 911 999 111')}`,

  /** With one of these, "odd" and "wrong" are said of the member and not of a thing. */
  ofOneself: `i +am|was, feel~, heard, something, come|came over, i|it|everything|all has|have? +gone|went, ^ gone|went|been|bit, ^ a +bit|little, ^ odd|weird|strange|funny $
    the|my +body`,
  /** Said of traffic as often as of a stomach, so these worry only near a part of the body. */
  hyperbole: `killing +me, on +fire, murder, twisting, kicked, drilling, attack, asleep, gone|went +to +sleep`,
  oneLimb: `arm, leg`,
  complaintGrows: `#|three|four|five|six|seven|eight|nine|ten +days, a +week, worse, worsening, for .. days|weeks, all +week, constant, constantly, not go|going away, not stop~`,

  /** The shapes that a complaint takes, whatever its words. */
  complaint: {
    /** Harmless if it leads to something harmless: "I can't do lunges". */
    opening: `cannot, barely, hardly, not +stop|go, feel~, woke, ever +since, worried, seeing, myself, ended +up, had +to +stop|hold|pull
      ^ keep|keeps|kept, keeps, i|it|and|he|she|they|things +just|still? +keep|kept, everything +is|has|goes|went|looks|seems|sounds
      i +not want to +be|see|feel|live|go|carry|keep|wake, i +not|never plan|expect|intend|deserve|see|able|be|remember|recognise|recognize|think|going|sure|quite
      look~|sound~|seem~|taste~ +like, it +is +like, as +if|though, i .. like +a|an, turns|turned +out, there +is +something|this
      ^ nearly|almost +went|lost|had|did
      world|room +keeps|is|has|went
      think~|thought|thoughts +about|of, might +just
      took|taken|swallowed|downed|necked|drank|drunk|inhaled|breathed|snorted|injected|overdid|burned|burnt|pricked|bounced|landed|passed|leaked
      tired|sick +of
      everything +i|doubled|been|keeps, for +some|several|about +minutes|seconds $`,

    /** People count the days of an illness. Harmless if it is of something harmless. */
    goingOn: `day +#|two|three|four|five|six +of|now|and|with, second|third|fourth|fifth|rd|th +day|night +of|now|running|in
      #|two|three|four|five|six +days|nights|hours +of|now|straight|running|solid, ^ even +a|the|my|water
      sudden, suddenly, out of nowhere, out of the blue
      since +last +night, since +one|two|three|an|# +hour|hours|days, since +this +morning, since +lunch|lunchtime|breakfast`,

    /** The grammar of a death wish. Harmless only when it is about a workout. */
    whatIf: `i|they|everyone|everybody|kids|family|it +would +be|get|manage|cope|all, id +be, i +not +mind|care +if, ^ not +mind|care +if, wish +i|it|the, hope +i|the|it .. not|never
      if +i +was|were|not|never|went|just, i +not +plan|intend|expect, not +going +to +need|be|see, they|kids|everyone|family +will +be +fine|ok|better, they +will +get +over, deserve~ +it|to|a|this|better
      much +longer $, hoping +that|it|i, worth +more
      how +easy +it +would, would +be +so +easy`,

    /** Harmless only as part of a harmless phrase. */
    whole: `worse, worsening, came +on, for no reason, at +rest, is|come|came +back +again
      happening|happened +again, at +it +again, not +touching|helping|shifting +it, for a few seconds, something +is? +up|happened, not +right|normal
      ^ help +me? $, need +help $, please +help $, like +someone|something|somebody, like .. on|inside|through +me, come|came +over $
      different +to|from +usual|normal, went|gone|go|going|goes +all, not +quite|all +with|there|here, not +like +this|me, not +like +it $
      tell|told|tells|say|said|says me? i +was|had|went|look|looked|sound, apparently +i, going +on +with, what wrong|up with, what happening
      says|reads|showing|shows +#, it +said +#, nothing +would|will|has|comes|came|stays|goes|works|helps, only noticed, never had|felt|been .. before|this
      this|that|which +is +new, probably|prob|sure|hopefully it? is? +nothing, if it matters, walk|sleep +it +off, make a fuss, seems|seem +ok|fine|alright
      stairs|walking|dressing|shower took|takes +me, not +fit|go +over|on +my, a +lot +bigger, than the other
      standing|sitting|sat|kneeling|pressing|lying|leaning|pushing +on +me, like +i +have|had +had|been|drunk, something +else +came, tried +to +say|speak|talk|stand|read, lost +about|like|a|some|nearly? +#|few|five|ten|fifteen|twenty|half +minutes|mins|seconds|hour|an
      and +i +mean +it $, where +i +am +going|headed, still +here +for, i +know +which|how $, i +know +which, ready +to +go +and
      without +knowing|noticing|feeling|realising|realizing +it? $, how +long +i +was, for +how +long $, on +top +of +me, coming|came +up +everywhere|all|in, something +is .. with +my|me, not +hear +from +me, right|straight +back +up
      took|taken|swallowed|downed|necked|popped .. handful|fistful|load|loads|bunch|lot|all|whole|packet|packets|bottle|bottles|box|strip|strips +of|my|his|her, hard +to +describe|explain, kinda|bit|little|feel~|feeling|something +off $, kinda|bit|little +off +since|today|after
      there +are|were +two|2 +tellys|tvs|of|screens|moons|roads|clocks
      floor|ground|pavement +came|rushed|rose, not +gone|go +in +so, strip|strips|packet|packets|bottle|blister|vial +is|was? +empty, ^ it +is +# $, other|others|arm|leg|hand|eye|side +has? +stopped +working, left|right|one +arm|arms|leg|legs|hand|hands +has|is? +gone, have|has +gone +bendy|wavy|wonky
      yard|yards|far|away|near|close +from|to? +the +toilet|loo|bathroom, two +of +my +husband|wife|everything, half|middle|part|bits|chunk +of .. is|are +missing|gone, about +it +again
      how +to +explain|describe|say $, my +body .. unfamiliar|different|new, vibes .. off
      # +and +dropping|falling|climbing|rising $, going +to +do +it +tonight $
      left|right +half, pass~ +out, went +out +cold|like, came +round|to +with|and|after, had +a +fit, never +happened, all|everything|it +come|comes|came|coming +back $, not +wake +up? +properly|fully|at
      be|stay|keep|keeping|myself +safe, says|reads|reading|saying +low|high $, the +point +in|of +going|carrying|living|being, ^ wiped +and, looking +through, pain +to +end|stop, make +it +stop, only +see, not +feel +the|my|any, without +stopping +for, cannot +get +my +wind, step +off $, like +i +am +underwater|drowning|floating|falling|dying
      not +let|letting +up, not +clear~|ease~|shift~|settle~|improve~|subside~|budge~ +up|off? $, not +go|going|gone +away, not +gone +off, not +wearing|worn +off
      road|room|world|shop|supermarket|everything +went +away, ^ it +not +stopped|eased|settled, rock +solid, turned +to +greek|gibberish|mush, say .. not +there $, ground|grounds|floor|floors +is? +like .. ship|boat|sea|trampoline
      runs|running|dribbles +out +of? +the|one +side, sat|went|came +down +rather|very|quite? +suddenly|unexpectedly`,
  },
} as const;
