import { palettes } from './theme';

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);

const contrast = (...pair) => {
  const [low, high] = pair.map((hex) => luminance(hex) + 0.05).sort();
  return high / low;
};

it.each(Object.entries(palettes))('keeps text at a contrast of 4.5 or more in %s', (_, colors) => {
  for (const tone of ['accent', 'good', 'fair', 'caution', 'poor', 'bad', 'muted']) {
    for (const ground of ['ground', 'surface', 'sunken', `${tone}Soft`]) {
      for (const text of [tone, 'ink', 'muted', 'accent']) {
        expect([text, ground, contrast(colors[text], colors[ground]) >= 4.5]).toEqual([text, ground, true]);
      }
    }
  }
});
