import { ApiError, isRefusal } from '#app/data/api/ApiError.ts';
import type { SignInProblem } from './copy.ts';

/** `whenRefused` is what the server's plain "no" means for the proof that was sent. */
export function problemOf(error: unknown, whenRefused: SignInProblem): SignInProblem {
  if (!(error instanceof ApiError)) return 'refused';
  if (isRefusal(error, 'sign_in_refused')) return whenRefused;
  if (isRefusal(error, 'wrong_code')) return 'wrongCode';
  if (isRefusal(error, 'rate_limited')) return 'tooManyTries';
  if (isRefusal(error, 'upgrade_required')) return 'upgradeNeeded';
  if (isRefusal(error, 'already_signed_in')) return 'otherAccount';
  return error.reason === 'refused' ? 'refused' : 'unreachable';
}
