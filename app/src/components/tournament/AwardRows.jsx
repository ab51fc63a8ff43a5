import { ListRow, Medal, RowGroup } from '..';

export const AwardRows = ({ awards, linkOf }) => (
  <RowGroup>
    {awards.map((award) => (
      <ListRow
        key={award.id}
        title={award.playerName}
        subtitle={[award.title, award.teamName].filter(Boolean).join(' · ')}
        left={<Medal medal={award.medal} size={32} />}
        {...linkOf(award)}
      />
    ))}
  </RowGroup>
);
