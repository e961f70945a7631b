import type { ReactElement } from 'react';
import { View } from 'react-native';
import { initialsOf } from './initials';
import { Photo } from '../Photo/Photo';
import { Text } from '../Text/Text';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { useStyles } from './styles';

interface Props {
  name: string;
  photoUrl?: string | null;
  large?: boolean;
}

export function Avatar({ name, photoUrl, large }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.avatar, large && styles.large]}>
      <Photo url={photoUrl}>
        <TextScaleCap max={1}>
          <Text variant={large ? 'title' : 'heading'} tone="onPrimary">
            {initialsOf(name)}
          </Text>
        </TextScaleCap>
      </Photo>
    </View>
  );
}
