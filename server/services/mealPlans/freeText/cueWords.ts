import type { Cuisine } from '../food/dishes';
import type { Diet, HealthFlag } from '../preferences';

export const DIET_WORDS: Record<Diet, string> = {
  vegetarian:
    'vegetarian, vegetarianism, veggie, meatless, meat free, lacto ovo, ovo lacto, vegetariano, vegetariana',
  vegan: 'vegan, veganism, plant based, animal product, wfpb, vegano, vegana',
  'lactose-free': 'lactose, lactos, lactose free, lactosa, laktose',
  'gluten-free':
    'gluten free, glutenfree, gf, celiac, coeliac, celiac disease, coeliac disease, celiaco, celiaca',
  pescatarian: 'pescatarian, pescetarian, pesco vegetarian',
  halal: 'halal, muslim, haram, islamic',
  kosher: 'kosher, kashrut, jewish',
};

export const HEALTH_WORDS: Record<Exclude<HealthFlag, 'allergy'>, string> = {
  pregnancy:
    'pregnant, pregnancy, expecting, trimester, breastfeeding, breast feeding, nursing, gestational, prenatal, postpartum',
  diabetes:
    'diabetes, diabetic, prediabetes, prediabetic, type 1, type 2, t 1 d, t 2 d, insulin, metformin, blood sugar',
  'kidney disease': 'kidney, kidney disease, kidney failure, kidney stone, ckd, renal, dialysis',
  'eating disorder':
    'eating disorder, disordered eating, anorexia, anorexic, bulimia, bulimic, binge, binge eating, purging, orthorexia, arfid',
  'other condition':
    'medical condition, health condition, illness, blood pressure, high blood pressure, hypertension, cholesterol, high cholesterol, heart disease, heart condition, heart failure, liver disease, fatty liver, gout, ibs, ibd, crohn, colitis, reflux, gerd, cancer, chemo, thyroid, pcos, anaemia, anemia, asthma, pku, warfarin, medication, bariatric, gastric bypass',
};

/** Every cuisine is also a word for itself. */
export const CUISINE_WORDS: Record<string, readonly Cuisine[]> = {
  asian: ['chinese', 'japanese', 'korean', 'thai', 'vietnamese'],
  mediterranean: ['greek', 'italian', 'spanish', 'middle eastern', 'north african'],
  'lebanese, turkish, arabic, persian, egyptian': ['middle eastern'],
  'moroccan, tunisian': ['north african'],
  'tex mex': ['mexican'],
  'scandinavian, swedish, danish': ['nordic'],
  'jamaican, cuban': ['caribbean'],
  'ethiopian, west african, nigerian': ['african'],
  'english, irish': ['british'],
  'pakistani, desi, south asian': ['indian'],
};

export const QUICK_WORDS: Record<string, number> = {
  'quick, fast, speedy, busy, no time, little time, short on time': 20,
  'half an hour, half hour': 30,
  'an hour, one hour': 60,
};

/** How the writer feels about the foods nearby, and how the parts of a sentence connect. */
export const CUE_WORDS = {
  avoid:
    'no, not, non, never, none, nothing, neither, without, avoid, avoiding, exclude, excluding, omit, skip, remove, drop, hold, leave out, cut, cut out, cutting out, less, fewer, limit, reduce, stop, stopped, quit, gave up, give up, hate, dislike, detest, loathe, despise, dont, doesnt, didnt, cant, cannot, wont, shouldnt, mustnt, isnt, arent, unable, used to, stay away, instead of, rather than, sick of, tired of, free from, free of, sin, sans, ohne, kein, keine, 🚫, ❌',
  /** These follow the food that they are about. */
  avoidAfter:
    'gross, disgusting, yuck, awful, horrible, nasty, bad, sick, ill, nausea, upset, hurt, bloat, bloated, bloating, migraine, headache, forbidden, banned, off limits, problem, issue, trigger, aversion',
  free: 'free',
  allergic:
    'allergic, intolerant, intolerent, sensitive, react, allergique, allergisch, alergico, alergica',
  allergyAfter:
    'allergy, allergen, intolerance, sensitivity, reaction, anaphylaxis, anaphylactic, epipen, hives, rash, swelling, swell, dangerous, deadly, kill, allergie, alergia',
  like: 'like, love, enjoy, adore, prefer, want, crave, fancy, fan, keen, favourite, favorite, add, include, more, extra, lots, plenty, yes, give me more, cant live without, cant get enough, nothing but',
  fine: 'fine, ok, okay, can eat, can have, dont mind, not allergic, no problem, no issue',
  except: 'except, apart from, other than, besides, aside from, unless',
  but: 'but, however, although, though, yet',
  and: 'and, or, nor, plus, &, /, +',
  pronoun: 'it, its, they, theyre, them, those, these',
  nothingToAvoid:
    'no restriction, no dietary restriction, no allergy, no food allergy, allergy none, restriction none, no preference, im not vegan, am not vegan, im not vegetarian, am not vegetarian, im not a vegetarian, im not a vegan',
  filler:
    'i, im, ive, id, ill be, me, my, we, our, you, am, is, are, be, was, have, has, had, do, does, would, will, can, could, should, must, a, an, the, any, all, some, of, to, for, in, on, at, as, with, from, that, this, who, which, there, so, too, also, just, only, very, really, much, many, most, mostly, please, pls, thanks, thank, eat, eating, drink, stand, tolerate, digest, handle, make, give, get, cause, keep, follow, need, use, contain, containing, food, meal, dish, recipe, diet, menu, plan, cuisine, style, product, ingredient, stuff, thing, kind, type, other, anything, everything, something, ever, always, absolutely, totally, especially, strict, strictly, severe, severely, mild, mildly, serious, chronic, diagnosed, recovering, history, disease, syndrome, condition, big, huge, good, great, better, fresh, raw, cooked, grilled, roast, roasted, baked, fried, boiled, scrambled, smoked, canned, tinned, frozen, lean, cook, cooking, prep, time, easy, simple, under, within, max, maximum, than, no more than, up to, or less, because, since, due, including, such as, etc, breakfast, lunch, dinner, snack',
} as const;

export type Cue = keyof typeof CUE_WORDS;
