import { formatInvitationText, parseJoinCodeInput } from './joinCodes';

test.each([
  'k7m2qx',
  ' K7M 2QX ',
  'K7M-2QX',
  'Ｋ７Ｍ２ＱＸ',
  'https://riskdeck.test/join/K7M2QX',
  'riskdeck://join/k7m2qx',
  'Please use K7M2QX, thanks',
  formatInvitationText('BUDGET', 'K7M2QX', 'https://riskdeck.test/join/K7M2QX'),
])('pasting %j gives the code', (text) => {
  expect(parseJoinCodeInput(text, '')).toBe('K7M2QX');
});

test('a typed letter is appended in upper case', () => {
  expect(parseJoinCodeInput('K7m', 'K7')).toBe('K7M');
});

test('a seventh typed character is ignored', () => {
  expect(parseJoinCodeInput('K7M2QXA', 'K7M2QX')).toBe('K7M2QX');
});

test('deleting removes the last character', () => {
  expect(parseJoinCodeInput('K7M2Q', 'K7M2QX')).toBe('K7M2Q');
});

test('a pasted code replaces a partly typed one', () => {
  expect(parseJoinCodeInput('ABK7M2QX', 'AB')).toBe('K7M2QX');
});

test('pasted text without a code gives null', () => {
  expect(parseJoinCodeInput('Please answer by Friday', '')).toBeNull();
});
