import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GameCard, ListRow, Page, RowGroup } from '../../../components';
import { closesGame, reopeningEvents, voiding } from '../../../helpers/corrections.helper';
import { useLiveGame } from '../../../hooks/useLiveGame';
import { useManageQuery } from '../../../hooks/useManageQuery';
import { useTournamentChannel } from '../../../hooks/useTournamentChannel';
import { ReviewPanel } from '../../Scoring/ReviewPanel';
import { PageOnceLoaded } from '../../Tournament/PageOnceLoaded';
import { useEditableOnly } from '../ForOrganizer';
import { AddGoal, AmendGoal } from './goalCorrections';
import { RefusedEvents } from './RefusedEvents';
import { StandingEvents } from './StandingEvents';
import { Forfeit, PaperResult, SetEvents } from './verdictCorrections';

/** What can be done to the game as a whole, as it stands. */
function gameActions(sheet) {
  const { game, state } = sheet;
  const teamsKnown = Boolean(game.teamA && game.teamB);
  const reopening = reopeningEvents(sheet);
  return [
    teamsKnown && { name: 'result', icon: 'file-document-edit-outline', Form: PaperResult },
    teamsKnown && { name: 'goal', icon: 'plus-circle-outline', Form: AddGoal },
    state.status === 'live' && {
      name: 'end',
      icon: 'flag-checkered',
      Form: SetEvents,
      events: [{ type: 'end' }],
    },
    teamsKnown && { name: 'forfeit', icon: 'flag-outline', Form: Forfeit },
    !state.cancelled && { name: 'cancel', icon: 'cancel', Form: SetEvents, events: [{ type: 'cancel' }] },
    reopening && {
      name: 'reopen',
      icon: 'lock-open-outline',
      Form: SetEvents,
      events: reopening,
      reopens: true,
    },
  ].filter(Boolean);
}

function CorrectionDesk({ sheet, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { game, state } = sheet;
  const [chosen, setChosen] = useState(null);
  const refused = useManageQuery('refusedEvents', game.id);
  useTournamentChannel(game.tournamentId, ({ type }) => type === 'changed' && refused.refetch());

  const { status, scoreA, scoreB, outcome, winnerId, cancelled, needsReview } = state;
  const editGame = () =>
    navigation.navigate('EditGame', { tournamentId: game.tournamentId, gameId: game.id });
  const { Form, name, icon, ...details } = chosen ?? {};

  return (
    <Page
      title={t('manage.correct.title')}
      subtitle={game.tournamentName}
      actions={[{ icon: 'calendar-edit', label: t('manage.game.edit'), onPress: editGame }]}
      onRefresh={onRefresh}
    >
      <GameCard
        game={{ ...game, status, scoreA, scoreB, outcome, winnerId, cancelled, needsReview }}
        showDate
        caption={game.divisionName}
      />
      {needsReview && (
        <ReviewPanel
          {...sheet}
          onSettle={(events) => setChosen({ name: 'review', Form: SetEvents, events })}
        />
      )}
      {refused.data?.length > 0 && <RefusedEvents sheet={sheet} events={refused.data} />}
      <RowGroup>
        {gameActions(sheet).map((action) => (
          <ListRow
            key={action.name}
            icon={action.icon}
            title={t(`manage.correct.actions.${action.name}`)}
            onPress={() => setChosen(action)}
          />
        ))}
      </RowGroup>
      {state.standing.length > 0 && (
        <StandingEvents
          sheet={sheet}
          onAmend={(event) => setChosen({ name: 'amend', Form: AmendGoal, event })}
          onVoid={(event, summary) =>
            setChosen({
              name: 'void',
              Form: SetEvents,
              summary,
              events: [voiding(event)],
              reopens: closesGame(event),
            })
          }
        />
      )}
      {Form && (
        <Form
          sheet={sheet}
          title={t(`manage.correct.actions.${name}`)}
          {...details}
          onClose={() => setChosen(null)}
        />
      )}
    </Page>
  );
}

export default function GameCorrectionsScreen({ route }) {
  const { t } = useTranslation();
  const { query, game, log, state } = useLiveGame(route.params.gameId);
  return (
    <PageOnceLoaded title={t('manage.correct.title')} queries={[useEditableOnly(query)]}>
      {() => state && <CorrectionDesk sheet={{ game, log, state }} onRefresh={query.refetch} />}
    </PageOnceLoaded>
  );
}
