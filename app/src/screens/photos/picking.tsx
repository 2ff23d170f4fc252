import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column, Row } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { showFailure } from '../../components/Toast';
import { useAttempt } from '../../services/api/useAttempt';
import { pickPictures, type Picked, type Source } from '../../services/device/camera';
import { useLayout } from '../../theme/useLayout';

/** They are held in memory until they are stored. */
export const MAX_PICKED = 10;

interface Props {
  /** How many more there is room for. */
  room: number;
  onPicked: (pictures: string[]) => unknown;
}

interface Picking {
  pick: (source: Source) => void;
  /** The source that is open, or whose pictures are being shrunk. */
  busyWith: Source | undefined;
  failure: string | undefined;
  isDenied: boolean;
}

function usePicking({ room, onPicked }: Props, onEnd?: (failure?: string) => void): Picking {
  const { t } = useTranslation();
  const { attempt, busy, error } = useAttempt(onEnd);
  const [last, setLast] = useState<{ source: Source; trouble?: Picked['trouble']; failure?: string }>();
  const most = Math.min(room, MAX_PICKED);

  async function pickFrom(source: Source): Promise<void> {
    setLast({ source });
    const { pictures, trouble } = await pickPictures(source, most);
    if (pictures.length > 0) await onPicked(pictures);
    const failure = trouble && t(`photos.trouble.${trouble}`, { count: most });
    setLast({ source, trouble, failure });
    if (failure || pictures.length > 0) onEnd?.(failure);
  }
  return {
    pick: (source) => void attempt(() => pickFrom(source)),
    busyWith: busy ? last?.source : undefined,
    failure: error ?? last?.failure,
    isDenied: last?.trouble === 'denied',
  };
}

/** A desktop's browser has only files to offer. */
function useHasCamera(): boolean {
  return !useLayout().isDesktop || Platform.OS !== 'web';
}

export function PhotoButtons({ onDone, ...props }: Props & { onDone?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { pick, busyWith, failure, isDenied } = usePicking(props, (failed) => !failed && onDone?.());
  const hasCamera = useHasCamera();
  const button = (source: Source): ReactElement => (
    <Column style={hasCamera && { flexGrow: 1 }}>
      <Button
        kind="secondary"
        size="small"
        icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
        label={t(`photos.from.${source}`)}
        busy={busyWith === source}
        disabled={props.room <= 0}
        onPress={() => pick(source)}
      />
    </Column>
  );
  const settings = { label: t('photos.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <Column gap="sm">
      {/* Above the buttons, as below them it may be off the screen. */}
      {!!failure && <Callout tone="danger" message={failure} action={isDenied ? settings : undefined} />}
      <Row wrap>
        {hasCamera && button('camera')}
        {button('library')}
      </Row>
    </Column>
  );
}

/** For where two buttons find no room. Not for inside a sheet, as on iOS a second sheet would cover the picker. */
export function AddPhotoButton({
  label,
  isWanted,
  ...props
}: Props & { label: string; isWanted?: boolean }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const { pick } = usePicking(props, (failure) => failure && showFailure(failure));
  const hasCamera = useHasCamera();
  const close = (): void => setAsking(false);
  return (
    <>
      <IconButton
        kind={isWanted ? 'soft' : 'plain'}
        icon="camera-outline"
        label={label}
        disabled={props.room <= 0}
        onPress={() => (hasCamera ? setAsking(true) : pick('library'))}
      />
      {isAsking && (
        <Sheet title={label} onClose={close}>
          <PhotoButtons {...props} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
