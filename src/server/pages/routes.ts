import { createHash } from 'node:crypto';
import helmet from '@fastify/helmet';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { LINK_PATHS } from '#core/links.ts';
import { refuse } from '#server/http/errors.ts';
import type { Services } from '#server/services.ts';
import { askForEmailPage, problemPage, PROBLEMS } from './deletionPages.ts';
import type { Html } from './html.ts';
import { PAGE_PATHS, STYLE } from './layout.ts';
import { privacyPage } from './privacyPage.ts';
import { signInPage } from './signInPage.ts';
import { termsPage } from './termsPage.ts';
import { confirmDeletion, startDeletion } from './webDeletion.ts';

const MAX_FORM_BYTES = 4096;

function contentPolicy() {
  const css = STYLE.markup.replace(/<\/?style>/g, '');
  return {
    defaultSrc: ["'none'"],
    styleSrc: [`'sha256-${createHash('sha256').update(css).digest('base64')}'`],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  };
}

function show(reply: FastifyReply, { markup }: Html): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(markup);
}

/** The public web pages, in a scope of their own: they take forms, and answer errors with a page. */
export async function pageRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { settings } = services;
  const fixedPages = {
    [PAGE_PATHS.privacy]: privacyPage(settings),
    [PAGE_PATHS.terms]: termsPage(settings),
    [PAGE_PATHS.deletion]: askForEmailPage(settings),
    // A browser that reopens its tab asks for a form's address without the form.
    [PAGE_PATHS.deletionCode]: askForEmailPage(settings),
    [`/${LINK_PATHS.signIn}`]: signInPage(),
  };
  const forms = {
    [PAGE_PATHS.deletion]: startDeletion,
    [PAGE_PATHS.deletionCode]: confirmDeletion,
  };

  await app.register(async (pages) => {
    await pages.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: contentPolicy() },
      // Sent for the whole server, by `requireHttps`.
      strictTransportSecurity: false,
    });

    pages.removeAllContentTypeParsers();
    pages.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string', bodyLimit: MAX_FORM_BYTES },
      (_request, text, done) => done(null, text),
    );
    pages.setErrorHandler<FastifyError>((error, _request, reply) => {
      const { code } = refuse(reply, error);
      return show(reply, problemPage(code === 'rate_limited' ? PROBLEMS.tooOften : PROBLEMS.other));
    });

    for (const [path, fixedPage] of Object.entries(fixedPages)) {
      pages.get(path, (_request, reply) => show(reply, fixedPage));
    }
    for (const [path, submit] of Object.entries(forms)) {
      pages.post<{ Body?: string }>(path, async ({ body, ip }, reply) =>
        show(reply, await submit(services, new URLSearchParams(body), ip)),
      );
    }
  });
}
