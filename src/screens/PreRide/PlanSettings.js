import {useNavigation} from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import Fuel from 'lucide-react-native/icons/fuel';
import Thermometer from 'lucide-react-native/icons/thermometer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {formatFluidVolume} from '../../components/fuel/fuelText';
import {ProductsRow} from '../../components/fuel/ProductsRow';
import {ListRow} from '../../components/ListRow';
import {PackSizeSheet} from '../../components/rides/PackSizeSheet';
import {useRiderProfile, useSaveProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {getTimeAfterStart} from '../../domain/fuel/dayFuel';
import {listServiceStops} from '../../domain/fuel/serviceStops';
import {formatTime, joinDetails} from '../../i18n/format';
import {formatConditions} from './conditionsText';
import {ServiceStopsSheet} from './ServiceStopsSheet';

const MIN_SERVICED_RIDE_MIN = 60;

/** The inputs of the pack list, each with a way to change it. */
export function PlanSettings({ride}) {
  const {t} = useTranslation('fuel');
  const navigation = useNavigation();
  const {packSizeMl} = useRiderProfile();
  const units = useUnits();
  const saveProfile = useSaveProfile();
  const [sheetName, setSheetName] = useState(null);

  const stopTimes = listServiceStops(ride).map(minute =>
    formatTime(getTimeAfterStart(ride, minute)),
  );
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <CardList>
        {ride.plannedMin >= MIN_SERVICED_RIDE_MIN || stopTimes.length > 0 ? (
          <ListRow
            icon={Fuel}
            color="hydration"
            title={t('stops.title')}
            subtitle={joinDetails(...stopTimes) || t('stops.none')}
            onPress={() => setSheetName('stops')}
          />
        ) : null}
        <ListRow
          icon={Backpack}
          title={t('rides:pack.title')}
          subtitle={packSizeMl ? formatFluidVolume(packSizeMl, units) : t('rides:pack.unset')}
          onPress={() => setSheetName('packSize')}
        />
        <ProductsRow onPress={() => navigation.navigate('FuelProducts')} />
        <ListRow
          icon={Thermometer}
          color="sleep"
          title={t('rides:summary.conditions')}
          subtitle={formatConditions(ride, units)}
          onPress={() => navigation.navigate('EditRide', {rideId: ride.id})}
        />
      </CardList>
      {sheetName === 'stops' ? <ServiceStopsSheet ride={ride} onClose={closeSheet} /> : null}
      {sheetName === 'packSize' ? (
        <PackSizeSheet
          packSizeMl={packSizeMl}
          units={units}
          saveProfile={saveProfile}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
