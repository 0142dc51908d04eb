import {useTranslation} from 'react-i18next';
import {Column} from '../../components/Stack';
import {useToday} from '../../data/hooks/useClock';
import {HEALTH_DATA_TYPES} from '../../domain/connections/healthReadings';
import {IMPORT_DAY_COUNT} from '../../domain/recordings/recordings';
import {FIXED_UNITS} from '../../domain/units';
import {formatDuration, formatQuantity, formatRelativeDay, joinDetails} from '../../i18n/format';
import {DetailRow} from './DetailRow';

/** The latest value of each data type, or the reason why there is none. */
export function HealthDetails({connection: {grantedTypes, readings, fetchedRecordings}}) {
  const {t} = useTranslation('connections');
  const today = useToday();

  const formatters = {
    sleep: hours => formatDuration(hours * 60),
    restingHr: bpm => formatQuantity(bpm, FIXED_UNITS.bpm),
    hrv: value => t('health.milliseconds', {value}),
  };
  const describeType = type => {
    if (!grantedTypes.includes(type)) {
      return {value: t('health.notAllowed'), color: 'warning'};
    }
    if (type === 'workouts') {
      return {value: t('recordingCount', {recordingCount: fetchedRecordings.length})};
    }
    const [date, value] = Object.entries(readings[type]).at(-1) ?? [];
    if (!date) {
      return {value: t('health.noData'), color: 'secondaryText'};
    }
    const day = date !== today && formatRelativeDay(date, today);
    return {value: joinDetails(day, formatters[type](value))};
  };

  return (
    <Column gap="sm">
      {HEALTH_DATA_TYPES.map(type => (
        <DetailRow
          key={type}
          label={t(`dataTypes.${type}`, {dayCount: IMPORT_DAY_COUNT})}
          {...describeType(type)}
        />
      ))}
    </Column>
  );
}
