export const NOTICE_KINDS = {
  assignment: { icon: 'scoreboard-outline', title: 'notices.assignment', screen: 'Console' },
  spirit_due: { icon: 'handshake-outline', title: 'notices.spiritDue', screen: 'SpiritForm' },
  needs_review: { icon: 'alert-outline', title: 'notices.needsReview', screen: 'Game' },
  inbox: { icon: 'inbox-outline', title: 'notices.inbox', screen: 'Inbox' },
};
