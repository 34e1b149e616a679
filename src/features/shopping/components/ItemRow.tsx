import { StyleSheet } from 'react-native';

import { runAction } from '../../../components/actions';
import { Card } from '../../../components/Card';
import { playSelectionHaptic } from '../../../components/haptics';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Stack';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ShoppingItem } from '../../../domain/shopping';
import { formatQuantity } from '../../../domain/units';
import { spacing } from '../../../theme';
import { useSetItemCheckedMutation } from '../shoppingApi';

interface ItemRowProps {
  item: ShoppingItem;
  onEdit: (item: ShoppingItem) => void;
  onDelete: (item: ShoppingItem) => void;
}

export function ItemRow({ item, onEdit, onDelete }: ItemRowProps) {
  const [setItemChecked] = useSetItemCheckedMutation();
  const { id, name, checked } = item;
  const detail = [
    formatQuantity(item, item.pieceLabel),
    item.isCooked && 'cooked weight',
    item.qualifier,
  ]
    .filter(Boolean)
    .join(' · ');

  function toggleChecked() {
    playSelectionHaptic();
    void runAction(() => setItemChecked({ id, checked: !checked }).unwrap());
  }

  // The key resets the swipe offset when the list recycles this row for another item.
  return (
    <SwipeToDelete key={id} itemName={name} onDelete={() => onDelete(item)}>
      <Card style={styles.card}>
        <Touchable
          role="checkbox"
          aria-checked={checked}
          style={styles.checkbox}
          onPress={toggleChecked}
        >
          <Icon
            name={checked ? 'check-circle' : 'circle-outline'}
            size={26}
            color={checked ? 'primary' : 'borderStrong'}
          />
          <Column fill>
            <Text
              preset="row"
              color={checked ? 'textSecondary' : 'text'}
              style={checked && styles.checkedName}
            >
              {name}
            </Text>
            <Text preset="secondary" color="textSecondary">
              {detail}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="pencil-outline"
          label={`Edit ${name}`}
          variant="plain"
          onPress={() => onEdit(item)}
        />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  checkedName: { textDecorationLine: 'line-through' },
});
