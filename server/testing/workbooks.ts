import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const escaped = (text) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');

/** A number with a format, such as 00000, or the id of one that is built in. A `Date` needs none. */
export const formatted = (value, format) => ({ value, format });

/** A cell as its XML has it, for errors, formulas and shared texts. */
export const raw = (type, xml) => ({ type, xml });

const letters = (column) =>
  (column >= 26 ? letters(Math.floor(column / 26) - 1) : '') +
  String.fromCharCode(65 + (column % 26));

const zipped = (parts) =>
  Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), {
      level: 1,
    }),
  );

/** `edits` change or add parts, by name. */
export function edited(file, edits) {
  const parts = Object.fromEntries(
    Object.entries(unzipSync(file)).map(([name, bytes]) => [name, strFromU8(bytes)]),
  );
  for (const [name, edit] of Object.entries(edits)) parts[name] = edit(parts[name]);
  return zipped(parts);
}

/** A small xlsx file. `sheets` are rows by name. */
export function workbook(sheets) {
  const formats = [];
  function cell(given, address) {
    if (given === null) return '';
    if (typeof given === 'string')
      return `<c r="${address}" t="inlineStr"><is><t>${escaped(given)}</t></is></c>`;
    if (typeof given === 'number') return `<c r="${address}"><v>${given}</v></c>`;
    if (given.xml) return `<c r="${address}" t="${given.type}">${given.xml}</c>`;
    const { value, format } =
      given instanceof Date ? formatted(given / 86_400_000 + 25_569, 'dd/mm/yyyy') : given;
    if (!formats.includes(format)) formats.push(format);
    return `<c r="${address}" s="${formats.indexOf(format) + 1}"><v>${value}</v></c>`;
  }
  const row = (cells, index) =>
    `<row r="${index + 1}">${cells.map((each, column) => cell(each, letters(column) + (index + 1))).join('')}</row>`;
  const names = Object.keys(sheets);
  const list = (items, each) => items.map(each).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="r"><sheets>${list(names, (name, id) => `<sheet name="${name}" state="${name === 'Hidden' ? 'hidden' : 'visible'}" r:id="s${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${list(
      [
        ...names.map((_, id) => ['worksheet', `s${id}`, `worksheets/sheet${id}.xml`]),
        ['styles', 'styles', 'styles.xml'],
      ],
      ([type, id, target]) =>
        `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
    )}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, id) => [
        `xl/worksheets/sheet${id}.xml`,
        `<worksheet><sheetData>${list(sheets[name], row)}</sheetData></worksheet>`,
      ]),
    ),
    'xl/styles.xml': `<styleSheet><numFmts>${list(formats, (format, id) => (typeof format === 'number' ? '' : `<numFmt numFmtId="${164 + id}" formatCode="${escaped(format)}"/>`))}</numFmts><cellXfs><xf numFmtId="0"/>${list(formats, (format, id) => `<xf numFmtId="${typeof format === 'number' ? format : 164 + id}"/>`)}</cellXfs></styleSheet>`,
  };
  return zipped(parts);
}
