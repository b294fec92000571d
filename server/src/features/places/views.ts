import type { Place, SavedPlaceView } from '@kennel/domain/places/views';

export function toPlace({ name, commune, department, lat, lon }: Place): Place {
  return { name, commune, department, lat, lon };
}

export function toSavedPlaceView(row: SavedPlaceView): SavedPlaceView {
  return { id: row.id, ...toPlace(row) };
}
