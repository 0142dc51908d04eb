import {useEffect, useEffectEvent, useMemo} from 'react';
import {buildStatusUpdate, findLastWorkoutDate, getShareableBand} from '../../domain/memberStatus';
import {useAccount} from './useAccount';
import {useToday} from './useClock';
import {useGroups} from './useGroups';
import {useIsHistoryLoaded, useRecords} from './useRecords';
import {useRiderProfile} from './useRiderProfile';
import {useCurrentSlot} from './useScores';

/** Sends the rider's band and last workout date when they change, and after each reconnection. */
export function useStatusSharing() {
  const {socket} = useAccount();
  const today = useToday();
  const slot = useCurrentSlot();
  const profile = useRiderProfile();
  const isHistoryLoaded = useIsHistoryLoaded();
  const sharedStatus = useGroups().data?.[0]?.members.find(member => member.isSelf);
  const band = useRecords(snapshot => getShareableBand({snapshot, today, slot}));
  const sessions = useRecords(snapshot => snapshot.listAll('sessions'));
  const lastWorkoutDate = useMemo(() => findLastWorkoutDate(sessions, today), [sessions, today]);

  // A change of `sharedStatus` must not trigger this: two phones that disagree would loop.
  const sendStatus = useEffectEvent(status => {
    const update =
      sharedStatus && buildStatusUpdate({status, sharedStatus, profile, now: new Date()});
    if (update) {
      // The next connection repeats a failed update.
      socket.sendEvent('status:update', update).catch(() => {});
    }
  });

  useEffect(() => {
    if (!isHistoryLoaded) {
      return undefined;
    }
    sendStatus({band, lastWorkoutDate});
    return socket.subscribe('connect', () => sendStatus({band, lastWorkoutDate}));
  }, [socket, isHistoryLoaded, band, lastWorkoutDate, today, slot]);
}
