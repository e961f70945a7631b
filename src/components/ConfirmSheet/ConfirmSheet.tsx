import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Holds back the confirming button. */
  disabled?: boolean;
  /** Why the last try failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  disabled,
  error,
  onConfirm,
  children,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheet}
      busy={busy}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'filled'}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="plain"
            disabled={busy}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {!!error && <Banner status="danger" title={error} />}
      {!!message && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
}
