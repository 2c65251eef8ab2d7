import { deleteAccountContract } from '#core/api/account.ts';
import type { Api } from '#server/http/api.ts';
import type { Services } from '#server/services.ts';
import { deleteAccount } from './deleteAccount.ts';

export function accountRoutes(api: Api, services: Services): void {
  api.serve(deleteAccountContract, async ({ caller }) => {
    await deleteAccount(services, caller.uid);
    return {};
  });
}
