import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import {
  QueryClient,
  QueryClientProvider,
  skipToken,
} from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { flushUpdates, press } from '../../dev/testing/renderApp';
import { useFocusedQuery } from './useFocusedQuery';

const Tabs = createBottomTabNavigator();

function Result({ queryFn }) {
  const { data } = useFocusedQuery({ queryKey: ['route'], queryFn });
  return <Text>{data}</Text>;
}

/** Mounts one observer of the same key per `queryFns` entry, in an unfocused tab. */
async function renderUnfocused(...queryFns) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, staleTime: Infinity, gcTime: Infinity },
    },
  });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Tabs.Navigator screenOptions={{ lazy: false, headerShown: false }}>
          <Tabs.Screen name="Today">{() => null}</Tabs.Screen>
          <Tabs.Screen name="Commute">
            {() =>
              queryFns.map((queryFn, index) => (
                <Result key={index} queryFn={queryFn} />
              ))
            }
          </Tabs.Screen>
        </Tabs.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
  await flushUpdates();
}

async function focusTwice() {
  await press(/^Commute/);
  await press(/^Today/);
  await press(/^Commute/);
}

test('does not start while its screen is unfocused', async () => {
  const queryFn = jest.fn().mockResolvedValue('found');
  await renderUnfocused(queryFn);
  expect(queryFn).not.toHaveBeenCalled();
});

test('does not run again on focus after a success', async () => {
  const queryFn = jest.fn().mockResolvedValue('found');
  await renderUnfocused(queryFn);
  await focusTwice();
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('runs once on each focus while it fails', async () => {
  const queryFn = jest.fn().mockRejectedValue(new Error('disk I/O error'));
  await renderUnfocused(queryFn);
  await focusTwice();
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('starts on focus although another observer of its key skips it', async () => {
  await renderUnfocused(async () => 'found', skipToken);
  await press(/^Commute/);
  expect(screen.getAllByText('found')).toHaveLength(2);
});
