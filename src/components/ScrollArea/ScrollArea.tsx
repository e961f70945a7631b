import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A ScrollView that a keyboard can reach, and whose buttons answer the first tap while typing. */
export function ScrollArea(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />;
}
