import type { HttpBindings } from '@hono/node-server';
import type { Caller, Services } from '../services.ts';

/** The context of routes that need no session. */
export interface PublicEnv {
  Bindings: HttpBindings;
  Variables: { services: Services };
}

/** The context of routes mounted after `requireSession`. */
export interface ApiEnv {
  Bindings: HttpBindings;
  Variables: { services: Services; caller: Caller };
}
