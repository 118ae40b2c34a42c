import {createPrivateKey, X509Certificate} from 'node:crypto';
import type {KeyObject} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {number, object, string, ValidationError} from 'yup';
import type {InferType} from 'yup';

const appleIdentifierSchema = string()
  .required()
  .matches(/^[A-Z0-9]{10}$/, '${path} must be 10 uppercase letters and digits');

const integerSchema = number()
  .typeError('${path} must be a number')
  .integer()
  .min(0);

const variablesSchema = object({
  DATABASE_URL: string()
    .required()
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  HOST: string().required().default('127.0.0.1'),
  PORT: integerSchema.max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: integerSchema.required(),
  LOG_LEVEL: string().oneOf(['info', 'warn', 'error']).default('info'),
  SUPPORT_EMAIL: string()
    .required()
    .matches(/^[\w.+-]+@[\w.-]+$/, '${path} must be an email address'),
  APPLE_BUNDLE_ID: string().required().default('app.circlet.ios'),
  APPLE_PRO_PRODUCT_ID: string().required().default('app.circlet.ios.pro'),
  APPLE_APP_ID: integerSchema.required(),
  APPLE_TEAM_ID: appleIdentifierSchema,
  APPLE_ROOT_CERTIFICATE_FILE: string().required(),
  APPLE_SIGN_IN_KEY_ID: appleIdentifierSchema,
  APPLE_SIGN_IN_KEY_FILE: string().required(),
  APNS_KEY_ID: appleIdentifierSchema,
  APNS_KEY_FILE: string().required(),
});

type Variables = InferType<typeof variablesSchema>;

export interface Config extends Variables {
  appleRootCertificate: X509Certificate;
  appleSignInKey: KeyObject;
  apnsKey: KeyObject;
}

function validateVariables(environment: NodeJS.ProcessEnv): Variables {
  try {
    return variablesSchema.validateSync(
      {...environment},
      {abortEarly: false, stripUnknown: true},
    );
  } catch (error) {
    // A ValidationError holds the whole environment, secrets included.
    throw error instanceof ValidationError
      ? new Error(error.errors.join('; '))
      : error;
  }
}

function parseFile<Content>(
  variables: Variables,
  name: keyof Variables & `${string}_FILE`,
  parse: (data: Buffer) => Content,
): Content {
  try {
    return parse(readFileSync(variables[name]));
  } catch (error) {
    throw new Error(`${name} is not usable: ${(error as Error).message}`);
  }
}

/** Throws an error that names the missing or invalid variables. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = validateVariables(environment);
  return {
    ...variables,
    appleRootCertificate: parseFile(
      variables,
      'APPLE_ROOT_CERTIFICATE_FILE',
      data => new X509Certificate(data),
    ),
    appleSignInKey: parseFile(
      variables,
      'APPLE_SIGN_IN_KEY_FILE',
      createPrivateKey,
    ),
    apnsKey: parseFile(variables, 'APNS_KEY_FILE', createPrivateKey),
  };
}
