import { EQUIPMENT_AT, LOCATIONS, type Exercise, type Location } from '../exercise';

type Traits = Pick<Exercise, 'muscleGroup' | 'secondaryMuscles' | 'pattern' | 'stresses'>;

type Member = Pick<Exercise, 'id' | 'name' | 'level' | 'steps'> &
  Partial<
    Pick<
      Exercise,
      | 'otherNames'
      | 'equipment'
      | 'measure'
      | 'perSide'
      | 'staple'
      | 'effort'
      | 'stresses'
      | 'secondaryMuscles'
    >
  > & {
    /** For what the equipment does not say, such as needing a wall or room to run. */
    onlyAt?: readonly Location[];
  };

/**
 * Exercises that share their muscles and pattern. A member's stresses add to the family's, and its
 * secondary muscles replace the family's.
 */
export function family(traits: Traits, members: readonly Member[]): Exercise[] {
  return members.map(({ onlyAt = LOCATIONS, equipment = [], stresses = [], ...member }) => ({
    otherNames: [],
    measure: 'reps',
    perSide: false,
    staple: false,
    effort: 'moderate',
    ...traits,
    ...member,
    equipment,
    stresses: [...traits.stresses, ...stresses],
    locations: onlyAt.filter((location) =>
      equipment.every((piece) => EQUIPMENT_AT[location].includes(piece)),
    ),
    animationAsset: `${member.id}.mp4`,
  }));
}
