// The HTML pages for people without an account: verification and report links.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { sha256Schema } from '@workmark/domain';
import { z } from 'zod';
import { renderErrorPage } from '../pages/renderErrorPage.js';
import { renderLinkPage } from '../pages/renderLinkPage.js';
import { renderVerifyPage } from '../pages/renderVerifyPage.js';
import { logError } from '../plugins/errorHandling.js';
import { createBinaryResponse } from './schemas.js';
import { sendBlob, setFileName } from './transfers.js';

const { resolve: resolveModulePath } = createRequire(import.meta.url);

const ASSETS = {
  'pages.css': { contentType: 'text/css', modulePath: '../pages/assets/pages.css' },
  'verify.js': { contentType: 'text/javascript', modulePath: '../pages/assets/verify.js' },
  'mark.svg': { contentType: 'image/svg+xml', modulePath: '../pages/assets/mark.svg' },
  'alexandria.woff2': {
    contentType: 'font/woff2',
    modulePath: '@fontsource-variable/alexandria/files/alexandria-latin-wght-normal.woff2',
  },
};

const SECURITY_HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    "base-uri 'none'",
    ...['script-src', 'style-src', 'font-src', 'img-src', 'form-action'].map((directive) => `${directive} 'self'`),
    // For the PDF that the link page embeds.
    ...['object-src', 'frame-src', 'frame-ancestors'].map((directive) => `${directive} 'self'`),
  ].join('; '),
  'x-robots-tag': 'noindex, nofollow',
};

// A link that is copied out of a sentence can bring the punctuation that follows it.
const tokenParamsSchema = z.object({ token: z.string().overwrite((text) => text.split(/[^\w-]/)[0]) });

export async function registerPageRoutes(app, { publicUrl }) {
  const { reportLinks, verification } = app.services;
  const basePath = new URL(publicUrl).pathname.replace(/\/$/, '');
  const config = { access: 'public', rateLimit: app.rateLimits.perAddress };
  const sendPage = (reply, page) => reply.type('text/html; charset=utf-8').send(page);

  app.addHook('onRequest', async (request, reply) => {
    reply.headers(SECURITY_HEADERS);
  });
  app.setErrorHandler((error, request, reply) => {
    const { statusCode } = logError(error, request);
    return sendPage(reply.code(statusCode), renderErrorPage(basePath, statusCode));
  });

  app.get('/verify', {
    config,
    schema: {
      summary: "Show the verification page, with the result for a file's hash",
      querystring: z.object({ sha256: sha256Schema.optional() }),
      response: createBinaryResponse('text/html'),
    },
    async handler({ query: { sha256 } }, reply) {
      const result = sha256 ? await verification.verifyHash(sha256) : null;
      return sendPage(reply, renderVerifyPage(basePath, { sha256, result }));
    },
  });

  app.get('/r/:token', {
    config,
    schema: {
      summary: "Show a report link's page",
      params: tokenParamsSchema,
      response: createBinaryResponse('text/html'),
    },
    async handler({ params: { token } }, reply) {
      return sendPage(reply, renderLinkPage(basePath, token, await reportLinks.getPageData(token)));
    },
  });

  app.get('/r/:token/pdf', {
    config,
    schema: {
      summary: "Download a report link's PDF",
      params: tokenParamsSchema,
      response: createBinaryResponse('application/pdf'),
    },
    async handler({ params }, reply) {
      const { report, blob } = await reportLinks.openPdf(params.token);
      return sendBlob(setFileName(reply, { type: 'inline', baseName: report.title, extension: 'pdf' }), blob);
    },
  });

  app.get('/r/:token/logo', {
    config,
    schema: {
      summary: "Download the logo of a report link's page",
      params: tokenParamsSchema,
      response: createBinaryResponse('image/*'),
    },
    handler: async ({ params }, reply) => sendBlob(reply, await reportLinks.openLogo(params.token)),
  });

  for (const [fileName, { contentType, modulePath }] of Object.entries(ASSETS)) {
    const bytes = await readFile(resolveModulePath(modulePath));
    app.get(`/assets/${fileName}`, {
      config: { access: 'public' },
      schema: { hide: true },
      handler: (request, reply) => reply.type(contentType).header('cache-control', 'public, max-age=3600').send(bytes),
    });
  }
}
