import type { FastifyInstance } from 'fastify';
import { APP_ID } from '#core/access/products.ts';
import { LINK_PATHS } from '#core/links.ts';
import type { Settings } from '#server/settings.ts';

/** The two files by which iOS and Android let the app open this server's sign-in links. */
export function appLinkRoutes(app: FastifyInstance, settings: Settings): void {
  app.get('/.well-known/apple-app-site-association', () => ({
    applinks: {
      details: [
        {
          appIDs: [`${settings.APPLE_TEAM_ID}.${APP_ID}`],
          components: [{ '/': `/${LINK_PATHS.signIn}` }],
        },
      ],
    },
  }));

  app.get('/.well-known/assetlinks.json', () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: settings.ANDROID_CERT_SHA256,
      },
    },
  ]);
}
