import type { LucideIcon } from 'lucide-react-native';

import { colors, sizes, tones } from '../theme';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type SheetAction = {
  label: string;
  description?: string;
  icon: LucideIcon;
  /** Called after the sheet's `onClose`, so it may open another sheet. */
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
};

type ActionSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ label, description, icon: Icon, onPress, isDestructive, disabled }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            titleTone={isDestructive ? 'danger' : undefined}
            leading={
              <Icon
                size={sizes.iconLarge}
                color={isDestructive ? tones.danger.foreground : colors.primary}
              />
            }
            trailing={null}
            disabled={disabled}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
