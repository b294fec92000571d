-- A phone's database as release 1.0.0 leaves it, with one queued outing. Never edit it: every later
-- release must still open it and send that outing.
PRAGMA user_version = 1;
CREATE TABLE session (id INTEGER PRIMARY KEY CHECK (id = 1), encrypted_tokens BLOB NOT NULL);
CREATE TABLE entries (
  owner_id TEXT NOT NULL,
  collection TEXT NOT NULL,
  key TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (owner_id, collection, key)
);
INSERT INTO entries VALUES (
  '00000000-0000-4000-8000-000000000001',
  'outing-drafts',
  '00000000-0000-4000-8000-0000000000a1',
  '{"outingId":"00000000-0000-4000-8000-0000000000a1","draftId":"00000000-0000-4000-8000-0000000000b1","base":null,"content":{"date":"2027-01-07","start":"08:30","end":"13:00","kind":"hunt","huntName":null,"placeName":"Les Vans","commune":null,"department":"Ardèche","lat":44.4,"lon":4.13,"game":"wild_boar","bag":[{"species":"wild_boar","count":1}],"animalsStarted":3,"dogs":[{"dogId":"00000000-0000-4000-8000-0000000000d1","score":5}],"story":"Tambour a tenu le ferme.","privateNotes":null,"teamId":null,"visibility":"private","hidePlace":false,"hideBag":false},"dogIdentities":{"00000000-0000-4000-8000-0000000000d1":{"display":"named","name":"Tambour"}},"submission":{"date":"2027-01-07","start":"08:30","end":"13:00","kind":"hunt","huntName":null,"placeName":"Les Vans","commune":null,"department":"Ardèche","lat":44.4,"lon":4.13,"game":"wild_boar","bag":[{"species":"wild_boar","count":1}],"animalsStarted":3,"dogs":[{"dogId":"00000000-0000-4000-8000-0000000000d1","score":5}],"story":"Tambour a tenu le ferme.","privateNotes":null,"teamId":null,"visibility":"private","hidePlace":false,"hideBag":false},"hasUnsavedChanges":false,"refusal":null}'
);
