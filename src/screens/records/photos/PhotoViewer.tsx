import { skipToken } from '@reduxjs/toolkit/query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetPhotoDataUriQuery } from '../../../api';
import { Button, IconButton, ThemedText } from '../../../components';
import { colors, spacing } from '../../../theme';
import { PrivacyCover } from '../../common/PrivacyCover';
import { tileStyles } from './tileStyles';
import { ZoomableImage } from './ZoomableImage';

type PhotoViewerProps = {
  urls: string[];
  index: number;
  /** Null closes the viewer. */
  onIndexChange: (index: number | null) => void;
};

export function PhotoViewer({ urls, index, onIndexChange }: PhotoViewerProps) {
  const { t } = useTranslation(['records', 'common']);
  const insets = useSafeAreaInsets();
  const {
    currentData: uri,
    isFetching,
    refetch,
  } = useGetPhotoDataUriQuery(urls[index] ?? skipToken);
  const label = t('photos.position', { number: index + 1, total: urls.length });

  function moveBy(offset: number): void {
    onIndexChange(Math.min(Math.max(index + offset, 0), urls.length - 1));
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onIndexChange(null)}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <ThemedText role="heading" variant="subtitle" color="textInverse">
            {label}
          </ThemedText>
          <IconButton
            icon={X}
            label={t('common:actions.close')}
            onPress={() => onIndexChange(null)}
          />
        </View>
        {uri === undefined ? (
          <View style={tileStyles.centered}>
            {isFetching ? (
              <ActivityIndicator size="large" color={colors.textInverse} />
            ) : (
              <Button
                label={t('photos.retryLoad')}
                variant="secondary"
                onPress={() => void refetch()}
              />
            )}
          </View>
        ) : (
          <ZoomableImage key={index} uri={uri} label={label} onSwipe={moveBy} />
        )}
        {urls.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('photos.next')}
              disabled={index === urls.length - 1}
              onPress={() => moveBy(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
      {/* A modal is drawn above the app's own cover. */}
      <PrivacyCover />
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.backdrop },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
