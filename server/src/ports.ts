import type { Readable } from 'node:stream';
import type { NotificationText } from '@kennel/domain/notifications/views';
import type { Coordinates, PlaceMatch } from '@kennel/domain/places/views';
import type { Weather } from '@kennel/domain/weather';
import type { NotificationContent } from './notification-content.ts';

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** One notification for one device. */
export type Push = NotificationContent &
  NotificationText & { notificationId: string; userId: string; pushToken: string };

export type PushOutcome =
  | { status: 'delivered' }
  /** Accepted by the push service, whose receipt gives the final outcome later. */
  | { status: 'pending'; receiptId: string }
  | { status: 'retryable' }
  /** The token no longer reaches a device. */
  | { status: 'unregistered' }
  /** Only the operator can fix the cause. */
  | { status: 'failed'; reason: string };

/** Each method resolves to one outcome per item, in order, or rejects so that the job is retried. */
export interface Notifier {
  sendPushes(pushes: Push[]): Promise<PushOutcome[]>;
  getReceipts(receiptIds: string[]): Promise<PushOutcome[]>;
}

export interface PlaceIndex {
  /** Returns the best matches first, favouring those close to `near`. */
  searchPlaces(query: string, near: Coordinates | null): Promise<PlaceMatch[]>;
}

export interface WeatherQuery extends Coordinates {
  from: Date;
  to: Date;
}

export interface WeatherSource {
  /** Rejects when no weather is available, so that the job is retried. */
  getWeather(query: WeatherQuery): Promise<Weather>;
}

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys look like `users/{userId}/outings/{outingId}/{mediaId}`. */
export interface MediaStore {
  /** Atomic: if `content` fails before `byteCount` bytes, the key keeps its previous state. */
  saveFile(key: string, content: Readable, byteCount: number): Promise<void>;
  /** Rejects when the key does not exist. */
  readFile(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when the key does not exist. */
  deleteFile(key: string): Promise<void>;
}

/** Everything outside the process except PostgreSQL. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  notifier: Notifier;
  placeIndex: PlaceIndex;
  weatherSource: WeatherSource;
}
