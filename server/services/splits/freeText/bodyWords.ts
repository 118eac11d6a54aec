import type { Equipment, Movement } from '@shared/exercises';
import type { Preferences } from '../preferences';

/** What a word stands for, as the parts of a reading that it adds to. */
export type Effect = Partial<Preferences>;

export interface Subject {
  /** What to leave out when it is hurt, refused or in doubt. */
  avoided: Effect;
  /** Left out as well unless it was merely refused: "no chest exercises" is not chest pain. */
  hurt?: Effect;
  /** Absent where a wish cannot be granted safely, as for "stronger knees". */
  wished?: Effect;
}

/** Parts of the body. They are protected unless the clause clears them. */
export const AREA_WORDS: Record<string, Subject> = {
  'neck, nek, cervical, cervical spine, cuello, nacken': { avoided: { joints: ['neck'] } },
  'shoulder, delt, deltoid, hombro, schulter, epaule': {
    avoided: { joints: ['shoulder'] },
    wished: { focus: ['shoulders'] },
  },
  'rotator cuff, rotator, cuff, ac joint, collarbone, collar bone, clavicle, scapula, shoulder blade, supraspinatus':
    { avoided: { joints: ['shoulder'] } },
  'labrum, labral': { avoided: { joints: ['shoulder', 'hip'] } },
  'elbow, elbo, codo': { avoided: { joints: ['elbow'] } },
  'wrist, rist, hand, finger, thumb, scaphoid, grip, muneca': { avoided: { joints: ['wrist'] } },
  'back, bak, espalda, rucken, lat': {
    avoided: { joints: ['lower_back'] },
    wished: { focus: ['back'] },
  },
  'lower back, low back, lowerback, lumbar, si joint, sacroiliac, sacrum, tailbone, coccyx, disc, disk, l 4, l 5, s 1':
    { avoided: { joints: ['lower_back'] } },
  'spine, spinal, vertebra, vertebrae': { avoided: { joints: ['lower_back', 'neck'] } },
  'upper back, trap, thoracic': {
    avoided: { joints: ['neck'], muscles: ['back'] },
    wished: { focus: ['back'] },
  },
  'hip, hip flexor, hip labrum, pelvis, piriformis, cadera': { avoided: { joints: ['hip'] } },
  'groin, adductor, inner thigh': {
    avoided: { joints: ['hip'], muscles: ['inner_thighs'] },
    wished: { focus: ['inner_thighs'] },
  },
  'knee, kne, kness, nee, kneecap, patella, patellar, meniscus, acl, mcl, pcl, lcl, it band, itb, rodilla, knie, genou':
    { avoided: { joints: ['knee'] } },
  'ankle, foot, feet, heel, toe, achilles, shin, tobillo': { avoided: { joints: ['ankle'] } },
  chest: {
    avoided: { muscles: ['chest'] },
    hurt: { healthFlags: ['chest pain'] },
    wished: { focus: ['chest'] },
  },
  'pec, pectoral': {
    avoided: { muscles: ['chest'], joints: ['shoulder'] },
    wished: { focus: ['chest'] },
  },
  rib: {
    avoided: {
      muscles: ['chest', 'core'],
      joints: ['shoulder'],
      movements: ['twisting', 'jumping'],
    },
  },
  arm: {
    avoided: { muscles: ['biceps', 'triceps', 'forearms'] },
    hurt: { joints: ['shoulder', 'elbow', 'wrist'] },
    wished: { focus: ['biceps', 'triceps'] },
  },
  bicep: {
    avoided: { muscles: ['biceps'] },
    hurt: { joints: ['elbow'] },
    wished: { focus: ['biceps'] },
  },
  tricep: {
    avoided: { muscles: ['triceps'] },
    hurt: { joints: ['elbow'] },
    wished: { focus: ['triceps'] },
  },
  forearm: { avoided: { joints: ['wrist', 'elbow'] }, wished: { focus: ['forearms'] } },
  'upper body': {
    avoided: { joints: ['shoulder', 'elbow', 'wrist'] },
    wished: { focus: ['chest', 'back', 'shoulders'] },
  },
  'core, abs, ab, abdominal, abdomen, stomach, belly, pot belly, oblique, six pack': {
    avoided: { muscles: ['core'] },
    hurt: { joints: ['lower_back'] },
    wished: { focus: ['core'] },
  },
  'glute, butt, bum, booty, buttock': {
    avoided: { muscles: ['glutes'] },
    hurt: { joints: ['hip'] },
    wished: { focus: ['glutes'] },
  },
  'quad, quadriceps': {
    avoided: { muscles: ['quads'] },
    hurt: { joints: ['knee'] },
    wished: { focus: ['quads'] },
  },
  'hamstring, hammy': {
    avoided: { muscles: ['hamstrings'] },
    hurt: { joints: ['hip'], movements: ['running'] },
    wished: { focus: ['hamstrings'] },
  },
  'calf, calves': {
    avoided: { muscles: ['calves'] },
    hurt: { joints: ['ankle'] },
    wished: { focus: ['calves'] },
  },
  'leg, thigh, lower body': {
    avoided: { joints: ['hip', 'knee', 'ankle'], muscles: ['quads', 'hamstrings', 'glutes'] },
    wished: { focus: ['quads', 'hamstrings', 'glutes'] },
  },
};

