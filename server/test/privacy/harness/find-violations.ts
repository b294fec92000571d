import { partition } from 'es-toolkit';
import type { Marker } from '../scenario/markers.ts';
import type { Role } from '../scenario/roles.ts';
import type { Scenario } from '../scenario/scenario.ts';
import type { Exchange } from './call-routes.ts';
import type { RowChange } from './rollback-database.ts';
import { UNUSED_ID } from './route-case.ts';

function formatRequest({ request: { method, path, query, body } }: Exchange) {
  return `${method} ${path} ${JSON.stringify({ ...query, ...body })}`;
}

/** A value that the request supplied is not disclosed by being repeated. */
function listDisclosed(markers: Marker[], exchange: Exchange) {
  const requestText = formatRequest(exchange);
  const responseText = JSON.stringify(exchange.response.headers) + exchange.response.text;
  return markers.filter(({ text }) => responseText.includes(text) && !requestText.includes(text));
}

export function findLeaks({ markers }: Scenario, role: Role, exchanges: Exchange[]) {
  const forbiddenMarkers = markers.listForbidden(role);
  return exchanges.flatMap((exchange) =>
    listDisclosed(forbiddenMarkers, exchange).map(
      ({ label }) => `${formatRequest(exchange)} returned "${label}"`,
    ),
  );
}

export function findUnseenMarkers({ markers }: Scenario, role: Role, exchanges: Exchange[]) {
  const allowedMarkers = markers.listAllowed(role);
  const seenMarkers = new Set(
    exchanges.flatMap((exchange) => listDisclosed(allowedMarkers, exchange)),
  );
  return allowedMarkers.filter((marker) => !seenMarkers.has(marker)).map(({ label }) => label);
}

/**
 * A row that names another user or one of their records may change only if it also names the
 * caller's, and the case lists its table under `links`. No new row may hold a forbidden marker.
 */
export function findForbiddenWrites(
  { markers, targets }: Scenario,
  role: Role,
  exchanges: Exchange[],
) {
  const forbiddenMarkers = markers.listForbidden(role);
  const [ownTargets, otherTargets] = partition(targets, ({ holder }) => holder === role);
  const ownIds = [...ownTargets.map(({ id }) => id), UNUSED_ID];

  function isAllowed({ operation, table, row }: RowChange, { routeCase }: Exchange) {
    if (operation === 'inserted' && forbiddenMarkers.some(({ text }) => row.includes(text)))
      return false;
    if (!otherTargets.some(({ id }) => row.includes(id))) return true;
    return ownIds.some((id) => row.includes(id)) && routeCase.links?.[table]?.includes(role);
  }

  return exchanges.flatMap((exchange) =>
    exchange.changes
      .filter((change) => !isAllowed(change, exchange))
      .map(({ operation, table }) => `${formatRequest(exchange)} ${operation} a row of ${table}`),
  );
}

/** Finds the requests whose response changes when the id of a hidden record becomes an unused id. */
export function findExistenceLeaks(
  { markers, targets }: Scenario,
  role: Role,
  exchanges: Exchange[],
) {
  const forbiddenTexts = markers.listForbidden(role).map(({ text }) => text);
  const hiddenIds = targets.map(({ id }) => id).filter((id) => forbiddenTexts.includes(id));
  const formatResponse = ({ response }: Exchange) => `${response.status} ${response.text}`;
  const responses = new Map(
    exchanges.map((exchange) => [formatRequest(exchange), formatResponse(exchange)]),
  );

  return exchanges.flatMap((exchange) => {
    const { method, path } = exchange.request;
    const request = formatRequest(exchange);
    return hiddenIds.flatMap((id) => {
      // An unused id creates the record, which a taken id cannot do.
      const namesNewRecord = path.includes(id)
        ? method === 'PUT' && path.endsWith(id)
        : exchange.routeCase.createsBodyIds;
      if (!request.includes(id) || namesNewRecord) return [];
      const expected = responses.get(request.replaceAll(id, UNUSED_ID));
      const actual = formatResponse(exchange);
      return actual === expected ? [] : `${request} returned ${actual}, not ${expected}`;
    });
  });
}
