import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EQUIPMENT_TYPES} from '../../domain/training/exercises';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {ChipGroup} from '../ChipGroup';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

export function EquipmentSheet({equipment, saveProfile, onClose}) {
  const {t} = useTranslation('training');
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
