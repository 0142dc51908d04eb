import {HeroCard} from '../HeroCard';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {TintedIcon} from '../TintedIcon';

/** The hero of a screen that Settings opens. `children` follow the message. */
export function TopicHero({icon, color, title, message, children}) {
  return (
    <HeroCard>
      <Column gap="md">
        <Row gap="md">
          <TintedIcon icon={icon} color={color} />
          <Column isFlexible>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </Column>
        </Row>
        <Text color="secondaryText">{message}</Text>
      </Column>
      {children}
    </HeroCard>
  );
}
