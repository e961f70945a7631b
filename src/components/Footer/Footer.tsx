import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { PADDING, useStyles } from './styles';

/** The pinned strip under a screen's or a sheet's scrolling content. */
export function Footer({ children }: Pick<ViewProps, 'children'>): ReactElement {
  const paddingBottom = Math.max(useBottomInset(), PADDING);

  return (
    <View style={[useStyles().footer, { paddingBottom }]}>
      <TextScaleCap>{children}</TextScaleCap>
    </View>
  );
}
