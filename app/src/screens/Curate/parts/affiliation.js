/** Whether an affiliation lacks only this organization's consent. */
export const awaitsUs = ({ federation, status }, organizationId) =>
  status === (federation.id === organizationId ? 'awaiting_federation' : 'awaiting_member');
