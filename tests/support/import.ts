import { strToU8, zipSync } from 'fflate';

/** Posts a file, given as text or bytes, and gives the whole reply. */
export function sendImport(shop, file, query = {}, headers = {}) {
  const search = new URLSearchParams({ storeId: shop.storeId, ...query });
  return shop.admin.send('POST', `/products/import?${search}`, Buffer.from(file), {
    'content-type': 'application/octet-stream',
    ...headers,
  });
}

export async function importFile(shop, file, query = {}) {
  const { data, error } = await sendImport(shop, file, query);
  if (error) throw Object.assign(new Error(error.message), { code: error.code });
  return data;
}

/** Every product by name, with its category's name and its level in the first store, and without ids. */
export async function catalogueOf(shop) {
  const categories = await shop.admin.get('/categories');
  const products = [];
  for (const { id } of await shop.admin.get('/products?limit=1000')) {
    const {
      id: _id,
      businessId: _business,
      updatedAt: _at,
      categoryId,
      levels,
      ...product
    } = await shop.admin.get(`/products/${id}`);
    const category = categories.find((one) => one.id === categoryId)?.name;
    products.push({
      ...product,
      category,
      stock: levels.find((level) => level.storeId === shop.storeId)?.quantity,
    });
  }
  return products;
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const NAMESPACES = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${LINKS}"`;

const escaped = (text) => text.replace(/[&<"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** An xlsx file laid out as Excel does it. A cell is text, a number, `{ value, format }` or `{ error }`. */
export function workbook(...sheets) {
  const [texts, formats] = [[], []];
  function cellXml(cell, address) {
    if (cell === null) return '';
    if (typeof cell === 'string') return `<c r="${address}" t="s"><v>${texts.push(cell) - 1}</v></c>`;
    if (cell.error) return `<c r="${address}" t="e"><f>1/0</f><v>${cell.error}</v></c>`;
    return `<c r="${address}" s="${cell.format ? formats.push(cell.format) : 0}"><v>${cell.value ?? cell}</v></c>`;
  }
  const rowXml = (cells, index) =>
    cells.length === 0
      ? ''
      : `<row r="${index + 1}">${cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (index + 1))).join('')}</row>`;
  const each = (items, xml) => items.map(xml).join('');
  const parts = Object.fromEntries(
    sheets.map((rows, index) => [
      `xl/worksheets/sheet${index}.xml`,
      `<worksheet ${NAMESPACES}><sheetData>${each(rows, rowXml)}</sheetData></worksheet>`,
    ]),
  );
  parts['xl/workbook.xml'] =
    `<workbook ${NAMESPACES}><sheets>${each(sheets, (_, at) => `<sheet name="Sheet${at}" sheetId="${at + 1}" r:id="r${at}"/>`)}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] =
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each(sheets, (_, at) => `<Relationship Id="r${at}" Type="${LINKS}/worksheet" Target="worksheets/sheet${at}.xml"/>`)}<Relationship Id="texts" Type="${LINKS}/sharedStrings" Target="sharedStrings.xml"/><Relationship Id="styles" Type="${LINKS}/styles" Target="styles.xml"/></Relationships>`;
  parts['xl/sharedStrings.xml'] =
    `<sst ${NAMESPACES}>${each(texts, (text) => `<si><t>${escaped(text)}</t></si>`)}</sst>`;
  parts['_rels/.rels'] =
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships"><Relationship Id="book" Type="${LINKS}/officeDocument" Target="xl/workbook.xml"/></Relationships>`;
  parts['[Content_Types].xml'] = `<Types xmlns="${SCHEMAS}/package/2006/content-types"/>`;
  const codes = each(formats, (code, at) => `<numFmt numFmtId="${164 + at}" formatCode="${escaped(code)}"/>`);
  const styles = each(formats, (_, at) => `<xf numFmtId="${164 + at}"/>`);
  parts['xl/styles.xml'] =
    `<styleSheet ${NAMESPACES}><numFmts>${codes}</numFmts><cellXfs><xf numFmtId="0"/>${styles}</cellXfs></styleSheet>`;
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}
