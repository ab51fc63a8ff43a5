import { addedPlayers, unrosteredIds } from '@ultimate-tracker/rules/addedPlayers';
import { gender, id, name } from '@ultimate-tracker/rules/fields';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, Text } from '../../../components';
import { ChoiceField, SelectField, TextField } from '../../../components/form';
import { enumOptions, playerOptions } from '../../../helpers/manageForms.helper';
import { teamsOf } from '../../../helpers/sides.helper';
import { useCorrectionForm } from '../../../hooks/useCorrectionForm';
import { manageApi } from '../../../services/manage.api';
import { CorrectionSheet } from './CorrectionSheet';

const NEW_PROFILE = 'new-profile';
const rosteredOf = (team) => team.roster.filter((player) => !player.added);

/** Says who an added player is, or puts back someone who was taken off the roster. Their figures follow. */
function LinkPlayer({ sheet, team, listedId, added, title, onClose }) {
  const { t } = useTranslation();
  const { game } = sheet;
  const created = useRef(null);
  const enrol = async (player) =>
    (await manageApi.addToRoster({ tournamentId: game.tournamentId, teamId: team.id, players: [player] }))
      .entries[0].playerId;

  async function send({ reason, playerId: chosenId, ...profile }) {
    if (chosenId === listedId) return enrol({ playerId: listedId });
    // A retry must not make a second profile.
    if (chosenId === NEW_PROFILE) created.current ??= await enrol({ ...profile, number: added.number });
    const playerId = chosenId === NEW_PROFILE ? created.current : chosenId;
    return manageApi.correct(game.id, {
      reason,
      events: [{ type: 'link', teamId: team.id, listedId, playerId }],
    });
  }

  const [isNew, setIsNew] = useState(false);
  const { form } = useCorrectionForm({
    sheet,
    fields: { playerId: id, ...(isNew && { name, gender }) },
    defaultValues: {
      playerId: '',
      name: added?.name ?? '',
      gender: added?.gender ?? '',
      reason: t('game.correct.linkReason'),
    },
    eventsOf: () => [],
    send,
    onDone: onClose,
  });
  const wantsNew = useWatch({ control: form.control, name: 'playerId' }) === NEW_PROFILE;
  if (wantsNew !== isNew) setIsNew(wantsNew);

  const first = added
    ? { value: NEW_PROFILE, label: t('game.correct.newProfile') }
    : { value: listedId, label: t('game.correct.putBack') };
  return (
    <CorrectionSheet title={title} form={form} onClose={onClose}>
      <SelectField
        form={form}
        name="playerId"
        label={t('game.correct.whoIs')}
        hint={t('game.correct.whoIsHint')}
        options={[first, ...playerOptions(rosteredOf(team))]}
      />
      {isNew && <TextField form={form} name="name" label={t('scoring.add.name')} />}
      {isNew && (
        <ChoiceField
          form={form}
          name="gender"
          label={t('common.gender')}
          options={enumOptions(gender.options, (value) => t(`enums.gender.${value}`))}
        />
      )}
    </CorrectionSheet>
  );
}

/** Those whom the scoresheet names and the roster lacks. */
export function WaitingPlayers({ sheet }) {
  const { t } = useTranslation();
  const { game, state } = sheet;
  const [chosen, setChosen] = useState(null);
  const waiting = teamsOf(game).flatMap((team) =>
    unrosteredIds(state, { id: team.id, roster: rosteredOf(team) }).map((listedId) => {
      const added = addedPlayers(state, team.id).find(({ playerId }) => playerId === listedId);
      const known =
        added && [added.number != null && `#${added.number}`, added.name].filter(Boolean).join(' ');
      return { team, listedId, added, title: known || t('game.correct.takenOff') };
    }),
  );
  if (waiting.length === 0) return null;

  return (
    <Section title={t('game.correct.waiting')}>
      <Text color="muted">{t('game.correct.waitingHelp')}</Text>
      <RowGroup>
        {waiting.map((player) => (
          <ListRow
            key={`${player.team.id} ${player.listedId}`}
            icon="account-question-outline"
            title={player.title}
            subtitle={player.team.name}
            onPress={() => setChosen(player)}
          />
        ))}
      </RowGroup>
      {chosen && <LinkPlayer sheet={sheet} {...chosen} onClose={() => setChosen(null)} />}
    </Section>
  );
}
