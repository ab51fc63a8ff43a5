import { delaySchema } from '@ultimate-tracker/rules/timetable';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '../../../components';
import { DateField, NumberField, SwitchField, TextField, TimeField } from '../../../components/form';
import { likelyGameDay } from '../../../helpers/manageForms.helper';
import { useGoBack } from '../../../hooks/useGoBack';
import { manageApi } from '../../../services/manage.api';
import { FieldPair } from '../FieldPair';
import { ForOrganizer } from '../ForOrganizer';
import { PreviewedChange, usePreviewedChange } from './PreviewedChange';

const BLANK = { fromTime: '', field: '', laterDays: false, minutes: '', toDay: '', toField: '' };

function DelayForm({ tournament, day = likelyGameDay(tournament) }) {
  const { t } = useTranslation();
  const change = usePreviewedChange({
    schema: delaySchema,
    defaultValues: { ...BLANK, day },
    send: (input) => manageApi.delay(tournament.id, input),
    done: t('manage.delay.done'),
    onDone: useGoBack(),
  });
  const { form } = change;

  return (
    <PreviewedChange
      change={change}
      tournament={tournament}
      title={t('manage.delay.title')}
      subtitle={tournament.name}
      confirmLabel={t('manage.delay.confirm')}
    >
      <Section title={t('manage.delay.which')}>
        <FieldPair>
          <DateField form={form} name="day" label={t('manage.game.date')} />
          <TimeField form={form} name="fromTime" label={t('manage.delay.fromTime')} />
        </FieldPair>
        <Text variant="caption">
          {t('tournament.schedule.zone', { zone: tournament.timeZone.replaceAll('_', ' ') })}
        </Text>
        <TextField form={form} name="field" label={t('manage.delay.field')} />
        <SwitchField form={form} name="laterDays" label={t('manage.delay.laterDays')} />
      </Section>
      <Section title={t('manage.delay.how')}>
        <NumberField form={form} name="minutes" label={t('manage.delay.minutes')} />
        <FieldPair>
          <DateField form={form} name="toDay" label={t('manage.delay.toDay')} />
          <TextField form={form} name="toField" label={t('manage.delay.toField')} />
        </FieldPair>
      </Section>
    </PreviewedChange>
  );
}

export default function DelayScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ForOrganizer title={t('manage.delay.title')}>
      {(tournament) => <DelayForm tournament={tournament} day={route.params.day} />}
    </ForOrganizer>
  );
}
