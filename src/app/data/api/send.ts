import type { Http } from '#app/ports/Http.ts';
import {
  API_VERSION,
  API_VERSION_HEADER,
  type BodyOf,
  type Contract,
  type ResponseOf,
} from '#core/api/contract.ts';
import { isRefusalCode, refusalSchema } from '#core/api/refusals.ts';
import { SECOND_MS } from '#core/time/day.ts';
import { ApiError } from './ApiError.ts';

export const TIMEOUT_MS = 20 * SECOND_MS;

const TOO_MANY_REQUESTS = 429;
const FIRST_SERVER_ERROR = 500;

interface Answer {
  ok: boolean;
  status: number;
  text: string;
}

/** The timeout covers the body too: a connection can stall after the headers. */
async function ask(http: Http, path: string, init: RequestInit): Promise<Answer> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await http.fetch(http.baseUrl + path, { ...init, signal: timeout.signal });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch {
    throw new ApiError(timeout.signal.aborted ? 'busy' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}

function jsonOf({ text }: Answer): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Only our own code counts as a refusal: a proxy's bare 401 or 410 says nothing about the account. */
function errorOf(answer: Answer): ApiError {
  const { status } = answer;
  const refusal = refusalSchema.safeParse(jsonOf(answer)).data;
  const code = refusal && isRefusalCode(refusal.code) ? refusal.code : null;

  if (status === TOO_MANY_REQUESTS || status >= FIRST_SERVER_ERROR) {
    return new ApiError('busy', code, status);
  }
  return new ApiError(refusal ? 'refused' : 'unreadable', code, status);
}

/** One request, with the given token and no retry. */
export async function send<C extends Contract>(
  http: Http,
  contract: C,
  body: BodyOf<C>,
  token?: string,
): Promise<ResponseOf<C>> {
  const headers: Record<string, string> = { [API_VERSION_HEADER]: String(API_VERSION) };
  const json = JSON.stringify(body) as string | undefined;
  if (token) headers.authorization = `Bearer ${token}`;
  if (json) headers['content-type'] = 'application/json';

  const answer = await ask(http, contract.path, { method: contract.method, headers, body: json });
  if (!answer.ok) throw errorOf(answer);

  const result = contract.response.safeParse(jsonOf(answer));
  if (!result.success) throw new ApiError('unreadable', null, answer.status);
  return result.data as ResponseOf<C>;
}
