import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { ThemedText, Touchable } from '../../../components';
import { colors, radii, sizes, tones } from '../../../theme';
import { RemovePhotoButton } from './RemovePhotoButton';
import { tileStyles } from './tileStyles';
import type { PhotoUpload } from './usePhotoUploads';

type UploadTileProps = {
  upload: PhotoUpload;
  onRetry: () => void;
  onDiscard: () => void;
  isRetryDisabled: boolean;
};

export function UploadTile({ upload, onRetry, onDiscard, isRetryDisabled }: UploadTileProps) {
  const { t } = useTranslation(['records', 'common']);
  const { uri } = upload.photo;
  const percent = Math.round(upload.progress * 100);

  return (
    <View style={[tileStyles.tile, upload.hasFailed && styles.failed]}>
      <Image source={{ uri }} style={[StyleSheet.absoluteFill, styles.preview]} />
      {upload.hasFailed ? (
        <>
          <Touchable
            aria-label={t('photos.retryUpload')}
            disabled={isRetryDisabled}
            onPress={onRetry}
            style={tileStyles.centered}
          >
            <RotateCw size={sizes.iconLarge} color={tones.danger.foreground} />
            <ThemedText variant="secondaryStrong" tone="danger">
              {t('common:actions.retry')}
            </ThemedText>
          </Touchable>
          <RemovePhotoButton label={t('photos.removeUpload')} onPress={onDiscard} />
        </>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={tileStyles.centered}
        >
          <ThemedText variant="secondaryStrong">{t('photos.percent', { percent })}</ThemedText>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failed: { borderColor: tones.danger.foreground, backgroundColor: tones.danger.background },
  preview: { opacity: 0.15 },
  track: {
    width: '70%',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  bar: { height: 4, backgroundColor: colors.primaryStrong },
});
