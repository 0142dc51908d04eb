import Plus from 'lucide-react-native/icons/plus';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ClassField} from '../../components/rides/ClassField';
import {RideStartFields} from '../../components/rides/RideScheduleFields';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useEarlierClasses} from '../../data/hooks/rides/useRideRecords';
import {normalizeClassName} from '../../domain/rides/races';

const MAX_CLASS_COUNT = 4;

const countClasses = (classes, raceClass) =>
  classes.filter(({name}) => normalizeClassName(name) === normalizeClassName(raceClass)).length;

/** Binds an event's `dateTime` and `classes`. */
export function EventFields({form: {control, setValue}, format, startHint}) {
  const {t} = useTranslation('events');
  const {fields, append, remove} = useFieldArray({control, name: 'classes'});
  const classes = useWatch({control, name: 'classes'});
  const unusedClasses = useEarlierClasses().filter(
    raceClass => countClasses(classes, raceClass) === 0,
  );

  const isMotoDay = format === 'motos';
  const hasSeveralClasses = fields.length > 1;
  const canRemoveClass = hasSeveralClasses && fields.at(-1).previousName === undefined;
  const isNumbered = isMotoDay && hasSeveralClasses;
  const validateClass = (raceClass, values) =>
    !isNumbered || countClasses(values.classes, raceClass) === 1 || t('form.duplicateClass');

  return (
    <>
      <RideStartFields
        control={control}
        dateLabel={isMotoDay ? undefined : t('form.firstDay')}
        timeLabel={isMotoDay ? t('form.firstStart') : undefined}
      />
      {startHint ? (
        <Text variant="caption" color="secondaryText">
          {startHint}
        </Text>
      ) : null}
      {(isMotoDay ? fields : fields.slice(0, 1)).map((field, index) => (
        <ClassField
          key={field.id}
          control={control}
          setValue={setValue}
          name={`classes.${index}.name`}
          label={isNumbered ? t('form.numberedClass', {number: index + 1}) : t('form.class')}
          hint={isNumbered ? null : t('rides:fields.optional')}
          isRequired={isNumbered}
          validate={validateClass}
          earlierClasses={classes[index]?.name ? [] : unusedClasses}
        />
      ))}
      {isMotoDay ? (
        <Row isSpread isWrapping>
          {fields.length < MAX_CLASS_COUNT ? (
            <Button
              variant="link"
              icon={Plus}
              label={t('form.addClass')}
              onPress={() => append({name: ''})}
            />
          ) : null}
          {canRemoveClass ? (
            <Button
              variant="link"
              label={t('form.removeClass', {number: fields.length})}
              onPress={() => remove(fields.length - 1)}
            />
          ) : null}
        </Row>
      ) : null}
    </>
  );
}
