import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../api';
import { CheckRow, Field, ListGroup } from '../../components';

const ROLES: Role[] = ['case_manager', 'provider'];
export const ROLE_ICONS = { case_manager: ClipboardList, provider: Stethoscope };

type RoleFieldProps = {
  value: Role | null;
  onChange: (role: Role) => void;
  error?: string;
};

export function RoleField({ value, onChange, error }: RoleFieldProps) {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <Field label={t('fields.role')} error={error}>
      <ListGroup>
        {ROLES.map((role) => (
          <CheckRow
            key={role}
            role="radio"
            icon={ROLE_ICONS[role]}
            title={t(`common:roles.${role}`)}
            subtitle={t(`roleDescriptions.${role}`)}
            value={role === value}
            onChange={() => onChange(role)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
