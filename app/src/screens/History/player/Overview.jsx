import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyView, ListRow, RowGroup, Section } from '../../../components';
import { Columns } from '../../../components/Columns';
import { Footnote, ImportedNote } from '../../../components/Footnote';
import { CsvButton, Excerpt } from '../../../components/Listing';
import { Monogram } from '../../../components/Monogram';
import { useSession } from '../../../context/Session.context';
import { dotted, medalCounts, PLAYER_STATS, wasPlayed, yearSpan } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { SeasonChart } from '../charts/SeasonChart';
import { MedalShelf } from '../parts/badges';
import { Banner, BannerLink, BannerText } from '../parts/Banner';
import { StatPills } from '../parts/filters';
import { FinishRow } from '../parts/FinishRow';
import { PointsPlayed } from '../parts/PointsPlayed';
import { MedalRow } from './MedalRow';
import { Partners, Tournaments } from './tables';
import { Timeline } from './Timeline';
import { playerFigures } from '@ultimate-tracker/rules/tables/headlines';

const FINISHES_AT_FIRST = 3;

function CareerBanner({ player }) {
  const { t } = useTranslation();
  const { teams, tournaments, span } = player;
  const figures = playerFigures(player, useFigures());
  return (
    <Banner emblem={<Monogram bright name={player.name} size={64} />} name={player.name} figures={figures}>
      {teams.length > 0 && (
        <BannerLink to={SCREEN.Team} params={{ teamId: teams[0].teamId }}>
          {teams[0].name}
        </BannerLink>
      )}
      <BannerText>
        {dotted(span && yearSpan(span), t('history.count.tournaments', { count: tournaments }))}
      </BannerText>
    </Banner>
  );
}

function TeamFinishes({ finishes }) {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  const more = !all && finishes.length > FINISHES_AT_FIRST;
  return (
    <Section title={t('history.player.finishes')} onSeeAll={more && (() => setAll(true))}>
      <MedalShelf medals={medalCounts(finishes)} />
      <RowGroup>
        {(more ? finishes.slice(0, FINISHES_AT_FIRST) : finishes).map((finish) => (
          <FinishRow key={finish.entryId} finish={finish} />
        ))}
      </RowGroup>
    </Section>
  );
}

function BySeason({ seasons, onSeeAll }) {
  const { t } = useTranslation();
  const recorded = PLAYER_STATS.filter((stat) => seasons.some((season) => season[stat] != null));
  const [chosen, setChosen] = useState();
  const stat = recorded.includes(chosen) ? chosen : recorded[0];
  if (!stat || seasons.length < 2) return null;
  return (
    <Section title={t('history.player.bySeason')} onSeeAll={onSeeAll}>
      <StatPills stats={recorded} value={stat} onChange={setChosen} />
      <SeasonChart seasons={seasons} stat={stat} />
    </Section>
  );
}

/** What the viewer can do to put this career right: their own, or an unclaimed one that is also theirs. */
function Corrections({ player }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const mayBeMine = user && !player.claimed && user.playerId !== player.id;
  return (
    <RowGroup>
      {player.isMe && (
        <ListRow
          to={SCREEN.CareerEntries}
          icon="playlist-remove"
          title={t('curate.career.title')}
          subtitle={t('curate.career.hint')}
        />
      )}
      {mayBeMine && (
        <ListRow
          to={SCREEN.Claim}
          params={{ playerId: player.id }}
          icon="account-question-outline"
          title={t('curate.career.isThisYou')}
          subtitle={t('curate.career.isThisYouHint')}
        />
      )}
    </RowGroup>
  );
}

export function Overview({ record: player, sources, openTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { awards, finishes, teams, unknown, tournaments } = player;
  return (
    <>
      <CareerBanner player={player} />
      {player.imported ? <Footnote>{t('history.player.includesImported')}</Footnote> : null}
      {unknown.length > 0 && tournaments > 0 && <Footnote>{t('history.player.unknownNote')}</Footnote>}
      {unknown.length < PLAYER_STATS.length && (
        <Button
          icon="export-variant"
          onPress={() => navigation.navigate(SCREEN.Share, { playerId: player.id })}
        >
          {t('common.share')}
        </Button>
      )}
      {tournaments === 0 && (
        <EmptyView icon="run" title={t('history.noTournaments')} message={t('history.player.emptyMessage')} />
      )}
      {awards.length > 0 && (
        <Section title={t('history.player.awards')}>
          <MedalRow awards={awards} />
          <CsvButton source={sources.awards()} name={[player.name, t('history.player.awards')]} />
        </Section>
      )}
      <Columns>
        <>
          <BySeason seasons={player.seasons} onSeeAll={openTab('seasons')} />
          <Excerpt
            source={sources.tournaments()}
            only={wasPlayed}
            count={2}
            title={t('history.tabs.tournaments')}
            onSeeAll={openTab('tournaments')}
          >
            {(rows) => <Tournaments playerId={player.id} rows={rows} />}
          </Excerpt>
        </>
        <>
          {finishes.length > 0 && <TeamFinishes finishes={finishes} />}
          {teams.length > 0 && (
            <Section title={t('history.tabs.teams')}>
              <Timeline player={player} />
              <ImportedNote rows={teams} />
              <CsvButton source={sources.teams()} name={[player.name, t('history.tabs.teams')]} />
            </Section>
          )}
          <Excerpt
            source={sources.partners()}
            count={3}
            title={t('history.player.topPartners')}
            onSeeAll={openTab('partners')}
          >
            {(rows) => <Partners rows={rows} />}
          </Excerpt>
        </>
      </Columns>
      <PointsPlayed figures={player.pointsPlayed} />
      <Corrections player={player} />
    </>
  );
}
