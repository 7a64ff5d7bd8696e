import { expect } from '@playwright/test';
import { LIMITS } from '@workmark/domain';
import { buildMutation } from '@workmark/domain/test/factories.js';

/** Signs a user in without a browser, to arrange records and to act as a colleague on another device. */
export async function signInOverApi({ apiUrl, mailbox }, { email, name }) {
  const authHeaders = {};

  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: isJson ? { ...authHeaders, 'Content-Type': 'application/json' } : authHeaders,
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response;
  }

  async function request(method, path, body) {
    const response = await sendRequest(method, path, body);
    return response.status === 204 ? null : response.json();
  }

  async function downloadFile(path) {
    const response = await sendRequest('GET', path);
    return Buffer.from(await response.arrayBuffer());
  }

  /** @param {{ type: string, recordId: string, fields?: object }[]} changes */
  async function pushMutations(changes) {
    const updatedAt = new Date().toISOString();
    for (let index = 0; index < changes.length; index += LIMITS.pushMutationCount) {
      const batch = changes.slice(index, index + LIMITS.pushMutationCount);
      const mutations = batch.map((change) => buildMutation(change.type, { updatedAt, ...change }));
      const { results } = await request('POST', '/sync', { mutations });
      expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
    }
  }

  /** Returns the server's records of one type, such as 'photo'. */
  async function listRecords(type) {
    let page = await request('GET', '/sync');
    const changes = [...page.changes];
    while (page.hasMore) {
      page = await request('GET', `/sync?since=${encodeURIComponent(page.cursor)}`);
      changes.push(...page.changes);
    }
    return changes.filter((change) => change.type === type).map(({ record }) => record);
  }

  await request('POST', '/auth/code', { email });
  const { token, user } = await request('POST', '/auth/verify', { email, code: mailbox.getSignInCode(email) });
  authHeaders.Authorization = `Bearer ${token}`;
  if (name) await request('PATCH', '/me', { name });

  return { userId: user.id, email, request, downloadFile, pushMutations, listRecords };
}
