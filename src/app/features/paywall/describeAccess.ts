import type { Access } from '#core/access/access.ts';
import { dayAt } from '#core/time/day.ts';
import { formatFullDate } from '#core/time/format.ts';
import { copy } from './copy.ts';

function renewalOf({ plan, expiresAt, willRenew }: Access, zone: string): string | undefined {
  if (plan === null || expiresAt === null) return undefined;
  const describe = willRenew ? copy.renews : copy.ends;
  return describe(copy.planNames[plan], formatFullDate(dayAt(Date.parse(expiresAt), zone)));
}

export function describeAccess(access: Access, zone: string): { label: string; detail?: string } {
  switch (access.status) {
    case 'pro':
      return { label: copy.active.title, detail: renewalOf(access, zone) };
    case 'trial':
      return { label: copy.trialLeft(access.trialDaysLeft), detail: copy.afterTrial };
    case 'ended':
      return {
        label:
          access.plan === null || access.payment === 'pending' ? copy.trialEnded : copy.proEnded,
        detail: copy.staysFree,
      };
    case 'unconfirmed':
      return { label: copy.unconfirmed.title, detail: copy.unconfirmed.message };
  }
}
