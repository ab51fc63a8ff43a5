import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { ListRow, Page } from '../../components';
import { curated } from '../../services/curate.api';
import { LinkedNameIndex } from '../../components/NameIndex';
import { adminScreen } from './parts/Editable';
import { playerRow } from '../../components/PickSheet';

function Players({ organization, header }) {
  const { t } = useTranslation();
  return (
    <Page {...header}>
      <LinkedNameIndex
        sourceFor={(filters) => curated.players(organization.id, filters)}
        empty={{
          icon: 'account-outline',
          title: t('history.browse.noPlayers'),
          message: t('curate.player.emptyMessage'),
        }}
        renderRow={(player) => (
          <ListRow
            key={player.playerId}
            to={SCREEN.EditPlayer}
            params={{ playerId: player.playerId }}
            {...playerRow(player)}
          />
        )}
      />
    </Page>
  );
}

export default adminScreen('curate.menu.players.title', Players);
