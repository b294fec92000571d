import { randomBytes } from 'node:crypto';
import { round } from 'es-toolkit';
import type { Audience, Role } from './roles.ts';

export interface Marker {
  label: string;
  text: string;
  /** Exactly the roles that must receive the marker. */
  audience: Audience;
}

/** Unique values planted in the scenario's records, each with the roles that may see it. */
export class MarkerSet {
  private readonly markers: Marker[] = [];

  /** Registers `value`, whose text must occur in no other field. */
  add<Value extends string | number>(label: string, audience: Audience, value: Value) {
    const text = String(value);
    const duplicate = this.markers.find((marker) => marker.text === text);
    if (duplicate) throw new Error(`Markers "${label}" and "${duplicate.label}" are equal.`);
    this.markers.push({ label, text, audience });
    return value;
  }

  /** A short value is not unique, so its marker includes its JSON key. Returns `{[key]: value}`. */
  addShortField(label: string, audience: Audience, key: string, value: number | string) {
    this.add(`${label}: ${key}`, audience, `"${key}":${JSON.stringify(value)}`);
    return { [key]: value };
  }

  createText(label: string, audience: Audience) {
    return this.add(label, audience, `marker${randomBytes(8).toString('hex')}`);
  }

  /** Returns an object with a new marker under each of `fieldNames`. */
  createFields(label: string, audience: Audience, fieldNames: string[]) {
    return Object.fromEntries(
      fieldNames.map((name) => [name, this.createText(`${label}: ${name}`, audience)]),
    );
  }

  /** Returns the fields that locate a place, except its name. */
  createLocation(label: string, audience: Audience) {
    const digits = `${this.markers.length}`.padStart(3, '0');
    return {
      commune: this.createText(`${label}: commune`, audience),
      ...this.addShortField(label, audience, 'department', digits),
      lat: this.add(`${label}: lat`, audience, Number(`44.${digits}731`)),
      // A degree or more between outings, so that their sun times differ.
      lon: this.add(`${label}: lon`, audience, round(10.008917 + this.markers.length / 10, 6)),
    };
  }

  createChip(label: string, audience: Audience) {
    return this.add(`${label}: chip`, audience, String(250269000000000 + this.markers.length));
  }

  listAllowed(role: Role) {
    return this.markers.filter(({ audience }) => audience.includes(role));
  }

  listForbidden(role: Role) {
    return this.markers.filter(({ audience }) => !audience.includes(role));
  }
}
