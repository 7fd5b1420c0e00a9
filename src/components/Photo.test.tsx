import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import Svg from 'react-native-svg';
import { ThemeContext } from '../context/ThemeContext';
import { lightTheme } from '../theme/theme';
import { Photo } from './Photo';

const renderPhoto = url =>
  render(
    <ThemeContext value={lightTheme}>
      <Photo url={url} kind="notice" variant={0} />
    </ThemeContext>
  );

test('the illustration stays when the photo fails to load', () => {
  renderPhoto('https://photos.example/a.jpg');
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryAllByType(Svg)).toHaveLength(1);
});

test('a loaded photo replaces the illustration', () => {
  renderPhoto('https://photos.example/a.jpg');
  fireEvent(screen.UNSAFE_getByType(Image), 'load');
  expect(screen.UNSAFE_queryAllByType(Svg)).toHaveLength(0);
});

test('a URL that is not https is never requested', () => {
  renderPhoto('http://photos.example/a.jpg');
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
});
