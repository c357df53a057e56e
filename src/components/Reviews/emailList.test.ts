import { formatInvalidEntries, parseEmailList } from './emailList';

test.each([
  ['commas', 'mei@example.com, omar@example.com,'],
  ['semicolons', 'mei@example.com;omar@example.com'],
  ['lines', 'mei@example.com\r\n\r\nomar@example.com\n'],
  ['spaces', ' mei@example.com  omar@example.com'],
  ['full-width punctuation', 'mei＠example.com，omar@example.com'],
  ['capitals and repeats', 'Mei@Example.com, mei@example.com, OMAR@example.com'],
  ['names', 'Mei Chen <mei@example.com>, Omar Haddad <omar@example.com>'],
  ['names on one line', 'Mei Chen <mei@example.com> Omar Haddad <omar@example.com>'],
  ['quoted names', '"Chen, Mei" <mei@example.com>, “Haddad, Omar” <omar@example.com>'],
  ['Outlook’s surnames', 'Chen, Mei <mei@example.com>; Haddad, Omar <omar@example.com>'],
  ['surnames on one line', 'Chen, Mei <mei@example.com> Haddad, Omar <omar@example.com>'],
  ['addresses as names', 'mei@example.com <mei@example.com>; omar@example.com'],
  ['mailto links', 'mailto:mei@example.com, <mailto:omar@example.com>'],
  ['brackets and a full stop', "(mei@example.com), 'omar@example.com'."],
])('a list with %s gives its two addresses', (_name, text) => {
  expect(parseEmailList(text)).toEqual({
    emails: ['mei@example.com', 'omar@example.com'],
    invalidEntries: [],
  });
});

test('an apostrophe or plus sign inside an address is kept', () => {
  expect(parseEmailList("sean.o'brien+risk@example.co.uk").emails).toEqual([
    "sean.o'brien+risk@example.co.uk",
  ]);
});

test.each([
  ['tom@example', 'tom@example'],
  ['tom.example.com', 'tom.example.com'],
  ['tom@@example.com', 'tom@@example.com'],
  ['Tom Becker', 'Tom Becker'],
  ['Tom Becker <tom>', '<tom>'],
])('"%s" beside a valid address is an invalid entry', (entry, expectedEntry) => {
  expect(parseEmailList(`mei@example.com, ${entry}`)).toEqual({
    emails: ['mei@example.com'],
    invalidEntries: [expectedEntry],
  });
});

test('blank text has no entries', () => {
  expect(parseEmailList(' ,;\n')).toEqual({ emails: [], invalidEntries: [] });
});

test('the message names each invalid entry', () => {
  expect(formatInvalidEntries(['tom', 'mei@'])).toBe('Not a valid email address: “tom”, “mei@”');
});

test('the message counts the invalid entries after the tenth', () => {
  expect(formatInvalidEntries([...'abcdefghijkl'])).toMatch(/“i”, “j” and 2 more$/);
});
