const SITTING_OR_STANDING = `standing|stand +or|and +seated|sitting|chair|sit +only?, standing or in|on chair +only?
  seated|sitting|chair|sit +or|and +standing|stand +only?`;

/** Ways of saying that a position or impact is out of reach. They mean the same in any sentence. */
export const ABILITY_WORDS = {
  mustSit: `wheelchair, wheel|power chair, powerchair, mobility scooter, chairbound, chair bound,
    paraplegic, paraplegia, non weight bearing, nwb, not weight bearing, bedbound, on +crutches,
    cannot stand +up? $, cannot stand +up? +for|long|more|much|very|too|at|unaided|unsupported|or|well|today|without|longer
    cannot walk +or|and +stand, cannot be|stay on my feet, cannot be|stay +up|standing|upright,
    not able to stand, not stand +for|long, no|not|nothing|without|avoid any|prolonged|long? +standing
    only stand for|about|#, standing .. hard|difficult|hurts|painful|problem|struggle|impossible|tiring|exhausts
    standing +is +out, standing +not .. possible|option|happening|good|easy|doable, trouble|difficulty|hard|struggle|hurts|difficult to|with? stand|standing
    need|have|got|prefer|rather to? sit|seated +down? $, need|have|got|prefer|rather|must to? +sit +for|down|to|while|when|most
    off +my +feet
    cannot|not exercise|workout|do|work|manage out|anything|much|them|it? while? +standing
    standing +for? +more|longer +than, standing .. too +much, legs +not +hold .. long, only +manage|do|exercise|work .. sitting|seated|chair, cannot +be +upright, cannot|not +bear +weight, cannot +weight +bear, housebound +and +chair, everything +from +a|my +chair, must +be +sitting|seated, stand +only +for, can +stand +for +only|about|maybe|a +a? +minute|few|#, no +legs, double +amputee
    rollator|walker|scooter +seat, from +my|a +seat|rollator|scooter|bed +only
    refuse +to +stand, work|exercise|train +out? +from|in +my|a +chair|seat
    keep +me +in +a|my|the +seat|chair
    everything|exercises|all +from|in +my|a +recliner|armchair|seat|bed
    too +bad|sore|painful|weak +to +stand
    cannot +to +stand, not +safe|steady|stable +to|when|while? +stand|standing, unsafe +to|when|while? +stand|standing, legs +not +hold +me +up? +for`,

  noFloor: `cannot|not|never get +back|myself? +up +again|off|from|after|afterwards|once|if|easily
    cannot|not|never get +back +up, cannot get +up|down $, cannot get +up|down +and|or +down|up|back
    getting +back? +up|down .. hard|difficult|struggle|problem|impossible|issue|nightmare
    hard|trouble|struggle|difficulty|difficult|help|ages|forever to? get|getting +back? +up|down
    cannot|no|not|nothing|avoid|without|hate .. lie|lying|lay|laying, lying|laying flat|down .. hurts|makes|gives|triggers|hard|out|bad
    ${SITTING_OR_STANDING}, off +the +floor|ground|mat
    no|avoid|not|nothing .. getting +up|down
    once +i +am +down, if +i +get|go|lie +down .. stay|staying|stuck|never|not, crane|forklift|hoist|winch|brigade .. get|lift +me +up|off, stuck +down +there, never +get +up +again, floor +and +i, no +getting +down, not +go +down +there, beached +whale, cannot +lie|lay +flat|down|on
    no|nothing|avoid|not .. get +down|up +and +up|down|back
    cannot +get +down +there
    cannot +go +down +there
    nothing +down +there $`,

  lowImpact: `low|no|zero|lower|non|minimal|less +impact, lowimpact, no|not|nothing|avoid|cannot|without .. impact|impacts
    no|nothing|avoid|cannot do? running|jogging|jog|run|pounding|jarring|jolting, impact .. hurts|bad|out
    easy|gentle|kind|easier on|to joints, joint friendly, downstairs neighbour|neighbours|neighbor|neighbors
    neighbour|neighbours|neighbor|neighbors|people|flat .. downstairs|below|underneath|complain~
    upstairs|floor +flat|apartment, apartment friendly, feet .. on the ground|floor, no|not|without stomping|thumping
    gentle|easy|light|low|careful on|with impact, keep .. impact +low|down, ^ impact $, high +impact
    feet leave|leaving|off ground|floor, leave|leaving +the +ground, one foot on ground|floor
    nothing|no|not|avoid .. jars|jolts|jarring|pounds|bounces|jiggles|thumps|thuds, nothing +bouncy|jumpy|springy, no +plyo|plyos|plyometrics, impact +free, non +jumping, cannot +run +or|and, cannot +do +impact, soft +landings, flat +below, both +feet +on|down
    low +in +impact
    foot|feet +stay|stays|must|planted +stay|be? +on +the +ground|floor
    away +from .. impact`,

  chair: `seated, sitting, sat, sit, chair, chairs, armchair, chairobics`,
  floor: `floor, floors, floorwork, ground, mat, mats, matwork, lying +down, lie|lay|laying +down
    on|off +the +carpet|rug|grass
    horizontal
    groundwork
    on +the +deck $`,
  onlyUpright: `standing|upright +up? +exercises|moves|work|workouts|stuff? +only, only|just|prefer|stay|all +standing|upright, keep it|me|everything standing|upright
    stay|keep me? +on +my +feet
    everything|all|exercises|workouts|it +standing|upright, want|prefer|rather|like to? +stand, standing +please|exercises|workouts|moves, no +sitting|seated|chair +or|exercises`,

  /** Chairs, sitting and floors that say nothing of how to exercise. */
  noPosition: `sit|sitting|sat .. all +day, sit|sitting|sat .. long|ages|hours|lot, from|after|when +sitting
    out|up of|from +a|the|my low? +chair|chairs, chair .. hold|support|balance|nearby, hold~ .. chair
    first|second|third|fourth|top|ground|th|rd|nd|upper|thin|creaky|squeaky +floor|floors
    cat|dog|puppy|kitten|toddler|baby|he|she .. sat|sitting on, people|help and a chair, need|takes|use a chair to get
    when|if +i +sit`,
} as const;
