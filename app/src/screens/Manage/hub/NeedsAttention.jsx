import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup, Section, Text } from '../../../components';
import { attentionItems } from '../../../helpers/attention.helper';
import { matchupName } from '../../../helpers/manageForms.helper';

const SHOWN_AT_FIRST = 3;

const ICONS = {
  review: 'cellphone-information',
  refused: 'tray-alert',
  flagged: 'tournament',
  stalled: 'tournament',
  clash: 'calendar-alert',
  credit: 'account-question-outline',
  tie: 'scale-balance',
  spirit: 'handshake-outline',
};

export function NeedsAttention({ tournament, dashboard }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const items = attentionItems(tournament.id, dashboard);
  const lapsed = dashboard.lapsedSheets;
  if (items.length + lapsed === 0) return null;
  const toggle = items.length > SHOWN_AT_FIRST && {
    label: showsAll ? t('manage.attention.fewer') : t('manage.attention.all', { total: items.length }),
    onPress: () => setShowsAll(!showsAll),
  };

  return (
    <Section title={t('manage.attention.title')} action={toggle}>
      <RowGroup>
        {items
          .slice(0, showsAll ? undefined : SHOWN_AT_FIRST)
          .map(({ kind, game, name, count, clash, otherGame, screen, params }) => (
            <ListRow
              key={`${kind} ${game?.id} ${otherGame?.id} ${JSON.stringify(params)}`}
              left={<Icon name={ICONS[kind]} color="warning" />}
              title={t(`manage.attention.${kind}`, { name, count })}
              subtitle={
                clash
                  ? t(`manage.clash.${clash}`, {
                      game: matchupName(game, t),
                      other: matchupName(otherGame, t),
                    })
                  : game && matchupName(game, t)
              }
              to={screen}
              params={params}
            />
          ))}
      </RowGroup>
      {lapsed > 0 && <Text variant="caption">{t('manage.attention.lapsed', { count: lapsed })}</Text>}
    </Section>
  );
}
