import { useImperativeHandle, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { checkMessage, cleanText, concernAbout } from '../../common/rules';
import { chatStrings } from '../../common/strings/chat';
import { makeStyles, useTheme } from '../../common/theme';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/feedback/Banner';
import { submitOnEnter } from '../../components/forms/submitOnEnter';
import { webProps } from '../../components/browser/webProps';
import { messageQueued } from '../../redux/chat/outbox';
import { useAppDispatch } from '../../redux/hooks';
import { ConcernDialog } from '../shared/ConcernDialog';
import { useDraft } from './useDraft';

/** @typedef {{ fill: (text: string) => void }} SendBoxHandle */

const MAX_HEIGHT = 132;

/** @param {{ matchId: string, ref: import('react').Ref<SendBoxHandle> }} props */
export function SendBox({ matchId, ref }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const input = useRef(/** @type {TextInput | null} */ (null));
  const [text, setText] = useDraft(matchId);
  const [concern, setConcern] = useState(/** @type {ReturnType<typeof concernAbout>} */ (null));
  const problem = checkMessage(text);

  useImperativeHandle(ref, () => ({
    fill(opener) {
      setText((typed) => `${typed.trim()} ${opener}`.trim());
      input.current?.focus();
    },
  }));

  function submit() {
    if (problem) return;
    const found = concernAbout(text);
    if (found) setConcern(found);
    else send();
  }

  function send() {
    setConcern(null);
    dispatch(messageQueued(matchId, text));
    setText('');
    input.current?.focus();
  }

  return (
    <>
      <Banner tone="error" message={cleanText(text) ? problem : undefined} />
      <View style={styles.row}>
        <TextInput
          ref={input}
          multiline
          aria-label={chatStrings.input}
          placeholder={chatStrings.placeholder}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          {...submitOnEnter(submit)}
          {...webProps({ rows: 1, dataSet: { grows: true } })}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={chatStrings.send}
          disabled={Boolean(problem)}
          onPress={submit}
        />
      </View>
      {concern && <ConcernDialog concern={concern} onEdit={() => setConcern(null)} onSend={send} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, size, space, type }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minHeight: size.touch,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: space.lg,
    paddingTop: space.md - 1,
    paddingBottom: space.md - 1,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: size.touch / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: type.body.fontSize,
  },
}));
