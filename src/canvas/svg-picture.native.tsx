import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import type { Size } from '../domain/coordinates';

interface SvgPictureProps extends Size {
  xml: string;
  margin: number;
}

export function SvgPicture({ xml, width, height, margin }: SvgPictureProps): ReactElement {
  return <SvgXml xml={xml} width={width} height={height} style={{ margin }} />;
}
