import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, press, renderApp } from '../../../dev/testing/renderApp';

async function measureRestingHeight(messageHeight) {
  await renderApp({ preferences: { travelMode: 'transit' } });
  await press('Plan a trip');
  await flushUpdates(() =>
    fireEvent(screen.getByText('Plan a trip by bus'), 'layout', {
      nativeEvent: { layout: { height: messageHeight } },
    })
  );
  const sheet = screen.UNSAFE_getByProps({ enableDynamicSizing: false });
  return sheet.props.snapPoints[0];
}

test('rises to fit a tall message', async () => {
  expect(await measureRestingHeight(550)).toBeGreaterThan(550);
});

test('stays low for a short message', async () => {
  expect(await measureRestingHeight(200)).toBeLessThan(550);
});
