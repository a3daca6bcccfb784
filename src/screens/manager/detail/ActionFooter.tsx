import { Button, ButtonRow } from '../../../components';
import type { RequestAction } from './useRequestActions';

type ActionFooterProps = {
  /** The last one is the screen's primary action. */
  actions: RequestAction[];
};

export function ActionFooter({ actions }: ActionFooterProps) {
  return (
    <ButtonRow>
      {actions.map(({ label, onPress, disabled, isLoading }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === actions.length - 1 ? 'primary' : 'secondary'}
          disabled={disabled}
          isLoading={isLoading}
          onPress={onPress}
        />
      ))}
    </ButtonRow>
  );
}
