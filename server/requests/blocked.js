import { findBlockedIds } from './detail.sql.js';

// Blocking leaves an invitation and its quote standing, or Staff could remove a bid. But asking
// everyone again is a new invitation, and a blocked transporter gets none.

export async function leaveOutBlocked({ tx }, tender) {
  const blockedIds = await findBlockedIds(tx, tender);
  for (const [id, seat] of tender.seats) {
    const isLeftOut = blockedIds.has(id);
    if (isLeftOut !== seat.invitation.isLeftOut) tender.changeInvitation(seat, { isLeftOut });
  }
}

/** Invites again those who were left out, have been unblocked, and are named now. */
export async function letBackIn({ tx, input: { invitedIds = [] } }, tender) {
  const leftOut = invitedIds.filter((id) => tender.seats.get(id)?.invitation.isLeftOut);
  if (leftOut.length === 0) return;
  const blockedIds = await findBlockedIds(tx, tender);
  for (const id of leftOut.filter((one) => !blockedIds.has(one))) {
    const seat = tender.seats.get(id);
    tender.changeInvitation(seat, { isLeftOut: false }, 'invitation.sent');
    tender.tell(seat, 'invited');
  }
}
