import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {MAX_CONTROL_FONT_SCALE} from '../../components/fontScale';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useChatDraft} from '../../data/hooks/groups/useChat';
import {useSendMessage} from '../../data/hooks/groups/useChatMutations';
import fieldBounds from '../../domain/fieldBounds.json';
import {formatNumber} from '../../i18n/format';
import {createStyleHook, MIN_TOUCH_SIZE, SPACING, useTheme} from '../../theme';

const {maxLength} = fieldBounds.MessageRequest.text;

export function ChatComposer({groupId, onFocus}) {
  const {t} = useTranslation('groups');
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [draft, saveDraft] = useChatDraft(groupId);
  const sendMessage = useSendMessage(groupId);

  const text = draft.trim();
  const isTooLong = [...text].length > maxLength;
  const tooLongText = t('form.tooLong', {maxLength: formatNumber(maxLength)});
  useAnnouncement(isTooLong ? tooLongText : null);

  const handleSend = () => {
    saveDraft('');
    sendMessage.mutate(text, {onError: () => saveDraft(draft)});
  };

  return (
    <>
      <ErrorBanner error={sendMessage.error} />
      {isTooLong ? (
        <Text role="alert" variant="caption" color="danger" align="center">
          {tooLongText}
        </Text>
      ) : null}
      <Row align="flex-end" style={styles.box}>
        <TextInput
          multiline
          aria-label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.input}
          value={draft}
          onChangeText={saveDraft}
          onFocus={onFocus}
        />
        <IconButton
          isPrimary
          icon={ArrowUp}
          label={t('chat.send')}
          isDisabled={text === '' || isTooLong}
          onPress={handleSend}
        />
      </Row>
    </>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  box: {
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: 26,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 128,
    paddingHorizontal: 0,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    fontSize: 16,
    color: colors.text,
  },
}));
