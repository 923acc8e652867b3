import {fireEvent, render, screen} from '@testing-library/react-native';
import {OverflowMenu} from './OverflowMenu';

jest.mock('@react-native-menu/menu', () => ({MenuView: 'MenuView'}));

test('runs only the action that the native menu reports', () => {
  const report = {id: 'report', title: 'Report', onPress: jest.fn()};
  const block = {id: 'block', title: 'Block', onPress: jest.fn()};
  render(
    <OverflowMenu testID="menu" label="More" actions={[report, block]}>
      {null}
    </OverflowMenu>,
  );

  fireEvent(screen.getByTestId('menu'), 'pressAction', {
    nativeEvent: {event: 'block'},
  });

  expect(block.onPress).toHaveBeenCalled();
  expect(report.onPress).not.toHaveBeenCalled();
});
