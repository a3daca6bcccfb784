import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

type SkeletonListProps = {
  count?: number;
  hasAvatar?: boolean;
  /** Lines under each card's heading: 0 for list rows, more for detail cards. */
  lineCount?: number;
};

export function SkeletonList({ count = 4, hasAvatar = true, lineCount = 1 }: SkeletonListProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {Array.from({ length: count }, (_card, cardIndex) => (
        <Card key={cardIndex}>
          <View style={styles.summary}>
            {hasAvatar && <Skeleton width={sizes.avatar} height={sizes.avatar} />}
            <View style={styles.text}>
              <Skeleton width="75%" height={14} />
              <Skeleton width="55%" />
            </View>
            <Skeleton width={64} height={24} />
          </View>
          {Array.from({ length: lineCount }, (_line, lineIndex) => (
            <Skeleton key={lineIndex} width={lineIndex % 2 === 0 ? '85%' : '60%'} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
