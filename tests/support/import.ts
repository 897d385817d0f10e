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
      `<worksheet><sheetData>${each(rows, rowXml)}</sheetData></worksheet>`,
    ]),
  );
  parts['xl/workbook.xml'] =
    `<workbook><sheets>${each(sheets, (_, at) => `<sheet r:id="r${at}"/>`)}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] =
    `<Relationships>${each(sheets, (_, at) => `<Relationship Id="r${at}" Target="worksheets/sheet${at}.xml"/>`)}</Relationships>`;
  parts['xl/sharedStrings.xml'] = `<sst>${each(texts, (text) => `<si><t>${escaped(text)}</t></si>`)}</sst>`;
  const codes = each(formats, (code, at) => `<numFmt numFmtId="${164 + at}" formatCode="${escaped(code)}"/>`);
  const styles = each(formats, (_, at) => `<xf numFmtId="${164 + at}"/>`);
  parts['xl/styles.xml'] =
    `<styleSheet><numFmts>${codes}</numFmts><cellXfs><xf numFmtId="0"/>${styles}</cellXfs></styleSheet>`;
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}
