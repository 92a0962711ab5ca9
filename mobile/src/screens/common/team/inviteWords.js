import { isTransporter } from '#domain/access.js';

/** The sentences' key. A transporter's `transporter` invitation is for a colleague. */
export const inviteWords = (user, role) =>
  `team.invite.${isTransporter(user) ? 'colleague' : role}`;
