import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Status } from '@/theme';
import { Button } from '../Button/Button';
import type { IconName } from '../Icon/Icon';
import { IconDisc } from '../IconDisc/IconDisc';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** Grey outlines of the rows to come. */
export function LoadingState({ rows = 3, label }: { rows?: number; label?: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={label ?? t('loading')} style={styles.skeleton}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.skeletonRow, { opacity: 1 - row / (rows + 1) }]}>
          <View style={styles.skeletonDisc} />
          <View style={styles.skeletonLines}>
            <View style={styles.skeletonLine} />
            <View style={[styles.skeletonLine, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  status?: Status;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function EmptyState({ icon, title, message, status, action }: EmptyProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.notice}>
      <IconDisc large icon={icon} status={status} />
      <View role="status" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      status="danger"
      title={t('list.errorTitle')}
      message={message ?? t('list.errorMessage')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      status="warning"
      title={t('list.offlineTitle')}
      message={message ?? t('list.offlineMessage')}
    />
  );
}
