import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Box, Button, Callout, Text } from '../../components';
import { DateField, NumberField, TextField, TimeField } from '../../components/form';
import { useSession } from '../../context/Session.context';
import {
  likelyGameDay,
  matchupName,
  splitEmails,
  splitList,
  venueClock,
} from '../../helpers/manageForms.helper';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { FieldPair } from './FieldPair';

export const startDefaults = (tournament, usualDay) => ({
  date: likelyGameDay(tournament, usualDay),
  startTime: '09:00',
});

/** The clock field is named `startTime`, so that a fault in either half shows beside it. */
export function StartFields({ form, tournament: { timeZone } }) {
  const { t } = useTranslation();
  return (
    <Box gap="xs">
      <FieldPair>
        <DateField form={form} name="date" label={t('manage.game.date')} />
        <TimeField form={form} name="startTime" label={t('manage.game.time')} />
      </FieldPair>
      <Text variant="caption">{t('tournament.schedule.zone', { zone: timeZone.replaceAll('_', ' ') })}</Text>
    </Box>
  );
}

/** Warns, without refusing, when another game starts on one of the fields named in `name` at the same time. */
export function FieldClashWarning({ form, name, tournament, ignores = () => false }) {
  const { t } = useTranslation();
  const { data: games = [] } = useTournamentQuery(tournament.id, 'schedule');
  const [date, time, typed] = useWatch({ control: form.control, name: ['date', 'startTime', name] });
  const fields = splitList(typed);
  const clash = games.find(
    (game) =>
      game.day === date &&
      game.time === time &&
      fields.includes(game.field) &&
      !game.cancelled &&
      !ignores(game),
  );
  if (!clash) return null;
  return (
    <Callout tone="warning">
      {t('manage.game.clash', { field: clash.field, game: matchupName(clash, t) })}
    </Callout>
  );
}

export function ScorekeeperField({ form }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const emails = splitEmails(useWatch({ control: form.control, name: 'scorekeeperEmails' }));
  const addMe = () =>
    form.setValue('scorekeeperEmails', [...emails, user.email].join(', '), { shouldDirty: true });
  return (
    <Box>
      <TextField
        form={form}
        name="scorekeeperEmails"
        label={t('manage.game.scorekeepers')}
        hint={t('manage.game.scorekeepersHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!emails.includes(user.email) && (
        <Box alignItems="flex-start">
          <Button kind="quiet" compact icon="account-plus-outline" onPress={addMe}>
            {t('manage.game.addMe')}
          </Button>
        </Box>
      )}
    </Box>
  );
}

export const timetableDefaults = (tournament, usualDay) => ({
  ...startDefaults(tournament, usualDay),
  fields: '1, 2',
  roundMinutes: 90,
  scorekeeperEmails: '',
});

export const prepareTimetable = (raw) => ({
  ...raw,
  startTime: venueClock(raw.date, raw.startTime),
  fields: splitList(raw.fields),
  scorekeeperEmails: splitEmails(raw.scorekeeperEmails),
});

/** When and where a batch of generated games is played. */
export function TimetableFields({ form, tournament, ignores }) {
  const { t } = useTranslation();
  return (
    <>
      <StartFields form={form} tournament={tournament} />
      <FieldPair>
        <TextField
          form={form}
          name="fields"
          label={t('manage.timetable.fields')}
          hint={t('manage.timetable.fieldsHint')}
        />
        <NumberField form={form} name="roundMinutes" label={t('manage.timetable.roundMinutes')} />
      </FieldPair>
      <FieldClashWarning form={form} name="fields" tournament={tournament} ignores={ignores} />
      <ScorekeeperField form={form} />
    </>
  );
}
