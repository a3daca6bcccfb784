import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';

type CheckRowProps = {
  title: string;
  subtitle?: string;
  avatarName?: string;
  icon?: LucideIcon;
  badge?: ReactNode;
  role?: 'checkbox' | 'radio';
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function CheckRow({ role = 'checkbox', value, onChange, ...rowProps }: CheckRowProps) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={value}
      onPress={() => onChange(role === 'radio' || !value)}
      trailing={<CheckMark isChecked={value} shape={role} />}
    />
  );
}
