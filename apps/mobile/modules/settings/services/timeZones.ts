import { fold, isTimeZone } from "@bqs/domain/common";
import zones from "@vvo/tzdb/raw-time-zones.json";

const MOST_SHOWN = 20;

export interface ZoneChoice {
  name: string;
  place: string;
}

/** Searches a list that ships with the app, since Hermes cannot list the zones that it knows. */
export function findTimeZones(search: string): ZoneChoice[] {
  const words = fold(search.replace(/_/g, " ")).split(/\s+/);
  return zones
    .filter(({ group, countryName, mainCities, alternativeName }) => {
      const text = fold(...group, countryName, ...mainCities, alternativeName);
      return words.every((word) => text.includes(word));
    })
    .slice(0, MOST_SHOWN)
    .filter(({ name }) => isTimeZone(name))
    .map(({ name, countryName, mainCities }) => ({
      name,
      place: `${countryName}: ${mainCities.join(", ")}`,
    }));
}
