import { IconTile, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';

export const ROW_ICON_SIZE = 36;

interface LinkRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress: () => void;
}

export function LinkRow({ icon, title, value, onPress }: LinkRowProps) {
  return (
    <ListRow
      title={title}
      leading={<IconTile name={icon} size={ROW_ICON_SIZE} />}
      trailing={value}
      hasChevron
      onPress={onPress}
    />
  );
}
