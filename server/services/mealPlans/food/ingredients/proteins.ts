import { canned, counted, cup, ounces, pieces, poured, tablespoon } from '../measures';
import { shelf } from './shelf';

const RAW = ounces('raw');
const CAN_OF_BEANS = canned(cup(170, 'drained'), 240);

export const PROTEINS = {
  ...shelf('Meat and fish', 'protein', {
    chicken: ['Chicken breast, skinless', '05062', 1, 9, 220, RAW, 'chicken'],
    chickenThigh: ['Chicken thigh, skinless and boneless', '05096', 1, 7.5, 220, RAW, 'chicken'],
    turkey: ['Turkey breast', '05710', 2, 13, 220, RAW, 'turkey'],
    roastTurkey: ['Roast turkey breast', '05711', 2, 20, 140, ounces('cooked'), 'turkey'],
    turkeyMince: ['Turkey mince, 7% fat', '05665', 2, 11, 200, RAW, 'turkey'],
    beefMince: ['Beef mince, 5% fat', '23557', 2, 16, 200, RAW, 'beef'],
    stewingBeef: ['Lean stewing beef', '23093', 2, 17, 220, RAW, 'beef'],
    steak: ['Sirloin steak, trimmed', '23611', 3, 29, 230, RAW, 'beef'],
    porkLoin: ['Pork loin, trimmed', '10066', 1, 9, 220, RAW, 'pork'],
    porkFillet: ['Pork tenderloin', '10060', 2, 12, 220, RAW, 'pork'],
    lamb: ['Lamb leg, trimmed', '17013', 3, 26, 220, RAW, 'lamb'],
    salmon: ['Salmon fillet', '15236', 3, 26, 190, RAW, 'salmon'],
    smokedSalmon: ['Smoked salmon', '15077', 3, 50, 90, ounces(), 'salmon'],
    trout: ['Trout fillet', '15240', 3, 26, 220, RAW, 'trout'],
    cod: ['Cod fillet', '15015', 3, 24, 230, RAW, 'cod'],
    tilapia: ['Tilapia fillet', '15261', 2, 12, 220, RAW, 'tilapia'],
    tunaSteak: ['Tuna steak', '15127', 3, 33, 200, RAW, 'tuna'],
    // Most prawns on sale were frozen in brine, so this record is the salty one.
    prawns: ['Prawns (shrimp), peeled', '15149', 2, 19, 200, RAW, 'crustaceans', 'sulphites'],
    scallops: ['Scallops', '15172', 3, 45, 200, RAW, 'scallops'],
    mussels: ['Mussels, shelled', '15164', 3, 22, 220, RAW, 'mussels'],
  }),
  ...shelf('Chilled', 'protein', {
    egg: ['Egg', '01123', 1, 5.5, 150, pieces(50, 'large egg', 'large eggs'), 'eggs'],
    eggWhite: ['Liquid egg white', '01124', 2, 9, 180, poured(243), 'eggs'],
    yogurt: ['Greek yogurt, plain low-fat', '01287', 1, 6, 300, cup(245), 'yogurt'],
    cottageCheese: ['Cottage cheese, 2% fat', '01015', 1, 6, 220, cup(225), 'cottage cheese'],
    ricotta: ['Ricotta, part-skim', '01037', 2, 9, 120, cup(245), 'ricotta'],
    tofu: ['Extra-firm tofu', '16159', 1, 5.5, 280, ounces('drained'), 'tofu'],
    silkenTofu: ['Silken tofu', '16162', 2, 7, 220, ounces('drained'), 'tofu'],
    // Tempeh is often made with barley or other grains.
    tempeh: ['Tempeh, gluten-free', '16114', 3, 17, 170, RAW, 'tempeh'],
  }),
  ...shelf('Chilled', 'liquid', {
    milk: ['Milk, 1% fat', '01082', 1, 1.1, 400, poured(244), 'milk'],
    soyMilk: ['Soy milk, unsweetened and fortified', '16222', 1, 2, 400, poured(243), 'soy milk'],
    almondMilk: ['Almond milk, unsweetened', '14091', 2, 2.2, 400, poured(262), 'almonds'],
  }),
  ...shelf('Chilled', 'rich', {
    cheddar: ['Cheddar', '01009', 1, 13, 40, ounces(), 'cheddar'],
    feta: ['Feta', '01019', 2, 18, 50, ounces(), 'feta'],
    mozzarella: ['Mozzarella, part-skim', '01028', 2, 12, 70, ounces(), 'mozzarella'],
    parmesan: ['Parmesan', '01033', 2, 30, 25, tablespoon(5), 'parmesan'],
    hummus: ['Hummus', '16158', 2, 11, 100, tablespoon(15), 'hummus', 'sesame', 'garlic', 'lemons'],
  }),
  ...shelf('Cans and jars', 'protein', {
    tuna: ['Canned tuna in water', '15121', 1, 10, 160, canned(ounces('drained'), 110), 'tuna'],
    sardines: ['Canned sardines', '15088', 1, 13, 120, canned(ounces('drained'), 90), 'sardines'],
    cannedSalmon: ['Canned salmon', '15260', 2, 15, 150, canned(ounces('drained'), 150), 'salmon'],
    chickpeas: [
      'Chickpeas, cooked, no salt added',
      '16057',
      1,
      3.6,
      240,
      CAN_OF_BEANS,
      'chickpeas',
    ],
    blackBeans: [
      'Black beans, cooked, no salt added',
      '16015',
      1,
      3.6,
      240,
      CAN_OF_BEANS,
      'black beans',
    ],
    kidneyBeans: [
      'Kidney beans, cooked, no salt added',
      '16033',
      1,
      3.5,
      240,
      CAN_OF_BEANS,
      'kidney beans',
    ],
    whiteBeans: [
      'White beans, cooked, no salt added',
      '16050',
      1,
      3.6,
      240,
      CAN_OF_BEANS,
      'white beans',
    ],
  }),
  ...shelf('Grains and pulses', 'protein', {
    lentils: ['Green or brown lentils', '16069', 1, 3.6, 110, cup(192, 'dry'), 'lentils'],
    redLentils: ['Red lentils', '16144', 1, 3.8, 110, cup(192, 'dry'), 'lentils'],
    splitPeas: ['Split peas', '16085', 1, 3, 100, cup(197, 'dry'), 'peas'],
    chickpeaFlour: ['Chickpea flour', '16157', 1, 5, 120, cup(92, 'dry'), 'chickpeas'],
    // Textured soy protein is defatted soy flour pressed into crumbs.
    soyMince: ['Soy mince (textured soy protein)', '16117', 1, 9, 65, cup(95, 'dry'), 'soy mince'],
    wheatGluten: ['Vital wheat gluten', '48052', 2, 12, 70, cup(120, 'dry'), 'seitan'],
  }),
  ...shelf('Frozen', 'protein', {
    edamame: ['Edamame, shelled', '11212', 2, 7.5, 180, cup(155, 'cooked'), 'edamame'],
  }),
  ...shelf('Oils, sauces and baking', 'protein', {
    whey: [
      'Whey protein powder',
      '14066',
      2,
      33,
      30,
      { ...counted(30, 'scoop', 'scoops'), stepGrams: 15 },
      'protein powder',
      'milk',
      'soy',
    ],
    soyProtein: [
      'Soy protein isolate powder',
      '16122',
      2,
      26,
      30,
      { ...counted(30, 'scoop', 'scoops'), stepGrams: 15 },
      'protein powder',
      'soy',
    ],
  }),
  ...shelf('Nuts, seeds and dried fruit', 'protein', {
    soyNuts: ['Roasted soybeans, unsalted', '16111', 1, 10, 50, cup(93), 'soy', 'beans'],
  }),
};
