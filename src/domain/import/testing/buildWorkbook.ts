import { strToU8, zipSync } from 'fflate';

/** A string is a shared string. `format` is a number format's code. */
export type WorkbookCell = string | number | null | { value: number; format: string };

const NAMESPACE = 'http://schemas.openxmlformats.org';
const FIRST_CUSTOM_FORMAT_ID = 164;

function escapeXml(text: string): string {
  return text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Builds an XLSX file from rows by sheet name. `overrides` replaces or adds entries by path. */
export function buildWorkbook(
  rowsBySheet: Record<string, WorkbookCell[][]>,
  overrides: Record<string, string> = {},
): Uint8Array {
  const strings: string[] = [];
  const formats: string[] = [];

  function buildCell(cell: WorkbookCell, address: string): string {
    if (cell === null) return '';
    if (typeof cell === 'string') return `<c r="${address}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
    if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
    if (!formats.includes(cell.format)) formats.push(cell.format);
    return `<c r="${address}" s="${formats.indexOf(cell.format) + 1}"><v>${cell.value}</v></c>`;
  }

  function buildRow(cells: WorkbookCell[], rowIndex: number): string {
    const xml = cells.map((cell, index) => buildCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${xml.join('')}</row>`;
  }

  const names = Object.keys(rowsBySheet);
  const sheetEntries = Object.values(rowsBySheet).map((rows, index) => [
    `xl/worksheets/sheet${index}.xml`,
    `<worksheet><sheetData>${rows.map(buildRow).join('')}</sheetData></worksheet>`,
  ]);
  const sheets = names.map((name, index) => `<sheet name="${escapeXml(name)}" r:id="r${index}"/>`);
  const relationships = names.map(
    (_, index) => `<Relationship Id="r${index}" Type="${NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const formatCodes = formats.map(
    (code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escapeXml(code)}"/>`,
  );
  const styles = formats.map((_, index) => `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}"/>`);
  const entries: Record<string, string> = {
    ...Object.fromEntries(sheetEntries),
    'xl/workbook.xml': `<workbook><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${strings.map((text) => `<si><t>${escapeXml(text)}</t></si>`).join('')}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts>${formatCodes.join('')}</numFmts><cellXfs><xf numFmtId="0"/>${styles.join('')}</cellXfs></styleSheet>`,
    ...overrides,
  };
  return zipSync(Object.fromEntries(Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)])));
}
