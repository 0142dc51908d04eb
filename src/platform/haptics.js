import {trigger} from 'react-native-haptic-feedback';

export const haptics = {
  playSuccess: () => trigger('notificationSuccess'),
  playTick: () => trigger('impactLight'),
  playAlert: () => trigger('notificationWarning'),
};
