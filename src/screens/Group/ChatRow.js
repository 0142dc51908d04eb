import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {getRiderName} from '../../components/groups/groupText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useIsOffline} from '../../data/hooks/useIsOffline';
import {toLocalDate} from '../../domain/dates';
import {formatLocalTime, formatRelativeDay, joinDetails} from '../../i18n/format';
import {createStyleHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme';
import {RideLine} from './RideLine';

/** A message with the day separator and captions that createChatRows assigned to it. */
export function ChatRow({row, today, onSelect}) {
  const styles = useStyles();
  const selectRow = () => onSelect(row.key);

  return (
    <Column
      gap="xs"
      align={row.isOwn ? 'flex-end' : 'flex-start'}
      style={row.isFirstOfRun ? styles.firstOfRun : styles.continuation}>
      {row.isFirstOfDay ? (
        <Text role="heading" variant="overline" color="secondaryText" style={styles.day}>
          {formatRelativeDay(toLocalDate(row.createdAt), today)}
        </Text>
      ) : null}
      {row.rideChange ? (
        <RideLine row={row} today={today} onLongPress={selectRow} />
      ) : (
        <MessageBubble row={row} onSelect={selectRow} />
      )}
    </Column>
  );
}

function MessageBubble({row, onSelect}) {
  const {t} = useTranslation('groups');
  const styles = useStyles();
  const time = formatLocalTime(row.createdAt);

  return (
    <>
      {row.isFirstOfRun && !row.isOwn ? (
        <Caption text={joinDetails(getRiderName(row), time)} />
      ) : null}
      <Touchable
        accessibilityHint={t('chat.actionsHint')}
        style={[styles.bubble, row.isOwn ? styles.ownBubble : styles.otherBubble]}
        onPress={onSelect}
        onLongPress={onSelect}>
        <Text color={row.isOwn ? 'onAccent' : 'text'}>{row.text}</Text>
      </Touchable>
      {row.isOwn && (row.isLastOfRun || row.delivery === 'failed') ? (
        <DeliveryCaption delivery={row.delivery} time={time} />
      ) : null}
    </>
  );
}

function DeliveryCaption({delivery, time}) {
  const {t} = useTranslation('groups');
  const isOffline = useIsOffline();
  const propsByDelivery = {
    sent: {text: time},
    pending: {icon: Clock, text: t(isOffline ? 'chat.queued' : 'chat.sending')},
    failed: {icon: CircleAlert, text: t('chat.failed'), color: 'danger'},
  };
  return <Caption {...propsByDelivery[delivery]} />;
}

function Caption({icon, text, color = 'secondaryText'}) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.caption}>
      {icon ? <Icon icon={icon} color={color} size={12} /> : null}
      <Text variant="caption" color={color} style={styles.captionText}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  firstOfRun: {paddingTop: SPACING.sm},
  continuation: {paddingTop: 3},
  day: {alignSelf: 'center', paddingVertical: SPACING.xs},
  bubble: {
    maxWidth: '82%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  ownBubble: {borderBottomRightRadius: 6, backgroundColor: colors.accent},
  otherBubble: {borderBottomLeftRadius: 6, backgroundColor: colors.surface},
  caption: {maxWidth: '100%', paddingHorizontal: SPACING.xs},
  captionText: {flexShrink: 1, fontSize: 12},
}));
