/** Returns the name of the item at `index`. `itemNames` repeat in order. */
export function getItemName(itemNames: readonly string[], index: number): string {
  return itemNames[index % itemNames.length] ?? '';
}

/** Returns a label such as "Level 2". Each name has its own numbering. */
export function getItemLabel(itemNames: readonly string[], index: number): string {
  return `${getItemName(itemNames, index)} ${Math.floor(index / itemNames.length) + 1}`;
}
