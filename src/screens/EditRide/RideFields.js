import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {PriorityControl} from '../../components/events/PriorityControl';
import {ChoiceField} from '../../components/form/ChoiceField';
import {TextField} from '../../components/form/TextField';
import {Text} from '../../components/Text';
import fieldBounds from '../../domain/fieldBounds.json';

const BOUNDS = fieldBounds.Ride;

export function TypeField({control}) {
  const {t} = useTranslation('rides');
  return (
    <ChoiceField
      control={control}
      name="type"
      label={t('fields.type')}
      options={BOUNDS.type.values.map(value => ({value, label: t(`types.${value}`)}))}
      isLabelHidden
    />
  );
}

export function NameField({control, placeholder}) {
  const {t} = useTranslation('rides');
  return (
    <TextField
      control={control}
      name="name"
      label={t('fields.name')}
      hint={t('fields.optional')}
      placeholder={placeholder}
      bounds={BOUNDS.name}
      returnKeyType="done"
    />
  );
}

export function PriorityField({control}) {
  const {t} = useTranslation('events');
  const priority = useWatch({control, name: 'priority'});
  return (
    <Card>
      <ChoiceField
        as={PriorityControl}
        control={control}
        name="priority"
        label={t('priority.label')}
      />
      <Text variant="caption" color="secondaryText">
        {t([`priority.effects.${priority}`, 'priority.effects.unmarked'])}
      </Text>
    </Card>
  );
}
