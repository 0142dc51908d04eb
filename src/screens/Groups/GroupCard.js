import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {useHasLargeText} from '../../components/fontScale';
import {formatRideLineTitle, getMemberLabel} from '../../components/groups/groupText';
import {MemberAvatar} from '../../components/groups/MemberAvatar';
import {UnreadBadge} from '../../components/groups/UnreadBadge';
import {Icon} from '../../components/Icon';
import {formatRideStart} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useRecentChat} from '../../data/hooks/groups/useChat';
import {useNow, useToday} from '../../data/hooks/useClock';
import {toLocalDate} from '../../domain/dates';
import {listUpcomingGroupRides} from '../../domain/groups/groupRides';
import {formatDate, formatLocalTime, joinDetails} from '../../i18n/format';
import {createStyleHook, SPACING} from '../../theme';

const MAX_AVATAR_COUNT = 5;

function formatMessageTime({createdAt}, today) {
  return toLocalDate(createdAt) === today
    ? formatLocalTime(createdAt)
    : formatDate(createdAt, 'short');
}

/** Uses the author's first name, so that less of the text is truncated. */
function formatPreview(author, message) {
  return message.rideChange
    ? formatRideLineTitle(author, message.rideChange)
    : `${getMemberLabel(author).split(' ')[0]}: ${message.text}`;
}

export function GroupCard({group, onPress}) {
  const {t} = useTranslation('groups');
  const styles = useStyles();
  const now = useNow();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const chat = useRecentChat(group.id);

  const message = chat?.messages[0];
  const author = group.members.find(member => member.userId === message?.userId) ?? message;
  const [nextRide] = listUpcomingGroupRides(group, now);

  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row align="baseline">
          <Text variant="heading" style={styles.flexible}>
            {group.name}
          </Text>
          {message ? (
            <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
              {formatMessageTime(message, today)}
            </Text>
          ) : null}
        </Row>
        <Row>
          <Text
            color={chat?.unreadCount ? 'text' : 'secondaryText'}
            numberOfLines={hasLargeText ? 2 : 1}
            style={styles.flexible}>
            {message ? formatPreview(author, message) : t('chat.emptyTitle')}
          </Text>
          <UnreadBadge count={chat?.unreadCount} />
        </Row>
      </Column>
      <Row isSpread isWrapping>
        <Row gap="xs">
          {group.members.slice(0, MAX_AVATAR_COUNT).map(member => (
            <MemberAvatar key={member.userId} member={member} now={now} size={36} />
          ))}
        </Row>
        <Text variant="caption" color="secondaryText">
          {t('riderCount', {count: group.members.length})}
        </Text>
      </Row>
      {nextRide ? (
        <Row style={styles.ride}>
          <Icon icon={CalendarDays} color="accentText" size={18} />
          <Text variant="label" style={styles.flexible}>
            {joinDetails(formatRideStart(nextRide, today), nextRide.meetPoint)}
          </Text>
        </Row>
      ) : null}
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  flexible: {flex: 1},
  ride: {paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.separator},
}));
