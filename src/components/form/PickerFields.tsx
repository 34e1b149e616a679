import { formatRelativeDate } from '../../domain/dates';
import { useFormatTime, useToday } from '../../hooks/useClock';
import { Icon, type IconName } from '../Icon';
import { usePickers } from '../overlay/usePickers';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldStyles } from './Field';

interface PickerFieldProps {
  label: string;
  text: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
}

function PickerField({ label, text, icon, error, onPress }: PickerFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[styles.box, error !== undefined && styles.invalid]}
        onPress={onPress}
      >
        <Text fill>{text}</Text>
        <Icon name={icon} size={20} />
      </Touchable>
    </Field>
  );
}

interface ValueFieldProps<Value> {
  label: string;
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

export function TimeField({ value, onChange, ...props }: ValueFieldProps<number>) {
  const { pickTime } = usePickers();
  const formatTime = useFormatTime();
  return (
    <PickerField
      {...props}
      text={formatTime(value)}
      icon="clock-outline"
      onPress={async () => onChange((await pickTime(value)) ?? value)}
    />
  );
}

interface DateFieldProps extends ValueFieldProps<string> {
  allowsFuture?: boolean;
}

export function DateField({ value, allowsFuture, onChange, ...props }: DateFieldProps) {
  const { pickDate } = usePickers();
  const today = useToday();
  return (
    <PickerField
      {...props}
      text={formatRelativeDate(value, today, 'd MMM')}
      icon="calendar-blank-outline"
      onPress={async () =>
        onChange((await pickDate(value, allowsFuture ? undefined : today)) ?? value)
      }
    />
  );
}
