import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Text } from '../../components';
import { resultText } from '../../helpers/result.helper';
import { Key, KeyRow } from './Key';
import { Step } from './Step';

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

export function WinStep({ game, state, actions }) {
  const { t } = useTranslation();
  return (
    <Milestone icon="flag-checkered" title={resultText(game, state, t)} message={t('scoring.end.held')}>
      <Key tone="attack" icon="check" label={t('scoring.end.confirm')} onPress={actions.confirmWin} />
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
  const open = () => navigation.popTo('Game', { gameId: game.id });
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
          onPress={() => navigation.navigate('SpiritForm', { gameId: game.id })}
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
