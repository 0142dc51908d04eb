import Hourglass from 'lucide-react-native/icons/hourglass';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {getMemberLabel} from '../../components/groups/groupText';
import {ListRow} from '../../components/ListRow';
import {listMembersByAttendance} from '../../domain/groups/groupRides';

const ROWS = [
  {attendance: 'going', textKey: 'goingCount', icon: Users, color: 'positive'},
  {attendance: 'not_going', textKey: 'declinedCount', icon: UserX, color: 'danger'},
  {attendance: null, textKey: 'unansweredCount', icon: Hourglass, color: 'secondaryText'},
];

/** Lists who is going and, for the owner, who declined and who has not answered. */
export function AttendanceRows({group, ride}) {
  const {t} = useTranslation('groups');
  return ROWS.map(({attendance, textKey, icon, color}) => {
    const names = listMembersByAttendance(group, ride, attendance).map(getMemberLabel);
    const isVisible = attendance === 'going' || (group.isOwner && names.length > 0);
    return isVisible ? (
      <ListRow
        key={textKey}
        icon={icon}
        color={color}
        title={t(`rides.${textKey}`, {count: names.length})}
        subtitle={names.join(', ') || t('rides.nobodyGoing')}
      />
    ) : null;
  });
}
