import { codeRequest } from '@ultimate-tracker/rules/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Page, RowGroup, Section } from '../../../components';
import { EmailField, SubmitButton, useSchemaForm } from '../../../components/form';
import { useGoBack } from '../../../hooks/useGoBack';
import { useManageQuery } from '../../../hooks/useManageQuery';
import { useSave } from '../../../hooks/useSave';
import { manageApi } from '../../../services/manage.api';
import { CheckRow } from '../CheckRow';
import { IndexButton } from '../IndexButton';
import { ForRoster } from './ForRoster';
import { addPlayersLabel } from './playerFields';
import { PlayerRow } from './PlayerRow';

function EmailLookup({ isListed, onFound }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: codeRequest,
    defaultValues: { email: '' },
    guard: false,
    invalidates: [],
    save: ({ email }) => manageApi.playerWithEmail(email),
    onSaved(found) {
      if (!found) return form.setError('email', { message: t('manage.known.noSuchEmail') });
      const player = { ...found, playerId: found.id };
      if (isListed(player)) return form.setError('email', { message: t('manage.known.listed', found) });
      form.reset({ email: '' });
      return onFound(player);
    },
  });
  return (
    <>
      <EmailField form={form} name="email" label={t('manage.known.email')} onSubmitEditing={form.submit} />
      <SubmitButton form={form} kind="secondary" label={t('manage.known.find')} />
    </>
  );
}

function PlayerChecklist({ title, players, chosen, onChoose }) {
  const { t } = useTranslation();
  if (players.length === 0) return null;
  const allChosen = players.every(({ playerId }) => chosen.has(playerId));
  const toggleAll = {
    label: t(allChosen ? 'manage.known.chooseNone' : 'manage.known.chooseAll'),
    onPress: () => onChoose(players, !allChosen),
  };
  return (
    <Section title={title} action={toggleAll}>
      <RowGroup>
        {players.map((player) => (
          <CheckRow
            key={player.playerId}
            as={PlayerRow}
            player={player}
            checked={chosen.has(player.playerId)}
            onChange={(wanted) => onChoose([player], wanted)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function KnownPlayers({ tournament, team, roster, suggestions: { lastRoster, clubPlayers } }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [found, setFound] = useState([]);
  const [chosen, setChosen] = useState(new Map());
  const adding = useSave(
    () =>
      manageApi.addToRoster({ tournamentId: tournament.id, teamId: team.id, players: [...chosen.values()] }),
    { onSuccess: goBack },
  );

  function choose(players, wanted) {
    const next = new Map(chosen);
    for (const { playerId, number, captain } of players) {
      if (wanted) next.set(playerId, { playerId, number, captain });
      else next.delete(playerId);
    }
    setChosen(next);
  }

  function chooseFound(player) {
    setFound([...found.filter(({ playerId }) => playerId !== player.playerId), player]);
    choose([player], true);
  }

  const isListed = ({ playerId }) => roster.some(({ canonicalId }) => canonicalId === playerId);
  const lastPlayers = (lastRoster?.players ?? []).filter((player) => !isListed(player));
  const lastIds = new Set(lastPlayers.map(({ playerId }) => playerId));
  const otherClubPlayers = clubPlayers.filter((player) => !isListed(player) && !lastIds.has(player.playerId));
  const checklist = { chosen, onChoose: choose };

  return (
    <Page
      title={t('manage.roster.ways.known')}
      subtitle={team.name}
      footer={
        <Button disabled={chosen.size === 0} loading={adding.isPending} onPress={() => adding.mutate()}>
          {addPlayersLabel(chosen.size, t)}
        </Button>
      }
    >
      <EmailLookup isListed={isListed} onFound={chooseFound} />
      <IndexButton
        kind="players"
        tournament={tournament}
        onPick={({ id, name }) => chooseFound({ playerId: id, name })}
      />
      <PlayerChecklist title={t('manage.known.found')} players={found} {...checklist} />
      <PlayerChecklist
        title={t('manage.known.last', { name: lastRoster?.tournamentName })}
        players={lastPlayers}
        {...checklist}
      />
      <PlayerChecklist title={t('manage.known.club')} players={otherClubPlayers} {...checklist} />
      {lastPlayers.length + otherClubPlayers.length === 0 && <Callout>{t('manage.known.nobody')}</Callout>}
    </Page>
  );
}

export default function KnownPlayersScreen({ route }) {
  const { t } = useTranslation();
  const query = useManageQuery('rosterSuggestions', route.params.tournamentId, route.params.teamId);
  return (
    <ForRoster title={t('manage.roster.ways.known')} queries={[query]}>
      {(entered, suggestions) => <KnownPlayers {...entered} suggestions={suggestions} />}
    </ForRoster>
  );
}
