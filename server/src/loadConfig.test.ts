import {generateKeyPairSync} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createAppStoreSigner} from '../test/support/createAppStoreSigner';
import {loadConfig} from './loadConfig';

const directory = mkdtempSync(join(tmpdir(), 'circlet-config-'));
const keyPath = join(directory, 'key.p8');
const certificatePath = join(directory, 'root.cer');

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/circlet',
  TRUSTED_PROXY_COUNT: '1',
  SUPPORT_EMAIL: 'help@circlet.example',
  APPLE_APP_ID: '1234',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_ROOT_CERTIFICATE_FILE: certificatePath,
  APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
  APPLE_SIGN_IN_KEY_FILE: keyPath,
  APNS_KEY_ID: 'KEY1234567',
  APNS_KEY_FILE: keyPath,
};

beforeAll(() => {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  writeFileSync(keyPath, privateKey.export({type: 'pkcs8', format: 'pem'}));
  writeFileSync(certificatePath, createAppStoreSigner().rootCertificate);
});

afterAll(() => rmSync(directory, {recursive: true}));

it('applies the defaults', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    APPLE_BUNDLE_ID: 'app.circlet.ios',
  });
});

it.each(Object.keys(ENVIRONMENT))(
  'names %s among the missing variables',
  name => {
    expect(() => loadConfig({})).toThrow(`${name} is a required field`);
  },
);

it.each([
  ['PORT', 'http'],
  ['DATABASE_URL', 'mysql://127.0.0.1/circlet'],
  ['SUPPORT_EMAIL', '<b>@circlet.example'],
  ['APNS_KEY_FILE', join(directory, 'missing.p8')],
  ['APPLE_SIGN_IN_KEY_FILE', certificatePath],
  ['APPLE_ROOT_CERTIFICATE_FILE', keyPath],
])('refuses an invalid %s', (name, value) => {
  expect(() => loadConfig({...ENVIRONMENT, [name]: value})).toThrow(name);
});
