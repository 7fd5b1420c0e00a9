import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ProgressiveChildren } from './ProgressiveChildren';

test('the children beyond initialCount render in a second commit', () => {
  const Row = jest.fn(() => null);
  const rowCountsByCommit: number[] = [];

  render(
    <Profiler
      id="rows"
      onRender={() => rowCountsByCommit.push(Row.mock.calls.length)}
    >
      <ProgressiveChildren initialCount={2}>
        {[1, 2, 3, 4, 5].map(key => (
          <Row key={key} />
        ))}
      </ProgressiveChildren>
    </Profiler>
  );

  expect(rowCountsByCommit).toEqual([2, 5]);
});
