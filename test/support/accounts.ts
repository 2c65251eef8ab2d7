import { buyerTag } from '#core/access/buyerTag.ts';
import {
  entitlementContract,
  notificationContracts,
  redeemReceiptContract,
} from '#core/api/purchases.ts';
import {
  emailSignInContract,
  providerSignInContract,
  sendSignInMailContract,
  signInNonceContract,
} from '#core/api/signIn.ts';
import type { DevServer } from '#dev/server.ts';
import { readSignInMail } from '#dev/stand-ins/readSignInMail.ts';
import type { TestServer } from './testServer.ts';

export async function latestSignInMail({ accountServices }: Pick<DevServer, 'accountServices'>) {
  const [mail] = (await accountServices.mailbox()).mails;
  const { link, code } = readSignInMail(mail);
  return { ...mail, link, linkSecret: link.split('#')[1], code: code.replace(' ', '') };
}

export async function requestSignInMail(server: TestServer, { token }, email: string) {
  const { status } = await server.call(sendSignInMailContract, { token, body: { email } });
  if (status !== 200) throw new Error(`Asking for the mail gave ${status}`);
  return latestSignInMail(server);
}

export async function signInByEmail(server: TestServer, { token }, email: string) {
  const { code } = await requestSignInMail(server, { token }, email);
  return (await server.call(emailSignInContract, { token, body: { code } })).body;
}

/** The body that a phone sends once the provider's sheet has closed. */
export async function providerProof(
  server: TestServer,
  { token },
  provider,
  email: string,
  claims = {},
) {
  const { appleId, googleId } = server.accountServices;
  if (provider === 'google') {
    return { provider, ...(await (await googleId()).signIn(email, claims)) };
  }
  const { nonce } = (await server.call(signInNonceContract, { token, body: {} })).body;
  return { provider, ...(await (await appleId()).signIn(email, nonce, claims)) };
}

export async function signInByProvider(
  server: TestServer,
  { token },
  provider,
  email: string,
  claims = {},
) {
  const body = await providerProof(server, { token }, provider, email, claims);
  return (await server.call(providerSignInContract, { token, body })).body;
}

export async function entitlementOf(server: TestServer, { token }) {
  return (await server.call(entitlementContract, { token })).body;
}

/** Either store's stand-in behind the same few calls, so that one test can run against both. */
export async function testShop(
  server: TestServer,
  store: 'apple' | 'google',
  environment = 'Production',
) {
  const isApple = store === 'apple';
  const vendor = await server.accountServices[isApple ? 'appStore' : 'googlePlay']();
  const sales = isApple ? vendor.shops[environment] : vendor;

  async function sell({ uid }, plan = 'monthly', details = {}) {
    const id = await sales.sell(plan, { buyer: isApple ? uid : buyerTag(uid), ...details });
    return { id, receipt: isApple ? await sales.receiptOf(id) : id };
  }

  async function redeem({ token }, receipt: string, claim = 'asked') {
    const { body } = await server.call(redeemReceiptContract, {
      token,
      body: { store, token: receipt, claim },
    });
    return body.verdict ?? body.code;
  }

  const newsOf = async (id: string) =>
    isApple ? { body: await sales.notificationAbout(id, 'DID_RENEW') } : sales.pushAbout(id);
  const deliver = async (news) => (await server.call(notificationContracts[store], news)).status;

  return {
    vendor,
    sales,
    sell,
    redeem,
    newsOf,
    deliver,
    async subscribe(account, plan = 'monthly') {
      const sale = await sell(account, plan);
      await redeem(account, sale.receipt);
      return sale;
    },
    async announce(id: string, event: string) {
      await sales.befall(id, event);
      await deliver(await newsOf(id));
    },
  };
}
