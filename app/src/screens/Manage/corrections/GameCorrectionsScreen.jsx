import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { voidingsOf } from '@ultimate-tracker/rules/takeBack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, GameCard, ListRow, Page, RowGroup, Text, TopTabs } from '../../../components';
import { PointEditor } from '../../../components/scoresheet/PointEditor';
import { ReviewPanel } from '../../../components/scoresheet/ReviewPanel';
import { PageOnceLoaded } from '../../../components/tournament/PageOnceLoaded';
import { closesGame, reopeningEvents } from '../../../helpers/corrections.helper';
import { teamsOf, withAddedPlayers } from '../../../helpers/sides.helper';
import { useEventText } from '../../../hooks/useEventText';
import { useLiveGame } from '../../../hooks/useLiveGame';
import { useManageQuery } from '../../../hooks/useManageQuery';
import { useTournamentChanges } from '../../../hooks/useTournamentChanges';
import { spacing } from '../../../theme';
import { useEditableOnly } from '../ForOrganizer';
import { PastCorrections } from './PastCorrections';
import { RefusedEvents } from './RefusedEvents';
import { Forfeit, PaperResult, SetEvents } from './verdictCorrections';
import { WaitingPlayers } from './WaitingPlayers';

/** What can be done to the game as a whole, as it stands. */
function gameActions(sheet) {
  const { game, state } = sheet;
  const teamsKnown = Boolean(game.teamA && game.teamB);
  const reopening = reopeningEvents(sheet);
  return [
    teamsKnown && { name: 'result', icon: 'file-document-edit-outline', Form: PaperResult },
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

/** The scorekeeper's own editor, or the review while one waits. */
function Points({ sheet, onCorrect }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { scoreA, scoreB, needsReview } = sheet.state;
  const [teamA, teamB] = teamsOf(sheet.game).map((team) => team.name);
  return (
    <Box flex={1} px="l" gap="s" style={{ paddingBottom: bottom + spacing.s }}>
      <Text variant="heading" textAlign="center">
        {`${teamA} ${scoreA}–${scoreB} ${teamB}`}
      </Text>
      {needsReview ? (
        <ReviewPanel
          {...sheet}
          onSettle={(events) => onCorrect(t('manage.correct.actions.review'), events)}
        />
      ) : (
        <PointEditor {...sheet} onMend={(events) => onCorrect(t('game.correct.mend'), events)} />
      )}
    </Box>
  );
}

function Result({ sheet, onChoose, onCorrect }) {
  const { t } = useTranslation();
  const { game, state } = sheet;
  const refused = useManageQuery('refusedEvents', game.id);
  useTournamentChanges(game.tournamentId, ['dashboard'], () => refused.refetch());
  const { status, scoreA, scoreB, outcome, winnerId, cancelled, needsReview } = state;
  return (
    <>
      <GameCard
        game={{ ...game, status, scoreA, scoreB, outcome, winnerId, cancelled, needsReview }}
        showDate
        caption={game.divisionName}
      />
      {refused.data?.length > 0 && <RefusedEvents sheet={sheet} events={refused.data} />}
      <WaitingPlayers sheet={sheet} />
      <RowGroup>
        {gameActions(sheet).map(({ name, icon, ...action }) => {
          const title = t(`manage.correct.actions.${name}`);
          return (
            <ListRow key={name} icon={icon} title={title} onPress={() => onChoose({ title, ...action })} />
          );
        })}
      </RowGroup>
      <PastCorrections
        sheet={sheet}
        onVoid={(event) => onCorrect(t('game.correct.takeBack'), voidingsOf([event]), closesGame(event))}
      />
    </>
  );
}

function CorrectionDesk({ sheet, onRefresh }) {
  const { t } = useTranslation();
  const { game, log, state } = sheet;
  const describe = useEventText(game, log);
  const [tab, setTab] = useState(state.needsReview ? 'points' : 'result');
  const [chosen, setChosen] = useState(null);
  const { Form, ...details } = chosen ?? {};
  const correct = (title, events, reopens) =>
    setChosen({ Form: SetEvents, title, events, reopens, summary: events.map(describe).join('\n') });

  const tabs = [
    { value: 'result', label: t('game.correct.result') },
    { value: 'points', label: t(state.needsReview ? 'enums.gameStatus.needsReview' : 'game.log.title') },
  ];
  const params = { tournamentId: game.tournamentId, gameId: game.id };
  return (
    <Page
      title={t('manage.correct.title')}
      subtitle={game.tournamentName}
      actions={[{ icon: 'calendar-edit', label: t('manage.game.edit'), to: SCREEN.EditGame, params }]}
      top={teamsOf(game).length === 2 && <TopTabs options={tabs} value={tab} onChange={setTab} />}
      scroll={tab === 'result'}
      narrow
      onRefresh={onRefresh}
    >
      {tab === 'result' ? (
        <Result sheet={sheet} onChoose={setChosen} onCorrect={correct} />
      ) : (
        <Points sheet={sheet} onCorrect={correct} />
      )}
      {Form && <Form sheet={sheet} {...details} onClose={() => setChosen(null)} />}
    </Page>
  );
}

export default function GameCorrectionsScreen({ route }) {
  const { t } = useTranslation();
  const { query, game, log, state } = useLiveGame(route.params.gameId);
  return (
    <PageOnceLoaded title={t('manage.correct.title')} queries={[useEditableOnly(query)]}>
      {() =>
        state && (
          <CorrectionDesk
            sheet={{ game: withAddedPlayers(game, state), log, state }}
            onRefresh={query.refetch}
          />
        )
      }
    </PageOnceLoaded>
  );
}
