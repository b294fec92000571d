import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 60 * 60 * 1000;

export interface Coordinates {
  lat: number;
  lon: number;
}

export async function requestLocationPermission(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** The position to a tenth of a degree, or null without permission or a fix. Never prompts. */
export async function getCoarseLocation(): Promise<Coordinates | null> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: Number(coords.latitude.toFixed(1)), lon: Number(coords.longitude.toFixed(1)) };
  } catch {
    // The request rejects when location services are switched off.
    return null;
  }
}
