import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { RADIUS } from '@/constants/theme';
import type { Draft } from '@/domain/draft';
import { mayUseCamera, pickFromLibrary, takePhoto } from '@/services/photoPicker';
import { discardTemporary, preparePhoto, usePictureUri } from '@/store/pictures';

import type { SectionProps } from './section';

const PREVIEW = 96;

export function PhotoSection({ draft, update }: SectionProps): ReactNode {
  const { t } = useFormat();
  const [isCameraDenied, setCameraDenied] = useState(false);
  const [isUnreadable, setUnreadable] = useState(false);
  const { photo, isPreparingPhoto } = draft;
  const storedUri = usePictureUri(photo?.path);
  const uri = photo?.uri ?? storedUri;
  const previewUri = photo?.uri;
  useEffect(() => (previewUri ? () => void discardTemporary(previewUri) : undefined), [previewUri]);
  const set = (fields: Partial<Draft>): void => update((current) => ({ ...current, ...fields }));

  async function choose(pick: () => Promise<string | undefined>): Promise<void> {
    setUnreadable(false);
    try {
      const picked = await pick();
      if (picked === undefined) return;
      set({ isPreparingPhoto: true });
      set({ photo: { uri: await preparePhoto(picked) } });
    } catch {
      setUnreadable(true);
    } finally {
      set({ isPreparingPhoto: false });
    }
  }
  async function cameraOrLibrary(): Promise<string | undefined> {
    const isAllowed = await mayUseCamera();
    setCameraDenied(!isAllowed);
    return isAllowed ? takePhoto() : pickFromLibrary();
  }

  const button = { kind: 'soft', disabled: isPreparingPhoto, style: layout.half } as const;
  return (
    <Card title={t('photo.title')}>
      {(photo ?? isPreparingPhoto) && (
        <View style={layout.spread}>
          {isPreparingPhoto && <ActivityIndicator aria-label={t('common.loading')} style={styles.preview} />}
          {!isPreparingPhoto && (
            <View testID="photo-preview" style={styles.preview}>
              {uri !== undefined && (
                <Photo uri={uri} size={PREVIEW} radius={RADIUS.md} label={t('photo.label')} />
              )}
            </View>
          )}
          <Button
            testID="remove-photo"
            kind="danger"
            label={t('photo.remove')}
            disabled={isPreparingPhoto}
            onPress={() => set({ photo: undefined })}
          />
        </View>
      )}
      <View style={layout.buttons}>
        <Button
          {...button}
          testID="take-photo"
          icon="camera-outline"
          label={t('photo.camera')}
          onPress={() => void choose(cameraOrLibrary)}
        />
        <Button
          {...button}
          testID="pick-photo"
          icon="images-outline"
          label={t('photo.library')}
          onPress={() => void choose(pickFromLibrary)}
        />
      </View>
      {isUnreadable && <FieldError label={t('photo.title')} text={t('photo.unreadable')} />}
      {isCameraDenied && (
        <Notice text={t('photo.cameraDenied')}>
          <Button
            testID="open-settings"
            kind="link"
            label={t('common.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW, height: PREVIEW },
});
