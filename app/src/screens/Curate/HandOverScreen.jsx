import { handoverInput } from '@ultimate-tracker/rules/curation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import { FieldFrame, FormPage, TextField, useField } from '../../components/form';
import { PickerButton } from '../../components/form/PickerButton';
import { useRequestForm } from '../../hooks/useRequestForm';
import { offerHandover } from '../../services/curate.api';
import { directory } from '../../services/history.api';
import { useOrganizationRow } from '../../components/recordLinks';
import { PickSheet } from '../../components/PickSheet';

function OrganizationField({ form }) {
  const { t } = useTranslation();
  const { onChange, error } = useField(form, 'organizationId');
  const [picking, setPicking] = useState(false);
  const [name, setName] = useState(null);
  const label = t('curate.audit.fields.organizationId');
  function pick(organization) {
    setName(organization.name);
    onChange(organization.id);
  }
  return (
    <FieldFrame label={label} error={error}>
      <PickerButton label={label} text={name} invalid={Boolean(error)} onPress={() => setPicking(true)} />
      <PickSheet
        visible={picking}
        title={label}
        lists={[{ sourceFor: directory.organizations }]}
        describe={useOrganizationRow()}
        onClose={() => setPicking(false)}
        onPick={pick}
      />
    </FieldFrame>
  );
}

/** Offers a team, or an independent tournament, to an organization. */
export default function HandOverScreen({ route }) {
  const { t } = useTranslation();
  const { kind, id } = route.params;
  const form = useRequestForm({
    schema: handoverInput,
    defaultValues: { kind, id, organizationId: '', note: '' },
    save: offerHandover,
    done: t('curate.handOver.done'),
  });
  return (
    <FormPage title={t('curate.handOver.title')} form={form} submitLabel={t('curate.handOver.offer')}>
      <Callout>{t(kind === 'team' ? 'curate.handOver.team' : 'curate.handOver.tournament')}</Callout>
      <OrganizationField form={form} />
      <TextField form={form} name="note" label={t('curate.inbox.noteLabel')} />
    </FormPage>
  );
}
