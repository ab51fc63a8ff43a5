import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Callout, Page } from '../../../components';
import { FormPage, useSchemaForm } from '../../../components/form';
import { describeFailure } from '../../../helpers/failure.helper';
import { useSave } from '../../../hooks/useSave';
import { Effects } from './Effects';

/** A form whose change is first previewed by the server, and then made only if it would still do the same. */
export function usePreviewedChange({ send, done, onDone, ...options }) {
  const [preview, setPreview] = useState(null);
  const form = useSchemaForm({
    ...options,
    invalidates: [],
    save: (values) => send({ ...values, preview: true }),
    onSaved: (effects, values) => setPreview({ effects, values }),
  });
  const making = useSave(() => send({ ...preview.values, basis: preview.effects.basis }), {
    done,
    quiet: true,
    onSuccess: onDone,
  });
  function backToForm() {
    making.reset();
    setPreview(null);
  }
  return { form, preview, making, backToForm };
}

export function PreviewedChange({ change, tournament, confirmLabel, children, ...page }) {
  const { t } = useTranslation();
  const { form, preview, making, backToForm } = change;
  if (!preview) {
    return (
      <FormPage form={form} submitLabel={t('manage.effects.preview')} {...page}>
        {children}
      </FormPage>
    );
  }

  const footer = (
    <Box gap="s">
      {making.error && <Callout tone="danger">{describeFailure(making.error)}</Callout>}
      <Button loading={making.isPending} onPress={() => making.mutate()}>
        {confirmLabel}
      </Button>
      <Button kind="quiet" onPress={backToForm}>
        {t('manage.effects.back')}
      </Button>
    </Box>
  );
  return (
    <Page footer={footer} contentKey="preview" {...page}>
      <Effects effects={preview.effects} timeZone={tournament.timeZone} />
    </Page>
  );
}
