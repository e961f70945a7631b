export type DriverTabParams = Record<'Drive' | 'Hosting' | 'Profile', undefined>;
