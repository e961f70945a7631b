import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLanguage } from '@/i18n/useLanguage';
import { estimateCharactersPerLine, useTextScale } from '@/theme';
import { insertBreakPoints } from './insertBreakPoints';

/** The typical sum of page margins, card padding and a leading icon. */
const HORIZONTAL_INSET = 112;

/** Hyphenates words that may be wider than a line, which iOS would break at any character. */
export function LargeText({ children, ...rest }: TextProps): ReactElement {
  const language = useLanguage();
  const lineWidth = useSafeAreaFrame().width - HORIZONTAL_INSET;
  const maxLength = estimateCharactersPerLine(lineWidth, useTextScale());
  const text = Children.toArray(children).join('');
  const breakableText = insertBreakPoints(text, maxLength, language);
  const hasBreakPoints = breakableText !== text;

  return (
    <Text
      aria-label={hasBreakPoints ? text : undefined}
      // Android ignores soft hyphens when the frequency is 'none'.
      android_hyphenationFrequency={hasBreakPoints ? 'normal' : 'none'}
      {...rest}
    >
      {breakableText}
    </Text>
  );
}
