import { ensureMayLeave } from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { hasActiveQuote } from '#domain/quoting.js';
import { dayOf } from '#domain/time.js';
import { formatPhone } from '#domain/formatPhone.js';
import { findRecord } from '../db/records.js';
import {
  findLeftQuotes,
  findLinksToShippers,
  findNumberUnderWay,
  forgetPhone,
} from './closing.sql.js';
import { findTeam } from './companies.sql.js';
import { thenRevokeUnbacked } from './invites.js';
import { dismiss } from './team.js';

const endingOf = (phone) => `…${phone.slice(-4)}`;

/** Someone who never gave a name goes by their number. */
const withoutPhone = (name, { phone }) => name.replace(formatPhone(phone), endingOf(phone));

/** Its records stay, since they are the other side's too. Its shippers can no longer invite it. */
async function closeCompany(context, lastMember) {
  const { unit, tx, now } = context;
  const company = await findRecord(tx, 'companies', lastMember.companyId);
  const number = await findNumberUnderWay(tx, company, dayOf(now));
  ensure(!number, 'work_under_way', { params: { number } });
  unit.change('companies', company, { name: withoutPhone(company.name, lastMember) });
  const audit = { action: 'company.closed', subject: company.name };
  unit.change('companies', company, { closedAt: now }, audit);
  for (const link of await findLinksToShippers(tx, company.id)) {
    const companyId = link.shipperCompanyId;
    unit.change('transporter_links', link, { status: 'blocked' }, { ...audit, companyId });
    unit.companyChanged('transporters', companyId);
  }
}

/** The company closes with its last member. Until then a head must hand over first. */
export async function closeAccount(context) {
  const { unit, tx, viewer, now } = context;
  const team = await findTeam(tx, viewer.companyId);
  const member = found(team.find(({ id }) => id === viewer.id));
  if (team.length === 1) await closeCompany(context, member);
  else ensureMayLeave(member, team);

  const { phone } = member;
  const spellings = [phone, formatPhone(phone)];
  await forgetPhone(tx, member, { spellings, ending: endingOf(phone), now });
  unit.change('users', member, { name: withoutPhone(member.name, member), phone: null });
  await dismiss(context, member, 'user.left');
}

function withdrawLeftQuote({ tender, viewer }) {
  const seat = tender.seats.get(viewer.companyId);
  if (hasActiveQuote(seat)) tender.changeQuote(seat, { status: 'withdrawn' }, 'quote.withdrawn');
}

/** A closed transporter's quotes on requests never awarded leave their rankings, one by one. */
export async function closeInParts(command) {
  const { app, viewer } = command;
  await thenRevokeUnbacked(command);
  for (const { requestId } of await findLeftQuotes(app.db, viewer.companyId)) {
    await app.write({ app, viewer, requestId, action: { run: withdrawLeftQuote } });
  }
  return {};
}
