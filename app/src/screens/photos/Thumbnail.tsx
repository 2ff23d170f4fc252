import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { Album } from '../../services/photos/album';
import { usePicture } from '../../services/photos/pictures';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface Props {
  album: Album | undefined;
  photoId: string;
  /** In place of an album, for a picture that is not stored yet. */
  uri?: string;
  size?: number;
}

/** A square picture. Whatever holds it gives it a label. */
export function Thumbnail({ album, photoId, uri, size = 72 }: Props): ReactElement {
  const { colors } = useTheme();
  const fetched = usePicture(album, photoId, 'thumbnail');
  const shown = uri ?? fetched.uri;
  const look = { width: size, height: size, backgroundColor: colors.inset, borderColor: colors.hairline };
  return (
    <View aria-hidden style={[styles.frame, look]}>
      {shown ? (
        <Image source={{ uri: shown }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={fetched.error ? 'cloud-offline-outline' : 'image-outline'} ink="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
