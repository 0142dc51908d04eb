import Hand from 'lucide-react-native/icons/hand';
import Siren from 'lucide-react-native/icons/siren';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {useTranslation} from 'react-i18next';
import {ThemeScope, useSystemScheme} from '../../theme';
import {Sheet} from '../Sheet';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {TintedIcon} from '../TintedIcon';

const SECTIONS = [
  {name: 'exhaustion', icon: Hand, color: 'warning'},
  {name: 'stroke', icon: Siren, color: 'danger'},
  {name: 'cooling', icon: Snowflake, color: 'hydration'},
];

/** Follows the system's color scheme, also when a hero card, which is always dark, opens it. */
export function HeatStrokeSheet({onClose}) {
  const {t} = useTranslation('fuel');
  const scheme = useSystemScheme();
  return (
    <ThemeScope scheme={scheme}>
      <Sheet title={t('heat.signs.title')} onClose={onClose}>
        {SECTIONS.map(({name, ...appearance}) => (
          <Row key={name} accessible gap="md" align="flex-start">
            <TintedIcon {...appearance} />
            <Column isFlexible gap="xs">
              <Text variant="rowTitle">{t(`heat.signs.${name}.title`)}</Text>
              <Text>{t(`heat.signs.${name}.text`)}</Text>
            </Column>
          </Row>
        ))}
      </Sheet>
    </ThemeScope>
  );
}
