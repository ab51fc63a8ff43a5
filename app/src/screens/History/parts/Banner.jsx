import { Box, Card, Flag, NameLink, Text } from '../../../components';
import { dotted } from '../../../helpers/figures.helper';
import { useCountries } from '../../../hooks/useCountries';

export const BannerLink = (props) => <NameLink color="sky" fontSize={14} {...props} />;

export const BannerText = (props) => (
  <Text fontSize={14} lineHeight={20} color="onCharcoalMuted" {...props} />
);

export function BannerCountry({ country, kind }) {
  const { nameOf } = useCountries();
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <Flag country={country} size={18} />
      <BannerText flex={1}>{dotted(kind, nameOf(country))}</BannerText>
    </Box>
  );
}

/** Big numbers in a row, each `{label, value, detail?}`. */
export function BannerFigures({ figures }) {
  return (
    <Box flexDirection="row" borderTopWidth={1} borderColor="charcoalRaised" pt="m" gap="xs">
      {figures.map(({ label, value, detail }) => (
        <Box key={label} accessible flex={1} alignItems="center">
          <Text variant="title" color="onCharcoal" tabular numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <BannerText fontSize={12} lineHeight={16} textAlign="center">
            {label}
          </BannerText>
          {detail ? (
            <BannerText fontSize={12} lineHeight={18} color="sky" textAlign="center">
              {detail}
            </BannerText>
          ) : null}
        </Box>
      ))}
    </Box>
  );
}

/** The dark card that opens a page. `children` are the lines under the name. */
export function Banner({ emblem, name, figures, children }) {
  return (
    <Card bg="charcoal" gap="l" testID="banner">
      <Box flexDirection="row" alignItems="center" gap="l">
        {emblem}
        <Box flex={1} gap="xs">
          <Text variant="title" color="onCharcoal">
            {name}
          </Text>
          {children}
        </Box>
      </Box>
      {figures?.length > 0 && <BannerFigures figures={figures} />}
    </Card>
  );
}
