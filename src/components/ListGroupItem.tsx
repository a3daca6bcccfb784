import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { Divider } from './Divider';

type ListGroupItemProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** One row's slice of a card, so that the rows of a virtualised list look like one card. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: spacing.cardPadding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
