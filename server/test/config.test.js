import { describe, expect, it } from 'vitest';
import { loadConfig } from '../src/index.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://workmark@database.example/workmark',
  SMTP_URL: 'smtps://user:password@mail.example',
  MAIL_FROM: 'Workmark <no-reply@workmark.example>',
  AUTH_SECRET: 'a'.repeat(32),
  PUBLIC_URL: 'https://workmark.example/',
  STORAGE_DIRECTORY: '/var/lib/workmark',
};

const S3_VARIABLES = {
  S3_ENDPOINT: 'https://s3.example',
  S3_BUCKET: 'workmark',
  S3_ACCESS_KEY_ID: 'key',
  S3_SECRET_ACCESS_KEY: 'secret',
};

describe('loadConfig', () => {
  it('defaults to loopback, disk storage and no trusted proxy', () => {
    expect(loadConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', trustProxy: false, storage: { type: 'disk' } });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(loadConfig(ENVIRONMENT).publicUrl).toBe('https://workmark.example');
  });

  it('selects S3 when S3_ENDPOINT is set', () => {
    expect(loadConfig({ ...ENVIRONMENT, ...S3_VARIABLES }).storage).toMatchObject({ type: 's3', bucket: 'workmark' });
  });

  it('requires S3_BUCKET when S3_ENDPOINT is set', () => {
    expect(() => loadConfig({ ...ENVIRONMENT, ...S3_VARIABLES, S3_BUCKET: '' })).toThrow('S3_BUCKET: is required');
  });

  it.each([
    ['AUTH_SECRET', 'short'],
    ['DATABASE_URL', 'mysql://database.example'],
    ['PORT', 'http'],
    ['PUBLIC_URL', 'workmark.example'],
    ['SMTP_URL', 'https://mail.example'],
    ['TRUST_PROXY', 'true'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
  });

  it('splits TRUST_PROXY into addresses and ranges', () => {
    const { trustProxy } = loadConfig({ ...ENVIRONMENT, TRUST_PROXY: '10.0.0.0/8, ::1' });

    expect(trustProxy).toEqual(['10.0.0.0/8', '::1']);
  });
});
