import { createClient } from './client.js';

// A `server` here is anything with `url` and `codeFor(phone)`.

let phonesMade = 0;
export const newPhone = () => `+919${String((phonesMade += 1)).padStart(9, '0')}`;

/** Gives a client with `user`, `companyId`, `accessToken` and `refreshToken`. */
export async function signIn(server, { phone = newPhone(), ...details } = {}) {
  const visitor = createClient(server.url);
  await visitor.post('/auth/otp/request', { phone });
  const code = await server.codeFor(phone);
  const session = await visitor.post('/auth/otp/verify', { phone, code, ...details });
  return createClient(server.url, { ...session, companyId: session.user.companyId });
}

export const signUpDirector = (server, companyName = 'Sample Mills') =>
  signIn(server, { name: 'Sample Director', companyName });

export async function join(server, inviter, role, details) {
  const phone = newPhone();
  const { code } = await inviter.post('/invites', { phone, role });
  return signIn(server, { phone, inviteCode: code, ...details });
}

export const addTransporter = (server, director, companyName) =>
  join(server, director, 'transporter', { name: 'Sample Owner', companyName });

export async function addStaff(
  server,
  director,
  { canSeePrices = false, name = 'Sample Staff' } = {},
) {
  const staff = await join(server, director, 'staff', { name });
  if (canSeePrices) staff.user = await director.patch(`/team/${staff.user.id}`, { canSeePrices });
  return staff;
}

/** A transporter's colleague without price access. */
export async function addDispatcher(server, founder) {
  const phone = newPhone();
  const invitation = { phone, role: 'transporter', canSeePrices: false };
  const { code } = await founder.post('/invites', invitation);
  return signIn(server, { phone, inviteCode: code, name: 'Sample Dispatcher' });
}

/** Links a transporter that already has an account to another shipper. */
export async function link(director, transporter) {
  const { code } = await director.post('/invites', {
    phone: transporter.user.phone,
    role: 'transporter',
  });
  await transporter.post('/invites/accept', { code });
}
