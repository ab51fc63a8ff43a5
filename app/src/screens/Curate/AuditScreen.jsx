import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Icon, NameLink, Page, RowGroup, Section, Text } from '../../components';
import { describeChange } from '../../helpers/audit.helper';
import { venueDate } from '../../helpers/calendar.helper';
import { runsBy } from '../../helpers/figures.helper';
import { useDates } from '../../hooks/useDates';
import { curated } from '../../services/curate.api';
import { Listing } from '../../components/Listing';

const ICONS = {
  create: 'plus',
  delete: 'minus',
  merge: 'call-merge',
  unmerge: 'call-split',
  split: 'call-split',
  unsplit: 'undo',
  undo: 'undo',
};

function Change({ change, showTournament }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { sentence, lines } = describeChange(change, t);
  const { at, action, tournamentId, tournamentName } = change;
  return (
    <Box flexDirection="row" gap="m" px="l" py="m">
      <Box
        width={32}
        height={32}
        borderRadius="pill"
        bg="accentSoft"
        alignItems="center"
        justifyContent="center"
      >
        <Icon name={ICONS[action.split('.')[1]] ?? 'pencil-outline'} size={18} color="accent" />
      </Box>
      <Box flex={1} gap="xxs">
        <Text>{sentence}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" color="ink">
            {line}
          </Text>
        ))}
        <Text variant="caption">
          {dates.time(at)}
          {showTournament && tournamentName ? (
            <>
              {' · '}
              <NameLink to={SCREEN.Tournament} params={{ tournamentId }} fontSize={13}>
                {tournamentName}
              </NameLink>
            </>
          ) : null}
        </Text>
      </Box>
    </Box>
  );
}

/** Who changed what, for an organization or for one tournament. */
export default function AuditScreen({ route }) {
  const { t } = useTranslation();
  const dates = useDates();
  const title = t('curate.menu.audit.title');
  return (
    <Page narrow title={title}>
      <Listing
        source={curated.audit(route.params)}
        csvName={[title]}
        empty={{ icon: 'history', title: t('curate.audit.empty') }}
      >
        {(changes) =>
          runsBy(changes, ({ at }) => venueDate(at)).map(({ key: day, rows }) => (
            <Section key={day} title={dates.date(day)}>
              <RowGroup>
                {rows.map((change) => (
                  <Change key={change.id} change={change} showTournament={!route.params.tournamentId} />
                ))}
              </RowGroup>
            </Section>
          ))
        }
      </Listing>
    </Page>
  );
}
