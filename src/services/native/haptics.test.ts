import {trigger} from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test("translates an effect to the library's feedback type", () => {
  haptics.trigger('warning');

  expect(trigger).toHaveBeenCalledWith('notificationWarning');
});
