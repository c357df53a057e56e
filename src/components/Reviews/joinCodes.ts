import { JOIN_CODE_LENGTH } from '../../config/limits';

const LINK_PATTERN = /\/join\/([a-z0-9]{6})\b/i;
// A code has no 0, O, 1 or I.
const CODE_PATTERN = /\b[A-HJ-NP-Z2-9]{3}-?[A-HJ-NP-Z2-9]{3}\b/gi;

function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

function findCodeInMessage(message: string): string | undefined {
  // A digit or all capitals tells a code from a word such as "please". The title precedes the code.
  const codes = message.match(CODE_PATTERN)?.filter((word) => /\d|^[A-Z-]+$/.test(word));
  return message.match(LINK_PATTERN)?.[1] ?? codes?.at(-1);
}

/**
 * Returns the code after the input changed from `previousCode` to `text`. A pasted code, link or
 * invitation replaces what was typed. Returns null if pasted text holds no code.
 */
export function parseJoinCodeInput(text: string, previousCode: string): string | null {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const insertedCode = normalizeCode(insertedText);
  if (insertedCode.length < JOIN_CODE_LENGTH) return normalizeCode(text).slice(0, JOIN_CODE_LENGTH);
  if (insertedCode.length === JOIN_CODE_LENGTH) return insertedCode;

  const code = findCodeInMessage(insertedText);
  return code ? normalizeCode(code) : null;
}

export function formatInvitationText(title: string, joinCode: string, joinUrl: string): string {
  return `Join “${title}” on Riskdeck: ${joinUrl}\n\nOr open the app, tap “Join with code” and enter ${joinCode}`;
}
