import { organizationInput, organizationKind } from '@ultimate-tracker/rules/organizations';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormPage, useSchemaForm } from '../../components/form';
import { useSession } from '../../context/Session.context';
import { createOrganization } from '../../services/curate.api';
import { IdentityFields } from './parts/IdentityFields';

export default function NewOrganizationScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const form = useSchemaForm({
    schema: organizationInput,
    defaultValues: { kind: 'club', name: '', country: user.country, logoUrl: null },
    save: createOrganization,
    onSaved: ({ id }) => navigation.replace(SCREEN.CurateOrganization, { organizationId: id }),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormPage title={t('curate.organization.new')} form={form} submitLabel={t('common.create')}>
      <ChoiceField
        form={form}
        name="kind"
        label={t('curate.organization.kind')}
        hint={t(`curate.organization.kindHint.${kind}`)}
        options={organizationKind.options.map((value) => ({
          value,
          label: t(`enums.organizationKind.${value}`),
        }))}
      />
      <IdentityFields form={form} />
    </FormPage>
  );
}
