import { i18n } from '../../i18n';
import { findCity, getCityName } from './cities';

/** How far from the buyer's city a list reaches. The API expresses `all` by omitting `city`. */
export const SCOPES = ['city', 'nearby', 'delivery_state', 'all'];

const resolveScope = (cityId, scope) => (cityId ? scope : 'all');

export const getScopeParams = (cityId, scope) =>
  resolveScope(cityId, scope) === 'all' ? {} : { city: cityId, scope };

/** The scopes to offer at the end of a list, the most useful first. */
export const getWiderScopes = (cityId, scope) =>
  ({
    city: ['delivery_state', 'nearby'],
    nearby: ['delivery_state', 'all'],
    delivery_state: ['all'],
    all: [],
  })[resolveScope(cityId, scope)];

/** Translates `key` with the `city` and `state` names of `cityId`. */
export const translateForCity = (key, cityId, values) =>
  i18n.t(key, {
    city: getCityName(cityId),
    state: i18n.t(`enums.state.${findCity(cityId)?.stateCode}`),
    ...values,
  });

/** "Marble in Pune", "Marble near Pune" or "Marble across India". */
export const formatScopedTitle = (subject, cityId, scope) =>
  translateForCity(`city.titleIn.${resolveScope(cityId, scope)}`, cityId, {
    subject,
  });
