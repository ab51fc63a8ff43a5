import { resultText } from '@ultimate-tracker/rules/gameText';
import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Text } from '../../components';
import { useEventText } from '../../hooks/useEventText';
import { Key, KeyRow } from '../../components/scoresheet/Key';
import { Step } from '../../components/scoresheet/Step';

const TICK_MS = 500;

function Milestone({ icon, title, message, children }) {
  return (
    <Step keys={children}>
      <Box flexGrow={1} alignItems="center" justifyContent="center" gap="s" p="l">
        <Box p="l" borderRadius="pill" backgroundColor="accentSoft">
          <Icon name={icon} size={36} color="accent" />
        </Box>
        <Text variant="title" role="heading" textAlign="center">
          {title}
        </Text>
        <Text color="muted" textAlign="center">
          {message}
        </Text>
      </Box>
    </Step>
  );
}

export function HalfStep({ state, teams, actions }) {
  const { t } = useTranslation();
  const team = teams[state.firstPullTeamId ?? state.possession].name;
  return (
    <Milestone
      icon="circle-half-full"
      title={t('game.halfTime')}
      message={t('scoring.half.receives', { team })}
    >
      <KeyRow>
        <Key tone="quiet" label={t('scoring.half.notNow')} onPress={() => actions.wave(['half'])} />
        <Key
          tone="attack"
          label={t('scoring.half.start')}
          grow={1}
          onPress={() => actions.record({ type: 'half' })}
        />
      </KeyRow>
    </Milestone>
  );
}

function useSecondsUntil(moment) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(interval);
  }, []);
  return Math.max(0, Math.ceil((moment - now) / 1000));
}

export function WinStep({ game, state, heldUntil, actions }) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(heldUntil);
  const message = heldUntil ? t('scoring.end.held', { count: seconds }) : t('scoring.end.sending');
  const nextCap = Math.max(state.scoreA, state.scoreB) + 1;
  return (
    <Milestone icon="flag-checkered" title={resultText(game, state, t)} message={message}>
      <KeyRow>
        <Key
          label={t('scoring.cap.playTo', { cap: nextCap })}
          grow={2}
          onPress={() => actions.playTo(nextCap)}
        />
        <Key tone="attack" label={t('scoring.end.confirm')} grow={3} onPress={actions.confirmWin} />
      </KeyRow>
    </Milestone>
  );
}

/** After a time cap, or for win by two. Only a score that nobody has reached is offered. */
export function CapStep({ state, actions }) {
  const { t } = useTranslation();
  const top = Math.max(state.scoreA, state.scoreB);
  const caps = new Set([top + 1, top + 2, top + 3, state.pointCap, state.playTo + 1]);
  return (
    <Step
      title={t('scoring.cap.title')}
      keys={<Key tone="quiet" label={t('common.cancel')} onPress={actions.cancel} />}
    >
      {[...caps]
        .filter((cap) => cap > top && cap !== state.playTo)
        .sort((a, b) => a - b)
        .map((cap) => (
          <Key key={cap} label={t('scoring.cap.playTo', { cap })} onPress={() => actions.playTo(cap)} />
        ))}
    </Step>
  );
}

/** Another phone has just recorded what looks like the same play. */
export function TwiceStep({ game, step, actions }) {
  const { t } = useTranslation();
  const describe = useEventText(game);
  return (
    <Milestone icon="cellphone-link" title={t('scoring.twice.title')} message={describe(step.other)}>
      <KeyRow>
        <Key label={t('scoring.twice.another')} grow={1} onPress={() => actions.recordAnyway(step.drafts)} />
        <Key tone="attack" label={t('scoring.twice.same')} grow={1} onPress={actions.cancel} />
      </KeyRow>
    </Milestone>
  );
}

export function EndStep({ game, state, actions }) {
  const { t } = useTranslation();
  const needsWinner = game.stage === 'bracket' && state.scoreA === state.scoreB;
  const obstacle =
    (state.needsReview && t('scoring.end.reviewFirst')) || (needsWinner && t('scoring.end.needsWinner'));
  return (
    <Milestone
      icon="flag-checkered"
      title={obstacle ? t('scoring.end.notYet') : resultText(game, state, t)}
      message={obstacle || t('scoring.end.lastChance')}
    >
      <KeyRow>
        <Key tone="quiet" label={t('scoring.end.keepPlaying')} grow={2} onPress={actions.cancel} />
        <Key
          tone="attack"
          label={t('scoring.end.confirm')}
          grow={3}
          disabled={Boolean(obstacle)}
          onPress={() => actions.record({ type: 'end' })}
        />
      </KeyRow>
    </Milestone>
  );
}

function ScoresheetKey({ game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.popTo(SCREEN.Game, { gameId: game.id });
  return <Key icon="text-box-outline" label={t('scoring.final.scoresheet')} onPress={open} />;
}

export function FinalStep({ game, state, pending }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = t(pending > 0 ? 'scoring.final.waiting' : 'scoring.final.sent');
  return (
    <Milestone icon="trophy-outline" title={resultText(game, state, t)} message={message}>
      {state.outcome === 'played' && (
        <Key
          tone="attack"
          icon="handshake-outline"
          label={t('scoring.final.spirit')}
          disabled={pending > 0}
          onPress={() => navigation.navigate(SCREEN.SpiritForm, { gameId: game.id })}
        />
      )}
      <ScoresheetKey game={game} />
    </Milestone>
  );
}

/** A game that this user cannot score yet, or any longer. */
export function ClosedStep({ game, step, actions }) {
  const { t } = useTranslation();
  return (
    <Milestone
      icon="clipboard-alert-outline"
      title={t(`scoring.${step.kind}.title`)}
      message={t(`scoring.${step.kind}.message`)}
    >
      <Key tone="attack" icon="refresh" label={t('scoring.checkAgain')} onPress={actions.reload} />
      <ScoresheetKey game={game} />
    </Milestone>
  );
}
