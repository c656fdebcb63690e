import {z} from 'zod'

const whole = (least: number, preset: number) =>
  z.coerce.number().int().min(least).default(preset)

const httpUrl = z
  .url({protocol: /^https?$/})
  .regex(/^[^?#]+$/, 'must have no query or fragment')
  .transform(url => url.replace(/\/+$/, ''))

const LOOPBACK = ['127.0.0.1', '::1', 'localhost']

const schema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(8787),
    PUBLIC_URL: httpUrl.optional(),
    TRUSTED_PROXIES: whole(0, 0),
    MEDIA_DIR: z.string().default('media'),
    MEDIA_QUOTA_MB: whole(1, 10_240),
    UPLOADS_PER_HOUR: whole(1, 60),
    LOOKUPS_PER_MINUTE: whole(1, 240),
    S3_ENDPOINT: httpUrl.optional(),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY: z.string().optional(),
    S3_SECRET_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
  })
  .superRefine((settings, context) => {
    const need = (name: keyof typeof settings, when: string) => {
      if (!settings[name])
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `needed ${when}`,
        })
    }
    // Posts cannot be edited, so a wrong image address would stay wrong for good.
    if (!LOOPBACK.includes(settings.HOST) || settings.TRUSTED_PROXIES > 0)
      need('PUBLIC_URL', 'when other machines reach this server')
    const s3 = [
      'S3_ENDPOINT',
      'S3_BUCKET',
      'S3_ACCESS_KEY',
      'S3_SECRET_KEY',
    ] as const
    if (s3.some(name => settings[name]))
      for (const name of s3) need(name, 'with the other S3 settings')
  })

export type Settings = z.infer<typeof schema>

/** Throws a message that names each bad setting. An empty variable counts as unset. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ])
  const {data, error} = schema.safeParse(Object.fromEntries(given))
  if (data) return data
  throw new Error(
    error.issues
      .map(({path, message}) => `${path.join()}: ${message}`)
      .join('\n'),
  )
}
