import ChevronDown from 'lucide-react-native/icons/chevron-down';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonitorOwner } from '../../../api';
import { CheckRow, Chip, ListGroup, Sheet, useIsCompact } from '../../../components';

const OWNERS: MonitorOwner[] = ['mine', 'everyone'];
const OWNER_ICONS = { mine: User, everyone: Users };

type OwnerPickerProps = { value: MonitorOwner; onChange: (owner: MonitorOwner) => void };

export function OwnerPicker({ value, onChange }: OwnerPickerProps) {
  const { t } = useTranslation(['manager', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const isCompact = useIsCompact();
  const title = t('monitor.ownerLabel');
  const label = t(`monitor.owners.${value}`);

  function selectOwner(owner: MonitorOwner): void {
    setIsOpen(false);
    onChange(owner);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={t('common:fields.labelWithValue', { label: title, value: label })}
        trailingIcon={isCompact ? OWNER_ICONS[value] : ChevronDown}
        isLabelHidden={isCompact}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <ListGroup>
          {OWNERS.map((owner) => (
            <CheckRow
              key={owner}
              role="radio"
              title={t(`monitor.owners.${owner}`)}
              subtitle={t(`monitor.ownerHints.${owner}`)}
              value={owner === value}
              onChange={() => selectOwner(owner)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
