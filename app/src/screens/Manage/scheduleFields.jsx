import { useQuery } from '@tanstack/react-query';
import { bookingOf, holdsSlot, needsOf, overlap, usualMinutes } from '@ultimate-tracker/rules/bookings';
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
import { tournamentRead } from '../../hooks/useTournamentQuery';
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

// Both games are on one day, so their clock times compare as they are.
const onTheClock = (game, minutes) => bookingOf({ ...game, startTime: `${game.day}T${game.time}Z` }, minutes);

/** Warns, without refusing, when the game in the form overlaps another on its field or of one of its teams. */
export function ClashWarning({ form, tournament, gameId }) {
  const { t } = useTranslation();
  const { date: day, startTime: time, ...typed } = useWatch({ control: form.control });
  const { data: games = [] } = useQuery({
    ...tournamentRead(tournament.id, 'schedule', day),
    enabled: Boolean(day && time),
  });
  const minutes = usualMinutes(games);
  const wanted = onTheClock({ ...typed, day, time, minutes: Number(typed.minutes) || null }, minutes);
  const sharedWith = (other) =>
    needsOf(other).find(({ key }) => needsOf(wanted).some((need) => need.key === key));

  for (const game of games.filter(
    (other) => other.id !== gameId && other.time && holdsSlot(other) && !other.walkover,
  )) {
    const booking = onTheClock(game, minutes);
    const shared = overlap(booking, wanted) && sharedWith(booking);
    if (shared)
      return (
        <Callout tone="warning">
          {t(`manage.game.clash.${shared.kind}`, { game: matchupName(game, t) })}
        </Callout>
      );
  }
  return null;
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
export function TimetableFields({ form, tournament }) {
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
        <NumberField
          form={form}
          name="roundMinutes"
          label={t('manage.timetable.roundMinutes')}
          hint={t('manage.timetable.roundMinutesHint')}
        />
      </FieldPair>
      <Text variant="caption">{t('manage.timetable.freeSlots')}</Text>
      <ScorekeeperField form={form} />
    </>
  );
}
