import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useServices } from '../../services';
import { useAuthorizationHeaders } from '../../session/account';

/** A local file, or an image that the server stores under `key`. */
export type MessageImageSource = { uri: string } | { key: string };

type Props = Omit<ImageProps, 'source'> & { image: MessageImageSource };

export function MessageImage({ image, ...imageProps }: Props): ReactElement {
  const { apiUrl } = useServices();
  const headers = useAuthorizationHeaders();
  const source = 'uri' in image ? image : { uri: `${apiUrl}/media/${image.key}`, headers };

  return <Image accessible source={source} {...imageProps} />;
}
