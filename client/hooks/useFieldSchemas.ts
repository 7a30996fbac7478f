import { createFieldSchemas, type FieldSchemas } from '@/lib/field-schemas';
import { useFormatters } from './useFormatters';
import { useTranslation } from './useTranslation';

export function useFieldSchemas(): FieldSchemas {
  return createFieldSchemas(useTranslation(), useFormatters());
}
