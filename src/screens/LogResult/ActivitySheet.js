import {useTranslation} from 'react-i18next';
import {
  formatDayAndTime,
  formatMeasurements,
  formatProviders,
} from '../../components/connections/connectionText';
import {OptionCards} from '../../components/OptionCards';
import {Sheet} from '../../components/Sheet';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getActivityFields} from '../../domain/connections/activityChanges';
import {getRecordingId} from '../../domain/connections/recordings';
import {getRideResult} from '../../domain/rides/rides';
import {joinDetails} from '../../i18n/format';

const NO_ACTIVITY_ID = 'none';

const getActivityId = ([recording]) => (recording ? getRecordingId(recording) : NO_ACTIVITY_ID);

/** `value` is one of `activities`, or an empty list for no recording. */
export function ActivitySheet({activities, value, onChange, onClose}) {
  const {t} = useTranslation('connections');
  const today = useToday();
  const units = useUnits();

  const options = activities.map(activity => ({
    value: getActivityId(activity),
    label: formatDayAndTime(activity[0].startTime, today),
    description: [
      joinDetails(formatProviders(activity), activity[0].name),
      formatMeasurements(getRideResult(getActivityFields(activity)), units),
    ].join('\n'),
  }));
  const noActivityOption = {
    value: NO_ACTIVITY_ID,
    label: t('picker.none'),
    description: t('picker.noneHint'),
  };

  return (
    <Sheet title={t('picker.title')} onClose={onClose}>
      <OptionCards
        label={t('picker.title')}
        options={[...options, noActivityOption]}
        value={getActivityId(value)}
        onChange={id => onChange(activities.find(activity => getActivityId(activity) === id) ?? [])}
      />
    </Sheet>
  );
}
