import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';

test('a failure names events, not the closures feed, on the card and in the list', async () => {
  await renderApp({ failingFeedIds: ['city-closures'] });
  expect(screen.getByText('Events · Tap to try again')).toBeOnTheScreen();

  await press('See all: Events');
  expect(screen.getByText('Events · Tap to try again')).toBeOnTheScreen();
});
