import { MAX_ROSTER, rosterInput } from '@ultimate-tracker/rules/records';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Callout, RowGroup, Section } from '../../../components';
import { FormPage, SwitchField, TextField, useSchemaForm } from '../../../components/form';
import { readPastedRoster } from '../../../helpers/pastedRoster.helper';
import { useGoBack } from '../../../hooks/useGoBack';
import { manageApi } from '../../../services/manage.api';
import { ForRoster } from './ForRoster';
import { addPlayersLabel, GenderField, usualGender } from './playerFields';
import { PlayerRow } from './PlayerRow';

const PROBLEMS_SHOWN = 5;

// Saving only the readable lines would drop the others unseen.
const schema = z
  .object({ problemCount: z.int(), players: z.array(z.unknown()) })
  .refine(({ problemCount }) => problemCount === 0, { path: ['text'], message: 'paste_unreadable' })
  .refine(({ players }) => players.length > 0, { path: ['text'], message: 'paste_empty' })
  .refine(({ players }) => players.length <= MAX_ROSTER, { path: ['text'], message: 'roster_full' })
  .pipe(rosterInput.pick({ players: true }));

function PastePreview({ players, listed, problems, unreadColumns }) {
  const { t } = useTranslation();
  const unreadable = problems
    .slice(0, PROBLEMS_SHOWN)
    .map((problem) => t(`manage.paste.problem.${problem.code}`, problem));
  if (problems.length > PROBLEMS_SHOWN) {
    unreadable.push(t('manage.paste.moreProblems', { count: problems.length - PROBLEMS_SHOWN }));
  }
  return (
    <>
      {problems.length > 0 && <Callout tone="warning">{unreadable.join('\n')}</Callout>}
      {unreadColumns.length > 0 && (
        <Callout>{t('manage.paste.unreadColumns', { names: unreadColumns.join(', ') })}</Callout>
      )}
      {listed.length > 0 && (
        <Callout>
          {t('manage.paste.alreadyListed', { names: listed.map(({ name }) => name).join(', ') })}
        </Callout>
      )}
      {players.length > 0 && (
        <Section title={t('manage.paste.preview')}>
          <RowGroup>
            {players.slice(0, MAX_ROSTER).map((player, index) => (
              <PlayerRow key={index} player={player} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function PasteForm({ tournament, division, team, roster }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema,
    defaultValues: { text: '', defaultGender: usualGender(division), hidden: false },
    prepare(raw) {
      const { players, problems } = readPastedRoster(raw, roster);
      return {
        problemCount: problems.length,
        players: players.map((player) => ({ ...player, hidden: raw.hidden })),
      };
    },
    save: ({ players }) => manageApi.addToRoster({ tournamentId: tournament.id, teamId: team.id, players }),
    onSaved: goBack,
  });
  const pasted = readPastedRoster(useWatch({ control: form.control }), roster);

  return (
    <FormPage
      title={t('manage.roster.ways.paste')}
      subtitle={team.name}
      form={form}
      submitLabel={addPlayersLabel(pasted.players.length, t)}
    >
      <TextField
        form={form}
        name="text"
        label={t('manage.paste.label')}
        placeholder={t('manage.paste.example')}
        hint={t('manage.paste.hint')}
        multiline
        numberOfLines={7}
        autoCorrect={false}
      />
      <GenderField form={form} name="defaultGender" label={t('manage.paste.defaultGender')} />
      <SwitchField
        form={form}
        name="hidden"
        label={t('manage.player.hidden')}
        hint={t('manage.player.hiddenHint')}
      />
      <PastePreview {...pasted} />
    </FormPage>
  );
}

export default function PastePlayersScreen() {
  const { t } = useTranslation();
  return (
    <ForRoster title={t('manage.roster.ways.paste')}>{(entered) => <PasteForm {...entered} />}</ForRoster>
  );
}
