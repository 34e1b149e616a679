import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  itemName: string;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a Delete button on a left swipe. The item's edit sheet must offer Delete too. */
export function SwipeToDelete({ itemName, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  // A covered button would still be reachable with a screen reader, so it mounts on demand.
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isRevealed && (
            <Touchable aria-label={`Delete ${itemName}`} style={styles.button} onPress={onDelete}>
              <Icon name="trash-can-outline" color="onDangerFill" />
              <Text preset="label" color="onDangerFill" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                Delete
              </Text>
            </Touchable>
          )}
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { overflow: 'visible' },
  actions: { width: 88, paddingLeft: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
  },
}));
