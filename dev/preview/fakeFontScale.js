// The system's text size. react-native-web reports a fontScale of 1 and scales no text.
import {createContext, useContext} from 'react';
import {Dimensions, StyleSheet, Text, TextInput, useWindowDimensions} from 'react-native';

const FontScaleContext = createContext(1);
let systemFontScale = 1;

function scaleFont(props, fontScale) {
  const {allowFontScaling = true, maxFontSizeMultiplier = Infinity, style} = props;
  if (fontScale === 1 || !allowFontScaling) {
    return props;
  }
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier);
  const {fontSize, lineHeight} = StyleSheet.flatten(style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return {...props, style: [style, scaledStyle]};
}

/** Call before the first render, so that this listener runs before those of the components. */
export function installFakeFontScale() {
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = systemFontScale;
  });
  for (const component of [Text, TextInput]) {
    const {render} = component;
    component.render = function ScaledText(props, ref) {
      return render(scaleFont(props, useContext(FontScaleContext)), ref);
    };
  }
}

export function FontScaleProvider({children}) {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>;
}

export function simulateFontScale(fontScale) {
  systemFontScale = fontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
