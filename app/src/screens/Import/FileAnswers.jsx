import { dayOrYear } from '@ultimate-tracker/rules/fields';
import { importAnswers } from '@ultimate-tracker/rules/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, RowGroup, Text } from '../../components';
import { ChoiceField, SubmitButton, TextField, useSchemaForm } from '../../components/form';

const answersSchema = importAnswers.extend({ date: dayOrYear });
const TEXT_QUESTIONS = ['tournament', 'date', 'team'];

function AnswerForm({ names, answers, ambiguousDate, isBusy, onAnswer }) {
  const { t } = useTranslation();
  const asked = Object.fromEntries(names.map((name) => [name, true]));
  const form = useSchemaForm({
    schema: answersSchema.pick(asked).required(),
    defaultValues: Object.fromEntries(names.map((name) => [name, answers[name] ?? ''])),
    save: async (values) => values,
    onSaved: onAnswer,
    invalidates: [],
    guard: false,
  });
  return (
    <Card gap="l">
      <Text variant="heading" role="heading" aria-level={2}>
        {t('import.questionsTitle')}
      </Text>
      {TEXT_QUESTIONS.filter((name) => asked[name]).map((name) => (
        <TextField
          key={name}
          form={form}
          name={name}
          label={t(`import.ask.${name}`)}
          hint={t(`import.hint.${name}`)}
        />
      ))}
      {asked.dateOrder && (
        <ChoiceField
          form={form}
          name="dateOrder"
          label={t('import.ask.dateOrder')}
          hint={ambiguousDate && t('import.hint.dateOrder', { date: ambiguousDate })}
          options={['dmy', 'mdy'].map((value) => ({ value, label: t(`import.dateOrder.${value}`) }))}
        />
      )}
      <SubmitButton form={form} label={t('common.continue')} disabled={isBusy} />
    </Card>
  );
}

/** Asks for what the file lacks, and afterwards lets the answers be changed. */
export function FileAnswers({ reply, answers, isBusy, onAnswer }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const questions = reply?.questions ?? [];
  // A file that gives only a level, such as "College", can be imported as it is, but reads better with a name.
  const isUnnamed = reply?.sheets.some(({ columns }) => 'level' in columns && !('tournament' in columns));
  const offered = isUnnamed && questions.length === 0 ? ['tournament'] : [];
  const names = [...new Set([...Object.keys(answers), ...questions, ...offered])];
  if (names.length === 0) return null;

  function answer(values) {
    setIsEditing(false);
    onAnswer(values);
  }
  if (isEditing || questions.length > 0) {
    return (
      <AnswerForm
        key={names.join()}
        names={names}
        answers={answers}
        ambiguousDate={reply?.ambiguousDate}
        isBusy={isBusy}
        onAnswer={answer}
      />
    );
  }
  const { tournament, date, team, dateOrder } = answers;
  const [title = t('import.nameIt'), ...rest] = [
    tournament,
    team,
    date,
    dateOrder && t(`import.dateOrder.${dateOrder}`),
  ].filter(Boolean);
  return (
    <RowGroup>
      <ListRow
        icon="calendar-edit"
        title={title}
        subtitle={rest.join(' · ')}
        value={t('common.edit')}
        onPress={() => setIsEditing(true)}
      />
    </RowGroup>
  );
}
