import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HEADER_TEXT_SCALE } from '@/theme';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { useStyles } from './styles';

export interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  /** An IconButton opposite the title. */
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <TextScaleCap max={HEADER_TEXT_SCALE}>
      <View style={[styles.header, onBack && styles.headerWithBack]}>
        {onBack && <IconButton icon="arrow-back" label={t('back')} onPress={() => onBack()} />}
        <View style={styles.fill}>
          {!!title && (
            <Text variant={onBack ? 'heading' : 'title'} role="heading">
              {title}
            </Text>
          )}
        </View>
        {action}
      </View>
    </TextScaleCap>
  );
}
