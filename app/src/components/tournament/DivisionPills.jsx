import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills } from '..';

const ALL = 'all';

/** The division in view, and the props of `DivisionPills`. With `allowAll`, none is chosen at first. */
export function useChosenDivision({ divisions }, { allowAll = false } = {}) {
  const [chosenId, onChange] = useState(ALL);
  const division = divisions.find(({ id }) => id === chosenId) ?? (allowAll ? undefined : divisions[0]);
  return { divisions, division, allowAll, onChange };
}

export function DivisionPills({ divisions, division, allowAll, onChange }) {
  const { t } = useTranslation();
  if (divisions.length < 2) return null;
  const options = divisions.map(({ id, name }) => ({ value: id, label: name }));
  if (allowAll) options.unshift({ value: ALL, label: t('tournament.allDivisions') });
  return <Pills options={options} value={division?.id ?? ALL} onChange={onChange} />;
}
