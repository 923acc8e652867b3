import {render, screen} from '@testing-library/react-native';
import {Avatar} from '.';

test.each([
  ['Jo', 'JO'],
  ['Sam R', 'SR'],
  [' ömer  van Dijk ', 'ÖD'],
  ['🎱 Mika', '🎱M'],
])('the name "%s" has the initials %s', (name, expected) => {
  render(<Avatar name={name} />);
  expect(screen.root).toHaveTextContent(expected);
});
