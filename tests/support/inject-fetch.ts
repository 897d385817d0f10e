/** A fetch that reaches the real routes without a socket. */
export function injectFetch(app) {
  return async (url, { method, headers, body }) => {
    const reply = await app.inject({
      method,
      url: url.replace(/^https?:\/\/[^/]+/, ''),
      headers,
      payload: body,
    });
    return new Response(reply.body, { status: reply.statusCode, headers: reply.headers });
  };
}

/** A socket that never connects, so that the till falls back on polling. */
export const silentSocket = () => ({ close() {}, send() {} });

export const errorReply = (status, code) =>
  Response.json({ error: { code, message: `Answered ${status}` } }, { status });
