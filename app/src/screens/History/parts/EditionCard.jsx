import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Card, Flag, Icon, Medal, TeamLogo, Text } from '../../../components';
import { Columns } from '../../../components/Columns';
import { LinkArea } from '../../../components/recordLinks';
import { medalFor, runsBy } from '../../../helpers/figures.helper';
import { useDates } from '../../../hooks/useDates';

function Medallist({ finish, caption }) {
  return (
    <LinkArea to={SCREEN.Team} params={{ teamId: finish.teamId }} px="l">
      <Medal medal={medalFor(finish.place)} size={22} />
      <TeamLogo team={finish} size={28} />
      <Text flex={1} weight={finish.place === 1 ? 'semibold' : 'regular'} numberOfLines={2}>
        {finish.name}
      </Text>
      <Text variant="caption" maxWidth="35%" textAlign="right" numberOfLines={2}>
        {caption}
      </Text>
    </LinkArea>
  );
}

/** A tournament with each division's podium, or only its champions. */
export function EditionCard({ edition, wholePodium }) {
  const { t } = useTranslation();
  const dates = useDates();
  const shown = edition.podium.filter(({ place }) => wholePodium || place === 1);
  const groups = runsBy(shown, (finish) => wholePodium && finish.divisionId);
  return (
    <Card flush testID="edition">
      <LinkArea to={SCREEN.Tournament} params={{ tournamentId: edition.id }} pl="l" pr="m" py="m">
        <Box flex={1} gap="xxs">
          <Text variant="subheading">{edition.name}</Text>
          <Box flexDirection="row" alignItems="center" gap="s">
            <Flag country={edition.country} size={16} />
            <Text variant="caption" flex={1}>
              {dates.range(edition.startDate, edition.endDate)}
              {edition.podium.length === 0 && ` · ${t('history.noPlacings')}`}
            </Text>
          </Box>
        </Box>
        <Icon name="chevron-right" size={20} color="outline" />
      </LinkArea>
      {groups.map(({ key, rows }) => (
        <Box key={String(key)} borderTopWidth={1} borderColor="line" py="xs">
          {rows.map((finish, index) => (
            <Medallist
              key={`${finish.divisionId} ${finish.teamId}`}
              finish={finish}
              caption={index === 0 || !wholePodium ? finish.divisionName : ''}
            />
          ))}
        </Box>
      ))}
    </Card>
  );
}

export const Editions = ({ editions, ...card }) => (
  <Columns gap="m">
    {editions.map((edition) => (
      <EditionCard key={edition.id} edition={edition} {...card} />
    ))}
  </Columns>
);

/** What narrows a file of editions to their champions, as the cards show them. */
export const CHAMPIONS = { top: 1 };
