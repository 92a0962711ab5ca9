/** The ids of this request's invitees that its shipper has blocked. */
export async function findBlockedIds(tx, { request, seats }) {
  const links = await tx.query(
    `select transporter_company_id from transporter_links
     where shipper_company_id = $1 and transporter_company_id = any($2::uuid[]) and status = 'blocked'`,
    [request.companyId, [...seats.keys()]],
  );
  return new Set(links.map(({ transporterCompanyId }) => transporterCompanyId));
}
