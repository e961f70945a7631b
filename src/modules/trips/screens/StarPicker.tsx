import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Icon, Text, TextScaleCap, Touchable } from '@/components';
import { useStyles } from './styles';

const STARS = [1, 2, 3, 4, 5];
const VERDICTS = ['poor', 'weak', 'fair', 'good', 'excellent'] as const;

interface Props {
  /** 0 until a star is tapped. */
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const verdict = VERDICTS[value - 1];
  return (
    <Column gap="xs">
      <TextScaleCap max={1}>
        <View role="radiogroup" aria-label={t('rating.given')} style={styles.stars}>
          {STARS.map(count => (
            <Touchable
              key={count}
              role="radio"
              label={t('rating.stars', { count })}
              aria-checked={count === value}
              onPress={() => onChange(count)}
              style={styles.star}
            >
              <Icon size="huge" tone="star" name={count <= value ? 'star' : 'star-outline'} />
            </Touchable>
          ))}
        </View>
      </TextScaleCap>
      <Text
        variant={verdict ? 'strong' : 'body'}
        tone={verdict ? 'default' : 'muted'}
        align="center"
      >
        {t(`rating.verdict.${verdict ?? 'none'}`)}
      </Text>
    </Column>
  );
}
