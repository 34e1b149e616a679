import { RowsCard } from '../Card';
import { IconTile, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { useOpenOverlay } from './OverlayProvider';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuOptions {
  title: string;
  message?: string;
  items: MenuItem[];
}

/** Returns a function that shows a sheet of actions, and runs the chosen one after it closes. */
export function useMenu() {
  const openOverlay = useOpenOverlay();
  return async ({ title, message, items }: MenuOptions): Promise<void> => {
    const chosenItem = await openOverlay<MenuItem>((onClose) => (
      <Sheet title={title} onClose={onClose}>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        <RowsCard>
          {items.map((item, index) => (
            <ListRow
              key={index}
              title={item.label}
              subtitle={item.description}
              leading={
                <IconTile name={item.icon} tone={item.isDestructive ? 'danger' : 'primary'} />
              }
              onPress={() => onClose(item)}
            />
          ))}
        </RowsCard>
      </Sheet>
    ));
    chosenItem?.onPress();
  };
}
