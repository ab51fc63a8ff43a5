import * as SCREEN from '@ultimate-tracker/rules/screenNames';

export const NOTICE_KINDS = {
  assignment: { icon: 'scoreboard-outline', title: 'notices.assignment', screen: SCREEN.Console },
  spirit_due: { icon: 'handshake-outline', title: 'notices.spiritDue', screen: SCREEN.SpiritForm },
  needs_review: { icon: 'alert-outline', title: 'notices.needsReview', screen: SCREEN.Game },
  inbox: { icon: 'inbox-outline', title: 'notices.inbox', screen: SCREEN.Inbox },
};
