const ABOVE =
  'A lightweight daily care with retinol that leaves skin feeling soft and looking radiant. Apply a few drops to the face in the morning and evening, and avoid the eye area.';
const BELOW = 'Made in France. Keep out of reach of children. Store away from heat and direct sunlight.';
const FONTS = ['sans-serif', 'serif', 'Arial', 'Arial Narrow', 'Palatino', 'Century Gothic'];
const COLOURS = [
  ['#f4f1ea', '#222'],
  ['#fff', '#666'],
  ['#16324f', '#eee'],
  ['#e9b8b0', '#3a1d18'],
  ['#2f6b4a', '#fff'],
  ['#f2dc7a', '#5a4a20'],
] as const;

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

/**
 * A JPEG of the back of a pack, with prose around the list, as a careless photo shows it: bent round a bottle,
 * tilted or turned over, shaded, blurred and grainy. One seed always gives one picture.
 */
export function renderLabel({ names, seed }: { names: string[]; seed: number }): string {
  let draws = seed * 1000;
  const between = (low: number, high: number) =>
    low + (high - low) * (Math.abs(Math.sin(++draws) * 43758.5453) % 1);
  const pick = <Item>(items: readonly [Item, ...Item[]] | Item[]) =>
    items[Math.floor(between(0, items.length))] as Item;

  const [ground, ink] = pick([...COLOURS]);
  const font = `40px "${pick(FONTS)}", sans-serif`.replace(/"((?:sans-)?serif)"/, '$1');
  const [narrowing, leading, width] = [pick([1, 1, 0.85, 0.7]), between(44, 54), between(900, 1500)];
  const list = `Ingredients: ${names.join(pick([', ', ', ', ' • ']))}.`;
  const ruler = canvasOf(1, 1);
  ruler.font = font;
  const lines = [ABOVE, pick([list, list.toUpperCase()]), BELOW].flatMap((text) => [
    ...wrap(ruler, text, width / narrowing),
    '',
  ]);
  const flat = canvasOf(width + 160, lines.length * leading + 160);
  flat.fillStyle = ground;
  flat.fillRect(0, 0, flat.canvas.width, flat.canvas.height);
  Object.assign(flat, { font, fillStyle: ink });
  flat.scale(narrowing, 1);
  lines.forEach((line, index) => flat.fillText(line, 80 / narrowing, 120 + index * leading));

  // Round a bottle the edges are foreshortened, and rows bow away from the camera's axis.
  const { width: w, height: h } = flat.canvas;
  const [arc, bow] = [pick([0.01, 0.7, 1.2]), between(-0.08, 0.08) * w];
  const bent = canvasOf(w, h + 200);
  for (let x = 0; x < w; x++) {
    const angle = Math.asin(((2 * x) / w - 1) * Math.sin(arc));
    const depth = 1 - Math.cos(angle);
    const source = ((angle / arc + 1) * w) / 2;
    bent.drawImage(
      flat.canvas,
      source,
      0,
      1,
      h,
      x,
      100 + depth * (bow + h * 0.04),
      1,
      h * (1 - depth * 0.08),
    );
  }

  const scale = between(0.4, 1);
  const side = Math.hypot(w, h) * scale;
  const photo = canvasOf(side, side);
  photo.fillStyle = pick(['#8a6b4d', '#ccc', '#333']);
  photo.fillRect(0, 0, side, side);
  photo.translate(side / 2, side / 2);
  photo.rotate(between(-0.17, 0.17) + (pick([0, 0, 0, 1, 2, 3]) * Math.PI) / 2);
  photo.scale(scale, scale);
  photo.filter = `blur(${between(0.5, 1.8) * scale}px)`;
  photo.drawImage(bent.canvas, -w / 2, -h / 2 - 100);

  const pixels = photo.getImageData(0, 0, photo.canvas.width, photo.canvas.height);
  const [shade, grain] = [between(0, 0.6), between(3, 14)];
  pixels.data.forEach((value, index) => {
    const across = ((index >> 2) % pixels.width) / pixels.width;
    if (index % 4 < 3) pixels.data[index] = value * (1 - shade * across) + between(-grain, grain);
  });
  photo.putImageData(pixels, 0, 0);
  return photo.canvas.toDataURL('image/jpeg', 0.8);
}
