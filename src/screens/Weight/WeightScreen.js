import Target from 'lucide-react-native/icons/target';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SectionedList} from '../../components/SectionedList';
import {Skeleton} from '../../components/Skeleton';
import {useIsHistoryLoaded, useRecords} from '../../data/hooks/useRecords';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {GoalSheet} from './GoalSheet';
import {WeightRow} from './WeightRow';
import {WeightSheet} from './WeightSheet';
import {WeightTrend} from './WeightTrend';

export function WeightScreen({navigation}) {
  const {t} = useTranslation('food');
  const entries = useRecords(snapshot => snapshot.listAll('weightEntries'));
  const isHistoryLoaded = useIsHistoryLoaded();
  const refreshData = useRefresh();
  const requireEntitlement = useEntitlementGate();
  const [sheet, setSheet] = useState(null);

  const latestFirstEntries = useMemo(() => [...entries].reverse(), [entries]);
  const openSheet = requireEntitlement(entry => setSheet({name: 'weight', entry}));
  const openGoal = requireEntitlement(() => setSheet({name: 'goal'}));
  const closeSheet = () => setSheet(null);

  const renderEntry = ({item, index}) => (
    <WeightRow
      entry={item}
      previousEntry={latestFirstEntries[index + 1]}
      nextEntry={latestFirstEntries[index - 1]}
      onPress={() => openSheet(item)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={t('weight.title')} onBack={navigation.goBack}>
          <IconButton icon={Target} label={t('goal.title')} onPress={openGoal} />
        </StackHeader>
      }
      footer={<Button label={t('weight.log')} onPress={() => openSheet()} />}>
      <SectionedList
        data={latestFirstEntries}
        renderItem={renderEntry}
        ListHeaderComponent={<WeightTrend onEditGoal={openGoal} />}
        ListFooterComponent={isHistoryLoaded ? null : <Skeleton count={3} />}
        onRefresh={refreshData}
      />
      {sheet?.name === 'weight' ? <WeightSheet entry={sheet.entry} onClose={closeSheet} /> : null}
      {sheet?.name === 'goal' ? <GoalSheet onClose={closeSheet} /> : null}
    </Screen>
  );
}
