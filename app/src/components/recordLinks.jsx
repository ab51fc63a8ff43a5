import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { dotted } from '../helpers/figures.helper';
import { useCountries } from '../hooks/useCountries';
import { sizes } from '../theme';
import { ListRow, RowGroup } from './ListRow';
import { Box, Text } from './primitives';
import { Tappable } from './Tappable';
import { TeamLogo } from './TeamLogo';

/** An area that opens a page, and is large enough for a thumb. */
export const LinkArea = (props) => (
  <Tappable minHeight={sizes.target} flexDirection="row" alignItems="center" gap="s" {...props} />
);

/** A linked name with a line beneath it, for a table's name column. */
export function NameCell({ left, name, detail, fills = true, ...link }) {
  return (
    <LinkArea {...link}>
      {left}
      <Box flex={fills ? 1 : undefined}>
        <Text variant="label" lineHeight={18} numberOfLines={2}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" fontSize={12} lineHeight={16} numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Box>
    </LinkArea>
  );
}

export const TeamCell = ({ team, ...cell }) => (
  <NameCell
    to={SCREEN.Team}
    params={{ teamId: team.teamId }}
    left={<TeamLogo team={team} size={28} />}
    name={team.name}
    {...cell}
  />
);

export const TeamRow = ({ team, ...row }) => (
  <ListRow
    to={SCREEN.Team}
    params={{ teamId: team.teamId }}
    left={<TeamLogo team={team} size={36} />}
    title={team.name}
    {...row}
  />
);

export function useDivisionName() {
  const { t } = useTranslation();
  return (division) => (division ? t(`enums.divisionType.${division}`) : '');
}

export function useOrganizationRow() {
  const { t } = useTranslation();
  const { nameOf } = useCountries();
  return (organization) => ({
    left: <TeamLogo team={organization} size={36} />,
    title: organization.name,
    subtitle: dotted(t(`enums.organizationKind.${organization.kind}`), nameOf(organization.country)),
  });
}

export const OrganizationRow = ({ organization, ...row }) => (
  <ListRow
    to={SCREEN.Organization}
    params={{ organizationId: organization.id }}
    {...useOrganizationRow()(organization)}
    {...row}
  />
);

export const OrganizationRows = ({ organizations, ...row }) => (
  <RowGroup>
    {organizations.map((organization) => (
      <OrganizationRow key={organization.id} organization={organization} {...row} />
    ))}
  </RowGroup>
);
