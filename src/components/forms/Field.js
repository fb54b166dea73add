import { View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useErrorInView } from '../layout/errorScroll';

/** @import { ReactNode } from 'react' */

/** @typedef {{ label: string, hint?: string, error?: string }} FieldText */

/**
 * A label above any input, and its hint or error below.
 * @param {FieldText & { children: ReactNode, aside?: ReactNode, noteId?: string }} props
 *   `aside` ends the label's row; `noteId` lets the input point at its hint or error
 */
export function Field({ label, hint, error, aside, noteId, children }) {
  const styles = useFieldStyles();
  const field = useErrorInView(error);
  useAnnouncement(error);
  return (
    <View ref={field} style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error ? (
        <Text
          key="error"
          id={noteId}
          role="alert"
          aria-live="polite"
          variant="small"
          color="danger"
        >
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text id={noteId} variant="small" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** `box` and `invalid` give every kind of input the same outline. */
export const useFieldStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  field: { gap: space.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  box: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  value: { fontSize: type.body.fontSize, color: colors.text },
  invalid: { borderColor: colors.danger },
}));
