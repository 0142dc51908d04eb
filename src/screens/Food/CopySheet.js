import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {formatDayHeading, listMealOptions, summarizeEntries} from '../../components/food/foodText';
import {PastDateRow} from '../../components/food/PastDateRow';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useCreateFoodEntries} from '../../data/hooks/food/useFoodMutations';
import {useToday} from '../../data/hooks/useClock';
import {addDays} from '../../domain/dates';

/** Copies `entries` of one day: those of `meal`, or without `meal` each to its own meal. */
export function CopySheet({entries, meal: sourceMeal, onClose}) {
  const {t} = useTranslation('food');
  const toast = useToast();
  const today = useToday();
  const createEntries = useCreateFoodEntries();
  const sourceDate = entries[0].date;
  const [date, setDate] = useState(sourceDate < today ? today : addDays(today, -1));
  const [meal, setMeal] = useState(sourceMeal);

  const handleCopy = () =>
    createEntries.mutate(
      {entries, date, meal},
      {
        onSuccess(undo) {
          onClose();
          toast.showUndo(t('copy.copiedTo', {day: formatDayHeading(date, today)}), undo);
        },
      },
    );

  return (
    <Sheet
      overline={formatDayHeading(sourceDate, today)}
      title={t(`copy.titles.${sourceMeal ?? 'day'}`)}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={createEntries.error} />
          <Button
            label={t('copy.submit')}
            isDisabled={date === sourceDate && meal === sourceMeal}
            isLoading={createEntries.isPending}
            onPress={handleCopy}
          />
        </>
      }>
      <Text color="secondaryText" numberOfLines={3}>
        {summarizeEntries(entries)}
      </Text>
      <PastDateRow label={t('copy.day')} value={date} today={today} onChange={setDate} />
      {meal ? (
        <SegmentedControl
          label={t('entry.meal')}
          options={listMealOptions()}
          value={meal}
          onChange={setMeal}
        />
      ) : null}
    </Sheet>
  );
}
