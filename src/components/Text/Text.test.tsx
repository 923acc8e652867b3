import {render, screen} from '@testing-library/react-native';
import {PixelRatio, Platform} from 'react-native';
import {Text} from '.';

function simulateDevice(platform: 'ios' | 'android', fontScale = 1): void {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
}

test('iOS lowers a score to the center of its line', () => {
  simulateDevice('ios');
  render(<Text variant="score">147</Text>);
  expect(screen.root).toHaveStyle({top: 9});
});

test.each([
  [1.3, 21],
  [2, undefined],
])(
  'at a font scale of %d, Android has the line height %s',
  (fontScale, lineHeight) => {
    simulateDevice('android', fontScale);
    render(<Text>Frame</Text>);
    expect(screen.root).toHaveStyle({lineHeight});
  },
);

test('text that ignores the font scale keeps its line height', () => {
  simulateDevice('android', 2);
  render(<Text allowFontScaling={false}>147</Text>);
  expect(screen.root).toHaveStyle({lineHeight: 21});
});

test('text that shrinks to fit has no fixed line height', () => {
  render(<Text adjustsFontSizeToFit>Frame</Text>);
  expect(screen.root).toHaveStyle({lineHeight: undefined});
});
