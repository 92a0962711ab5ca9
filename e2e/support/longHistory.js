const copies = (table, idColumn, changes) => `
  insert into ${table} select copy.* from ${table} original, generate_series(1, $2::int) n,
    jsonb_populate_record(original, jsonb_build_object(${changes})) copy
  where original.${idColumn} = $1 order by n`;

const REQUEST_ID = `md5('request' || n || $1::uuid)::uuid`;
const CHILD = `'id', gen_random_uuid(), 'request_id', ${REQUEST_ID}`;

/** Repeats a closed request with its invitations and quotes, faster than the API could make them. */
export function repeatRequest(db, request, times) {
  const statements = [
    copies('requests', 'id', `'id', ${REQUEST_ID}, 'number', original.number + n`),
    copies('invitations', 'request_id', `${CHILD}, 'seq', original.seq + n * 1000`),
    copies('quotes', 'request_id', CHILD),
  ];
  return db.transaction(async (tx) => {
    for (const statement of statements) await tx.query(statement, [request.id, times]);
  });
}

/** The element that scrolls the list in which `row` is. */
export const scrollerOf = (row) =>
  row.evaluateHandle((element) => {
    let list = element;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return list;
  });
