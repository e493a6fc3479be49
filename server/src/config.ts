import { envSchema } from 'env-schema';

interface DatabaseConfig {
  DATABASE_URL: string;
}

export interface ServerConfig extends DatabaseConfig {
  /** The web OAuth client id, which is the audience of the app's ID tokens. */
  GOOGLE_CLIENT_ID: string;
  HOST: string;
  PORT: number;
  /** The addresses or CIDR ranges, separated by commas, whose `X-Forwarded-For` header is used. */
  TRUSTED_PROXIES: string;
  /** Per client address. Mobile carriers put many users behind one address. */
  RATE_LIMIT_PER_MINUTE: number;
  LOG_LEVEL: string;
}

type Environment = Record<string, string | undefined>;

const REQUIRED_TEXT = { type: 'string', pattern: '\\S' };

const SERVER_VARIABLES = {
  DATABASE_URL: REQUIRED_TEXT,
  GOOGLE_CLIENT_ID: { type: 'string', pattern: '^\\S+$' },
  HOST: { ...REQUIRED_TEXT, default: '0.0.0.0' },
  PORT: { type: 'integer', minimum: 0, maximum: 65_535, default: 8080 },
  // Behind NAT or a TCP load balancer every client has a private address, so none is trusted by default.
  TRUSTED_PROXIES: { type: 'string', default: 'loopback' },
  RATE_LIMIT_PER_MINUTE: { type: 'integer', minimum: 1, default: 120 },
  LOG_LEVEL: { enum: ['silent', 'error', 'warn', 'info'], default: 'info' },
};

/** Throws an error that names each variable that is missing or invalid. */
function parseVariables<Config>(
  properties: Record<keyof Config, object>,
  environment: Environment,
): Config {
  return envSchema<Config>({
    schema: { type: 'object', required: Object.keys(properties), properties },
    data: environment,
    env: false,
  });
}

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseVariables<ServerConfig>(SERVER_VARIABLES, environment);
}

export function parseDatabaseConfig(environment: Environment): DatabaseConfig {
  return parseVariables<DatabaseConfig>(
    { DATABASE_URL: REQUIRED_TEXT },
    environment,
  );
}
