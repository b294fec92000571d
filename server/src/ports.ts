import type { Readable } from 'node:stream';
import type { Coordinates, PlaceMatch } from '@kennel/domain/places/views';
import type { Weather } from '@kennel/domain/weather';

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
  placeIndex: PlaceIndex;
  weatherSource: WeatherSource;
}
