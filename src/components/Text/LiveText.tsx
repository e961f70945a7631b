import { useState, type ComponentProps, type ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

type Props = ComponentProps<typeof Text> & { children: string };

/** Text that screen readers say when it changes. `aria-live` does nothing on a native `Text`, nor on iOS. */
export function LiveText(props: Props): ReactElement {
  const [firstText, setFirstText] = useState<string | null>(props.children);
  if (firstText !== null && firstText !== props.children) setFirstText(null);
  useAnnouncement(firstText === null ? props.children : undefined);
  return <Text role="status" {...props} />;
}
