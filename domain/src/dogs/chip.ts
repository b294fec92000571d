/** Groups the digits in threes, to be read aloud. */
export function formatChip(chip: string): string {
  return chip.replace(/\d{3}(?=\d)/g, '$& ');
}
