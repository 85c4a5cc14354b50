import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { lightTheme } from '../../contexts/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const OUTPUT_SIZE_PX = 1024;
const { accent, background, line } = lightTheme.colors;

// The units are an adaptive icon's 108 dp. The cap fits the 66 dp circle that no mask crops.
function drawCap(colors: { edge: string; face: string; ridge: string }): string {
  const ridges = [43, 52, 61].map(
    (x) => `<rect x="${x}" y="41" width="4" height="20" rx="2" fill="${colors.ridge}"/>`,
  );
  return `
    <rect x="31" y="31" width="46" height="46" rx="12" fill="${colors.edge}"/>
    <rect x="31" y="31" width="46" height="40" rx="12" fill="${colors.face}"/>
    ${ridges.join('')}`;
}

const CAP = drawCap({ edge: line, face: background, ridge: accent });
const CAP_MASK = `<mask id="cap">${drawCap({ edge: '#888', face: '#FFF', ridge: '#000' })}</mask>`;
const TILE = `<rect x="18" y="18" width="72" height="72" rx="18" fill="${accent}"/>`;
const DISC = `<circle cx="54" cy="54" r="40" fill="${accent}"/>`;

const ASSETS = [
  { fileName: 'icon.png', viewBox: '18 18 72 72', content: TILE + CAP },
  { fileName: 'adaptive-icon.png', viewBox: '0 0 108 108', content: CAP },
  {
    fileName: 'monochrome-icon.png',
    viewBox: '0 0 108 108',
    content: `${CAP_MASK}<rect width="108" height="108" mask="url(#cap)"/>`,
  },
  { fileName: 'splash-icon.png', viewBox: '0 0 108 108', content: DISC + CAP },
];

for (const { fileName, viewBox, content } of ASSETS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: OUTPUT_SIZE_PX } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}
