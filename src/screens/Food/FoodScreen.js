import Calendar from 'lucide-react-native/icons/calendar';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Copy from 'lucide-react-native/icons/copy';
import Scale from 'lucide-react-native/icons/scale';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {formatDayHeading} from '../../components/food/foodText';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {useToday} from '../../data/hooks/useClock';
import {useRecords} from '../../data/hooks/useRecords';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {listDayEntries, MEALS} from '../../domain/food/meals';
import {formatQuantity} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {AddFoodBar} from './AddFoodBar';
import {CarbLoadCard} from './CarbLoadCard';
import {CopySheet} from './CopySheet';
import {DaySheet} from './DaySheet';
import {DayStepper} from './DayStepper';
import {EntrySheet} from './EntrySheet';
import {IntakeCard} from './IntakeCard';
import {MealActionsSheet} from './MealActionsSheet';
import {MealCard} from './MealCard';
import {TargetSheet} from './TargetSheet';

export function FoodScreen({navigation}) {
  const {t} = useTranslation('food');
  const today = useToday();
  const {weightKg} = useRiderProfile();
  const units = useUnits();
  const refreshData = useRefresh();
  const requireEntitlement = useEntitlementGate();
  // Null follows the clock past midnight.
  const [pastDate, setPastDate] = useState(null);
  const [sheet, setSheet] = useState(null);

  const date = pastDate ?? today;
  const dayEntries = useRecords(snapshot => listDayEntries(snapshot, date));
  const weight = formatQuantity(weightKg, units.weight);

  const selectDate = nextDate => setPastDate(nextDate < today ? nextDate : null);
  const closeSheet = () => setSheet(null);
  const openAddFood = params => navigation.navigate('AddFood', {pastDate, ...params});

  const header = (
    <>
      <TabHeader overline={formatDayHeading(date, today)} title={t('tabs.Food')}>
        <Button
          isCompact
          variant="secondary"
          icon={Scale}
          label={weight}
          aria-label={t('weight.open', {weight})}
          onPress={() => navigation.navigate('Weight')}
        />
        <IconButton
          icon={Calendar}
          label={t('days.title')}
          onPress={() => setSheet({name: 'day'})}
        />
      </TabHeader>
      {pastDate ? <DayStepper date={date} today={today} onSelect={selectDate} /> : null}
    </>
  );
  return (
    <>
      <Screen
        header={header}
        footer={<AddFoodBar date={date} onOpen={openAddFood} />}
        onRefresh={refreshData}>
        <IntakeCard date={date} onExplain={() => setSheet({name: 'target'})} />
        {pastDate ? null : <CarbLoadCard />}
        {MEALS.map(meal => (
          <MealCard
            key={meal}
            date={date}
            meal={meal}
            isToday={!pastDate}
            onAdd={() => openAddFood({meal})}
            onEdit={requireEntitlement(entry => setSheet({name: 'entry', entry}))}
            onOpenActions={requireEntitlement(entries => setSheet({name: 'meal', meal, entries}))}
          />
        ))}
        <CardList>
          <ListRow
            icon={CookingPot}
            color="nutrition"
            title={t('myFoods.title')}
            subtitle={t('myFoods.hint')}
            onPress={() => navigation.navigate('MyFoods')}
          />
          {dayEntries.length > 0 ? (
            <ListRow
              icon={Copy}
              title={t('copy.titles.day')}
              subtitle={t('copy.dayHint')}
              onPress={requireEntitlement(() => setSheet({name: 'copy', entries: dayEntries}))}
            />
          ) : null}
        </CardList>
      </Screen>
      {sheet?.name === 'day' ? (
        <DaySheet date={date} today={today} onSelect={selectDate} onClose={closeSheet} />
      ) : null}
      {sheet?.name === 'target' ? <TargetSheet date={date} onClose={closeSheet} /> : null}
      {sheet?.name === 'meal' ? (
        <MealActionsSheet
          meal={sheet.meal}
          entries={sheet.entries}
          onCopy={() => setSheet({...sheet, name: 'copy'})}
          onClose={closeSheet}
        />
      ) : null}
      {sheet?.name === 'copy' ? (
        <CopySheet meal={sheet.meal} entries={sheet.entries} onClose={closeSheet} />
      ) : null}
      {sheet?.name === 'entry' ? <EntrySheet entry={sheet.entry} onClose={closeSheet} /> : null}
    </>
  );
}
