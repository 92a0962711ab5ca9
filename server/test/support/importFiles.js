import { strToU8, zipSync } from 'fflate';

// Made-up lists, untidy in the ways that an office's are.

const NAMESPACE = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${NAMESPACE}/officeDocument/2006/relationships`;

const escaped = (text) => text.replace(/[&<]/g, (character) => `&#${character.charCodeAt(0)};`);

function cellOf(value, place) {
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  return `<c r="${place}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

const rowOf = (cells, number) =>
  `<row r="${number}">${cells.map((value, at) => cellOf(value, 'ABCDEFGH'[at] + number)).join('')}</row>`;

/** An Excel workbook. Each sheet is a list of rows, or the XML of its rows. */
export function workbookOf(sheets) {
  const entries = Object.entries(sheets);
  const each = (xmlOf) => entries.map(([name], at) => xmlOf(at + 1, name)).join('');
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${NAMESPACE}/package/2006/content-types"/>`,
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((id) => `<Relationship Id="s${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
  };
  entries.forEach(([, rows], at) => {
    const xml = Array.isArray(rows)
      ? rows.map((cells, row) => rowOf(cells, row + 1)).join('')
      : rows;
    parts[`xl/worksheets/sheet${at + 1}.xml`] =
      `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  );
}

/** Two are added, in Gurugram and Indore. Row 7 could be in either Aurangabad. */
export const CONSIGNEES_CSV = Buffer.from(
  [
    '\ufeffSample Mills: buyers;;',
    ';;',
    'Party;City;PIN Code',
    '"Sample Stores; Unit 2";Gurgaon;122001',
    'नमूना स्टोर;इंदौर;',
    ';;',
    'Sample Bricks;Aurangabad;',
    '',
  ].join('\r\n'),
);

/** Two are invited, both for the group North. Row 7's number is a digit short. */
export const TRANSPORTERS_XLSX = workbookOf({
  Sheet1: [
    ['Sample Mills: our transporters'],
    [],
    ['Transport Name', 'Mob. No.', 'Group'],
    ['Sample Cargo', 9811100021, 'North'],
    [],
    ['नमूना रोडवेज़', '098111 00022', 'north'],
    ['Sample Freight', '98111 0002', 'West'],
  ],
});

export function fileForm(content) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'list');
  return form;
}

export const importFile = (client, kind, content, { preview = false, headers } = {}) =>
  client.post(`/imports/${kind}${preview ? '?preview=true' : ''}`, fileForm(content), headers);
