import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetFocus } from '../../components/accessibility';
import { Button, IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column, Row } from '../../components/layout';
import { useBackInSheet } from '../../components/leavingPage';
import { SheetWindow } from '../../components/SheetWindow';
import { NotLoaded } from '../../components/states';
import { Heading, Text } from '../../components/Text';
import { useAttempt } from '../../services/api/useAttempt';
import type { Album } from '../../services/photos/album';
import { savePicture, usePicture } from '../../services/photos/pictures';
import type { QueuedWrite } from '../../services/queue/queuedWrite';
import { queueOf } from '../../services/queue/writes';
import { useMembership } from '../../stores/session';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { reasonOf } from '../sync';

export interface Viewed {
  id: string;
  /** Either where it is stored, or the picture itself. */
  album?: Album;
  uri?: string;
  caption?: string;
  write?: QueuedWrite;
  onRemove?: () => Promise<unknown>;
}

interface Props {
  photo: Viewed;
  title: string;
  onStep?: (by: 1 | -1) => void;
  onClose: () => void;
}

function UploadState({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { attempt, error } = useAttempt();
  const reason = error ?? reasonOf(write);
  if (!reason) return <Callout tone="info" icon="cloud-upload-outline" message={t('photos.waiting')} />;
  const retry = {
    label: t('common.retry'),
    onPress: () => void attempt(() => queueOf(member).retry(write.key)),
  };
  return <Callout tone="danger" title={t('sync.state.failed')} message={reason} action={retry} />;
}

/** One photo over the whole window. */
export function PhotoViewer({ photo, title, onStep, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { attempt, error } = useAttempt();
  const [isRemoving, setRemoving] = useState(false);
  const { id, album, caption, write, onRemove } = photo;
  const full = usePicture(album, id, 'full');
  const uri = photo.uri ?? full.uri;
  useSheetFocus();
  useBackInSheet(false, onClose);
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };

  return (
    <SheetWindow label={title} onRequestClose={onClose}>
      <Column grow gap="none" style={[insets, { backgroundColor: colors.page }]}>
        <Row style={styles.bar}>
          <Column grow gap="none">
            <Heading level={2} variant="rowTitle">
              {title}
            </Heading>
            {!!caption && <Text variant="secondary">{caption}</Text>}
          </Column>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView key={id} maximumZoomScale={4} contentContainerStyle={styles.stage}>
          {uri ? (
            <Image source={{ uri }} aria-label={title} resizeMode="contain" style={StyleSheet.absoluteFill} />
          ) : full.error ? (
            <NotLoaded {...full} />
          ) : (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
        </ScrollView>
        <Column gap="sm" style={[styles.bar, styles.footer]}>
          {write && <UploadState write={write} />}
          {!!error && <Callout tone="danger" message={error} />}
          <Row>
            {onStep && (
              <IconButton icon="chevron-back" label={t('photos.previous')} onPress={() => onStep(-1)} />
            )}
            <Row grow wrap style={{ justifyContent: 'center' }}>
              {!!uri && (
                <IconButton
                  icon="download-outline"
                  label={t('photos.save')}
                  onPress={() => void attempt(() => savePicture(id, uri))}
                />
              )}
              {onRemove && (
                <Button
                  kind="softDanger"
                  size="small"
                  icon="trash-outline"
                  label={t('photos.remove')}
                  onPress={() => setRemoving(true)}
                />
              )}
            </Row>
            {onStep && (
              <IconButton icon="chevron-forward" label={t('photos.next')} onPress={() => onStep(1)} />
            )}
          </Row>
        </Column>
      </Column>
      {isRemoving && onRemove && (
        <ConfirmSheet
          danger
          title={t('photos.removeTitle')}
          message={t('photos.removeMessage')}
          confirmLabel={t('photos.remove')}
          onConfirm={onRemove}
          onClose={() => setRemoving(false)}
        />
      )}
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.lg },
  footer: { width: '100%', maxWidth: 560, alignSelf: 'center' },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
});
