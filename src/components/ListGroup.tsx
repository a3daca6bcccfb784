import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroupItem } from './ListGroupItem';

type ListGroupProps = { children: ReactNode };

/** Draws its direct children as the divided rows of one card. */
export function ListGroup({ children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
