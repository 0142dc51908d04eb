import {useNavigation} from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {formatFluidVolume} from '../../components/fuel/fuelText';
import {ProductsRow} from '../../components/fuel/ProductsRow';
import {ListRow} from '../../components/ListRow';
import {PackSizeSheet} from '../../components/rides/PackSizeSheet';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useToast} from '../../components/Toast';
import {EquipmentRow} from '../../components/training/EquipmentRow';
import {useRiderProfile, useSaveProfile, useUnits} from '../../data/hooks/useRiderProfile';
import fieldBounds from '../../domain/fieldBounds.json';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

export function GearCard() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const toast = useToast();
  const {equipment, packSizeMl} = useRiderProfile();
  const units = useUnits();
  const saveProfile = useSaveProfile();
  const requireEntitlement = useEntitlementGate();
  const [isEditingPack, setIsEditingPack] = useState(false);

  const unitOptions = fieldBounds.Profile.unitSystem.values.map(value => ({
    value,
    label: t(`profile:unitSystem.${value}`),
  }));
  const saveUnitSystem = unitSystem => saveProfile.mutate({unitSystem}, {onError: toast.showError});

  return (
    <>
      <CardList>
        <SegmentedControl
          label={t('profile:fields.unitSystem')}
          options={unitOptions}
          value={units.system}
          onChange={requireEntitlement(saveUnitSystem)}
        />
        <EquipmentRow
          equipment={equipment}
          saveProfile={saveProfile}
          requireEntitlement={requireEntitlement}
        />
        <ListRow
          icon={Backpack}
          color="hydration"
          title={t('rides:pack.title')}
          subtitle={packSizeMl ? formatFluidVolume(packSizeMl, units) : t('profile.noPackSize')}
          onPress={requireEntitlement(() => setIsEditingPack(true))}
        />
        <ProductsRow onPress={() => navigation.navigate('FuelProducts')} />
      </CardList>
      {isEditingPack ? (
        <PackSizeSheet
          packSizeMl={packSizeMl}
          units={units}
          saveProfile={saveProfile}
          onClose={() => setIsEditingPack(false)}
        />
      ) : null}
    </>
  );
}
