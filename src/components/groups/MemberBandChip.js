import {getMemberBand} from '../../domain/groups/memberStatus';
import {BAND_COLORS} from '../readiness/bandColors';
import {StatusChip} from '../StatusChip';
import {formatMemberBand} from './groupText';

export function MemberBandChip({member, now}) {
  const color = BAND_COLORS[getMemberBand(member, now)];
  return <StatusChip label={formatMemberBand(member, now)} color={color} />;
}
