/** How the writer feels about what is named nearby, and how the parts of a sentence connect. */
export const CUE_WORDS = {
  /** Before a complaint these deny it; before anything else they refuse it. */
  not: 'no, not, never, dont, doesnt, didnt, isnt, arent, havent, hasnt, neither, zero, nothing, none',
  avoid:
    'cant, cannot, unable, wont, shouldnt, mustnt, without, avoid, avoiding, skip, exclude, leave out, stay away, stop, hate, dislike, less, fewer, limit, careful, protect, spare, easy on, go easy, rest, used to, instead of, rather than, off limits, banned, struggle, scared, afraid, wish',
  hurt: 'pain, painful, hurt, hurting, sore, soreness, ache, aching, achy, bad, weak, dodgy, stiff, stiffness, tight, tightness, pressure, discomfort, injury, injured, problem, issue, trouble, wrong, torn, tore, tear, sprain, sprained, strain, strained, pulled, tweaked, twisted, rolled, broke, broken, fracture, fractured, ruptured, dislocated, slipped, herniated, bulging, pinched, nerve, swollen, swelling, inflamed, arthritis, arthritic, osteoarthritis, tendonitis, tendinitis, tendinopathy, bursitis, impingement, unstable, damaged, numb, spasm, cramp, flare, flare up, act up, acting up, play up, playing up, bother, aggravate, kill, killing, worse, recovering, rehab, dolor',
  /** A wish that stands even among unknown words. */
  grow: 'bigger, build, building, grow, focus, emphasis, emphasise, emphasize, prioritise, prioritize, tone, define',
  like: 'like, love, enjoy, prefer, want, more, extra, add, include, lots, plenty, favourite, favorite, stronger, strengthen, improve',
  fine: 'fine, ok, okay, alright, healthy, good, great, healed, pain free, dont mind',
  longAgo: 'years ago, years back, long ago, as a kid, as a child, as a teenager, childhood',
  lately:
    'recent, recently, day, week, month, yesterday, last, next, upcoming, again, a year ago, one year ago, 1 year ago, 1 years ago',
  but: 'but, however, although, though, yet, except, apart from, other than, unless, until',
  and: 'and, plus, &, +, so, because',
  pronoun: 'it, its, they, theyre, them',
  /** All is well, or an aim that the other questions already cover. */
  nothingToAvoid:
    'all good, all fine, all clear, nil, nada, nope, n/a, nothing to report, nothing really, not really, im fine, im healthy, lose weight, losing weight, weight loss, gain weight, lose fat, burn fat, belly fat, lose belly fat, build muscle, gain muscle, get fit, out of shape, unfit',
  filler:
    'i, im, ive, id, me, my, am, is, are, be, been, was, were, have, has, had, having, do, does, doing, did, would, will, can, could, should, must, a, an, the, any, all, some, of, to, for, in, on, at, as, with, from, that, this, there, too, also, just, only, very, really, quite, bit, little, slightly, much, please, pls, thanks, or, nor, /, left, right, both, side, lower, upper, old, chronic, mild, minor, severe, serious, slight, sometimes, often, always, currently, now, then, still, ever, known, when, while, during, after, since, get, got, getting, feel, make, give, go, use, keep, need, exercise, movement, move, work, workout, training, train, lift, lifting, joint, muscle, area, anything, everything, else, otherwise, doctor, physio, said, say, told, history, high, deep, heavy, year, ago, two, three, few, several, getting back, get back, coming back, back into, back in shape, heart rate, body weight, my weight, put weight, bear weight, right hand side, left hand side',
} as const;

export type Cue = keyof typeof CUE_WORDS;
