import { useTranslation } from 'react-i18next';
import { Button, Callout, ListRow, Page, RowGroup } from '../../components';
import { dotted, editionName } from '../../helpers/figures.helper';
import { useSave } from '../../hooks/useSave';
import { curated, setDisowned } from '../../services/curate.api';
import { Listing } from '../../components/Listing';

function Entry({ entry }) {
  const { t } = useTranslation();
  const { rosterEntryId, teamName, disowned } = entry;
  const toggle = useSave(() => setDisowned({ rosterEntryId, disowned: !disowned }), {
    done: t(disowned ? 'curate.career.restored' : 'curate.career.removed'),
  });
  const action = t(disowned ? 'curate.career.restore' : 'curate.career.remove');
  return (
    <ListRow
      title={editionName(entry)}
      subtitle={dotted(teamName, disowned && t('curate.career.off'))}
      right={
        <Button
          kind={disowned ? 'secondary' : 'quiet'}
          compact
          label={`${action}: ${editionName(entry)}`}
          loading={toggle.isPending}
          onPress={() => toggle.mutate()}
        >
          {action}
        </Button>
      }
    />
  );
}

export default function CareerEntriesScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('curate.career.title')}>
      <Listing
        source={curated.careerEntries}
        empty={{ icon: 'run', title: t('history.noTournaments'), message: t('history.player.emptyMessage') }}
      >
        {(entries) => (
          <>
            <Callout>{t('curate.career.help')}</Callout>
            <RowGroup>
              {entries.map((entry) => (
                <Entry key={entry.rosterEntryId} entry={entry} />
              ))}
            </RowGroup>
          </>
        )}
      </Listing>
    </Page>
  );
}
