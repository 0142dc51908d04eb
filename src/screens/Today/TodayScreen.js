import Settings from 'lucide-react-native/icons/settings';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {CheckInSheet} from '../../components/readiness/CheckInSheet';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {useCurrentSlot, useSlotEvaluation} from '../../data/hooks/readiness/useScores';
import {useToday} from '../../data/hooks/useClock';
import {useRefresh} from '../../data/hooks/useRefresh';
import {formatDate} from '../../i18n/format';
import {useCheckInSheet} from '../hooks/useCheckInSheet';
import {CheckInCard} from './CheckInCard';
import {NextRideCard} from './NextRideCard';
import {RideNotices} from './RideNotices';
import {ScoreCard} from './ScoreCard';
import {WaterCard} from './WaterCard';
import {WorkoutCard} from './WorkoutCard';

/** The route param `isCheckInOpen` opens the check-in sheet once. */
export function TodayScreen({navigation, route}) {
  const {t} = useTranslation('today');
  const today = useToday();
  const evaluation = useSlotEvaluation(today, useCurrentSlot());
  const {openCheckIn, sheetProps} = useCheckInSheet();
  const refreshData = useRefresh();
  const isCheckInRequested = route.params?.isCheckInOpen;

  const handleCheckInRequest = useEffectEvent(() => {
    navigation.setParams({isCheckInOpen: false});
    openCheckIn();
  });
  useEffect(() => {
    if (isCheckInRequested) {
      handleCheckInRequest();
    }
  }, [isCheckInRequested]);

  const header = (
    <TabHeader overline={formatDate(today, 'full')} title={t('tabs.Today')}>
      <IconButton
        icon={Settings}
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
  return (
    <>
      <Screen header={header} onRefresh={refreshData}>
        <RideNotices />
        <ScoreCard
          evaluation={evaluation}
          onOpenDetail={() => navigation.navigate('ScoreDetail')}
          onCheckIn={() => openCheckIn()}
        />
        <WorkoutCard />
        <NextRideCard />
        <WaterCard date={today} />
        {evaluation.isCheckedIn ? (
          <CheckInCard evaluation={evaluation} onEdit={() => openCheckIn()} />
        ) : null}
      </Screen>
      {sheetProps ? <CheckInSheet {...sheetProps} /> : null}
    </>
  );
}
