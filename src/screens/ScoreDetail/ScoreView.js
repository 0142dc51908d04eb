import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {
  useCurrentSlot,
  useScoreHistory,
  useSlotEvaluation,
} from '../../data/hooks/readiness/useScores';
import {useToday} from '../../data/hooks/useClock';
import {SUB_SCORE_NAMES} from '../../domain/readiness/score';
import {SLOTS} from '../../domain/readiness/slots';
import {DaySelector} from './DaySelector';
import {HistoryCard} from './HistoryCard';
import {ImprovementCard} from './ImprovementCard';
import {InputRow} from './InputRow';

export function ScoreView({onCheckIn}) {
  const {t} = useTranslation('today');
  const today = useToday();
  const currentSlot = useCurrentSlot();
  const [slot, setSlot] = useState(currentSlot);
  const history = useScoreHistory(slot);
  const [selectedIndex, setSelectedIndex] = useState(history.days.length - 1);
  const {date} = history.days[selectedIndex];
  const evaluation = useSlotEvaluation(date, slot);

  const {score, isCheckedIn} = evaluation;
  const isToday = date === today;
  const isSlotPending = isToday && slot === 'evening' && currentSlot === 'morning';
  const selection = {evaluation, selectedIndex, onSelect: setSelectedIndex};

  return (
    <>
      <HistoryCard history={history} isToday={isToday} {...selection} />
      <SegmentedControl
        label={t('detail.slot')}
        options={SLOTS.map(value => ({value, label: t(`slots.${value}`)}))}
        value={slot}
        onChange={setSlot}
      />
      <CardList>
        <DaySelector dayCount={history.days.length} {...selection} />
        {score ? (
          SUB_SCORE_NAMES.map(name => (
            <InputRow key={name} name={name} evaluation={evaluation} isToday={isToday} />
          ))
        ) : (
          <Text color="secondaryText">
            {t(isSlotPending ? 'detail.eveningPending' : 'detail.gap')}
          </Text>
        )}
      </CardList>
      {score ? <ImprovementCard evaluation={evaluation} isToday={isToday} /> : null}
      {score?.isPartial ? (
        <Text variant="caption" color="secondaryText" align="center">
          {t('detail.partialNote')}
        </Text>
      ) : null}
      {isSlotPending ? null : (
        <Button
          variant={isCheckedIn ? 'secondary' : 'primary'}
          label={t(isCheckedIn ? 'checkIn.edit' : 'checkIn.add')}
          onPress={() => onCheckIn({date, slot})}
        />
      )}
    </>
  );
}
