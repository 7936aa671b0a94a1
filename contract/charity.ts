import { z } from 'zod';

export const charityRecord = z.object({
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  emergencyNumber: z.string(),
  accountDeletionUrl: z.string(),
  termsUrl: z.string(),
  privacyUrl: z.string(),
  categories: z.array(z.string()),
  callingCode: z.string().optional(),
  logo: z.string().optional(),
  logoId: z.string().optional(),
  categoryDetails: z
    .object({})
    .catchall(
      z.object({
        picture: z.string().optional(),
        name: z.object({}).catchall(z.string()).optional(),
      }),
    )
    .optional(),
  benefits: z.object({ en: z.array(z.string()) }).catchall(z.array(z.string())),
});
export type Charity = z.infer<typeof charityRecord>;
