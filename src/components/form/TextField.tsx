import { useContext, useRef, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { countCharacters, MAX_NOTE_LENGTH } from '../../domain/fieldSchemas';
import { formatInteger } from '../../domain/numbers';
import { useColors } from '../../theme';
import { Text } from '../Text';
import { Field, useFieldStyles } from './Field';
import { FieldScrollerContext } from './useFocusedFieldScroll';

const INPUT_PROPS = {
  text: { returnKeyType: 'done' },
  decimal: { inputMode: 'decimal', returnKeyType: 'done', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', returnKeyType: 'done', selectTextOnFocus: true },
  note: { multiline: true },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  kind?: keyof typeof INPUT_PROPS;
  /** Inside the box, after the text. A string is rendered as a unit. */
  suffix?: ReactNode;
}

/** A text input bound to a form. It has no `maxLength`, which would truncate pasted text. */
export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, label, kind = 'text', suffix, ...inputProps } = props;
  const colors = useColors();
  const styles = useFieldStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const fieldScroller = useContext(FieldScrollerContext);

  const isNote = kind === 'note';
  const hint = isNote
    ? `${formatInteger(countCharacters(value))} / ${formatInteger(MAX_NOTE_LENGTH)}`
    : undefined;

  return (
    <View ref={containerRef} collapsable={false}>
      <Field label={label} hint={hint} error={error?.message}>
        <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
          <TextInput
            ref={ref}
            aria-label={label}
            value={value}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textSecondary}
            style={[styles.input, isNote && styles.multiline]}
            onChangeText={onChange}
            onFocus={() => {
              setIsFocused(true);
              fieldScroller?.setFocusedField(containerRef.current);
            }}
            onBlur={() => {
              setIsFocused(false);
              fieldScroller?.setFocusedField(null);
              onBlur();
            }}
            {...INPUT_PROPS[kind]}
            {...inputProps}
          />
          {typeof suffix === 'string' ? (
            <Text preset="secondary" color="textSecondary">
              {suffix}
            </Text>
          ) : (
            suffix
          )}
        </View>
      </Field>
    </View>
  );
}
