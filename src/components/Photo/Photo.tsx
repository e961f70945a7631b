import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

interface Props {
  url: string | null | undefined;
  /** Shown until the photo has loaded, and for good if there is none or it fails. */
  children: ReactNode;
}

/** Fills its parent. */
export function Photo({ url, children }: Props): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string>();

  return (
    <>
      {(!url || url !== loadedUrl) && children}
      {!!url && (
        <Image
          source={{ uri: url }}
          onLoad={() => setLoadedUrl(url)}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
