import { z } from 'zod';

const endpointUrlSchema = z.url({ protocol: /^https?$/ });
const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const configSchema = z.object({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(65_535)).default(8080),
  LOCATOR_URL: endpointUrlSchema.default('https://findtreatment.gov/locator/exportsAsJson/v2'),
  REGISTER_URL: endpointUrlSchema.default('https://npiregistry.cms.hhs.gov/api/'),
  /** Counted per client address, which a household or a mobile carrier's subscribers can share. */
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(300),
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  TRUST_PROXY: z
    .string()
    .transform((value) => value.split(',').map((address) => address.trim()))
    .pipe(z.array(addressSchema))
    .default([]),
});

type Config = z.infer<typeof configSchema>;

/** Reads the proxy's settings. Throws an error that names each invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid proxy configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
