import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {addDays, getWeekStart} from '../../domain/dates';
import {formatDate} from '../../i18n/format';

/** `value` is the `weekdayKinds` of domain/season/weekdays.js. */
export function WeekdayRows({value, onChange}) {
  const {t} = useTranslation('season');
  const weekStart = getWeekStart(useToday());
  const options = [
    {value: 'workout', label: t('week.kinds.workout'), fillColor: 'accent'},
    {value: 'ride', label: t('week.kinds.ride'), fillColor: 'rideFill'},
    {value: 'off', label: t('week.kinds.off')},
  ];
  const setKind = (changedIndex, newKind) =>
    onChange(value.map((kind, index) => (index === changedIndex ? newKind : kind)));

  return (
    <Card>
      {value.map((kind, index) => (
        <Row key={index}>
          <Text aria-hidden variant="rowTitle" maxFontSizeMultiplier={1.2} style={styles.weekday}>
            {formatDate(addDays(weekStart, index), 'weekdayShort')}
          </Text>
          <Column isFlexible>
            <SegmentedControl
              label={formatDate(addDays(weekStart, index), 'weekday')}
              options={options}
              value={kind}
              onChange={newKind => setKind(index, newKind)}
            />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  weekday: {width: 44},
});
