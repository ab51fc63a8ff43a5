import { ListRow, Medal, RowGroup } from '../../components';

export const AwardRows = ({ awards, onPress }) => (
  <RowGroup>
    {awards.map((award) => (
      <ListRow
        key={award.id}
        title={award.playerName}
        subtitle={[award.title, award.teamName].filter(Boolean).join(' · ')}
        left={<Medal medal={award.medal} size={32} />}
        onPress={() => onPress(award)}
      />
    ))}
  </RowGroup>
);
