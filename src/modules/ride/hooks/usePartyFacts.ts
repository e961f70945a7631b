import { useTranslation } from 'react-i18next';
import type { TravelParty } from '@domain/ride/party';

/** "5 passengers", "Child seat" and so on. Empty for one passenger with no needs. */
export function usePartyFacts({ passengers, needs }: TravelParty): string[] {
  const { t } = useTranslation('ride');
  return [
    ...(passengers > 1 ? [t('party.count', { count: passengers })] : []),
    ...needs.map(need => t(`party.${need}`)),
  ];
}
