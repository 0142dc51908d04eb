import {View} from 'react-native';
import {formatDate} from '../i18n/format';
import {applyAlpha, createStyleHook, RADII, SPACING, useTheme} from '../theme';
import {useHasLargeText} from './fontScale';
import {ListRow} from './ListRow';
import {Row} from './Stack';
import {Text} from './Text';

/** A vertical line in the color token `color`, for a ListRow's `leading`. */
export function Stripe({color}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return <View style={[styles.stripe, {backgroundColor: colors[color]}]} />;
}

/**
 * A ListRow with a date gutter and a stripe in the color token `color`, or with a `thumbnail`.
 * `action` is a button in place of `trailing`, outside the row's own touch target.
 */
export function DatedRow({date, isToday, color, isOutlined, thumbnail, action, ...rowProps}) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const dateColor = isToday ? 'accentText' : 'secondaryText';
  const cardStyle = [styles.card, isOutlined && styles.outlined];

  if (thumbnail) {
    const subtitle = (
      <>
        {`${formatDate(date, 'weekdayDay')} · `}
        <Text variant="caption" color="secondaryText">
          {rowProps.subtitle}
        </Text>
      </>
    );
    return (
      <ListRow
        {...rowProps}
        leading={thumbnail}
        subtitle={subtitle}
        style={[cardStyle, styles.withThumbnail]}
      />
    );
  }
  const stripe = <Stripe color={color} />;
  return (
    <Row>
      <View accessible aria-label={formatDate(date, 'full')} style={styles.gutter}>
        <Text variant="numeralSmall" color={dateColor} maxFontSizeMultiplier={1.2}>
          {Number(date.slice(8))}
        </Text>
        <Text variant="overline" color={dateColor} maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'weekdayShort')}
        </Text>
      </View>
      {action ? (
        <Row isWrapping={hasLargeText} style={cardStyle}>
          <ListRow
            leading={stripe}
            style={hasLargeText ? styles.aboveAction : styles.besideAction}
            {...rowProps}
            trailing={false}
          />
          {action}
        </Row>
      ) : (
        <ListRow leading={stripe} style={cardStyle} {...rowProps} />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  gutter: {width: 38, alignItems: 'center'},
  card: {
    flex: 1,
    minHeight: 57,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
  },
  aboveAction: {width: '100%'},
  besideAction: {flex: 1},
  withThumbnail: {flex: undefined, paddingVertical: SPACING.md},
  outlined: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyAlpha(colors.secondaryText, 0.3),
    backgroundColor: 'transparent',
  },
  stripe: {width: 4, alignSelf: 'stretch', borderRadius: RADII.full},
}));
