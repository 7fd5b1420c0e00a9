import { render, screen } from '@testing-library/react-native';
import { DependenciesContext } from './DependenciesContext';
import { ThemeProvider } from './ThemeContext';

test('native views follow each change of appearance', () => {
  const dependencies = { setNativeAppearance: jest.fn() };
  const buildTree = appearance => (
    <DependenciesContext value={dependencies}>
      <ThemeProvider appearance={appearance} />
    </DependenciesContext>
  );

  render(buildTree('dark'));
  screen.rerender(buildTree('system'));

  expect(dependencies.setNativeAppearance.mock.calls).toEqual([
    ['dark'],
    ['system'],
  ]);
});
