import { type ReactNode, useState } from 'react';

import { AlertSchema } from '@api/schemas.gen';
import type { RouteEnd } from '@api/types.gen';
import { toRouteEnd } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import { Chip } from '../Chip';
import { PlaceSearch } from '../place/PlaceSearch';
import { Row } from '../Stack';

interface StopFieldsProps {
  stops: RouteEnd[];
  onChange: (stops: RouteEnd[]) => void;
}

/** The towns that a route goes through, in driving order. */
export function StopFields({ stops, onChange }: StopFieldsProps): ReactNode {
  const t = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  return (
    <Row wrap gap="sm" style={{ rowGap: 0 }}>
      {stops.map(({ label }, index) => (
        <Chip
          key={`${index}/${label}`}
          isSelected
          icon="x"
          label={t('search.via', { towns: label })}
          accessibilityLabel={t('search.form.removeStop', { town: label })}
          onPress={() => onChange(stops.filter((_, otherIndex) => otherIndex !== index))}
        />
      ))}
      {stops.length < AlertSchema.properties.stops.maxItems && (
        <Chip icon="plus" label={t('search.form.addStop')} onPress={() => setIsSearchOpen(true)} />
      )}
      {isSearchOpen && (
        <PlaceSearch
          townsOnly
          title={t('search.form.addStop')}
          onClose={() => setIsSearchOpen(false)}
          onSelect={(place) => onChange([...stops, toRouteEnd(place)])}
        />
      )}
    </Row>
  );
}
