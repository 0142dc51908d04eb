import {Text} from '../../components/Text';

/** The caption over a chart without data. `style` positions it. */
export function EmptyChartNote({style, children}) {
  return (
    <Text
      variant="caption"
      color="secondaryText"
      align="center"
      maxFontSizeMultiplier={1.2}
      style={style}>
      {children}
    </Text>
  );
}
