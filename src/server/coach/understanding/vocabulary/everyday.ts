import { anyFormOf } from '#core/language/phrases.ts';

/** What people's days are made of. A statement about one of these is understood to be about that. */
export const EVERYDAY_WORDS = {
  everyday: {
    people: anyFormOf(`
      abuela accountant acquaintance adult agent amateur analyst apprentice architect assistant
      athlete attorney audience aunt auntie baby babysit bairns baker ballerina banker barber
      barista bartender beautician bestie bf bff binmen bloke bodybuilder boss boxer boyfriend
      boys bride broker brood brother buddy builders butcher caregiver carer carpenter cashier
      celebrity champion chap chef child childcare childminder children chiropodist chiropractor
      clan classmate cleaner client coach colleague committee company congregation contractor
      counsellor courier cousin coworker crew crowd customer dad daddy dancer daughter daycare dd
      decorator dentist designer developer dh dietitian director diva doc doctor dr driver ds dude
      electrician employee employer engineer ex family fan farmer father fella fiance fiancee
      firefighter fitter flatmate florist folks friend gang gardener gent gf girlfriend girls
      goddaughter godmother godson gp gramma grammy gramps gran grandad grandbabies grandbaby
      grandchild grandchildren granddad granddaughter grandfather grandkid grandkiddos grandma
      grandmother grandpa grandparent grands grandson granny grocer groom group guests gymnast
      hairdresser handyman headteacher host hostess household housemate hubby hubs husband
      hygienist imam infant inlaws inspector installer instructor intern joiner kid kiddo kiddos
      kin king lad ladies landlady landlord lass laws lawyer lecturer littles locksmith lodger
      mailman mama mamaw manager marine masseuse mate mechanic meemaw midwife mil minister missus
      mom momma mommy mother mover mum mummy munchkin nan nana nanna nanny neighbor neighbour
      nephew newborn niece ninja nonna nurse nursery offspring olympian oma opa optician osteopath
      painter pal papa parents partner passenger pastor pawpaw physio pilot plasterer plumber
      podiatrist police postman priest princess principal professor programmer pt pupil queen
      rabbi realtor receptionist relative removals roofer roomie roommate rugrat runner schoolmate
      secretary sergeant siblings sis sister sitter soldier solicitor son spouse sprog squad staff
      stepdad stepdaughter stepkid stepmom stepmum stepson stranger students superhero supervisor
      surveyor teacher team teammate teen teenager tenant therapist tiler toddler tot tourist
      tradesman trainee trainer tribe tutor twins uncle vet vicar visitors waiter waitress warrior
      wife wifey worker workman workmate workmen youngster`),
    animals: anyFormOf(`
      animal ant aquarium badger beagle beetle budgie bulldog bunny calving cat cattle cheetah
      chihuahua cockapoo collie coop cow crab dachshund deer dinosaur dog doggo doggy dolphin
      donkey duck ferret flamingo foal fox frog gazelle geese gerbil giraffe goat goldfish goose
      gorilla greyhound groomer guinea hamster hedgehog hen hens hippo horse hound husky kangaroo
      kennel kitten kitty koala lab labrador lamb leash lion litter mice moggy monkey mouse mule
      mutt otter owl ox paddock panda parrot penguin pet pig pigeon pony pooch poodle prawn pug
      pup puppy rabbit rat retriever rhino robin rooster seagull seal sheep shrimp sloth slug
      snail spaniel spider squirrel swan tabby terrier tiger toad tortoise turtle unicorn walkies
      walrus whale whippet worm zoomies`),
    work: anyFormOf(`
      account admin agenda alto application appointment appraisal appt assembly assignment attend
      audit audition backlog badge bale banquet barnyard bid boardroom bonus booking branch break
      briefing budget business busy cafeteria calendar call calm canteen career cargo caseload
      catering chaos chaotic charity checkout class classes classroom clinic clock code college
      commute computer conference contract council counter course coursework court crane crop
      cubicle cv deadline debrief deck degree delay department deposition depot desk destress
      detention diary diploma dispatch dissertation document dropoff earlies election email essay
      exam expense facetime factory farm file finalise firm folder forecast forklift freelance
      freight fundraiser gap government grading handover harvest haulage hay headquarters headset
      hectic homework huddle inbox induction interrupt interview inventory invoices job judge
      juggle jury keyboard kiosk laboratory laptop lates launch layoff lecture ledger lesson
      lumber lunchbreak lunchhour manic marking meeting memo merger milking module multitask net
      nights office onboarding oncall orchard organise overrun overtime overwork pallet paperwork
      patient payday payroll pension phd photocopier pickup plant playground playtime plough plow
      postpone presentation printer project promotion proposal quarry quarter reception recess
      redundancy relax report reschedule resident resign resume retired retirement revision rig
      roster rota route salary sale salon sawmill scaffold schedule school screen semester seminar
      server shearing shift site skype slack slide slot smoko software soprano spreadsheet sprint
      staffroom standup stock stocktake store stress stressful studio study submit swamped tax
      taxes teach tender tenor term thesis ticket timesheet timetable toolbox trawler trial
      tutorial typing uni uniform union van verdict vineyard voicemail volunteer vote wage
      warehouse webcam webex webinar weekday weld wfh window work workday workload workplace
      workshop workweek zoom`),
    home: anyFormOf(`
      ac adverts aircon alarm aldi allotment amazon android apartment apron assemble attic
      backpack backyard bag balcony bank barefoot basement bath battery beanbag bed bedding
      bedroom bedsit bedtime belt bench bikini bill bins blanket blender blouse blowout boiler
      bookcase boots boxes bracelet broadband broom bulb bungalow bush button cabinet camera
      candle cap card cardigan carpet cash cellar charger chemist chimney chores clean closet
      clothes clutter coat commercial compost conservatory console corridor costco costume couch
      countertop coupon courtyard crochet crossword cup cupboard curtains cushion cutlery daffodil
      debt decking declutter decorate decoration delivery den diesel digging dishes dishwasher diy
      door doorbell doorstep doorway dorm downstairs drawer dress dressed dresser driveway dryer
      dungarees duplex duster dusting duvet earbuds earring electricity envelope errands extension
      facebook faucet fence fireplace firewood fitbit flagstone flask flat flatpack flipflop
      floorboard flooring flower footstool fork freezer fridge fuel furnace furniture fuse garage
      garbage garden gas gate gift glasses glove gown grass gravel greenhouse grill groceries
      gutters hair haircut hall hallway handbag hardwood hat headphones heater hedge hem herb
      highlights hob home hoodie hoover hose house housework hydrangea ikea instagram internet
      ipad iphone iron jacket jacuzzi jar jeans jewellery jewelry jigsaw jumper key kindle kitchen
      knickers knit ladders laminate lamp landing laundry lawn leaves leggings lego letterbox
      library lidl lightbulb lino lipstick loan loft log lounge luggage mail mailbox makeup mall
      manicure market mascara massage mattress mend mess messy microwave mirror money mop mortgage
      mow mower mud mug mulch nails nap necklace nest netflix news nightie online ottoman outage
      outfit pack package packing paint pajamas pantry pants parcel path patio paving pedicure
      perfume perm petrol pharmacy phone photos picture pillow pipe pjs plate playroom playstation
      plumbing podcast polish pond porch post pot present presentable price prune purse puzzle
      pyjamas quilt radiator radio rake receipt recliner recycle reddit redecorate refund refurb
      relocate remodel remote renovate renovation rent ring rinse robe roof room roses router
      rubbish rug sand sandal saucepan sauna savings scaffolding scale scarf scrub seed series sew
      shed shelf shelves shirt shoes shop shorts shovel show shower shrub sideboard skillet skirt
      slate sleeve sleeveless slippers sneakers snowblower sock socket sofa spa space spade
      speaker specs spoon staircase stairs stamp stove strictly suit suitcase sunroom supermarket
      sweater sweep swimsuit table tan tap tee telly terrace tesco text thermos thermostat tidy
      tights tiktok tile tin tinsel toaster tomatoes towel townhouse toys trash tray tree trousers
      tshirt tulip tupperware tux tv umbrella underwear undies uniform unpack upstairs utility
      vacuum vase veggie veranda vest waistband wallet wallpaper walmart wardrobe wash washer
      washing website weeding weeds wellies whatsapp wheelbarrow wifi windowsill wiring worktop
      wrap xbox yard youtube zip zipper`),
    food: anyFormOf(`
      almond appetizer apple ate avocado bacon bagel bake bakery banquet barbecue batch bbq beans
      beef beer beetroot berry biscuit bistro blueberry boil bread breakfast brekkie brew brisket
      broccoli brownie brunch buffet bun burger burrito butter cabbage cafe cake candy cappuccino
      carrot casserole cereal champagne cheese cheesecake cherry chicken chickpea chili chips
      chocolate cider cocktail cocoa cod coffee cook cooker cookie corn cornbread cracker cream
      crisps crockpot croissant crumpet cucumber cupcake cuppa curry defrost deli dessert dine
      diner dinner dinnertime donut dough doughnut eat eating eggs elevenses entree espresso
      fajita feast flour food fries fruit fry fudge gin grape gravy grits ham hangover helping
      honey hummus hungry icecream kebab ketchup kettle kfc lager lasagna lasagne latte leftovers
      lemonade lentil lettuce loaf lunch lunchtime macaroni mango margarita marinate marmalade
      mcdonalds meal mealtime meat meatball meatloaf melon milk mince muffin mushroom nandos
      nibble noodle nut oatmeal omelette onion oven pancakes pasta pastry pea peach peanut pear
      peel pepper picnic pie pineapple pint pizza plum popcorn pork porridge portion potato
      potatoes preheat prep pretzel prosecco pub pudding pumpkin quiche raspberry recipe reheat
      restaurant rice risotto roast salad salmon sandwich sauce sausage scone seafood serve simmer
      smoothie snack soda soup spaghetti spinach sprout starbucks starter steak stew stir stirfry
      strawberry supper suppertime sushi sweets taco tacos takeaway takeaways takeout tea teatime
      toast toffee tofu tomato trifle tuna turkey veg vegetable waffles yoghurt yogurt`),
    travel: anyFormOf(`
      abroad airbnb airline airport amble america arizona atlanta australia avenue bali barbie
      barge barn bay beach benidorm bicycle bike birmingham bnb boarding boat boston breakdown
      bristol britain bus cab cabin california camper campervan campground camping campsite canada
      canal canoe car caravan caribbean carpark carpool center centre chalet checkin chicago city
      coast colorado condo cornwall cottage countryside cruise cycling cyprus dallas denver depart
      desert detour devon disney dock downtown drive drove dubai dublin edinburgh elevator engine
      england escalator europe excursion expedition explore ferry flew flight florida flown fly
      forest france freeway georgia germany getaway glamping glasgow greece grocery guesthouse
      harbor harbour hawaii highway hike hills holiday holidays holland honeymoon hostel hotel
      houston india inn interstate ireland island italy itinerary japan jetlag jog journey
      junction kayak lake lane lanzarote layover leeds liverpool lobby lodge london majorca malta
      manchester marina mart meadow metro mexico miami minibus moor mot motel motorbike motorhome
      motorway mountains nashville neighborhood neighbourhood ohio orlando outlet paris park
      passport plane portugal postoffice queue ramble ranch resort ride rigs river road roadtrip
      roadworks roam rome runway rv safari sail scooter scotland seaside seatbelt seattle servo
      ship sidewalk sightsee sightseeing ski skiing spain square station staycation street stroll
      suburb subway suite swimming sydney taxi tenerife tent terminal texas thailand timezone tire
      toronto tour tow town tractor traffic trail trailer tram travel travelling trek trip truck
      tube tyre uber uk usa vacation valley van vegas vets view villa village visa wales walk
      wander weekend wheel woods yacht york yorkshire zealand`),
    leisure: anyFormOf(`
      album anniversary aqua argue argument audiobook backstroke badminton bakeoff ballet ballpark
      ballroom bankholiday baptism baseball basketball bible bingo birdwatching birthday bleachers
      bonfire book bowling bowls boxset bridesmaid bunco carnival celebrate celebration ceremony
      channel chapter chat chess choir christening christmas church cinema club concert cookout
      corrie craft cricket crossfit dancing darts disco diwali documentary doze drama eastenders
      easter eid elliptical embroidery engagement episode fair festival fete film finale fireworks
      fishing fixture football footy fortnight funeral gala game gig goalie golf gossip graduation
      guitar gym halfterm halftime halloween hanukkah hobby hockey hogmanay housewarming hunting
      hurling jeopardy journal karaoke kickoff lacrosse league lent magazine mahjong marathon
      married mass match meditate meditation mosque movie museum music musical natter netball
      newyear novel opera orchestra outing paddleboard padel pantomime parade parkrun party
      passover pastime peloton photography piano pickleball pilates playdate playlist playoffs
      pool potluck pottery practice prayer programme prom quarrel quiz ramadan recital referee
      rehearsal reunion rodeo rugby salsa scrabble scrapbook scrimmage season sermon service
      sitcom skating sketch sleepover snooker snooze soap soccer socialise socialize softball song
      sport stadium stag sudoku sunbathe surf swam swim synagogue tailgate tango tantrum tennis
      thanksgiving theater theatre tournament trampoline treadmill trivia tune ukulele valentine
      violin volleyball waltz wedding woodwork wordle worship xmas zoo zumba`),
    weather: anyFormOf(`
      arctic autumn balmy baltic beautiful blizzard breathtaking breeze breezy bucketing celsius
      chilly climate cloud cloudy dawn daylight degrees downpour dreich drizzle drizzly dusk
      fahrenheit frost frosty gale gorgeous gust hail heat heatwave humid hurricane icy indoor
      lashing monsoon moon muddy muggy nippy outdoor outside overcast parky pelting pissing pollen
      pouring puddle rain rainbow rainy scorching sky sleet slush smog snow snowstorm snowy spring
      storm stormy stuffy stunning summer sun sunny sunrise sunset sunshine sweltering thunder
      thunderstorm tornado tropical weather wind windy winter wintry`),
  },
} as const;
