import { resolveLink } from './resolveLink';

test.each([
  ['/a/b', 'https://city.example/a/b'],
  ['story one', 'https://city.example/police/story%20one'],
  ['./story', 'https://city.example/police/story'],
  ['//cdn.example/a.jpg', 'https://cdn.example/a.jpg'],
  ['https://other.example/', 'https://other.example/'],
  ['http://other.example/', null],
  ['javascript:void(0)', null],
  ['#top', null],
  ['', null],
])('"%s" resolves to %s', (reference, expected) => {
  expect(resolveLink(reference, 'https://city.example/police/news')).toBe(
    expected
  );
});
