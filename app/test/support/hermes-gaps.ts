// Removes what Node has and Hermes lacks, so that a dependency that needs it fails here too.
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete globalThis.FinalizationRegistry;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

// On Hermes, `map` and `filter` of an Array subclass return a plain array.
Object.defineProperty(Array, Symbol.species, { value: undefined });
