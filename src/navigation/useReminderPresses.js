import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../data/hooks/useServices';

/** Opens the check-in when the rider presses a reminder, also one that launched the app. */
export function useReminderPresses() {
  const {notifications} = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.subscribeToPress(() =>
        navigation.navigate('Tabs', {screen: 'Today', params: {isCheckInOpen: true}}, {pop: true}),
      ),
    [notifications, navigation],
  );
}
