export interface Coordinates {
  lat: number;
  lon: number;
}

/** A commune, or a wood or valley that a user has named. */
export interface Place {
  name: string;
  /** The commune that a named place or a merged village belongs to. */
  commune: string | null;
  /** The département's code, such as `07`. */
  department: string | null;
  lat: number | null;
  lon: number | null;
}

export interface PlaceMatch extends Place {
  source: 'own' | 'gazetteer';
  departmentName: string | null;
  /** True when the coordinates are estimated from neighbouring communes. */
  approximate: boolean;
}

export interface SavedPlaceView extends Place {
  id: string;
}
