export const summaryOf = (shop, date, by = shop.admin) =>
  by.get(`/reports/daily?storeId=${shop.storeId}&date=${date}`);

/** Every record behind a total, fetched in small pages so that paging is tested too. */
export async function recordsBehind(client, query, limit = 7) {
  const records = [];
  let cursor;
  do {
    const search = Object.entries({ ...query, limit, cursor }).filter(([, value]) => value !== undefined);
    const page = await client.send(
      'GET',
      `/reports/daily/records?${new URLSearchParams(search as string[][])}`,
    );
    if (page.error) throw new Error(`${JSON.stringify(query)}: ${page.error.message}`);
    records.push(...page.data);
    cursor = page.nextCursor;
  } while (cursor);
  return records;
}
