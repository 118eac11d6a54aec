import type { Frame, Scene } from './scene';
import { distance } from './vector';

function difference(one: Frame, other: Frame): number {
  const others = [...other.body, ...other.held];
  return [...one.body, ...one.held].reduce(
    (sum, { centre }, part) => sum + distance(centre, others[part]?.centre ?? centre),
    0,
  );
}

/** The index of the highest score. */
const best = (scores: number[]): number => scores.indexOf(Math.max(...scores));

/**
 * The thumbnail's pose and the frames least like it and each other, in the order of the loop.
 * Even steps in time would keep meeting the same phase of a quick cycle.
 */
export function momentsOf({ frames, still }: Scene, count: number): Frame[] {
  const picks = [{ frame: still, at: best(frames.map((frame) => -difference(frame, still))) }];
  while (picks.length < count) {
    const at = best(
      frames.map((frame) => Math.min(...picks.map((pick) => difference(frame, pick.frame)))),
    );
    picks.push({ frame: frames[at] ?? still, at });
  }
  return picks.sort((a, b) => a.at - b.at).map(({ frame }) => frame);
}
