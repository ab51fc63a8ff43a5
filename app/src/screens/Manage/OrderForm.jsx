import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, ListRow, RowGroup, TeamLogo, Text } from '../../components';
import { FormPage, NumberField, useSchemaForm } from '../../components/form';
import { useGoBack } from '../../hooks/useGoBack';

/**
 * Lets an organizer publish a `position` (rank or place) for any of the teams in `rows`.
 * A blank field leaves the team at its `computed` one, which shows as the placeholder.
 */
export function OrderForm({ rows: latestRows, position, schema, save, intro, ...page }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const list = `${position}s`;
  // Fields go by index, so a result that arrives meanwhile must not reorder the teams.
  const [rows] = useState(latestRows);
  const form = useSchemaForm({
    schema,
    defaultValues: {
      [list]: rows.map((row) => ({ teamId: row.teamId, [position]: row.published ? row[position] : '' })),
    },
    prepare: (raw) => ({
      [list]: raw[list].map((row) => ({ ...row, [position]: row[position] === '' ? null : row[position] })),
    }),
    save,
    done: t('common.saved'),
    onSaved: goBack,
  });

  return (
    <FormPage form={form} {...page}>
      <Text color="muted">{intro}</Text>
      <RowGroup>
        {rows.map((row, index) => (
          <ListRow
            key={row.teamId}
            title={row.name}
            subtitle={row.note}
            left={<TeamLogo team={row} />}
            right={
              <Box width={84} py="s">
                <NumberField
                  form={form}
                  name={`${list}.${index}.${position}`}
                  aria-label={t(`manage.order.${position}Of`, { name: row.name })}
                  placeholder={row.computed ? `(${row.computed})` : '–'}
                />
              </Box>
            }
          />
        ))}
      </RowGroup>
    </FormPage>
  );
}
