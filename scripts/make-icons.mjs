import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const drawing = readFileSync('assets/icon.svg', 'utf8');
const side = 1024;

const rounded = `<clipPath id="tile"><rect width="${side}" height="${side}" rx="200"/></clipPath>`;
const styles = {
  square: '',
  tile: 'g { clip-path: url(#tile) }',
  plan: '#mark { display: none }',
  mark: '#plan { display: none }',
};

/** `margin` is added on each side, as a share of the icon, for masks that crop it. */
const icons = [
  { path: 'assets/icon.png', sizePx: 1024, style: 'square' },
  { path: 'assets/android-background.png', sizePx: 768, style: 'plan', margin: 0.25 },
  { path: 'assets/android-foreground.png', sizePx: 768, style: 'mark', margin: 0.25 },
  { path: 'assets/splash.png', sizePx: 512, style: 'tile' },
  { path: 'public/icons/apple-touch.png', sizePx: 180, style: 'square' },
  { path: 'public/icons/icon-192.png', sizePx: 192, style: 'tile' },
  { path: 'public/icons/icon-512.png', sizePx: 512, style: 'tile' },
  { path: 'public/icons/maskable-512.png', sizePx: 512, style: 'square', margin: 0.1 },
];

for (const { path, sizePx, style, margin = 0 } of icons) {
  const corner = -side * margin;
  const span = side * (1 + 2 * margin);
  const svg = drawing.replace(
    /viewBox="[^"]+">/,
    `viewBox="${corner} ${corner} ${span} ${span}">${rounded}<style>${styles[style]}</style>`,
  );
  const picture = sharp(Buffer.from(svg)).resize(sizePx);
  // The App Store refuses an icon that has an alpha channel.
  await (style === 'square' ? picture.removeAlpha() : picture).png().toFile(path);
}
