import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {PackSizeSheet} from '../../components/rides/PackSizeSheet';
import {useRiderProfile, useSaveProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {calculateDrinkInterval, countRefills} from '../../domain/rides/intakeSchedule';
import {formatQuantity} from '../../i18n/format';

export function PackCard({plan}) {
  const {t} = useTranslation('rides');
  const {packSizeMl} = useRiderProfile();
  const units = useUnits();
  const saveProfile = useSaveProfile();
  const [isEditing, setIsEditing] = useState(false);

  const {intervalMin, volumeMl} = calculateDrinkInterval(plan);
  const subtitle = packSizeMl
    ? t('pack.refills', {
        count: countRefills(plan, packSizeMl),
        size: formatQuantity(packSizeMl, units.largeVolume),
      })
    : t('pack.unset');

  return (
    <Card>
      <ListRow
        icon={Timer}
        color="hydration"
        title={t('pack.interval', {volume: formatQuantity(volumeMl, units.volume), intervalMin})}
        subtitle={subtitle}
        onPress={() => setIsEditing(true)}
      />
      {isEditing ? (
        <PackSizeSheet
          packSizeMl={packSizeMl}
          units={units}
          saveProfile={saveProfile}
          onClose={() => setIsEditing(false)}
        />
      ) : null}
    </Card>
  );
}
