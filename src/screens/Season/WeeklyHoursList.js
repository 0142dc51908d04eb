import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {SectionTitle} from '../../components/SectionTitle';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getWeekEnd} from '../../domain/dates';
import {formatDateRange, joinDetails} from '../../i18n/format';
import {formatWeekHours} from './hoursText';
import {PHASE_COLORS} from './phaseColors';

/** The hours done of those planned in each week so far, latest first. */
export function WeeklyHoursList({weeks, currentWeek}) {
  const {t} = useTranslation('season');
  const elapsedWeeks = weeks.slice(0, weeks.indexOf(currentWeek) + 1).reverse();
  return (
    <>
      <SectionTitle>{t('hours.title')}</SectionTitle>
      <Card>
        {elapsedWeeks.map(week => (
          <Column key={week.startDate} accessible gap="xs">
            <Row isSpread isWrapping>
              <Text variant="caption" color="secondaryText">
                {joinDetails(
                  formatDateRange(week.startDate, getWeekEnd(week.startDate)),
                  week.isDeload && t('training:status.lighter'),
                )}
              </Text>
              <Text variant="label">{formatWeekHours(week)}</Text>
            </Row>
            <ProgressBar
              progress={week.doneMin / Math.max(1, week.plannedMin)}
              color={PHASE_COLORS[week.phase]}
            />
          </Column>
        ))}
      </Card>
      <Text variant="caption" color="secondaryText" align="center">
        {t('hours.footnote')}
      </Text>
    </>
  );
}
