import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ChipGroup} from '../../components/ChipGroup';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SPACING} from '../../theme';

export const ALL_CLASSES = '';

// What fits beside "All classes" on one line at a width of 320 pt.
const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_TEXT_LENGTH = 16;

export function ClassFilter({raceClasses, value, onChange}) {
  const {t} = useTranslation('rides');
  const fitsOneLine =
    raceClasses.length <= MAX_SEGMENT_COUNT &&
    raceClasses.join('').length <= MAX_SEGMENT_TEXT_LENGTH;
  const options = [
    {value: ALL_CLASSES, label: t('races.allClasses')},
    ...raceClasses.map(raceClass => ({value: raceClass, label: raceClass})),
  ];
  const controlProps = {label: t('races.filter'), options, value, onChange};

  if (fitsOneLine) {
    return <SegmentedControl {...controlProps} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}>
      <ChipGroup {...controlProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -SPACING.lg},
  chips: {paddingHorizontal: SPACING.lg},
});