/** Words that are a complaint in themselves. Only a plain denial clears one. */
export const CONDITION_WORDS: Record<string, Effect> = {
  'whiplash, torticollis': { joints: ['neck'] },
  'frozen shoulder, slap tear': { joints: ['shoulder'] },
  'tennis elbow, golfers elbow, epicondylitis': { joints: ['elbow'] },
  'carpal tunnel, carpal, de quervain, tfcc, rsi, repetitive strain': { joints: ['wrist'] },
  'sciatica, sciatic, lumbago, backache, scoliosis, spondylolisthesis, spondylitis, stenosis': {
    joints: ['lower_back'],
  },
  'runners knee, jumpers knee, chondromalacia, patellofemoral, osgood schlatter': {
    joints: ['knee'],
  },
  'plantar fasciitis, plantar, fasciitis, shin splint, bunion': { joints: ['ankle'] },
  'wheelchair, crutch, cant walk, cant stand up': {
    joints: ['hip', 'knee', 'ankle'],
    movements: ['floor'],
    healthFlags: ['other condition'],
  },
  'hernia, diastasis, diastasis recti, prolapse, pelvic floor, stoma, colostomy, ileostomy': {
    joints: ['lower_back'],
    muscles: ['core'],
    healthFlags: ['other condition'],
  },
  'osteoporosis, osteopenia, brittle bone': {
    movements: ['bending', 'twisting', 'sit_up', 'jumping'],
    healthFlags: ['other condition'],
  },
  'thin floor, neighbour, neighbor, quiet, low impact, apartment': { movements: ['jumping'] },
  'low ceiling': { movements: ['overhead', 'jumping'] },
  angina: { healthFlags: ['chest pain'] },
  'heart, ticker, heartbeat, irregular pulse, heart attack, heart failure, heart disease, heart condition, cardiac, cardiologist, coronary, cardiomyopathy, arrhythmia, afib, atrial fibrillation, tachycardia, palpitation, murmur, pacemaker, stent, bypass, aneurysm, aorta, aortic, mitral, defibrillator, icd, long qt, brugada, wpw, svt, hcm, chf, bradycardia, marfan':
    { healthFlags: ['heart trouble'] },
  'faint, fainted, fainting, pass out, passed out, passing out, black out, blacked out, blackout, dizzy, dizziness, lightheaded, light headed, vertigo, room spins, head spins, woozy, keel over, syncope, collapsed, pots, pots syndrome, dysautonomia, vasovagal, narcolepsy':
    { healthFlags: ['fainting'] },
  'pregnant, pregnancy, expecting, weeks along, months along, weeks gone, months gone, baby due, due date, trimester, prenatal, postpartum, postnatal, gave birth, had a baby, embarazada, schwanger':
    { healthFlags: ['pregnancy'] },
  'stroke, seizure, epilepsy, epileptic, concussion, blood clot, dvt, embolism, short of breath, shortness of breath, breathless, out of breath, cant breathe, copd, chemo, chemotherapy, cancer, dialysis, retina, blood thinner, warfarin, anticoagulant, haemophilia, hemophilia, sickle cell, tia, emphysema, pneumonia, pneumothorax, cystic fibrosis, leukaemia, leukemia, lymphoma, myeloma, tumour, radiotherapy, sepsis, mono, glandular fever, rhabdo, als, motor neurone, motor neuron, muscular dystrophy, myasthenia, myasthenia gravis, anorexia, bulimia':
    { healthFlags: ['serious condition'] },
  'asthma, asthmatic, diabetes, diabetic, blood pressure, hypertension, high bp, kidney disease, fibromyalgia, chronic fatigue, long covid, multiple sclerosis, parkinson, glaucoma, anaemia, anemia, migraine, eating disorder, medication, beta blocker, ehlers danlos, hypermobility, hypermobile, eds, ms, cfs, lupus, crohn, gout, cerebral palsy, apnoea, apnea':
    { healthFlags: ['other condition'] },
};

