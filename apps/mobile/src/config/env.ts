import { z } from 'zod';

const envSchema = z.object({
  apiUrl: z.url({ protocol: /^https$/ }),
  googleWebClientId: z.string().min(1),
  googleIosClientId: z.string().min(1),
});

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
export const env = envSchema.parse({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});
