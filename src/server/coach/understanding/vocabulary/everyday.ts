import { eachOf } from '#core/language/phrases.ts';

/** What people's days are made of. A clause about one of these is understood to be about that. */
export const EVERYDAY_WORDS = {
  everyday: {
    people: eachOf(`
      coach family kid kids kiddo kiddos child children baby toddler teen teenager twins son
      daughter grandkid grandkids grandchildren grandson granddaughter grandbaby grandbabies
      husband hubby wife partner boyfriend girlfriend mum mom dad mother father parents sister
      brother niece nephew aunt auntie uncle cousin gran grandma nan grandad laws friend friends
      mate neighbour neighbours neighbor neighbors visitors guests company boss colleague
      colleagues coworker client clients roommate flatmate dog dogs puppy cat cats pet physio pt
      trainer doctor doc dr gp nurse dentist vet hairdresser plumber electrician builders nana
      nanna granny grandpa granddad grandchild stepson stepdaughter fiance fiancee spouse missus
      ex bestie pal pals buddy lads girls boys ladies siblings relatives folks inlaws littles
      newborn babysit~ childcare daycare nursery sitter manager team customer customers students
      teacher landlord postman mailman cleaner decorator engineer contractor mechanic instructor
      kitten pup pups horse horses hens chickens rabbit labrador spaniel mama momma mommy mummy
      daddy papa pawpaw mamaw meemaw grandkiddos crew pastor congregation kin sis wifey fella
      bairns`),
    work: eachOf(`
      work~ job office shift shifts nights meeting meetings call calls zoom teams deadline
      deadlines emails desk laptop computer screen screens presentation conference project
      overtime commute~ school class classes college uni homework exam exams teach~ study~ retired
      retirement volunteer~ interview appointment appointments appt wfh break paperwork
      spreadsheet busy hectic manic swamped chaos chaotic stress stressful destress relax~ calm
      calming audit payroll invoices report reports marking lesson lessons lecture lectures
      webinar standup workshop warehouse factory farm store site clinic rota roster email inbox
      admin essay thesis assignment term semester taxes tax boardroom cubicle lunchbreak promotion
      payday clock~ pickup dropoff schedule calendar diary slot window gap typing`),
    home: eachOf(`
      home house apartment kitchen lounge bedroom garage basement garden~ yard lawn mow~ boiler
      dishwasher laundry washing ironing clean~ hoover~ vacuum~ tidy~ chores errands housework
      decorate~ paint~ boxes furniture sofa couch carpet rug telly tv netflix radio podcast phone
      wifi delivery parcel amazon aldi lidl costco walmart tesco shop~ groceries supermarket bill
      bills money bank shower bath bedtime nap space stairs flat room hallway hall landing loft
      attic shed porch deck patio balcony conservatory driveway fence hedge hedges grass weeding
      weeds digging raking leaves allotment greenhouse plants flowers roses tomatoes compost bins
      dishes dryer washer fridge freezer microwave heating radiator roof windows curtains
      wallpaper shelves wardrobe closet drawer table bed mattress renovation renovating diy
      packing unpacking knit~ sew~ crochet~ quilt~ crossword puzzle jigsaw show series news soaps
      strictly adverts commercial internet battery charger doorbell package mail library market
      mall ikea pharmacy chemist clothes dress jeans trousers pants leggings shorts shirt suit
      skirt shoes trainers sneakers slippers boots socks pyjamas pajamas pjs outfit uniform hair
      makeup scale scales tile lego toys presents present wrap~ recliner stove grill mower mulch
      gutters snowblower shovel~ thermostat ac manicure nails price prices coupon
      ladders scaffolding sock alarm fitbit photos pictures
      aircon
      mop~ sweep~ scrub~`),
    food: eachOf(`
      breakfast brunch lunch lunchtime dinner supper tea coffee cuppa kettle oven cook~ bake~ meal
      meals snack~ biscuit biscuits cookie cookies cake chocolate pizza pasta rice roast takeaway
      takeout restaurant pub cafe barbecue bbq recipe recipes salad soup sandwich curry hungry ate
      eat eating food dessert pudding pie pastry donut donuts doughnut crisps chips fries burger
      tacos chicken turkey steak eggs toast porridge oatmeal cereal bread cheese potatoes veg
      casserole stew lasagne lasagna chili leftovers buffet picnic smoothie simmer~ boil~ brew~
      crockpot cooker cornbread gravy brisket meatloaf pancakes waffles grits bacon beans`),
    outings: eachOf(`
      holiday holidays vacation trip travel~ travelling hotel airbnb motel caravan camping cruise
      beach park flight flights plane airport bus car drive driving drove traffic wedding married
      birthday party anniversary christmas xmas thanksgiving easter church choir concert cinema
      movie film book club game match football soccer golf tennis pickleball swim swimming swam
      backstroke pool bike cycling hike~ walk~ jog~ gym pilates zumba weekend reunion cabin
      cottage lodge tent rv camper resort villa ship boat ferry lake seaside coast mountains hills
      woods trail countryside town city village abroad view sightseeing museum zoo theatre theater
      gig festival parade bingo quiz bowls bowling darts rugby cricket baseball basketball hockey
      netball badminton kickoff halftime recital practice rehearsal graduation christening baptism
      bridesmaid honeymoon halloween diwali eid hanukkah journey motorway highway roadtrip layover
      station taxi uber van ride riding ski skiing kayak~ fishing parkrun marathon dancing aqua
      spain france italy greece portugal florida vegas disney london scotland wales cornwall
      mexico hawaii funeral tailgate rodeo potluck cookout carpool scrimmage tournament season
      playoffs league stadium ballpark bleachers ranch barn truck tractor hunting trailer condo
      downtown interstate texas ohio georgia california houston chicago footy temple mosque
      synagogue bible
      mass mart hurling paddleboard surf surfing rigs servo barbie`),
    weather: eachOf(`
      weather rain~ rainy pouring snow~ icy sunny sunshine sun windy storm stormy humid heatwave
      chilly outside outdoors indoors indoor winter summer spring autumn muddy frosty frost
      drizzle drizzly bucketing hail thunder blizzard heat scorching sweltering roasting breezy
      sunrise sunset gorgeous beautiful breathtaking stunning
      lashing pelting pissing dreich`),
  },

  /** Phrases whose words would otherwise be taken for a wish or a worry. */
  aside: `hard +to|time|work|floor|floors|wood, working|worked|trying|tried +hard, easy +to +follow|do|say, not +easy +being|to,
    light +bulb|switch|lunch|dinner|meal|breakfast, long story short, quick +question, at a stretch, home stretch, no +longer, in +a +row
    give it a shot|go|try|bash, one thing after another, another +day|time|thing|week|meeting|question, extra +tired|gentle|easy|careful|hard|sore|time|shift|weight|energy|light|short|long|slow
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
    on|use +my|a +tablet, how good|great|nice|well .. felt, not want to be slipping|falling|sore|sweaty|late, step +record`,
} as const;
