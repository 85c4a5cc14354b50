/** The colours offered as swatches. They are user data, so they do not follow the theme. */
export const PALETTE = [
  { name: 'Orange', color: '#C2410C' },
  { name: 'Amber', color: '#E0A030' },
  { name: 'Green', color: '#1B7F52' },
  { name: 'Teal', color: '#0E7490' },
  { name: 'Blue', color: '#2F6BDB' },
  { name: 'Purple', color: '#7C4DCC' },
  { name: 'Pink', color: '#BE2A6B' },
  { name: 'Charcoal', color: '#46413A' },
  { name: 'White', color: '#FFFFFF' },
] as const;
