import {screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {pressControls} from '../../../dev/testing/interactions';
import {renderComponent} from '../../../dev/testing/renderApp';
import {ExpandableList} from '.';

function renderList(rowCount: number) {
  return renderComponent(
    <ExpandableList rows={[...Array(rowCount).keys()]}>
      {rows => rows.map(row => <View key={row} testID="row" />)}
    </ExpandableList>,
  );
}

test('renders only the first five rows of a long list', async () => {
  await renderList(100);

  expect(screen.getAllByTestId('row')).toHaveLength(5);
});

test('Show more adds 25 rows', async () => {
  await renderList(100);

  await pressControls('show-more');

  expect(screen.getAllByTestId('row')).toHaveLength(30);
});

test('has no button when every row is visible', async () => {
  await renderList(5);

  expect(screen.queryByTestId('show-more')).toBeNull();
});
