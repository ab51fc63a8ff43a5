import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toLogoUpload } from '../../helpers/logoUpload.helper';
import { pickPhoto } from '../../helpers/photos.helper';
import { uploadLogo } from '../../services/media.api';
import { Button } from '../Button';
import { FieldFrame } from '../FieldFrame';
import { IconAction } from '../IconAction';
import { Box } from '../primitives';
import { TeamLogo } from '../TeamLogo';
import { useField } from './useField';

export function LogoField({ form, name, label, hint }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(form, name);
  const [isUploading, setUploading] = useState(false);

  async function choose() {
    const photo = await pickPhoto().catch(() => form.setError(name, { message: t('form.galleryFailed') }));
    if (!photo) return;
    setUploading(true);
    await form.fillLater(name, toLogoUpload(photo).then(uploadLogo));
    setUploading(false);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Box flexDirection="row" alignItems="center" gap="m">
        <TeamLogo team={{ logoUrl: value }} size={56} />
        <Button kind="secondary" icon="image-outline" loading={isUploading} onPress={choose}>
          {t(value ? 'form.changeImage' : 'form.chooseImage')}
        </Button>
        {value ? (
          <IconAction
            icon="trash-can-outline"
            color="muted"
            label={t('form.removeImage')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Box>
    </FieldFrame>
  );
}
