import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {TintedIcon} from '../../components/TintedIcon';
import {Touchable} from '../../components/Touchable';

/** A row with a `chip` beside its title, which wraps under the title on a narrow phone. */
export function StatusRow({icon, color, title, subtitle, chip, onPress}) {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <TintedIcon icon={icon} color={color} />
        <Column isFlexible>
          <Row isWrapping>
            <Text variant="rowTitle">{title}</Text>
            {chip}
          </Row>
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="secondaryText" size={18} />
      </Row>
    </Touchable>
  );
}
