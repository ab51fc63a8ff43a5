import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, TeamLogo, Text } from '../../../components';
import { dotted, MEDALS, recordText, yearSpan } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { Monogram } from '../../../components/Monogram';
import { LinkArea } from '../../../components/recordLinks';

export const pageOf = (kind, id) =>
  kind === 'team'
    ? { to: SCREEN.Team, params: { teamId: id } }
    : { to: SCREEN.Player, params: { playerId: id } };

/** One of two records that may be the same, with enough of its past to tell. */
export function MergeSide({ kind, side }) {
  const { t } = useTranslation();
  const { statPhrases } = useFigures();
  const { totals } = side;
  const medals = MEDALS.reduce((sum, medal) => sum + (totals[medal] ?? 0), 0);
  const figures =
    kind === 'team'
      ? [totals.games > 0 && recordText(totals), medals > 0 && t('history.count.medals', { count: medals })]
      : statPhrases(totals, ['goals', 'assists']);
  return (
    <LinkArea {...pageOf(kind, side.id)} gap="m">
      {kind === 'team' ? <TeamLogo team={side} size={40} /> : <Monogram name={side.name} size={40} />}
      <Box flex={1}>
        <Text weight="semibold">{side.name}</Text>
        <Text variant="caption">{dotted(yearSpan(side), side.teams?.join(', '))}</Text>
        <Text variant="caption">
          {dotted(t('history.count.tournaments', { count: side.tournaments }), ...figures)}
        </Text>
      </Box>
    </LinkArea>
  );
}
