import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconSquare } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { formatMoment, joinFacts } from '../../locales/format';
import { useZone } from '../../services/clock';
import type { Album, ShownPhoto } from '../../services/photos/album';
import { removePhoto } from '../../services/photos/uploads';
import { useMembership } from '../../stores/session';
import { radius, space } from '../../theme/tokens';
import { toneOf } from '../../theme/tones';
import { PhotoViewer, type Viewed } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

/** Makes stored photos ready to be shown. One that the server does not have yet can always be taken back. */
export function useViewed(
  album: (Album & { title: string }) | undefined,
  mayRemove: (photo: ShownPhoto) => boolean,
): (photos: readonly ShownPhoto[]) => Viewed[] {
  const { member } = useMembership();
  const zone = useZone();
  return (photos) =>
    photos.map((photo) => ({
      id: photo.id,
      album,
      write: photo.write,
      caption: joinFacts(photo.addedByName, formatMoment(photo.addedAt, zone)),
      onRemove:
        album && (photo.write || mayRemove(photo))
          ? () => removePhoto(member, album, photo, photos)
          : undefined,
    }));
}

/** Thumbnails that open full size. Draws nothing when there are none. */
export function PhotoStrip({ photos, size }: { photos: Viewed[]; size?: number }): ReactElement | null {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  if (photos.length === 0) return null;
  const place = photos.findIndex(({ id }) => id === openId);
  const open = photos[place];
  const titleAt = (index: number): string => t('photos.nth', { number: index + 1, total: photos.length });
  const step = (by: number): void => setOpenId(photos[(place + by + photos.length) % photos.length]?.id);

  return (
    <Row wrap>
      {photos.map(({ id, album, uri, write }, index) => {
        const state = write && (write.state === 'failed' ? 'failed' : 'pending');
        return (
          <Touchable
            key={id}
            label={joinFacts(titleAt(index), state && t(`sync.state.${state}`))}
            onPress={() => setOpenId(id)}
            style={{ borderRadius: radius.control }}
          >
            <Thumbnail album={album} photoId={id} uri={uri} size={size} />
            {state && (
              <View style={{ position: 'absolute', right: space.xs, bottom: space.xs }}>
                <IconSquare
                  round
                  size={28}
                  name={state === 'failed' ? 'alert-circle-outline' : 'cloud-upload-outline'}
                  tone={toneOf.sync[state]}
                />
              </View>
            )}
          </Touchable>
        );
      })}
      {open && (
        <PhotoViewer
          photo={open}
          title={titleAt(place)}
          onStep={photos.length > 1 ? step : undefined}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Row>
  );
}
