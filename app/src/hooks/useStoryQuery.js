import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { hasFigures } from '../helpers/figures.helper';
import { careerRow, STORY_SCOPES } from '../helpers/story.helper';
import { fetchAppearances, fetchCareer } from '../services/share.api';
import { usePagedQuery } from './usePagedQuery';

export const useCareerQuery = (playerId) =>
  useQuery({ queryKey: cacheKeys.storyCareer(playerId), queryFn: () => fetchCareer(playerId) });

/** The row that a card is about: the one with `subjectId`, or else the latest with stats. `choices` are the others. */
export function useStorySubject(careerQuery, scope, subjectId) {
  const career = careerQuery.data;
  const { list, param } = STORY_SCOPES[scope];
  const enabled = Boolean(list);
  const choices = usePagedQuery(
    cacheKeys.storyChoices(career.id, scope),
    (offset) => fetchAppearances(career.id, list, { offset }),
    'rows',
    { enabled },
  );
  const subject = useQuery({
    queryKey: cacheKeys.storySubject(career.id, scope, subjectId),
    queryFn: () => fetchAppearances(career.id, list, { [param]: subjectId }),
    enabled,
  });

  if (list) return { query: subject, row: subject.data?.rows.find(hasFigures), choices };
  if (scope === 'career') return { query: careerQuery, row: careerRow(career) };
  const row = career.teams.find(({ teamId }) => teamId === subjectId) ?? career.teams[0];
  return { query: careerQuery, row, choices: { items: career.teams } };
}
