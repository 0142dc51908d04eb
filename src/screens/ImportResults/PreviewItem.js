import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {RaceResultRow} from '../../components/events/RaceResultRow';
import {Text} from '../../components/Text';
import {joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';

function createSection(type, rows) {
  const items = rows.map((row, index) => ({
    type,
    id: String(row.rowNumber),
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return rows.length === 0 ? [] : [{type: 'heading', id: type}, ...items];
}

export function createPreviewItems(invalidRows, newRows) {
  return [...createSection('invalid', invalidRows), ...createSection('new', newRows)];
}

export function PreviewItem({type, id, row, ...cornerProps}) {
  const {t} = useTranslation('events');
  if (type === 'heading') {
    return (
      <Text role="heading" variant="overline" color="secondaryText" style={styles.heading}>
        {t(`import.sections.${id}`)}
      </Text>
    );
  }
  if (type === 'new') {
    const race = {...row, type: 'race', dateTime: row.date};
    return <RaceResultRow race={race} dateFormat="dayMonthYear" {...cornerProps} />;
  }
  const {rowNumber, name, problem} = row;
  return (
    <View style={styles.problem}>
      <Banner
        message={joinDetails(
          t('import.row', {rowNumber}),
          problem.reason !== 'name_too_long' && name,
        )}
        detail={t(`import.problems.${problem.reason}`, problem)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs},
  problem: {paddingBottom: SPACING.sm},
});
