import {trigger} from 'react-native-haptic-feedback';
import type {HapticsService} from 'services/haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  warning: 'notificationWarning',
  success: 'notificationSuccess',
} as const;

export const haptics: HapticsService = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
};
