/** Chooses an option of a picker field that is still empty. */
export async function pick(phone, label, option) {
  await phone.tap(`${label}: Choose`);
  await phone.tap(option);
}

/** Fills what a new request needs beside its route, consignee and product, and invites everyone. */
export async function fillTheRest(phone, { invitesAll = true } = {}) {
  await phone.type('Weight', '10 MT');
  await pick(phone, 'Truck type', '22 ft open');
  await phone.tap('Tomorrow');
  await phone.tap('In 2 h');
  if (invitesAll) await phone.tap(/^Choose all/);
}

export async function takeStep(phone, name) {
  await phone.tap('More actions');
  await phone.tap(name);
}
