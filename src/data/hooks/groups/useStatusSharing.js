import {useEffect, useEffectEvent, useMemo} from 'react';
import {useStore} from 'zustand';
import {buildStatusUpdate, getShareableBand} from '../../../domain/groups/memberStatus';
import {findLastWorkoutDate} from '../../../domain/training/performedWorkouts';
import {useCurrentSlot} from '../readiness/useScores';
import {useAccount} from '../useAccount';
import {useToday} from '../useClock';
import {useIsHistoryLoaded, useRecords} from '../useRecords';
import {useRiderProfile} from '../useRiderProfile';
import {useGroups} from './useGroups';

/** Sends the rider's band and last workout date when they change, and after a sync or reconnect. */
export function useStatusSharing() {
  const {socket, sync} = useAccount();
  const isSyncing = useStore(sync.state, state => state.isSyncing);
  const today = useToday();
  const slot = useCurrentSlot();
  const profile = useRiderProfile();
  const isHistoryLoaded = useIsHistoryLoaded();
  const sharedStatus = useGroups().data?.[0]?.members.find(member => member.isSelf);
  const band = useRecords(snapshot => getShareableBand({snapshot, today, slot}));
  const sessions = useRecords(snapshot => snapshot.listAll('sessions'));
  const workouts = useRecords(snapshot => snapshot.listAll('workouts'));
  const lastWorkoutDate = useMemo(
    () => findLastWorkoutDate({workouts, sessions, today}),
    [workouts, sessions, today],
  );

  // A change of `sharedStatus` must not trigger this: two phones that disagree would loop.
  const sendStatus = useEffectEvent(status => {
    const update =
      sharedStatus && buildStatusUpdate({status, sharedStatus, profile, now: new Date()});
    if (update) {
      // The next sync or connection repeats a failed update.
      socket.sendEvent('status:update', update).catch(() => {});
    }
  });

  useEffect(() => {
    // Until a sync ends, this phone can lack a check-in whose band another phone has shared.
    if (!isHistoryLoaded || isSyncing) {
      return undefined;
    }
    sendStatus({band, lastWorkoutDate});
    return socket.subscribe('connect', () => sendStatus({band, lastWorkoutDate}));
  }, [socket, isHistoryLoaded, isSyncing, band, lastWorkoutDate, today, slot]);
}
