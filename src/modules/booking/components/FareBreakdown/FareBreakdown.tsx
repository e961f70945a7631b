import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumOfLines, type FareLine } from '@domain/booking/fare';
import { fareLineLabel } from '@domain/booking/wording';
import { Column, Divider, LabelValue } from '@/components';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/useLanguage';

export function FareBreakdown({ lines }: { lines: readonly FareLine[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();

  return (
    <Column gap="sm">
      {lines.map(line => (
        <LabelValue
          key={line.kind}
          label={fareLineLabel(line, language)}
          value={format.money(line.amountOre)}
        />
      ))}
      <Divider />
      <LabelValue total label={t('total')} value={format.money(sumOfLines(lines))} />
    </Column>
  );
}
