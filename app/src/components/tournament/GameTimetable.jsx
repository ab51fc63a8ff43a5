import { UNDATED } from '@ultimate-tracker/rules/scheduleDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { Box, Button, Pills, Text } from '..';
import { groupGames } from '../../helpers/timetable.helper';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useDates } from '../../hooks/useDates';
import { useIsLaptop } from '../../hooks/useLayout';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

function useGroupTitle(groupBy) {
  const { t } = useTranslation();
  const dates = useDates();
  return ({ value, live }) => {
    if (live) return t('tournament.schedule.liveNow');
    if (value === null) return t(`tournament.schedule.without.${groupBy}`);
    if (groupBy === 'time') return dates.clock(value);
    return /^\w{1,2}$/.test(value) ? t('gameCard.field', { field: value }) : value;
  };
}

function TimetableControls({ days, day, onDay, groupBy, onGroupBy, timeZone }) {
  const { t } = useTranslation();
  const dates = useDates();
  const otherGrouping = groupBy === 'field' ? 'time' : 'field';
  const labelOf = (value) => (value === UNDATED ? t('tournament.schedule.undated') : dates.day(value));
  return (
    <Box gap="xs">
      <Pills options={days.map((value) => ({ value, label: labelOf(value) }))} value={day} onChange={onDay} />
      <Box flexDirection="row" alignItems="center" gap="s">
        <Box flex={1}>
          <Text variant="caption">
            {t('tournament.schedule.zone', { zone: timeZone.replaceAll('_', ' ') })}
          </Text>
        </Box>
        <Button kind="quiet" compact icon="swap-vertical" onPress={() => onGroupBy(otherGrouping)}>
          {t(`tournament.schedule.by.${otherGrouping}`)}
        </Button>
      </Box>
    </Box>
  );
}

/** One venue day of games at a time, by field or by time. It fills a page that does not scroll. */
export function GameTimetable({ games, days, day, onDay, timeZone, renderGame, header, empty, onRefresh }) {
  const [groupBy, setGroupBy] = useState('field');
  const titleOf = useGroupTitle(groupBy);
  const refreshControl = usePullToRefresh(onRefresh);
  const clearance = useBottomClearance();
  // A laptop prints only the rows that are drawn.
  const drawnAtOnce = useIsLaptop() ? Math.max(24, games.length * 3) : 24;

  return (
    <SectionList
      sections={groupGames(games, groupBy)}
      keyExtractor={({ id }) => id}
      tabIndex={0}
      initialNumToRender={drawnAtOnce}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Box px="l" pt="s" gap="s">
          {header}
          {days.length > 0 && (
            <TimetableControls
              days={days}
              day={day}
              onDay={onDay}
              groupBy={groupBy}
              onGroupBy={setGroupBy}
              timeZone={timeZone}
            />
          )}
        </Box>
      }
      renderSectionHeader={({ section }) => (
        <Box px="l" py="s">
          <Text variant="heading" role="heading" aria-level={2}>
            {titleOf(section)}
          </Text>
        </Box>
      )}
      renderItem={({ item }) => (
        <Box px="l" pb="m">
          {renderGame(item)}
        </Box>
      )}
      ListEmptyComponent={empty}
      ListFooterComponent={<Box height={clearance} />}
    />
  );
}
