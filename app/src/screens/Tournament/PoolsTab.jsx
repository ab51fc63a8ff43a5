import { useTranslation } from 'react-i18next';
import { Section, Table, Text } from '../../components';
import { CsvButton } from '../../components/Listing';
import { tournamentSources } from '../../services/history.api';
import { DivisionPart } from './DivisionPart';
import { ColumnKey, figureColumn, linkToTeam, teamColumn } from './tableColumns';

const signed = (number) => (number > 0 ? `+${number}` : String(number).replace('-', '−'));

/** Before a team has played, its tie with the others needs no explaining. */
function tieNote({ shared, decidedBy, played, withdrawn, absent }, t) {
  if (withdrawn || absent) return t(withdrawn ? 'tournament.withdrawn' : 'tournament.absent');
  if (shared) return played > 0 ? t('tournament.tie.shared') : null;
  return decidedBy && t(`tournament.tie.${decidedBy}`);
}

const standingsColumns = (t, hasDraws) => [
  figureColumn(t, 'rank', { width: 24, render: ({ rank, shared }) => `${rank}${shared ? '=' : ''}` }),
  teamColumn(t, (row) => tieNote(row, t)),
  figureColumn(t, 'games', { wideOnly: true, render: ({ played }) => played }),
  figureColumn(t, 'wins', { width: 24, strong: true }),
  ...(hasDraws ? [figureColumn(t, 'draws', { width: 24 })] : []),
  figureColumn(t, 'losses', { width: 24 }),
  figureColumn(t, 'pointsFor'),
  figureColumn(t, 'pointsAgainst', { wideOnly: true }),
  figureColumn(t, 'differential', { width: 36, render: (row) => signed(row.differential) }),
];

function PoolTables({ pools }) {
  const { t } = useTranslation();
  const hasDraws = pools.some(({ rows }) => rows.some(({ draws }) => draws > 0));
  const columns = standingsColumns(t, hasDraws);
  return (
    <>
      {pools.map((pool) => (
        <Section key={pool.id} title={pool.name}>
          <Table columns={columns} rows={pool.rows} keyOf={({ teamId }) => teamId} linkOf={linkToTeam} />
        </Section>
      ))}
      <ColumnKey columns={columns} />
      <Text variant="caption">{t(`tournament.tiebreak.${pools[0].tiebreak}`)}</Text>
    </>
  );
}

export const PoolsTab = ({ tournament, division }) => (
  <DivisionPart tournament={tournament} division={division} part="standings">
    {(pools) => (
      <>
        <PoolTables pools={pools} />
        <CsvButton
          source={tournamentSources(tournament.id).pools({ divisionId: division.id })}
          name={[tournament.name, division.name]}
        />
      </>
    )}
  </DivisionPart>
);
