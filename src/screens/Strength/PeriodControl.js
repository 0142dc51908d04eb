import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/SegmentedControl';

export const PERIOD_DAY_COUNTS = {quarter: 91, year: 365, all: 36_500};

export function PeriodControl({period, onChange}) {
  const {t} = useTranslation('strength');
  return (
    <SegmentedControl
      label={t('period.label')}
      options={Object.keys(PERIOD_DAY_COUNTS).map(value => ({value, label: t(`period.${value}`)}))}
      value={period}
      onChange={onChange}
    />
  );
}
