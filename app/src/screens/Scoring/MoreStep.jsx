import { useTranslation } from 'react-i18next';
import { Key, KeyRow } from '../../components/scoresheet/Key';
import { Step } from '../../components/scoresheet/Step';

/** What happens less often, each under its own team's score. */
export function MoreStep({ game, state, teams, actions }) {
  const { t } = useTranslation();

  function teamRow(label, icon, onPress, needsRoster = false) {
    return (
      <KeyRow fills>
        {[teams[game.teamAId], teams[game.teamBId]].map(({ id, name, roster }) => (
          <Key
            key={id}
            icon={icon}
            leading
            dense
            label={label}
            detail={name}
            size="small"
            grow={1}
            disabled={needsRoster && roster.length === 0}
            onPress={() => onPress(id)}
          />
        ))}
      </KeyRow>
    );
  }
  const begin = (kind) => (teamId) => actions.begin({ kind, teamId });

  return (
    <Step>
      {teamRow(t('scoring.more.timeout'), 'timer-outline', (teamId) =>
        actions.record({ type: 'timeout', teamId }),
      )}
      {teamRow(t('scoring.more.sub'), 'account-switch-outline', begin('leaving'), true)}
      {teamRow(t('scoring.more.line'), 'account-group-outline', begin('line'), true)}
      {teamRow(t('game.callahan'), 'lightning-bolt-outline', actions.askCallahan)}
      <KeyRow fills>
        <Key
          icon="timer-sand"
          leading
          dense
          label={t('scoring.cap.open')}
          size="small"
          grow={1}
          onPress={() => actions.begin({ kind: 'cap' })}
        />
        <Key
          icon="account-plus-outline"
          leading
          dense
          label={t('scoring.more.rosters')}
          size="small"
          grow={1}
          onPress={() => actions.show('rosters')}
        />
      </KeyRow>
      <KeyRow fills>
        <Key
          icon="circle-half-full"
          leading
          dense
          label={t('scoring.half.start')}
          size="small"
          grow={1}
          disabled={state.halfAfterPoint !== null}
          onPress={() => actions.record({ type: 'half' })}
        />
        <Key
          tone="danger"
          icon="flag-checkered"
          leading
          dense
          label={t('scoring.more.end')}
          size="small"
          grow={1}
          onPress={() => actions.begin({ kind: 'end' })}
        />
      </KeyRow>
    </Step>
  );
}
