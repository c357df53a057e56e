/** "1,000", whatever the phone's locale. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** "1 risk", "1,000 risks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** The first letters of the first and last words. Default names look like "alex.rivera". */
export function getInitials(name: string): string {
  const words = name.split(/[\s._+-]+/).filter(Boolean);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  // Destructuring iterates by code point, so an emoji is not cut in half.
  return outerWords
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when `text` holds every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
