import type { ReactNode } from 'react';

import { BLOCK_RANGE, type StepDirection } from '../domain/blocks';
import type { NumberRange } from '../domain/numbers';
import { createStyleHook, radii, sizes } from '../theme';
import { playSelectionHaptic } from './haptics';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface StepperProps {
  /** Completes the accessible names "Decrease …" and "Increase …". */
  label: string;
  value: number;
  range?: NumberRange;
  /** Receives a direction, not a value, so that taps between two renders all count. */
  onStep: (direction: StepDirection) => void;
  variant?: 'muted' | 'field' | 'summary';
  /** The rendering of `value` between the buttons. */
  children?: ReactNode;
}

export function Stepper(props: StepperProps) {
  const { label, value, range = BLOCK_RANGE, onStep, variant = 'muted', children } = props;
  const styles = useStyles();

  function renderButton(direction: StepDirection) {
    const isIncrement = direction === 1;
    return (
      <IconButton
        icon={isIncrement ? 'plus' : 'minus'}
        label={`${isIncrement ? 'Increase' : 'Decrease'} ${label}`}
        variant={variant === 'summary' ? 'summary' : 'plain'}
        color={variant === 'summary' ? undefined : 'primary'}
        disabled={isIncrement ? value >= range.max : value <= range.min}
        onPress={() => {
          playSelectionHaptic();
          onStep(direction);
        }}
      />
    );
  }

  return (
    <Row justify="space-between" aria-live="polite" style={styles[variant]}>
      {renderButton(-1)}
      {children}
      {renderButton(1)}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  muted: { gap: 0, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  field: {
    gap: 0,
    minHeight: sizes.field,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  summary: {},
}));
