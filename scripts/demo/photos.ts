import sharp from 'sharp';

const FILTERS = `
  <filter id="plaster"><feTurbulence type="fractalNoise" baseFrequency=".05" numOctaves="4"/>
    <feDiffuseLighting surfaceScale=".7"><feDistantLight azimuth="220" elevation="70"/></feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.05"/></filter>
  <filter id="ragged"><feTurbulence type="fractalNoise" baseFrequency=".012" numOctaves="5"/>
    <feDisplacementMap in="SourceGraphic" scale="130" xChannelSelector="R" yChannelSelector="G"/></filter>
  <radialGradient id="light" cx=".4" cy=".35" r=".9">
    <stop stop-opacity="0"/><stop offset="1" stop-opacity=".35"/></radialGradient>
  <radialGradient id="stain"><stop stop-color="#c9a36a" stop-opacity=".25"/>
    <stop offset=".85" stop-color="#b98a48" stop-opacity=".5"/><stop offset="1" stop-color="#7d5422" stop-opacity=".8"/></radialGradient>
  <linearGradient id="steel"><stop stop-color="#777"/><stop offset=".4" stop-color="#f4f4f4"/><stop offset="1" stop-color="#666"/></linearGradient>`;

const wall = (colour) =>
  `<rect width="1200" height="900" fill="${colour}" filter="url(#plaster)"/>`;
const tape = (x, y, angle) =>
  `<path transform="translate(${x} ${y}) rotate(${angle})" fill="#2b9fe0" d="M0 0h190l-9 16 10 14-8 14 7 16H0l8-15-10-15 9-15z"/>`;
const crack = (path, width) =>
  `<g filter="url(#ragged)"><rect width="1200" height="900" fill="none"/><path d="${path}" fill="none" stroke="#3a332c" stroke-width="${width}"/></g>`;
const tiles = `<path stroke="#eee9e0" stroke-width="12" d="M180 0v900M600 0v900M1020 0v900M0 230h1200M0 650h1200"/>`;

const SCENES = {
  wallCrack: `${wall('#e4ded2')}<path fill="#f7f5f0" stroke="#b9b2a4" stroke-width="3" d="M0 560h380v340h-70V630H0z"/>
    <path fill="#8d7a62" d="M0 630h310v270H0z"/>${crack('M385 555L640 330 760 280 1010 60M640 330l60-150', 5)}${tape(700, 420, -12)}`,
  ceilingStain: `${wall('#f1efe9')}<g filter="url(#ragged)"><ellipse cx="600" cy="430" rx="330" ry="240" fill="url(#stain)"/>
    <ellipse cx="570" cy="450" rx="170" ry="120" fill="url(#stain)"/></g>
    <circle cx="1030" cy="170" r="70" fill="#fff" stroke="#bbb" stroke-width="14"/>`,
  crackedTile: `${wall('#8fa3a6')}${crack('M250 270L430 420 570 620M430 420L560 330', 6)}${tiles}${tape(680, 400, 8)}`,
  missingGrout: `${wall('#c8bfae')}${tiles}<path fill="none" stroke="#4a4036" stroke-width="12" d="M600 330v320h260"/>${tape(330, 440, -6)}`,
  leakingTrap: `${wall('#d9d2c4')}<rect y="690" width="1200" height="210" fill="#f0ece4"/>
    <ellipse cx="560" cy="790" rx="260" ry="50" fill="url(#stain)" filter="url(#ragged)"/>
    <path d="M470 0v400a100 100 0 0 0 200 0V330q0-70 70-70h460" fill="none" stroke="#fbfbfb" stroke-width="84"/>
    <path fill="url(#steel)" d="M414 230h112v70H414zM614 345h112v60H614z"/>
    <path fill="#7fb6cf" d="M570 570q26 44 0 52-26-8 0-52z"/>`,
  scuffedSkirting: `${wall('#dfe3df')}<rect y="520" width="1200" height="150" fill="#fafaf7" stroke="#bbb" stroke-width="3"/>
    <rect y="670" width="1200" height="230" fill="#a9825a" filter="url(#plaster)"/>
    <path stroke="#7b5b3a" stroke-width="3" d="M0 735h1200M0 820h1200"/>
    <g opacity=".55">${crack('M330 590l420 10M420 612l260-6', 9)}</g>${tape(500, 380, 5)}`,
};

export type Scene = keyof typeof SCENES;

/** A drawn stand-in for a site photo, dated as a camera would date it. */
export function demoPhoto(scene: Scene, takenAt: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${FILTERS}${SCENES[scene]}
    <rect width="1200" height="900" fill="url(#light)"/></svg>`;
  return sharp(Buffer.from(svg))
    .withExif({ IFD2: { DateTimeOriginal: takenAt } })
    .jpeg({ quality: 88 })
    .toBuffer();
}
