import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {isInputRecorded} from '../../domain/readiness/scoreInputs';
import {formatDuration, joinDetails} from '../../i18n/format';

export function CheckInCard({evaluation: {slot, inputs}, onEdit}) {
  const {t} = useTranslation('today');
  const {sleepHours, soreness} = inputs;
  const summary = joinDetails(
    isInputRecorded(sleepHours) &&
      t('checkIn.sleepSummary', {duration: formatDuration(sleepHours.value * 60)}),
    isInputRecorded(soreness) && t(`ratings.soreness.${soreness.value}`, {defaultValue: ''}),
  );
  return (
    <Card>
      <ListRow
        title={t(`checkIn.title.${slot}`)}
        subtitle={summary}
        trailing={
          <Button
            variant="link"
            label={t('actions.edit')}
            aria-label={t('checkIn.edit')}
            onPress={onEdit}
          />
        }
      />
    </Card>
  );
}
