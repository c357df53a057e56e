import { isEmailAddress } from '../../utils/formSchemas';

const QUOTED_NAME_PATTERN = /["“][^"“”<>]*["”]\s*(?=<)/g;
// Outlook copies `Nair, Priya <address>; …` without quotes. This matches the capitalised surname.
const SURNAME_PATTERN = /(^|[;>\n]) *[^\sa-z,;@<>][^\n.,;@<>]*,(?= [^\n,;@<>]+<)/g;
const SEPARATOR_PATTERN = /[,;、\t\r\n]/;
// A single-line input turns pasted line breaks into spaces, so spaces separate addresses too.
const TOKEN_PATTERN = /<[^<>]*>|<?[^\s<]+/g;
const PUNCTUATION_PATTERN = /^[\s<(["'“‘]*(mailto:)?|[\s>)\]"'”’.]+$/g;
const MAX_NAMED_ENTRY_COUNT = 10;

interface EmailList {
  /** Distinct and in lower case. */
  emails: string[];
  /** As they were typed. */
  invalidEntries: string[];
}

/** Returns each address in `segment`, and each run of words that is not an address's name. */
function splitSegment(segment: string): string[] {
  const entries: string[] = [];
  let words: string[] = [];
  for (const token of segment.match(TOKEN_PATTERN) ?? []) {
    if (token.startsWith('<')) {
      entries.push(token);
      words = [];
    } else if (token.includes('@')) {
      entries.push(words.join(' '), token);
      words = [];
    } else {
      words.push(token);
    }
  }
  return [...entries, words.join(' ')].filter(Boolean);
}

function extractAddress(entry: string): string {
  return entry.toLowerCase().replace(PUNCTUATION_PATTERN, '');
}

/** Parses one address, or a list as copied from a mail app, a document or a spreadsheet. */
export function parseEmailList(text: string): EmailList {
  const entries = text
    .normalize('NFKC')
    .replace(QUOTED_NAME_PATTERN, ';')
    .replace(SURNAME_PATTERN, '$1;')
    .split(SEPARATOR_PATTERN)
    .flatMap(splitSegment);

  return {
    emails: [...new Set(entries.map(extractAddress).filter(isEmailAddress))],
    invalidEntries: entries.filter((entry) => !isEmailAddress(extractAddress(entry))),
  };
}

export function formatInvalidEntries(entries: readonly string[]): string {
  const names = entries.slice(0, MAX_NAMED_ENTRY_COUNT).map((entry) => `“${entry}”`);
  const omittedCount = entries.length - names.length;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return `Not a valid email address: ${names.join(', ')}${suffix}`;
}
