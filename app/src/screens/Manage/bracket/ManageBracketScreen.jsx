import { hasStarted } from '@ultimate-tracker/rules/bracket';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Page, RowGroup, Sheet, Text } from '../../../components';
import { useFeedback } from '../../../context/Feedback.context';
import { sideName, slotCode, slotName } from '../../../helpers/bracketText.helper';
import { matchupName } from '../../../helpers/manageForms.helper';
import { useLiveTournament } from '../../../hooks/useLiveTournament';
import { useOpenManaged } from '../../../hooks/useOpenManaged';
import { useSave } from '../../../hooks/useSave';
import { manageApi } from '../../../services/manage.api';
import { BracketTrees } from '../../../components/tournament/BracketTrees';
import { ForBracket } from './ForBracket';

// A game that follows a flagged one is settled by what becomes of that one.
const ACTIONS = { flagged: ['keep', 'replay'], follows: [], cancelled: ['replay'], meetsItself: [] };

function situationOf({ flagged, meetsItself, game, sideA, sideB }) {
  if (flagged) return sideA.doubtful || sideB.doubtful ? 'follows' : 'flagged';
  if (game?.cancelled) return 'cancelled';
  return meetsItself ? 'meetsItself' : null;
}

function OpenQuestion({ slot }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const resolving = useSave((action) => manageApi.resolveSlot(slot.id, action));
  const situation = situationOf(slot);

  async function resolve(action) {
    const label = t(`manage.bracket.${action}`);
    const question = {
      title: label,
      message: t(`manage.bracket.${action}Hint`),
      confirmLabel: t('common.confirm'),
    };
    if (await confirm(question)) resolving.mutate(action);
  }

  return (
    <Card bg="warningSoft" gap="s">
      <Text variant="subheading">{`${slotCode(slot)} · ${matchupName(slot.game, t)}`}</Text>
      <Text>
        {t(`manage.bracket.${situation}`, {
          teamA: sideName(slot.sideA, t),
          teamB: sideName(slot.sideB, t),
        })}
      </Text>
      {ACTIONS[situation].map((action) => (
        <Button key={action} disabled={resolving.isPending} onPress={() => resolve(action)}>
          {t(`manage.bracket.${action}`)}
        </Button>
      ))}
    </Card>
  );
}

function SlotActions({ slot, open, onClose }) {
  const { t } = useTranslation();
  const { gameId, divisionId } = slot;
  function go(screen, params) {
    onClose();
    open(screen, params);
  }
  return (
    <Sheet visible title={slotName(slot, t)} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="calendar-edit"
          title={t('manage.bracket.editGame')}
          onPress={() => go(SCREEN.EditGame, { gameId })}
        />
        {!hasStarted(slot.game) && (
          <ListRow
            icon="swap-horizontal"
            title={t('manage.slot.edit')}
            onPress={() => go(SCREEN.EditSlot, { divisionId, slotId: slot.id })}
          />
        )}
        <ListRow
          icon="scoreboard-outline"
          title={t('manage.bracket.correct')}
          onPress={() => go(SCREEN.GameCorrections, { gameId, tournamentId: undefined })}
        />
      </RowGroup>
    </Sheet>
  );
}

function BracketDesk({ tournament, division, slots }) {
  const { t } = useTranslation();
  const open = useOpenManaged(tournament);
  const { reload } = useLiveTournament(tournament.id);
  const [chosen, setChosen] = useState(null);
  const divisionId = division.id;

  return (
    <Page title={t('tournament.tabs.bracket')} subtitle={division.name} onRefresh={reload}>
      {slots.filter(situationOf).map((slot) => (
        <OpenQuestion key={slot.id} slot={slot} />
      ))}
      <Text color="muted">{t('manage.bracket.intro')}</Text>
      <BracketTrees
        slots={slots}
        timeZone={tournament.timeZone}
        actionOf={(slot) => ({ onPress: () => setChosen(slot) })}
      />
      <RowGroup>
        <ListRow
          icon="plus"
          title={t('manage.slot.new')}
          onPress={() => open(SCREEN.EditSlot, { divisionId })}
        />
        <ListRow
          icon="tournament"
          title={t('manage.bracket.reseed')}
          onPress={() => open(SCREEN.SeedBracket, { divisionId })}
        />
      </RowGroup>
      {chosen && <SlotActions slot={chosen} open={open} onClose={() => setChosen(null)} />}
    </Page>
  );
}

export default function ManageBracketScreen() {
  const { t } = useTranslation();
  return (
    <ForBracket title={t('tournament.tabs.bracket')}>{(bracket) => <BracketDesk {...bracket} />}</ForBracket>
  );
}
