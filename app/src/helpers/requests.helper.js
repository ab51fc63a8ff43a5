const WORDS = {
  claim: ({ ownProfile }) => ({ context: ownProfile ? 'merging' : undefined }),
  merge: ({ keep, merge }) => ({ kept: keep.name, merged: merge.name }),
  team: ({ organization }) => ({ organization: organization.name }),
  tournament: ({ organization, brings }, t) => ({
    organization: organization.name,
    teams: t('curate.inbox.teams', { count: brings.teams }),
    players: t('curate.inbox.players', { count: brings.players }),
  }),
  affiliation: ({ federation, member }) => ({ federation: federation.name, member: member.name }),
  entry: ({ entry }) => ({ ...entry, context: entry.place ? 'placed' : undefined }),
};

/** Who asks for what, and what a yes would change. */
export function describeRequest(request, t) {
  const { kind, asker, subject } = request;
  const values = {
    who: asker ?? t('curate.audit.someone'),
    subject: subject?.name ?? t('curate.audit.removedRecord'),
    ...WORDS[kind](request, t),
  };
  return {
    title: t(`curate.inbox.kinds.${kind}.title`, values),
    effect: t(`curate.inbox.kinds.${kind}.effect`, values),
  };
}
