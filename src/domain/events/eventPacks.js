import {findRecentHeartRate} from '../connections/heartRateIntensity';
import {getDayFuel} from '../fuel/dayFuel';
import {calculatePackList} from '../fuel/packList';
import {findPackShare, getLoggedIntake, summarizePack} from '../fuel/packLog';
import {listProducts} from '../fuel/products';
import {calculateRidePlan} from '../fuel/ridePlan';
import {getProfile} from '../profile';
import {getRideDate, isRideCounted} from '../rides/rides';

/**
 * Lists `{ride, pack, share}` for each part of a one-day `event` that counts and has conditions.
 * `pack` is that of summarizePack, and `share` that of findPackShare.
 */
export function listPartPacks({snapshot, event, today}) {
  const profile = getProfile(snapshot);
  const products = listProducts(snapshot.listAll('fuelProducts'));
  const {pits} = getDayFuel({snapshot, date: getRideDate(event)});

  const calculatePack = ride => {
    const heartRate = findRecentHeartRate({snapshot, ride, age: profile.age, today});
    const plan = calculateRidePlan({ride, profile, heartRate});
    const packList =
      plan && calculatePackList({plan, serviceStopsMin: ride.serviceStopsMin, products});
    return plan && summarizePack({ride, plan, packList, pits});
  };

  return event.parts.filter(isRideCounted).flatMap(ride => {
    const pack = ride.pack ?? calculatePack(ride);
    return pack ? {ride, pack, share: findPackShare(pack, getLoggedIntake(snapshot, ride))} : [];
  });
}
