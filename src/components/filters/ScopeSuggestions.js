import { getWiderScopes, translateForCity } from '../../features/city/scope';
import { useCityId } from '../../features/city/useCityId';
import { ListGroup, ListRow } from '../common';

const SCOPE_ICONS = {
  nearby: 'map-marker-radius-outline',
  delivery_state: 'truck-outline',
  all: 'earth',
};

/** Offers to widen a list beyond its current `scope`. */
export const ScopeSuggestions = ({ scope, onChange }) => {
  const cityId = useCityId();
  const widerScopes = getWiderScopes(cityId, scope);
  if (widerScopes.length === 0) {
    return null;
  }

  return (
    <ListGroup>
      {widerScopes.map(widerScope => (
        <ListRow
          key={widerScope}
          icon={SCOPE_ICONS[widerScope]}
          title={translateForCity(`city.widen.${widerScope}`, cityId)}
          subtitle={translateForCity(
            `city.widen.${widerScope}Subtitle`,
            cityId,
          )}
          onPress={() => onChange(widerScope)}
        />
      ))}
    </ListGroup>
  );
};
