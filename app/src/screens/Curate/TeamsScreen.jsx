import { teamInput } from '@ultimate-tracker/rules/records';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Page } from '../../components';
import { FormSheet, useSchemaForm } from '../../components/form';
import { createTeam, curated } from '../../services/curate.api';
import { LinkedNameIndex } from '../../components/NameIndex';
import { adminScreen } from './parts/Editable';
import { IdentityFields } from './parts/IdentityFields';
import { useTeamRow } from '../../components/PickSheet';

function NewTeamSheet({ club, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: teamInput,
    defaultValues: { name: '', country: club.country, logoUrl: club.logoUrl, clubId: club.id },
    save: createTeam,
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('curate.team.add')} form={form} submitLabel={t('common.create')} onClose={onClose}>
      <IdentityFields form={form} nameHint={t('curate.team.addHint')} />
    </FormSheet>
  );
}

function Teams({ organization, header }) {
  const { t } = useTranslation();
  const teamRow = useTeamRow();
  const [adding, setAdding] = useState(false);
  const isClub = organization.kind === 'club';
  const footer = isClub && (
    <Button icon="plus" onPress={() => setAdding(true)}>
      {t('curate.team.add')}
    </Button>
  );
  return (
    <Page {...header} footer={footer}>
      <LinkedNameIndex
        sourceFor={(filters) => curated.teams(organization.id, filters)}
        empty={{
          icon: 'shield-outline',
          title: t('history.browse.noTeams'),
          message: t(isClub ? 'curate.team.addHint' : 'history.browse.noTeamsMessage'),
        }}
        renderRow={(team) => (
          <ListRow
            key={team.teamId}
            to={SCREEN.EditTeam}
            params={{ teamId: team.teamId }}
            {...teamRow(team)}
          />
        )}
      />
      {adding && <NewTeamSheet club={organization} onClose={() => setAdding(false)} />}
    </Page>
  );
}

export default adminScreen('curate.menu.teams.title', Teams);
