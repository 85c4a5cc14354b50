import { PACKAGES } from '../../../test/stand-in/phone/apps';

/** Each path is stroked on a grid of 24 by 24. */
type IconDesign = readonly [color: string, path: string];

const RING = 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0';
const DEFAULT_DESIGN: IconDesign = [
  '#655F55',
  'M5 5h5v5H5zM14 5h5v5h-5zM5 14h5v5H5zM14 14h5v5h-5z',
];

const DESIGNS = new Map<string, IconDesign>([
  [PACKAGES.music, ['#C0296B', 'M10 17V4l9 3v4l-9-3M4 17a3 3 0 1 0 6 0a3 3 0 1 0-6 0']],
  [PACKAGES.reader, ['#1B7F56', 'M12 7Q8 4 3 5v13q5-1 9 2q4-3 9-2V5q-5-1-9 2v13']],
  [PACKAGES.notes, ['#B87A1B', 'M5 3h14v13l-5 5H5zM9 8h6M9 12h4M14 21v-5h5']],
  [PACKAGES.game, ['#5B3FC4', 'M7 4h10l5 6-10 11L2 10zM2 10h20M9 10l3 11 3-11']],
  [PACKAGES.browser, ['#2D6BDB', `${RING}M3 12h18M12 3q-7 9 0 18q7-9 0-18`]],
  [PACKAGES.camera, ['#46413A', 'M3 8h4l2-3h6l2 3h4v11H3zM9 13a3 3 0 1 0 6 0a3 3 0 1 0-6 0']],
  [PACKAGES.clock, ['#34506E', `${RING}M12 7v5l4 2`]],
  [PACKAGES.calendar, ['#0E7490', 'M4 6h16v14H4zM4 11h16M8 3v4M16 3v4']],
  [PACKAGES.mail, ['#C5352B', 'M3 6h18v13H3zM3 7l9 7 9-7']],
  [PACKAGES.maps, ['#4C8A2B', 'M12 22L6 13a7.2 7.2 0 1 1 12 0zM10 9a2 2 0 1 0 4 0a2 2 0 1 0-4 0']],
  [PACKAGES.messages, ['#1E7FB8', 'M4 5h16v11H9l-5 4zM8 9h8M8 12.5h4']],
  [PACKAGES.phone, ['#1F8053', 'M4 4h4l2 5-2 2q2 3 5 5l2-2 5 2v4Q5 20 4 4']],
  [PACKAGES.assistant, ['#7E4FCF', 'M4 11v2M8 8v8M12 4v16M16 7v10M20 11v2']],
  [PACKAGES.settings, ['#655F55', 'M4 7h16M4 17h16M9 4v6M15 14v6']],
]);

const KNURL_ARTWORK =
  '<rect x="-1" y="0" width="26" height="25" rx="8" fill="#D9D2C5"/>' +
  '<rect x="-1" y="-1" width="26" height="22.5" rx="8" fill="#F5F2EC"/>' +
  '<path d="M7 6v9M12 6v9M17 6v9" stroke="#B93D0B" stroke-width="2.3"/>';

function drawTile(color: string, artwork: string): string {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="-10 -10 44 44" stroke-linecap="round" stroke-linejoin="round">' +
    `<rect x="-10" y="-10" width="44" height="44" rx="13" fill="${color}"/>${artwork}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function drawAppIcon(packageName: string): string {
  if (packageName === PACKAGES.knurl) return drawTile('#B93D0B', KNURL_ARTWORK);
  const [color, path] = DESIGNS.get(packageName) ?? DEFAULT_DESIGN;
  return drawTile(color, `<path d="${path}" fill="none" stroke="#fff" stroke-width="1.8"/>`);
}
