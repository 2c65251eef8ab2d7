import { z } from 'zod';
import { readCode, readEmail } from '#core/access/signIn.ts';
import { deleteAccount } from '#server/account/deleteAccount.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Services } from '#server/services.ts';
import { redeemDeletionCode, sendDeletionCode } from '#server/signIn/deletionCodes.ts';
import {
  askForCodePage,
  askForEmailPage,
  deletedPage,
  noAccountPage,
  PROBLEMS,
} from './deletionPages.ts';
import type { Html } from './html.ts';

// Deletion without the app: a code sent by mail proves that the address is the visitor's own.

export async function startDeletion(
  services: Services,
  form: URLSearchParams,
  ip: string,
): Promise<Html> {
  const typed = form.get('email') ?? '';
  const email = readEmail(typed);
  if (!email) return askForEmailPage(services.settings, typed, PROBLEMS.email);

  return askForCodePage(await sendDeletionCode(services, { email, ip }));
}

export async function confirmDeletion(services: Services, form: URLSearchParams): Promise<Html> {
  const requestId = z.uuid().safeParse(form.get('requestId')).data;
  if (!requestId) return askForEmailPage(services.settings);

  const code = readCode(form.get('code') ?? '');
  if (!code) return askForCodePage(requestId, PROBLEMS.code);

  let uids: string[];
  try {
    uids = await redeemDeletionCode(services, { requestId, code });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code === 'wrong_code') return askForCodePage(requestId, PROBLEMS.code);
    return askForEmailPage(services.settings, '', PROBLEMS.expired);
  }

  for (const uid of uids) await deleteAccount(services, uid);
  return uids.length > 0 ? deletedPage() : noAccountPage();
}
