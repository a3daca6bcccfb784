import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native';

import { colors, tones } from '../theme';
import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={10}
          trackColor={{ false: colors.borderStrong, true: tones.success.foreground }}
          thumbColor={colors.surface}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
