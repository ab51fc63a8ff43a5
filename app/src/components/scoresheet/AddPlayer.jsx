import { addedPlayerFields } from '@ultimate-tracker/rules/eventInputs';
import { readShirt } from '@ultimate-tracker/rules/shirts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Input } from '../Input';
import { Box, Text } from '../primitives';
import { Sheet } from '../Sheet';
import { Key, KeyRow } from './Key';

const GENDERS = ['woman', 'man'];

function problemsOf({ typedNumber, number, name }, roster, t) {
  const wearer = number !== null && roster.find((player) => player.number === number);
  if (wearer && !name) return { number: t('scoring.add.taken', { player: wearer.name }) };
  if (typedNumber.trim() && number === null) return { number: t('scoring.add.badNumber') };
  if (number === null && !name) return { number: t('scoring.add.nameless') };
  return addedPlayerFields.name.safeParse(name).success ? null : { name: t('scoring.add.badName') };
}

/** Takes a number or a name for someone who is playing and is not on the roster. It needs no signal. */
export function AddPlayerForm({ game, team, onAdd }) {
  const { t } = useTranslation();
  const [typedNumber, setTypedNumber] = useState('');
  const [typedName, setTypedName] = useState('');
  const [gender, setGender] = useState(game.divisionType === 'women' ? 'woman' : null);
  const [tried, setTried] = useState(false);
  const details = { number: readShirt(typedNumber), name: typedName.trim() || null, gender };
  const problems = problemsOf({ ...details, typedNumber }, team.roster, t);

  return (
    <Box gap="m">
      <Text color="muted">{t('scoring.add.help', { team: team.name })}</Text>
      <Input
        label={t('scoring.add.number')}
        inputMode="numeric"
        maxLength={3}
        value={typedNumber}
        onChangeText={setTypedNumber}
        error={tried ? problems?.number : undefined}
      />
      <Input
        label={t('scoring.add.name')}
        autoCapitalize="words"
        autoCorrect={false}
        value={typedName}
        onChangeText={setTypedName}
        error={tried ? problems?.name : undefined}
      />
      {game.divisionType === 'mixed' && (
        <KeyRow>
          {GENDERS.map((value) => (
            <Key
              key={value}
              label={t(`enums.gender.${value}`)}
              tone={gender === value ? 'chosen' : 'plain'}
              selected={gender === value}
              grow={1}
              onPress={() => setGender(value)}
            />
          ))}
        </KeyRow>
      )}
      <Key
        tone="attack"
        label={t('scoring.add.confirm')}
        onPress={() => (problems ? setTried(true) : onAdd(details))}
      />
    </Box>
  );
}

/** Gives `[open, sheet]`. Where `addPlayer(teamId, details)` is on offer, `onAdded` gets the id that it gave. */
export function useAddPlayer({ game, team, addPlayer, onAdded }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  function add(details) {
    setOpen(false);
    onAdded(addPlayer(team.id, details));
  }
  const sheet = isOpen && (
    <Sheet visible title={t('scoring.add.open')} onClose={() => setOpen(false)}>
      <AddPlayerForm game={game} team={team} onAdd={add} />
    </Sheet>
  );
  return [addPlayer && (() => setOpen(true)), sheet];
}
