import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, Page, RowGroup, Section } from '../../components';
import { InboxRow } from '../../components/InboxRow';
import { saveFromServer } from '../../helpers/files.helper';
import { useSave } from '../../hooks/useSave';
import { archivePath } from '../../services/curate.api';
import { OrganizationRow } from '../../components/recordLinks';
import { adminScreen } from './parts/Editable';

const MENU = {
  results: [
    { name: 'newTournament', to: SCREEN.NewTournament, icon: 'calendar-plus' },
    { name: 'pastTournament', to: SCREEN.PastTournament, icon: 'podium' },
    { name: 'import', to: SCREEN.Import, icon: 'file-import-outline' },
  ],
  records: [
    { name: 'teams', to: SCREEN.CurateTeams, icon: 'shield-outline' },
    { name: 'players', to: SCREEN.CuratePlayers, icon: 'account-outline' },
    { name: 'series', to: SCREEN.CurateSeries, icon: 'trophy-variant-outline' },
    { name: 'duplicates', to: SCREEN.Duplicates, icon: 'content-duplicate' },
    { name: 'merges', to: SCREEN.Merges, icon: 'call-merge' },
    { name: 'audit', to: SCREEN.OrganizationAudit, icon: 'history' },
  ],
  organization: [
    { name: 'details', to: SCREEN.EditOrganization, icon: 'pencil-outline' },
    { name: 'admins', to: SCREEN.OrganizationAdmins, icon: 'account-key-outline' },
    { name: 'affiliations', to: SCREEN.Affiliations, icon: 'link-variant' },
  ],
};

function ArchiveRow({ organization: { id, name } }) {
  const { t } = useTranslation();
  const download = useSave(() => saveFromServer(archivePath(id), `${name}.archive.jsonl.gz`), {
    invalidates: [],
  });
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('curate.menu.archive.title')}
      subtitle={t('curate.menu.archive.hint')}
      chevron={false}
      disabled={download.isPending}
      right={download.isPending && <ActivityIndicator />}
      onPress={() => download.mutate()}
    />
  );
}

function CurateMenu({ organization, header }) {
  const { t } = useTranslation();
  return (
    <Page narrow {...header}>
      <RowGroup>
        <OrganizationRow organization={organization} subtitle={t('curate.menu.publicPage')} />
        <InboxRow />
      </RowGroup>
      {Object.entries(MENU).map(([section, rows]) => (
        <Section key={section} title={t(`curate.menu.sections.${section}`)}>
          <RowGroup>
            {rows.map(({ name, ...row }) => (
              <ListRow
                key={name}
                {...row}
                params={{ organizationId: organization.id }}
                title={t(`curate.menu.${name}.title`)}
                subtitle={t(`curate.menu.${name}.hint`)}
              />
            ))}
            {section === 'organization' && <ArchiveRow organization={organization} />}
          </RowGroup>
        </Section>
      ))}
    </Page>
  );
}

export default adminScreen('curate.manage', CurateMenu);
