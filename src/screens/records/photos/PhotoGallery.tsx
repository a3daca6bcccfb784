import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import { RemovePhotoButton } from './RemovePhotoButton';
import { tileStyles } from './tileStyles';

type PhotoGalleryProps = {
  urls: string[];
  onRemove?: (index: number) => void;
  /** Tiles that follow the photos. */
  children?: ReactNode;
};

export function PhotoGallery({ urls, onRemove, children }: PhotoGalleryProps) {
  const { t } = useTranslation('records');
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <View style={tileStyles.grid}>
      {urls.map((url, index) => (
        <View key={url} style={tileStyles.tile}>
          <PhotoThumbnail
            url={url}
            label={t('photos.position', { number: index + 1, total: urls.length })}
            onPress={() => setViewedIndex(index)}
          />
          {onRemove && (
            <RemovePhotoButton
              label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(index)}
            />
          )}
        </View>
      ))}
      {children}
      {viewedIndex !== null && (
        <PhotoViewer urls={urls} index={viewedIndex} onIndexChange={setViewedIndex} />
      )}
    </View>
  );
}
