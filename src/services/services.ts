import { createContext, useContext, type ComponentType } from 'react';
import type { MapViewProps } from './mapPort';
import type { FirebaseClient } from './firebase';
import type { CardSheet, LocationService, PushService, SocialSignIn } from './ports';

export interface OperatorContact {
  name: string;
  phone: string;
  email: string;
  termsUrl?: string;
  privacyUrl?: string;
}

/** Everything the app needs from its platform and its operator. An entry point hands it in. */
export interface AppServices {
  firebase: FirebaseClient;
  operator: OperatorContact;
  MapView: ComponentType<MapViewProps>;
  location: LocationService;
  /** The system's text size, where 1 is the default. */
  fontScale: { get(): number; subscribe(listener: () => void): () => void };
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Plays a driver's alert once, over other audio and also behind other apps. It never throws. */
  playOfferSound(): void;
  socialSignIn: SocialSignIn;
  /** Null until the operator plugs in a card vendor. */
  cardSheet: CardSheet | null;
  /** Null until the operator plugs in a push vendor. */
  push: PushService | null;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs an App above it.');
  return services;
}
