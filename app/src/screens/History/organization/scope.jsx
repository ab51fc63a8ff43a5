import { useTranslation } from 'react-i18next';
import { Box } from '../../../components';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { FilterMenu } from '../parts/filters';
import { useDivisionName } from '../parts/links';

/**
 * Narrows an organization's tables by division, season and series, apart from whatever the page has `fixed`.
 * Gives the `filters`, their `names` for a file, and the `menus` that change them.
 */
export function useScope(organization, fixed = {}) {
  const { t } = useTranslation();
  const divisionName = useDivisionName();
  const choices = {
    division: {
      choice: useLinkedChoice('division'),
      options: organization.divisions.map((value) => ({ value, label: divisionName(value) })),
    },
    season: {
      choice: useLinkedChoice('season'),
      options: organization.seasons.map(({ season }) => ({ value: season, label: season })),
    },
    seriesId: {
      choice: useLinkedChoice('seriesId'),
      options: organization.series.map(({ id, name }) => ({ value: id, label: name })),
    },
  };
  const scopes = Object.entries(choices).map(
    ([
      key,
      {
        choice: [linked, onChange],
        options,
      },
    ]) => {
      const chosen = options.find(({ value }) => value === (fixed[key] ?? linked));
      return { key, options, onChange, chosen };
    },
  );
  return {
    filters: { ...Object.fromEntries(scopes.map(({ key, chosen }) => [key, chosen?.value])), ...fixed },
    names: [organization.name, ...scopes.map(({ chosen }) => chosen?.label)],
    menus: (
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        {scopes
          .filter(({ key }) => !(key in fixed))
          .map(({ key, chosen, ...menu }) => (
            <FilterMenu
              key={key}
              label={t(`history.filters.${key}`)}
              allLabel={t(`history.filters.all.${key}`)}
              value={chosen?.value}
              {...menu}
            />
          ))}
      </Box>
    ),
  };
}
