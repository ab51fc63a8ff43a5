import { rangeRight } from 'es-toolkit/math/rangeRight';
import { useTranslation } from 'react-i18next';
import { Box } from '../../../components';
import { useDivisionName } from '../../../components/recordLinks';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { FilterMenu } from './filters';
import { GAME_STAGES } from '@ultimate-tracker/rules/figures';

/** One filter, kept in the page's link. A linked value that is not on offer is ignored. */
function useFilter(key, options, fixed) {
  const [linked, onChange] = useLinkedChoice(key);
  const chosen = options.find(({ value }) => value === (fixed ?? linked));
  return { key, options, onChange, chosen, fixed };
}

/** Gives the `filters` for a source, their `names` for its file, and the `menus` that change them. */
function useNarrowing(filters) {
  const { t } = useTranslation();
  return {
    filters: Object.fromEntries(filters.map(({ key, chosen, fixed }) => [key, fixed ?? chosen?.value])),
    names: filters.map(({ chosen }) => chosen?.label),
    menus: (
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        {filters
          .filter(({ fixed }) => !fixed)
          .map(({ key, options, chosen, onChange }) => (
            <FilterMenu
              key={key}
              label={t(`history.filters.${key}`)}
              allLabel={t(`history.filters.all.${key}`)}
              options={options}
              value={chosen?.value}
              onChange={onChange}
            />
          ))}
      </Box>
    ),
  };
}

/** Each end of the range offers only the years that keep it in order. */
function useYearFilters(span) {
  const { t } = useTranslation();
  const years = span ? rangeRight(span.firstYear, span.lastYear + 1) : [];
  const optionsFor = (key) =>
    years.map((year) => ({ value: String(year), label: t(`history.filters.chosen.${key}`, { year }) }));
  const from = useFilter('fromYear', optionsFor('fromYear'));
  const to = useFilter('toYear', optionsFor('toYear'));
  const within = (filter, isInOrder) => ({ ...filter, options: filter.options.filter(isInOrder) });
  return [
    within(from, ({ value }) => !to.chosen || +value <= +to.chosen.value),
    within(to, ({ value }) => !from.chosen || +value >= +from.chosen.value),
  ];
}

export const useYears = (span) => useNarrowing(useYearFilters(span));

/** Narrows games by years, and to bracket games or finals. */
export function useGameFilters(span) {
  const { t } = useTranslation();
  const stages = GAME_STAGES.map((value) => ({ value, label: t(`history.filters.stages.${value}`) }));
  return useNarrowing([useFilter('stage', stages), ...useYearFilters(span)]);
}

/** Narrows an organization's tables, apart from whatever the page has `fixed`. */
export function useScope({ divisions, seasons, series, span }, fixed = {}) {
  const divisionName = useDivisionName();
  const filters = [
    useFilter(
      'division',
      divisions.map((value) => ({ value, label: divisionName(value) })),
    ),
    useFilter(
      'seriesId',
      series.map(({ id, name }) => ({ value: id, label: name })),
      fixed.seriesId,
    ),
    useFilter(
      'season',
      seasons.map(({ season }) => ({ value: season, label: season })),
      fixed.season,
    ),
  ];
  const years = useYearFilters(span);
  // One season and a range of years are two ways to say when, so a chosen season sets the range aside.
  return useNarrowing(fixed.season || filters.at(-1).chosen ? filters : [...filters, ...years]);
}
