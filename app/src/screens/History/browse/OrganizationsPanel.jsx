import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyView,
  ListRow,
  Loadable,
  Pills,
  RowGroup,
  Section,
  ShowMore,
} from '../../../components';
import { Excerpt } from '../../../components/Listing';
import { LinkedNameIndex } from '../../../components/NameIndex';
import { OrganizationRow, OrganizationRows } from '../../../components/recordLinks';
import { useSession } from '../../../context/Session.context';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { useSourceRows } from '../../../hooks/useSourceQuery';
import { directory, myOrganizations } from '../../../services/history.api';

const KINDS = ['federation', 'league', 'club'];

function Mine() {
  const { t } = useTranslation();
  const query = useSourceRows(myOrganizations);
  if (query.items.length === 0) return null;
  return (
    <Section title={t('history.browse.mine')}>
      <OrganizationRows organizations={query.items} to={SCREEN.CurateOrganization} />
      <ShowMore query={query} />
    </Section>
  );
}

function EveryKind({ country, empty, onKind }) {
  const { t } = useTranslation();
  const { user, isSignedIn } = useSession();
  const any = useSourceRows(directory.organizations({ country }));
  return (
    <Loadable query={any}>
      {() => (
        <>
          {user?.playerId && (
            <RowGroup>
              <ListRow
                to={SCREEN.Player}
                params={{ playerId: user.playerId }}
                icon="account-star-outline"
                title={t('history.browse.myCareer')}
              />
            </RowGroup>
          )}
          {KINDS.map((kind) => (
            <Excerpt
              key={kind}
              source={directory.organizations({ country, kind })}
              title={t(`history.kinds.${kind}`)}
              onSeeAll={() => onKind(kind)}
            >
              {(organizations) => <OrganizationRows organizations={organizations} />}
            </Excerpt>
          ))}
          {any.items.length === 0 && <EmptyView {...empty} />}
          {isSignedIn && <Mine />}
          {any.items.length > 0 && (
            <Button kind="secondary" icon="plus" onPress={empty.action.onPress}>
              {empty.action.label}
            </Button>
          )}
        </>
      )}
    </Loadable>
  );
}

export function OrganizationsPanel({ country }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [kind, setKind] = useLinkedChoice('kind', [undefined, ...KINDS]);
  const options = [
    { label: t('common.all') },
    ...KINDS.map((value) => ({ value, label: t(`history.kinds.${value}`) })),
  ];
  const empty = {
    icon: 'bank-outline',
    title: t(country ? 'history.browse.noOrganizationsHere' : 'history.browse.noOrganizations'),
    message: t('history.browse.noOrganizationsMessage'),
    action: {
      label: t('history.browse.newOrganization'),
      onPress: () => navigation.navigate(SCREEN.NewOrganization),
    },
  };
  return (
    <>
      <Pills label={t('history.columns.kind.long')} options={options} value={kind} onChange={setKind} />
      {kind ? (
        <LinkedNameIndex
          sourceFor={(filters) => directory.organizations({ ...filters, country, kind })}
          empty={empty}
          renderRow={(organization) => <OrganizationRow key={organization.id} organization={organization} />}
        />
      ) : (
        <EveryKind country={country} empty={empty} onKind={setKind} />
      )}
    </>
  );
}
