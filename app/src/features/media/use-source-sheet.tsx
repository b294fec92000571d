import { mdiCameraOutline, mdiImageMultipleOutline, mdiVideoOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDevice } from '@/device/device-context.ts';
import type { MediaPickRequest, PickedFile } from '@/device/picked-file.ts';
import { ActionSheet, type Action } from '@/ui/action-sheet.tsx';
import { useCheckPick } from './use-check-pick.ts';

interface Options {
  title: string;
  mediaType: 'photo' | 'mixed';
  maxCount: number;
  onPick: (files: Promise<PickedFile[]>) => unknown;
}

/** Asks for the camera or the library, then opens it. The caller renders `sheet`. */
export function useSourceSheet({ title, mediaType, maxCount, onPick }: Options): {
  sheet: ReactNode;
  openSheet: () => void;
} {
  const { t } = useTranslation();
  const { pickMedia } = useDevice();
  const checkPick = useCheckPick();
  const [isVisible, setIsVisible] = useState(false);

  function openPicker(
    source: MediaPickRequest['source'],
    type: MediaPickRequest['mediaType'],
  ): void {
    onPick(checkPick(pickMedia({ source, mediaType: type, maxCount }), maxCount));
  }

  const actions: Action[] = [
    {
      label: t('media.sources.library'),
      icon: mdiImageMultipleOutline,
      onPress: () => openPicker('library', mediaType),
    },
    {
      label: t('media.sources.photo'),
      icon: mdiCameraOutline,
      onPress: () => openPicker('camera', 'photo'),
    },
  ];
  if (mediaType === 'mixed') {
    actions.push({
      label: t('media.sources.video'),
      icon: mdiVideoOutline,
      onPress: () => openPicker('camera', 'video'),
    });
  }

  return {
    sheet: (
      <ActionSheet
        visible={isVisible}
        title={title}
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    ),
    // A browser's file dialog offers this choice itself.
    openSheet: () =>
      Platform.OS === 'web' ? openPicker('library', mediaType) : setIsVisible(true),
  };
}
