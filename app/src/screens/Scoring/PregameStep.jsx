import { limitsOf } from '@ultimate-tracker/rules/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Text } from '../../components';
import { teamsOf } from '../../helpers/sides.helper';
import { Key, KeyRow } from '../../components/scoresheet/Key';
import { Step } from '../../components/scoresheet/Step';

const RATIOS = ['W4', 'M4'];

function Question({ title, options, value, onChange }) {
  return (
    <Box gap="xs" pb="xs" role="group" aria-label={title}>
      <Text variant="subheading" px="xs">
        {title}
      </Text>
      <KeyRow>
        {options.map((option) => (
          <Key
            key={option.value}
            label={option.label}
            detail={option.detail}
            tone={option.value === value ? 'chosen' : 'plain'}
            selected={option.value === value}
            grow={1}
            onPress={() => onChange(option.value)}
          />
        ))}
      </KeyRow>
    </Box>
  );
}

export function PregameStep({ game, actions }) {
  const { t } = useTranslation();
  const [teamId, setTeamId] = useState(null);
  const [ratio, setRatio] = useState(null);
  const mixed = game.divisionType === 'mixed';
  const teams = teamsOf(game);

  const start = (
    <Key
      tone="attack"
      icon="play"
      label={t('scoring.pregame.start')}
      disabled={!teamId || (mixed && !ratio)}
      onPress={() => actions.record({ type: 'pullStart', teamId, ratio, ...limitsOf(game) })}
    />
  );
  return (
    <Step keys={start}>
      <Box gap="xs" pb="xs">
        <Text variant="subheading" px="xs">
          {t('scoring.pregame.rosters')}
        </Text>
        <KeyRow>
          {teams.map(({ id, name, roster }) => (
            <Key
              key={id}
              tone="quiet"
              icon="account-group-outline"
              label={t('scoring.pregame.players', { count: roster.length })}
              detail={name}
              grow={1}
              onPress={() => actions.show('rosters')}
            />
          ))}
        </KeyRow>
      </Box>
      <Question
        title={t('scoring.pregame.whoPulls')}
        options={teams.map(({ id, name }) => ({ value: id, label: name }))}
        value={teamId}
        onChange={setTeamId}
      />
      {mixed && (
        <Question
          title={t('scoring.pregame.firstRatio')}
          options={RATIOS.map((value) => ({ value, label: value, detail: t(`scoring.pregame.${value}`) }))}
          value={ratio}
          onChange={setRatio}
        />
      )}
    </Step>
  );
}
