import { useTranslation } from 'react-i18next';
import { Box, Card, Medal, Text } from '../../../components';
import { medalFor, MEDALS } from '../../../helpers/figures.helper';
import { initialsOf } from '../../../helpers/names.helper';
import { useFigures } from '../../../hooks/useFigures';

function Disc({ size, fill, color, fontSize, children, ...box }) {
  return (
    <Box
      width={size}
      height={size}
      borderRadius="pill"
      bg={fill}
      alignItems="center"
      justifyContent="center"
      {...box}
    >
      <Text weight="bold" color={color} fontSize={fontSize} lineHeight={size} allowFontScaling={false}>
        {children}
      </Text>
    </Box>
  );
}

export function PlaceBadge({ place, size = 40 }) {
  const medal = medalFor(place);
  return (
    <Disc size={size} fill={medal ?? 'sunken'} color={medal ? 'onSky' : 'ink'} fontSize={size * 0.32}>
      {useFigures().place(place)}
    </Disc>
  );
}

export const Monogram = ({ name, size = 36, bright }) => (
  <Disc
    aria-hidden
    size={size}
    fill={bright ? 'sky' : 'accentSoft'}
    color={bright ? 'onSky' : 'accent'}
    fontSize={size * 0.36}
  >
    {initialsOf(name)}
  </Disc>
);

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
