import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Card, Page, Tag } from '../../components';
import { useConfirmedSave } from '../../hooks/useConfirmedSave';
import { useCountries } from '../../hooks/useCountries';
import { useSave } from '../../hooks/useSave';
import { agreeToAffiliation, curated, endAffiliation } from '../../services/curate.api';
import { directory } from '../../services/history.api';
import { OrganizationRow, useOrganizationRow } from '../../components/recordLinks';
import { Listing } from '../../components/Listing';
import { awaitsUs } from './parts/affiliation';
import { Choices } from './parts/Choices';
import { adminScreen } from './parts/Editable';
import { PickSheet } from '../../components/PickSheet';

const TONES = { active: 'success', ours: 'warning', theirs: 'neutral' };

function stateOf(affiliation, organizationId) {
  if (affiliation.status === 'active') return 'active';
  return awaitsUs(affiliation, organizationId) ? 'ours' : 'theirs';
}

function AffiliationCard({ organizationId, affiliation }) {
  const { t } = useTranslation();
  const { federation, member } = affiliation;
  const pair = { federationId: federation.id, memberId: member.id };
  const role = federation.id === organizationId ? 'member' : 'federation';
  const state = stateOf(affiliation, organizationId);
  const endLabel = t(`curate.affiliations.end.${state}`);
  const accept = useSave(() => agreeToAffiliation(pair), { done: t('curate.affiliations.accepted') });
  const end = useConfirmedSave(() => endAffiliation(pair), {
    title: endLabel,
    message: t('curate.affiliations.endMessage', { member: member.name, federation: federation.name }),
    confirmLabel: t('common.confirm'),
  });
  return (
    <Card flush testID="affiliation">
      <OrganizationRow organization={affiliation[role]} />
      <Box
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        pl="l"
        pr="s"
        pb="s"
        gap="s"
      >
        <Tag tone={TONES[state]} label={t(`curate.affiliations.state.${role}.${state}`)} />
        <Choices>
          <Button kind="quiet" compact {...end}>
            {endLabel}
          </Button>
          {state === 'ours' && (
            <Button compact loading={accept.isPending} onPress={() => accept.mutate()}>
              {t('curate.accept')}
            </Button>
          )}
        </Choices>
      </Box>
    </Card>
  );
}

/** Picks the other side: a `federation` to ask, or a `member` to invite. */
function ProposalSheet({ organization, role, onClose }) {
  const { t } = useTranslation();
  const { nameOf } = useCountries();
  const kind = role === 'federation' ? 'federation' : undefined;
  const listIn = (label, country) => ({
    label,
    sourceFor: (filters) => directory.organizations({ ...filters, kind, country }),
  });
  const propose = useSave(agreeToAffiliation, { done: t('curate.affiliations.proposed') });
  return (
    <PickSheet
      visible={Boolean(role)}
      title={t(role === 'federation' ? 'curate.affiliations.join' : 'curate.affiliations.invite')}
      lists={[listIn(nameOf(organization.country), organization.country), listIn(t('common.allCountries'))]}
      describe={useOrganizationRow()}
      except={organization.id}
      onClose={onClose}
      onPick={({ id }) =>
        propose.mutate({ federationId: organization.id, memberId: organization.id, [`${role}Id`]: id })
      }
    />
  );
}

function Affiliations({ organization, header }) {
  const { t } = useTranslation();
  const [seeking, setSeeking] = useState(null);
  const canInvite = organization.kind === 'federation';
  const canJoin = !organization.federation;
  const footer = (canInvite || canJoin) && (
    <Choices>
      {canJoin && (
        <Button kind={canInvite ? 'secondary' : 'primary'} onPress={() => setSeeking('federation')}>
          {t('curate.affiliations.join')}
        </Button>
      )}
      {canInvite && <Button onPress={() => setSeeking('member')}>{t('curate.affiliations.invite')}</Button>}
    </Choices>
  );
  return (
    <Page {...header} footer={footer}>
      <Listing
        source={curated.affiliations(organization.id)}
        empty={{
          icon: 'link-variant',
          title: t('curate.affiliations.empty'),
          message: t('curate.affiliations.consent'),
        }}
      >
        {(affiliations) =>
          affiliations.map((affiliation) => (
            <AffiliationCard
              key={affiliation.federation.id + affiliation.member.id}
              organizationId={organization.id}
              affiliation={affiliation}
            />
          ))
        }
      </Listing>
      <ProposalSheet organization={organization} role={seeking} onClose={() => setSeeking(null)} />
    </Page>
  );
}

export default adminScreen('curate.menu.affiliations.title', Affiliations);
