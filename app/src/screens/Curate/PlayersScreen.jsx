import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { curated } from '../../services/curate.api';
import { LinkedNameIndex } from '../../components/NameIndex';
import { LinkRow } from '../History/parts/links';
import { adminScreen } from './parts/Editable';
import { playerRow } from './parts/PickSheet';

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
          <LinkRow
            key={player.playerId}
            to="EditPlayer"
            params={{ playerId: player.playerId }}
            {...playerRow(player)}
          />
        )}
      />
    </Page>
  );
}

export default adminScreen('curate.menu.players.title', Players);
