/** Calls the API as a browser would, keeping the cookies that it is sent. */
export function visitor(baseUrl: string, fixedHeaders: Record<string, string> = {}) {
  const cookies = new Map<string, string>();
  return async (path: string, body?: object, headers: Record<string, string> = {}) => {
    const response = await fetch(baseUrl + path, {
      method: body ? 'POST' : 'GET',
      body: JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        Cookie: [...cookies.values()].join('; '),
        ...fixedHeaders,
        ...headers,
      },
    });
    const setCookies = response.headers.getSetCookie();
    for (const cookie of setCookies) cookies.set(cookie.replace(/=.*/, ''), cookie.replace(/;.*/, ''));
    return {
      status: response.status,
      headers: response.headers,
      setCookies,
      body: JSON.parse(await response.text()),
    };
  };
}

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });
