import { TextInput, View } from 'react-native';

import { useColors } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useFieldStyles } from './Field';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  disabled?: boolean;
}

export function SearchField({ label, value, onChange, onSubmit, disabled }: SearchFieldProps) {
  const colors = useColors();
  const styles = useFieldStyles();
  return (
    <View style={[styles.box, { paddingRight: 0 }, disabled && { opacity: 0.5 }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        aria-disabled={disabled}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        editable={!disabled}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {value !== '' && !disabled && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
