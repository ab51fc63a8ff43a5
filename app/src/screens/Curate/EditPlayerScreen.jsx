import { playerInput } from '@ultimate-tracker/rules/records';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { FormPage, SwitchField, TextField, useSchemaForm } from '../../components/form';
import { useGoBack } from '../../hooks/useGoBack';
import { changePlayer, curated } from '../../services/curate.api';
import { Editable } from './parts/Editable';
import { MergeSection } from './parts/merges';

const nameChange = playerInput.pick({ name: true, hidden: true });

function PlayerForm({ player, title }) {
  const { t } = useTranslation();
  const { id, name, hidden } = player;
  const form = useSchemaForm({
    schema: nameChange,
    defaultValues: { name, hidden },
    save: (values) => changePlayer(id, values),
    done: t('common.saved'),
    onSaved: useGoBack(),
  });
  return (
    <FormPage title={title} subtitle={name} form={form}>
      <TextField form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      <SwitchField
        form={form}
        name="hidden"
        label={t('curate.player.hidden')}
        hint={t('curate.player.hiddenHint')}
      />
      <MergeSection kind="player" subject={player} />
      <RowGroup>
        <ListRow
          icon="call-split"
          title={t('curate.split.title')}
          subtitle={t('curate.split.hint')}
          to={SCREEN.Split}
          params={{ playerId: id }}
        />
      </RowGroup>
    </FormPage>
  );
}

export default function EditPlayerScreen({ route }) {
  const { t } = useTranslation();
  const title = t('curate.player.edit');
  return (
    <Editable source={curated.player(route.params.playerId)} title={title}>
      {(player) => <PlayerForm player={player} title={title} />}
    </Editable>
  );
}
