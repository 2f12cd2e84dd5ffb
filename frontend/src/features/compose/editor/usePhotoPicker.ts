import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { showErrorToast } from '../../../api/errors';
import { showToast } from '../../../components';
import { MAX_IMAGE_COUNT } from '../../../rules/message';
import { useServices } from '../../../services';
import { attachPhotos } from '../draft/draftImages';
import { useDraftStore } from '../draft/draftStore';

const SUPPORTED_MIME_TYPES = ['image/jpeg', 'image/jpg', 'image/png', 'image/heic', 'image/heif'];

type PhotoPicker = { openPicker: () => Promise<void>; isPermissionDenied: boolean };

function getRemainingImageCount(): number {
  return MAX_IMAGE_COUNT - useDraftStore.getState().images.length;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const isOpenRef = useRef(false);

  useEffect(() => {
    if (!isPermissionDenied) return;
    // Detects a permission granted in the system settings.
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await photos.hasPermission())) setIsPermissionDenied(false);
    });
    return () => subscription.remove();
  }, [isPermissionDenied, photos]);

  function showPhotoError(reason: 'limitReached' | 'unsupportedFormat' | 'unreadable'): void {
    showToast({ kind: 'error', message: t(`compose.photos.${reason}`) });
  }

  async function pickAndAttach(): Promise<void> {
    const isGranted = await photos.requestPermission();
    setIsPermissionDenied(!isGranted);
    if (!isGranted) return;

    const pickedPhotos = await photos.pickPhotos(getRemainingImageCount());
    const supportedPhotos = pickedPhotos.filter(({ mimeType }) => SUPPORTED_MIME_TYPES.includes(mimeType));
    if (supportedPhotos.length < pickedPhotos.length) showPhotoError('unsupportedFormat');
    if (supportedPhotos.length > getRemainingImageCount()) showPhotoError('limitReached');

    void attachPhotos(photos, supportedPhotos.slice(0, getRemainingImageCount())).then(
      ({ unreadableCount }) => {
        if (unreadableCount > 0) showPhotoError('unreadable');
      },
    );
  }

  async function openPicker(): Promise<void> {
    if (isOpenRef.current) return;
    // A selectionLimit of 0 means unlimited, so a fourth image is refused before the picker opens.
    if (getRemainingImageCount() === 0) return showPhotoError('limitReached');
    isOpenRef.current = true;
    await pickAndAttach().catch(showErrorToast);
    isOpenRef.current = false;
  }

  return { openPicker, isPermissionDenied };
}
