import type { Pose } from './pose';
import { type Skeleton, skeletonBetween } from './skeleton';

export const FRAMES_PER_SECOND = 24;
const USUAL_SECONDS = 1.1;

/** A cubic from 0 to 1 that starts and ends at rest, except at a passing pose. */
function eased(from: Pose, to: Pose, time: number): number {
  const [startSpeed, endSpeed] = [from.passing ? 1 : 0, to.passing ? 1 : 0];
  const smooth = time * time * (3 - 2 * time);
  return smooth + time * (1 - time) * (startSpeed * (1 - time) - endSpeed * time);
}

/** Every frame of a loop that runs through the poses and back to the first. */
export function framesOf(poses: readonly Pose[]): Skeleton[] {
  const moves = poses.map((from, index) => {
    const to = poses[(index + 1) % poses.length] ?? from;
    return { from, to, hold: from.hold ?? 0, seconds: to.seconds ?? USUAL_SECONDS };
  });
  const total = moves.reduce((sum, { hold, seconds }) => sum + hold + seconds, 0);
  const count = Math.round(total * FRAMES_PER_SECOND);
  const frames: Skeleton[] = [];
  let start = 0;
  for (const { from, to, hold, seconds } of moves) {
    while (frames.length < count) {
      const time = ((frames.length * total) / count - start - hold) / seconds;
      if (time >= 1) break;
      frames.push(skeletonBetween(from, to, eased(from, to, Math.max(0, time))));
    }
    start += hold + seconds;
  }
  return frames;
}
