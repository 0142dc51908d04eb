import Settings from 'lucide-react-native/icons/settings';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {CheckInSheet} from '../../components/readiness/CheckInSheet';
import {ResultPrompt} from '../../components/rides/ResultPrompt';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {Row} from '../../components/Stack';
import {useAdvice} from '../../data/hooks/readiness/useAdvice';
import {useCurrentSlot, useSlotEvaluation} from '../../data/hooks/readiness/useScores';
import {useRideAwaitingResult} from '../../data/hooks/rides/useRideAwaitingResult';
import {useToday} from '../../data/hooks/useClock';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {getPressedReminderSlot} from '../../domain/account/reminders';
import {formatDate} from '../../i18n/format';
import {useCheckInSheet} from '../hooks/useCheckInSheet';
import {CheckInCard} from './CheckInCard';
import {LoadCard} from './LoadCard';
import {RideNotices} from './RideNotices';
import {ScoreCard} from './ScoreCard';
import {SessionRecordingsCard} from './SessionRecordingsCard';
import {StravaExpiryBanner} from './StravaExpiryBanner';
import {TrainingCards} from './TrainingCards';
import {UnsavedChangeBanner} from './UnsavedChangeBanner';
import {WaterCard} from './WaterCard';

/** The route param `isCheckInOpen` opens the check-in of a pressed reminder once. */
export function TodayScreen({navigation, route}) {
  const {t} = useTranslation('today');
  const today = useToday();
  const evaluation = useSlotEvaluation(today, useCurrentSlot());
  const advice = useAdvice(evaluation);
  const profile = useRiderProfile();
  const rideAwaitingResult = useRideAwaitingResult();
  const {openCheckIn, sheetProps} = useCheckInSheet();
  const refreshData = useRefresh();
  const isCheckInRequested = route.params?.isCheckInOpen;

  const handleCheckInRequest = useEffectEvent(() => {
    navigation.setParams({isCheckInOpen: false});
    openCheckIn(getPressedReminderSlot(profile, Date.now()));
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
        <UnsavedChangeBanner />
        <RideNotices />
        <ScoreCard
          evaluation={evaluation}
          advice={advice}
          onOpenDetail={() => navigation.navigate('ScoreDetail')}
          onCheckIn={() => openCheckIn()}
        />
        <TrainingCards recommendation={advice}>
          <Row isWrapping gap="md" align="stretch">
            <LoadCard />
            <WaterCard date={today} />
          </Row>
          {rideAwaitingResult ? <ResultPrompt ride={rideAwaitingResult} today={today} /> : null}
          <SessionRecordingsCard today={today} />
          <StravaExpiryBanner />
        </TrainingCards>
        {evaluation.isCheckedIn ? (
          <CheckInCard evaluation={evaluation} onEdit={() => openCheckIn()} />
        ) : null}
      </Screen>
      {sheetProps ? <CheckInSheet {...sheetProps} /> : null}
    </>
  );
}
