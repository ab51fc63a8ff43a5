import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, ListRow, Loadable, Page, RowGroup, Section } from '../../components';
import { SwitchRow } from '../../components/form';
import { dotted, editionName } from '../../helpers/figures.helper';
import { useDates } from '../../hooks/useDates';
import { useSplitPreviewQuery } from '../../hooks/useMergePreviewQuery';
import { useSave } from '../../hooks/useSave';
import { curated, splitPlayer, undoSplit } from '../../services/curate.api';
import { Editable } from './parts/Editable';
import { TotalsTable } from './parts/TotalsTable';
import { UndoButton } from './parts/UndoButton';

function SplitRow({ split: { id, newId, name, at } }) {
  return (
    <ListRow
      icon="call-split"
      title={name}
      subtitle={useDates().date(at)}
      to={SCREEN.Player}
      params={{ playerId: newId }}
      right={<UndoButton undo={() => undoSplit(id)} labels="curate.split" />}
    />
  );
}

function Preview({ split }) {
  const { t } = useTranslation();
  const label = t('curate.split.preview');
  return (
    <Section title={label}>
      <Loadable query={useSplitPreviewQuery(split)}>
        {(preview) => (
          <TotalsTable kind="player" label={label} preview={preview} sides={['stays', 'leaves']} />
        )}
      </Loadable>
    </Section>
  );
}

function Split({ player: { id, name, tournaments, splits }, title }) {
  const { t } = useTranslation();
  const [tournamentIds, setTournamentIds] = useState([]);
  const split = { playerId: id, tournamentIds };
  const save = useSave(
    async () => {
      await splitPlayer(split);
      setTournamentIds([]);
    },
    { done: t('curate.split.done') },
  );
  const takesAll = tournamentIds.length === tournaments.length;
  const isReady = tournamentIds.length > 0 && !takesAll;
  const footer = tournaments.length > 1 && (
    <Button icon="call-split" disabled={!isReady} loading={save.isPending} onPress={() => save.mutate()}>
      {t('curate.split.confirm')}
    </Button>
  );
  return (
    <Page title={title} subtitle={name} footer={footer}>
      <Callout>{t(tournaments.length > 1 ? 'curate.split.help' : 'curate.split.tooFew')}</Callout>
      {tournaments.length > 1 && (
        <Card gap="s">
          {tournaments.map((listing) => (
            <SwitchRow
              key={listing.tournamentId}
              label={editionName(listing)}
              hint={dotted(listing.teamName, listing.number !== null && `#${listing.number}`)}
              value={tournamentIds.includes(listing.tournamentId)}
              onChange={() => setTournamentIds(xor(tournamentIds, [listing.tournamentId]))}
            />
          ))}
        </Card>
      )}
      {takesAll && tournaments.length > 1 && <Callout tone="warning">{t('curate.split.keepOne')}</Callout>}
      {isReady && <Preview split={split} />}
      {splits.length > 0 && (
        <Section title={t('curate.split.earlier')}>
          <RowGroup>
            {splits.map((earlier) => (
              <SplitRow key={earlier.id} split={earlier} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Page>
  );
}

export default function SplitScreen({ route }) {
  const { t } = useTranslation();
  const title = t('curate.split.title');
  return (
    <Editable source={curated.splits(route.params.playerId)} title={title}>
      {(player) => <Split player={player} title={title} />}
    </Editable>
  );
}
