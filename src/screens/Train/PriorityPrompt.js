import Target from 'lucide-react-native/icons/target';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PriorityControl} from '../../components/events/PriorityControl';
import {FieldFrame} from '../../components/form/FieldFrame';
import {ListRow} from '../../components/ListRow';
import {getRideTitle} from '../../components/rides/rideText';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useSetPriority} from '../../data/hooks/events/useEventMutations';
import {useCalendarRaces} from '../../data/hooks/events/useEventRecords';
import {needsPriorityChoice} from '../../domain/events/racePriorities';
import {getRideDate} from '../../domain/rides/rides';
import {formatDate, joinDetails} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** Offers to set the priorities of the coming races when three weeks in a row would taper. */
export function PriorityPrompt() {
  const {t} = useTranslation('events');
  const races = useCalendarRaces();
  const requireEntitlement = useEntitlementGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {needsPriorityChoice(races) ? (
        <Card>
          <ListRow
            icon={Target}
            color="warning"
            title={t('priority.promptTitle')}
            subtitle={t('priority.promptMessage')}
            onPress={requireEntitlement(() => setIsSheetOpen(true))}
          />
        </Card>
      ) : null}
      {isSheetOpen ? <PrioritySheet races={races} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}

function PrioritySheet({races, onClose}) {
  const {t} = useTranslation('events');
  const setPriority = useSetPriority();
  const unmarkedRaces = races.filter(race => !race.priority);
  const markRemainingRaces = () =>
    setPriority.mutate({calendarRaces: unmarkedRaces, priority: 'tertiary'}, {onSuccess: onClose});

  return (
    <Sheet
      title={t('priority.sheetTitle')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={setPriority.error} />
          {unmarkedRaces.length > 0 ? (
            <Button label={t('priority.markRest')} onPress={markRemainingRaces} />
          ) : (
            <Button label={t('actions.done')} onPress={onClose} />
          )}
        </>
      }>
      <Text color="secondaryText">{t('priority.sheetMessage')}</Text>
      {races.map(race => {
        const [title, date] = [getRideTitle(race), formatDate(getRideDate(race), 'medium')];
        return (
          <FieldFrame key={race.id} label={title} hint={date}>
            <PriorityControl
              label={joinDetails(title, date)}
              value={race.priority}
              onChange={priority => setPriority.mutate({calendarRaces: [race], priority})}
            />
          </FieldFrame>
        );
      })}
    </Sheet>
  );
}
