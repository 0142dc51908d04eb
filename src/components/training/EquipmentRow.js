import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EQUIPMENT_TYPES} from '../../domain/training/exercises';
import {ListRow} from '../ListRow';
import {EquipmentSheet} from './EquipmentSheet';

/** Lists `equipment` and opens its sheet. `saveProfile` is the mutation of useSaveProfile. */
export function EquipmentRow({equipment = [], saveProfile, requireEntitlement}) {
  const {t} = useTranslation('training');
  const [isEditing, setIsEditing] = useState(false);
  const equipmentNames = EQUIPMENT_TYPES.filter(type => equipment.includes(type))
    .map(type => t(`equipment.${type}`))
    .join(', ');

  return (
    <>
      <ListRow
        icon={Dumbbell}
        color="sleep"
        title={t('equipmentSheet.title')}
        subtitle={equipmentNames || t('equipmentSheet.none')}
        onPress={requireEntitlement(() => setIsEditing(true))}
      />
      {isEditing ? (
        <EquipmentSheet
          equipment={equipment}
          saveProfile={saveProfile}
          onClose={() => setIsEditing(false)}
        />
      ) : null}
    </>
  );
}
