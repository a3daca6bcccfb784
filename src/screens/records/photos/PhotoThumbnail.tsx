import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { useGetPhotoDataUriQuery } from '../../../api';
import { ThemedText, Touchable } from '../../../components';
import { colors, sizes } from '../../../theme';
import { tileStyles } from './tileStyles';

type PhotoThumbnailProps = {
  url: string;
  label: string;
  onPress: () => void;
};

export function PhotoThumbnail({ url, label, onPress }: PhotoThumbnailProps) {
  const { t } = useTranslation(['records', 'common']);
  const { data: uri, isFetching, refetch } = useGetPhotoDataUriQuery(url);

  if (uri === undefined && !isFetching) {
    return (
      <Touchable
        aria-label={t('photos.retryLoad')}
        onPress={() => void refetch()}
        style={tileStyles.centered}
      >
        <ImageOff size={sizes.iconLarge} color={colors.textMuted} />
        <ThemedText variant="caption" color="textMuted">
          {t('common:actions.retry')}
        </ThemedText>
      </Touchable>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={tileStyles.centered}>
      {uri === undefined ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}
