/** Returns the form in which risk titles are compared: trimmed, case-folded and normalised. */
export function getTitleKey(title: string): string {
  // JavaScript has no case folding. Converting both ways also equates "ẞ", "ß" and "ss".
  return title.trim().normalize('NFD').toLowerCase().toUpperCase();
}
