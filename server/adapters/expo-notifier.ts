import { PUSH_CHANNEL_ID, type PushData } from '@kennel/domain/notifications/views';
import { type } from 'arktype';
import { groupBy } from 'es-toolkit';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { RateLimiterMemory, RateLimiterQueue } from 'rate-limiter-flexible';
import { Agent, type Dispatcher } from 'undici';
import type { Notifier, Push, PushOutcome } from '../src/ports.ts';

const PUSHES_PER_SECOND = 600;
// Keeps a message under Expo's 4,096 bytes at 6 bytes per escaped character.
const MAX_BODY_CHARACTERS = 500;
const RETRYABLE: PushOutcome = { status: 'retryable' };

const mixedProjectsErrorSchema = type({
  code: "'PUSH_TOO_MANY_EXPERIENCE_IDS'",
  details: 'Record<string, string[]>',
});

interface ExpoOptions {
  /** Required when the Expo project has enhanced push security. */
  accessToken?: string;
  /** Receives the requests instead of Expo's own host. */
  origin?: string;
  timeoutMs?: number;
}

function toMessage({ pushToken, title, body, event, path, notificationId }: Push): ExpoPushMessage {
  return {
    to: pushToken,
    title,
    body: Array.from(body).slice(0, MAX_BODY_CHARACTERS).join(''),
    data: { notificationId, event, path } satisfies PushData,
    channelId: PUSH_CHANNEL_ID,
    sound: 'default',
    // Android delays a push of normal priority while the phone sleeps.
    priority: 'high',
  };
}

function toErrorOutcome({ details }: ExpoPushErrorReceipt): PushOutcome {
  switch (details?.error) {
    case 'DeviceNotRegistered':
      return { status: 'unregistered' };
    case 'MessageRateExceeded':
    case 'ExpoError':
    case 'ProviderError':
      return RETRYABLE;
    default:
      // The error's message quotes the token, so only its code is reported.
      return { status: 'failed', reason: details?.error ?? 'Unknown' };
  }
}

/** The SDK waits 300 s by default, and reads its address once per process. */
function createDispatcher({ origin, timeoutMs = 30_000 }: ExpoOptions): Dispatcher {
  const agent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  if (!origin) return agent;
  return agent.compose(
    (dispatch) => (request, handler) => dispatch({ ...request, origin }, handler),
  );
}

export function createExpoNotifier(options: ExpoOptions): Notifier {
  const expo = new Expo({ accessToken: options.accessToken, httpAgent: createDispatcher(options) });
  const rateLimiter = new RateLimiterQueue(
    new RateLimiterMemory({ points: PUSHES_PER_SECOND, duration: 1 }),
  );

  async function sendRequest(pushes: Push[]): Promise<PushOutcome[]> {
    await rateLimiter.removeTokens(pushes.length);
    const tickets = await expo.sendPushNotificationsAsync(pushes.map(toMessage));
    return tickets.map((ticket) =>
      ticket.status === 'ok' ? { status: 'pending', receiptId: ticket.id } : toErrorOutcome(ticket),
    );
  }

  /** One project's failure leaves the outcomes of the others intact. */
  async function sendPerProject(pushes: Push[], tokenLists: string[][]): Promise<PushOutcome[]> {
    const pushesByProject = groupBy(pushes, ({ pushToken }) =>
      tokenLists.findIndex((tokens) => tokens.includes(pushToken)),
    );
    const outcomes = new Map<Push, PushOutcome | undefined>();
    for (const projectPushes of Object.values(pushesByProject)) {
      const projectOutcomes = await sendRequest(projectPushes).catch(() => []);
      projectPushes.forEach((push, index) => outcomes.set(push, projectOutcomes[index]));
    }
    return pushes.map((push) => outcomes.get(push) ?? RETRYABLE);
  }

  return {
    async sendPushes(pushes) {
      if (pushes.length === 0) return [];
      try {
        return await sendRequest(pushes);
      } catch (error) {
        // Expo refuses a whole request whose tokens belong to several projects.
        if (!mixedProjectsErrorSchema.allows(error)) throw error;
        return sendPerProject(pushes, Object.values(error.details));
      }
    },

    async getReceipts(receiptIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds);
      return receiptIds.map((receiptId) => {
        const receipt = receipts[receiptId];
        if (!receipt) return { status: 'pending', receiptId };
        return receipt.status === 'ok' ? { status: 'delivered' } : toErrorOutcome(receipt);
      });
    },
  };
}
