import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CheckInSheet} from '../../components/readiness/CheckInSheet';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useCheckInSheet} from '../hooks/useCheckInSheet';
import {BodyView} from './BodyView';
import {LoadView} from './LoadView';
import {ScoreView} from './ScoreView';

const VIEW_NAMES = ['score', 'load', 'body'];
const DAY_COUNTS = [30, 90, 365];

/** The route param `view` is 'score', 'load' or 'body'. */
export function ScoreDetailScreen({navigation, route}) {
  const {t} = useTranslation('today');
  const [viewName, setViewName] = useState(route.params?.view ?? 'score');
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  const refreshData = useRefresh();
  const {openCheckIn, sheetProps} = useCheckInSheet();

  const rangeSelector = (
    <SegmentedControl
      label={t('trends.range')}
      options={DAY_COUNTS.map(value => ({value, label: t(`trends.ranges.${value}`)}))}
      value={dayCount}
      onChange={setDayCount}
    />
  );
  return (
    <>
      <Screen
        header={<StackHeader title={t('trends.title')} onBack={navigation.goBack} />}
        onRefresh={refreshData}>
        <SegmentedControl
          label={t('trends.title')}
          options={VIEW_NAMES.map(value => ({value, label: t(`trends.views.${value}`)}))}
          value={viewName}
          onChange={setViewName}
        />
        {viewName === 'score' ? <ScoreView onCheckIn={openCheckIn} /> : null}
        {viewName === 'load' ? (
          <LoadView dayCount={dayCount} rangeSelector={rangeSelector} />
        ) : null}
        {viewName === 'body' ? (
          <BodyView dayCount={dayCount} rangeSelector={rangeSelector} />
        ) : null}
      </Screen>
      {sheetProps ? <CheckInSheet {...sheetProps} /> : null}
    </>
  );
}
