import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ChipGroup} from '../../components/ChipGroup';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useSaveProfile} from '../../data/hooks/useRiderProfile';
import {EQUIPMENT_TYPES} from '../../domain/exercises';

export function EquipmentSheet({equipment, onClose}) {
  const {t} = useTranslation('training');
  const saveProfile = useSaveProfile();
  const [selection, setSelection] = useState(equipment);
  const isDirty = EQUIPMENT_TYPES.some(
    type => selection.includes(type) !== equipment.includes(type),
  );

  return (
    <Sheet
      title={t('equipmentSheet.title')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={saveProfile.error} />
          <Button
            label={t('actions.save')}
            isLoading={saveProfile.isPending}
            onPress={() => saveProfile.mutate({equipment: selection}, {onSuccess: onClose})}
          />
        </>
      }>
      <Text color="secondaryText">{t('equipmentSheet.message')}</Text>
      <ChipGroup
        label={t('equipmentSheet.title')}
        options={EQUIPMENT_TYPES.map(type => ({value: type, label: t(`equipment.${type}`)}))}
        value={selection}
        onChange={setSelection}
      />
    </Sheet>
  );
}
