import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { PushData } from '@kennel/domain/notifications/views';
import { groupBy } from 'es-toolkit';
import { listenOnLoopback } from './listen.ts';

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_MESSAGE_BYTES = 4096;

type Reply = [status: number, body: object];

interface Message {
  to: string;
  data: PushData;
}

function createState() {
  return {
    /** Each applies to one send request, in order. */
    faults: [] as ('unavailable' | 'hang')[],
    /** Keyed by token; each applies once. `NotReady` omits the receipt. */
    ticketErrors: new Map<string, string>(),
    receiptErrors: new Map<string, string>(),
    /** The tokens of another project, which the access token cannot push to. */
    foreignTokens: new Set<string>(),
    batchSizes: [] as number[],
    acceptedMessages: [] as Message[],
    authorization: undefined as string | undefined,
  };
}

function takeError(errors: Map<string, string>, token: string) {
  const error = errors.get(token);
  errors.delete(token);
  return error;
}

function createRefusal(status: number, code: string, details?: object): Reply {
  return [status, { errors: [{ code, message: code, details }] }];
}

function createErrorResult(token: string, error: string) {
  return { status: 'error', message: `${error}: ${token}`, details: { error } };
}

/** A loopback server that responds as Expo's push API is documented to. A receipt id is its token. */
export async function startExpoPushServer() {
  const state = createState();

  function createTicket(message: Message) {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const error = isTooBig ? 'MessageTooBig' : takeError(state.ticketErrors, message.to);
    if (error) return createErrorResult(message.to, error);
    state.acceptedMessages.push(message);
    return { status: 'ok', id: message.to };
  }

  function handleSend(messages: Message[]): Reply | null {
    const fault = state.faults.shift();
    if (fault) return fault === 'hang' ? null : createRefusal(503, 'UNAVAILABLE');
    if (messages.length > MAX_MESSAGES_PER_REQUEST) {
      return createRefusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    }
    const tokensByProject = groupBy(
      messages.map(({ to }) => to),
      (token) => (state.foreignTokens.has(token) ? '@other/app' : '@club/kennel-log'),
    );
    if (Object.keys(tokensByProject).length > 1) {
      return createRefusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
    }
    if ('@other/app' in tokensByProject) return createRefusal(403, 'UNAUTHORIZED');
    state.batchSizes.push(messages.length);
    return [200, { data: messages.map(createTicket) }];
  }

  function handleReceipts({ ids }: { ids: string[] }): Reply {
    const receipts = ids.flatMap((id) => {
      const error = takeError(state.receiptErrors, id);
      if (error === 'NotReady') return [];
      return [[id, error ? createErrorResult(id, error) : { status: 'ok' }]];
    });
    return [200, { data: Object.fromEntries(receipts) }];
  }

  async function handleRequest(request: IncomingMessage) {
    state.authorization = request.headers.authorization;
    const isGzipped = request.headers['content-encoding'] === 'gzip';
    const body = await json(isGzipped ? request.pipe(createGunzip()) : request);
    return request.url === '/--/api/v2/push/send'
      ? handleSend(body as Message[])
      : handleReceipts(body as { ids: string[] });
  }

  const server = createServer(async (request, response) => {
    // Reading the body rejects when a test cuts the connection.
    const reply = await handleRequest(request).catch(() => void response.destroy());
    if (reply) response.writeHead(reply[0]).end(JSON.stringify(reply[1]));
  });

  return Object.assign(state, {
    origin: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    resetState: () => void Object.assign(state, createState()),
    stop: () => server.close().closeAllConnections(),
  });
}
