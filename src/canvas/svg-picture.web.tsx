import type { ReactElement } from 'react';
import type { Size } from '../domain/coordinates';

interface SvgPictureProps extends Size {
  xml: string;
  margin: number;
}

/** A background, because a browser revisits every `svg` element in each frame of a pan. */
export function SvgPicture({ xml, ...layout }: SvgPictureProps): ReactElement {
  const background = `url("data:image/svg+xml,${encodeURIComponent(xml)}") 0 0 / 100% 100%`;
  return <div style={{ ...layout, flex: 'none', background }} />;
}
