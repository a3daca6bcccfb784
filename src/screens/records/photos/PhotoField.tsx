import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type RecordDetailRead, useRemoveAttachmentMutation } from '../../../api';
import { Field, ThemedText, Touchable } from '../../../components';
import { useSubmit } from '../../../hooks';
import { useAppDispatch } from '../../../store';
import { colors, opacities, sizes } from '../../../theme';
import { cacheRecord } from '../queries';
import { PhotoGallery } from './PhotoGallery';
import { PHOTO_LIMITS } from './photoLimits';
import { tileStyles } from './tileStyles';
import { UploadTile } from './UploadTile';
import type { PhotoUploads } from './usePhotoUploads';

type PhotoFieldProps = {
  record: RecordDetailRead;
  photoUploads: PhotoUploads;
  disabled: boolean;
};

export function PhotoField({ record, photoUploads, disabled }: PhotoFieldProps) {
  const { t } = useTranslation('records');
  const dispatch = useAppDispatch();
  const { uploads, rejectionCauses, pickPhotos, retryUpload, discardUpload } = photoUploads;
  const [removeAttachment] = useRemoveAttachmentMutation();
  const removal = useSubmit(
    (attachmentId: string) => removeAttachment({ recordId: record.id, attachmentId }).unwrap(),
    { onSuccess: (updatedRecord) => dispatch(cacheRecord(updatedRecord)) },
  );

  const rejectionMessages = [...new Set(rejectionCauses)].map((cause) =>
    t('photos.rejected', {
      cause,
      count: rejectionCauses.filter((other) => other === cause).length,
    }),
  );

  function removePhoto(index: number): void {
    const attachmentId = record.attachmentIds[index];
    if (attachmentId !== undefined) {
      removal.submit(attachmentId);
    }
  }

  return (
    <Field
      label={t('photos.label')}
      hint={t('photos.hint', PHOTO_LIMITS)}
      error={rejectionMessages.join('\n') || undefined}
    >
      <PhotoGallery urls={record.attachmentUrls} onRemove={disabled ? undefined : removePhoto}>
        {uploads.map((upload) => (
          <UploadTile
            key={upload.photo.uri}
            upload={upload}
            isRetryDisabled={disabled}
            onRetry={() => retryUpload(upload.photo)}
            onDiscard={() => discardUpload(upload.photo)}
          />
        ))}
        <View style={[tileStyles.tile, styles.addTile, disabled && styles.disabled]}>
          <Touchable disabled={disabled} onPress={pickPhotos} style={tileStyles.centered}>
            <ImagePlus size={sizes.iconLarge} color={colors.primary} />
            <ThemedText variant="secondaryStrong" color="primary" align="center">
              {t('photos.add')}
            </ThemedText>
          </Touchable>
        </View>
      </PhotoGallery>
    </Field>
  );
}

const styles = StyleSheet.create({
  addTile: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  disabled: { opacity: opacities.disabled },
});
