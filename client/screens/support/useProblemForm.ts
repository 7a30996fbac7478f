import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { ProblemFormSchema } from '@api/schemas.gen';
import type { DisputeReason, DisputeTerms, ProblemForm } from '@api/types.gen';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';

interface ProblemFields {
  reason: DisputeReason;
  description: string;
  /** Euros as typed. Empty means no claim. */
  claimCents: string;
}

export function useProblemForm({
  reasons,
  maxClaimCents,
}: DisputeTerms): UseFormReturn<ProblemFields, unknown, ProblemForm> {
  const t = useTranslation();
  const { createTextField, createCentsField } = useFieldSchemas();
  return useForm<ProblemFields, unknown, ProblemForm>({
    defaultValues: { description: '', claimCents: '' },
    resolver: zodResolver(
      z.object({
        reason: z.enum(reasons, t('support.chooseOne')),
        description: createTextField(ProblemFormSchema.properties.description),
        claimCents: z
          .string()
          .transform((text) => text.trim() || '0')
          .pipe(createCentsField({ minimum: 0, maximum: maxClaimCents })),
      }),
    ),
  });
}
