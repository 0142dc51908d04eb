import {Card} from '../../components/Card';
import {useFontScale} from '../../components/fontScale';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {SPACING} from '../../theme';

const MIN_TILE_WIDTH = 130;

/** A card that shares a wrapping row with another, and takes a row of its own with large text. */
export function Tile(props) {
  const fontScale = useFontScale();
  const style = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TILE_WIDTH * fontScale,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: useIsCompactWindow() && fontScale <= 1 ? SPACING.md : SPACING.lg,
  };
  return <Card style={style} {...props} />;
}
