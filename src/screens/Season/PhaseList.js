import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {Stripe} from '../../components/DatedRow';
import {ListRow} from '../../components/ListRow';
import {StatusChip} from '../../components/StatusChip';
import {DoneMark} from '../../components/training/DoneMark';
import {formatDate, joinDetails} from '../../i18n/format';
import {PHASE_COLORS} from './phaseColors';

export function PhaseList({phases}) {
  return (
    <CardList>
      {phases.map(summary => (
        <PhaseRow key={summary.startDate} {...summary} />
      ))}
    </CardList>
  );
}

function PhaseRow({phase, startDate, weekNumber, weekCount, isOver, sessionCount, doneCount}) {
  const {t} = useTranslation('season');
  const rowProps = {
    leading: <Stripe color={PHASE_COLORS[phase]} />,
    title: t(`phases.${phase}.title`),
  };
  const summary = t(`phases.${phase}.summary`);
  if (isOver) {
    const subtitle = joinDetails(
      t('weekCount', {count: weekCount}),
      t('sessionsDone', {doneCount, count: sessionCount}),
    );
    return (
      <ListRow {...rowProps} subtitle={subtitle} accessory={doneCount > 0 ? <DoneMark /> : null} />
    );
  }
  if (weekNumber > 0) {
    const chip = <StatusChip label={t('weekNumber', {weekNumber, weekCount})} color="accentText" />;
    return <ListRow {...rowProps} subtitle={summary} trailing={chip} />;
  }
  return (
    <ListRow {...rowProps} subtitle={joinDetails(formatDate(startDate, 'dayMonth'), summary)} />
  );
}
