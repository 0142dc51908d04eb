import {useTranslation} from 'react-i18next';
import {useFontScale, useHasLargeText} from '../../components/fontScale';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Stat} from '../../components/Stat';
import {SUB_SCORE_NAMES} from '../../domain/readiness/score';
import {MISSING_VALUE_TEXT} from '../../i18n/format';

const TWO_COLUMN_FONT_SCALE = 1.15;
const MIN_COLUMN_WIDTH = 56;

export function SubScoreBars({score, isCompact}) {
  const {t} = useTranslation('today');
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const hasTwoColumns = fontScale > (isCompact ? 1 : TWO_COLUMN_FONT_SCALE);
  // Equal columns are narrower than the longest label on a compact screen.
  const singleRowBasis = isCompact ? 'auto' : 0;
  return (
    <Row isWrapping gap={isCompact ? 'sm' : 'md'}>
      {SUB_SCORE_NAMES.map(name => (
        <Column
          key={name}
          gap="xs"
          style={{
            flexGrow: 1,
            minWidth: hasLargeText ? '100%' : MIN_COLUMN_WIDTH,
            flexBasis: hasTwoColumns ? '40%' : singleRowBasis,
          }}>
          <Stat
            variant="numeralSmall"
            label={t(`subScores.${name}`)}
            value={score?.[name] ?? MISSING_VALUE_TEXT}
            color={score?.[name] == null ? 'secondaryText' : 'text'}
          />
          <ProgressBar progress={(score?.[name] ?? 0) / 100} color={name} />
        </Column>
      ))}
    </Row>
  );
}
