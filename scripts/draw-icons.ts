// Draws assets/icons/: a kettlebell whose face is the dial of a scale.
import { writeFileSync } from 'node:fs';

import { createCanvas, Path2D, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

const [LIGHT_AMBER, AMBER, DEEP_AMBER, WHITE] = ['#F5A133', '#D97706', '#C25E08', '#FFFFFF'];

// The mark is 100 units high, about the origin.
const BODY = new Path2D('M-21.5 50A6 6 0 0 1-25 48.7A41 41 0 1 1 25 48.7A6 6 0 0 1 21.5 50Z');
const HANDLE = new Path2D(
  'M-22-12L-27.2-28.5A12.3 12.3 0 0 1-15.5-44.5H15.5A12.3 12.3 0 0 1 27.2-28.5L22-12',
);
const PIVOT_Y = 22;
const TICK_DEGREES = [-70, -35, 0, 35, 70];
const NEEDLE_DEGREES = 35;

function ray(pen: SKRSContext2D, degrees: number, from: number, to: number, width: number): void {
  const [x, y] = [Math.sin((degrees * Math.PI) / 180), -Math.cos((degrees * Math.PI) / 180)];
  pen.lineWidth = width;
  pen.stroke(new Path2D(`M${x * from} ${PIVOT_Y + y * from}L${x * to} ${PIVOT_Y + y * to}`));
}

function amberFade(pen: SKRSContext2D, top: number, bottom: number, last: string): void {
  const fade = pen.createLinearGradient(0, top, 0, bottom);
  fade.addColorStop(0, LIGHT_AMBER);
  fade.addColorStop(1, last);
  pen.fillStyle = pen.strokeStyle = fade;
}

/** The mark on a clear ground, with the dial cut out of it. `height` is its share of the side. */
function mark(side: number, height: number, ink: 'white' | 'amber'): Canvas {
  function layer(): SKRSContext2D {
    const pen = createCanvas(side, side).getContext('2d');
    pen.translate(side / 2, side / 2);
    pen.scale((side * height) / 100, (side * height) / 100);
    pen.lineCap = 'round';
    return pen;
  }
  const dial = layer();
  for (const degrees of TICK_DEGREES) ray(dial, degrees, 25.5, 30.5, 4.6);
  ray(dial, NEEDLE_DEGREES, 0, 17, 5.4);
  ray(dial, 0, 0, 0.01, 13);

  const pen = layer();
  if (ink === 'amber') amberFade(pen, -50, 50, AMBER);
  else pen.fillStyle = pen.strokeStyle = WHITE;
  pen.fill(BODY);
  pen.lineWidth = 11;
  pen.stroke(HANDLE);
  pen.resetTransform();
  pen.globalCompositeOperation = 'destination-out';
  pen.drawImage(dial.canvas, 0, 0);
  return pen.canvas;
}

function ground(side: number, look: 'amber' | 'black', over?: Canvas, radius = 0): Canvas {
  const canvas = createCanvas(side, side);
  const pen = canvas.getContext('2d');
  if (look === 'amber') amberFade(pen, 0, side, DEEP_AMBER);
  pen.roundRect(0, 0, side, side, radius);
  pen.fill();
  if (over) pen.drawImage(over, 0, 0);
  return canvas;
}

const ICONS: Record<string, Canvas> = {
  icon: ground(1024, 'amber', mark(1024, 0.64, 'white')),
  'ios-dark': mark(1024, 0.64, 'amber'),
  'ios-tinted': ground(1024, 'black', mark(1024, 0.64, 'white')),
  // A launcher's mask is sure to keep only a circle of 66 in 108.
  'android-foreground': mark(1024, 0.44, 'white'),
  'android-background': ground(1024, 'amber'),
  notification: mark(96, 0.9, 'white'),
  splash: mark(1024, 0.8, 'amber'),
  favicon: ground(96, 'amber', mark(96, 0.74, 'white'), 22),
};

for (const [name, canvas] of Object.entries(ICONS)) {
  writeFileSync(`assets/icons/${name}.png`, canvas.toBuffer('image/png'));
}
