import { runAction, showUndoToast } from '../../../components/actions';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { useOpenOverlay } from '../../../components/overlay/OverlayProvider';
import { QueryView } from '../../../components/QueryView';
import { Screen, Toolbar } from '../../../components/Screen';
import { ListGap, ScreenList } from '../../../components/ScreenList';
import { formatCount } from '../../../domain/numbers';
import type { ShoppingItem } from '../../../domain/shopping';
import { ItemRow } from '../components/ItemRow';
import { ItemSheet } from '../components/ItemSheet';
import { useDeleteItemsMutation, useListItemsQuery, useRestoreItemsMutation } from '../shoppingApi';

export function ShoppingScreen() {
  const query = useListItemsQuery();
  const openOverlay = useOpenOverlay();
  const [deleteStoredItems] = useDeleteItemsMutation();
  const [restoreItems] = useRestoreItemsMutation();

  function deleteItems(items: ShoppingItem[], message: string) {
    void runAction(async () => {
      const deletedItems = await deleteStoredItems(items.map((item) => item.id)).unwrap();
      // The second tap of a double tap deletes nothing and must not replace the first Undo.
      if (deletedItems.length > 0)
        showUndoToast(message, () => restoreItems(deletedItems).unwrap());
    });
  }

  function deleteItem(item: ShoppingItem) {
    deleteItems([item], `${item.name} deleted`);
  }

  function openItemSheet(item: ShoppingItem | null = null) {
    void openOverlay((onClose) => (
      <ItemSheet item={item} onDelete={deleteItem} onClose={onClose} />
    ));
  }

  function renderStatus(items: ShoppingItem[]) {
    const checkedItems = items.filter((item) => item.checked);
    const uncheckedCount = items.length - checkedItems.length;
    const clearAction = {
      label: 'Clear checked',
      onPress: () =>
        deleteItems(checkedItems, `${formatCount(checkedItems.length, 'item')} cleared`),
    };
    return (
      <Toolbar>
        <Banner
          icon={uncheckedCount === 0 ? 'check-circle' : 'cart-outline'}
          message={uncheckedCount === 0 ? 'All done' : `${uncheckedCount} to buy`}
          action={checkedItems.length > 0 ? clearAction : undefined}
        />
      </Toolbar>
    );
  }

  return (
    <Screen>
      <BackHeader title="Shopping list">
        <IconButton icon="plus" label="New item" variant="primary" onPress={openItemSheet} />
      </BackHeader>
      <QueryView query={query}>
        {(items) => (
          <>
            {items.length > 0 && renderStatus(items)}
            <ScreenList
              data={items}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => (
                <ItemRow item={item} onEdit={openItemSheet} onDelete={deleteItem} />
              )}
              ItemSeparatorComponent={ListGap}
              ListEmptyComponent={
                <EmptyState
                  icon="cart-outline"
                  title="Nothing to buy"
                  hint="Add an item here, or send foods over from a food, a meal or your whole plan."
                >
                  <Button label="Add an item" icon="plus" onPress={openItemSheet} />
                </EmptyState>
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
