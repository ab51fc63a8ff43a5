import { organizationChange } from '@ultimate-tracker/rules/organizations';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { FormPage, useSchemaForm } from '../../components/form';
import { useConfirmedSave } from '../../hooks/useConfirmedSave';
import { useGoBack } from '../../hooks/useGoBack';
import { changeOrganization, deleteOrganization } from '../../services/curate.api';
import { adminScreen } from './parts/Editable';
import { IdentityFields } from './parts/IdentityFields';

function OrganizationForm({ organization: { id, name, country, logoUrl, counts }, header, navigation }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: organizationChange.required({ name: true }),
    defaultValues: { name, country, logoUrl },
    save: (values) => changeOrganization(id, values),
    done: t('common.saved'),
    onSaved: useGoBack(),
  });
  const remove = useConfirmedSave(
    () => deleteOrganization(id),
    {
      title: t('curate.deleteTitle', { name }),
      message: t('curate.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    { onSuccess: () => navigation.popTo(SCREEN.Tabs, { screen: SCREEN.History }) },
  );
  return (
    <FormPage {...header} form={form}>
      <IdentityFields form={form} />
      {Object.values(counts).every((count) => count === 0) && (
        <Button kind="danger" icon="trash-can-outline" {...remove}>
          {t('curate.organization.delete')}
        </Button>
      )}
    </FormPage>
  );
}

export default adminScreen('curate.organization.details', OrganizationForm);
