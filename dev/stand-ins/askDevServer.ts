import type { Http } from '#app/ports/Http.ts';

/** Reaches a vendor's stand-in through the phone's own network, so airplane mode cuts it off too. */
export async function askDevServer<Answer>(
  http: Http,
  path: string,
  body: object,
): Promise<Answer> {
  const response = await http.fetch(`${http.baseUrl}/dev/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`The dev server answered ${response.status}`);
  return (await response.json()) as Answer;
}
