import {useTranslation} from 'react-i18next';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {createStyleHook, SPACING} from '../../theme';

/** `values` is from describeLostValues. A deleted record has no current values to compare. */
export function LostValueTable({values, hasCurrentValues}) {
  const {t} = useTranslation('sync');
  const styles = useStyles();
  const columns = [
    {field: 'lostText', title: t('lostValue'), color: 'warning'},
    ...(hasCurrentValues ? [{field: 'currentText', title: t('currentValue'), color: 'text'}] : []),
  ];
  const describeRow = value =>
    [value.label, ...columns.map(({field, title}) => `${title} ${value[field]}`)].join(', ');

  return (
    <Column>
      <Row aria-hidden align="flex-end" style={styles.header}>
        {columns.map(({field, title, color}) => (
          <Text key={field} variant="overline" color={color} style={styles.cell}>
            {title}
          </Text>
        ))}
      </Row>
      {values.map(value => (
        <Column
          key={value.name}
          gap="xs"
          accessible
          aria-label={describeRow(value)}
          style={styles.row}>
          <Text variant="caption" color="secondaryText">
            {value.label}
          </Text>
          <Row align="flex-start">
            {columns.map(({field, color}) => (
              <Text
                key={field}
                selectable
                variant="label"
                color={color}
                maxFontSizeMultiplier={1.5}
                style={styles.cell}>
                {value[field]}
              </Text>
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  header: {paddingBottom: SPACING.xs},
  row: {
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  cell: {flex: 1},
}));
