import type { Place } from '../../places/place';

type Country = Pick<Place, 'municipality' | 'municipalityEn' | 'foreign'>;

/** By country code, what a foreign place has in place of a municipality. */
export const NEIGHBOURS: Record<string, Country> = {
  SE: { municipality: 'Sverige', municipalityEn: 'Sweden', foreign: true },
  DK: { municipality: 'Danmark', municipalityEn: 'Denmark', foreign: true },
  FI: { municipality: 'Finland', foreign: true },
  RU: { municipality: 'Russland', municipalityEn: 'Russia', foreign: true },
  SJ: {
    municipality: 'Svalbard og Jan Mayen',
    municipalityEn: 'Svalbard and Jan Mayen',
    foreign: true,
  },
};

export function neighbourNamed(name: string): Country | undefined {
  return Object.values(NEIGHBOURS).find(({ municipality, municipalityEn }) =>
    [municipality, municipalityEn].some(known => known?.toLowerCase() === name.toLowerCase()),
  );
}
