import { playerChange, rosterEntryChange } from '@ultimate-tracker/rules/records';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components';
import { FormPage, useSchemaForm } from '../../../components/form';
import { editedFields } from '../../../helpers/manageForms.helper';
import { useGoBack } from '../../../hooks/useGoBack';
import { useManageQuery } from '../../../hooks/useManageQuery';
import { saveRecord } from '../../../services/manage.api';
import { RemoveButton } from '../RemoveButton';
import { ForRoster } from './ForRoster';
import { ListingFields, PersonFields } from './playerFields';

// An imported player may have no gender on record, and needs none to get a number.
const schema = playerChange.extend(rosterEntryChange.shape);

/** `person` is null when the name and email are not this organizer's to change. */
function RosterPlayerForm({ team, listing, person }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema,
    defaultValues: { ...person, number: listing.number, captain: listing.captain },
    async save({ number, captain, ...details }) {
      const changes = person ? editedFields(person, details) : {};
      if (Object.keys(changes).length > 0) await saveRecord('players', person.id, changes);
      return saveRecord('roster-entries', listing.rosterEntryId, { number, captain });
    },
    done: t('common.saved'),
    onSaved: goBack,
  });

  return (
    <FormPage title={listing.name} subtitle={team.name} form={form}>
      {person ? (
        <PersonFields form={form} claimed={Boolean(person.userId)} />
      ) : (
        <Callout icon="lock-outline">{t('manage.player.notYours')}</Callout>
      )}
      <ListingFields form={form} />
      <RemoveButton
        kind="roster-entries"
        id={listing.rosterEntryId}
        name={listing.name}
        form={form}
        onRemoved={goBack}
      />
    </FormPage>
  );
}

export default function EditRosterPlayerScreen({ route }) {
  const { t } = useTranslation();
  const { playerId } = route.params;
  const query = useManageQuery('editablePlayer', playerId);
  return (
    <ForRoster title={t('manage.roster.title')} queries={[query]}>
      {({ team, roster }, person) => {
        const listing = roster.find(({ canonicalId }) => canonicalId === playerId);
        return listing && <RosterPlayerForm team={team} listing={listing} person={person} />;
      }}
    </ForRoster>
  );
}
