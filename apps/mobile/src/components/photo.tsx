import type { PhotoSize } from '@hereabouts/contract';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { outside } from '../core/outside';
import { bearerHeaders } from '../core/server/http';
import { useSession } from '../core/session/session-state';

interface Props extends Omit<ImageProps, 'source'> {
  /** A path on our server, as replies carry it. */
  url: string;
  size?: PhotoSize;
}

/** Photos are served only to members, so this is the one place that adds address and token. */
export function Photo({ url, size = 'full', ...rest }: Props): ReactNode {
  const token = useSession((session) => session.token);
  const source = useMemo(
    () => ({ uri: `${outside().serverUrl}${url}?size=${size}`, headers: bearerHeaders(token) }),
    [url, size, token],
  );
  return <Image source={source} recyclingKey={url} cachePolicy="memory-disk" {...rest} />;
}
