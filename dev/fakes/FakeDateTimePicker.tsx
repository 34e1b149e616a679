import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { FieldError, useFieldStyles } from '../../src/components/form/Field';
import { Dialog } from '../../src/components/overlay/Dialog';
import { PICKER_TITLES, type DateTimePickerProps } from '../../src/services/DateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text field in place of the native picker, which renders nothing in a browser or in Jest. */
export function FakeDateTimePicker({ mode, value, onClose }: DateTimePickerProps) {
  const styles = useFieldStyles();
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const [error, setError] = useState<string>();

  function confirmText() {
    const picked = parse(text.trim(), PATTERNS[mode], value);
    if (isValid(picked)) onClose(picked);
    else setError(`Type it like ${format(value, PATTERNS[mode])}.`);
  }

  return (
    <Dialog
      title={PICKER_TITLES[mode]}
      message="On a phone, the system picker opens here."
      confirmLabel="Done"
      onConfirm={confirmText}
      onCancel={() => onClose()}
    >
      <View style={styles.box}>
        <TextInput
          aria-label="Picker value"
          autoFocus
          selectTextOnFocus
          value={text}
          style={styles.input}
          onChangeText={setText}
          onSubmitEditing={confirmText}
        />
      </View>
      <FieldError message={error} />
    </Dialog>
  );
}
