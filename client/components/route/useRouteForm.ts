import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { RouteEnd } from '@api/types.gen';
import { DEFAULT_CORRIDOR_KM, hasDistinctWaypoints, type Route } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';

interface RouteFormValues extends Omit<Route, 'origin' | 'destination'> {
  origin: RouteEnd | null;
  destination: RouteEnd | null;
}

export type RouteForm = UseFormReturn<RouteFormValues, unknown, Route>;

const EMPTY_VALUES: RouteFormValues = {
  origin: null,
  stops: [],
  destination: null,
  corridorKm: DEFAULT_CORRIDOR_KM,
  weekdays: [],
};

/** The form of a route search and of an alert. */
export function useRouteForm(initialRoute?: Route): RouteForm {
  const t = useTranslation();
  const routeEndSchema = z
    .custom<RouteEnd | null>()
    .pipe(z.custom<RouteEnd>(Boolean, t('search.form.townRequired')));
  const schema = z
    .object({
      origin: routeEndSchema,
      stops: z.array(z.custom<RouteEnd>()),
      destination: routeEndSchema,
      corridorKm: z.number(),
      weekdays: z.array(z.number()),
    })
    .refine(hasDistinctWaypoints, {
      path: ['destination'],
      error: t('errors.route_too_short'),
    });
  return useForm<RouteFormValues, unknown, Route>({
    resolver: zodResolver(schema),
    defaultValues: initialRoute ?? EMPTY_VALUES,
  });
}
