import { splitSentences } from './sentences';

test('splits at full stops and line breaks', () => {
  expect(splitSentences('One. Two\nThree.')).toEqual(['One', 'Two', 'Three']);
});

test.each(['From Ste. Agathe to St. Adolphe', '2.5 km from the U.S. border'])(
  'keeps "%s" whole',
  text => expect(splitSentences(text)).toEqual([text])
);
