import { AppState } from 'react-native';
import { foregroundMonitor } from './foregroundMonitor';

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('a change to %s calls the listener %i times', (state, callCount) => {
  const listener = jest.fn();
  foregroundMonitor.subscribe(listener);
  const [, onChange] = AppState.addEventListener.mock.lastCall;

  onChange(state);

  expect(listener).toHaveBeenCalledTimes(callCount);
});

test('unsubscribing removes the AppState subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  foregroundMonitor.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
