import { createTextSchema, isEmailAddress, riskSchema } from './formSchemas';

test('text is trimmed before its length is checked', () => {
  expect(createTextSchema(3).parse('  abc  ')).toBe('abc');
});

test('an emoji counts as one character', () => {
  expect(createTextSchema(3).parse('🔥🔥🔥')).toBe('🔥🔥🔥');
});

test('the message for long text names the limit and the length', () => {
  const { error } = createTextSchema(3).safeParse('abcde');

  expect(error?.issues[0]?.message).toBe('Use at most 3 characters. This has 5.');
});

test('a risk title needs three characters', () => {
  const { error } = riskSchema.safeParse({ title: ' ab ', description: '', category: '' });

  expect(error?.issues[0]?.message).toBe('Give the risk a title of at least 3 characters.');
});

test.each(["o'neil+risk@mail.example.co.uk", 'jürgen@müller.de'])('%s is an address', (text) => {
  expect(isEmailAddress(text)).toBe(true);
});

test.each(['alex', 'alex@example', 'alex@example..com', 'a b@example.com'])(
  '%s is not an address',
  (text) => {
    expect(isEmailAddress(text)).toBe(false);
  },
);
