import { useId } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { textLength } from '../../common/rules';
import { commonStrings } from '../../common/strings/common';
import { useTheme } from '../../common/theme';
import { Field, useFieldStyles } from './Field';
import { Text } from '../basics/Text';
import { webProps } from '../browser/webProps';

/**
 * `limit` shows a count of characters as a person sees them. Typing past it is allowed, so that a
 * paste is never cut short; the form's schema refuses it.
 * @typedef {import('react-native').TextInputProps & import('./Field').FieldText & {
 *   limit?: number,
 *   ref?: import('react').Ref<TextInput>,
 * }} TextFieldProps
 */

/** @param {TextFieldProps} props */
export function TextField({ label, hint, error, limit, style, ...input }) {
  const { colors } = useTheme();
  const field = useFieldStyles();
  const noteId = useId();
  const counter = limit !== undefined && <Counter text={input.value ?? ''} limit={limit} />;

  return (
    <Field label={label} hint={hint} error={error} aside={counter} noteId={noteId}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        {...webProps({
          'aria-invalid': Boolean(error),
          'aria-describedby': error || hint ? noteId : undefined,
        })}
        {...input}
        style={[
          field.box,
          field.value,
          input.multiline && styles.multiline,
          Boolean(error) && field.invalid,
          style,
        ]}
      />
    </Field>
  );
}

/** @param {{ text: string, limit: number }} props */
function Counter({ text, limit }) {
  const used = textLength(text);
  return (
    <Text variant="caption" color={used > limit ? 'danger' : 'textMuted'}>
      {commonStrings.charactersUsed(used, limit)}
    </Text>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 120, textAlignVertical: 'top' } });
