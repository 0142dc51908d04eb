import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {Row} from '../Stack';
import {Text} from '../Text';

export function JoinCode({code}) {
  const {t} = useTranslation('groups');
  const styles = useStyles();
  const characters = [...code];
  return (
    <Row accessible role="img" aria-label={t('invite.codeLabel', {code: characters.join(' ')})}>
      {characters.map((character, index) => (
        <View key={index} style={styles.cell}>
          <Text variant="numeral" allowFontScaling={false} style={styles.character}>
            {character}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  character: {fontSize: 26},
}));
