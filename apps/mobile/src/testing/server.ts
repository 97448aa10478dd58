interface Call {
  path: string;
  headers: Record<string, string>;
  body: unknown;
  signal?: AbortSignal | null;
}

export const refusal = (status: number, code: string, message = 'No.') =>
  Response.json({ error: { code, message } }, { status });

/** Answers these paths in the server's place, with a response or a body. Every other path is offline. */
export function serve(routes: Record<string, (call: Call) => unknown>): Call[] {
  const calls: Call[] = [];
  globalThis.fetch = async (url, { headers, body, signal } = {}) => {
    const path = (url as string).replace(/^.*?\/api\//, '');
    const call = {
      path,
      headers: headers as Call['headers'],
      body: body && (JSON.parse(body as string) as unknown),
      signal,
    };
    calls.push(call);
    const route = routes[path];
    if (!route) throw new TypeError('Network request failed');
    const reply = await route(call);
    return reply instanceof Response ? reply : Response.json(reply);
  };
  return calls;
}
