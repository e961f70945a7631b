import { defineTexts } from './defineTexts';

export const booking = defineTexts(
  {
    day: {
      title: 'Choose a day',
      previous: 'Previous day',
      next: 'Next day',
      change: '{{day}}, choose another day',
      full: 'No free times on this day',
      fullHint: 'Try another day.',
    },
    partOfDay: { night: 'Night', morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' },
    safety: {
      title: 'Safety',
      position: 'Your position, to read aloud',
      lastKnown: 'Last known position, to read aloud',
      north: '{{degrees}}° {{minutes}}′ north',
      east: '{{degrees}}° {{minutes}}′ east',
      emergency: 'Call 112, emergency',
      coastRadio: 'Call 120, coast radio',
      share: 'Share trip details',
      sharedPosition: 'Position: {{place}} ({{coordinates}})',
    },
  },
  {
    day: {
      title: 'Velg dag',
      previous: 'Forrige dag',
      next: 'Neste dag',
      change: '{{day}}, velg en annen dag',
      full: 'Ingen ledige tider denne dagen',
      fullHint: 'Prøv en annen dag.',
    },
    partOfDay: { night: 'Natt', morning: 'Morgen', afternoon: 'Ettermiddag', evening: 'Kveld' },
    safety: {
      title: 'Trygghet',
      position: 'Posisjonen din, til å lese høyt',
      lastKnown: 'Sist kjente posisjon, til å lese høyt',
      north: '{{degrees}}° {{minutes}}′ nord',
      east: '{{degrees}}° {{minutes}}′ øst',
      emergency: 'Ring 112, nødnummer',
      coastRadio: 'Ring 120, kystradio',
      share: 'Del turen',
      sharedPosition: 'Posisjon: {{place}} ({{coordinates}})',
    },
  },
);
