import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { spacing, useStacked, type Space } from '@/theme';
import { styles } from './styles';

const StackedContext = createContext(false);

interface Props extends ViewProps {
  gap?: Space;
  /** Becomes a column when the text is too large for one line. */
  stacks?: boolean;
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  stacks = false,
  wrap,
  spread,
  style,
  ...rest
}: Props): ReactElement {
  const stacked = useStacked() && stacks;
  const layout = stacked ? null : [styles.row, wrap && styles.wrap, spread && styles.spread];

  return (
    <StackedContext value={stacked}>
      <View {...rest} style={[layout, { gap: spacing[gap] }, style]} />
    </StackedContext>
  );
}

/** Takes the rest of a Row's width, in equal shares where there are several. */
export function Fill({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[!useContext(StackedContext) && styles.fill, style]} />;
}
