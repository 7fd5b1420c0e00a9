import { buildNewsPage } from '../../../../dev/fixtures/communityRows';
import { policeNewsFeed } from './policeNewsFeed';

const NOW = Date.parse('2027-01-11T12:00:00Z');

const parsePage = html => policeNewsFeed.parseBody(html, NOW);
const parseRelease = release =>
  parsePage(buildNewsPage([{ title: 'Notice', publishedAt: NOW, ...release }]))
    .records[0];

test('a release has its title, date, link, summary and photo', () => {
  expect(
    parseRelease({
      title: ' Lost &amp;\n found ',
      summary: 'It&#039;s <b>here</b>.',
      photoUrl: '/files/a.jpg?w=1&amp;h=2',
    })
  ).toMatchObject({
    title: 'Lost & found',
    summary: "It's here.",
    publishedAt: '2027-01-11T12:00:00.000Z',
    url: 'https://www.winnipeg.ca/police/community/news-releases/2027-01-11-release-0',
    photoUrl: 'https://www.winnipeg.ca/files/a.jpg?w=1&h=2',
  });
});

test('a release needs no summary or photo', () => {
  expect(parseRelease({})).toMatchObject({ summary: '', photoUrl: null });
});

test('a photo that is not https is dropped', () => {
  expect(
    parseRelease({ photoUrl: 'http://example.org/a.jpg' }).photoUrl
  ).toBeNull();
});

test("an unreadable date falls back to the one in the article's URL", () => {
  const html =
    '<div class="views-row"><h3><a href="/news/2027-01-08-notice">Notice</a></h3><time datetime="soon"></time></div>';
  expect(parsePage(html).records[0].publishedAt).toBe(
    '2027-01-08T05:00:00.000Z'
  );
});

test('a page with no releases is a failure', () => {
  expect(() => parsePage('<html><body>Just a moment</body></html>')).toThrow(
    'no .views-row'
  );
});

test('rows in changed markup are a failure', () => {
  expect(() => parsePage('<div class="views-row"><b>Notice</b></div>')).toThrow(
    'All 1 rows are invalid'
  );
});