/** Recent unless the sentence dates it years back. */
export const SURGERY_WORDS =
  'surgery, surgical, operation, operated, op, post op, postop, reconstruction, replacement, replaced, arthroscopy, fusion, c section, caesarean, cesarean, stitches, appendix out, tonsils out, gallbladder out, removed, transplant, keyhole, appendectomy, hysterectomy, mastectomy';

export const MOVEMENT_WORDS: Record<Movement, string> = {
  jumping: 'jump, jumping, hop, hopping, plyo, plyometric, impact, high impact, bouncing, skipping',
  running: 'run, running, jog, jogging, sprint, sprinting',
  overhead:
    'overhead, over head, overhead press, overhead pressing, shoulder press, military press, ohp, above my head, over my head',
  kneeling: 'kneel, kneeling, all fours',
  bending: 'bend, bending, bend over, bending over, bend forward, hinge, hinging',
  twisting: 'twist, twisting, rotation, rotating',
  floor: 'floor, ground, lie down, lying down, lying, lie flat, lie on my back, lying on my back',
  hanging: 'hang, hanging',
  squat: 'squat, squatting, back squat',
  lunge: 'lunge, lunging',
  deadlift: 'deadlift, dead lift, deadlifting, rdl',
  bench_press: 'bench, bench press, benching',
  leg_press: 'leg press',
  push_up: 'push up, push ups, pushup, press up, press ups, pressup',
  pull_up: 'pull up, pull ups, pullup, chin up, chin ups, chinup',
  dip: 'dip, dips',
  row: 'row, rows, rowing',
  plank: 'plank, planking',
  sit_up: 'sit up, sit ups, situp, crunch',
  burpee: 'burpee',
};

export const KIND_OF_WORK_WORDS: Record<string, Subject> = {
  'cardio, hiit, conditioning, endurance, stamina': {
    avoided: { muscles: ['cardio'] },
    wished: { focus: ['cardio'] },
  },
  'stretch, stretching, yoga, flexibility, flexible, mobility work, more mobility': {
    avoided: { muscles: ['mobility'] },
    wished: { focus: ['mobility'] },
  },
  'press, pressing, pushing': {
    avoided: { movements: ['bench_press', 'overhead', 'push_up', 'dip'], muscles: ['chest'] },
  },
};

/** Each stands for every exercise that a search for it finds. */
export const EXERCISE_FAMILY_WORDS = [
  'curl',
  'leg curl',
  'leg raise',
  'calf raise',
  'lateral raise',
  'hip thrust',
  'bridge',
  'pulldown',
  'fly',
  'shrug',
  'swing',
  'step up',
  'bike',
  'treadmill',
  'back extension',
  'triceps extension',
  'chest press',
  'handstand',
];

export const EQUIPMENT_WORDS: Record<string, readonly Equipment[]> = {
  barbell: ['barbell', 'landmine'],
  dumbbell: ['dumbbells'],
  kettlebell: ['kettlebell'],
  'band, resistance band': ['resistance_band'],
  machine: ['machine'],
  cable: ['cable'],
  'free weight': ['barbell', 'dumbbells', 'kettlebell', 'landmine'],
  'weights, heavy lifting, lift heavy, heavy weight': [
    'barbell',
    'dumbbells',
    'kettlebell',
    'landmine',
    'machine',
    'cable',
    'sled',
    'medicine_ball',
  ],
};
