import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { GameCard, ListRow, Medal, RowGroup, Section, TeamLogo } from '../../components';

function Honour({ highlight }) {
  const { t } = useTranslation();
  const { kind, tournamentId, tournamentName } = highlight;
  const isAward = kind === 'award';
  const honour = isAward ? highlight.title : t('home.champions', { division: highlight.divisionName });
  return (
    <ListRow
      left={isAward ? <Medal medal={highlight.medal} size={36} /> : <TeamLogo team={highlight} size={36} />}
      title={isAward ? highlight.playerName : highlight.name}
      subtitle={`${honour} · ${tournamentName}`}
      to={SCREEN.Tournament}
      params={{ tournamentId }}
    />
  );
}

export function Highlights({ highlights }) {
  const { t } = useTranslation();
  if (highlights.length === 0) return null;
  const honours = highlights.filter(({ kind }) => kind !== 'result');
  const results = highlights.filter(({ kind }) => kind === 'result');
  return (
    <Section title={t('home.highlights')}>
      <RowGroup>
        {honours.map((highlight) => (
          <Honour key={highlight.id} highlight={highlight} />
        ))}
      </RowGroup>
      {results.map(({ game, tournamentName }) => (
        <GameCard key={game.id} game={game} caption={tournamentName} showDate />
      ))}
    </Section>
  );
}
