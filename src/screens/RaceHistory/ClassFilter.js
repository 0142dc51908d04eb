import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChipGroup';
import {SegmentedControl} from '../../components/SegmentedControl';

export const ALL_CLASSES = '';

// What fits beside "All classes" on one line at a width of 320 pt.
const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_TEXT_LENGTH = 16;

export function ClassFilter({raceClasses, value, onChange}) {
  const {t} = useTranslation('rides');
  const fitsOneLine =
    raceClasses.length <= MAX_SEGMENT_COUNT &&
    raceClasses.join('').length <= MAX_SEGMENT_TEXT_LENGTH;
  const Control = fitsOneLine ? SegmentedControl : ChipGroup;
  const options = [
    {value: ALL_CLASSES, label: t('races.allClasses')},
    ...raceClasses.map(raceClass => ({value: raceClass, label: raceClass})),
  ];
  return <Control label={t('races.filter')} options={options} value={value} onChange={onChange} />;
}
