import { Button, ButtonRow } from '../../../components';
import type { RequestAction } from './useRequestActions';

type ActionFooterProps = {
  /** The last one is the screen's primary action. */
  actions: RequestAction[];
};

export function ActionFooter({ actions }: ActionFooterProps) {
  return (
    <ButtonRow>
      {actions.map(({ label, onPress, disabled, isLoading, isDestructive }, index) => (
        <Button
          key={label}
          label={label}
          variant={
            index === actions.length - 1 ? 'primary' : isDestructive ? 'destructive' : 'secondary'
          }
          disabled={disabled}
          isLoading={isLoading}
          onPress={onPress}
        />
      ))}
    </ButtonRow>
  );
}
