import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { MAX_DESCRIPTION_LENGTH } from '../../../domain/listingForm';
import { addPhotos, MAX_PHOTO_COUNT, requeueFailedPhotos } from '../../../domain/listingPhotos';
import { getErrorText } from '../../../i18n/errorText';
import { Button, Column, Notice, PageIntro } from '../../base';
import { Field, TextField } from '../../forms';
import { PhotoGrid } from '../photos/PhotoGrid';
import { PhotoSources } from '../photos/PhotoSources';

export function PhotosStep({ listingForm: { form, uploads } }) {
  const { t } = useTranslation();
  const { photos, changePhotos } = uploads;
  const failedPhotos = photos.filter((photo) => photo.errorCode);
  const countText = t('sell.photos.count', { total: photos.length, max: MAX_PHOTO_COUNT });
  return (
    <>
      <PageIntro title={t('sell.photos.title')} message={t('sell.photos.message')} />
      {failedPhotos.length > 0 && (
        <Notice
          role="alert"
          tone="error"
          icon={CircleAlert}
          title={t('sell.photos.failedCount', { count: failedPhotos.length })}
          message={getErrorText({ code: failedPhotos[0].errorCode })}
        >
          <Button
            variant="link"
            isCompact
            label={t('common.retry')}
            onPress={() => changePhotos(requeueFailedPhotos)}
          />
        </Notice>
      )}
      <Field
        control={form.control}
        name="photos"
        hint={photos.length > 0 && `${countText} · ${t('sell.photos.hint')}`}
      >
        {() => (
          <Column gap="md">
            {photos.length > 0 && <PhotoGrid uploads={uploads} />}
            <PhotoSources
              photoCount={photos.length}
              onAdd={(uris) => changePhotos((current) => addPhotos(current, uris))}
            />
          </Column>
        )}
      </Field>
      <TextField
        control={form.control}
        name="description"
        label={t('sell.photos.description')}
        placeholder={t('sell.photos.descriptionPlaceholder')}
        hint={t('sell.photos.descriptionHint')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
