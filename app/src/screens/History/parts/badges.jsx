import { useTranslation } from 'react-i18next';
import { Box, Card, Medal, Text } from '../../../components';
import { Disc } from '../../../components/Monogram';
import { medalFor, MEDALS } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';

export function PlaceBadge({ place, size = 40 }) {
  const medal = medalFor(place);
  return (
    <Disc size={size} fill={medal ?? 'sunken'} color={medal ? 'onSky' : 'ink'} fontSize={size * 0.32}>
      {useFigures().place(place)}
    </Disc>
  );
}

const RESULT_FILLS = { win: 'success', draw: 'muted', loss: 'danger' };

export function ResultBadge({ result }) {
  const { t } = useTranslation();
  return (
    <Disc
      role="img"
      aria-label={t(`history.result.${result}`)}
      size={26}
      fill={RESULT_FILLS[result]}
      color="onStatus"
      fontSize={12}
    >
      {t(`history.resultLetter.${result}`)}
    </Disc>
  );
}

/** Only the medals that were won, small enough for the end of a row. */
export const MedalCounts = ({ medals }) => (
  <Box flexDirection="row" gap="s">
    {MEDALS.filter((medal) => medals[medal] > 0).map((medal) => (
      <Box key={medal} accessible alignItems="center">
        <Medal medal={medal} size={20} />
        <Text variant="label" fontSize={13} tabular>
          {medals[medal]}
        </Text>
      </Box>
    ))}
  </Box>
);

export function MedalShelf({ medals }) {
  const { t } = useTranslation();
  if (!MEDALS.some((medal) => medals[medal] > 0)) return null;
  return (
    <Card flexDirection="row" justifyContent="space-around" px="s" py="m" testID="medal-shelf">
      {MEDALS.map((medal) => (
        <Box key={medal} accessible flexDirection="row" alignItems="center" gap="s">
          <Box aria-hidden>
            <Medal medal={medal} size={36} />
          </Box>
          <Box>
            <Text variant="title" lineHeight={24} tabular>
              {medals[medal]}
            </Text>
            <Text variant="caption">{t(`enums.medal.${medal}`)}</Text>
          </Box>
        </Box>
      ))}
    </Card>
  );
}
