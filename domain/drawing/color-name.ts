import { parseToHsla } from 'color2k';

/** Each name covers the hues below its limit. Red also covers those above the last. */
const HUE_LIMITS = {
  red: 15,
  orange: 45,
  yellow: 70,
  green: 165,
  turquoise: 190,
  blue: 255,
  purple: 310,
  pink: 352,
};

export function getColorName(color: string): string {
  const [hue, saturation, lightness] = parseToHsla(color);
  if (lightness < 0.1) return 'black';
  if (lightness > 0.95) return 'white';
  if (saturation < 0.15) return 'grey';
  if (hue < HUE_LIMITS.orange && lightness < 0.45 && saturation < 0.8) return 'brown';
  const hueName = Object.entries(HUE_LIMITS).find(([, limit]) => hue < limit)?.[0] ?? 'red';
  return hueName === 'turquoise' && lightness < 0.35 ? 'teal' : hueName;
}
