const copies = (table, idColumn, changes) => `
  insert into ${table} select copy.* from ${table} original, generate_series(1, $2::int) n,
    jsonb_populate_record(original, jsonb_build_object(${changes})) copy
  where original.${idColumn} = $1 order by n`;

const copied = (id) => `md5(n::text || ${id})::uuid`;
const REQUEST_ID = copied('$1::uuid');
const CHILD = `'id', gen_random_uuid(), 'request_id', ${REQUEST_ID}`;

/** Repeats a request with its invitations, quotes and awards, faster than the API could make them. */
export function repeatRequest(db, request, times) {
  const statements = [
    copies('requests', 'id', `'id', ${REQUEST_ID}, 'number', original.number + n`),
    copies('invitations', 'request_id', `${CHILD}, 'seq', original.seq + n * 1000`),
    copies('quotes', 'request_id', `'id', ${copied('original.id')}, 'request_id', ${REQUEST_ID}`),
    copies(
      'awards',
      'request_id',
      `${CHILD}, 'seq', original.seq + n * 1000, 'quote_id', ${copied('original.quote_id')}`,
    ),
  ];
  return db.transaction(async (tx) => {
    for (const statement of statements) await tx.query(statement, [request.id, times]);
  });
}
