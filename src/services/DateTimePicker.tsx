import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';

import { useIsClosing, type OverlayProps } from '../components/overlay/OverlayProvider';
import { Sheet } from '../components/overlay/Sheet';
import { useColors, useIsDark } from '../theme';
import { deviceClock } from './clock';

export interface DateTimePickerProps extends OverlayProps<Date> {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
}

export const PICKER_TITLES = { date: 'Choose a date', time: 'Choose a time' };

/** Opens the system dialog, which reopens whenever a callback prop changes identity. */
function AndroidPicker({ onClose, ...props }: DateTimePickerProps) {
  const handleValueChange = useCallback((_: unknown, date: Date) => onClose(date), [onClose]);
  const handleDismiss = useCallback(() => onClose(), [onClose]);
  return useIsClosing() ? null : (
    <DateTimePicker
      {...props}
      is24Hour={deviceClock.uses24HourClock()}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

/** The iOS picker is an inline view, about 320 points wide, so it gets a sheet. */
function IosPicker({ onClose, value, ...props }: DateTimePickerProps) {
  const colors = useColors();
  const isDark = useIsDark();
  const [draft, setDraft] = useState(value);
  return (
    <Sheet
      title={PICKER_TITLES[props.mode]}
      submitAction={{ label: 'Done', onPress: () => onClose(draft) }}
      onClose={() => onClose()}
    >
      <DateTimePicker
        {...props}
        value={draft}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, date) => setDraft(date)}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
