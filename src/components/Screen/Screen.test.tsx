import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput, type HostInstance} from 'react-native';
import {Screen} from '.';

const INPUT_HEIGHT = 100;

function openKeyboardOnInput(inputTop: number): ScrollView {
  const input: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) =>
      onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(input as HostInstance);
  render(<Screen />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  for (const height of [600, 300]) {
    fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height}}});
  }
  return scrollView.instance;
}

beforeEach(() => jest.clearAllMocks());

test('a field that the keyboard covers is scrolled into view', () => {
  expect(openKeyboardOnInput(400).scrollTo).toHaveBeenCalledWith({y: 248});
});

test('a field above the keyboard is not scrolled', () => {
  expect(openKeyboardOnInput(20).scrollTo).not.toHaveBeenCalled();
});
