import { execFileSync } from 'node:child_process';

import { FRAMES_PER_SECOND } from './figure/timeline';
import { fingerprintOf } from './fingerprint';
import { momentsOf } from './moments';
import { painterFor, type Scene } from './scene';

/** Drawn larger than shown, which smooths the edges. */
const DRAWN = 648;
const CLIP = 432;
const THUMBNAIL = 320;
const CELL = 250;
const CELLS = 4;

function ffmpeg(
  frames: Uint8ClampedArray[],
  size: number,
  options: string,
  ...rest: string[]
): void {
  const raw = `-v error -y -f rawvideo -pix_fmt rgb24 -s ${size}x${size} -r ${FRAMES_PER_SECOND} -i -`;
  const input = Buffer.concat(frames.map(({ buffer }) => Buffer.from(buffer)));
  execFileSync('ffmpeg', [...`${raw} ${options}`.split(' '), ...rest], { input });
}

export function writeClip(scene: Scene, path: string): void {
  const options = [
    `-vf scale=${CLIP}:-1:flags=area+accurate_rnd:out_color_matrix=bt709 -pix_fmt yuv420p`,
    '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
    // Main is the highest profile that every Android phone must decode.
    '-c:v libx264 -profile:v main -level 3.1 -preset slower -tune animation -crf 31 -g 999',
    // The filter drops the encoder's note of its own settings.
    '-threads 1 -bsf:v filter_units=remove_types=6 -movflags +faststart -fflags +bitexact',
    `-metadata comment=${fingerprintOf(scene)}`,
  ];
  ffmpeg(scene.frames.map(painterFor(scene, scene.frames, DRAWN)), DRAWN, options.join(' '), path);
}

export function writeThumbnail(scene: Scene, path: string): void {
  const pixels = painterFor(scene, [scene.still], DRAWN)(scene.still);
  ffmpeg([pixels], DRAWN, `-vf scale=${THUMBNAIL}:-1:flags=area -quality 68`, path);
}

/** A labelled page of moments from each scene: two scenes a row, or one in more detail. */
export function writeContactSheet(
  scenes: [string, Scene][],
  detailed: boolean,
  path: string,
): void {
  const [columns, each] = [CELLS * 2, detailed ? CELLS * 2 : CELLS];
  const cells = scenes.flatMap(([, scene]) =>
    momentsOf(scene, each).map(painterFor(scene, scene.frames, CELL)),
  );
  const labels = scenes.map(([id], index) => {
    const [x, y] = [((index * each) % columns) * CELL, Math.floor((index * each) / columns) * CELL];
    return `drawtext=text=${id}:fontsize=18:x=${x + 3}:y=${y + CELL - 20}`;
  });
  const tile = `tile=${columns}x${Math.ceil(cells.length / columns)}`;
  ffmpeg(cells, CELL, `-vf ${[tile, ...labels].join()} -frames:v 1`, path);
}
