import { randomBytes } from 'node:crypto';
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
    this.markers.push({ label, text: String(value), audience });
    return value;
  }

  /** A small integer is not unique, so its marker includes its JSON key. Returns `{[key]: value}`. */
  addInteger(label: string, audience: Audience, key: string, value: number) {
    this.add(`${label}: ${key}`, audience, `"${key}":${value}`);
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
    const decimals = `${this.markers.length}`.padStart(3, '0');
    return {
      commune: this.createText(`${label}: commune`, audience),
      lat: this.add(`${label}: lat`, audience, Number(`44.${decimals}731`)),
      lon: this.add(`${label}: lon`, audience, Number(`3.${decimals}917`)),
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
