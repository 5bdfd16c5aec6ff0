/** The widths of bold Geist characters relative to the font size, rounded up. */
const SEPARATOR_WIDTH = 0.28;
const DIGIT_WIDTH = 0.69;
const SYMBOL_WIDTH = 0.8;

function getCharacterWidth(character: string): number {
  if (/\d/.test(character)) return DIGIT_WIDTH;
  return /[\s.,'’]/.test(character) ? SEPARATOR_WIDTH : SYMBOL_WIDTH;
}

/** Returns the width of a formatted amount as a multiple of its font size, before any layout. */
export function estimateTextWidth(amountText: string): number {
  return [...amountText].reduce((width, character) => width + getCharacterWidth(character), 0);
}
