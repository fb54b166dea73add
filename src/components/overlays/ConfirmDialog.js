import { ScrollView, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Overlay } from './Overlay';
import { Text } from '../basics/Text';

/**
 * Asks before something that cannot be undone. Cancel comes first, so it has the keyboard's focus.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.confirmLabel names the action, such as "Unmatch"
 * @param {string} [props.cancelLabel]
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onCancel
 * @param {boolean} [props.destructive]
 * @param {boolean} [props.busy]
 * @param {string} [props.error] why the last try failed
 */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  onConfirm,
  onCancel,
  destructive,
  busy,
  error,
}) {
  const styles = useStyles();
  return (
    <Overlay visible={visible} label={title} onClose={onCancel} place="center">
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollView>
        <View style={styles.answers}>
          <Banner tone="error" message={error} />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  dialog: {
    width: '88%',
    maxWidth: 380,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    marginBottom: space.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  words: { gap: space.sm, padding: space.xl, paddingBottom: 0 },
  answers: { gap: space.sm, padding: space.xl, paddingTop: space.lg },
}));
