import { ROUTE_CASES } from '../routes/all-routes.ts';
import type { Role } from '../scenario/roles.ts';
import type { Scenario } from '../scenario/scenario.ts';
import { type ApiRequest, expandRequests } from './expand-requests.ts';
import { openRollbackDatabase, type RowChange } from './rollback-database.ts';
import type { RouteCase } from './route-case.ts';
import { type ApiResponse, createSender } from './send-request.ts';

export interface Exchange {
  route: string;
  routeCase: RouteCase;
  request: ApiRequest;
  response: ApiResponse;
  changes: RowChange[];
}

function listCalls(scenario: Scenario, role: Role) {
  return Object.entries(ROUTE_CASES).flatMap(([route, cases]) =>
    [cases].flat().flatMap((routeCase) =>
      expandRequests(scenario, role, route, routeCase).map((request) => ({
        route,
        routeCase,
        request,
      })),
    ),
  );
}

/** Sends every request of every route as `role`, each against the untouched scenario. */
export async function callEveryRoute(
  scenario: Scenario,
  role: Role,
  isSelected: (request: ApiRequest) => boolean = () => true,
) {
  const { api } = scenario;
  const sendRequest = await createSender(scenario, role);
  const database = await openRollbackDatabase(api.databaseUrl);
  api.services.db = database.db;
  try {
    const exchanges: Exchange[] = [];
    for (const call of listCalls(scenario, role).filter(({ request }) => isSelected(request))) {
      const send = () => sendRequest(call.request, call.routeCase);
      const { response, changes } =
        call.request.method === 'GET' && !call.routeCase.opensTransaction
          ? { response: await send(), changes: [] }
          : await database.runAndRollBack(async () => ({
              response: await send(),
              changes: await database.listChanges(),
            }));
      exchanges.push({ ...call, response, changes });
    }
    return exchanges;
  } finally {
    api.services.db = api.db;
    await database.close();
    await api.db.deleteFrom('rateLimits').execute();
  }
}
