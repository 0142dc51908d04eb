import {useMutation, useQuery} from '@tanstack/react-query';
import moment from 'moment';
import {useEffect} from 'react';
import {listReminders} from '../../../domain/account/reminders';
import {isCheckInAnswered} from '../../../domain/readiness/scoreInputs';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useClockValue, useToday} from '../useClock';
import {useEntitlement} from '../useEntitlement';
import {useRecords} from '../useRecords';
import {useRiderProfile} from '../useRiderProfile';
import {useServices} from '../useServices';

const ENABLED_STORAGE_KEY = 'areRemindersEnabled';

/**
 * Returns this phone's `{isEnabled, permission}`, or undefined while they load. `permission` is
 * 'undetermined', 'granted' or 'denied', and is read again on each return to the foreground.
 */
export function useReminderSettings() {
  const {deviceStorage} = useAccount();
  const {notifications} = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.reminderSettings,
    queryFn: async () => ({
      isEnabled: (await deviceStorage.getItem(ENABLED_STORAGE_KEY)) !== 'false',
      permission: await notifications.getPermission(),
    }),
  }).data;
}

/** A mutation that takes `isEnabled`. Enabling asks for the permission if the system still can. */
export function useSetRemindersEnabled() {
  const {deviceStorage, queryClient} = useAccount();
  const {notifications} = useServices();
  return useMutation({
    async mutationFn(isEnabled) {
      await deviceStorage.setItem(ENABLED_STORAGE_KEY, String(isEnabled));
      if (isEnabled) {
        await notifications.requestPermission();
      }
    },
    onSettled: () => queryClient.invalidateQueries({queryKey: QUERY_KEYS.reminderSettings}),
  });
}

/** Keeps the scheduled notifications current, and asks for their permission once entitled. */
export function useReminderScheduling() {
  const {notifications} = useServices();
  const settings = useReminderSettings();
  const {morningTime, eveningTime} = useRiderProfile();
  const {mutate: setRemindersEnabled} = useSetRemindersEnabled();
  const {entitlement, isEntitled} = useEntitlement();
  const today = useToday();
  const utcOffsetMin = useClockValue(timestampMs => moment(timestampMs).utcOffset());
  const answeredIds = useRecords(snapshot =>
    snapshot
      .listOnDate('checkIns', today)
      .filter(isCheckInAnswered)
      .map(({id}) => id),
  );
  const needsPermission =
    isEntitled && settings?.isEnabled && settings.permission === 'undetermined';

  useEffect(() => {
    if (needsPermission) {
      setRemindersEnabled(true);
    }
  }, [needsPermission, setRemindersEnabled]);

  // `today` and `utcOffsetMin` rerun this on a new day and in a new time zone. It has no cleanup,
  // because Android unmounts the app when its activity closes; the session store cancels instead.
  useEffect(() => {
    if (settings) {
      const times = {morningTime, eveningTime};
      const isActive = settings.isEnabled && settings.permission === 'granted';
      const reminders = isActive
        ? listReminders({times, entitlement, answeredIds, now: Date.now()})
        : [];
      notifications.replaceReminders(reminders);
    }
  }, [
    notifications,
    settings,
    morningTime,
    eveningTime,
    entitlement,
    answeredIds,
    today,
    utcOffsetMin,
  ]);
}
