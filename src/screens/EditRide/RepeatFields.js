import moment from 'moment';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DateTimeRow} from '../../components/form/DateTimeRow';
import {FieldFrame} from '../../components/form/FieldFrame';
import {SwitchRow} from '../../components/SwitchRow';
import {addDays, toLocalDate} from '../../domain/dates';
import {countWeeklyRepeats} from '../../domain/rides/localTime';
import {getRideDate} from '../../domain/rides/rides';

const DEFAULT_REPEAT_COUNT = 7;
const MAX_REPEAT_COUNT = 52;

/** Binds `repeatUntil`, the last date of a weekly repeat or null. */
export function RepeatFields({control}) {
  const {t} = useTranslation('events');
  const dateTime = useWatch({control, name: 'dateTime'});
  const isInRange = endDate => {
    const repeatCount = countWeeklyRepeats(dateTime, endDate);
    return repeatCount >= 1 && repeatCount <= MAX_REPEAT_COUNT;
  };
  const {field, fieldState} = useController({
    control,
    name: 'repeatUntil',
    rules: {validate: endDate => !endDate || isInRange(endDate) || t('form.repeatRange')},
  });

  const defaultEndDate = addDays(getRideDate({dateTime}), DEFAULT_REPEAT_COUNT * 7);
  const count = countWeeklyRepeats(dateTime, field.value) + 1;

  return (
    <Card>
      <SwitchRow
        title={t('form.repeatWeekly')}
        subtitle={isInRange(field.value) ? t('form.repeatCount', {count}) : null}
        value={Boolean(field.value)}
        onChange={isOn => field.onChange(isOn ? defaultEndDate : null)}
      />
      {field.value ? (
        <FieldFrame error={fieldState.error}>
          <DateTimeRow
            mode="date"
            label={t('form.repeatUntil')}
            value={moment(field.value).toDate()}
            onChange={date => field.onChange(toLocalDate(date))}
          />
        </FieldFrame>
      ) : null}
    </Card>
  );
}
