import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar, Button, LiveText, Text, TextScaleCap } from '@/components';
import { useFormat } from '@/i18n/format';
import { useOnline } from '@/services/connectionStore';
import { HEADER_TEXT_SCALE } from '@/theme';

/** Any larger, and the summary would leave no room for the page on a small phone. */
const SUMMARY_TEXT_SCALE = 1.15;

interface Props {
  /** What is booked, where and from when. */
  summary: string;
  returnAt: number;
  totalOre: number;
  depositOre: number;
  /** Why the action is disabled, if it is. */
  obstacle: string | null;
  /** What the rider should know before they go on. */
  warning?: string;
  actionLabel: string;
  isBusy: boolean;
  onPress: () => void;
}

/** A screen's footer, which sums up what its action will book. */
export function ConfirmBar({
  summary,
  returnAt,
  totalOre,
  depositOre,
  obstacle,
  warning,
  actionLabel,
  isBusy,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const format = useFormat();
  const disabledReason = useOnline() ? obstacle : t('common:list.offlineTitle');
  const note = isBusy ? undefined : (disabledReason ?? warning);

  return (
    <>
      <TextScaleCap max={SUMMARY_TEXT_SCALE}>
        <View testID="confirm-summary">
          <Text variant="strong">{summary}</Text>
          {!disabledReason && (
            <Text tone="muted">
              {t('booking.summary', {
                time: format.time(returnAt),
                deposit: format.money(depositOre),
              })}
            </Text>
          )}
          {!!note && (
            <LiveText variant="strong" tone="warning">
              {note}
            </LiveText>
          )}
        </View>
      </TextScaleCap>
      <TextScaleCap max={HEADER_TEXT_SCALE}>
        <BottomBar label={t('common:total')} value={format.money(totalOre)}>
          <Button
            label={actionLabel}
            busy={isBusy}
            disabled={!isBusy && disabledReason !== null}
            onPress={onPress}
          />
        </BottomBar>
      </TextScaleCap>
    </>
  );
}
