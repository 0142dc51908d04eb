import {useState} from 'react';
import {View} from 'react-native';
import {Stat, StatGroup} from './Stat';

// The width that three large numerals with their captions need.
const MIN_LARGE_WIDTH = 290;

/** A row of Stats, given by their props, whose numerals are smaller on a narrow phone. */
export function HeroStats({stats, isSmall}) {
  const [width, setWidth] = useState(MIN_LARGE_WIDTH);
  const variant = isSmall || width < MIN_LARGE_WIDTH ? 'numeralSmall' : 'numeral';
  return (
    <View onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      <StatGroup>
        {stats.map(stat => (
          <Stat key={stat.label} variant={variant} {...stat} />
        ))}
      </StatGroup>
    </View>
  );
}
