import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SvgUri } from 'react-native-svg';

interface Props {
  url: string | null | undefined;
  /** Shown until the photo has loaded, and for good if there is none or it fails. */
  children: ReactNode;
}

/** Fills its parent. */
export function Photo({ url, children }: Props): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const onLoad = useCallback(() => setLoadedUrl(url ?? undefined), [url]);

  return (
    <>
      {(!url || url !== loadedUrl) && children}
      {!!url && <Picture url={url} onLoad={onLoad} />}
    </>
  );
}

/** A native `Image` cannot decode SVG. */
function Picture({ url, onLoad }: { url: string; onLoad: () => void }): ReactElement {
  if (!/^data:image\/svg\+xml|\.svg($|\?)/i.test(url)) {
    return (
      <Image
        source={{ uri: url }}
        onLoad={onLoad}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SvgUri
        uri={url}
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMid slice"
        onLoad={onLoad}
      />
    </View>
  );
}
