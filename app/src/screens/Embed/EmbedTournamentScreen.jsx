import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Loadable, Page, Pills, Section, Text } from '../../components';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { at } from '../../services/history.api';
import { EmbedLine } from './EmbedLine';

const KINDS = ['standings', 'schedule'];

/** Narrows the embed to one of `records`, when there are several. */
function Narrowing({ title, records, ...choice }) {
  const { t } = useTranslation();
  if (records.length < 2) return null;
  const options = records.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Section title={title}>
      <Pills label={title} options={[{ value: undefined, label: t('common.all') }, ...options]} {...choice} />
    </Section>
  );
}

function Choices({ tournament: { id, name, status, divisions } }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(KINDS[0]);
  const [filters, setFilters] = useState({});
  const { divisionId, teamId } = filters;
  const division = divisions.length > 1 ? divisions.find((other) => other.id === divisionId) : divisions[0];
  return (
    <>
      <Text color="muted">{t('embed.intro')}</Text>
      {status === 'draft' && <Callout tone="warning">{t('embed.draft')}</Callout>}
      <Section title={t('embed.what')}>
        <Pills
          label={t('embed.what')}
          options={KINDS.map((value) => ({ value, label: t(`embed.kind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </Section>
      <Narrowing
        title={t('embed.division')}
        records={divisions}
        value={divisionId}
        onChange={(chosen) => setFilters({ divisionId: chosen })}
      />
      <Narrowing
        title={t('embed.team')}
        records={division?.teams ?? []}
        value={teamId}
        onChange={(chosen) => setFilters({ divisionId, teamId: chosen })}
      />
      <EmbedLine
        path={at`/tournaments/${id}/${kind}`}
        filters={filters}
        title={`${name} · ${t(`embed.kind.${kind}`)}`}
      />
    </>
  );
}

export default function EmbedTournamentScreen({ route }) {
  const { t } = useTranslation();
  const query = useTournamentQuery(route.params.tournamentId, 'detail');
  return (
    <Page title={t('embed.title')} subtitle={query.data?.name}>
      <Loadable query={query}>{(tournament) => <Choices tournament={tournament} />}</Loadable>
    </Page>
  );
}
