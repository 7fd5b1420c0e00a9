// How a police release reads on a photo card.

import type { Story } from '../../components/PhotoStory';
import {
  formatPublishedDate,
  type NewsItem,
  splitIncidentNumber,
} from '../../domain/news/newsItem';
import { joinDetails } from '../../domain/text';

export function buildNewsStory(
  item: NewsItem,
  index: number,
  now: number
): Story {
  const { headline, incidentNumber } = splitIncidentNumber(item.title);
  return {
    id: item.id,
    photo: { url: item.photoUrl, kind: 'notice', variant: index },
    overline: joinDetails(formatPublishedDate(item, now), incidentNumber),
    tone: 'neutral',
    title: headline,
    detail: item.summary,
  };
}
