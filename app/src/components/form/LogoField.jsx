import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../helpers/failure.helper';
import { toUpload } from '../../helpers/files.helper';
import { pickPhoto } from '../../helpers/photos.helper';
import { useSave } from '../../hooks/useSave';
import { uploadLogo } from '../../services/media.api';
import { Button } from '../Button';
import { FieldFrame } from '../FieldFrame';
import { IconAction } from '../IconAction';
import { Box } from '../primitives';
import { TeamLogo } from '../TeamLogo';
import { useField } from './useField';

async function chooseAndUpload() {
  const photo = await pickPhoto();
  return photo && uploadLogo(toUpload(photo));
}

export function LogoField({ form, name, label, hint }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(form, name);
  const upload = useSave(chooseAndUpload, {
    invalidates: [],
    quiet: true,
    onSuccess: (logoUrl) => logoUrl && onChange(logoUrl),
  });
  return (
    <FieldFrame label={label} hint={hint} error={upload.error ? describeFailure(upload.error) : error}>
      <Box flexDirection="row" alignItems="center" gap="m">
        <TeamLogo team={{ logoUrl: value }} size={56} />
        <Button
          kind="secondary"
          icon="image-outline"
          loading={upload.isPending}
          onPress={() => upload.mutate()}
        >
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
