import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError, getErrorMessage, isRetryableError } from '../../../api/errors';
import { EmptyState, ErrorState } from '../../../components';
import { useServices } from '../../../services';
import { useRecipientStore } from '../../recipients/draft/recipientStore';
import { reuploadImages } from '../draft/draftImages';
import { containsAnyCharacter, removeCharacters } from '../draft/draftRules';
import { useDraftStore } from '../draft/draftStore';
import { formatNameList } from './formatNameList';

type Props = { error: Error; onRetry: () => void; onChangeTime: () => void };

function UnsupportedCharacters({ characters }: { characters: string[] }): ReactElement {
  const { t } = useTranslation();
  const { body, title } = useDraftStore();
  const heading = t('compose.repair.charactersTitle', { characters: characters.join(' ') });

  if (!containsAnyCharacter(title + body, characters)) {
    return (
      <EmptyState icon="type" tone="warning" title={heading} message={t('compose.repair.charactersInName')} />
    );
  }

  function removeFromDraft(): void {
    useDraftStore.setState({
      body: removeCharacters(body, characters),
      title: removeCharacters(title, characters),
    });
  }

  return (
    <EmptyState
      icon="type"
      tone="warning"
      title={heading}
      message={t('compose.repair.charactersMessage')}
      action={{ label: t('compose.repair.charactersAction'), onPress: removeFromDraft }}
    />
  );
}

function RemovedGuardians({ guardianIds }: { guardianIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { entries, removeGuardians } = useRecipientStore();
  const removedEntries = entries.filter((entry) => entry.guardianIds.some((id) => guardianIds.includes(id)));

  return (
    <EmptyState
      icon="user-x"
      tone="warning"
      title={t('compose.repair.guardiansTitle')}
      message={t('compose.repair.guardiansMessage', { names: formatNameList(removedEntries, t) })}
      action={{ label: t('compose.repair.guardiansAction'), onPress: () => removeGuardians(guardianIds) }}
    />
  );
}

function ExpiredImages({ imageKeys }: { imageKeys: string[] }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const images = useDraftStore((draft) => draft.images);
  const expiredImages = images.filter(({ key }) => key !== null && imageKeys.includes(key));

  return (
    <EmptyState
      icon="image"
      tone="warning"
      title={t('compose.repair.imagesTitle')}
      message={t('compose.repair.imagesMessage')}
      action={{
        label: t('compose.repair.imagesAction'),
        onPress: () => reuploadImages(photos, expiredImages),
      }}
    />
  );
}

/** Each corrective action changes the draft or its send time, which triggers a new preview. */
export function PreviewError({ error, onRetry, onChangeTime }: Props): ReactElement {
  const { t } = useTranslation();
  const apiError = getApiError(error);
  const message = getErrorMessage(error);
  if (!apiError || isRetryableError(error)) return <ErrorState message={message} onRetry={onRetry} />;

  switch (apiError.code) {
    case 'unsupportedCharacters':
      return <UnsupportedCharacters characters={apiError.details.characters ?? []} />;
    case 'guardianNotFound':
      return <RemovedGuardians guardianIds={apiError.details.guardianIds ?? []} />;
    case 'imageNotFound':
      return <ExpiredImages imageKeys={apiError.details.imageKeys ?? []} />;
    case 'leadTimeBelowMinimum':
    case 'leadTimeAboveMaximum':
      return (
        <EmptyState
          icon="clock"
          tone="warning"
          title={t('compose.repair.timeTitle')}
          message={message}
          action={{ label: t('compose.repair.timeAction'), onPress: onChangeTime }}
        />
      );
    default:
      return (
        <EmptyState icon="alert-circle" tone="warning" title={t('compose.repair.title')} message={message} />
      );
  }
}
