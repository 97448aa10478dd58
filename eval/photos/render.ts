import { diceOf, KINDS, ordinaryScene, type Dice, type Kind, type Scene } from './scenes';

const TITLE = 'Daily Radiance Serum';
const ABOVE =
  'A lightweight daily care with retinol that leaves skin feeling soft and looking radiant. Apply a few drops to the face in the morning and evening, and avoid the eye area.';
const BELOW = 'Made in France. Keep out of reach of children. Store away from heat and direct sunlight.';
const FONTS = ['sans-serif', 'serif', 'Arial', 'Arial Narrow', 'Palatino', 'Century Gothic'];
const MARGIN = 80;

function canvasOf(width: number, height: number): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new Error('No canvas.');
  return context;
}

function wrap(context: CanvasRenderingContext2D, text: string, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1) ?? ''} ${word}`;
    if (lines.length > 0 && context.measureText(longer).width <= width) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

/** The back of a pack: a title, prose, the list, more prose and a barcode. */
function print(names: string[], { colours: [ground, ink] }: Scene, { between, pick }: Dice) {
  const family = `${pick(FONTS)}, sans-serif`;
  const [narrowing, leading, width] = [pick([1, 1, 0.85, 0.7]), between(43, 54), between(900, 1500)];
  const list = `Ingredients: ${names.join(pick([', ', ', ', ' • ']))}.`;
  const ruler = Object.assign(canvasOf(1, 1), { font: `40px ${family}` });
  const lines = [ABOVE, pick([list, list.toUpperCase()]), BELOW].flatMap((text) => [
    ...wrap(ruler, text, width / narrowing),
    '',
  ]);
  const foot = 220 + lines.length * leading;
  const label = canvasOf(width + 2 * MARGIN, foot + 160);
  label.fillStyle = ground;
  label.fillRect(0, 0, label.canvas.width, label.canvas.height);
  Object.assign(label, { font: `bold 76px ${family}`, fillStyle: ink });
  label.fillText(TITLE, MARGIN, 130, width);
  for (let x = MARGIN; x < MARGIN + 400; x += between(12, 20))
    label.fillRect(x, foot - 40, between(3, 9), 130);
  label.font = ruler.font;
  label.scale(narrowing, 1);
  lines.forEach((line, index) => label.fillText(line, MARGIN / narrowing, 220 + index * leading));
  return label;
}

/** A lamp's streak down the bottle, and a window's patch beside it. */
function shine(label: CanvasRenderingContext2D, { glare }: Scene, { between }: Dice): void {
  const { width, height } = label.canvas;
  for (const [across, down, strength] of [
    [between(50, 130), height * 1.5, glare],
    [between(150, 300), between(120, 300), glare * 0.7],
  ] as const) {
    label.setTransform(across, 0, 0, down, between(0.2, 0.8) * width, between(0.35, 0.7) * height);
    const light = label.createRadialGradient(0, 0, 0.3, 0, 0, 1);
    light.addColorStop(0, `rgb(255 255 255 / ${strength})`);
    light.addColorStop(1, 'rgb(255 255 255 / 0)');
    label.fillStyle = light;
    label.fillRect(-1, -1, 2, 2);
  }
}

/** Round a bottle the edges are foreshortened and the rows bow. Seen from one side, the far end shrinks. */
function bend(flat: HTMLCanvasElement, { arc, bow, slant }: Scene): HTMLCanvasElement {
  const { width, height } = flat;
  const bent = canvasOf(width, height * 1.4 + 200);
  for (let x = 0; x < width; x++) {
    const seen = (2 * x) / width - 1;
    const angle = Math.asin(((seen + slant) / (1 + slant * seen)) * Math.sin(arc));
    const depth = 1 - Math.cos(angle);
    const tall = height * (1 - depth * 0.08) * (1 + slant * seen);
    const top = (bent.canvas.height - tall) / 2 + depth * bow * width;
    bent.drawImage(flat, ((angle / arc + 1) * width) / 2, 0, 1, height, x, top, 1, tall);
  }
  return bent.canvas;
}

function photograph(pack: HTMLCanvasElement, { angle, scale, frame }: Scene, { between, pick }: Dice) {
  const side = Math.hypot(pack.width, pack.height / 1.3) * scale * frame;
  const photo = canvasOf(side, side);
  photo.fillStyle = pick(['#8a6b4d', '#ccc', '#333']);
  photo.fillRect(0, 0, side, side);
  photo.translate(side / 2, side / 2);
  photo.rotate(angle);
  photo.scale(scale, scale);
  photo.imageSmoothingQuality = 'high';
  photo.filter = `blur(${between(0.5, 1.8) * scale}px)`;
  photo.drawImage(pack, -pack.width / 2, -pack.height / 2);

  const pixels = photo.getImageData(0, 0, photo.canvas.width, photo.canvas.height);
  const [shade, grain] = [between(0, 0.5), between(3, 12)];
  pixels.data.forEach((value, index) => {
    const across = ((index >> 2) % pixels.width) / pixels.width;
    if (index % 4 < 3) pixels.data[index] = value * (1 - shade * across) + between(-grain, grain);
  });
  photo.putImageData(pixels, 0, 0);
  return photo.canvas.toDataURL('image/jpeg', 0.8);
}

/** A JPEG of a label, shaded, blurred and grainy, and hard in one more way. One seed always gives one picture. */
export function renderLabel({ names, kind, seed }: { names: string[]; kind: Kind; seed: number }): string {
  const dice = diceOf(seed);
  const scene = { ...ordinaryScene(dice), ...KINDS[kind](dice) };
  const label = print(names, scene, dice);
  shine(label, scene, dice);
  return photograph(bend(label.canvas, scene), scene, dice);
}
